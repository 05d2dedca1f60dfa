// A lighter copy of a visit's tracks, for drawing, and what follows from it.
import { POINTS_A_STEP, type Work } from '../formats';
import { metresBetween } from '../geo';
import type { TracePoint } from '../model';
import { trackProfile } from '../track';
import { nearestOnTrail, type TrailNetwork } from '../trails';

/** More than a picture has pixels along a route. */
const OUTLINE_POINTS = 2500;

/** All the tracks as one list, each segment keeping its ends and a number of its own. */
export function* outlining(tracks: readonly (readonly TracePoint[])[]): Work<TracePoint[]> {
  const total = tracks.reduce((sum, points) => sum + points.length, 0);
  const every = Math.ceil(total / OUTLINE_POINTS);
  const outline: TracePoint[] = [];
  let seg = -1;
  let seen = 0;
  for (const points of tracks) {
    for (let i = 0; i < points.length; i++) {
      const starts = points[i].seg !== points[i - 1]?.seg;
      if (starts) seg++;
      if (starts || i % every === 0 || points[i].seg !== points[i + 1]?.seg) outline.push({ ...points[i], seg });
      if (++seen % (POINTS_A_STEP * 10) === 0) yield seen / total;
    }
  }
  return outline;
}

/** Heights at even steps of distance, or none. */
export function evenHeights(outline: readonly TracePoint[], count = 120): number[] {
  const samples = trackProfile(outline, outline.length);
  const lengthM = samples[samples.length - 1]?.atM;
  // Where heights are mostly missing, the line would show level ground that may not be there.
  const measured = outline.filter(point => point.alt !== null).length;
  if (!lengthM || measured < Math.max(2, outline.length * 0.8)) return [];
  let next = 1;
  return Array.from({ length: count }, (_, index) => {
    const atM = (lengthM * index) / (count - 1);
    while (next < samples.length - 1 && samples[next].atM < atM) next++;
    const [before, after] = [samples[next - 1], samples[next]];
    const share = Math.max(0, (atM - before.atM) / (after.atM - before.atM || 1));
    return before.heightM + share * (after.heightM - before.heightM);
  });
}

const SAMPLE_M = 30;
const ON_TRAIL_M = 25;
/** Less than this along a trail is only crossing it. */
const WALKED_M = 120;

/** The named trails that a route followed, in the order first met. */
export function* namingTrails(outline: readonly TracePoint[], networks: readonly TrailNetwork[]): Work<string[]> {
  const metresOn = new Map<string, number>();
  let last = outline[0];
  for (let i = 1; i < outline.length; i++) {
    const point = outline[i];
    const stepM = metresBetween(last, point);
    if (stepM < SAMPLE_M) continue;
    for (const network of last.seg === point.seg ? networks : []) {
      const segment = nearestOnTrail(network, point, ON_TRAIL_M)?.segment;
      if (segment?.kind !== 'trail' || !segment.name) continue;
      metresOn.set(segment.name, (metresOn.get(segment.name) ?? 0) + Math.min(stepM, WALKED_M / 2));
    }
    last = point;
    yield i / outline.length;
  }
  return [...metresOn].filter(([, metres]) => metres >= WALKED_M).map(([name]) => name);
}
