// Plans the import of a GIS layer into a park.
import type { Park, Trail } from '@guide/core/model';
import type { Context } from '../../../context';
import { storedElevation } from '../../packs';
import { allRecords } from '../applying/records';
import type { GisFeature } from '../gis/features';
import { boundaryFrom, waterFrom } from '../layers/areas';
import { facilitiesFrom, facilityDraftsOf } from '../layers/facilities';
import { takeFeatures, type LayerName, type LayerSource } from '../layers/source';
import { gradeOf, trailsFrom } from '../layers/trails';
import { emptyPlan, type ImportPlan } from './plan';

export interface LayerImport {
  park: Park;
  layer: LayerName;
  source: LayerSource;
  /** Removes the park's records of this sort that the file does not hold. */
  replace: boolean;
}

export const idsMissingFrom = (kept: readonly { id: string }[], old: readonly { id: string }[]): string[] => {
  const keptIds = new Set(kept.map(({ id }) => id));
  return old.map(({ id }) => id).filter(id => !keptIds.has(id));
};

/** What no attribute was chosen for stays as editors have set it. */
function withUnchosenKept(trail: Trail, old: Trail | undefined, source: LayerSource): Trail {
  if (!old) return trail;
  const keepsDifficulty = !source.difficulty && !old.difficultyEstimated;
  return {
    ...trail,
    name: source.name === '' ? old.name : trail.name,
    uses: source.uses ? trail.uses : old.uses,
    blaze: source.blaze ? trail.blaze : old.blaze,
    ...(keepsDifficulty && gradeOf(trail.lengthM, trail.climbM, old.difficulty)),
  };
}

export async function planLayer(
  context: Context,
  features: readonly GisFeature[],
  { park, layer, source, replace }: LayerImport,
): Promise<ImportPlan> {
  const taken = await takeFeatures(features, source, layer, park);
  const plan = emptyPlan(features.length, features.length - taken.length);
  const making = { parkId: park.id, updatedAt: park.updatedAt };

  if (layer === 'boundary') return { ...plan, parks: [{ ...park, boundary: boundaryFrom(taken) }] };
  if (layer === 'water') return { ...plan, water: { parkId: park.id, features: waterFrom(taken) } };
  if (layer === 'facilities') {
    const known = await allRecords(context.db, 'facilities', park.id);
    const names = new Map(source.name === '' ? known.map(({ id, name }) => [id, name]) : []);
    const facilities = facilitiesFrom(facilityDraftsOf(taken), { ...making, known }).map(facility => ({
      ...facility,
      name: names.get(facility.id) ?? facility.name,
    }));
    const sameSort = known.filter(old => !source.type || old.type === source.type);
    return { ...plan, facilities, removedFacilityIds: replace ? idsMissingFrom(facilities, sameSort) : [] };
  }

  const kind = layer === 'roads' ? 'road' : 'trail';
  const known = await allRecords(context.db, 'trails', park.id);
  const knownById = new Map(known.map(trail => [trail.id, trail]));
  const heights = await storedElevation(context, park.id);
  const trails = (await trailsFrom(taken, { ...making, kind, heights, known })).map(({ trail }) =>
    withUnchosenKept(trail, knownById.get(trail.id), source),
  );
  const sameSort = known.filter(old => old.kind === kind);
  return { ...plan, trails, removedTrailIds: replace ? idsMissingFrom(trails, sameSort) : [] };
}
