// Deletes an account and all that belongs to it.
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isPostgres } from '../../db';
import { discardFiles, sweepFiles } from '../../storage';
import { leaveAllGroups } from '../friends/groups';
import { asUser, filesOfUser } from './users';

export async function eraseAccount(context: Context, userId: string) {
  const { db } = context;
  await asUser(db, userId, async tx => {
    await leaveAllGroups(tx, userId);
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await discardFiles(tx, filesOfUser(userId));
  });
  await sweepFiles(context);
  // SQLite's write-ahead log still holds the old pages.
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
