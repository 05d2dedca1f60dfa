// The track, waypoint or visit being shared, and which of its photos go along.
import { privacyOf, takenAt, type Track, type VisitEdits, type Waypoint } from '@guide/core/model';
import { dayOf, type Visit } from '@guide/core/visit';
import { findPark, zoneOf } from '../catalog';
import type { Heading } from './story';
import type { ShareSources } from './waitingShares';

export interface Subject {
  heading: Heading;
  tracks: Track[];
  waypoints: Waypoint[];
  /** The photos that start unticked. */
  leftOutIds: string[];
}

/** What can be ticked: each photo, or the waypoint itself if it has none. */
export const pickIdsOf = (waypoint: Waypoint): string[] =>
  waypoint.photos.length ? waypoint.photos.map(photo => photo.id) : [waypoint.id];

export const withoutLeftOut = (waypoints: readonly Waypoint[], leftOutIds: readonly string[]): Waypoint[] =>
  waypoints
    .filter(waypoint => pickIdsOf(waypoint).some(id => !leftOutIds.includes(id)))
    .map(waypoint => ({ ...waypoint, photos: waypoint.photos.filter(photo => !leftOutIds.includes(photo.id)) }));

export const sourcesOf = (tracks: readonly Track[], waypoints: readonly Waypoint[]): ShareSources => ({
  trackIds: tracks.map(track => track.id),
  waypoints: waypoints.map(waypoint => ({
    id: waypoint.id,
    privacy: privacyOf(waypoint),
    photoIds: waypoint.photos.map(photo => photo.id),
  })),
});

function oneDay(kind: Heading['kind'], instant: string | null, parkId: string | null): Heading {
  const day = instant ? dayOf(instant, zoneOf(findPark(parkId))) : '';
  return { kind, ownTitle: null, name: null, note: '', activity: null, startDate: day, endDate: day };
}

export const waypointSubject = (waypoint: Waypoint): Subject => ({
  heading: oneDay('waypoint', takenAt(waypoint), waypoint.parkId),
  tracks: [],
  waypoints: [waypoint],
  leftOutIds: [],
});

/** Only pinned photos go by default. */
export function trackSubject(track: Track, allWaypoints: readonly Waypoint[]): Subject {
  const waypoints = allWaypoints.filter(waypoint => waypoint.trackId === track.id).reverse();
  return {
    heading: {
      ...oneDay('track', track.imported && !track.elapsedS ? null : track.startedAt, track.parkId),
      name: track.name,
      activity: track.activity,
    },
    tracks: [track],
    waypoints,
    leftOutIds: waypoints.filter(waypoint => privacyOf(waypoint) !== 'exact').flatMap(pickIdsOf),
  };
}

/** A hidden photo stays out of a share that names the park or shows the route, unless the visitor ticks it. */
export function visitSubject({ trip, tracks, waypoints, startDate, endDate }: Visit, edits: VisitEdits): Subject {
  const hidden = waypoints.filter(waypoint => privacyOf(waypoint) === 'hidden');
  const showsPlace = tracks.length > 0 || hidden.length < waypoints.length;
  return {
    heading: {
      kind: 'visit',
      ownTitle: edits.title,
      name: trip?.name ?? null,
      note: edits.note,
      activity: null,
      startDate,
      endDate,
    },
    tracks,
    waypoints,
    leftOutIds: [...edits.leftOutIds, ...(showsPlace ? hidden.flatMap(pickIdsOf) : [])],
  };
}
