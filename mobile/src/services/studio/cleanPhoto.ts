// Makes the copy of a photo that the app keeps and shares.
import { files } from '../../device/files';
import { t } from '../../i18n';
import { runInStudio, UnreadablePhotoError } from './studio';

const PHOTO_LONG_SIDE = 2048;
const THUMB_LONG_SIDE = 480;
const SOURCE_MB_MAX = 60;

/**
 * Writes an upright JPEG with no metadata, and its thumbnail. Both appear or neither does, and the source is left alone.
 * Throws UnreadablePhotoError and DiskFullError.
 */
export async function cleanPhoto(sourcePath: string, to: { photoPath: string; thumbPath: string }) {
  if ((await files.size(sourcePath)) > SOURCE_MB_MAX * 1e6) {
    throw new UnreadablePhotoError(t('sharing.errors.photoTooLarge', { limit: SOURCE_MB_MAX }));
  }
  const longSides = [PHOTO_LONG_SIDE, THUMB_LONG_SIDE];
  const [photo, thumb] = await runInStudio({ kind: 'resize', path: sourcePath, longSides });
  await files.writeBase64(to.thumbPath, thumb.base64);
  try {
    await files.writeBase64(to.photoPath, photo.base64);
  } catch (error) {
    await files.remove(to.thumbPath);
    throw error;
  }
  return { width: photo.width, height: photo.height };
}

/** For a photo that is already clean, whose own bytes are kept. */
export async function writeThumbnail(photoPath: string, thumbPath: string): Promise<void> {
  const [thumb] = await runInStudio({ kind: 'resize', path: photoPath, longSides: [THUMB_LONG_SIDE] });
  await files.writeBase64(thumbPath, thumb.base64);
}
