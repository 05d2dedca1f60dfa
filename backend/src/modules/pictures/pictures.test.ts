import { DAY_MS } from '@guide/core/time';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { parkDraft, plainImage } from '../../../test/drafts';
import { startTestServer } from '../../../test/testServer';
import { reserveFiles } from '../../storage';
import { doChores } from '../../upkeep';
import { editContent } from '../content';
import { storePicture } from '.';

let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

const store = async image => storePicture(server.context, await image.toBuffer());

test('a picture is stored once, upright, and served at each width that it can fill', async () => {
  const image = plainImage(1600, 1200, 'red').withMetadata({ orientation: 6 }).jpeg();
  const picture = await store(image);
  expect(await store(image)).toEqual(picture);
  expect(await server.context.files.list('')).toHaveLength(1);
  expect(picture).toMatchObject({ width: 1200, height: 1600 });
  expect(thumbHashToAverageRGBA(Buffer.from(picture.thumbhash, 'base64')).r).toBeGreaterThan(0.9);
  for (const [query, format, width] of [
    ['?w=320', 'webp', 320],
    ['?w=1600', 'webp', 1200],
    ['', 'jpeg', 1200],
  ]) {
    const reply = await server.app.inject({ url: picture.url + query, headers: { 'accept-encoding': 'gzip' } });
    const served = await sharp(reply.rawPayload).metadata();
    expect([served.format, served.width, served.exif]).toEqual([format, width, undefined]);
    expect(reply.headers['cache-control']).toMatch('immutable');
  }
  expect((await server.app.inject(`${picture.url}?w=321`)).statusCode).toBe(400);
});

test.each([
  ['CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ['grey PNG', image => image.toColourspace('b-w').png()],
  ['16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['transparent WebP', image => image.ensureAlpha(0.5).webp()],
  ['TIFF', image => image.tiff()],
])('a %s is accepted', async (_, encode) => {
  const { url } = await store(encode(plainImage()));
  expect(await sharp((await server.app.inject(url)).rawPayload).metadata()).toMatchObject({
    space: 'srgb',
    width: 400,
  });
});

test('a picture that nothing uses goes after a day, and one in a draft stays', async () => {
  const [used, unused] = [await store(plainImage(40, 30, 'red').png()), await store(plainImage(40, 30, 'blue').png())];
  await editContent(server.context, async edit => {
    await edit.put('parks', [parkDraft('a')]);
    await edit.put('photos', [{ id: 'p', parkId: 'a', ...used }], { published: false });
  });
  const statuses = () => Promise.all([used, unused].map(async ({ url }) => (await server.app.inject(url)).statusCode));
  await doChores(server.context);
  expect(await statuses()).toEqual([200, 200]);
  server.advanceClock(DAY_MS + 1000);
  await doChores(server.context);
  expect(await statuses()).toEqual([200, 404]);
});

test('a second upload that failed does not take the stored picture with it', async () => {
  const { url } = await store(plainImage().png());
  await reserveFiles(server.context, `${url.slice(1)}/`);
  server.advanceClock(DAY_MS / 2);
  await doChores(server.context);
  expect((await server.app.inject(url)).statusCode).toBe(200);
});
