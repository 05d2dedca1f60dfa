// What each account has deleted. Settled rows stay, because a server restored from a backup must hear of them again.
import type { OwnedKind } from '@guide/core/model';
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';

export interface Deletion {
  userId: string;
  kind: OwnedKind;
  id: string;
}

/** `settled` means that the server knows. */
export type DeletionState = 'pending' | 'settled';

export const putDeletion = ({ userId, kind, id }: Deletion, state: DeletionState): SqlStatement => [
  'INSERT OR REPLACE INTO deletions (user_id, kind, id, settled) VALUES (?, ?, ?, ?)',
  [userId, kind, id, Number(state === 'settled')],
];

export const readPendingDeletions = (userId: string) =>
  database.select<Deletion>('SELECT user_id AS userId, kind, id FROM deletions WHERE user_id = ? AND settled = 0', [
    userId,
  ]);

export const wasDeleted = async ({ userId, kind, id }: Deletion) =>
  (await database.select('SELECT 1 FROM deletions WHERE user_id = ? AND kind = ? AND id = ?', [userId, kind, id]))
    .length > 0;

export const reopenDeletions = (userId: string): SqlStatement => [
  'UPDATE deletions SET settled = 0 WHERE user_id = ?',
  [userId],
];

export const dropDeletions = (userId: string): SqlStatement => ['DELETE FROM deletions WHERE user_id = ?', [userId]];
