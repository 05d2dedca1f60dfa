// Distances and bearings on a sphere of the spec's radius.
import type { LatLng, Position } from '../model';

export const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Round the world at this latitude, which is how wide a Web Mercator map is there. */
export const parallelLengthM = (lat: number): number => 360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

export function haversineM(lat1: number, lng1: number, lat2: number, lng2: number): number {
  const north = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((lng2 - lng1) * RADIANS_PER_DEGREE) / 2);
  const h = north * north + Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

export const metresBetween = (a: LatLng, b: LatLng): number => haversineM(a.lat, a.lng, b.lat, b.lng);

/** Any angle as 0 up to 360. */
export const wrapDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The shorter turn from one heading to another: positive is to the right. */
export const turnBetween = (fromDegrees: number, toDegrees: number): number =>
  wrapDegrees(toDegrees - fromDegrees + 180) - 180;

/** The course to set out on, in degrees from true north. */
export function bearingBetween(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const east = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const y = Math.sin(east) * Math.cos(toLat);
  const x = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(east);
  return wrapDegrees(Math.atan2(y, x) / RADIANS_PER_DEGREE);
}

/** Treats the ground as flat, which is exact enough within a park. */
export const offsetByMetres = (from: LatLng, eastM: number, northM: number): LatLng => ({
  lat: from.lat + northM / METRES_PER_DEGREE,
  lng: from.lng + eastM / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE)),
});

export const toLatLng = (position: Position): LatLng => ({ lat: position[1], lng: position[0] });
export const toPosition = (place: LatLng): Position => [place.lng, place.lat];
