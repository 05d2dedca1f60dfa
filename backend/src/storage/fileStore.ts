// Where pictures, photos and map packs are kept: a folder, or an S3-compatible store.

export interface ByteRange {
  start: number;
  length: number;
}

/** Keys are paths such as `pictures/ab12/800.webp`. A prefix is a folder's path, ending in a slash. */
export interface FileStore {
  /** Stores the whole file durably, or nothing. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null if there is no such file. */
  get(key: string, range?: ByteRange): Promise<Buffer | null>;
  /** The keys under a prefix, or all of them for ''. */
  list(prefix: string): Promise<string[]>;
  removeAll(prefix: string): Promise<void>;
}

/** Keys are often built from requests, so none may climb out of the store. */
export function checkKey(key: string): string {
  if (!/^(\w[\w.-]*\/)*(\w[\w.-]*)?$/.test(key)) throw new Error(`Not a file key: ${JSON.stringify(key)}`);
  return key;
}

export function checkPrefix(prefix: string): string {
  if (!prefix.endsWith('/')) throw new Error(`A prefix must end in a slash: ${JSON.stringify(prefix)}`);
  return checkKey(prefix);
}
