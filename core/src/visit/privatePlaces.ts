// The private places that a track has been to.
import type { Work } from '../formats';
import { bboxContains, bboxOf, METRES_PER_DEGREE, metresBetween, padBbox, toPosition } from '../geo';
import { isPlaced, type FullTrack, type LatLng, type TracePoint, type Waypoint } from '../model';
import { DAY_MS } from '../time';
import { placeAtTime } from '../track';
import type { TrailNetwork } from '../trails';
import { isOnTrail } from './bypass';
import { unbrokenRuns } from './shape';

/** A track this close to a place has been to it. */
const REACHES_M = 40;

export interface PrivatePlace extends LatLng {
  sameDay: boolean;
}

export const reaches = (point: LatLng, place: LatLng): boolean =>
  Math.abs(point.lat - place.lat) * METRES_PER_DEGREE <= REACHES_M && metresBetween(point, place) <= REACHES_M;

/** Where the track comes to one of the waypoints, from whatever day, or else where the visitor stood to make it. */
export function* findingPrivatePlaces(track: FullTrack, secrets: readonly Waypoint[]): Work<PrivatePlace[]> {
  const { id, points, startedAt } = track;
  const box = secrets.length > 0 && bboxOf(points.map(toPosition));
  if (!box) return [];
  const around = padBbox(box, REACHES_M);
  const places: PrivatePlace[] = [];
  for (const [done, secret] of secrets.entries()) {
    const madeMs = Date.parse(secret.createdAt);
    const isNear = isPlaced(secret) && bboxContains(around, secret);
    const place =
      isNear && points.some(point => reaches(point, secret))
        ? secret
        : secret.trackId === id && placeAtTime(points, madeMs, 0);
    if (place)
      places.push({ lat: place.lat, lng: place.lng, sameDay: Math.abs(madeMs - Date.parse(startedAt)) < DAY_MS });
    if (isNear || place) yield done / secrets.length;
  }
  return places;
}

/**
 * Where a track starts, ends or breaks off at a private place, and the end of its line would stand for a pin. A walk
 * from a trailhead says nothing of what was seen there on another day.
 */
export function endsAt(
  points: readonly TracePoint[],
  places: readonly PrivatePlace[],
  networks: readonly TrailNetwork[],
) {
  return (places.length ? unbrokenRuns(points) : [])
    .flatMap(run => [run[0], run[run.length - 1]])
    .filter(end => places.some(place => reaches(end, place) && (place.sameDay || !isOnTrail(networks, end))));
}
