// The visitor's tracks, waypoints, trips and recaps.
import type { Owned, Recap, Track, Trip, Waypoint } from '@guide/core/model';
import { gatherVisits, type OwnRecords, type Visit } from '@guide/core/visit';
import { withPrivacyDated } from '@guide/core/waypoint';
import { deletePoints } from '../db/pointsTable';
import { files } from '../device/files';
import { findPark, zoneOf } from './catalog';
import { ownedRecords, type OwnedRecords } from './ownedRecords';
import { waypointFolder } from './waypointFiles';

export const trackRecords = ownedRecords<Track>('tracks', {
  sortKey: track => track.startedAt,
  alsoDelete: id => [deletePoints(id)],
  afterRemove: track => removeRecapsLeftBy('tracks', track),
});

export const waypointRecords = ownedRecords<Waypoint>('waypoints', {
  sortKey: waypoint => waypoint.createdAt,
  afterDelete: id => files.remove(waypointFolder(id)),
  onEdit: withPrivacyDated,
  afterRemove: waypoint => removeRecapsLeftBy('waypoints', waypoint),
});

export const tripRecords = ownedRecords<Trip>('trips', {
  sortKey: trip => trip.startDate,
  afterRemove: trip => removeRecapsLeftBy('trips', trip),
});

/** Last edited first. */
export const recapRecords = ownedRecords<Recap>('recaps', {
  sortKey: ({ revision, id }) => `${String(revision).padStart(16, '0')}${id}`,
});

const ownRecords = (): OwnRecords => ({
  tracks: trackRecords.get(),
  waypoints: waypointRecords.get(),
  trips: tripRecords.get(),
});

/** The visits as they are, or as they would be with other records of some kind. */
export const visitsOf = (instead: Partial<OwnRecords> = {}) =>
  gatherVisits({ ...ownRecords(), ...instead }, parkId => zoneOf(findPark(parkId)));

/** The recaps of those among these visits that have since lost their last record. */
export function recapsLeftFrom(before: readonly Visit[]): Recap[] {
  const gone = new Set(before.map(visit => visit.id));
  for (const { id } of visitsOf()) gone.delete(id);
  return recapRecords.get().filter(({ visitId }) => gone.has(visitId));
}

/** A recap's words go with the last record of its visit, from the backup too. */
async function removeRecapsLeftBy<Kind extends keyof OwnRecords>(
  kind: Kind,
  removed: OwnRecords[Kind][number],
): Promise<void> {
  if (recapRecords.get().length === 0) return;
  const before = visitsOf({ [kind]: [...ownRecords()[kind], removed] });
  for (const { id } of recapsLeftFrom(before)) await recapRecords.remove(id);
}

/** For work that treats every kind alike. Small records come first, so that they never wait behind photos. */
export const allRecords = [
  tripRecords,
  recapRecords,
  trackRecords,
  waypointRecords,
] as unknown as readonly OwnedRecords<Owned>[];

export const loadRecords = () => Promise.all(allRecords.map(records => records.load()));
