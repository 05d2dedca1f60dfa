// Where a photo was taken: the fix at the shutter, bettered by later ones for as long as the visitor stays put.
import { metresBetween } from '../geo';
import type { Fix } from '../model';

export const SETTLING_MS = 120_000;
/** A fix from longer before the shutter is not used at all. */
const USABLE_AGE_MS = 120_000;
/** A fix from longer before the shutter gives way to any prompt one after it. */
const STALE_AGE_MS = 15_000;
/** After this, a first fix may be from somewhere else. */
const FIRST_FIX_WITHIN_MS = 45_000;
const WALKING_SPEED = 0.7;
/** Someone on the move is still at the spot for about this long. */
const STEP_AWAY_MS = 5000;

export interface Settling {
  shutterMs: number;
  best: Fix | null;
  /** The first fix that stood for the spot. Later ones must agree with it. */
  anchor: Fix | null;
  done: boolean;
}

/** `fixes` are those from around the time that the camera was open. */
export function startSettling(fixes: readonly Fix[], shutterMs: number): Settling {
  const before = fixes.filter(fix => fix.t <= shutterMs && shutterMs - fix.t <= USABLE_AGE_MS);
  const best = before.sort((a, b) => b.t - a.t)[0] ?? null;
  const anchor = best && shutterMs - best.t <= STALE_AGE_MS ? best : null;
  return fixes.filter(fix => fix.t > shutterMs).reduce(settle, { shutterMs, best, anchor, done: false });
}

const disagree = (a: Fix, b: Fix) => metresBetween(a, b) > a.acc + b.acc;

export function settle(state: Settling, fix: Fix): Settling {
  const { shutterMs, best, anchor } = state;
  const sinceMs = fix.t - shutterMs;
  if (state.done || sinceMs < 0) return state;
  const moving = (fix.speed ?? 0) >= WALKING_SPEED;
  if (!anchor || !best) {
    const inTime = sinceMs <= (moving ? STEP_AWAY_MS : FIRST_FIX_WITHIN_MS);
    if (!inTime) return { ...state, done: true };
    const staleStillHolds = best && best.acc < fix.acc && !disagree(best, fix);
    return { shutterMs, best: staleStillHolds ? best : fix, anchor: fix, done: moving };
  }
  if (moving || sinceMs > SETTLING_MS || disagree(anchor, fix) || disagree(best, fix)) return { ...state, done: true };
  return fix.acc < best.acc ? { ...state, best: fix } : state;
}
