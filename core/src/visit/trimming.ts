// Cuts the ends off a track that starts or stops outside a park, where home may be.
import { POINTS_A_STEP, type Work } from '../formats';
import { metresBetween, offsetByMetres, parkAt, siteAt } from '../geo';
import type { LatLng, Park, TracePoint } from '../model';

/** Nothing this close to such an end is shared. */
export const PRIVATE_END_M = 200;
const OFF_CENTRE_M = 150;

/** A number from 0 up to 1 that a track keeps for life, so that sharing it twice reveals no more than once. */
export function secretShare(trackId: string, salt: number): number {
  let hash = salt;
  for (let i = 0; i < trackId.length; i++) hash = Math.imul(hash ^ trackId.charCodeAt(i), 0x01000193);
  return (hash >>> 0) / 2 ** 32;
}

/** The circle is off centre, or the cut ends of a loop would point straight back to the door. */
function circleOver(end: LatLng, trackId: string): LatLng {
  const angle = 2 * Math.PI * secretShare(trackId, 1);
  const reachM = OFF_CENTRE_M * Math.sqrt(secretShare(trackId, 2));
  return offsetByMetres(end, reachM * Math.sin(angle), reachM * Math.cos(angle));
}

export const privateEnds = (
  points: readonly TracePoint[],
  parks: readonly Park[],
  sites: readonly LatLng[],
): TracePoint[] =>
  points.length ? [points[0], points[points.length - 1]].filter(end => !parkAt(parks, end) && !siteAt(sites, end)) : [];

export type IsCut = (point: LatLng) => boolean;

export function cutAround(trackId: string, ends: readonly LatLng[]): IsCut {
  const centres = ends.map(end => circleOver(end, trackId));
  return point => centres.some(centre => metresBetween(centre, point) <= PRIVATE_END_M + OFF_CENTRE_M + 1);
}

/** A later pass by the same place is cut too, and breaks the line there. */
export function* trimming(points: readonly TracePoint[], isCut: IsCut): Work<TracePoint[]> {
  const kept: TracePoint[] = [];
  let cuts = 0;
  let cutting = false;
  for (let i = 0; i < points.length; i++) {
    const point = points[i];
    const isPrivate = isCut(point);
    if (!isPrivate) kept.push(cuts ? { ...point, seg: point.seg + cuts } : point);
    else if (!cutting && kept.length) cuts++;
    cutting = isPrivate;
    if (i % POINTS_A_STEP === 0) yield i / points.length;
  }
  return kept.length > 1 ? kept : [];
}
