// Recorded tracks as walks to follow, forwards or back.
import { cornersOf, flatten, metresBetween } from '../geo';
import type { Position, TracePoint } from '../model';
import { trackFigures } from '../track';
import { cuesAtBends, type Walk } from './walk';

/** The track counts as passing the same spot twice only this close, so that no cut leaves ground already walked. */
const SAME_SPOT_M = 8;
const SAME_HEIGHT_M = 15;
/** Fewer points than this between two passes may be a hairpin, whose legs are close but not joined. */
const SIDE_TRIP_POINTS = 24;
const SHORTEST_WALK_M = 20;
const STRAIGHTENED_M = 2;
/** A longer step crossed a pause, or a loss of signal, by an unknown way. */
const GAP_M = { acrossPause: 30, recording: 150 };

/** Null for a track too short to follow. Its noisy heights are left out. */
export function walkAlongTrack(points: readonly TracePoint[]): Walk | null {
  if (trackFigures(points).distanceM < SHORTEST_WALK_M) return null;
  const runs: TracePoint[][] = [];
  points.forEach((point, index) => {
    const before = points[index - 1];
    const longestM = before?.seg === point.seg ? GAP_M.recording : GAP_M.acrossPause;
    if (!before || metresBetween(before, point) > longestM) runs.push([]);
    runs[runs.length - 1].push(point);
  });
  const line: Position[] = [];
  const gaps: number[] = [];
  for (const run of runs) {
    if (line.length > 0) gaps.push(line.length - 1);
    for (const point of cornersOf(run, STRAIGHTENED_M)) line.push([point.lng, point.lat]);
  }
  return { line, gaps, cues: cuesAtBends(line) };
}

/** From the track's end back to its start, skipping side trips that returned to the same spot. */
export function walkBackAlong(points: readonly TracePoint[]): Walk | null {
  if (points.length === 0) return null;
  const cellsOf = flatten(points).map(({ x, y }) => [Math.floor(x / SAME_SPOT_M), Math.floor(y / SAME_SPOT_M)]);
  const keyOf = (column: number, row: number) => column * 2 ** 23 + row;
  const firstInCell = new Map<number, number>();
  for (let i = points.length - 1; i >= 0; i--) firstInCell.set(keyOf(cellsOf[i][0], cellsOf[i][1]), i);

  function firstPass(index: number): number {
    const here = points[index];
    let first = index;
    for (let around = 0; around < 9; around++) {
      const key = keyOf(cellsOf[index][0] + (around % 3) - 1, cellsOf[index][1] + Math.floor(around / 3) - 1);
      const other = firstInCell.get(key) ?? index;
      if (other >= first || index - other < SIDE_TRIP_POINTS) continue;
      const { alt } = points[other];
      const level = alt === null || here.alt === null || Math.abs(alt - here.alt) <= SAME_HEIGHT_M;
      if (level && metresBetween(here, points[other]) <= SAME_SPOT_M) first = other;
    }
    return first;
  }

  const back: TracePoint[] = [];
  for (let index = points.length - 1; index >= 0; index = Math.min(index - 1, firstPass(index)))
    back.push(points[index]);
  return walkAlongTrack(back);
}
