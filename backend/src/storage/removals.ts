// The database and the file store cannot commit together, so the database records which files are to go:
// reserve a prefix, write its files, then keep it in the transaction that refers to them. Whatever a crash or a
// failed store leaves behind is swept up later.
import { HOUR_MS } from '@guide/core/time';
import type { Context } from '../context';
import { isLeased, type Db } from '../db';
import { checkPrefix } from './fileStore';

/** While a backup holds this lease no file is removed, so its copy of the database never points at a missing one. */
export const BACKUP_LEASE = 'backup';

async function removeAt(db: Db, prefix: string, due_at: number) {
  await db
    .insertInto('file_removals')
    .values({ prefix: checkPrefix(prefix), due_at })
    .onConflict(clash => clash.column('prefix').doUpdateSet({ due_at }))
    .execute();
}

/** Call before writing files under the prefix. They are removed after `forMs` unless they are kept. */
export const reserveFiles = ({ db, now }: Context, prefix: string, forMs = HOUR_MS) =>
  removeAt(db, prefix, now() + forMs);

export async function keepFiles(tx: Db, prefix: string) {
  await tx.deleteFrom('file_removals').where('prefix', '=', prefix).execute();
}

/** Marks files to go, at once or at `dueAt`, if the transaction commits. Never write under the prefix again. */
export const discardFiles = (tx: Db, prefix: string, dueAt = 0) => removeAt(tx, prefix, dueAt);

/** Removes the files that are due. It never throws: what fails is tried again by the next sweep. */
export async function sweepFiles({ db, files, now, log }: Context) {
  try {
    const due = await db.selectFrom('file_removals').select('prefix').where('due_at', '<=', now()).execute();
    if (due.length === 0 || (await isLeased(db, BACKUP_LEASE))) return;
    for (const { prefix } of due) {
      await files.removeAll(prefix);
      await keepFiles(db, prefix);
    }
  } catch (err) {
    log.warn({ err }, 'files could not be removed yet');
  }
}
