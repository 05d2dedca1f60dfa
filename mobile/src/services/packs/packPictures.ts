// A saved park keeps its photos and printed maps too, at the size that the gallery shows.
import { DownloadStatusError } from '../../device/errors';
import { catalog } from '../catalog';
import { connection } from '../connection';
import { savedPicturePath, savePicture } from '../pictureCache';
import { savedPacks } from './savedPacks';

const WIDTH = 1600;
/** The server does not say a picture's size ahead, so totals count each as this much. */
const PICTURE_BYTES = 150_000;

export const unsavedPictures = (parkId: string): string[] =>
  catalog
    .get()
    .photos.filter(photo => photo.parkId === parkId && !savedPicturePath(photo.url, WIDTH))
    .map(({ url }) => url);

export const unsavedPictureBytes = (parkId: string): number => unsavedPictures(parkId).length * PICTURE_BYTES;

export async function savePackPicture(url: string): Promise<void> {
  try {
    await savePicture(url, WIDTH);
  } catch (error) {
    // A picture withdrawn since the last sync is no reason to go without the map.
    if (!(error instanceof DownloadStatusError && error.status === 404)) throw error;
  }
}

/** Saves the pictures that saved parks have gained since their download. It never spends mobile data unasked. */
export async function topUpPictures(): Promise<void> {
  for (const url of savedPacks.get().flatMap(({ parkId }) => unsavedPictures(parkId))) {
    const { online, cellular } = connection.get();
    if (!online || cellular) return;
    await savePackPicture(url);
  }
}
