// Builds a pack in two steps: slow drawing that publishes nothing, then a quick swap inside a content edit.
import { randomUUID } from 'node:crypto';
import type { MapPack, Position } from '@guide/core/model';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import type { Context } from '../../context';
import { discardFiles, keepFiles, reserveFiles } from '../../storage';
import { editContent, findEntry, type ContentEdit } from '../content';
import { sha256Of, startArchive } from './archive';
import { drawPack, type OnTiles } from './drawPack';
import { planPack, type PackPark, type PackPlan } from './plan';
import { findPackRow, savePackRow } from './queries';
import { settleSources, storeSources, type PackSources } from './sources';

export interface PackInput extends PackSources {
  park: PackPark;
  /** Every trail vertex and facility, which the pack must cover. */
  places: Position[];
}

export interface PreparedPack extends PackPlan {
  parkId: string;
  prefix: string;
  fingerprint: string;
  sizeBytes: number;
  /** When the files of the version that it replaces may go. */
  retireAt: number;
}

interface PrepareOptions {
  onProgress?: OnTiles;
  /** Draws the pack even if nothing has changed. */
  force?: boolean;
}

/** Requests that are under way still read the old version's files. */
const RETIRE_AFTER_MS = 10 * MINUTE_MS;

/** Null when the published pack was drawn from the same input. Call it outside any transaction. */
export async function preparePack(
  context: Context,
  { park, places, ...given }: PackInput,
  { onProgress, force }: PrepareOptions = {},
): Promise<PreparedPack | null> {
  const sources = await settleSources(context, park.id, given);
  const { elevation, water } = sources;
  const plan = planPack(park, places, elevation?.bbox ?? null);
  const outline = park.boundary?.coordinates;
  const heights = elevation && sha256Of(elevation.source) + (elevation.unit === 'feet' ? ' in feet' : '');
  const fingerprint = sha256Of(JSON.stringify([plan, outline, water, heights]));
  const unchanged = (await findPackRow(context.db, park.id))?.fingerprint === fingerprint;
  if (!force && unchanged && (await findEntry(context.db, 'mapPacks', park.id))) return null;

  const prefix = `packs/${randomUUID()}/`;
  await reserveFiles(context, prefix, DAY_MS);
  const archive = startArchive(context, prefix);
  try {
    await drawPack(archive, plan, { ...sources, boundary: park.boundary }, onProgress);
    const [sizeBytes] = await Promise.all([archive.finish(), storeSources(context, prefix, sources)]);
    return { ...plan, parkId: park.id, prefix, fingerprint, sizeBytes, retireAt: context.now() + RETIRE_AFTER_MS };
  } catch (error) {
    await discardFiles(context.db, prefix);
    throw error;
  }
}

/** Edits take turns across instances, so two builds of one park get different versions. */
export async function publishPack(edit: ContentEdit, prepared: PreparedPack): Promise<Omit<MapPack, 'updatedAt'>> {
  const { parkId, prefix, fingerprint, retireAt, ...facts } = prepared;
  const last = await findPackRow(edit.tx, parkId);
  const pack = { ...facts, id: parkId, parkId, version: (last?.version ?? 0) + 1 };
  await edit.put('mapPacks', [pack]);
  await savePackRow(edit.tx, { park_id: parkId, version: pack.version, prefix, fingerprint });
  await keepFiles(edit.tx, prefix);
  if (last?.prefix) await discardFiles(edit.tx, last.prefix, retireAt);
  return pack;
}

/** Deletes a park's pack with its files and sources. */
export const removePack = (context: Context, parkId: string) =>
  editContent(context, async edit => {
    await edit.remove('mapPacks', [parkId]);
    const last = await findPackRow(edit.tx, parkId);
    if (!last?.prefix) return;
    await savePackRow(edit.tx, { ...last, prefix: null, fingerprint: '' });
    await discardFiles(edit.tx, last.prefix);
  });
