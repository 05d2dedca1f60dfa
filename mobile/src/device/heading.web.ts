// The compass in a phone's browser.
import { wrapDegrees } from '@guide/core/geo';
import type { Heading } from './heading.types';

type CompassEvent = DeviceOrientationEvent & { webkitCompassHeading?: number; webkitCompassAccuracy?: number };

/** A device with no compass just stays silent. */
const SILENCE_MS = 2000;
const TRUSTED_DEGREES = 25;

export const heading: Heading = {
  watch(onReading, onUnavailable) {
    const silence = setTimeout(() => onUnavailable?.(), SILENCE_MS);
    const onEvent = (event: Event) => {
      const { alpha, type, webkitCompassHeading, webkitCompassAccuracy = 0 } = event as CompassEvent;
      // Alpha turns anticlockwise, and counts from north only in the absolute event.
      const degrees = webkitCompassHeading ?? (type === 'deviceorientationabsolute' && alpha !== null ? -alpha : null);
      if (degrees === null) return;
      clearTimeout(silence);
      onReading({
        magneticDegrees: wrapDegrees(degrees),
        needsCalibration: webkitCompassAccuracy < 0 || webkitCompassAccuracy > TRUSTED_DEGREES,
      });
    };

    // Safari asks first, and only just after a tap.
    (window.DeviceOrientationEvent as { requestPermission?(): Promise<string> })?.requestPermission?.().catch(() => {});
    const types = ['deviceorientationabsolute', 'deviceorientation'];
    types.forEach(type => window.addEventListener(type, onEvent));
    return () => {
      clearTimeout(silence);
      types.forEach(type => window.removeEventListener(type, onEvent));
    };
  },
};
