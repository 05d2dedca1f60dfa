// The visitor's tracks, waypoints and trips.
import type { Track, Trip, Waypoint } from '@guide/core/model';
import { deletePoints } from '../db/pointsTable';
import { files } from '../device/files';
import { ownedRecords } from './ownedRecords';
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

export const loadRecords = () => Promise.all([trackRecords.load(), waypointRecords.load(), tripRecords.load()]);
