// The visitor's tracks, waypoints, trips and recaps.
import type { Owned, Recap, Track, Trip, Waypoint } from '@guide/core/model';
import { gatherVisits, type OwnRecords } from '@guide/core/visit';
import { withPrivacyDated } from '@guide/core/waypoint';
import { deletePoints } from '../db/pointsTable';
import { files } from '../device/files';
import { findPark, zoneOf } from './catalog';
import { ownedRecords, type OwnedRecords } from './ownedRecords';
import { waypointFolder } from './waypointFiles';

export const trackRecords = ownedRecords<Track>('tracks', {
  sortKey: track => track.startedAt,
  alsoDelete: id => [deletePoints(id)],
  afterRemove: track => removeRecapsLeftBy({ tracks: [track] }),
});

export const waypointRecords = ownedRecords<Waypoint>('waypoints', {
  sortKey: waypoint => waypoint.createdAt,
  afterDelete: id => files.remove(waypointFolder(id)),
  onEdit: withPrivacyDated,
  afterRemove: waypoint => removeRecapsLeftBy({ waypoints: [waypoint] }),
});

export const tripRecords = ownedRecords<Trip>('trips', {
  sortKey: trip => trip.startDate,
  afterRemove: trip => removeRecapsLeftBy({ trips: [trip] }),
});

/** Last edited first. */
export const recapRecords = ownedRecords<Recap>('recaps', {
  sortKey: ({ revision, id }) => `${String(revision).padStart(16, '0')}${id}`,
});

function visitIdsWith({ tracks = [], waypoints = [], trips = [] }: Partial<OwnRecords>): Set<string> {
  const records = {
    tracks: [...trackRecords.get(), ...tracks],
    waypoints: [...waypointRecords.get(), ...waypoints],
    trips: [...tripRecords.get(), ...trips],
  };
  return new Set(gatherVisits(records, parkId => zoneOf(findPark(parkId))).map(visit => visit.id));
}

/** A recap's words go with the last record of its visit, from the backup too. */
async function removeRecapsLeftBy(removed: Partial<OwnRecords>): Promise<void> {
  if (recapRecords.get().length === 0) return;
  const [before, after] = [visitIdsWith(removed), visitIdsWith({})];
  for (const { id, visitId } of recapRecords.get()) {
    if (before.has(visitId) && !after.has(visitId)) await recapRecords.remove(id);
  }
}

/** For work that treats every kind alike. Small records come first, so that they never wait behind photos. */
export const allRecords = [
  tripRecords,
  recapRecords,
  trackRecords,
  waypointRecords,
] as unknown as readonly OwnedRecords<Owned>[];

export const loadRecords = () => Promise.all(allRecords.map(records => records.load()));
