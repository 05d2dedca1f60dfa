// What every change to a user's backup has in common: the owner check, the stamp and the quota.
import type { OwnedKind } from '@guide/core/model';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db';
import type { UserRow } from '../../db/migrations/004-accounts';
import { GuideError, notFound } from '../../errors';

export interface RecordKey {
  userId: string;
  kind: OwnedKind;
  id: string;
}

/** Undefined if the id is unused. Another user's record does not exist. */
export async function findOwnRow(db: Db, { userId, kind, id }: RecordKey) {
  const row = await db
    .selectFrom('owned_records')
    .selectAll()
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
  if (row && row.user_id !== userId) throw notFound('record');
  return row;
}

export const wasDeleted = () => new GuideError(410, 'deleted', 'This record was deleted');

/** Books a change, under the user's lock, and returns its stamp. */
export async function bookChange({ config, now }: Context, tx: Tx, user: UserRow, addedBytes: number) {
  const stored_bytes = user.stored_bytes + addedBytes;
  if (addedBytes > 0 && stored_bytes > config.accountQuotaBytes) {
    throw new GuideError(
      413,
      'quota_exceeded',
      `An account's backup holds at most ${config.accountQuotaBytes / 1e6} MB`,
    );
  }
  const last_stamp = Math.max(user.last_stamp + 1, now());
  await tx.updateTable('users').set({ stored_bytes, last_stamp }).where('id', '=', user.id).execute();
  return last_stamp;
}
