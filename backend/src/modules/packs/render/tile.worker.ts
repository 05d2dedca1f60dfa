// A thread that draws tiles. It is sent a scene, then the tiles to draw from it.
import { parentPort, type MessagePort } from 'node:worker_threads';
import type { TileId } from '@guide/core/terrain';
import sharp from 'sharp';
import { renderTile } from './renderTile';
import type { Scene } from './scene';

export type TileRequest = { scene: Scene } | { tile: TileId; job: number };
export interface TileReply {
  job: number;
  bytes: Uint8Array;
}

sharp.cache(false);
const port = parentPort as MessagePort;
let scene: Scene;

port.on('message', async (request: TileRequest) => {
  if ('scene' in request) scene = request.scene;
  else port.postMessage({ job: request.job, bytes: await renderTile(scene, request.tile) } satisfies TileReply);
});
