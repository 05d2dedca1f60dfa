// Compass sums: true north from magnetic, and a needle that takes the short way round.
// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Workspaces that import core need these types too.
/// <reference path="./magvar.d.ts" />
import { magvar } from 'magvar';
import { turnBetween, wrapDegrees } from '../geo';
import type { Fix, LatLng } from '../model';

/** Slower than this, a receiver's course is noise. */
const COURSE_MPS = 0.6;

/** 0 to 359, so that a shade west of north never reads 360. */
export const wholeDegrees = (degrees: number): number => Math.round(wrapDegrees(degrees)) % 360;

/** By the World Magnetic Model. East is positive. */
export const declinationAt = ({ lat, lng }: LatLng, timeMs: number): number => magvar(lat, lng, 0, new Date(timeMs));

export const trueFromMagnetic = (magnetic: number, declination: number): number => wrapDegrees(magnetic + declination);

/** Eases a needle towards a reading. The result is not wrapped, so 359 to 1 is a turn of 2. */
export function easedNeedle(needle: number | null, reading: number): number {
  if (needle === null) return reading;
  const turn = turnBetween(needle, reading);
  // Small changes are mostly tremor; large ones are the visitor turning.
  return needle + turn * Math.min(1, 0.35 + Math.abs(turn) / 45);
}

/** The direction of travel from true north, or null when standing still. */
export const courseOf = ({ heading, speed }: Fix): number | null =>
  speed !== null && speed < COURSE_MPS ? null : heading;
