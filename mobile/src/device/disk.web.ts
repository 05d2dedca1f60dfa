// The browser's private file system. The service worker gives each file an address.
import { asBytes } from './content';
import type { Disk } from './disk.types';
import { STORED_FILES_URL, locate, openFile, openFolder, readStoredFile } from './storedFiles.web';

type MovableFile = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

async function store(path: string, data: Uint8Array | Blob, append = false): Promise<void> {
  const file = await openFile(path, true);
  const position = append ? (await file.getFile()).size : 0;
  const stream = await file.createWritable({ keepExistingData: append });
  await stream.write({ type: 'write', position, data: data as Blob });
  await stream.close();
}

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controlled = new Promise(resolve => serviceWorker.addEventListener('controllerchange', resolve));
  const registration = await serviceWorker.register('/service-worker.js');
  // A forced reload bypasses a worker that is already active.
  registration.active?.postMessage('claim');
  await controlled;
}

export const disk: Disk = {
  prepare: startServiceWorker,
  uri: path => window.location.origin + STORED_FILES_URL + path.split('/').map(encodeURIComponent).join('/'),

  async stat(path) {
    try {
      return { isFolder: false, sizeBytes: (await readStoredFile(path)).size };
    } catch (error) {
      if ((error as Error).name === 'NotFoundError') return null;
      if ((error as Error).name === 'TypeMismatchError') return { isFolder: true, sizeBytes: 0 };
      throw error;
    }
  },
  async list(folder) {
    const entries = [];
    for await (const entry of (await openFolder(folder)).values()) entries.push(entry);
    return Promise.all(
      entries.map(async entry => {
        const isFolder = entry.kind === 'directory';
        return { name: entry.name, isFolder, sizeBytes: isFolder ? 0 : (await entry.getFile()).size };
      }),
    );
  },
  async makeFolder(path) {
    await openFolder(path, true);
  },

  async read(path, range) {
    const file = await readStoredFile(path);
    return new Uint8Array(await (range ? file.slice(range.start, range.start + range.length) : file).arrayBuffer());
  },
  write: (path, content) => store(path, asBytes(content)),
  append: (path, content) => store(path, asBytes(content), true),
  async copy(uri, to) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`There is no file at "${uri}".`);
    await store(to, await response.blob());
  },
  async rename(from, to) {
    if (!(await disk.stat(from))?.isFolder) return ((await openFile(from)) as MovableFile).move(...(await locate(to)));
    // Browsers move files but not folders.
    await disk.makeFolder(to);
    for (const { name } of await disk.list(from)) await disk.rename(`${from}/${name}`, `${to}/${name}`);
    await disk.delete(from);
  },
  async delete(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name, { recursive: true });
  },

  async download(url, to, { headers, signal }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (response.ok) await store(to, new Uint8Array(await response.arrayBuffer()));
    return response.status;
  },

  async sha256(path) {
    const digest = await crypto.subtle.digest('SHA-256', await (await readStoredFile(path)).arrayBuffer());
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return Math.max(0, quota - usage);
  },
  async formPart(path, type) {
    const file = await readStoredFile(path);
    return new File([await file.arrayBuffer()], file.name, { type });
  },
};
