// Other ways to look at a track's points: as lines, splits, a profile, and a place at a time.
import { partWay, toPosition } from '../geo';
import type { LatLng, Position, TracePoint } from '../model';
import { MINUTE_MS } from '../time';
import { FiguresTally } from './figures';

/** One line a segment, for drawing. */
export function trackLines(points: readonly TracePoint[]): Position[][] {
  const lines: Position[][] = [];
  points.forEach((point, index) => {
    if (point.seg !== points[index - 1]?.seg) lines.push([]);
    lines[lines.length - 1].push(toPosition(point));
  });
  return lines;
}

export interface TrackSplit {
  /** The full length, except for the last split. */
  distanceM: number;
  movingS: number;
  /** Height gained, or lost when negative; null with no heights. */
  riseM: number | null;
}

/** A remainder shorter than this has no meaningful pace. */
const SHORTEST_SPLIT_M = 50;

export function trackSplits(points: readonly TracePoint[], splitM: number): TrackSplit[] {
  const tally = new FiguresTally();
  const splits: TrackSplit[] = [];
  let startS = 0;
  let startHeightM: number | null = null;
  const close = (distanceM: number, atS: number) => {
    const { heightM } = tally;
    const riseM = heightM === null || startHeightM === null ? null : heightM - startHeightM;
    splits.push({ distanceM, movingS: atS - startS, riseM });
    startS = atS;
    startHeightM = heightM;
  };
  for (const point of points) {
    const { distanceM: fromM, movingS: fromS } = tally;
    tally.add(point);
    startHeightM ??= tally.heightM;
    while (tally.distanceM >= (splits.length + 1) * splitM) {
      const share = ((splits.length + 1) * splitM - fromM) / (tally.distanceM - fromM);
      close(splitM, fromS + share * (tally.movingS - fromS));
    }
  }
  const remainderM = tally.distanceM - splits.length * splitM;
  if (remainderM >= SHORTEST_SPLIT_M) close(remainderM, tally.movingS);
  return splits;
}

/** Smoothed heights along the track, thinned to about `count` samples. Empty with no heights. */
export function trackProfile(points: readonly TracePoint[], count = 120): { atM: number; heightM: number }[] {
  const tally = new FiguresTally();
  const every = Math.ceil(points.length / count);
  return points.flatMap((point, index) => {
    tally.add(point);
    const { distanceM, heightM } = tally;
    return heightM !== null && (index % every === 0 || index === points.length - 1)
      ? [{ atM: distanceM, heightM }]
      : [];
  });
}

/** Where the visitor was at a moment. Null if it falls more than `graceMs` outside every segment. */
export function placeAtTime(points: readonly TracePoint[], timeMs: number, graceMs = 5 * MINUTE_MS): LatLng | null {
  let nearest: TracePoint | null = null;
  let nearestMs = graceMs;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const next: TracePoint | undefined = points[index + 1];
    if (point.t === null) continue;
    if (next?.seg === point.seg && next.t !== null && point.t <= timeMs && timeMs < next.t) {
      return partWay(point, next, (timeMs - point.t) / (next.t - point.t));
    }
    if (Math.abs(point.t - timeMs) <= nearestMs) {
      nearest = point;
      nearestMs = Math.abs(point.t - timeMs);
    }
  }
  return nearest && { lat: nearest.lat, lng: nearest.lng };
}
