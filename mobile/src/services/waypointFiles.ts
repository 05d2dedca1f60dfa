// Where waypoint photos lie under the app's file root, which moves with every iOS update.
import { observable } from './observable';

export const waypointFolder = (waypointId: string) => `photos/${waypointId}`;
export const waypointPhotoPath = (waypointId: string, photoId: string) =>
  `${waypointFolder(waypointId)}/${photoId}.jpg`;
export const waypointThumbPath = (waypointId: string, photoId: string) =>
  `${waypointFolder(waypointId)}/${photoId}-thumb.jpg`;

/** Photos whose files came after their waypoints did, from a backup or an archive. */
export const latePhotos = observable<Partial<Record<string, true>>>({});
export const noteLatePhoto = (photoId: string) => latePhotos.set({ ...latePhotos.get(), [photoId]: true });
