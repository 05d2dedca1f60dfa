// What a share may say about each waypoint. No output reads a waypoint except through this.
import { isPlaced, PLACE_PRIVACIES, privacyOf, type LatLng, type PlacePrivacy, type Waypoint } from '../model';
import { compareText } from './visits';

export interface SightPlace extends LatLng {
  elevationM: number | null;
  trailName: string | null;
  /** The time of day is part of the place: beside a track it gives the spot away. */
  t: number | null;
}

export interface Sight extends Pick<Waypoint, 'id' | 'title' | 'type' | 'note' | 'photos'> {
  /** Null when hidden. */
  parkId: string | null;
  /** Null unless exact. */
  place: SightPlace | null;
}

/** The stricter of the waypoint's own choice and a limit on the whole share, which can never loosen it. */
export const privacyWithin = (waypoint: Waypoint, limit: PlacePrivacy): PlacePrivacy =>
  PLACE_PRIVACIES[Math.max(PLACE_PRIVACIES.indexOf(privacyOf(waypoint)), PLACE_PRIVACIES.indexOf(limit))];

export function sightOf(waypoint: Waypoint, limit: PlacePrivacy = 'exact'): Sight {
  const { id, title, type, note, photos, parkId, elevationM, trailName, createdAt, undated } = waypoint;
  const privacy = privacyWithin(waypoint, limit);
  const place =
    privacy === 'exact' && isPlaced(waypoint)
      ? { lat: waypoint.lat, lng: waypoint.lng, elevationM, trailName, t: undated ? null : Date.parse(createdAt) }
      : null;
  return { id, title, type, note, photos, parkId: privacy === 'hidden' ? null : parkId, place };
}

/** Pinned sights in the order seen, then the rest by title: one listed between two pins would lie between them. */
export const sightsOf = (waypoints: readonly Waypoint[], limit: PlacePrivacy): Sight[] =>
  waypoints
    .map(waypoint => sightOf(waypoint, limit))
    .sort(
      (a, b) =>
        Number(!a.place) - Number(!b.place) ||
        (a.place?.t ?? 0) - (b.place?.t ?? 0) ||
        compareText(a.title, b.title) ||
        compareText(a.id, b.id),
    );
