// Brings fixes to a running recording: from the background queue where there is one, and from the screen's receiver.
import type { Fix } from '@guide/core/model';
import { RECORDING_LIMIT_MS, type ClockReading } from '@guide/core/track';
import { backgroundLocation } from '../../device/backgroundLocation';
import { t } from '../../i18n';
import { holdLocation, latestFix, locationSaver, reportFix } from '../whereabouts';
import { readClocks, type ActiveRecording } from './ActiveRecording';

/** The two sources are never mixed, unless the queue has been silent this long. */
const QUEUE_SILENCE_MS = 15_000;
const TICK_MS = 1000;
const DISK_PATIENCE_MS = 400;

let lastQueuedMs = -Infinity;
let stops: (() => void)[] = [];

/** Also applies a change of saver mode. */
export async function runInBackground(recording: ActiveRecording) {
  const leftMs = RECORDING_LIMIT_MS - recording.recorder.figures(readClocks()).elapsedS * 1000;
  const result = await backgroundLocation.start({
    notification: { title: t('recording.notification.title'), text: t('recording.notification.text') },
    stopAfterMinutes: leftMs / 60_000,
    saver: locationSaver.get(),
  });
  recording.inBackground = result === 'started';
}

/** Calls `onNews` on each fix and each second. Timers sleep in a pocket, but fixes keep coming. */
export function openFeed(onNews: (fix: Fix | null) => void) {
  if (stops.length > 0) return;
  const timer = setInterval(() => onNews(null), TICK_MS);
  stops = [
    () => clearInterval(timer),
    holdLocation(),
    latestFix.subscribe(onNews),
    backgroundLocation.subscribe(reportFix),
  ];
}

export async function closeFeed() {
  for (const stop of stops.splice(0)) stop();
  // The track matters more than a service that will stop by itself.
  await backgroundLocation.stop().catch(() => undefined);
}

/** In a launch with no screen, the queue is the rest of the app's only source of position. */
export function reportNewest(fixes: readonly Fix[]) {
  const newest = fixes[fixes.length - 1];
  if (newest.t !== latestFix.get()?.t) reportFix(newest);
}

export async function feedRecording(recording: ActiveRecording, fix: Fix | null, now: ClockReading) {
  if (recording.inBackground) {
    const keep = (fixes: Fix[]) => {
      lastQueuedMs = now.steadyMs;
      reportNewest(fixes);
      return recording.take(fixes, now);
    };
    // A queue that cannot be read falls silent, and the screen's receiver takes over.
    await backgroundLocation.drain(keep).catch(() => undefined);
  }
  const queueSpeaks = recording.inBackground && now.steadyMs - lastQueuedMs < QUEUE_SILENCE_MS;
  // What is shown is already on disk, unless the disk is so slow that the figures would freeze.
  await new Promise<void>(carryOn => {
    const patience = setTimeout(carryOn, DISK_PATIENCE_MS);
    void recording.take(fix && !queueSpeaks ? [fix] : [], now).finally(() => {
      clearTimeout(patience);
      carryOn();
    });
  });
}
