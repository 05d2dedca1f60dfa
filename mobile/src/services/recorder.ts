// Recording a track: start, pause, resume and stop. One step runs at a time, so that none can overtake a write.
import type { Fix, TracePoint, TrackActivity } from '@guide/core/model';
import type { ClockReading } from '@guide/core/track';
import { appState } from '../device/appState';
import { backgroundLocation } from '../device/backgroundLocation';
import { haptics } from '../device/haptics';
import { newId } from '../device/newId';
import { screenLock } from '../device/screenLock';
import { t } from '../i18n';
import { oneAtATime } from './inTurn';
import { persisted } from './persisted';
import { askYesOrNo } from './prompts';
import { ActiveRecording, readClocks } from './recording/ActiveRecording';
import { closeFeed, feedRecording, openFeed, runInBackground } from './recording/fixFeed';
import { reviveRecording } from './recording/revive';
import { autoSaved, liveRecording, recordedLines, recordingDraft } from './recording/state';
import { trackRecords } from './records';
import { isFresh, latestFix, locationSaver, needLocation } from './whereabouts';

export const lastActivity = persisted<TrackActivity>('lastActivity', 'hike');
const batteryWarned = persisted('batteryWarned', false);

const inTurn = oneAtATime();
let active: ActiveRecording | null = null;
let restoring: Promise<void> | undefined;

export const recordedPoints = (): readonly TracePoint[] => active?.points ?? [];

/** Runs a step on the recording, if there still is one, as of the moment that it was asked for. */
function withRecording<T>(step: (recording: ActiveRecording, now: ClockReading) => Promise<T>) {
  const now = readClocks();
  return inTurn(async () => {
    try {
      return active ? await step(active, now) : null;
    } finally {
      active?.show();
    }
  });
}

async function halt(recording: ActiveRecording, now: ClockReading, state: 'paused' | 'stopped') {
  if (recording.state === 'recording') await feedRecording(recording, null, now);
  recording.pause(now);
  recording.state = state;
  await recording.write(now);
  await closeFeed();
}

async function finish(recording: ActiveRecording, now: ClockReading): Promise<string> {
  await halt(recording, now, 'stopped');
  await recording.saveAsTrack(now);
  active = null;
  liveRecording.set(null);
  recordedLines.set([]);
  await backgroundLocation.discard().catch(() => undefined);
  return recording.draft.id;
}

const hear = (fix: Fix | null) =>
  withRecording(async (recording, now) => {
    if (recording.state !== 'recording') return;
    await feedRecording(recording, fix, now);
    if (!recording.recorder.reachedLimit(now)) return;
    haptics.alert();
    autoSaved.set({ trackId: await finish(recording, now), atLimit: true });
    // A track that cannot be saved stays on screen, stopped, with the reason.
  }).catch(() => undefined);

async function run(recording: ActiveRecording, now: ClockReading) {
  await backgroundLocation.discard().catch(() => undefined);
  recording.resume(now);
  await recording.write(now);
  const inHand = latestFix.get();
  if (inHand && isFresh(inHand, now.wallMs)) await recording.take([{ ...inHand, t: now.wallMs }], now);
  openFeed(hear);
  await runInBackground(recording);
}

async function acceptsBatteryCost(): Promise<boolean> {
  if (batteryWarned.get()) return true;
  const body = t(backgroundLocation.unavailable() ? 'recording.battery.onScreen' : 'recording.battery.background');
  if (!(await askYesOrNo({ title: t('recording.battery.title'), body, yes: t('recording.start') }))) return false;
  await batteryWarned.set(true);
  return true;
}

/** Resolves with whether a track is now being recorded. */
export async function startRecording(activity: TrackActivity = lastActivity.get()): Promise<boolean> {
  await restoreRecording();
  if (active) return true;
  if (!(await needLocation(t('recording.needsLocation'))) || !(await acceptsBatteryCost())) return false;
  await lastActivity.set(activity);
  await inTurn(async () => {
    if (active) return;
    const now = readClocks();
    const times = { startedAtMs: now.wallMs, ranUntilMs: now.wallMs, writtenAtMs: now.wallMs, elapsedS: 0 };
    active = new ActiveRecording({ id: newId(), activity, state: 'recording', pointsAtResume: 0, ...times }, [], now);
    await run(active, now).finally(() => active?.show());
  });
  haptics.tap();
  return true;
}

export const pauseRecording = () => withRecording((recording, now) => halt(recording, now, 'paused'));

export async function resumeRecording() {
  if (!(await needLocation(t('recording.needsLocation')))) return;
  await withRecording(async (recording, now) => {
    if (recording.state !== 'recording') await run(recording, now);
  });
}

/** Resolves with the saved track's id. */
export const stopRecording = (): Promise<string | null> => withRecording(finish);

async function restore() {
  const draft = recordingDraft.get();
  if (!draft || trackRecords.find(draft.id)) return closeFeed();
  const recording = (active = await reviveRecording(draft));
  const now = readClocks();
  const atLimit = recording.recorder.reachedLimit(now);
  try {
    if (draft.state === 'stopped' || atLimit) autoSaved.set({ trackId: await finish(recording, now), atLimit });
    else if (recording.state === 'recording') openFeed(hear);
    else await halt(recording, now, 'paused');
  } finally {
    active?.show();
  }
}

/** Picks up whatever an earlier launch left, once. Stored data must have loaded. */
export function restoreRecording(): Promise<void> {
  restoring ??= inTurn(restore).catch((error: unknown) => {
    if (!active) restoring = undefined;
    throw error;
  });
  return restoring;
}

/** For Android, which wakes the app with no screen for each fix after it was swiped away. */
export async function catchUpRecording() {
  await restoreRecording();
  await hear(null);
}

let screenHeld = false;

/** A screen that locked itself would end the fixes unannounced. On a low battery, a live phone matters more. */
function tendScreen() {
  const live = liveRecording.get();
  const needed = live !== null && !live.paused && !live.inBackground && !locationSaver.get();
  if (needed !== screenHeld) screenLock.holdOff(needed);
  screenHeld = needed;
}

/** Follows what the rest of the app does to a running recording. */
export function tendRecording() {
  const ifRunning = (step: (recording: ActiveRecording, now: ClockReading) => Promise<void>) => () =>
    void withRecording(async (recording, now) => (recording.state === 'recording' ? step(recording, now) : undefined));
  for (const source of [liveRecording, locationSaver]) source.subscribe(tendScreen);
  // Android ties the hold to the app's window, which it may have made anew while the app was away.
  appState.subscribe(foreground => foreground && screenHeld && screenLock.holdOff(true));
  locationSaver.subscribe(ifRunning(runInBackground));
  appState.subscribe(ifRunning((recording, now) => recording.write(now)));
}
