// Takes out the stretch where a track turns aside to a private place and comes back, since its tip would mark the place.
import type { Work } from '../formats';
import { METRES_PER_DEGREE, metresBetween } from '../geo';
import type { LatLng, TracePoint } from '../model';
import { secretShare } from './trimming';

/** A track this close to a place has been to it. */
const REACHES_M = 40;
/** The way there and the way back are the same while they run this close together. */
const SAME_WAY_M = 25;
const RING_M = 10;
/** A track that has not doubled back by this far from a place only passes it. */
const TIP_M = 60;
/** A longer walk there and back loses between one and two times this, by an amount that only the track knows. */
const LONGEST_M = 300;

/** The last point inside a ring round the place, going one way along the track, and where the track crosses the ring. */
function leaving(points: readonly TracePoint[], from: number, step: 1 | -1, place: LatLng, radiusM: number) {
  let index = from;
  while (points[index + step] && metresBetween(points[index + step], place) <= radiusM) index += step;
  const [inside, outside = inside] = [points[index], points[index + step]];
  const insideM = metresBetween(inside, place);
  const share = outside === inside ? 0 : Math.max(0, radiusM - insideM) / (metresBetween(outside, place) - insideM);
  const between = (key: keyof LatLng) => inside[key] + (outside[key] - inside[key]) * share;
  return { index, lat: between('lat'), lng: between('lng') };
}

/** The first and last points of the detour through the point `at`, if it is one. */
function detourAt(points: readonly TracePoint[], at: number, place: LatLng, longestM: number) {
  let detour: { first: number; last: number } | null = null;
  let [first, last] = [at, at];
  for (let radiusM = metresBetween(points[at], place) + 2 * RING_M; radiusM <= longestM; radiusM += RING_M) {
    const [there, back] = [leaving(points, first, -1, place, radiusM), leaving(points, last, 1, place, radiusM)];
    [first, last] = [there.index, back.index];
    if (metresBetween(there, back) <= SAME_WAY_M) detour = { first, last };
    else if (radiusM >= TIP_M) break;
  }
  return detour;
}

/** The ends of a track that lie at a private place, where its start or finish mark would stand for a pin. */
export const endsAt = (points: readonly TracePoint[], places: readonly LatLng[]): TracePoint[] =>
  [points[0], points[points.length - 1]].filter(
    end => end && places.some(place => metresBetween(end, place) <= REACHES_M),
  );

/** Gives the same array back when there is no detour. */
export function* closingDetours(trackId: string, points: TracePoint[], places: readonly LatLng[]): Work<TracePoint[]> {
  const longestM = LONGEST_M * (1 + secretShare(trackId, 3));
  const cut = new Set<number>();
  for (const [done, place] of places.entries()) {
    const awayM = (i: number) =>
      Math.abs(points[i].lat - place.lat) * METRES_PER_DEGREE > REACHES_M ? Infinity : metresBetween(points[i], place);
    for (let i = 0; i < points.length; i++) {
      if (awayM(i) > REACHES_M) continue;
      let nearest = i;
      for (; i < points.length && awayM(i) <= REACHES_M; i++) if (awayM(i) < awayM(nearest)) nearest = i;
      const detour = detourAt(points, nearest, place, longestM);
      if (detour) for (let index = detour.first; index <= detour.last; index++) cut.add(index);
    }
    yield done / places.length;
  }
  if (cut.size === 0) return points;
  const kept = points.filter((_, index) => !cut.has(index));
  return kept.length > 1 ? kept : [];
}
