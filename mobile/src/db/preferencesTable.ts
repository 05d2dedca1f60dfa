// Small named values, as JSON.
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';

export async function readPreferences(): Promise<Map<string, unknown>> {
  const rows = await database.select<{ key: string; body: string }>('SELECT key, body FROM preferences');
  return new Map(rows.map(row => [row.key, JSON.parse(row.body)]));
}

export const putPreference = (key: string, value: unknown): SqlStatement => [
  'INSERT OR REPLACE INTO preferences (key, body) VALUES (?, ?)',
  [key, JSON.stringify(value)],
];
