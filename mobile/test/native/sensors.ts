// react-native-sensors's native side, as patched.
import { IOS, defineModule, emit, nativeError, ownEvents } from './bridge';
import { state } from './state';

export const runningSensors = new Set<string>();
const RADIANS = Math.PI / 180;

for (const name of ['RNSensorsOrientation', 'RNSensorsMagnetometer']) {
  ownEvents(name);
  defineModule(
    name,
    {
      isAvailable() {
        if (!state.hasCompass) throw nativeError('No sensor found');
      },
    },
    {
      setUpdateInterval() {},
      startUpdates: () => runningSensors.add(name),
      stopUpdates: () => runningSensors.delete(name),
    },
  );
}

/** The phone's top points `degrees` from magnetic north, tipped up by `tilt`. Accuracy runs from 0 to 3. */
export function face(degrees: number, { tilt = 0, accuracy = 3 } = {}) {
  const tell = (name: string, event: object) => runningSensors.has(name) && emit(name, event);
  const [azimuth, pitch] = [degrees * RADIANS, tilt * RADIANS];
  // The raw field, in microtesla, dips steeply, so a heading worked out from it alone changes with the tilt.
  const [north, down] = [21, 46];
  tell('RNSensorsMagnetometer', {
    x: -north * Math.sin(azimuth),
    y: north * Math.cos(azimuth) * Math.cos(pitch) - down * Math.sin(pitch),
    z: -north * Math.cos(azimuth) * Math.sin(pitch) - down * Math.cos(pitch),
    accuracy,
  });
  // iOS's yaw turns the other way, from another axis. Android's accuracy is fixed on many phones.
  const onIos = { heading: degrees, yaw: -azimuth - Math.PI / 2, pitch, accuracy };
  const onAndroid = { yaw: Math.atan2(Math.sin(azimuth), Math.cos(azimuth)), pitch: -pitch, accuracy: 3 };
  tell('RNSensorsOrientation', IOS ? onIos : onAndroid);
}
