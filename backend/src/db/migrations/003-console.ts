// The tables of the editor console and the content loader.
import type { ContentKind } from '@guide/core/model';
import type { Kysely } from 'kysely';
import { key, required } from './columns';

export interface ConsoleTables {
  /** Apart from visitors' accounts, so that no visitor can ever be taken for one. */
  editors: { email: string; name: string; password_hash: string };
  editor_sessions: { token_hash: string; email: string; expires_at: number };
  /** One-time links for choosing a password. With no email, it makes the first editor. */
  editor_links: { token_hash: string; email: string | null; expires_at: number };
  change_log: {
    id: string;
    made_at: number;
    editor: string;
    action: string;
    /** The console's section, such as `parks`. */
    section: string;
    record_id: string;
    title: string;
    /** JSON: `[label, before, after]` for each changed field. */
    changes: string;
  };
  /** Readings that an editor has unpublished. */
  withheld_weather: { park_id: string; reading: string };
  /** What a content folder last said of each record. */
  loaded_records: { kind: ContentKind; id: string; park_id: string | null; digest: string };
}

export async function createConsoleTables({ schema }: Kysely<unknown>) {
  const steps = [
    schema
      .createTable('editors')
      .addColumn('email', 'text', key)
      .addColumn('name', 'text', required)
      .addColumn('password_hash', 'text', required),
    schema
      .createTable('editor_sessions')
      .addColumn('token_hash', 'text', key)
      .addColumn('email', 'text', required)
      .addColumn('expires_at', 'bigint', required),
    schema
      .createTable('editor_links')
      .addColumn('token_hash', 'text', key)
      .addColumn('email', 'text')
      .addColumn('expires_at', 'bigint', required),
    schema
      .createTable('change_log')
      .addColumn('id', 'text', key)
      .addColumn('made_at', 'bigint', required)
      .addColumn('editor', 'text', required)
      .addColumn('action', 'text', required)
      .addColumn('section', 'text', required)
      .addColumn('record_id', 'text', required)
      .addColumn('title', 'text', required)
      .addColumn('changes', 'text', required),
    schema.createIndex('change_log_by_time').on('change_log').column('made_at'),
    schema.createIndex('change_log_by_record').on('change_log').columns(['section', 'record_id']),
    schema.createTable('withheld_weather').addColumn('park_id', 'text', key).addColumn('reading', 'text', required),
    schema
      .createTable('loaded_records')
      .addColumn('kind', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('park_id', 'text')
      .addColumn('digest', 'text', required)
      .addPrimaryKeyConstraint('loaded_records_key', ['kind', 'id']),
  ];
  for (const step of steps) await step.execute();
}
