// Brings down what changed in an account's backup. A record that the server does not list is never taken for deleted.
import type { Owned, OwnedKind } from '@guide/core/model';
import { reopenDeletions } from '../../db/deletionsTable';
import type { AccountSession } from '../account/session';
import type { OwnedRecords } from '../ownedRecords';
import { allRecords } from '../records';
import { isPassing } from '../serverClient';
import { takeDeletion, takeVersion } from './arrivals';
import { offerFavouritesAgain } from './favourites';
import { changeProgress, progressOf } from './progress';
import { SLOW_TRANSFER, type BackupRound } from './round';

interface ChangePage {
  items: Owned[];
  deleted: string[];
  updatedAt: string;
  more: boolean;
  epoch: string;
}

const fetchPage = (session: AccountSession, kind: OwnedKind, since = '') =>
  session.call<ChangePage>('GET', `/${kind}`, undefined, {
    ...(kind === 'tracks' && SLOW_TRANSFER),
    params: { since },
  });

/** A server with another history may lack anything, so everything is offered again. Says whether that happened. */
async function joinEpoch(userId: string, epoch: string): Promise<boolean> {
  const known = progressOf(userId).epoch;
  if (known === epoch) return false;
  for (const records of allRecords) {
    await records.reconcileAll(record =>
      record.userId === userId && record.synced ? { ...record, synced: false } : undefined,
    );
  }
  await offerFavouritesAgain();
  await changeProgress(userId, { epoch, cursors: {} }, [reopenDeletions(userId)]);
  return known !== undefined;
}

/** With no answer from the server, what the phone last knew stands. */
export async function noticeRestore(session: AccountSession): Promise<void> {
  try {
    const { epoch } = await fetchPage(session, 'trips', progressOf(session.userId).cursors.trips);
    await joinEpoch(session.userId, epoch);
  } catch (error) {
    if (!isPassing(error)) throw error;
  }
}

export async function pull({ session, step }: BackupRound, records: OwnedRecords<Owned>): Promise<void> {
  const { userId } = session;
  let since = progressOf(userId).cursors[records.kind];
  // Once an item has failed, the stored cursor stays before it, while this pass goes on to the rest.
  let whole = true;
  for (let more = true; more;) {
    const page = await fetchPage(session, records.kind, since);
    if (await joinEpoch(userId, page.epoch)) {
      since = undefined;
      continue;
    }
    for (const id of page.deleted) whole = (await step(() => takeDeletion(userId, records, id))) && whole;
    for (const item of page.items) whole = (await step(() => takeVersion(session, records, item))) && whole;
    if (whole && page.updatedAt !== since) {
      await changeProgress(userId, { cursors: { ...progressOf(userId).cursors, [records.kind]: page.updatedAt } });
    }
    ({ more, updatedAt: since } = page);
  }
}
