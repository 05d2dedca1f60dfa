// A backup is a folder: guide.db (always SQLite), files/, and backup.json, which is written last.
import { createHash, hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import * as v from 'valibot';
import { inBatches } from '../../db';
import { allSettled } from '../loading/applying/fewAtOnce';

export const MANIFEST_FILE = 'backup.json';
export const DATABASE_FILE = 'guide.db';
export const FILES_FOLDER = 'files';
const FILES_AT_ONCE = 8;

export const ManifestSchema = v.object({
  takenAt: v.string(),
  /** SHA-256 of the database, and of each file by its key. */
  database: v.string(),
  files: v.record(v.string(), v.string()),
});
export type Manifest = v.InferOutput<typeof ManifestSchema>;

export const digestOf = (bytes: Uint8Array) => hash('sha256', bytes);

export async function digestOfFile(path: string) {
  const digest = createHash('sha256');
  await pipeline(createReadStream(path), digest);
  return digest.digest('hex');
}

/** `a/b/c` lies in `a/` and `a/b/`. */
export const foldersOf = (key: string) => [...key.matchAll(/\//g)].map(({ index }) => key.slice(0, index + 1));

export async function forEachFile(keys: string[], copy: (key: string) => Promise<unknown>) {
  for (const batch of inBatches(keys, FILES_AT_ONCE)) await allSettled(batch.map(copy));
}
