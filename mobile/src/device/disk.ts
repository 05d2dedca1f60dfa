// The phone's file system.
import DeviceInfo from 'react-native-device-info';
import RNFS from 'react-native-fs';
import { asBase64 } from './content';
import type { Disk } from './disk.types';

const ROOT = `${RNFS.DocumentDirectoryPath}/guide`;

export const absolutePath = (path: string): string => `${ROOT}/${path}`;
export const toFileUri = (absolute: string): string =>
  `file://${absolute.split('/').map(encodeURIComponent).join('/')}`;
/** The library takes paths and content:// addresses, and does not decode a file:// one. */
export const fromFileUri = (uri: string): string =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;

const toEntry = (item: { size: number; isDirectory(): boolean }) => ({
  isFolder: item.isDirectory(),
  sizeBytes: item.isDirectory() ? 0 : Number(item.size),
});

export const disk: Disk = {
  // Packs can be fetched again, and Apple refuses apps that back such files up. On a full disk the app must still open.
  prepare: () => RNFS.mkdir(absolutePath('maps'), { NSURLIsExcludedFromBackupKey: true }).catch(() => {}),
  uri: path => toFileUri(absolutePath(path)),
  stat: async path => ((await RNFS.exists(absolutePath(path))) ? toEntry(await RNFS.stat(absolutePath(path))) : null),
  list: async folder => (await RNFS.readDir(absolutePath(folder))).map(item => ({ name: item.name, ...toEntry(item) })),
  // Marked again each time, because removing every pack removes the marked folder.
  makeFolder: path =>
    RNFS.mkdir(absolutePath(path), path.startsWith('maps') ? { NSURLIsExcludedFromBackupKey: true } : {}),

  async read(path, range) {
    if (!range) return RNFS.readFile(absolutePath(path), 'base64');
    // Android fails on a read that starts at the end, and iOS takes a length of zero to mean everything.
    const length = Math.min(range.length, Number((await RNFS.stat(absolutePath(path))).size) - range.start);
    return length > 0 ? RNFS.read(absolutePath(path), length, range.start, 'base64') : '';
  },
  write: (path, content) => RNFS.writeFile(absolutePath(path), asBase64(content), 'base64'),
  append: (path, content) => RNFS.appendFile(absolutePath(path), asBase64(content), 'base64'),
  async copy(uri, to) {
    const from = fromFileUri(uri);
    await RNFS.copyFile(from, absolutePath(to));
    // iOS puts its own copy of an opened file here, and would keep it and back it up for ever.
    if (from.includes('/Documents/Inbox/')) await RNFS.unlink(from);
  },
  rename: (from, to) => RNFS.moveFile(absolutePath(from), absolutePath(to)),
  delete: path => RNFS.unlink(absolutePath(path)),

  download: (url, to, { headers, signal }) =>
    new Promise((resolve, reject) => {
      // When iOS could resume a broken download, the library calls `resumable` and never settles its promise.
      const interrupted = () => reject(new Error('The download was interrupted.'));
      const job = RNFS.downloadFile({
        fromUrl: url,
        toFile: absolutePath(to),
        headers,
        connectionTimeout: 20_000,
        readTimeout: 30_000,
        resumable: interrupted,
      });
      const cancel = () => {
        RNFS.stopDownload(job.jobId);
        interrupted();
      };
      signal?.addEventListener('abort', cancel);
      job.promise
        .then(result => resolve(result.statusCode), reject)
        .finally(() => signal?.removeEventListener('abort', cancel));
    }),

  sha256: path => RNFS.hash(absolutePath(path), 'sha256'),
  freeBytes: () => DeviceInfo.getFreeDiskStorage(),
  // React Native's FormData streams a part of this shape from disk.
  formPart: async (path, type) => ({ uri: disk.uri(path), type, name: path.split('/').pop() }) as unknown as Blob,
};
