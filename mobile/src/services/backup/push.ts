// The outbox. It is rebuilt from the database on each pass: pending deletions, then records that are not backed up.
import type { Owned, Track } from '@guide/core/model';
import { isAxiosError } from 'axios';
import { putDeletion, readPendingDeletions, wasDeleted, type Deletion } from '../../db/deletionsTable';
import { settleImport } from '../../db/importsTable';
import { readPointsInPages } from '../../db/pointPages';
import { database } from '../../device/database';
import type { AccountSession } from '../account/session';
import { observable } from '../observable';
import type { OwnedRecords } from '../ownedRecords';
import { allRecords } from '../records';
import { isPassing, refusalOf } from '../serverClient';
import { takeDeletion, takeVersion } from './arrivals';
import { giveNewId } from './newIds';
import { photosToUpload, postWaypointPhoto, type HeldWaypoint } from './photos';
import { SLOW_TRANSFER, type BackupRound } from './round';

/** By record id. A refused version is not sent again until it is edited, the visitor asks, or the app restarts. */
export const refusedRecords = observable<Partial<Record<string, { revision: number; error: unknown }>>>({});

/** What has failed most goes last, so that it cannot keep the rest waiting. */
const failures = new Map<string, number>();

const codeOf = (error: unknown) => refusalOf(error)?.code;

async function sendDeletion(session: AccountSession, deletion: Deletion) {
  await session.call('DELETE', `/${deletion.kind}/${deletion.id}`).catch((error: unknown) => {
    // Another account has the id, so this one has nothing to delete.
    if (codeOf(error) !== 'not_found') throw error;
  });
  await database.batch([putDeletion(deletion, 'settled')]);
}

async function sendPhotos(session: AccountSession, records: OwnedRecords<Owned>, held: HeldWaypoint) {
  const photoIds = await photosToUpload(held);
  if (photoIds.length === 0) return;
  let refusal: unknown;
  for (const photoId of photoIds) {
    await postWaypointPhoto(session, held.id, photoId).catch((error: unknown) => {
      if (codeOf(error) === 'bad_picture') refusal = error;
      // An edit on another phone may have just taken the photo out.
      else if (codeOf(error) !== 'not_found') throw error;
    });
  }
  await takeVersion(session, records, await session.call<Owned>('GET', `/waypoints/${held.id}`));
  if (refusal) throw refusal;
}

async function sendRecord(session: AccountSession, records: OwnedRecords<Owned>, id: string) {
  const { kind } = records;
  const { userId } = session;
  const points = kind === 'tracks' ? await readPointsInPages(id) : undefined;
  const deletedBefore = await wasDeleted({ userId, kind, id });
  const record = records.find(id);
  if (!record || record.synced) return;
  if (deletedBefore) return takeDeletion(userId, records, id, 'pending');

  let reply: Owned & { accepted: boolean };
  try {
    reply = await session.call('PUT', `/${kind}/${id}`, { ...record, points }, points && SLOW_TRANSFER);
  } catch (error) {
    if (codeOf(error) === 'not_found') return giveNewId(records, id);
    throw error;
  }
  const { accepted: _accepted, ...there } = reply;
  await database.batch([settleImport(id)]);
  await takeVersion(session, records, there);
  if (kind === 'waypoints') await sendPhotos(session, records, there as HeldWaypoint);
}

async function offer(session: AccountSession, records: OwnedRecords<Owned>, { id, revision }: Owned) {
  try {
    await sendRecord(session, records, id);
  } catch (error) {
    if (codeOf(error) === 'deleted') return takeDeletion(session.userId, records, id);
    const status = isAxiosError(error) && !isPassing(error) && error.response?.status;
    if (status !== 400 && status !== 413) throw error;
    refusedRecords.set({ ...refusedRecords.get(), [id]: { revision, error } });
  }
}

const isWaiting = (userId: string, record: Owned & Partial<Pick<Track, 'state'>>) =>
  record.userId === userId &&
  !record.synced &&
  (record.state ?? 'saved') === 'saved' &&
  refusedRecords.get()[record.id]?.revision !== record.revision;

export async function push({ session, step }: BackupRound): Promise<void> {
  const deletions = await readPendingDeletions(session.userId);
  const outbox = [
    ...deletions.map(deletion => ({ id: deletion.id, send: () => sendDeletion(session, deletion) })),
    ...allRecords.flatMap(records =>
      records
        .get()
        .filter(record => isWaiting(session.userId, record))
        .map(record => ({ id: record.id, send: () => offer(session, records, record) })),
    ),
  ];
  const failuresOf = (id: string) => failures.get(id) ?? 0;
  for (const { id, send } of outbox.sort((a, b) => failuresOf(a.id) - failuresOf(b.id))) {
    failures.set(id, failuresOf(id) + 1);
    if (await step(send)) failures.delete(id);
  }
}
