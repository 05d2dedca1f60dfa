// How a pack lies in the file store: its tiles end to end in a few large parts, and an index of where each one is.
// A store is far quicker at a few large files than at thousands of small ones.
import { hash } from 'node:crypto';
import { PACK_BYTES_MAX } from '@guide/core/model';
import { tileKey, type TileId } from '@guide/core/terrain';
import { perContext, type Context } from '../../context';
import { tooLarge } from './plan';

export interface ArchiveEntry {
  part: number;
  start: number;
  bytes: number;
  sha256: string;
}

export interface ArchiveIndex {
  /** By `z/x/y`. */
  tiles: Record<string, ArchiveEntry>;
  elevation: ArchiveEntry | null;
}

const PART_BYTES = 8_000_000;
const INDEXES_KEPT = 32;

export const sha256Of = (bytes: Uint8Array | string) => hash('sha256', bytes);

export function startArchive({ files }: Context, prefix: string) {
  const index: ArchiveIndex = { tiles: {}, elevation: null };
  const stored = new Map<string, ArchiveEntry>();
  let part = { number: 0, size: 0, pieces: [] as Uint8Array[] };
  let sizeBytes = 0;

  function flush() {
    const { number, pieces } = part;
    part = { number: number + 1, size: 0, pieces: [] };
    return files.put(`${prefix}${number}.bin`, Buffer.concat(pieces));
  }

  /** Identical tiles are stored once, but each counts toward the size, since a phone keeps each. */
  async function add(bytes: Uint8Array): Promise<ArchiveEntry> {
    sizeBytes += bytes.length;
    if (sizeBytes > PACK_BYTES_MAX) throw tooLarge('Split the park into smaller areas.');
    const sha256 = sha256Of(bytes);
    const known = stored.get(sha256);
    if (known) return known;
    const entry = { part: part.number, start: part.size, bytes: bytes.length, sha256 };
    stored.set(sha256, entry);
    part.pieces.push(bytes);
    part.size += bytes.length;
    if (part.size >= PART_BYTES) await flush();
    return entry;
  }

  return {
    async addTile(tile: TileId, bytes: Uint8Array) {
      index.tiles[tileKey(tile)] = await add(bytes);
    },
    async addElevation(bytes: Uint8Array) {
      index.elevation = await add(bytes);
    },
    /** Returns the pack's size on a phone. */
    async finish() {
      await Promise.all([flush(), files.put(`${prefix}index.json`, Buffer.from(JSON.stringify(index)))]);
      return sizeBytes;
    },
  };
}

async function readStored({ files }: Context, key: string, range?: { start: number; length: number }) {
  const bytes = await files.get(key, range);
  if (!bytes) throw new Error(`The file store has lost ${key}. Build the pack again.`);
  return bytes;
}

/** A prefix is never written twice, so an index that is kept can never be stale. */
const keptIndexes = perContext(() => new Map<string, ArchiveIndex>());

export async function readIndex(context: Context, prefix: string): Promise<ArchiveIndex> {
  const kept = keptIndexes(context);
  const index: ArchiveIndex = kept.get(prefix) ?? JSON.parse(String(await readStored(context, `${prefix}index.json`)));
  kept.delete(prefix);
  kept.set(prefix, index);
  if (kept.size > INDEXES_KEPT) kept.delete([...kept.keys()][0]);
  return index;
}

export const readEntry = (context: Context, prefix: string, { part, start, bytes }: ArchiveEntry) =>
  readStored(context, `${prefix}${part}.bin`, { start, length: bytes });
