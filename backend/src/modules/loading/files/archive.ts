// Opens zip files, within a limit on what they unpack to.
import { unzipSync } from 'fflate';
import { InputFault } from '../faults';
import { MEGABYTE, UNPACKED_BYTES_MAX } from '../limits';

export const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 9;

const isFinderLitter = (path: string) => /(^|\/)(__MACOSX\/|\._)/.test(path);

/** The entries whose path matches, by path. */
export function unzipped(bytes: Uint8Array, wanted: RegExp, limitBytes = UNPACKED_BYTES_MAX): Map<string, Uint8Array> {
  const isWanted = (path: string) => wanted.test(path) && !isFinderLitter(path);
  let total = 0;
  try {
    // The first pass only adds up sizes. The library never unpacks an entry past its declared size.
    unzipSync(bytes, {
      filter: entry => {
        if (isWanted(entry.name)) total += Math.max(entry.originalSize, entry.size);
        return false;
      },
    });
    if (total <= limitBytes) return new Map(Object.entries(unzipSync(bytes, { filter: ({ name }) => isWanted(name) })));
  } catch {
    throw new InputFault('is a damaged or password-protected zip. Zip it again with no password.');
  }
  throw new InputFault(`unpacks to more than ${limitBytes / MEGABYTE} MB. Export only what the park needs.`);
}
