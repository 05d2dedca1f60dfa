// The few operations that `files` is built from. Callers have checked each path and made the folder above it.
import type { ByteRange, DownloadOptions, FileEntry, Files } from './files.types';

/** Bytes, or the same in base64. Phones pass base64 and browsers bytes, and neither is converted needlessly. */
export type Content = Uint8Array | string;

export interface Disk extends Pick<Files, 'uri' | 'sha256' | 'freeBytes' | 'formPart'> {
  /** Resolves once a `uri` can be shown. */
  prepare(): Promise<void>;
  stat(path: string): Promise<Omit<FileEntry, 'name'> | null>;
  list(folder: string): Promise<FileEntry[]>;
  makeFolder(path: string): Promise<void>;
  read(path: string, range?: ByteRange): Promise<Content>;
  write(path: string, content: Content): Promise<void>;
  append(path: string, content: Content): Promise<void>;
  copy(uri: string, to: string): Promise<void>;
  /** Nothing is at `to`. */
  rename(from: string, to: string): Promise<void>;
  delete(path: string): Promise<void>;
  /** Gives the HTTP status. */
  download(url: string, to: string, options: DownloadOptions): Promise<number>;
}
