// At launch, finishes what a killed app left half done.
import { camera } from '../../device/camera';
import { files } from '../../device/files';
import { t } from '../../i18n';
import { attempt, toast } from '../prompts';
import {
  changeDraft,
  developDraft,
  editDraft,
  findDraft,
  finishDraft,
  hasPhotos,
  keepOriginal,
  listOriginal,
  originalPath,
  waypointDrafts,
  type WaypointDraft,
} from './drafts';
import { placeWaypoint } from './placing';
import { placingByFix, timedFields } from './surroundings';

/** Android may kill the app behind its camera, which leaves the photo in the cache. */
async function recoverShot(
  { waypoint, originals }: WaypointDraft,
  { photoId, openedMs, fix }: NonNullable<WaypointDraft['shot']>,
) {
  const { id } = waypoint;
  if (!originals.includes(photoId) && !waypoint.photos.some(photo => photo.id === photoId)) {
    const stranded = await camera.strandedPhoto(openedMs);
    if (await files.exists(originalPath(id, photoId))) await listOriginal(id, photoId);
    else if (stranded) await keepOriginal(id, stranded, photoId);
  }
  if (fix && waypoint.lat === null) {
    await editDraft(id, timedFields(openedMs));
    await placeWaypoint(id, placingByFix(fix));
  }
  await changeDraft(id, () => ({ shot: undefined }));
}

async function resume(left: WaypointDraft) {
  const { id, title, note, photos } = left.waypoint;
  // An original still holds its metadata, so none outlives its clean copy.
  for (const photo of photos) await files.remove(originalPath(id, photo.id));
  if (left.shot) await recoverShot(left, left.shot);
  const draft = findDraft(id) ?? left;
  if (draft.purpose === 'batch') {
    const count = (draft.othersWaiting ?? 0) + Number(!hasPhotos(draft));
    if (count > 0) toast(t('waypoints.library.interrupted', { count }));
  }
  const cameToNothing = left.shot && !hasPhotos(draft) && !title && !note;
  await (draft.purpose === 'review' && !cameToNothing ? developDraft(id) : finishDraft(id));
}

export async function resumeDrafts(): Promise<void> {
  for (const draft of waypointDrafts.get()) await attempt(() => resume(draft));
}
