// Runs a log of fixes through the recorder, as if they were arriving live.
import { metresBetween } from '../geo';
import type { Fix, TracePoint } from '../model';
import { MINUTE_MS } from '../time';
import type { TrackFigures } from './figures';
import { RECORDING_LIMIT_MS, TrackRecorder } from './recorder';
import type { ClockReading } from './timeline';

const CARRIES_ON_WITHIN_M = 200;

/**
 * A log has no steady clock. The phone's was changed where the stamps leap back, or forward by more than any recording
 * lasts, while the walk carries on from the same spot with fixes not seen before.
 */
function clockWasChanged(newest: Fix, fix: Fix, next: Fix | undefined): boolean {
  const leapt = (to: Fix) => to.t < newest.t - MINUTE_MS || to.t > newest.t + RECORDING_LIMIT_MS;
  return leapt(fix) && next !== undefined && leapt(next) && metresBetween(newest, fix) < CARRIES_ON_WITHIN_M;
}

const identityOf = ({ t, lat, lng }: Fix) => `${t} ${lat} ${lng}`;

/** The recorder is paused between one stretch and the next. */
export function replayFixes(stretches: readonly (readonly Fix[])[]): TrackFigures & { points: TracePoint[] } {
  const filled = stretches.filter(fixes => fixes.length > 0);
  let now: ClockReading = { wallMs: filled[0]?.[0].t ?? 0, steadyMs: 0 };
  const recorder = new TrackRecorder(now);
  const points: TracePoint[] = [];
  const seen = new Set<string>();

  for (const fixes of filled) {
    let newest = fixes[0];
    now = { wallMs: newest.t, steadyMs: now.steadyMs + Math.max(1, newest.t - now.wallMs) };
    recorder.resume(now);
    fixes.forEach((fix, index) => {
      const next: Fix | undefined = fixes[index + 1];
      const changed = !seen.has(identityOf(fix)) && clockWasChanged(newest, fix, next);
      const stepMs = changed && next ? Math.max(1, next.t - fix.t) : fix.t - newest.t;
      const strayStamp = next !== undefined && stepMs > MINUTE_MS && next.t > newest.t && next.t < fix.t - MINUTE_MS;
      if (stepMs > 0 && !strayStamp) {
        now = { wallMs: fix.t, steadyMs: now.steadyMs + stepMs };
        newest = fix;
      }
      seen.add(identityOf(fix));
      points.push(...recorder.add(fix, now));
    });
    points.push(...recorder.pause(now));
  }
  return { ...recorder.figures(now), points };
}
