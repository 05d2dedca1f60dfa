// Joins two versions of one waypoint. The later edit wins, but it neither costs a photo nor uncovers a guarded place.
import { PLACE_PRIVACIES, privacyOf, REMOVED_PHOTOS_KEPT, WAYPOINT_PHOTOS_HELD, type Waypoint } from '../model';

const strictness = (waypoint: Waypoint) => PLACE_PRIVACIES.indexOf(privacyOf(waypoint));

/** Gives `later` itself when the earlier version adds nothing. */
export function mergeWaypoints<Held extends Waypoint>(later: Held, earlier: Waypoint): Held {
  const removed = new Set([...(later.removedPhotoIds ?? []), ...(earlier.removedPhotoIds ?? [])]);
  const added = earlier.photos.filter(({ id }) => !removed.has(id) && !later.photos.some(photo => photo.id === id));
  let merged = later;
  if (
    added.length > 0 ||
    later.photos.some(({ id }) => removed.has(id)) ||
    removed.size > (later.removedPhotoIds?.length ?? 0)
  ) {
    const photos = [...later.photos.filter(({ id }) => !removed.has(id)), ...added].slice(0, WAYPOINT_PHOTOS_HELD);
    merged = {
      ...merged,
      photos,
      ...(removed.size > 0 && { removedPhotoIds: [...removed].slice(-REMOVED_PHOTOS_KEPT) }),
    };
  }
  // Only the stricter is carried over: the earlier version may have opened up another place than the later one holds.
  if ((earlier.privacyRevision ?? 0) > (later.privacyRevision ?? 0) && strictness(earlier) >= strictness(later)) {
    const privacy = strictness(earlier) > strictness(later) ? privacyOf(earlier) : (earlier.privacy ?? later.privacy);
    merged = { ...merged, privacy, privacyRevision: earlier.privacyRevision };
  }
  return merged;
}

/** A choice of privacy is dated. A stricter default, from a new type or place, outranks only edits that chose nothing. */
export function withPrivacyDated(edited: Waypoint, before: Waypoint): Waypoint {
  if (edited.privacy !== before.privacy) return { ...edited, privacyRevision: edited.revision };
  if (strictness(edited) > strictness(before)) return { ...edited, privacyRevision: (before.privacyRevision ?? 0) + 1 };
  return edited;
}
