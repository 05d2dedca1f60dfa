// Draws a scene's tiles on worker threads, so that the server keeps answering while a pack is built.
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { availableParallelism } from 'node:os';
import type { TileId } from '@guide/core/terrain';
import { startWorker } from '../../../paths';
import type { Scene } from './scene';
import type { TileReply, TileRequest } from './tile.worker';

/** A thread draws its next tiles while the image library's own threads encode its last, so half the cores is enough. */
const THREADS = Math.min(4, Math.ceil(availableParallelism() / 2));
const TILES_PER_THREAD = 3;
/** A load builds one pack after another, so threads stay a moment for the next. */
const LINGER_MS = 1000;

function startPainter() {
  const worker = startWorker('modules/packs/render/tile.worker.ts');
  const waiting = new Map<number, (bytes: Uint8Array) => void>();
  const stopped = new Promise<never>((_, reject) => {
    worker.on('error', reject).on('exit', () => reject(new Error('A thread that draws tiles stopped')));
  });
  stopped.catch(() => undefined);
  worker.on('message', ({ job, bytes }: TileReply) => {
    waiting.get(job)?.(bytes);
    waiting.delete(job);
  });
  const send = (request: TileRequest) => worker.postMessage(request);
  const paint = (tile: TileId, job: number) =>
    new Promise<Uint8Array>((resolve, reject) => {
      waiting.set(job, resolve);
      stopped.catch(reject);
      send({ tile, job });
    });
  return { worker, send, paint };
}

let painters: ReturnType<typeof startPainter>[] = [];
let dismissal: NodeJS.Timeout | undefined;

function dismissPainters() {
  for (const { worker } of painters) void worker.terminate();
  painters = [];
}

type OnTile = (tile: TileId, bytes: Uint8Array) => Promise<void>;

async function paintAll(scene: Scene, tiles: TileId[], onTile: OnTile) {
  clearTimeout(dismissal);
  if (painters.length === 0) painters = Array.from({ length: THREADS }, startPainter);
  let next = 0;
  const failures: unknown[] = [];
  const lanes = painters.flatMap(({ worker, send, paint }) => {
    worker.ref();
    send({ scene });
    return Array.from({ length: TILES_PER_THREAD }, async () => {
      while (next < tiles.length && failures.length === 0) {
        const job = next++;
        await paint(tiles[job], job)
          .then(bytes => onTile(tiles[job], bytes))
          .catch(error => failures.push(error));
      }
    });
  });
  await Promise.all(lanes);
  if (failures.length > 0) {
    dismissPainters();
    throw failures[0];
  }
  for (const { worker } of painters) worker.unref();
  dismissal = setTimeout(dismissPainters, LINGER_MS).unref();
}

/** Calls `onTile` as each tile is ready, in no set order. Scenes take turns, since one already keeps every core busy. */
export const renderTiles = limitAsync(paintAll, 1);
