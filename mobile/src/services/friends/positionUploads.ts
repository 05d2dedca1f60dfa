// Sends the visitor's position to each group that they share with: at once, then every minute, and only while the app
// is on screen or recording.
import type { Fix, SharePosition, ShareReceipt } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import { appState } from '../../device/appState';
import { steadyClock } from '../../device/steadyClock';
import { accountSession } from '../account/session';
import { currentOwnerId, onOwnerChange } from '../account/signedInUser';
import { connection } from '../connection';
import { observable } from '../observable';
import { liveRecording } from '../recording/state';
import { refusalOf } from '../serverClient';
import { holdLocation, isFresh, latestFix } from '../whereabouts';
import { noteMembers, sendStops } from './ownShares';
import { changeFriends, friendState, NO_FRIENDS, type OwnShare } from './state';

const UPLOAD_EVERY_MS = MINUTE_MS;
const RETRY_MS = 15_000;
const TICK_MS = 1000;

/** Why the latest position did not reach the server, until one does. */
export const uploadError = observable<unknown>(undefined);

/** By the steady clock, for the stops and for each share. A share that starts afresh has a new key. */
const dueAt = new Map<string, number>();
const keyOf = ({ groupId, endsAtMs }: OwnShare) => `${groupId} ${endsAtMs}`;

/** Runs `send` unless it ran too recently. */
async function whenDue(key: string, everyMs: number, send: () => Promise<void>) {
  const now = steadyClock.now();
  if (now < (dueAt.get(key) ?? -Infinity)) return;
  dueAt.set(key, now + everyMs);
  try {
    await send();
  } catch {
    dueAt.set(key, steadyClock.now() + RETRY_MS);
  }
}

const dropShares = (isOver: (share: OwnShare) => boolean) =>
  changeFriends(({ shares }) => ({ shares: shares.filter(share => !isOver(share)) }));

async function upload(share: OwnShare, { lat, lng, acc }: Fix) {
  const position: SharePosition = { groupId: share.groupId, lat, lng, accM: acc };
  try {
    const { members } = await accountSession().call<ShareReceipt>('PUT', '/shares', position);
    uploadError.set(undefined);
    await noteMembers(share.groupId, members);
  } catch (error) {
    // It was ended elsewhere, and only the visitor's own tap starts one.
    if (['not_sharing', 'not_found'].includes(refusalOf(error)?.code ?? ''))
      return dropShares(other => keyOf(other) === keyOf(share));
    uploadError.set(error);
    throw error;
  }
}

/** Cheap to call often, and it never rejects. */
export async function sharePositionIfDue(): Promise<void> {
  const hasEnded = (share: OwnShare) => share.endsAtMs <= Date.now();
  const { shares, stops } = friendState.get();
  const jobs = shares.some(hasEnded) ? [dropShares(hasEnded)] : [];
  if (currentOwnerId() && connection.get().online) {
    const fix = latestFix.get();
    const inUse = appState.isForeground() || liveRecording.get()?.paused === false;
    if (stops.length > 0) jobs.push(whenDue('stops', RETRY_MS, sendStops));
    // The server dates a position by its arrival, so an old fix would pass for a new one.
    if (inUse && fix && isFresh(fix)) {
      const live = shares.filter(share => !hasEnded(share));
      jobs.push(...live.map(share => whenDue(keyOf(share), UPLOAD_EVERY_MS, () => upload(share, fix))));
    }
  }
  await Promise.allSettled(jobs);
}

export function keepSharingPosition(): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let releaseLocation: (() => void) | undefined;
  const tick = () => void sharePositionIfDue();

  function adjust() {
    const { shares, stops } = friendState.get();
    const held = releaseLocation;
    releaseLocation = shares.length > 0 && appState.isForeground() ? holdLocation() : undefined;
    held?.();
    clearInterval(timer);
    timer = shares.length + stops.length > 0 ? setInterval(tick, TICK_MS) : undefined;
    if (shares.length === 0) uploadError.set(undefined);
  }

  const forgetAll = () => void friendState.set(NO_FRIENDS).catch(() => undefined);
  if (!currentOwnerId() && friendState.get().groups) forgetAll();
  onOwnerChange(forgetAll);
  for (const source of [friendState, appState]) source.subscribe(adjust);
  // Android stops timers in the background, where a recording's fixes still come.
  for (const source of [latestFix, connection]) source.subscribe(tick);
  adjust();
}
