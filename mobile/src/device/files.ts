// The app's files on either kind of disk: checked paths, whole writes, and one error for a full disk.
import { strFromU8, strToU8 } from 'fflate';
import { asBase64, asBytes } from './content';
import { disk } from './disk';
import type { Content } from './disk.types';
import { CancelledError, DiskFullError, DownloadStatusError, toDeviceError } from './errors';
import type { Files } from './files.types';
import { newId } from './newId';

const SCRATCH = 'tmp';
/** iOS reports most failed writes as "no such file", so the free space tells the cause. */
const FULL_BELOW_BYTES = 10_000_000;

function checked(path: string): string {
  const inside = path.replace(/\/$/, '');
  if (inside.split('/').some(part => part === '' || part === '.' || part === '..')) {
    throw new Error(`"${path}" is not a path inside the app's files.`);
  }
  return inside;
}

async function remove(path: string): Promise<void> {
  if (await disk.stat(checked(path))) await disk.delete(checked(path));
}

let clearing: Promise<void> | undefined;
/** Failure is ignored: on a full disk the app must still open, and each write reports it. */
const clearScratch = () => (clearing ??= remove(SCRATCH).catch(() => {}));

async function makeFolderFor(path: string): Promise<void> {
  await clearScratch();
  await disk.makeFolder(path.slice(0, Math.max(0, path.lastIndexOf('/'))));
}

async function explained(failure: unknown): Promise<Error> {
  const error = toDeviceError(failure);
  if (error instanceof CancelledError || error instanceof DownloadStatusError) return error;
  return (await disk.freeBytes()) < FULL_BELOW_BYTES ? new DiskFullError() : error;
}

async function move(from: string, to: string): Promise<void> {
  if (!(await disk.stat(checked(from)))) throw new Error(`There is no file at "${from}".`);
  if (checked(from) === checked(to)) return;
  await makeFolderFor(checked(to));
  await remove(to);
  await disk.rename(checked(from), checked(to));
}

/** Has `fill` write a scratch file, which takes the place of `path` only once it is whole. */
async function replace(path: string, fill: (scratch: string) => Promise<void>): Promise<void> {
  const target = checked(path);
  const scratch = `${SCRATCH}/${newId()}.part`;
  try {
    await makeFolderFor(scratch);
    await fill(scratch);
    await move(scratch, target);
  } catch (failure) {
    const error = await explained(failure);
    await remove(scratch);
    throw error;
  }
}

const write = (path: string, content: Content) => replace(path, scratch => disk.write(scratch, content));

async function append(path: string, content: Content): Promise<void> {
  const target = checked(path);
  try {
    await makeFolderFor(target);
    await disk.append(target, content);
  } catch (failure) {
    throw await explained(failure);
  }
}

async function folderSize(folder: string): Promise<number> {
  const entries = await disk.list(folder);
  const sizes = await Promise.all(
    entries.map(entry => (entry.isFolder ? folderSize(`${folder}/${entry.name}`) : entry.sizeBytes)),
  );
  return sizes.reduce((sum, bytes) => sum + bytes, 0);
}

export const files: Files = {
  async ready() {
    await Promise.all([clearScratch(), disk.prepare()]);
  },
  uri: path => disk.uri(checked(path)),
  readText: async path => strFromU8(asBytes(await disk.read(checked(path)))),
  readBase64: async path => asBase64(await disk.read(checked(path))),
  readBytes: async (path, range) => asBytes(await disk.read(checked(path), range)),
  writeText: (path, text) => write(path, strToU8(text)),
  writeBase64: write,
  writeBytes: write,
  appendText: (path, text) => append(path, strToU8(text)),
  appendBytes: append,
  exists: async path => (await disk.stat(checked(path))) !== null,
  async size(path) {
    const entry = await disk.stat(checked(path));
    return entry?.isFolder ? folderSize(checked(path)) : (entry?.sizeBytes ?? 0);
  },
  async list(folder) {
    if (folder === '') return disk.list('');
    return (await disk.stat(checked(folder)))?.isFolder ? disk.list(checked(folder)) : [];
  },
  move,
  copyIn: (uri, to) => replace(to, scratch => disk.copy(uri, scratch)),
  remove,
  async download(url, to, options = {}) {
    const stopIfCancelled = () => {
      if (options.signal?.aborted) throw new CancelledError();
    };
    await replace(to, async scratch => {
      stopIfCancelled();
      const status = await disk.download(url, scratch, options).finally(stopIfCancelled);
      if (status !== 200) throw new DownloadStatusError(status);
    });
    return files.size(to);
  },
  sha256: async path => disk.sha256(checked(path)),
  freeBytes: disk.freeBytes,
  formPart: async (path, mimeType) => disk.formPart(checked(path), mimeType),
};
