// Starts, pauses, resumes and removes a park's offline maps.
import type { MapPack, PackManifest } from '@guide/core/model';
import { DiskFullError, DownloadStatusError } from '../../device/errors';
import { t } from '../../i18n';
import { catalog } from '../catalog';
import { connection } from '../connection';
import { oneAtATime } from '../inTurn';
import { VisitorError } from '../prompts';
import { refusalOf } from '../serverClient';
import { askToUseCellular, checkCaps, checkSpace } from './allowance';
import { fetchManifest, fetchPack } from './fetchPack';
import { keepOnly } from './packFolders';
import { savedPacks } from './savedPacks';
import {
  DownloadStopped,
  findTransfer,
  ofPark,
  setTransfer,
  unfinishedPacks,
  withoutPark,
  type StopReason,
} from './transfers';

interface Run {
  controller: AbortController;
  /** Why it was told to stop. */
  reason?: StopReason;
  ended?: Promise<void>;
}

/** Progress is shown in steps of this, so that a thousand tiles are not a thousand renders. */
const PROGRESS_STEP = 0.01;

const runs = new Map<string, Run>();
/** One pack at a time, so that a lost signal leaves some parks whole and not all of them in part. */
const inTurn = oneAtATime();

function stop(run: Run, reason: StopReason) {
  run.reason ??= reason;
  run.controller.abort();
}

function reasonOf(error: unknown): StopReason {
  if (error instanceof DownloadStopped) return error.reason;
  if (error instanceof DiskFullError) return 'diskFull';
  if (refusalOf(error)?.code === 'not_found') return 'withdrawn';
  return error instanceof DownloadStatusError && error.status === 404 ? 'damaged' : 'connection';
}

/** Like `inTurn`, but a job that is stopped while it waits gives up at once. */
const whenFree = (signal: AbortSignal, job: () => Promise<void>) =>
  new Promise<void>((resolve, reject) => {
    const giveUp = () => reject(new DownloadStopped('paused'));
    if (signal.aborted) return giveUp();
    signal.addEventListener('abort', giveUp);
    inTurn(async () => {
      signal.removeEventListener('abort', giveUp);
      if (!signal.aborted) await job();
    }).then(resolve, reject);
  });

async function transfer(manifest: PackManifest, pack: MapPack, run: Run, onCellular: boolean) {
  const { parkId } = pack;
  const last = findTransfer(parkId);
  let progress = last?.pack.version === pack.version ? last.progress : 0;
  const show = (stopped: StopReason | null) => setTransfer(parkId, { pack, progress, stopped });
  const checkConnection = ({ online, cellular } = connection.get()) => {
    if (!online) stop(run, 'connection');
    else if (cellular && !onCellular) stop(run, 'cellular');
  };
  const unsubscribe = connection.subscribe(checkConnection);
  try {
    show(null);
    await unfinishedPacks.set([...withoutPark(unfinishedPacks.get(), parkId), pack]);
    checkConnection();
    await whenFree(run.controller.signal, () =>
      fetchPack(manifest, run.controller.signal, share => {
        if (share < progress + PROGRESS_STEP) return;
        progress = share;
        show(null);
      }),
    );
    await savedPacks.set([pack, ...withoutPark(savedPacks.get(), parkId)]);
  } catch (error) {
    show(run.reason ?? reasonOf(error));
    throw error;
  } finally {
    unsubscribe();
  }
  await dropTransfer(pack);
}

/** Forgets a download, and removes every version but the one that is saved. */
async function dropTransfer({ id, parkId }: MapPack) {
  // Files go first: on a full disk the database has no room to write until they have.
  await keepOnly(id, savedPacks.get());
  await unfinishedPacks.set(withoutPark(unfinishedPacks.get(), parkId));
  setTransfer(parkId, null);
}

async function begin(parkId: string, run: Run) {
  const known = catalog.get().mapPacks.find(ofPark(parkId));
  try {
    if (!connection.get().online) throw new VisitorError(t('common.needsConnection'));
    if (!known) throw new VisitorError(t('packs.stopped.withdrawn'));
    const manifest = await fetchManifest(known.id, run.controller.signal);
    const { tiles, elevation, ...facts } = manifest;
    const pack = { ...facts, updatedAt: known.updatedAt };
    checkCaps(pack);
    const neededBytes = await checkSpace(pack);
    const { cellular } = connection.get();
    if (cellular && !(await askToUseCellular(neededBytes))) return;
    // Another park may have taken the room while this one waited.
    checkCaps(pack);
    await transfer(manifest, pack, run, cellular);
  } catch (error) {
    if (run.reason === 'paused') return;
    throw error instanceof VisitorError ? error : new VisitorError(t(`packs.stopped.${run.reason ?? reasonOf(error)}`));
  }
}

/** Starts, resumes or updates a park's pack, and settles when that ends. It rejects with words for the visitor. */
export function downloadPack(parkId: string): Promise<void> {
  const run = runs.get(parkId) ?? { controller: new AbortController() };
  runs.set(parkId, run);
  return (run.ended ??= begin(parkId, run).finally(() => runs.delete(parkId)));
}

export async function pauseDownload(parkId: string): Promise<void> {
  const run = runs.get(parkId);
  if (!run) return;
  stop(run, 'paused');
  await run.ended?.catch(() => undefined);
}

/** Leaves no partial files. A version that was already saved stays. */
export async function abandonDownload(parkId: string): Promise<void> {
  await pauseDownload(parkId);
  const unfinished = findTransfer(parkId);
  if (unfinished) await dropTransfer(unfinished.pack);
}

export async function deletePack(parkId: string): Promise<void> {
  await abandonDownload(parkId);
  const saved = savedPacks.get().find(ofPark(parkId));
  if (!saved) return;
  const forget = () => savedPacks.set(withoutPark(savedPacks.get(), parkId));
  // The record goes first, so that a kill halfway never leaves a torn pack called ready. Only a full disk, which
  // cannot write even that, turns the order round.
  await forget().catch(async error => {
    if (!(error instanceof DiskFullError)) throw error;
    await keepOnly(saved.id, []);
    await forget();
  });
  await keepOnly(saved.id, []);
}
