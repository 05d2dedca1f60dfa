// Reads single entries of a large zip by its directory. fflate's own streaming reader guesses where an entry ends,
// by four bytes that any photo may hold by chance.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { FileFault } from './fault';

export type ReadRange = (range: { start: number; length: number }) => Promise<Uint8Array>;

const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const COMMENT_BYTES_MAX = 65_535;
const DIRECTORY_BYTES_MAX = 20e6;
const ENTRY_BYTES_MAX = 100e6;
const BYTES_A_READ = 65_536;

const u16 = (bytes: Uint8Array, at: number) => bytes[at] | (bytes[at + 1] << 8);
const u32 = (bytes: Uint8Array, at: number) => u16(bytes, at) + u16(bytes, at + 2) * 0x10000;

async function readDirectory(read: ReadRange, sizeBytes: number) {
  const start = Math.max(0, sizeBytes - END_BYTES - COMMENT_BYTES_MAX);
  const tail = await read({ start, length: sizeBytes - start });
  let end = tail.length - END_BYTES;
  while (end >= 0 && u32(tail, end) !== END_SIGNATURE) end--;
  if (end < 0) throw new FileFault('cutShort');
  if (u32(tail, end + 12) > DIRECTORY_BYTES_MAX) throw new FileFault('notArchive');

  const table = await read({ start: u32(tail, end + 16), length: u32(tail, end + 12) });
  const entries = new Map<string, { deflated: boolean; crc: number; packed: number; size: number; offset: number }>();
  for (
    let at = 0;
    at + 46 <= table.length;
    at += 46 + u16(table, at + 28) + u16(table, at + 30) + u16(table, at + 32)
  ) {
    entries.set(strFromU8(table.subarray(at + 46, at + 46 + u16(table, at + 28)), true), {
      deflated: u16(table, at + 10) === 8,
      crc: u32(table, at + 16),
      packed: u32(table, at + 20),
      size: u32(table, at + 24),
      offset: u32(table, at + 42),
    });
  }
  return entries;
}

/** A zip that a computer unpacked and packed again lies in a folder, with the system's own files beside it. */
function asFirstPacked<Entry>(entries: Map<string, Entry>): Map<string, Entry> {
  const own = [...entries]
    .map(([name, entry]) => ({ name: name.replace(/\\/g, '/'), entry }))
    .filter(({ name }) => !name.startsWith('__MACOSX/'));
  const folder = own[0]?.name.slice(0, own[0].name.indexOf('/') + 1) ?? '';
  const skip = own.every(({ name }) => name.startsWith(folder)) ? folder.length : 0;
  return new Map(own.map(({ name, entry }) => [name.slice(skip), entry]));
}

export async function openZip(read: ReadRange, sizeBytes: number) {
  const entries = asFirstPacked(await readDirectory(read, sizeBytes));

  async function bytesOf(name: string): Promise<Uint8Array> {
    const damaged = () => new FileFault('archiveDamaged', { entry: name });
    const entry = entries.get(name);
    if (!entry || entry.size > ENTRY_BYTES_MAX || entry.offset + entry.packed > sizeBytes) throw damaged();
    const header = await read({ start: entry.offset, length: 30 });
    const start = entry.offset + 30 + u16(header, 26) + u16(header, 28);

    const content = new Uint8Array(entry.size);
    const checksum = Object.assign(new ZipPassThrough(name), { ondata() {} });
    let length = 0;
    const take = (chunk: Uint8Array) => {
      content.set(chunk, length);
      length += chunk.length;
      checksum.push(chunk);
    };
    const inflater = new Inflate(take);
    for (let at = 0; at < entry.packed; at += BYTES_A_READ) {
      const chunk = await read({ start: start + at, length: Math.min(BYTES_A_READ, entry.packed - at) });
      try {
        if (entry.deflated) inflater.push(chunk, at + BYTES_A_READ >= entry.packed);
        else take(chunk);
      } catch {
        throw damaged();
      }
    }
    checksum.push(new Uint8Array(), true);
    if (length !== entry.size || checksum.crc >>> 0 !== entry.crc) throw damaged();
    return content;
  }

  return { has: (name: string) => entries.has(name), bytesOf };
}

export type OpenZip = Awaited<ReturnType<typeof openZip>>;
