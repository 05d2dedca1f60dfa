// Copies the database as it stood at one moment, with every file that it refers to, while the server runs.
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isPostgres, migrate, withLease, withSqlite, type Db } from '../../db';
import { badInput } from '../../errors';
import { BACKUP_LEASE } from '../../storage';
import { diskStore } from '../../storage/disk';
import { isoOf } from '../content';
import { copyTables, lastingTables, PASSING_TABLES } from './copyTables';
import {
  DATABASE_FILE,
  digestOf,
  digestOfFile,
  FILES_FOLDER,
  foldersOf,
  forEachFile,
  MANIFEST_FILE,
  type Manifest,
} from './manifest';

async function copyDatabase(db: Db, file: string) {
  if (!isPostgres(db)) await sql`vacuum into ${file}`.execute(db);
  await withSqlite(file, async copy => {
    await migrate(copy);
    for (const table of PASSING_TABLES) await copy.deleteFrom(table).execute();
    if (!isPostgres(db)) return;
    const tables = await lastingTables(copy);
    const oneMoment = db.transaction().setIsolationLevel('repeatable read');
    await oneMoment.execute(from => copy.transaction().execute(to => copyTables(from, to, tables)));
  });
}

async function prefixesKnownTo(copy: Db) {
  const { rows } = await sql<{ prefix: string }>`
    select prefix from waypoint_photos union select prefix from packs union select prefix from file_removals
    union select 'pictures/' || hash || '/' from pictures`.execute(copy);
  return new Set(rows.map(row => row.prefix));
}

async function fill({ db, files, now }: Context, dir: string): Promise<Manifest> {
  const databaseFile = join(dir, DATABASE_FILE);
  const earlier = new Set(await files.list(''));
  const takenAt = isoOf(now());
  await copyDatabase(db, databaseFile);
  // Of the files that arrived meanwhile, only some belong to the moment that was copied.
  const known = await withSqlite(databaseFile, prefixesKnownTo);
  const keys = (await files.list('')).filter(
    key => earlier.has(key) || foldersOf(key).some(folder => known.has(folder)),
  );

  const manifest: Manifest = { takenAt, database: await digestOfFile(databaseFile), files: {} };
  const folder = diskStore(dir);
  async function copyFile(key: string) {
    const bytes = await files.get(key);
    // A removal that began before the backup did.
    if (!bytes) return;
    await folder.put(`${FILES_FOLDER}/${key}`, bytes);
    manifest.files[key] = digestOf(bytes);
  }
  await forEachFile(keys, copyFile);
  await folder.put(MANIFEST_FILE, Buffer.from(JSON.stringify(manifest, null, 1)));
  return manifest;
}

export async function takeBackup(context: Context, dir: string): Promise<Manifest> {
  // It holds password hashes, signing keys and visitors' places.
  await mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await readdir(dir)).length > 0) throw badInput(`${dir} is not empty. Back up into a new folder`);
  return withLease(context.db, BACKUP_LEASE, async () => {
    try {
      return await fill(context, dir);
    } catch (error) {
      for (const name of [DATABASE_FILE, FILES_FOLDER])
        await rm(join(dir, name), { recursive: true, force: true, maxRetries: 3 });
      throw error;
    }
  });
}
