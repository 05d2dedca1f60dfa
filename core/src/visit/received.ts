// Turns a GPX file into the tracks and waypoints that the app keeps.
import {
  asPart,
  firstCharacters,
  writableText,
  type GpxDocument,
  type GpxLine,
  type GpxPlace,
  type Work,
} from '../formats';
import { parkAlong, parkAt } from '../geo';
import {
  LAST_MS,
  NOTE_MAX,
  TITLE_MAX,
  WAYPOINT_KINDS,
  type FullTrack,
  type Owned,
  type Park,
  type TrackActivity,
  type Waypoint,
} from '../model';
import { measuring } from './measuring';

type Fresh<T> = Omit<T, Exclude<keyof Owned, 'id'>>;

export interface Received {
  tracks: Fresh<FullTrack>[];
  waypoints: Fresh<Waypoint>[];
}

export interface Receiving {
  /** Names whatever the file leaves unnamed. */
  fallbackName: string;
  parks: readonly Park[];
  nowMs: number;
  newId(): string;
}

/** In metres a second. Faster than these, a walk is a run and a run is a ride. */
const WALKING_MAX = 2;
const RUNNING_MAX = 4.5;

const title = (text: string) => firstCharacters(writableText(text).replace(/\s+/g, ' ').trim(), TITLE_MAX).trim();

function activityOf(type: string, speedMps: number): TrackActivity {
  if (/bik|cycl|ride/i.test(type)) return 'bike';
  if (/run/i.test(type)) return 'run';
  if (/hik|walk/i.test(type) || !(speedMps > WALKING_MAX)) return 'hike';
  return speedMps > RUNNING_MAX ? 'bike' : 'run';
}

function* toTrack({ name, type, points }: GpxLine, unnamed: string, { parks, nowMs, newId }: Receiving) {
  const { distanceM, elapsedS, movingS, climbM } = yield* measuring(points);
  const startMs = points.find(point => point.t !== null)?.t ?? nowMs;
  const endMs = Math.min(LAST_MS, Math.max(points[points.length - 1].t ?? 0, startMs + elapsedS * 1000));

  return {
    id: newId(),
    name: title(name) || unnamed,
    distanceM,
    climbM,
    points,
    tripId: null,
    imported: true,
    elapsedS: Math.round(elapsedS),
    movingS: Math.round(movingS),
    activity: activityOf(type, movingS ? distanceM / movingS : 0),
    state: 'saved' as const,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    parkId: parkAlong(parks, points)?.id ?? null,
  };
}

const toWaypoint = (place: GpxPlace, unnamed: string, trackId: string | null, context: Receiving): Fresh<Waypoint> => ({
  id: context.newId(),
  lat: place.lat,
  lng: place.lng,
  elevationM: place.alt,
  trackId,
  accM: null,
  privacy: null,
  trailName: null,
  tripId: null,
  photos: [],
  photoUrl: null,
  title: title(place.name) || unnamed,
  note: firstCharacters(writableText(place.note), NOTE_MAX),
  type: WAYPOINT_KINDS.find(kind => kind === place.type.toLowerCase()) ?? 'other',
  placedBy: 'file',
  parkId: parkAt(context.parks, place)?.id ?? null,
  createdAt: new Date(place.t ?? context.nowMs).toISOString(),
  ...(place.t === null && { undated: true }),
});

/** A route is kept as a track with no times, which can be followed all the same. */
export function* receiving(document: GpxDocument, context: Receiving): Work<Received> {
  const unnamed = title(document.name) || title(context.fallbackName) || 'GPX';
  const lines = [...document.tracks, ...document.routes];
  const received: Received = { tracks: [], waypoints: [] };
  for (const [index, line] of lines.entries()) {
    received.tracks.push(
      yield* asPart(toTrack(line, unnamed, context), index / lines.length, (index + 1) / lines.length),
    );
  }
  const trackId = lines.length === 1 ? received.tracks[0].id : null;
  for (const place of document.waypoints) {
    received.waypoints.push(toWaypoint(place, unnamed, trackId, context));
    yield 1;
  }
  return received;
}
