// Adding, removing and reordering the photos of a draft or a saved waypoint.
import { WAYPOINT_PHOTOS_MAX } from '@guide/core/model';
import { camera } from '../../device/camera';
import { files } from '../../device/files';
import { t } from '../../i18n';
import { toast } from '../prompts';
import { waypointPhotoPath, waypointThumbPath } from '../waypointFiles';
import { takeFirstPhoto } from './capture';
import {
  addDraft,
  blankDraft,
  developDraft,
  draftOrSaved,
  editDraftOrSaved,
  findDraft,
  hasPhotos,
  keepOriginal,
  saveDraft,
} from './drafts';
import { takeFromLibrary } from './library';

export type PhotoSource = 'camera' | 'library';

export async function addPhotos(id: string, source: PhotoSource): Promise<void> {
  const draft = findDraft(id);
  const first = draft?.purpose === 'review' && !hasPhotos(draft) ? draft : undefined;
  const room = WAYPOINT_PHOTOS_MAX - (draftOrSaved(id)?.photos.length ?? 0) - (draft?.originals.length ?? 0);
  if (room <= 0) return toast(t('waypoints.photos.full', { limit: WAYPOINT_PHOTOS_MAX }));

  const choice =
    source === 'library'
      ? await camera.pickPhotos(room)
      : first
        ? { outcome: await takeFirstPhoto(first) }
        : await camera.takePhoto();
  if (source === 'camera' && (choice.outcome === 'denied' || choice.outcome === 'unavailable')) {
    toast(t(`waypoints.camera.${choice.outcome}`));
    return addPhotos(id, 'library');
  }
  if (!('photos' in choice)) return;

  if (!draft) await addDraft(blankDraft('extra', id));
  for (const [index, photo] of choice.photos.entries())
    await (first && index === 0 ? takeFromLibrary(first, photo) : keepOriginal(id, photo));
  try {
    await developDraft(id);
  } finally {
    // The photos that could be read are kept even if another could not.
    if (findDraft(id)?.purpose === 'extra') await saveDraft(id);
  }
}

export async function removePhoto(id: string, photoId: string): Promise<void> {
  await editDraftOrSaved(id, ({ photos }) => ({ photos: photos.filter(photo => photo.id !== photoId) }));
  await Promise.all([files.remove(waypointPhotoPath(id, photoId)), files.remove(waypointThumbPath(id, photoId))]);
}

export const makeMainPhoto = (id: string, photoId: string) =>
  editDraftOrSaved(id, ({ photos }) => ({
    photos: [...photos.filter(photo => photo.id === photoId), ...photos.filter(photo => photo.id !== photoId)],
  }));
