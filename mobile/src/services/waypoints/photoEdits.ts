// Adding, removing and reordering the photos of a draft or a saved waypoint.
import { REMOVED_PHOTOS_KEPT, WAYPOINT_PHOTOS_MAX } from '@guide/core/model';
import { camera } from '../../device/camera';
import { files } from '../../device/files';
import { t } from '../../i18n';
import { toast } from '../prompts';
import { waypointPhotoPath, waypointThumbPath } from '../waypointFiles';
import { photograph } from './capture';
import {
  addDraft,
  blankDraft,
  developDraft,
  draftOrSaved,
  editDraftOrSaved,
  findDraft,
  finishDraft,
  keepOriginal,
  lacksFirstPhoto,
  type WaypointDraft,
} from './drafts';
import { takeFromLibrary } from './library';

export type PhotoSource = 'camera' | 'library';

async function choosePhotos(draft: WaypointDraft, room: number) {
  const { id } = draft.waypoint;
  const choice = await camera.pickPhotos(room);
  if (choice.outcome !== 'picked') return;
  if (!findDraft(id)) await addDraft(draft);
  for (const [index, photo] of choice.photos.entries())
    await (index === 0 && lacksFirstPhoto(draft) ? takeFromLibrary(id, photo) : keepOriginal(id, photo));
}

export async function addPhotos(id: string, source: PhotoSource): Promise<void> {
  const draft = findDraft(id) ?? blankDraft('extra', id);
  const room = WAYPOINT_PHOTOS_MAX - (draftOrSaved(id)?.photos.length ?? 0) - draft.originals.length;
  if (room <= 0) return toast(t('waypoints.photos.full', { limit: WAYPOINT_PHOTOS_MAX }));
  try {
    const outcome = source === 'camera' ? await photograph(draft) : undefined;
    if (outcome !== 'picked' && outcome !== 'cancelled') await choosePhotos(draft, room);
    await developDraft(id);
  } finally {
    // The photos that could be read are kept even if another could not.
    if (draft.purpose === 'extra') await finishDraft(id);
  }
}

export async function removePhoto(id: string, photoId: string): Promise<void> {
  await editDraftOrSaved(id, ({ photos, removedPhotoIds = [] }) => ({
    photos: photos.filter(photo => photo.id !== photoId),
    removedPhotoIds: [...removedPhotoIds, photoId].slice(-REMOVED_PHOTOS_KEPT),
  }));
  await Promise.all([files.remove(waypointPhotoPath(id, photoId)), files.remove(waypointThumbPath(id, photoId))]);
}

export const makeMainPhoto = (id: string, photoId: string) =>
  editDraftOrSaved(id, ({ photos }) => ({
    photos: [...photos.filter(photo => photo.id === photoId), ...photos.filter(photo => photo.id !== photoId)],
  }));
