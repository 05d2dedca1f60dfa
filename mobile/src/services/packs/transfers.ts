// Downloads that have begun and not finished.
import type { MapPack } from '@guide/core/model';
import { observable } from '../observable';
import { persisted } from '../persisted';

export type StopReason = 'paused' | 'interrupted' | 'connection' | 'cellular' | 'diskFull' | 'damaged' | 'withdrawn';

export interface Transfer {
  pack: MapPack;
  /** From 0 to 1. */
  progress: number;
  /** Null while it runs or waits its turn. */
  stopped: StopReason | null;
}

/** Written once, as a download starts. The files on disk are the record of how far it got. */
export const unfinishedPacks = persisted<MapPack[]>('unfinishedPacks', []);

export const transfers = observable<Transfer[]>([]);

export const ofPark = (parkId: string) => (pack: MapPack) => pack.parkId === parkId;
export const withoutPark = (packs: readonly MapPack[], parkId: string) => packs.filter(pack => pack.parkId !== parkId);

export const findTransfer = (parkId: string) => transfers.get().find(({ pack }) => pack.parkId === parkId);

export function setTransfer(parkId: string, transfer: Transfer | null): void {
  const others = transfers.get().filter(({ pack }) => pack.parkId !== parkId);
  transfers.set(transfer ? [...others, transfer] : others);
}

export class DownloadStopped extends Error {
  constructor(readonly reason: StopReason) {
    super(`The download stopped: ${reason}`);
  }
}
