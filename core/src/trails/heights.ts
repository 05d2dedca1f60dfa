// Climb and height profile of a line whose positions carry heights.
import { distancesAlong } from '../geo';
import type { Position } from '../model';

/** A rise or dip smaller than this is noise in the elevation grid. */
const CLIMB_THRESHOLD_M = 3;

export interface Climb {
  climbM: number;
  descentM: number;
}

/** Sums from each low point to the next high one, so a reversed line swaps the two figures. Null with no heights. */
export function climbOf(line: readonly Position[]): Climb | null {
  let first = NaN;
  let last = NaN;
  let low = NaN;
  let high = NaN;
  let direction = 0;
  let climbM = 0;
  for (const position of line) {
    const height = position[2];
    if (height === undefined) continue;
    if (Number.isNaN(first)) first = low = high = height;
    last = height;
    if (direction >= 0 && height > high) high = height;
    if (direction <= 0 && height < low) low = height;
    if (direction <= 0 && height - low >= CLIMB_THRESHOLD_M) {
      direction = 1;
      high = height;
    } else if (direction >= 0 && high - height >= CLIMB_THRESHOLD_M) {
      climbM += high - (direction === 0 ? first : low);
      direction = -1;
      low = height;
    }
  }
  if (Number.isNaN(first)) return null;
  if (direction > 0) climbM += high - low;
  else if (direction < 0) climbM += last - low;
  else climbM = Math.max(0, last - first);
  return { climbM, descentM: Math.max(0, climbM - (last - first)) };
}

export interface ProfilePoint {
  atM: number;
  heightM: number;
}

/** Heights at even steps along a line. Parts with no height are left out. */
export function profileOf(line: readonly Position[], samples = 80): ProfilePoint[] {
  const along = distancesAlong(line);
  const lengthM = along[along.length - 1];
  const profile: ProfilePoint[] = [];
  if (lengthM === 0) return profile;
  for (let sample = 0, i = 1; sample < samples; sample++) {
    const atM = (lengthM * sample) / (samples - 1);
    while (i < line.length - 1 && along[i] < atM) i++;
    const before = line[i - 1][2];
    const after = line[i][2];
    if (before === undefined || after === undefined) continue;
    const share = (atM - along[i - 1]) / (along[i] - along[i - 1] || 1);
    profile.push({ atM, heightM: before + (after - before) * share });
  }
  return profile;
}
