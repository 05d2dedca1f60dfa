// Waypoints from photos taken earlier. Each uses its own place and time, and never today's position.
import { PHOTO_HEAD_BYTES, readPhotoTags } from '@guide/core/waypoint';
import { camera } from '../../device/camera';
import { DiskFullError } from '../../device/errors';
import { files } from '../../device/files';
import type { OutsideFile } from '../../device/files.types';
import { newId } from '../../device/newId';
import { t } from '../../i18n';
import { zoneOf } from '../catalog';
import { observable } from '../observable';
import { describeError, toast } from '../prompts';
import {
  addDraft,
  blankDraft,
  changeDraft,
  closeReview,
  developDraft,
  discardDraft,
  listOriginal,
  originalPath,
  saveDraft,
} from './drafts';
import { dateWaypoint, placeWaypoint, unplaceWaypoint } from './placing';

const PICKED_AT_ONCE_MAX = 50;

export const libraryProgress = observable<{ done: number; total: number } | null>(null);

export const tagsOf = async (path: string) =>
  readPhotoTags(await files.readBytes(path, { start: 0, length: PHOTO_HEAD_BYTES }), zoneOf(null));

/** Gives a draft its first photo. It is listed last, so that a killed app never saves it without its own time and place. */
export async function takeFromLibrary(id: string, photo: OutsideFile): Promise<void> {
  const photoId = newId();
  await files.copyIn(photo.uri, originalPath(id, photoId));
  const { place, takenMs } = await tagsOf(originalPath(id, photoId));
  await unplaceWaypoint(id);
  await changeDraft(id, ({ waypoint }) => ({
    undated: takenMs === null,
    waypoint: { ...waypoint, createdAt: new Date().toISOString(), trackId: null, tripId: null },
  }));
  if (takenMs !== null) await dateWaypoint(id, takenMs);
  if (place) await placeWaypoint(id, { ...place, placedBy: 'photo' });
  await listOriginal(id, photoId);
}

/** After a failure nothing is left behind, since the library still has the photo. */
async function bringIn<T>(photos: OutsideFile[], index: number, finish: (id: string) => Promise<T>): Promise<T> {
  const draft = { ...blankDraft('batch'), othersWaiting: photos.length - index - 1 };
  const { id } = draft.waypoint;
  libraryProgress.set({ done: index, total: photos.length });
  try {
    await addDraft(draft);
    await takeFromLibrary(id, photos[index]);
    await developDraft(id);
    return await finish(id);
  } catch (error) {
    await discardDraft(id).catch(() => undefined);
    throw error;
  }
}

async function addEach(photos: OutsideFile[]) {
  const saved = [];
  let firstFailure = '';
  for (const [index, { name }] of photos.entries()) {
    try {
      saved.push(await bringIn(photos, index, saveDraft));
    } catch (error) {
      if (error instanceof DiskFullError) {
        firstFailure = describeError(error);
        break;
      }
      firstFailure ||= `${name}: ${describeError(error)}`;
    }
  }
  const unplaced = saved.filter(waypoint => waypoint?.lat === null).length;
  const undated = saved.filter(waypoint => waypoint?.undated).length;
  const summary = [
    saved.length > 0 && t('waypoints.library.added', { count: saved.length }),
    unplaced > 0 && t('waypoints.library.unplaced', { count: unplaced }),
    undated > 0 && t('waypoints.library.undated', { count: undated }),
    firstFailure && t('waypoints.library.failed', { count: photos.length - saved.length, first: firstFailure }),
  ];
  toast(summary.filter(Boolean).join(' '));
}

/** One photo opens as a draft. Several become a waypoint each. */
export async function addFromLibrary(showDraft: () => void): Promise<void> {
  const choice = await camera.pickPhotos(PICKED_AT_ONCE_MAX);
  if (choice.outcome !== 'picked') return;
  try {
    if (choice.photos.length > 1) return await addEach(choice.photos);
    await closeReview();
    await bringIn(choice.photos, 0, id => changeDraft(id, () => ({ purpose: 'review' })));
    showDraft();
  } finally {
    libraryProgress.set(null);
  }
}
