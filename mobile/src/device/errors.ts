// The failures of the device layer that callers treat specially.

/** Thrown by `files` and `database` alike. Trying again is pointless until the visitor frees some space. */
export class DiskFullError extends Error {
  override name = 'DiskFullError';

  constructor() {
    super('The device has no storage space left.');
  }
}

/** The server answered a download with something other than the file. */
export class DownloadStatusError extends Error {
  override name = 'DownloadStatusError';

  constructor(readonly status: number) {
    super(`The server answered the download with status ${status}.`);
  }
}

export class CancelledError extends Error {
  override name = 'CancelledError';

  constructor() {
    super('The download was cancelled.');
  }
}

/** How POSIX, Cocoa, SQLite and browsers each report a full disk. Cocoa translates its message but not its code, 640. */
const DISK_FULL =
  /ENOSPC|no space left|disk is full|SQLITE_FULL|NSCocoaErrorDomain640|NSPOSIXErrorDomain28\b|QuotaExceeded/i;

/** Native modules reject with plain objects and strings as well as with errors. */
export function toDeviceError(failure: unknown): Error {
  const { code, name, message = String(failure) } = Object(failure) as Record<string, string | undefined>;
  if (DISK_FULL.test(`${code} ${name} ${message}`)) return new DiskFullError();
  return failure instanceof Error ? failure : new Error(message);
}

export const rethrowAsDeviceError = (failure: unknown): never => {
  throw toDeviceError(failure);
};
