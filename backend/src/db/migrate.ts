// Brings a database up to the current format. Instances that start together take turns.
import type { Kysely } from 'kysely';
import { GuideError } from '../errors';
import { withLock } from './locks';
import { createContentTables } from './migrations/001-content';
import { createPackTables } from './migrations/002-packs';
import { createConsoleTables } from './migrations/003-console';
import { createAccountTables } from './migrations/004-accounts';
import type { Db } from './tables';

/** A migration's number is its place here. Released ones never change. */
const MIGRATIONS = [createContentTables, createPackTables, createConsoleTables, createAccountTables];

export const FORMAT_VERSION = MIGRATIONS.length;

/** All pending migrations apply in one transaction, so a crash leaves the old format whole. */
export const migrate = (db: Db, target = FORMAT_VERSION) =>
  withLock(db, 'migrations', async tx => {
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('version', 'integer', column => column.primaryKey())
      .execute();
    const applied = (await tx.selectFrom('migrations').select('version').execute()).length;
    if (applied > FORMAT_VERSION) {
      const versions = `format ${applied}, and this release reads up to ${FORMAT_VERSION}`;
      throw new GuideError(500, 'newer_format', `The database is in ${versions}. Install the newer release`);
    }
    for (let version = applied + 1; version <= target; version++) {
      await MIGRATIONS[version - 1](tx as unknown as Kysely<unknown>);
      await tx.insertInto('migrations').values({ version }).execute();
    }
  });
