// A straight walk north in steps of 11.119 m, ten seconds apart.
import type { Fix, TracePoint } from '../../model';

export const STEP_M = 11.119;
export const WALK_START_MS = Date.UTC(2027, 5, 1, 14);

export const stepFix = (step: number, second = step * 10, more: Partial<Fix> = {}): Fix => ({
  lat: 40 + step * 0.0001,
  lng: -77,
  acc: 5,
  t: WALK_START_MS + second * 1000,
  alt: null,
  altAcc: null,
  speed: null,
  heading: null,
  ...more,
});

export const stepsFrom = (first: number, last: number, firstSecond = first * 10): Fix[] =>
  Array.from({ length: last - first + 1 }, (_, index) => stepFix(first + index, firstSecond + index * 10));

export const asPoints = (fixes: Fix[], seg = 0): TracePoint[] =>
  fixes.map(({ lat, lng, alt, acc, t }) => ({ lat, lng, alt, acc, t, seg }));
