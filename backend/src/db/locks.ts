// Transactions that take turns, across every instance.
import { PostgresAdapter, sql } from 'kysely';
import type { Db, Tx } from './tables';

export const isPostgres = (db: Db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Waits for a named lock, held until the transaction ends. SQLite's transactions already run one at a time. */
export async function lock(tx: Tx, name: string) {
  if (isPostgres(tx)) await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}

export const withLock = <Result>(db: Db, name: string, work: (tx: Tx) => Promise<Result>) =>
  db.transaction().execute(async tx => {
    await lock(tx, name);
    return work(tx);
  });
