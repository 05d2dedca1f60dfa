// Smaller copies of a photo. Drawing one on a canvas turns it upright and leaves its metadata behind.
import type { EncodedPicture } from '../../src/services/studio/studioProtocol';
import { paintJpeg } from './surface';

export async function resizePhoto(photo: HTMLImageElement, longSides: number[]): Promise<EncodedPicture[]> {
  const { naturalWidth, naturalHeight } = photo;
  const copies: EncodedPicture[] = [];
  for (const longSide of longSides) {
    const scale = Math.min(1, longSide / Math.max(naturalWidth, naturalHeight));
    const width = Math.max(1, Math.round(naturalWidth * scale));
    const height = Math.max(1, Math.round(naturalHeight * scale));
    copies.push(await paintJpeg(width, height, pen => pen.drawImage(photo, 0, 0, width, height)));
  }
  return copies;
}
