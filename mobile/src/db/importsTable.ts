// Records from an archive that the server has not taken yet, and the new ids of those that it would not take.
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';

export const markImported = (id: string, successorId: string | null = null): SqlStatement => [
  'INSERT OR REPLACE INTO imports (id, successor_id) VALUES (?, ?)',
  [id, successorId],
];

const UNTAKEN = 'FROM imports WHERE id = ? AND successor_id IS NULL';

export const settleImport = (id: string): SqlStatement => [`DELETE ${UNTAKEN}`, [id]];

export const isFreshImport = async (id: string) => (await database.select(`SELECT 1 ${UNTAKEN}`, [id])).length > 0;

export async function readSuccessors(): Promise<[id: string, successorId: string][]> {
  const rows = await database.select<{ id: string; successor_id: string }>(
    'SELECT id, successor_id FROM imports WHERE successor_id IS NOT NULL',
  );
  return rows.map(row => [row.id, row.successor_id]);
}
