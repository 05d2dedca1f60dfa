// A track cut down to its shape. A stop shows as a gap in time, a pause, close points or a jump in height, and marks a place.
import simplify from 'simplify-js';
import { POINTS_A_STEP, type Work } from '../formats';
import { cornersOf, distancesAlong, toPosition, metresBetween, partWay } from '../geo';
import type { TracePoint } from '../model';
import { clampTo } from '../track';

/** A pause that resumes this close is a stop on the way, and is closed up. */
const SAME_STOP_M = 50;
/** Coarser than a receiver's jitter, so that a bypass looks like the rest of the line. */
const SHAPE_M = { across: 4, up: 2 };
const SPACING_M = 10;

export function unbrokenRuns(points: readonly TracePoint[]): TracePoint[][] {
  const runs: TracePoint[][] = [];
  points.forEach((point, index) => {
    const before: TracePoint | undefined = points[index - 1];
    if (!before || (before.seg !== point.seg && metresBetween(before, point) > SAME_STOP_M)) runs.push([]);
    runs[runs.length - 1].push(point);
  });
  return runs;
}

/** Gives the height at each distance asked for, in rising order. */
function heightReader(points: readonly TracePoint[], atM: readonly number[]) {
  const measured = points.flatMap(({ alt }, index) => (alt === null ? [] : { x: atM[index], y: alt }));
  const bends = simplify(measured, SHAPE_M.up);
  let next = 1;
  return (metres: number): number | null => {
    if (bends.length < 2) return bends[0]?.y ?? null;
    while (next < bends.length - 1 && bends[next].x < metres) next++;
    const [before, after] = [bends[next - 1], bends[next]];
    return before.y + clampTo((metres - before.x) / (after.x - before.x || 1), 0, 1) * (after.y - before.y);
  };
}

function evenlyAlong(points: readonly TracePoint[], seg: number): TracePoint[] {
  const atM = distancesAlong(points.map(toPosition));
  const heightAt = heightReader(points, atM);
  const corners = cornersOf(
    points.map(({ lat, lng }, index) => ({ lat, lng, atM: atM[index] })),
    SHAPE_M.across,
  );
  return corners.flatMap((to, index) => {
    const from = corners[index - 1] ?? to;
    const count = index === 0 ? 1 : Math.ceil(metresBetween(from, to) / SPACING_M);
    // A jump of many kilometres in a file needs no more points than a stretch of trail.
    const steps = Math.min(count, POINTS_A_STEP);
    return Array.from({ length: steps }, (_, step) => {
      const share = (step + 1) / steps;
      return {
        ...partWay(from, to, share),
        alt: heightAt(from.atM + share * (to.atM - from.atM)),
        acc: null,
        t: null,
        seg,
      };
    });
  });
}

/** Evenly spaced points with no times, and a new segment only where the line really breaks. */
export function* keepingShapeOnly(points: readonly TracePoint[]): Work<TracePoint[]> {
  const kept: TracePoint[] = [];
  let done = 0;
  for (const [seg, run] of unbrokenRuns(points).entries()) {
    for (let at = 0; at < run.length - 1; at += POINTS_A_STEP) {
      for (const point of evenlyAlong(run.slice(at, at + POINTS_A_STEP + 1), seg).slice(at && 1)) kept.push(point);
      yield (done + at) / points.length;
    }
    done += run.length;
  }
  return kept;
}
