// Reading and writing many rows at once.
import { database } from '../device/database';
import type { SqlValue, SqlStatement } from '../device/database.types';

/** Older Android binds no more than this in one statement. */
const PARAMETERS_MAX = 999;

/** `into` is a table with its columns, such as `trips (id, body)`. */
export function replaceRows(into: string, rows: SqlValue[][]): SqlStatement[] {
  if (rows.length === 0) return [];
  const slots = `(${rows[0].map(() => '?').join(',')})`;
  const rowsEach = Math.floor(PARAMETERS_MAX / rows[0].length);
  const statements: SqlStatement[] = [];
  for (let start = 0; start < rows.length; start += rowsEach) {
    const chunk = rows.slice(start, start + rowsEach);
    statements.push([`INSERT OR REPLACE INTO ${into} VALUES ${chunk.map(() => slots).join(',')}`, chunk.flat()]);
  }
  return statements;
}

/** The records of a query that selects a JSON `body`. */
export async function selectBodies<T>(sql: string, params?: SqlValue[]): Promise<T[]> {
  return (await database.select<{ body: string }>(sql, params)).map(row => JSON.parse(row.body) as T);
}
