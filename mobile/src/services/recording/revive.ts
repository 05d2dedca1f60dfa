// Picks up a recording after the app was killed or the battery ran out.
import { MINUTE_MS } from '@guide/core/time';
import { readPoints } from '../../db/pointsTable';
import { backgroundLocation } from '../../device/backgroundLocation';
import { ActiveRecording, readClocks } from './ActiveRecording';
import { reportNewest } from './fixFeed';
import type { RecordingDraft } from './state';

/** With a fix this recent, background recording never stopped. */
const STILL_RUNNING_MS = 2 * MINUTE_MS;

/** It comes back running only if it really ran all along. Otherwise it is paused at its last sign of life. */
export async function reviveRecording(draft: RecordingDraft): Promise<ActiveRecording> {
  const points = await readPoints(draft.id);
  const now = readClocks();
  const clocksAt = (wallMs: number) => ({ wallMs, steadyMs: now.steadyMs - Math.max(0, now.wallMs - wallMs) });
  const recording = new ActiveRecording(draft, points, clocksAt(draft.writtenAtMs));

  if (draft.state === 'recording') {
    let lastAliveMs = draft.writtenAtMs;
    if (points.length > draft.pointsAtResume) recording.recorder.continueFrom(points[points.length - 1]);
    recording.resume(clocksAt(lastAliveMs), draft.pointsAtResume);
    await backgroundLocation.drain(fixes => {
      // Taken as of their own time, or the hours that the phone lay dead would count as elapsed.
      lastAliveMs = Math.min(now.wallMs, Math.max(lastAliveMs, fixes[fixes.length - 1].t));
      reportNewest(fixes);
      return recording.take(fixes, clocksAt(lastAliveMs));
    });
    recording.inBackground = await backgroundLocation.isRunning();
    if (recording.inBackground && now.wallMs - lastAliveMs <= STILL_RUNNING_MS) return recording;
    recording.pause(clocksAt(lastAliveMs));
  }
  recording.interrupted = true;
  return recording;
}
