// Sharing a visit, receiving a file and moving to a new phone, as a visitor does them.
import { readGpx, writeGpx } from '@guide/core/formats';
import { metresBetween } from '@guide/core/geo';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from './support/app';
import type { Visitor } from './support/visitor';
import { importArchive, longestWalk, openFile, visitArchive } from './support/visits';

const SIGHTS = [{ title: 'Overlook' }, { title: 'Orchid', type: 'plant' }, { title: 'Den', privacy: 'hidden' }];

const choose = (visitor: Visitor, name: string) =>
  visitor.page.getByRole('radio', { name }).filter({ visible: true }).click();

async function share(visitor: Visitor, button: string | RegExp = /^Share$/) {
  await expect(visitor.button(/^Share$/)).toBeEnabled();
  await visitor.tap(button);
  return visitor.nextShare();
}

test('a visit builds its recap, takes a title and goes out in every form', async ({ visitor, server, page }, info) => {
  const walk = longestWalk(await server.published());
  await importArchive(visitor, (await visitArchive({ ...walk, sights: SIGHTS })).bytes);
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);
  await visitor.tap(/A day at/);
  await expect(visitor.text(walk.trailName)).toBeVisible();
  await expect(visitor.text('1 plant · 2 views')).toBeVisible();

  const title = '<script>alert(1)</script> =1+1';
  await visitor.tap('Edit title and note');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Note' }).fill('Cold and clear.');
  await visitor.tap(/^Save$/);
  await visitor.tap('Share your visit');
  await expect(visitor.text('2 of 3 included')).toBeVisible();

  for (const [shape, width, height] of [
    ['Story', 1080, 1920],
    ['Wide', 1920, 1080],
    ['Square', 1080, 1080],
  ] as const) {
    await choose(visitor, shape);
    const { text, files } = await share(visitor);
    const picture = await sharp(files[0].bytes).metadata();
    expect([picture.width, picture.height, picture.exif, picture.xmp]).toEqual([width, height, undefined, undefined]);
    expect(readGpx(String(files[1].bytes)).waypoints.map(place => place.name)).toEqual(['Overlook']);
    expect(text).toContain(`${title}\n`);
  }
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);

  const kmz = (await share(visitor, /KMZ with photos/)).files[0];
  expect(Object.keys(unzipSync(kmz.bytes))).toEqual(['doc.kml', 'photos/1.jpg', 'photos/2.jpg']);

  const html = (await share(visitor, /Web page/)).files[0];
  await info.attach('visit.html', { body: html.bytes, contentType: 'text/html' });
  const reader = await page.context().newPage();
  await reader.setContent(String(html.bytes));
  await expect(reader.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(reader.getByRole('heading', { level: 3 })).toHaveText(['1Overlook', 'Orchid']);
  expect(await reader.evaluate(() => [...document.images].map(image => image.naturalWidth))).toEqual([1200, 800, 800]);
});

test('a track from home is trimmed until the visitor says otherwise, and can wait for a connection', async ({
  visitor,
  server,
  page,
}) => {
  const walk = longestWalk(await server.published());
  const [first] = walk.points;
  const fromHome = Array.from({ length: 400 }, (_, i) => ({
    ...first,
    lat: first.lat - (400 - i) * 0.0005,
    t: first.t! - (400 - i) * 5000,
  }));
  const points = [...fromHome, ...walk.points];
  const { bytes, track } = await visitArchive({ ...walk, points });
  await importArchive(visitor, bytes);
  await visitor.open(`/app/Share?kind=track&id=${track.id}`);
  const startOf = (gpx: Buffer) => readGpx(String(gpx)).tracks[0].points[0];

  const trimmed = await share(visitor);
  expect(trimmed.files.map(file => file.name)).toEqual(['Morning-hike.jpg', 'Morning-hike.gpx']);
  expect(metresBetween(startOf(trimmed.files[1].bytes), points[0])).toBeGreaterThan(200);

  await visitor.setOffline(true);
  await page.getByRole('checkbox', { name: /Hide where the track starts/ }).click();
  await expect(visitor.text(/may lead to your door/)).toBeVisible();
  await visitor.tap(/^Share$/);
  await expect(page.getByRole('dialog', { name: 'Needs connection' })).toBeVisible();
  await visitor.tap('Share later');
  await expect(visitor.text(/Kept in My Trips/)).toBeVisible();
  await visitor.setOffline(false);
  await visitor.open('/');
  await visitor.tap('Ready to share: Morning hike');
  expect(metresBetween(startOf((await visitor.nextShare()).files[1].bytes), points[0])).toBeLessThan(1);
  await expect(visitor.text(/Ready to share/)).toBeHidden();
});

test("a friend's GPX is previewed, kept once and followed, and a broken one names its fault", async ({
  visitor,
  server,
}) => {
  const { points } = longestWalk(await server.published());
  const gpx = Buffer.from(writeGpx({ tracks: [{ name: 'Ana’s loop', points }] }));
  await openFile(visitor, 'cut.gpx', gpx.subarray(0, 900));
  await expect(visitor.text(/The file ends too early/)).toBeVisible();

  await openFile(visitor, 'loop.gpx', gpx);
  await expect(visitor.text('Ana’s loop')).toBeVisible();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);
  await visitor.tap('Keep in My Trips');
  await expect(visitor.page).toHaveURL(/app\/Track\?/);

  await visitor.moveTo(points[0]);
  await openFile(visitor, 'loop.gpx', gpx);
  await expect(visitor.text('This is already in My Trips.')).toBeVisible();
  await visitor.tap(/Follow/);
  await expect(visitor.page).toHaveURL(/app\/Map/);
  await expect(visitor.text(/Ana’s loop/)).toBeVisible();
});

test('everything moves to a new phone, in Spanish', async ({ visitor, server, anotherVisitor }) => {
  await importArchive(
    visitor,
    (await visitArchive({ ...longestWalk(await server.published()), sights: SIGHTS, tripName: 'Fall weekend' })).bytes,
  );
  await visitor.tap('Import and export');
  await visitor.tap(/Export everything/);
  await expect(visitor.text(/This personal archive is complete/)).toBeVisible();
  await visitor.tap(/^Export$/);
  const [archive] = (await visitor.nextShare()).files;

  const fresh = await anotherVisitor({ locale: 'es-US' });
  await importArchive(fresh, archive.bytes);
  await fresh.tap(/Fall weekend.*3 fotos/);
  for (const { title } of SIGHTS) await expect(fresh.button(new RegExp(title))).toBeVisible();
});

test('a position and a link say where, and the link opens the same screen', async ({
  visitor,
  server,
  anotherVisitor,
}) => {
  const content = await server.published();
  const { points, parkId, trailName } = longestWalk(content);
  const park = content.parks.find(({ id }) => id === parkId)!;
  const here = points[points.length >> 1];
  await visitor.moveTo(here);
  await visitor.open(`/park/${parkId}`);
  await expect(visitor.text(trailName)).toBeVisible();
  await visitor.tap(/^Share/);
  const link = (await visitor.nextShare()).text!.split('\n')[1];
  const friend = await anotherVisitor();
  await friend.open(link.replace(server.url, ''));
  await expect(friend.text(park.name.en)).toBeVisible();

  await visitor.tab('Map');
  await visitor.tap(/^Share/);
  const coordinates = `${here.lat.toFixed(5)},${here.lng.toFixed(5)}`;
  expect((await visitor.nextShare()).text!.split('\n')).toEqual([
    expect.stringContaining(`My location: ${coordinates} (±8 m), `),
    `In ${park.name.en} (Sample park) · On ${trailName}`,
    `https://maps.google.com/?q=${coordinates}`,
  ]);
});

test('with no signal a picture has terrain from a saved pack, and a chart without one', async ({ visitor, server }) => {
  const walk = longestWalk(await server.published());
  const { bytes, track } = await visitArchive(walk);
  await importArchive(visitor, bytes);

  async function mapLightnessOffline() {
    await visitor.setOffline(true);
    await visitor.open(`/app/Share?kind=track&id=${track.id}`);
    await visitor.tap(/^Share$/);
    await visitor.tap('Open anyway');
    const [picture] = (await visitor.nextShare()).files;
    await visitor.setOffline(false);
    const map = await sharp(picture.bytes).extract({ left: 0, top: 0, width: 1080, height: 500 }).toBuffer();
    return (await sharp(map).stats()).channels[1].mean;
  }

  expect(await mapLightnessOffline()).toBeLessThan(110);
  await visitor.open(`/park/${walk.parkId}`);
  await visitor.tap(/^Download maps/);
  await expect(visitor.text('Maps saved')).toBeVisible({ timeout: 90_000 });
  expect(await mapLightnessOffline()).toBeGreaterThan(170);
});
