// Distances along a line of positions.
import { clamp } from 'es-toolkit/math/clamp';
import type { LatLng, Position } from '../model';
import { haversineM, toLatLng } from './sphere';

/** Each position's distance from the start. */
export function distancesAlong(line: readonly Position[]): number[] {
  const along = [0];
  for (let i = 1; i < line.length; i++) {
    along.push(along[i - 1] + haversineM(line[i - 1][1], line[i - 1][0], line[i][1], line[i][0]));
  }
  return along;
}

export const lineLengthM = (line: readonly Position[]): number => distancesAlong(line).pop() ?? 0;

/** The last index from `low` to `high` whose value is not above the one given, or `low`. */
export function lastAtOrBelow(sorted: ArrayLike<number>, value: number, low: number, high: number): number {
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (sorted[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

export const partWay = (from: LatLng, to: LatLng, share: number): LatLng => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** A distance beyond either end gives that end. */
export function placeAlong(line: readonly Position[], along: readonly number[], atM: number): LatLng {
  const i = lastAtOrBelow(along, atM, 0, line.length - 2);
  return partWay(
    toLatLng(line[i]),
    toLatLng(line[i + 1]),
    clamp((atM - along[i]) / (along[i + 1] - along[i] || 1), 0, 1),
  );
}
