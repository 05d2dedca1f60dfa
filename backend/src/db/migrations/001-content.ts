// Published content, pictures, weather, and the tables that instances coordinate through.
import { randomUUID } from 'node:crypto';
import type { ContentKind } from '@guide/core/model';
import { sql, type Kysely } from 'kysely';
import { key, required } from './columns';

export interface ContentRow {
  kind: ContentKind;
  id: string;
  park_id: string | null;
  /** The record's place in the order of changes: its time in ms, raised where needed to stay unique. */
  stamp: number;
  /** The editor's choice, 0 or 1. */
  published: number;
  /** 1 when both the record and its park are published. */
  visible: number;
  /** Its place in its park's photoIds, trailIds or mapPackId; null if it is in none. */
  list_order: number | null;
  picture: string | null;
  /** JSON without `updatedAt`. Null once deleted. */
  body: string | null;
}

export interface ContentTables {
  migrations: { version: number };
  settings: { name: string; value: string };
  leases: { name: string; holder: string; expires_at: number };
  throttles: { name: string; attempts: number; resets_at: number };
  file_removals: { prefix: string; due_at: number };
  content: ContentRow;
  pictures: { hash: string; width: number; height: number; thumbhash: string; stored_at: number };
  weather: { park_id: string; temp_c: number; condition: string; wind_kph: number; fetched_at: number };
}

export async function createContentTables(db: Kysely<unknown>) {
  const { schema } = db;
  const steps = [
    schema.createTable('settings').addColumn('name', 'text', key).addColumn('value', 'text', required),
    schema
      .createTable('leases')
      .addColumn('name', 'text', key)
      .addColumn('holder', 'text', required)
      .addColumn('expires_at', 'bigint', required),
    schema
      .createTable('throttles')
      .addColumn('name', 'text', key)
      .addColumn('attempts', 'integer', required)
      .addColumn('resets_at', 'bigint', required),
    schema.createTable('file_removals').addColumn('prefix', 'text', key).addColumn('due_at', 'bigint', required),
    schema
      .createTable('content')
      .addColumn('kind', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('park_id', 'text')
      .addColumn('stamp', 'bigint', required)
      .addColumn('published', 'integer', required)
      .addColumn('visible', 'integer', required)
      .addColumn('list_order', 'bigint')
      .addColumn('picture', 'text')
      .addColumn('body', 'text')
      .addPrimaryKeyConstraint('content_key', ['kind', 'id']),
    schema.createIndex('content_by_stamp').unique().on('content').column('stamp'),
    schema.createIndex('content_by_park').on('content').columns(['park_id', 'kind']),
    schema.createIndex('content_by_picture').on('content').column('picture').where('picture', 'is not', null),
    schema
      .createTable('pictures')
      .addColumn('hash', 'text', key)
      .addColumn('width', 'integer', required)
      .addColumn('height', 'integer', required)
      .addColumn('thumbhash', 'text', required)
      .addColumn('stored_at', 'bigint', required),
    schema
      .createTable('weather')
      .addColumn('park_id', 'text', key)
      .addColumn('temp_c', 'double precision', required)
      .addColumn('condition', 'text', required)
      .addColumn('wind_kph', 'double precision', required)
      .addColumn('fetched_at', 'bigint', required),
  ];
  for (const step of steps) await step.execute();
  await sql`insert into settings (name, value) values ('epoch', ${randomUUID()})`.execute(db);
}
