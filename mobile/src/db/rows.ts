// Reading and writing many rows at once.
import { chunk } from 'es-toolkit/array/chunk';
import { database } from '../device/database';
import type { SqlValue, SqlStatement } from '../device/database.types';

/** Older Android binds no more than this in one statement. */
const PARAMETERS_MAX = 999;

const slotsFor = (values: readonly SqlValue[]) => `(${values.map(() => '?').join(',')})`;

/** As few statements as will take all of the ids. `sqlFor` is given a list of slots, such as `(?,?)`. */
export const forIds = (ids: readonly string[], sqlFor: (slots: string) => string): SqlStatement[] =>
  chunk(ids, PARAMETERS_MAX).map(part => [sqlFor(slotsFor(part)), part]);

/** `into` is a table with its columns, such as `trips (id, body)`. */
export function replaceRows(into: string, rows: SqlValue[][]): SqlStatement[] {
  if (rows.length === 0) return [];
  const slots = slotsFor(rows[0]);
  return chunk(rows, Math.floor(PARAMETERS_MAX / rows[0].length)).map(part => [
    `INSERT OR REPLACE INTO ${into} VALUES ${part.map(() => slots).join(',')}`,
    part.flat(),
  ]);
}

/** The records of a query that selects a JSON `body`. */
export async function selectBodies<T>(sql: string, params?: SqlValue[]): Promise<T[]> {
  return (await database.select<{ body: string }>(sql, params)).map(row => JSON.parse(row.body) as T);
}
