// Connects to SQLite in the data folder, or to PostgreSQL where the settings name one.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { Kysely, PostgresDialect } from 'kysely';
import type * as Postgres from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { sqliteDialect } from './sqlite';
import type { Db } from './tables';

const CONNECT_TIMEOUT_MS = 5000;

function postgresDialect(connectionString: string, max: number, log: Logger) {
  const { Pool, TypeOverrides, types: builtIn }: typeof Postgres = createRequire(import.meta.url)('pg');
  // Times and sums are far below 2^53, and SQLite returns them as numbers.
  const types = new TypeOverrides();
  types.setTypeParser(builtIn.builtins.INT8, Number);
  types.setTypeParser(builtIn.builtins.NUMERIC, Number);
  const pool = new Pool({ connectionString, max, types, keepAlive: true, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, these events would end the process whenever the database restarts.
  pool.on('connect', client => client.on('error', err => log.warn({ err }, 'database connection lost')));
  pool.on('error', err => log.debug({ err }, 'idle database connection dropped'));
  return new PostgresDialect({ pool });
}

const openSqlite = (file: string): Db => new Kysely({ dialect: sqliteDialect(file) });

export function withSqlite<Result>(file: string, work: (db: Db) => Promise<Result>) {
  const db = openSqlite(file);
  return work(db).finally(() => db.destroy());
}

export const openDatabase = ({ databaseUrl, databasePool, dataDir }: Config, log: Logger): Db =>
  databaseUrl
    ? new Kysely({ dialect: postgresDialect(databaseUrl, databasePool, log) })
    : openSqlite(join(dataDir, 'guide.db'));
