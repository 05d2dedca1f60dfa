// Finding a file in the browser's private file system. The app and its service worker both do.

/** The service worker answers addresses under this with the stored file. */
export const STORED_FILES_URL = '/files/';

/** Kept, since every step along a path is a round trip to the browser's own process. */
let root: FileSystemDirectoryHandle | undefined;

export async function openFolder(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  root ??= await (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
  let folder = root;
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export async function locate(path: string): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const nameStart = path.lastIndexOf('/') + 1;
  return [await openFolder(path.slice(0, nameStart)), path.slice(nameStart)];
}

export async function openFile(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path);
  return folder.getFileHandle(name, { create });
}

export const readStoredFile = async (path: string): Promise<File> => (await openFile(path)).getFile();
