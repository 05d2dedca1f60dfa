// Tracks, waypoints, trips and recaps.
import type { Owned, OwnedKind } from '@guide/core/model';
import type { SqlStatement } from '../device/database.types';
import { replaceRows, selectBodies } from './rows';

export const readOwned = <T extends Owned>(kind: OwnedKind) => selectBodies<T>(`SELECT body FROM ${kind}`);

export const putOwned = (kind: OwnedKind, records: readonly Owned[]): SqlStatement[] =>
  replaceRows(
    `${kind} (id, body)`,
    records.map(record => [record.id, JSON.stringify(record)]),
  );

export const deleteOwned = (kind: OwnedKind, id: string): SqlStatement => [`DELETE FROM ${kind} WHERE id = ?`, [id]];
