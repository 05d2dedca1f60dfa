// Recap titles and notes move from one preference to records of their own, which the backup carries.
import { database } from '../../device/database';
import type { SqlStatement } from '../../device/database.types';
import { newId } from '../../device/newId';
import { replaceRows, selectBodies } from '../rows';

const EDITS = "FROM preferences WHERE key = 'visitEdits'";

/** They join an account unasked only where everything on the phone already belongs to it. */
async function soleOwner(): Promise<string | null> {
  const rows = await database.select<{ body: string }>(
    'SELECT body FROM tracks UNION ALL SELECT body FROM waypoints UNION ALL SELECT body FROM trips',
  );
  const owners = new Set<string | null>(rows.map(row => JSON.parse(row.body).userId));
  return owners.size === 1 ? [...owners][0] : null;
}

export async function recaps(): Promise<SqlStatement[]> {
  const [edits = {}] = await selectBodies<Record<string, object>>(`SELECT body ${EDITS}`);
  const userId = Object.keys(edits).length > 0 ? await soleOwner() : null;
  const rows = Object.entries(edits).map(([visitId, edit]) => {
    const id = newId();
    return [id, JSON.stringify({ id, userId, revision: 1, synced: false, visitId, ...edit })];
  });
  return [
    ['CREATE TABLE recaps (id TEXT PRIMARY KEY, body TEXT NOT NULL)'],
    ...replaceRows('recaps (id, body)', rows),
    [`DELETE ${EDITS}`],
  ];
}
