// Files in a folder on this machine.
import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { codeOf } from '../errors';
import { checkKey, checkPrefix, type ByteRange, type FileStore } from './fileStore';

const ifMissing =
  <Value>(value: Value) =>
  (error: unknown) => {
    if (['ENOENT', 'ENOTDIR', 'EISDIR'].includes(codeOf(error))) return value;
    throw error;
  };

async function readRange(path: string, { start, length }: ByteRange) {
  const file = await open(path);
  try {
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, start);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

/** A new name survives a power cut only once its folder is flushed. Windows cannot open a folder to do so. */
async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export function diskStore(root: string): FileStore {
  const pathOf = (key: string) => join(root, checkKey(key));
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const partial = join(dirname(path), `.${randomUUID()}`);
      const firstMade = await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      for (let folder = dirname(path); ; folder = dirname(folder)) {
        await flushFolder(folder);
        if (!firstMade || folder.length < firstMade.length) break;
      }
    },

    get: async (key, range) => (range ? readRange(pathOf(key), range) : readFile(pathOf(key))).catch(ifMissing(null)),

    async list(prefix) {
      const entries = await readdir(pathOf(prefix), { recursive: true, withFileTypes: true }).catch(ifMissing([]));
      return entries
        .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
        .map(entry => relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/'));
    },

    removeAll: async prefix => rm(pathOf(checkPrefix(prefix)), { recursive: true, force: true }),
  };
}
