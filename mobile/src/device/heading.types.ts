// Which way the top of the phone points, from the system's fused sensors, so tilting it changes nothing.
import type { Unsubscribe } from './subscription.types';

export interface HeadingReading {
  /** Clockwise from magnetic north, 0 up to 360. */
  magneticDegrees: number;
  /** The system distrusts its magnetometer: ask the visitor to move the phone in a figure of eight. */
  needsCalibration: boolean;
}

export interface Heading {
  /** About ten readings a second. `onUnavailable` is called if the phone has no compass. */
  watch(onReading: (reading: HeadingReading) => void, onUnavailable?: () => void): Unsubscribe;
}
