// Runs the backup: after each change, on coming back to the app or to a signal, and again with back-off after a failure.
import { MINUTE_MS } from '@guide/core/time';
import { appState } from '../../device/appState';
import { sendSignOuts } from '../account/refreshTokens';
import { accountSession, SignedOutError } from '../account/session';
import { currentOwnerId, onOwnerChange } from '../account/signedInUser';
import { connection, onReconnect } from '../connection';
import { favouriteParkIds } from '../favourites';
import { oneAtATime } from '../inTurn';
import { observable } from '../observable';
import { outboxChanges } from '../ownedRecords';
import { allRecords } from '../records';
import { mergeFavourites } from './favourites';
import { changeProgress, progressOf } from './progress';
import { noticeRestore, pull } from './pull';
import { push, refusedRecords } from './push';
import { startRound } from './round';

/** Lets a run of edits, such as ticking a packing list, go up as one. */
const AFTER_EDIT_MS = 2000;
const FIRST_RETRY_MS = 5000;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;

export const backupState = observable<{ running: boolean; error?: unknown }>({ running: false });
export const inBackupTurn = oneAtATime();

let queued: Promise<void> | undefined;
let failedPasses = 0;
/** Set once the app has a screen. With none, the system says when to run. */
let hasScreen = false;
let timer: ReturnType<typeof setTimeout> | undefined;

async function runRound(): Promise<void> {
  const round = startRound(accountSession());
  const { session, step, errors } = round;
  // Restoring draws thumbnails, which takes a page that is on screen.
  if (hasScreen && appState.isForeground()) for (const records of allRecords) await step(() => pull(round, records));
  else await noticeRestore(session);
  // Until the server's history is known, a restore could not be noticed, so nothing may be marked as backed up.
  if (!progressOf(session.userId).epoch) throw errors[0];
  await step(() => mergeFavourites(session));
  await push(round);
  if (errors.length > 0) throw errors[0];
  await changeProgress(session.userId, { finishedAt: Date.now() });
}

function runIn(ms: number) {
  clearTimeout(timer);
  if (hasScreen && currentOwnerId()) timer = setTimeout(() => void backUp(), ms);
}

async function runPass(): Promise<void> {
  queued = undefined;
  if (!connection.get().online) return;
  await sendSignOuts().catch(() => undefined);
  if (!currentOwnerId()) return;
  clearTimeout(timer);
  timer = undefined;
  backupState.set({ ...backupState.get(), running: true });
  try {
    await runRound();
    failedPasses = 0;
    backupState.set({ running: false });
  } catch (error) {
    failedPasses++;
    backupState.set({ running: false, error: error instanceof SignedOutError ? undefined : error });
  }
  // The spread keeps a campground's phones from all returning at once after an outage.
  const retryMs = FIRST_RETRY_MS * 2 ** (failedPasses - 1) * (1 + Math.random() / 2);
  if (timer === undefined) runIn(failedPasses > 0 ? Math.min(retryMs, LONGEST_WAIT_MS) : LONGEST_WAIT_MS);
}

/** Resolves after a whole pass that began after the call. It never rejects: `backupState` tells how it went. */
export const backUp = (): Promise<void> => (queued ??= inBackupTurn(runPass));

export function backUpEverything(): Promise<void> {
  refusedRecords.set({});
  return backUp();
}

export function keepBackedUp(): void {
  hasScreen = true;
  for (const changes of [outboxChanges, favouriteParkIds]) changes.subscribe(() => runIn(AFTER_EDIT_MS));
  onReconnect(() => void backUp());
  // On leaving too, since timers stop in the background.
  appState.subscribe(() => void backUp());
  onOwnerChange(() => {
    failedPasses = 0;
    backupState.set({ running: false });
    if (currentOwnerId()) void backUpEverything();
  });
  void backUp();
}
