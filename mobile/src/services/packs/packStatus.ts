// One park's pack as the visitor sees it, from what is published, what is saved and what is on its way.
import type { MapPack } from '@guide/core/model';
import { ofPark, type Transfer } from './transfers';

export type PackState = 'none' | 'downloading' | 'ready' | 'outdated' | 'failed';

export interface PackStatus {
  parkId: string;
  state: PackState;
  published?: MapPack;
  /** The version that works offline now, which an update leaves in place until it is whole. */
  saved?: MapPack;
  transfer?: Transfer;
}

/** A server restored from a backup can issue a version again, for a different pack. */
const supersedes = (published: MapPack, saved: MapPack) =>
  published.version > saved.version || (published.version === saved.version && published.sizeBytes !== saved.sizeBytes);

export function packStatusOf(
  parkId: string,
  allPublished: readonly MapPack[],
  allSaved: readonly MapPack[],
  allTransfers: readonly Transfer[],
): PackStatus {
  const published = allPublished.find(ofPark(parkId));
  const saved = allSaved.find(ofPark(parkId));
  const transfer = allTransfers.find(({ pack }) => pack.parkId === parkId);
  const parts = { parkId, published, saved, transfer };
  if (transfer) return { ...parts, state: transfer.stopped ? 'failed' : 'downloading' };
  if (!saved) return { ...parts, state: 'none' };
  return { ...parts, state: published && supersedes(published, saved) ? 'outdated' : 'ready' };
}

export const totalBytesOf = (packs: readonly MapPack[]): number => packs.reduce((sum, pack) => sum + pack.sizeBytes, 0);

export const bytesHeld = ({ saved, transfer }: PackStatus): number =>
  (saved?.sizeBytes ?? 0) + (transfer ? transfer.pack.sizeBytes * transfer.progress : 0);
