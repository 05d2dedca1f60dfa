// Saves and deletes backed-up records. The later edit wins, and a deletion beats any edit, for ever.
import type { Owned, Waypoint } from '@guide/core/model';
import { mergeWaypoints } from '@guide/core/waypoint';
import type { Context } from '../../context';
import type { Tx } from '../../db';
import type { OwnedRow } from '../../db/migrations/004-accounts';
import { notFound } from '../../errors';
import { sweepFiles } from '../../storage';
import { asUser } from '../accounts/users';
import { bookChange, findOwnRow, wasDeleted, type RecordKey } from './ledger';
import { dropPhotos, photoSlotsOf } from './photos';
import { itemsOf } from './reads';

/** What a row counts against the quota besides its body, so that deletions cannot pile up without limit. */
const ROW_BYTES = 200;

const SET_BY_SERVER = { id: undefined, userId: undefined, revision: undefined, synced: undefined, photoUrl: undefined };

async function store(tx: Tx, row: OwnedRow) {
  const { kind, id, user_id, ...values } = row;
  await tx
    .insertInto('owned_records')
    .values(row)
    // Two users may race for an unused id.
    .onConflict(clash => clash.columns(['kind', 'id']).doUpdateSet(values).where('owned_records.user_id', '=', user_id))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('record'));
}

/** Returns the server's record as JSON, with `accepted` false if it kept a later edit instead. */
export async function saveRecord(context: Context, key: RecordKey, sent: Owned) {
  const { reply, freed } = await asUser(context.db, key.userId, async (tx, user) => {
    const old = await findOwnRow(tx, key);
    if (old?.body === null) throw wasDeleted();
    const record = old && key.kind === 'waypoints' ? mergeWaypoints(sent as Waypoint, JSON.parse(old.body)) : sent;
    const fields = { ...record, ...SET_BY_SERVER };
    const body = JSON.stringify(fields);
    // A record with no revision counts as edited now.
    const revision = record.revision || Math.max(context.now(), (old?.revision ?? 0) + 1);
    const isRepeat = old?.revision === revision && old.body === body;
    if (old && old.revision >= revision && !isRepeat)
      return { reply: await itemsOf(tx, [old], { accepted: false }), freed: 0 };

    const row = {
      kind: key.kind,
      id: key.id,
      user_id: user.id,
      revision,
      body,
      bytes: ROW_BYTES + Buffer.byteLength(body),
    };
    const slots = key.kind === 'waypoints' ? photoSlotsOf(record as Waypoint) : null;
    const freed = slots ? await dropPhotos(tx, key, photoId => !slots.includes(photoId)) : 0;
    const stamp = isRepeat ? old.stamp : await bookChange(context, tx, user, row.bytes - (old?.bytes ?? 0) - freed);
    if (!isRepeat) await store(tx, { ...row, stamp });
    // The sender already has the points.
    const brief = { ...row, stamp, body: JSON.stringify({ ...fields, points: undefined }) };
    return { reply: await itemsOf(tx, [brief], { accepted: true }), freed };
  });
  if (freed > 0) await sweepFiles(context);
  return reply[0];
}

/** An unknown id is marked deleted too, because its upload may still be on the way. */
export async function deleteRecord(context: Context, key: RecordKey) {
  const freed = await asUser(context.db, key.userId, async (tx, user) => {
    const old = await findOwnRow(tx, key);
    if (old?.body === null) return 0;
    const freed = key.kind === 'waypoints' ? await dropPhotos(tx, key, () => true) : 0;
    const stamp = await bookChange(context, tx, user, ROW_BYTES - (old?.bytes ?? 0) - freed);
    await store(tx, { kind: key.kind, id: key.id, user_id: user.id, stamp, revision: 0, bytes: ROW_BYTES, body: null });
    return freed;
  });
  if (freed > 0) await sweepFiles(context);
}
