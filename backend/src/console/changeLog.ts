// The log of who changed what. An entry is written in the same transaction as its change.
import { randomUUID } from 'node:crypto';
import type { Db } from '../db';
import type { Visit } from './visit';

export type FieldChange = [label: string, before: string, after: string];

export interface Change {
  /** In the past tense: "edited". */
  action: string;
  section: string;
  recordId: string;
  title: string;
  changes?: FieldChange[];
}

export async function logChange(tx: Db, { context, editor }: Visit, { recordId, changes = [], ...change }: Change) {
  // Rising, so that entries keep their order within a millisecond.
  const last = await tx
    .selectFrom('change_log')
    .select('made_at')
    .orderBy('made_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  await tx
    .insertInto('change_log')
    .values({
      ...change,
      id: randomUUID(),
      made_at: Math.max(context.now(), (last?.made_at ?? 0) + 1),
      editor: `${editor.name} (${editor.email})`,
      record_id: recordId,
      changes: JSON.stringify(changes),
    })
    .execute();
}

export interface LogFilter {
  limit: number;
  before?: number;
  record?: { section: string; id: string };
}

/** Newest first. */
export async function readChanges(db: Db, { limit, before, record }: LogFilter) {
  let query = db.selectFrom('change_log').selectAll().orderBy('made_at', 'desc').limit(limit);
  if (before) query = query.where('made_at', '<', before);
  if (record) query = query.where('section', '=', record.section).where('record_id', '=', record.id);
  return (await query.execute()).map(row => ({ ...row, changes: JSON.parse(row.changes) as FieldChange[] }));
}

export type LoggedChange = Awaited<ReturnType<typeof readChanges>>[number];
