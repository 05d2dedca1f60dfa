// Gathers a visitor's tracks and waypoints into visits: a trip, or a day in one park.
import type { Track, Trip, Waypoint } from '../model';
import { clockIn, dateIn, DAY_MS } from '../time';

export interface Visit {
  /** The trip's id, or the day and the park. It survives edits, so that the visitor's own words stay attached. */
  id: string;
  trip: Trip | null;
  parkIds: string[];
  /** Days in the park's zone. */
  startDate: string;
  endDate: string;
  /** Both oldest first. */
  tracks: Track[];
  waypoints: Waypoint[];
}

export interface OwnRecords {
  tracks: readonly Track[];
  waypoints: readonly Waypoint[];
  trips: readonly Trip[];
}

const WEEK_MS = 7 * DAY_MS;
const offsets = new Map<string, number>();
const dayNames = new Map<number, string>();

function offsetAtWeek(week: number, zone: string): number {
  const key = `${week}${zone}`;
  const time = week * WEEK_MS;
  const offset = offsets.get(key) ?? Date.parse(`${dateIn(time, zone)}T${clockIn(time, zone)}Z`) - time;
  offsets.set(key, offset);
  return offset;
}

/** As dateIn, which is too slow for thousands of records: it is asked only about weeks in which the clocks change. */
export function dayOf(instant: string, zone: string): string {
  const time = Date.parse(instant);
  const week = Math.floor(time / WEEK_MS);
  const offset = offsetAtWeek(week, zone);
  if (offset !== offsetAtWeek(week + 1, zone)) return dateIn(time, zone);
  const day = Math.floor((time + offset) / DAY_MS);
  const name = dayNames.get(day) ?? new Date(day * DAY_MS).toISOString().slice(0, 10);
  dayNames.set(day, name);
  return name;
}

export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** Newest first. What came from someone else's file is no visit of the visitor's own, and a photo with no date joins none. */
export function gatherVisits(
  { tracks, waypoints, trips }: OwnRecords,
  zoneOf: (parkId: string | null) => string,
): Visit[] {
  const tripsById = new Map(trips.map(trip => [trip.id, trip]));
  const visits = new Map<string, Visit>();

  function visitFor({ tripId, parkId }: Track | Waypoint, instant: string): Visit {
    const trip = (tripId && tripsById.get(tripId)) || null;
    const day = dayOf(instant, zoneOf(parkId));
    const id = trip?.id ?? `${day}_${parkId ?? ''}`;
    let visit = visits.get(id);
    if (!visit)
      visits.set(id, (visit = { id, trip, parkIds: [], startDate: day, endDate: day, tracks: [], waypoints: [] }));
    if (day < visit.startDate) visit.startDate = day;
    if (day > visit.endDate) visit.endDate = day;
    if (parkId && !visit.parkIds.includes(parkId)) visit.parkIds.push(parkId);
    return visit;
  }

  const visitOfTrack = new Map<string | null, Visit>();
  const ownTracks = tracks.filter(track => track.state === 'saved' && !track.imported);
  for (const track of ownTracks.sort((a, b) => compareText(a.startedAt, b.startedAt))) {
    const visit = visitFor(track, track.startedAt);
    visit.tracks.push(track);
    visitOfTrack.set(track.id, visit);
  }
  const ownWaypoints = waypoints.filter(waypoint => waypoint.placedBy !== 'file' && !waypoint.undated);
  for (const waypoint of ownWaypoints.sort((a, b) => compareText(a.createdAt, b.createdAt))) {
    // A photo stays with its walk, even past midnight or a step outside the boundary.
    (visitOfTrack.get(waypoint.trackId) ?? visitFor(waypoint, waypoint.createdAt)).waypoints.push(waypoint);
  }
  return [...visits.values()].reverse().sort((a, b) => compareText(b.endDate, a.endDate));
}

export function totalsOf(visits: readonly Visit[]) {
  const totals = { distanceM: 0, elapsedS: 0, climbM: 0, photos: 0 };
  for (const { tracks, waypoints } of visits) {
    for (const track of tracks) {
      totals.distanceM += track.distanceM;
      totals.elapsedS += track.elapsedS;
      totals.climbM += track.climbM;
    }
    for (const waypoint of waypoints) totals.photos += waypoint.photos.length;
  }
  return { ...totals, parkIds: [...new Set(visits.flatMap(visit => visit.parkIds))] };
}
