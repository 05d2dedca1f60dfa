// Finds the stretch of a track that shows a visit to a place: the way there and back, a way round by it, or only a stop.
import { metresBetween, partWay } from '../geo';
import type { LatLng, TracePoint } from '../model';
import type { TrailNetwork } from '../trails';
import { isOnTrail, trailBetween } from './bypass';

/** The two points stay, and what lies between them goes. */
export interface Pass {
  first: number;
  last: number;
}

/** The way there and the way back are the same while they run this close together. */
const SAME_WAY_M = 25;
const RING_M = 10;
/** Stepping about to take a photo stays within this. */
const STOP_M = 20;
/** A track that has not doubled back, or left the trail, by this far from a place only passes it. */
const TIP_M = 60;
/** With no trail to go by, a bend is looked for this far out. */
const BEND_M = 150;
/** The straight line past a place, over the way by it. The first three are angles of about 105°, 120° and 55°. */
const OPENNESS = { bent: 0.8, straight: 0.86, spike: 0.45, reopened: 0.3 };

/** The first point outside a ring round the place, going one way along the track, or else the track's end. */
function leaving(points: readonly TracePoint[], from: number, step: 1 | -1, place: LatLng, radiusM: number): number {
  let index = from;
  while (points[index + step] && metresBetween(points[index], place) <= radiusM) index += step;
  return index;
}

const widened = (points: readonly TracePoint[], { first, last }: Pass, place: LatLng, radiusM: number): Pass => ({
  first: leaving(points, first, -1, place, radiusM),
  last: leaving(points, last, 1, place, radiusM),
});

function crossing(outside: LatLng, inside: LatLng | undefined, place: LatLng, radiusM: number): LatLng {
  if (!inside) return outside;
  const [outsideM, insideM] = [metresBetween(outside, place), metresBetween(inside, place)];
  return outsideM > radiusM && insideM <= radiusM
    ? partWay(inside, outside, (radiusM - insideM) / (outsideM - insideM))
    : outside;
}

function thereAndBack(points: readonly TracePoint[], at: number, place: LatLng, longestM: number): Pass {
  let found = { first: at, last: at };
  let ring = found;
  for (let radiusM = metresBetween(points[at], place) + STOP_M; radiusM <= longestM; radiusM += RING_M) {
    const { first, last } = (ring = widened(points, ring, place, radiusM));
    const there = crossing(points[first], points[first + 1], place, radiusM);
    const back = crossing(points[last], points[last - 1], place, radiusM);
    if (metresBetween(there, back) <= SAME_WAY_M) found = ring;
    else if (radiusM >= TIP_M) break;
  }
  return found;
}

/** From where the track left the trails to where it met them again. Null where they give no way past. */
function offTheTrails(points: readonly TracePoint[], stop: Pass, networks: readonly TrailNetwork[], longestM: number) {
  const centre = points[stop.first];
  const around = widened(points, stop, centre, TIP_M);
  const isOff = (index: number) => !isOnTrail(networks, points[index]);
  const pass = { ...stop };
  for (let index = stop.first; index >= around.first; index--) if (isOff(index)) pass.first = index;
  for (let index = stop.last; index <= around.last; index++) if (isOff(index)) pass.last = index;
  const limit = widened(points, around, centre, longestM);
  while (pass.first > limit.first && isOff(pass.first)) pass.first--;
  while (pass.last < limit.last && isOff(pass.last)) pass.last++;

  const wayM = ({ first, last }: Pass) => trailBetween(networks, points[first], points[last])?.distanceM ?? Infinity;
  let shortestM = wayM(pass);
  if (shortestM === Infinity) return null;
  // Where the way past would begin by walking back, a stub would be left pointing at the place.
  for (const [end, step] of [
    ['first', -1],
    ['last', 1],
  ] as const) {
    while (step * (limit[end] - pass[end]) > 0) {
      const index = leaving(points, pass[end], step, points[pass[end]], STOP_M);
      const metres = wayM({ ...pass, [end]: index });
      if (metres >= shortestM) break;
      [pass[end], shortestM] = [index, metres];
    }
  }
  return pass;
}

/** Out to where the track runs straight past again. One that never does has only turned a corner, unless it is a spike. */
function roundTheBend(points: readonly TracePoint[], stop: Pass, centre: LatLng, longestM: number): Pass {
  let ring = stop;
  let [sharpest, openness] = [1, 1];
  for (let radiusM = STOP_M; radiusM <= longestM; radiusM += RING_M) {
    ring = widened(points, ring, centre, radiusM);
    const [there, back] = [points[ring.first], points[ring.last]];
    openness = metresBetween(there, back) / (metresBetween(there, centre) + metresBetween(centre, back));
    sharpest = Math.min(sharpest, openness);
    // A little further, to take in the feet of the detour.
    if (sharpest < OPENNESS.bent && openness >= OPENNESS.straight) return widened(points, ring, centre, 1.2 * radiusM);
    if (sharpest >= OPENNESS.bent && radiusM >= BEND_M) return stop;
  }
  return openness < OPENNESS.spike || openness > sharpest + OPENNESS.reopened ? ring : stop;
}

/** `at` is the point nearest to the place. Nothing is taken from much further than `longestM` away. */
export function passAt(
  points: readonly TracePoint[],
  at: number,
  place: LatLng,
  networks: readonly TrailNetwork[],
  longestM: number,
): Pass {
  const spur = thereAndBack(points, at, place, longestM);
  const foot = partWay(points[spur.first], points[spur.last], 0.5);
  const stop = widened(points, spur, foot, STOP_M);
  const restM = longestM - metresBetween(foot, place);
  return offTheTrails(points, stop, networks, restM) ?? roundTheBend(points, stop, foot, restM);
}
