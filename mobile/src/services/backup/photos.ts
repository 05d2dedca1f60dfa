// Carries a waypoint's photos to and from the server.
import type { Waypoint } from '@guide/core/model';
import { DownloadStatusError } from '../../device/errors';
import { files } from '../../device/files';
import { newId } from '../../device/newId';
import type { AccountSession } from '../account/session';
import { waypointRecords } from '../records';
import { writeThumbnail } from '../studio/cleanPhoto';
import { noteLatePhoto, waypointPhotoPath, waypointThumbPath } from '../waypointFiles';
import { SLOW_TRANSFER } from './round';

/** The phone keeps the server's list too, which says what is left to upload. */
export type HeldWaypoint = Waypoint & { uploadedPhotoIds?: string[] };

const addressOf = (waypointId: string, photoId: string) => `/waypoints/${waypointId}/photos/${photoId}`;

/** The ids of photos that this phone has and the server lacks. */
export async function photosToUpload({ id, photos, uploadedPhotoIds = [] }: HeldWaypoint): Promise<string[]> {
  const waiting: string[] = [];
  for (const photo of photos) {
    if (!uploadedPhotoIds.includes(photo.id) && (await files.exists(waypointPhotoPath(id, photo.id))))
      waiting.push(photo.id);
  }
  return waiting;
}

export async function postWaypointPhoto(session: AccountSession, waypointId: string, photoId: string): Promise<void> {
  const form = new FormData();
  form.append('photo', await files.formPart(waypointPhotoPath(waypointId, photoId), 'image/jpeg'));
  // Without the header, axios labels the form as URL-encoded, which Android refuses to send.
  const headers = { 'Content-Type': 'multipart/form-data' };
  await session.call('POST', addressOf(waypointId, photoId), form, { ...SLOW_TRANSFER, headers });
}

/** Fetches those that the phone lacks. A photo takes its place last, so one that is there has its thumbnail. */
export async function downloadPhotos(session: AccountSession, { id, uploadedPhotoIds = [] }: HeldWaypoint) {
  for (const photoId of uploadedPhotoIds) {
    if (await files.exists(waypointPhotoPath(id, photoId))) continue;
    const scratch = `tmp/${newId()}.jpg`;
    try {
      await session.download(addressOf(id, photoId), scratch);
      await writeThumbnail(scratch, waypointThumbPath(id, photoId));
      await files.move(scratch, waypointPhotoPath(id, photoId));
      if (waypointRecords.find(id)) noteLatePhoto(photoId);
    } catch (error) {
      const removedMeanwhile = error instanceof DownloadStatusError && error.status === 404;
      if (!removedMeanwhile) throw error;
    } finally {
      await files.remove(scratch);
    }
  }
}

export async function removeDroppedPhotos(before: Waypoint, after: Waypoint): Promise<void> {
  for (const { id } of before.photos.filter(photo => !after.photos.some(kept => kept.id === photo.id))) {
    await Promise.all([waypointPhotoPath, waypointThumbPath].map(pathOf => files.remove(pathOf(before.id, id))));
  }
}
