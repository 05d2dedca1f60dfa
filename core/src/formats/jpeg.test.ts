import sharp from 'sharp';
import { withoutMetadata } from './jpeg';

test('drops EXIF and XMP and keeps every pixel', async () => {
  const tagged = await sharp({ create: { width: 40, height: 30, channels: 3, background: '#4a6741' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 0/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .jpeg()
    .toBuffer();
  expect(Object.keys(await sharp(tagged).metadata())).toEqual(expect.arrayContaining(['exif', 'xmp']));

  const clean = sharp(Buffer.from(withoutMetadata(new Uint8Array(tagged))));
  const { exif, xmp } = await clean.metadata();
  expect([exif, xmp]).toEqual([undefined, undefined]);
  expect(await clean.raw().toBuffer()).toEqual(await sharp(tagged).raw().toBuffer());
});
