// Brings the phone's database up to date. Each migration commits together with its number.
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';
import { firstRelease } from './migrations/001-first-release';
import { recaps } from './migrations/002-recaps';

const MIGRATIONS = [async () => firstRelease.map((sql): SqlStatement => [sql]), recaps];

export async function migrateDatabase(): Promise<void> {
  await database.batch([['CREATE TABLE IF NOT EXISTS migrations (number INTEGER PRIMARY KEY)']]);
  const applied = (await database.select('SELECT number FROM migrations')).length;
  if (applied > MIGRATIONS.length)
    throw new Error('This data was saved by a newer version of the app. Update the app.');
  for (let index = applied; index < MIGRATIONS.length; index++) {
    await database.batch([...(await MIGRATIONS[index]()), ['INSERT INTO migrations (number) VALUES (?)', [index + 1]]]);
  }
}
