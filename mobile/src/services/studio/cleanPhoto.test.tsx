import { readFileSync } from 'node:fs';
import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import sharp from 'sharp';
import { phone } from '../../../test/phone';
import { StudioHost } from '../../components/sharing/StudioHost';
import { files } from '../../device/files';
import { appStore } from '../../store/appStore';
import { cleanPhoto } from './cleanPhoto';

jest.setTimeout(60_000);
const to = { photoPath: 'photos/a/1.jpg', thumbPath: 'photos/a/1-thumb.jpg' };
const read = path => sharp(readFileSync(phone.pathOf(path))).metadata();

beforeEach(async () => {
  await files.ready();
  await files.remove('photos');
  const sideways = sharp({ create: { width: 3000, height: 1500, channels: 3, background: '#4a6741' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 0/1 0/1' } });
  await files.writeBytes('tmp/original', await sideways.jpeg().toBuffer());
  render(
    <Provider store={appStore}>
      <StudioHost />
    </Provider>,
  );
});

test('makes an upright, bounded copy and a thumbnail, with no metadata', async () => {
  expect(await cleanPhoto('tmp/original', to)).toEqual({ width: 1024, height: 2048 });
  const copies = await Promise.all([to.photoPath, to.thumbPath].map(read));
  expect(copies.map(({ width, height, exif, xmp }) => [width, height, exif, xmp])).toEqual([
    [1024, 2048, undefined, undefined],
    [240, 480, undefined, undefined],
  ]);
});

test('finishes after the system kills the page in mid job', async () => {
  await cleanPhoto('tmp/original', to);
  phone.page('studio')!.crash(true);
  const cleaning = cleanPhoto('tmp/original', to);
  await phone.settle();
  phone.page('studio')!.crash();
  expect(await cleaning).toEqual({ width: 1024, height: 2048 });
});

test('names a file that is no picture, and keeps it', async () => {
  await files.writeText('tmp/original', 'not a photo');
  await expect(cleanPhoto('tmp/original', to)).rejects.toThrow('This photo cannot be read here');
  expect([await files.exists('tmp/original'), await files.list('photos/a')]).toEqual([true, []]);
});

test('a full disk leaves neither copy', async () => {
  await cleanPhoto('tmp/original', to);
  const thumbBytes = await files.size(to.thumbPath);
  await files.remove('photos');
  phone.fillDisk(thumbBytes + 100);
  await expect(cleanPhoto('tmp/original', to)).rejects.toMatchObject({ name: 'DiskFullError' });
  phone.freeDisk();
  expect(await files.list('photos/a')).toEqual([]);
});
