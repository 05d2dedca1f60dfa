// Turns a platform's reading into a Fix. Each platform has its own way to say "unknown".
import type { Fix } from '@guide/core/model';

export interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number;
  altitude?: number | null;
  altitudeAccuracy?: number | null;
  speed?: number | null;
  heading?: number | null;
}

/** iOS marks an unknown value as negative, and browsers as null or NaN. */
const known = (value?: number | null) => (value != null && value >= 0 ? value : null);

/** Null for a reading that iOS marks as invalid. */
export function toFix(coords: Coordinates, t: number): Fix | null {
  if (known(coords.accuracy) === null) return null;
  const hasAltitude = coords.altitude != null && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    acc: coords.accuracy,
    t: Math.round(t),
    alt: hasAltitude ? (coords.altitude ?? null) : null,
    altAcc: hasAltitude ? known(coords.altitudeAccuracy) : null,
    speed: known(coords.speed),
    heading: known(coords.heading),
  };
}

/**
 * Android gives zero for whatever it lacks. A real altitude or course is never exactly zero. A real speed can be,
 * but only in a satellite fix, and those have an altitude.
 */
export const withoutAndroidZeros = (coords: Coordinates): Coordinates => ({
  ...coords,
  altitude: coords.altitude || null,
  heading: coords.heading || null,
  speed: coords.altitude ? coords.speed : coords.speed || null,
});
