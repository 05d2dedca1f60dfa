// Writes a zip an entry at a time, so that an archive of thousands of photos never has to fit in memory.
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { FileFault } from './fault';
import { endsInHalfAPair } from './text';
import type { Work } from './work';

/** Android reads a file at offsets of 31 bits, and a plain zip counts its entries in 16. */
export const ZIP_BYTES_MAX = 2e9;
const ENTRIES_MAX = 65_535;
const BYTES_A_STEP = 16_384;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

/** Each call gives the bytes to append to the file. */
export function zipWriter(nowMs: number) {
  const pending: Uint8Array[] = [];
  let bytes = 0;
  let entries = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pending.push(chunk);
    bytes += chunk.length;
    if (bytes > ZIP_BYTES_MAX || entries > ENTRIES_MAX)
      throw new FileFault('archiveTooLarge', { limit: ZIP_BYTES_MAX / 1e9 });
  });

  return {
    /** Text is compressed. Bytes are photos, which are so already. */
    *adding(name: string, content: string | Uint8Array): Work<Uint8Array> {
      // Even photos use the deflate method, because Android's zip streams refuse a stored entry of unknown size.
      const entry = Object.assign(new ZipDeflate(name, { level: typeof content === 'string' ? 1 : 0 }), {
        mtime: nowMs,
      });
      entries++;
      zip.add(entry);
      for (let at = 0, end = 0; at < content.length; at = end) {
        end = at + BYTES_A_STEP;
        if (typeof content !== 'string') entry.push(content.subarray(at, end));
        else entry.push(strToU8(content.slice(at, endsInHalfAPair(content, end) ? ++end : end)));
        yield at / content.length;
      }
      entry.push(new Uint8Array(), true);
      return joined(pending.splice(0));
    },
    end(): Uint8Array {
      zip.end();
      return joined(pending.splice(0));
    },
  };
}
