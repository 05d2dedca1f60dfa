// Puts a backup into whichever database and file store the settings name. The data changes in one transaction.
import { randomUUID } from 'node:crypto';
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context';
import { migrate, withLease, withLock, withSqlite, writeSetting, type Db } from '../../db';
import { badInput, parseInput } from '../../errors';
import { BACKUP_LEASE, discardFiles, sweepFiles } from '../../storage';
import { diskStore } from '../../storage/disk';
import { latestStamp } from '../content';
import { copyTables, lastingTables } from './copyTables';
import {
  DATABASE_FILE,
  digestOf,
  digestOfFile,
  FILES_FOLDER,
  foldersOf,
  forEachFile,
  MANIFEST_FILE,
  ManifestSchema,
  type Manifest,
} from './manifest';

const damaged = (name: string) => badInput(`The backup's ${name} is missing or damaged. Nothing was restored`);

export const holdsData = async (db: Db) =>
  (await latestStamp(db)) > 0 || !!(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

/** Reads all of the backup, so that a damaged one is refused before anything changes. */
async function verify(dir: string): Promise<Manifest> {
  const json = await readFile(join(dir, MANIFEST_FILE), 'utf8')
    .then(JSON.parse)
    .catch(() => Promise.reject(damaged(MANIFEST_FILE)));
  const manifest = parseInput(ManifestSchema, json, MANIFEST_FILE);
  if ((await digestOfFile(join(dir, DATABASE_FILE)).catch(() => null)) !== manifest.database)
    throw damaged(DATABASE_FILE);
  for (const [key, digest] of Object.entries(manifest.files)) {
    const bytes = await diskStore(dir).get(`${FILES_FOLDER}/${key}`);
    if (!bytes || digestOf(bytes) !== digest) throw damaged(`${FILES_FOLDER}/${key}`);
  }
  return manifest;
}

async function replaceAll({ db, files }: Context, copy: Db, dir: string, keys: string[]) {
  await migrate(copy);
  const tables = await lastingTables(copy);
  await forEachFile(keys, async key => files.put(key, await readFile(join(dir, FILES_FOLDER, key))));
  const wanted = new Set(keys.flatMap(foldersOf));
  const unwanted = (await files.list('')).flatMap(
    key =>
      foldersOf(key)
        .slice(1)
        .find(folder => !wanted.has(folder)) ?? [],
  );
  await withLock(db, 'content', async tx => {
    await copyTables(copy, tx, tables);
    // Phones hold cursors into a history that has now forked.
    await writeSetting(tx, 'epoch', randomUUID());
    for (const folder of new Set(unwanted)) await discardFiles(tx, folder);
  });
}

export async function restoreBackup(context: Context, dir: string, { replace = false } = {}): Promise<Manifest> {
  const manifest = await verify(dir);
  if (!replace && (await holdsData(context.db))) {
    throw badInput('There is data here already. Restore into an empty data folder or database, or add --replace');
  }
  // An older backup is migrated in a copy, so the backup itself never changes.
  const scratch = await mkdtemp(join(context.config.dataDir, 'restoring-'));
  try {
    const file = join(scratch, DATABASE_FILE);
    await copyFile(join(dir, DATABASE_FILE), file);
    await withLease(context.db, BACKUP_LEASE, () =>
      withSqlite(file, copy => replaceAll(context, copy, dir, Object.keys(manifest.files))),
    );
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
  await sweepFiles(context);
  return manifest;
}
