// Photos through the browser's file chooser, which opens the camera on a phone.
import type { Camera, PhotoChoice } from './camera.types';
import { chooseFiles } from './fileDialogs.web';

async function choose(limit: number, attributes: Record<string, string>): Promise<PhotoChoice> {
  const photos = (await chooseFiles({ accept: 'image/*', ...attributes })).slice(0, limit);
  return photos.length > 0 ? { outcome: 'picked', photos } : { outcome: 'cancelled' };
}

export const camera: Camera = {
  takePhoto: () => choose(1, { capture: 'environment' }),
  pickPhotos: limit => choose(limit, limit > 1 ? { multiple: '' } : {}),
  strandedPhoto: async () => null,
};
