// A photo, or several, with the place where it was taken.
import * as v from 'valibot';
import {
  AmountSchema,
  CountSchema,
  IdSchema,
  InstantSchema,
  LatSchema,
  LngSchema,
  NoteSchema,
  TitleSchema,
  UuidSchema,
} from './fields';
import { ownedEntries } from './owned';

export const WAYPOINT_KINDS = ['plant', 'animal', 'view', 'other'] as const;
export type WaypointKind = (typeof WAYPOINT_KINDS)[number];

/** Who may see a place, most revealing first. */
export const PLACE_PRIVACIES = ['exact', 'park', 'hidden'] as const;
export type PlacePrivacy = (typeof PLACE_PRIVACIES)[number];

export const WAYPOINT_PHOTOS_MAX = 12;
/** Phones that are apart may each add up to the limit, and all of those are kept. */
export const WAYPOINT_PHOTOS_HELD = 10 * WAYPOINT_PHOTOS_MAX;
export const REMOVED_PHOTOS_KEPT = 1000;

export const WaypointPhotoSchema = v.object({ id: UuidSchema, width: CountSchema, height: CountSchema });

export const WaypointSchema = v.object({
  ...ownedEntries,
  title: TitleSchema,
  type: v.picklist(WAYPOINT_KINDS),
  note: v.optional(NoteSchema, ''),
  /** Null until the waypoint is placed. */
  lat: v.nullish(LatSchema, null),
  lng: v.nullish(LngSchema, null),
  accM: v.nullish(AmountSchema, null),
  placedBy: v.nullish(v.picklist(['fix', 'hand', 'photo', 'track', 'file']), null),
  /** The visitor's own choice. Null follows the default for the type and place. */
  privacy: v.nullish(v.picklist(PLACE_PRIVACIES), null),
  /** Orders changes to who may see the place, so that a merge keeps the latest guard on it. */
  privacyRevision: v.optional(CountSchema),
  elevationM: v.nullish(v.pipe(v.number(), v.finite()), null),
  parkId: v.nullish(IdSchema, null),
  trailName: v.nullish(v.pipe(v.string(), v.maxLength(200)), null),
  trackId: v.nullish(UuidSchema, null),
  tripId: v.nullish(UuidSchema, null),
  /** The first is the main photo. Files are found from these ids, so no stored path can go stale. */
  photos: v.optional(v.pipe(v.array(WaypointPhotoSchema), v.maxLength(WAYPOINT_PHOTOS_HELD)), () => []),
  /** A photo that is only missing from `photos` may be one that this version never saw. */
  removedPhotoIds: v.optional(v.pipe(v.array(UuidSchema), v.maxLength(REMOVED_PHOTOS_KEPT))),
  /** The server's path to the main photo, once uploaded. */
  photoUrl: v.nullish(v.pipe(v.string(), v.maxLength(200)), null),
  createdAt: InstantSchema,
  /** Its photo or file gave no time, so `createdAt` is only when it was added. */
  undated: v.optional(v.boolean()),
});
export type Waypoint = v.InferOutput<typeof WaypointSchema>;

export const takenAt = ({ createdAt, undated }: Pick<Waypoint, 'createdAt' | 'undated'>): string | null =>
  undated ? null : createdAt;

export type PlacedWaypoint = Waypoint & { lat: number; lng: number };

export const isPlaced = (waypoint: Waypoint): waypoint is PlacedWaypoint =>
  waypoint.lat !== null && waypoint.lng !== null;

/** How much of a waypoint's place a share may show. Rare species and homes are protected unless the visitor says otherwise. */
export function privacyOf(waypoint: Pick<Waypoint, 'privacy' | 'parkId' | 'type'>): PlacePrivacy {
  if (waypoint.privacy) return waypoint.privacy;
  if (!waypoint.parkId) return 'hidden';
  return waypoint.type === 'plant' || waypoint.type === 'animal' ? 'park' : 'exact';
}
