// Reads a user's backup. Stored JSON goes out as it is, since a track can be megabytes long.
import type { OwnedKind } from '@guide/core/model';
import { lastStampWithin, readSetting, type Db } from '../../db';
import type { OwnedRow } from '../../db/migrations/004-accounts';
import { notFound } from '../../errors';
import { isoOf } from '../content';
import { findOwnRow, type RecordKey } from './ledger';
import { photoRowsOf, photoSlotsOf } from './photos';

const PAGE_RECORDS = 200;
/** One larger record still goes, alone. */
const PAGE_BYTES = 2_000_000;

export const mainPhotoPath = (waypointId: string) => `/waypoints/${waypointId}/photo`;

/** Each live row as JSON, with the fields that the server sets. The rows are of one user and one kind. */
export async function itemsOf(db: Db, rows: OwnedRow[], extra: object = {}): Promise<string[]> {
  const areWaypoints = rows[0]?.kind === 'waypoints';
  const photos = areWaypoints
    ? await photoRowsOf(
        db,
        rows[0].user_id,
        rows.map(row => row.id),
      )
    : [];

  function photoFieldsOf(id: string, body: string) {
    const slots = photoSlotsOf(JSON.parse(body));
    const uploaded = slots.filter(slot => photos.some(photo => photo.waypoint_id === id && photo.photo_id === slot));
    return { photoUrl: uploaded[0] === slots[0] ? mainPhotoPath(id) : null, uploadedPhotoIds: uploaded };
  }

  return rows.flatMap(({ id, user_id: userId, revision, body }) => {
    if (body === null) return [];
    const set = { id, userId, revision, synced: true, ...(areWaypoints && photoFieldsOf(id, body)), ...extra };
    return `${JSON.stringify(set).slice(0, -1)},${body.slice(1)}`;
  });
}

export async function readRecord(db: Db, key: RecordKey) {
  const row = await findOwnRow(db, key);
  if (!row?.body) throw notFound('record');
  return (await itemsOf(db, [row]))[0];
}

export async function readChanges(db: Db, userId: string, kind: OwnedKind, since: number) {
  const later = db
    .selectFrom('owned_records')
    .where('user_id', '=', userId)
    .where('kind', '=', kind)
    .where('stamp', '>', since)
    .orderBy('stamp');
  const sizes = await later
    .select(['stamp', 'bytes'])
    .limit(PAGE_RECORDS + 1)
    .execute();
  const until = lastStampWithin(sizes.slice(0, PAGE_RECORDS), PAGE_BYTES) ?? since;
  const rows = await later.selectAll().where('stamp', '<=', until).execute();
  const rest = {
    deleted: rows.filter(row => row.body === null).map(row => row.id),
    updatedAt: isoOf(until),
    more: sizes.some(({ stamp }) => stamp > until),
    epoch: await readSetting(db, 'epoch'),
  };
  return `{"items":[${(await itemsOf(db, rows)).join(',')}],${JSON.stringify(rest).slice(1)}`;
}
