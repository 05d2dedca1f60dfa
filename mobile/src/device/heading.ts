// The phone's compass. `heading` and `accuracy` come from our patch to the sensors library.
import { RADIANS_PER_DEGREE, wrapDegrees } from '@guide/core/geo';
import { Platform } from 'react-native';
import { magnetometer, orientation, setUpdateIntervalForType } from 'react-native-sensors';
import type { Heading } from './heading.types';
import type { Unsubscribe } from './subscription.types';

interface SensorEvent {
  /** Android: radians clockwise from magnetic north. */
  yaw: number;
  /** iOS: degrees from magnetic north, negative while unknown. */
  heading: number;
  /** 0 is unreliable, 1 low, 2 medium and 3 high. */
  accuracy: number;
}

const TRUSTED_ACCURACY = 2;

/** The library leaves a sensor running if it is dropped before it has started, so stopping waits for its first event. */
function listen(
  sensor: typeof orientation | typeof magnetometer,
  onEvent: (event: SensorEvent) => void,
  onMissing?: () => void,
): Unsubscribe {
  let started = false;
  let wanted = true;
  const subscription = (sensor as typeof orientation).subscribe({
    next(event) {
      started = true;
      if (wanted) onEvent(event as unknown as SensorEvent);
      else subscription.unsubscribe();
    },
    error: () => wanted && onMissing?.(),
  });
  return () => {
    wanted = false;
    if (started) subscription.unsubscribe();
  };
}

const watchOnIos: Heading['watch'] = (onReading, onUnavailable) => {
  let magneticDegrees = 0;
  const onEvent = ({ heading: degrees, accuracy }: SensorEvent) => {
    if (degrees >= 0) magneticDegrees = wrapDegrees(degrees);
    onReading({ magneticDegrees, needsCalibration: degrees < 0 || accuracy < TRUSTED_ACCURACY });
  };
  return listen(orientation, onEvent, onUnavailable);
};

/** Many Android phones report a fixed accuracy for the fused sensor, so it is read from the magnetometer. */
const watchOnAndroid: Heading['watch'] = (onReading, onUnavailable) => {
  let needsCalibration = false;
  setUpdateIntervalForType('magnetometer', 500);
  const stops = [
    listen(magnetometer, ({ accuracy }) => (needsCalibration = accuracy < TRUSTED_ACCURACY)),
    listen(
      orientation,
      ({ yaw }) => onReading({ magneticDegrees: wrapDegrees(yaw / RADIANS_PER_DEGREE), needsCalibration }),
      onUnavailable,
    ),
  ];
  return () => stops.forEach(stop => stop());
};

export const heading: Heading = {
  watch(onReading, onUnavailable) {
    setUpdateIntervalForType('orientation', 100);
    return (Platform.OS === 'ios' ? watchOnIos : watchOnAndroid)(onReading, onUnavailable);
  },
};
