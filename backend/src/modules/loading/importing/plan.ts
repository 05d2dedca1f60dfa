// An import, worked out in full before anything is written.
import type { Facility, Park, Trail } from '@guide/core/model';
import type { Context } from '../../../context';
import { editContent, type ContentEdit } from '../../content';
import { refreshPack, storedWater } from '../../packs';
import type { WaterFeature } from '../../packs/render/scene';
import { replaceTrails } from '../applying/closures';
import { furnishParks } from '../applying/newParks';
import { startBuildInTurn } from '../applying/packBuilds';

export interface ImportPlan {
  parks: Park[];
  trails: Trail[];
  facilities: Facility[];
  /** Water is part of a park's map pack, and replaces what was there. */
  water?: { parkId: string; features: WaterFeature[] };
  removedTrailIds: string[];
  removedFacilityIds: string[];
  /** Features or rows. */
  inFile: number;
  /** Filtered out, or of a shape that does not suit. */
  skipped: number;
}

export const emptyPlan = (inFile: number, skipped = 0): ImportPlan => ({
  parks: [],
  trails: [],
  facilities: [],
  removedTrailIds: [],
  removedFacilityIds: [],
  inFile,
  skipped,
});

export type ImportCounts = Record<'added' | 'changed' | 'unchanged' | 'skipped' | 'removed', number>;

async function write(edit: ContentEdit, plan: ImportPlan) {
  const results = [
    await edit.put('parks', plan.parks),
    await replaceTrails(edit, plan.trails, plan.removedTrailIds),
    await edit.put('facilities', plan.facilities),
  ];
  await edit.remove('facilities', plan.removedFacilityIds);
  return results;
}

/** Water has no ids of its own, so a preview knows it by its place in the file. */
export const waterIdAt = (at: number) => `water ${at}`;

/** A shape that has moved counts as one added and one removed. */
async function compareWater(context: Context, { water }: ImportPlan) {
  const old = new Set(water && (await storedWater(context, water.parkId)).map(shape => JSON.stringify(shape)));
  const shapes = water?.features.map(shape => JSON.stringify(shape)) ?? [];
  const idsWhere = (isOld: boolean) => shapes.flatMap((shape, at) => (old.has(shape) === isOld ? waterIdAt(at) : []));
  const removedCount = old.size - new Set(shapes.filter(shape => old.has(shape))).size;
  return { added: idsWhere(false), changed: [], unchanged: idsWhere(true), removedCount };
}

/** The very write that `applyImport` makes, rolled back. */
export async function previewImport(context: Context, plan: ImportPlan) {
  const water = await compareWater(context, plan);
  const results = [...(await editContent(context, edit => write(edit, plan), { dryRun: true })), water];
  const idsOf = (outcome: 'added' | 'changed' | 'unchanged') => results.flatMap(result => result[outcome]);
  const counts: ImportCounts = {
    added: idsOf('added').length,
    changed: idsOf('changed').length,
    unchanged: idsOf('unchanged').length,
    skipped: plan.skipped,
    removed: plan.removedTrailIds.length + plan.removedFacilityIds.length + water.removedCount,
  };
  return { counts, addedIds: new Set(idsOf('added')), changedIds: new Set(idsOf('changed')) };
}

export type ImportOutcome = Awaited<ReturnType<typeof previewImport>>;

/** All or nothing. Map packs catch up in the background. */
export async function applyImport(
  context: Context,
  plan: ImportPlan,
  preview: ImportOutcome,
  alongside: (edit: ContentEdit) => Promise<void>,
) {
  if (plan.water) await startBuildInTurn(context, plan.water.parkId, { water: plan.water.features });
  const furnish = await furnishParks(
    context,
    plan.parks.filter(park => preview.addedIds.has(park.id)),
  );
  await editContent(context, async edit => {
    await write(edit, plan);
    await furnish(edit);
    await alongside(edit);
  });
  const changedParks = plan.parks.filter(park => preview.changedIds.has(park.id)).map(park => park.id);
  for (const parkId of new Set([...changedParks, ...[...plan.trails, ...plan.facilities].map(item => item.parkId)])) {
    void refreshPack(context, parkId);
  }
}
