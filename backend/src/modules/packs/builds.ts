// Rebuilds one park's pack from what the database holds, with progress that any instance can read.
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { setTimeout as wait } from 'node:timers/promises';
import { toPosition } from '@guide/core/geo';
import type { Context } from '../../context';
import { isLeased, withLease } from '../../db';
import type { PackBuildRow } from '../../db/migrations/002-packs';
import { codeOf, GuideError, notFound } from '../../errors';
import { editContent, findEntry, listEntries, type ContentEdit } from '../content';
import type { OnTiles } from './drawPack';
import { redrapeTrails } from './newTerrain';
import { findBuildRow, saveBuildRow } from './queries';
import { preparePack, publishPack } from './service';
import type { PackSources } from './sources';

export type PackBuildStatus = Omit<PackBuildRow, 'park_id'>;

export interface BuildRequest extends PackSources {
  /** Runs in the edit that publishes the pack, so that both are kept or neither is. */
  alongside?: (edit: ContentEdit) => Promise<unknown>;
}

const SAVE_PROGRESS_EVERY_MS = 500;
const ASK_AGAIN_MS = 1000;
const leaseOf = (parkId: string) => `pack:${parkId}`;

async function mappedPark({ db }: Context, parkId: string) {
  const park = (await findEntry(db, 'parks', parkId))?.record;
  if (!park) throw notFound(`park "${parkId}"`);
  const trails = await listEntries(db, 'trails', { parkId });
  const facilities = await listEntries(db, 'facilities', { parkId });
  const lines = trails.flatMap(({ record }) => record.geometry.coordinates);
  return { park, places: lines.concat(facilities.map(({ record }) => toPosition(record))) };
}

async function build(context: Context, parkId: string, request: BuildRequest, force: boolean, onProgress?: OnTiles) {
  const { alongside, ...sources } = request;
  const { db, log } = context;
  const mapped = await mappedPark(context, parkId);
  return withLease(db, leaseOf(parkId), async () => {
    const row: PackBuildRow = { park_id: parkId, state: 'building', done: 0, total: 0, error: null };
    await saveBuildRow(db, row);
    onProgress?.(0, 0);

    const save = limitAsync(
      () => saveBuildRow(db, row).catch(err => log.warn({ err }, 'pack progress was not saved')),
      1,
    );
    const timer = setInterval(save, SAVE_PROGRESS_EVERY_MS);
    try {
      const count: OnTiles = (done, total) => {
        Object.assign(row, { done, total });
        onProgress?.(done, total);
      };
      const prepared = await preparePack(context, { ...mapped, ...sources }, { force, onProgress: count });
      const pack = await editContent(context, async edit => {
        if (sources.elevation) await redrapeTrails(edit, parkId, sources.elevation);
        await alongside?.(edit);
        return prepared && publishPack(edit, prepared);
      });
      row.state = 'done';
      return pack;
    } catch (error) {
      row.state = 'failed';
      row.error = error instanceof GuideError ? error.message : "The build failed. The server's log has the cause.";
      throw error;
    } finally {
      clearInterval(timer);
      await save();
    }
  });
}

/** Draws the pack again and raises its version. Throws a 409 if that park's pack is already being built. */
export const rebuildPack = (context: Context, parkId: string, request: BuildRequest = {}, onProgress?: OnTiles) =>
  build(context, parkId, request, true, onProgress) as ReturnType<typeof publishPack>;

function logSurprise({ log }: Context, err: unknown) {
  if (!(err instanceof GuideError)) log.error({ err }, 'a pack could not be built');
}

/** Resolves once the build is under way, and rejects if it cannot start. `packBuildStatus` tells how it ends. */
export const startPackBuild = (context: Context, parkId: string, request: BuildRequest = {}) =>
  new Promise<void>((resolve, reject) => {
    rebuildPack(context, parkId, request, () => resolve()).catch(error => {
      logSurprise(context, error);
      reject(error);
    });
  });

/**
 * Redraws a park's pack if an edit has changed what it shows, after any build that is running. It never rejects, so
 * it may be left to run in the background.
 */
export async function refreshPack(context: Context, parkId: string): Promise<void> {
  try {
    if (await findEntry(context.db, 'mapPacks', parkId)) await build(context, parkId, {}, false);
  } catch (error) {
    if (codeOf(error) !== 'busy') return logSurprise(context, error);
    await wait(ASK_AGAIN_MS, null, { ref: false });
    return refreshPack(context, parkId);
  }
}

export async function packBuildStatus({ db }: Context, parkId: string): Promise<PackBuildStatus | null> {
  // The lease is read on both sides of the row, so a build that starts or ends meanwhile is not taken for a dead one.
  const wasRunning = await isLeased(db, leaseOf(parkId));
  const row = await findBuildRow(db, parkId);
  if (!row) return null;
  const { park_id, ...status } = row;
  if (status.state !== 'building' || wasRunning || (await isLeased(db, leaseOf(parkId)))) return status;
  return { ...status, state: 'failed', error: 'The server stopped during the build. Start it again.' };
}
