// Tracks, waypoints and trips, and the deletions that the server has yet to hear of.
import type { Owned, OwnedKind } from '@guide/core/model';
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';
import { replaceRows, selectBodies } from './rows';

export interface PendingDeletion {
  kind: OwnedKind;
  id: string;
  userId: string;
}

export const readOwned = <T extends Owned>(kind: OwnedKind) => selectBodies<T>(`SELECT body FROM ${kind}`);

export const putOwned = (kind: OwnedKind, records: readonly Owned[]): SqlStatement[] =>
  replaceRows(
    `${kind} (id, body)`,
    records.map(record => [record.id, JSON.stringify(record)]),
  );

export const deleteOwned = (kind: OwnedKind, id: string): SqlStatement => [`DELETE FROM ${kind} WHERE id = ?`, [id]];

export const queueDeletion = ({ kind, id, userId }: PendingDeletion): SqlStatement => [
  'INSERT OR REPLACE INTO deletions (kind, id, user_id) VALUES (?, ?, ?)',
  [kind, id, userId],
];

export const readPendingDeletions = (userId: string) =>
  database.select<PendingDeletion>('SELECT kind, id, user_id AS userId FROM deletions WHERE user_id = ?', [userId]);

export const settleDeletion = ({ kind, id }: PendingDeletion) =>
  database.batch([['DELETE FROM deletions WHERE kind = ? AND id = ?', [kind, id]]]);
