// The phone's camera and photo picker.
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import type { Camera, PhotoChoice } from './camera.types';
import { toFileUri } from './disk';
import { toDeviceError } from './errors';
import { permissions } from './permissions';

/** Any resizing or lower quality would drop the photo's place and time. "Compatible" turns HEIC into JPEG. */
const ORIGINALS = { mediaType: 'photo', quality: 1, assetRepresentationMode: 'compatible' } as const;

const CAPTURE_PREFIX = 'rn_image_picker_lib_temp_';

function toChoice({ errorCode, errorMessage, assets = [] }: ImagePickerResponse): PhotoChoice {
  if (errorCode === 'permission') return { outcome: 'denied' };
  if (errorCode === 'camera_unavailable') return { outcome: 'unavailable' };
  if (errorCode) throw toDeviceError(errorMessage ?? 'The photo could not be read.');
  const photos = assets.flatMap(({ uri, fileName = 'photo.jpg', fileSize = null }) =>
    uri ? [{ uri, name: fileName, sizeBytes: fileSize }] : [],
  );
  return photos.length > 0 ? { outcome: 'picked', photos } : { outcome: 'cancelled' };
}

export const camera: Camera = {
  async takePhoto() {
    // The library never asks: without permission Android fails and iOS shows a black view.
    const permission = await permissions.request('camera');
    if (permission === 'granted') return toChoice(await launchCamera(ORIGINALS));
    return { outcome: permission === 'unavailable' ? 'unavailable' : 'denied' };
  },
  async pickPhotos(limit) {
    const response = await launchImageLibrary({ ...ORIGINALS, selectionLimit: limit });
    // Android's older picker ignores the limit.
    return toChoice({ ...response, assets: response.assets?.slice(0, limit) });
  },
  async strandedPhoto(sinceMs) {
    if (Platform.OS !== 'android') return null;
    // The library makes the file before it opens the camera, so an empty one is a photo never taken.
    const [newest] = (await RNFS.readDir(RNFS.CachesDirectoryPath))
      .filter(({ name, size, mtime }) => name.startsWith(CAPTURE_PREFIX) && size > 0 && Number(mtime) >= sinceMs)
      .sort((a, b) => Number(b.mtime) - Number(a.mtime));
    return newest ? { uri: toFileUri(newest.path), name: newest.name, sizeBytes: newest.size } : null;
  },
};
