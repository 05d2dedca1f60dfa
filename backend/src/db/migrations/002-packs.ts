// The tables of map packs.
import type { Kysely } from 'kysely';

export interface PackRow {
  park_id: string;
  /** Outlives a deleted pack, so that a later one is still newer than what phones hold. */
  version: number;
  /** Where its files are. Null once the pack is deleted. */
  prefix: string | null;
  /** A hash of all that it was drawn from. */
  fingerprint: string;
}

export interface PackBuildRow {
  park_id: string;
  state: 'building' | 'done' | 'failed';
  done: number;
  total: number;
  error: string | null;
}

export interface PackTables {
  packs: PackRow;
  pack_builds: PackBuildRow;
}

export async function createPackTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('packs')
    .addColumn('park_id', 'text', column => column.primaryKey().notNull())
    .addColumn('version', 'integer', column => column.notNull())
    .addColumn('prefix', 'text')
    .addColumn('fingerprint', 'text', column => column.notNull())
    .execute();
  await schema
    .createTable('pack_builds')
    .addColumn('park_id', 'text', column => column.primaryKey().notNull())
    .addColumn('state', 'text', column => column.notNull())
    .addColumn('done', 'integer', column => column.notNull())
    .addColumn('total', 'integer', column => column.notNull())
    .addColumn('error', 'text')
    .execute();
}
