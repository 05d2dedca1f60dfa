// Keeps a closure in force when an update splits, joins or redraws the segments that it closes.
import { toLatLng } from '@guide/core/geo';
import type { LatLng, Trail } from '@guide/core/model';
import { buildNetwork, nearestOnTrail } from '@guide/core/trails';
import { listEntries, type ContentEdit } from '../../content';

/** Wider would catch side trails that only start from the closed one. */
const ALONG_M = 8;

function middleOf({ geometry: { coordinates } }: Trail): LatLng {
  const half = Math.floor(coordinates.length / 2);
  const [before, after] = [toLatLng(coordinates[half - 1]), toLatLng(coordinates[half])];
  return { lat: (before.lat + after.lat) / 2, lng: (before.lng + after.lng) / 2 };
}

function successorsOf(gone: readonly Trail[], added: readonly Trail[]): string[] {
  if (added.length === 0) return [];
  const [oldWays, newWays] = [buildNetwork(gone), buildNetwork(added)];
  return [
    ...added.filter(trail => nearestOnTrail(oldWays, middleOf(trail), ALONG_M)),
    ...gone.flatMap(trail => nearestOnTrail(newWays, middleOf(trail), ALONG_M)?.segment ?? []),
  ].map(trail => trail.id);
}

/** `before` are the replaced or removed trails as they were, and `added` the new ones. */
async function carryClosures(
  edit: ContentEdit,
  before: readonly Trail[],
  removedIds: readonly string[],
  added: readonly Trail[],
) {
  const removed = new Set(removedIds);
  for (const { record: advisory } of await listEntries(edit.tx, 'advisories')) {
    const touched = before.filter(trail => advisory.closedTrailIds.includes(trail.id));
    if (touched.length === 0) continue;
    const successors = successorsOf(
      touched,
      added.filter(trail => trail.parkId === touched[0].parkId),
    );
    const closedTrailIds = [...new Set([...advisory.closedTrailIds.filter(id => !removed.has(id)), ...successors])];
    await edit.put('advisories', [{ ...advisory, closedTrailIds }]);
  }
}

/** Writes and removes trails together, so that closures can pass from the old to the new. */
export async function replaceTrails(edit: ContentEdit, trails: readonly Trail[], removedIds: readonly string[]) {
  const closedIds = new Set((await listEntries(edit.tx, 'advisories')).flatMap(({ record }) => record.closedTrailIds));
  const ids = [...trails.map(trail => trail.id), ...removedIds].filter(id => closedIds.has(id));
  const before = (await listEntries(edit.tx, 'trails', { ids })).map(({ record }) => record);
  const result = await edit.put('trails', trails);
  const addedIds = new Set(result.added);
  await edit.remove('trails', removedIds);
  await carryClosures(
    edit,
    before,
    removedIds,
    trails.filter(trail => addedIds.has(trail.id)),
  );
  return result;
}
