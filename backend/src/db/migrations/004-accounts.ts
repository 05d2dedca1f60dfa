// Visitors' accounts, their backups and their friend groups. Everything here goes when its user's row does.
import type { Language, OwnedKind } from '@guide/core/model';
import type { Kysely } from 'kysely';
import { key, partOf, required, unique } from './columns';

export interface UserRow {
  id: string;
  provider_sub: string;
  email: string;
  password_hash: string;
  recovery_hash: string;
  display_name: string;
  language: Language;
  /** A JSON list. */
  favourite_park_ids: string;
  push_token: string | null;
  /** The stamp of the last change to the user's backup. */
  last_stamp: number;
  stored_bytes: number;
}

export interface OwnedRow {
  id: string;
  kind: OwnedKind;
  user_id: string;
  stamp: number;
  revision: number;
  bytes: number;
  /** JSON without the fields that the server sets. Null once deleted. */
  body: string | null;
}

export interface AccountTables {
  users: UserRow;
  /** `generation` numbers the newest refresh token that has been used. */
  sessions: { id: string; user_id: string; generation: number; rotated_at: number };
  owned_records: OwnedRow;
  waypoint_photos: { waypoint_id: string; photo_id: string; user_id: string; prefix: string; bytes: number };
  friend_groups: { id: string; name: string; owner_id: string; invite_code: string; invite_expires_at: number };
  group_members: { group_id: string; user_id: string; joined_at: number };
  /** The position is null until the first one arrives. */
  shares: {
    group_id: string;
    user_id: string;
    lat: number | null;
    lng: number | null;
    acc_m: number | null;
    updated_at: number;
    expires_at: number;
  };
}

export async function createAccountTables({ schema }: Kysely<unknown>) {
  const steps = [
    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('provider_sub', 'text', required)
      .addColumn('email', 'text', unique)
      .addColumn('password_hash', 'text', required)
      .addColumn('recovery_hash', 'text', required)
      .addColumn('display_name', 'text', required)
      .addColumn('language', 'text', required)
      .addColumn('favourite_park_ids', 'text', required)
      .addColumn('push_token', 'text')
      .addColumn('last_stamp', 'bigint', required)
      .addColumn('stored_bytes', 'bigint', required),
    schema
      .createTable('sessions')
      .addColumn('id', 'text', key)
      .addColumn('user_id', 'text', partOf('users.id'))
      .addColumn('generation', 'integer', required)
      .addColumn('rotated_at', 'bigint', required),
    schema.createIndex('sessions_by_user').on('sessions').column('user_id'),
    schema.createIndex('sessions_by_age').on('sessions').column('rotated_at'),
    schema
      .createTable('owned_records')
      .addColumn('id', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('user_id', 'text', partOf('users.id'))
      .addColumn('stamp', 'bigint', required)
      .addColumn('revision', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('body', 'text')
      .addPrimaryKeyConstraint('owned_records_key', ['kind', 'id']),
    schema.createIndex('owned_records_by_user').on('owned_records').columns(['user_id', 'kind', 'stamp']),
    schema
      .createTable('waypoint_photos')
      .addColumn('waypoint_id', 'text', required)
      .addColumn('photo_id', 'text', required)
      .addColumn('user_id', 'text', partOf('users.id'))
      .addColumn('prefix', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addPrimaryKeyConstraint('waypoint_photos_key', ['user_id', 'waypoint_id', 'photo_id']),
    schema
      .createTable('friend_groups')
      .addColumn('id', 'text', key)
      .addColumn('name', 'text', required)
      .addColumn('owner_id', 'text', required)
      .addColumn('invite_code', 'text', unique)
      .addColumn('invite_expires_at', 'bigint', required),
    schema
      .createTable('group_members')
      .addColumn('group_id', 'text', partOf('friend_groups.id'))
      .addColumn('user_id', 'text', partOf('users.id'))
      .addColumn('joined_at', 'bigint', required)
      .addPrimaryKeyConstraint('group_members_key', ['group_id', 'user_id']),
    schema.createIndex('group_members_by_user').on('group_members').column('user_id'),
    schema
      .createTable('shares')
      .addColumn('group_id', 'text', required)
      .addColumn('user_id', 'text', required)
      .addColumn('lat', 'double precision')
      .addColumn('lng', 'double precision')
      .addColumn('acc_m', 'double precision')
      .addColumn('updated_at', 'bigint', required)
      .addColumn('expires_at', 'bigint', required)
      .addPrimaryKeyConstraint('shares_key', ['group_id', 'user_id'])
      .addForeignKeyConstraint(
        'shares_member',
        ['group_id', 'user_id'],
        'group_members',
        ['group_id', 'user_id'],
        link => link.onDelete('cascade'),
      ),
    schema.createIndex('shares_by_user').on('shares').column('user_id'),
  ];
  for (const step of steps) await step.execute();
}
