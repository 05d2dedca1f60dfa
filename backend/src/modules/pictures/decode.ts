// Checks an uploaded image by decoding it, and makes a clean copy.
import { GuideError } from '../../errors';

export const PICTURE_BYTES_MAX = 30_000_000;
export const PICTURE_PIXELS_MAX = 100_000_000;

/** Loaded on first use, which keeps start-up short and an idle server small. */
export async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}

const unreadable = (message: string) => new GuideError(400, 'bad_picture', message, 'photo');
const tooLarge = (message: string) => new GuideError(413, 'payload_too_large', message, 'photo');
export const pictureTooLarge = () => tooLarge(`The picture is over ${PICTURE_BYTES_MAX / 1e6} MB`);

/** An upright sRGB JPEG with no metadata, at most `sideMax` pixels on its longer side. */
export async function cleanPicture(bytes: Uint8Array, sideMax = 4096) {
  if (bytes.length > PICTURE_BYTES_MAX) throw pictureTooLarge();
  if (bytes.length === 0) throw unreadable('The picture is an empty file');
  const sharp = await loadSharp();
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const header = await image.metadata().catch(() => null);
  if (header?.compression === 'hevc') throw unreadable('HEIC pictures cannot be read. Export it as JPEG');
  if (!header || !['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'].includes(header.format)) {
    throw unreadable('The file is not a JPEG, PNG, WebP, GIF, TIFF or AVIF picture');
  }
  if (header.width * header.height > PICTURE_PIXELS_MAX) {
    throw tooLarge(`The picture is over ${PICTURE_PIXELS_MAX / 1e6} megapixels`);
  }
  const { data, info } = await image
    .autoOrient()
    .resize(sideMax, sideMax, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Printed maps come as PNG or TIFF, and their thin coloured lines need full chroma.
    .jpeg({ quality: 88, chromaSubsampling: header.format === 'jpeg' ? '4:2:0' : '4:4:4' })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(unreadable('The picture is damaged or cut short')));
  return { jpeg: data, width: info.width, height: info.height };
}
