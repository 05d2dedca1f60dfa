// Photos as cameras write them, and readers that share no code with the app.
import sharp from 'sharp';

const sexagesimal = (degrees: number) => `0/1 0/1 ${Math.round(Math.abs(degrees) * 3_600_000)}/1000`;

/** 400×300 as stored, red on the left and blue on the right. */
export async function cameraPhoto({ name = 'photo.jpg', place = null, takenMs = null, orientation = 1 } = {}) {
  const red = { create: { width: 200, height: 300, channels: 3, background: 'red' } } as const;
  const stamp = takenMs && new Date(takenMs).toISOString().slice(0, 19).replace(/-/g, ':').replace('T', ' ');
  const bytes = await sharp(red)
    .extend({ right: 200, background: 'blue' })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Make: 'Test camera' },
      ...(stamp && { IFD2: { DateTimeOriginal: stamp, OffsetTimeOriginal: '+00:00' } }),
      ...(place && {
        IFD3: {
          GPSLatitudeRef: place.lat < 0 ? 'S' : 'N',
          GPSLatitude: sexagesimal(place.lat),
          GPSLongitudeRef: place.lng < 0 ? 'W' : 'E',
          GPSLongitude: sexagesimal(place.lng),
        },
      }),
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/"><lat>${place?.lat}</lat></x:xmpmeta>`)
    .jpeg()
    .toBuffer();
  return { name, bytes };
}

/** The segments of a JPEG that hold anything but the picture, its density and its colour profile. */
export function metadataIn(jpeg: Buffer): string[] {
  if (jpeg.readUInt16BE(0) !== 0xffd8) throw new Error('Not a JPEG');
  const found = [];
  for (let at = 2; jpeg[at + 1] !== 0xda; at += 2 + jpeg.readUInt16BE(at + 2)) {
    const label = jpeg.toString('latin1', at + 4, at + 8);
    if (jpeg[at + 1] >= 0xe0 && label !== 'JFIF' && label !== 'ICC_') found.push(label);
  }
  return found;
}

/** How far a copy's stored pixels are from the original as it is meant to be seen, from 0 to 255. */
export async function differenceFromUpright(copy: Buffer, original: Buffer): Promise<number> {
  const small = image => image.resize(16, 16, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const [a, b] = await Promise.all([small(sharp(copy)), small(sharp(original).autoOrient())]);
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}
