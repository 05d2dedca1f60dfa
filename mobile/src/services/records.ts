// The visitor's tracks, waypoints and trips.
import type { Owned, Track, Trip, Waypoint } from '@guide/core/model';
import { deletePoints } from '../db/pointsTable';
import { files } from '../device/files';
import { ownedRecords, type OwnedRecords } from './ownedRecords';
import { waypointFolder } from './waypointFiles';

export const trackRecords = ownedRecords<Track>('tracks', {
  sortKey: track => track.startedAt,
  alsoDelete: id => [deletePoints(id)],
});

export const waypointRecords = ownedRecords<Waypoint>('waypoints', {
  sortKey: waypoint => waypoint.createdAt,
  afterDelete: id => files.remove(waypointFolder(id)),
});

export const tripRecords = ownedRecords<Trip>('trips', { sortKey: trip => trip.startDate });

/** For work that treats every kind alike. Small records come first, so that they never wait behind photos. */
export const allRecords = [tripRecords, trackRecords, waypointRecords] as unknown as readonly OwnedRecords<Owned>[];

export const loadRecords = () => Promise.all(allRecords.map(records => records.load()));
