// What a waypoint knows from where and when it was made.
import { parkAt, siteAt } from '@guide/core/geo';
import type { Fix, LatLng, Waypoint } from '@guide/core/model';
import { placeAtTime } from '@guide/core/track';
import { MINUTE_MS } from '@guide/core/time';
import { readPoints } from '../../db/pointsTable';
import { catalog } from '../catalog';
import { groundAt } from '../ground';
import { recordingDraft } from '../recording/state';
import { trackRecords } from '../records';
import { currentTripId } from '../trips/currentTrip';

const NEAR_TRAIL_M = 150;
const ON_TRAIL_M = 10;
/** A photo at the trailhead is often taken just before Record, or after Stop. */
const TRACK_GRACE_MS = 5 * MINUTE_MS;

export interface Placing extends LatLng {
  placedBy: NonNullable<Waypoint['placedBy']>;
  accM?: number | null;
  alt?: number | null;
}

export const placingByFix = ({ lat, lng, acc, alt }: Fix): Placing => ({ lat, lng, accM: acc, alt, placedBy: 'fix' });

/** The visitor's own track that was being recorded at this moment, be it saved or still running. */
function trackIdAt(timeMs: number): string | null {
  const spans = (fromMs: number, toMs: number) => fromMs - TRACK_GRACE_MS <= timeMs && timeMs <= toMs + TRACK_GRACE_MS;
  const running = recordingDraft.get();
  if (running && spans(running.startedAtMs, Infinity)) return running.id;
  const saved = trackRecords
    .get()
    .find(
      ({ imported, startedAt, endedAt }) => !imported && spans(Date.parse(startedAt), Date.parse(endedAt ?? startedAt)),
    );
  return saved?.id ?? null;
}

/** Every field of a waypoint that follows from its time. */
export function timedFields(timeMs: number, parkId: string | null = null) {
  const trackId = trackIdAt(timeMs);
  const tripId = trackRecords.find(trackId ?? '')?.tripId ?? currentTripId(parkId, timeMs);
  return { createdAt: new Date(timeMs).toISOString(), trackId, tripId };
}

export async function placingOnTrack(timeMs: number): Promise<Placing | null> {
  const trackId = trackIdAt(timeMs);
  const place = trackId && placeAtTime(await readPoints(trackId), timeMs, TRACK_GRACE_MS);
  return place ? { lat: place.lat, lng: place.lng, placedBy: 'track' } : null;
}

export const UNPLACED = {
  lat: null,
  lng: null,
  accM: null,
  placedBy: null,
  parkId: null,
  trailName: null,
  elevationM: null,
};

/** Every field of a waypoint that follows from its place. */
export async function placedFields({ lat, lng, placedBy, accM = null, alt = null }: Placing, timeMs: number) {
  const place = { lat, lng };
  const { park: mapped, nearest, heightM } = await groundAt(place, accM, NEAR_TRAIL_M);
  const { parks, facilities } = catalog.get();
  // A road may pass anyone's door, but the park's own trails and sites are public beyond its boundary too.
  const onParkTrail = nearest?.segment.kind === 'trail' && nearest.offM <= ON_TRAIL_M;
  const parkId = parkAt(parks, place)?.id ?? (onParkTrail ? mapped?.id : siteAt(facilities, place)?.parkId) ?? null;
  return {
    ...place,
    accM,
    placedBy,
    parkId,
    trailName: nearest?.segment.name.slice(0, 200) || null,
    elevationM: heightM ?? alt,
    tripId: currentTripId(parkId ?? mapped?.id, timeMs),
  };
}
