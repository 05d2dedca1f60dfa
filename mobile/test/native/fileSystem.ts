// react-native-fs's native side, with each platform's own failures.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { IOS, defineModule, emit, nativeError, ownEvents } from './bridge';
import { send } from './networking';
import { state } from './state';
import { behindContentUri, folder, takeRoom } from './storage';

export const excludedFromBackup = new Set<string>();
const downloads = new Map<number, AbortController>();

/** Android parses most paths as addresses. */
const opened = (file: string) => (IOS ? file : behindContentUri(file).replace(/[?#].*/, ''));

function write(file: string, bytes: Buffer, flag: 'w' | 'a') {
  const fitting = takeRoom(bytes.length);
  fs.writeFileSync(opened(file), bytes.subarray(0, fitting), { flag });
  if (fitting === bytes.length) return;
  if (IOS) throw nativeError(`ENOENT: no such file or directory, open '${file}'`, 'ENOENT');
  throw nativeError('write failed: ENOSPC (No space left on device)');
}

function refuseToReplace(file: string) {
  if (IOS && fs.existsSync(file)) throw nativeError('An item with the same name exists.', 'ENSCOCOAERRORDOMAIN516');
}

function describe(file: string) {
  const stats = fs.statSync(file);
  return {
    size: stats.size,
    type: stats.isDirectory() ? 1 : 0,
    mtime: stats.mtimeMs / 1000,
    ctime: stats.ctimeMs / 1000,
  };
}

const sizeOf = (file: string): number =>
  fs.statSync(file).isDirectory()
    ? fs.readdirSync(file).reduce((sum, name) => sum + sizeOf(`${file}/${name}`), 0)
    : fs.statSync(file).size;

async function downloadFile({ jobId, fromUrl, toFile, headers, hasResumableCallback }) {
  const cancel = new AbortController();
  downloads.set(jobId, cancel);
  let response: Response, bytes: Buffer;
  try {
    response = await send(fromUrl, { headers, signal: cancel.signal });
    bytes = Buffer.from(await response.arrayBuffer());
  } catch (error) {
    if (!IOS) {
      fs.writeFileSync(toFile, 'the first few bytes');
      throw nativeError(String(error));
    }
    // iOS keeps a broken download for resuming, and the promise never settles.
    if (hasResumableCallback) emit('DownloadResumable', { jobId });
    return { hangs: true };
  }
  if (response.ok) write(toFile, bytes, 'w');
  return { jobId, statusCode: response.status, bytesWritten: response.ok ? bytes.length : 0 };
}

ownEvents('DownloadResumable');
defineModule(
  'RNFSManager',
  {
    exists: file => fs.existsSync(file),
    stat: describe,
    readDir: dir => fs.readdirSync(dir).map(name => ({ name, path: `${dir}/${name}`, ...describe(`${dir}/${name}`) })),
    mkdir(dir, options) {
      fs.mkdirSync(dir, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) excludedFromBackup.add(dir);
    },
    readFile: file => fs.readFileSync(opened(file), 'base64'),
    read(file, length, position) {
      const bytes = fs.readFileSync(opened(file));
      if (!IOS && position >= bytes.length) throw nativeError('length=-1');
      return bytes.subarray(position, IOS && length === 0 ? undefined : position + length).toString('base64');
    },
    writeFile: (file, base64) => write(file, Buffer.from(base64, 'base64'), 'w'),
    appendFile: (file, base64) => write(file, Buffer.from(base64, 'base64'), 'a'),
    copyFile(from, to) {
      refuseToReplace(to);
      write(to, fs.readFileSync(opened(from)), 'w');
    },
    moveFile(from, to) {
      refuseToReplace(to);
      fs.renameSync(from, to);
    },
    unlink(file) {
      state.freeBytes += sizeOf(file);
      fs.rmSync(file, { recursive: true });
    },
    hash: (file, algorithm) => createHash(algorithm).update(fs.readFileSync(file)).digest('hex'),
    transfer: downloadFile,
  },
  {
    RNFSFileTypeRegular: 0,
    RNFSFileTypeDirectory: 1,
    downloadFile: options =>
      NativeModules.RNFSManager.transfer(options).then(result => (result.hangs ? new Promise(() => {}) : result)),
    stopDownload: jobId => setImmediate(() => downloads.get(jobId)?.abort()),
  },
);
Object.defineProperties(NativeModules.RNFSManager, {
  RNFSDocumentDirectoryPath: { get: () => folder('Documents') },
  RNFSCachesDirectoryPath: { get: () => folder('Caches') },
});
