// Joins two versions of one waypoint. The later edit wins, but it neither costs a photo nor undoes a choice of privacy.
import { privacyOf, REMOVED_PHOTOS_KEPT, WAYPOINT_PHOTOS_HELD, type Waypoint } from '../model';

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
  if ((earlier.privacyRevision ?? 0) > (later.privacyRevision ?? 0)) {
    const privacy = privacyOf(earlier) === privacyOf(later) ? later.privacy : privacyOf(earlier);
    merged = { ...merged, privacy, privacyRevision: earlier.privacyRevision };
  }
  return merged;
}

/** An edit that changes who may see the place, even by changing the type, notes when it did. */
export const withPrivacyDated = (edited: Waypoint, before: Waypoint): Waypoint =>
  privacyOf(edited) === privacyOf(before) ? edited : { ...edited, privacyRevision: edited.revision };
