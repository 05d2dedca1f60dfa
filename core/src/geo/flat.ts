// Places as metres on a flat sheet, which is exact enough within a park.
import simplify from 'simplify-js';
import type { LatLng } from '../model';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './sphere';

export function flatten<Place extends LatLng>(points: readonly Place[]) {
  const metresPerLng = METRES_PER_DEGREE * Math.cos(points[0].lat * RADIANS_PER_DEGREE);
  return points.map(point => ({ x: point.lng * metresPerLng, y: point.lat * METRES_PER_DEGREE, point }));
}

/** Only the points that keep the line within `toleranceM` of itself. */
export const cornersOf = <Place extends LatLng>(points: readonly Place[], toleranceM: number): Place[] =>
  (simplify(flatten(points), toleranceM) as ReturnType<typeof flatten<Place>>).map(({ point }) => point);
