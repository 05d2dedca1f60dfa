// The app's own files. Paths are relative to its root, because iOS moves that root on every update.

export interface FileEntry {
  name: string;
  isFolder: boolean;
  /** Zero for a folder. */
  sizeBytes: number;
}

export interface ByteRange {
  start: number;
  length: number;
}

export interface DownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Whatever writes creates the folders above, replaces what was there, and throws DiskFullError on a full disk. */
export interface Files {
  /** Awaited once at launch, before any `uri` is shown. */
  ready(): Promise<void>;
  /** For an Image. Never store it. */
  uri(path: string): string;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  /** A range that runs past the end gives what there is. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** A write that fails leaves no partial file, and keeps the old one. */
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Of a file, or of everything in a folder. Zero if there is neither. */
  size(path: string): Promise<number>;
  /** Empty if there is no such folder. */
  list(folder: string): Promise<FileEntry[]>;
  /** A file or a folder. */
  move(from: string, to: string): Promise<void>;
  /** Keeps a file that a picker or another app handed over, or copies one of ours given its `uri`. */
  copyIn(uri: string, to: string): Promise<void>;
  /** A file or a folder. Nothing there is no error. */
  remove(path: string): Promise<void>;
  /** Gives the size. The file appears whole or not at all. Throws DownloadStatusError and CancelledError. */
  download(url: string, to: string, options?: DownloadOptions): Promise<number>;
  /** In lower-case hex. */
  sha256(path: string): Promise<string>;
  freeBytes(): Promise<number>;
  /** The value to append to a FormData to upload this file. */
  formPart(path: string, mimeType: string): Promise<Blob>;
}

/** A file from outside the app. Its `uri` is short-lived: pass it to `files.copyIn` at once. */
export interface OutsideFile {
  uri: string;
  name: string;
  /** Null when the app that holds the file does not say. */
  sizeBytes: number | null;
}
