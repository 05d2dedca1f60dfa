import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { signedInBrowser } from '../../../test/consoleBrowser';
import { parkDraft } from '../../../test/drafts';
import { geoJson, GUIDE_JSON, lineFeature, step } from '../../../test/gisFiles';
import { startTestServer } from '../../../test/testServer';
import { editContent, findContent, listContent } from '../../modules/content';
import { packBuildStatus } from '../../modules/packs';

jest.setTimeout(120_000);

let server, browser, db;
beforeEach(async () => {
  server = await startTestServer();
  db = server.context.db;
  await editContent(server.context, async edit => {
    await edit.setGuide(JSON.parse(GUIDE_JSON));
    await edit.put('parks', [parkDraft('a', { town: 'Mill' })]);
  });
  browser = await signedInBrowser(server);
});
afterEach(() => server.close());

async function preview(name, bytes, choices = {}) {
  const { headers } = await browser.fill('/import', {}, { [name]: bytes });
  const page = await browser.fill(headers.location, choices);
  return { ...page, apply: (changes = {}) => browser.submit(page, { ...choices, ...changes, intent: 'apply' }) };
}

const keepOnly = (attribute, ...values) => ({
  where: attribute,
  where_of: attribute,
  where_values: values.map(value => `=${value}`).join('\n'),
});
const line = (name, TYPE, n) => lineFeature({ name, TYPE }, step(0, n * 9), step(10, n * 9));
const TRAILS = { target: 'trails', park_id: 'a', ...keepOnly('TYPE', 'Trail', '') };

test('a layer is previewed, applied, and then updated rather than duplicated', async () => {
  const first = await preview(
    'a.geojson',
    geoJson(line('Oak', 'Trail', 0), line('Elm', null, 1), line('Main', 'Road', 2)),
    TRAILS,
  );
  expect(first.text).toContain('2 added 0 changed 0 unchanged 1 skipped 0 removed');
  expect(await listContent(db, 'trails')).toEqual([]);
  await first.apply();
  const oak = (await listContent(db, 'trails')).find(({ name }) => name === 'Oak')!;
  await browser.fill(`/trails/${oak.id}/edit`, { difficulty: 'hard' });

  const second = await preview('b.geojson', geoJson(line('Old Oak', 'Trail', 0), line('Ash', 'Trail', 3)), {
    ...TRAILS,
    replace: 'yes',
  });
  expect(second.text).toContain('1 added 1 changed 0 unchanged 0 skipped 1 removed');
  await second.apply();
  expect(await listContent(db, 'trails')).toHaveLength(2);
  expect(await findContent(db, 'trails', oak.id)).toMatchObject({ name: 'Old Oak', difficulty: 'hard' });
  expect((await browser.get('/log')).text).toContain('b.geojson as trails of Park a: 1 added, 1 changed, 1 removed');
});

test('water that is imported again is compared with what the park has', async () => {
  const [brook, creek, river] = [0, 1, 2].map(n => line('', 'Stream', n));
  const water = { target: 'water', park_id: 'a' };
  await (await preview('a.geojson', geoJson(brook, creek), water)).apply();
  await built('a');
  expect((await preview('a.geojson', geoJson(brook, creek), water)).text).toContain('0 added 0 changed 2 unchanged');
  expect((await preview('b.geojson', geoJson(creek, river), water)).text).toContain(
    '1 added 0 changed 1 unchanged 0 skipped 1 removed',
  );
});

test('only what was previewed can be applied', async () => {
  const shown = await preview('a.geojson', geoJson(line('Oak', 'Trail', 0)), TRAILS);
  expect((await shown.apply({ target: 'roads' })).status).toBe(409);
  expect(await listContent(db, 'trails')).toEqual([]);
});

test('a table of parks updates by name, leaves other columns be, and furnishes new parks', async () => {
  const file = 'Sitio;Lat;Lon;Region\nPARK A;40;-77;North\nLong Bay;39,5;-76;East';
  expect((await preview('parks.csv', file)).text).toContain('Choose where “Name” comes from');
  const shown = await preview('parks.csv', file, { column_name: 'Sitio' });
  expect(shown.text).toContain('1 added 1 changed');
  await shown.apply();
  expect(await listContent(db, 'parks')).toMatchObject([
    { id: 'a', region: 'North', town: 'Mill' },
    { id: 'long-bay', lat: 39.5, mapPackId: 'long-bay', photoIds: [expect.any(String)] },
  ]);
  expect((await preview('parks.csv', file, { column_name: 'Sitio' })).text).toContain('0 added 0 changed 2 unchanged');
});

test("an agency's own ids find parks by name, and tell namesakes apart", async () => {
  const file = 'id,name,lat,lng\nK-1,Park a,40,-77\nK-2,Twin Lake,39,-76\nK-3,Twin Lake,38,-76';
  await (await preview('parks.csv', file)).apply();
  expect((await listContent(db, 'parks')).map(({ id }) => id).sort()).toEqual(['K-2', 'K-3', 'a']);
  expect((await preview('parks.csv', file)).text).toContain('0 added 0 changed 3 unchanged');
});

test('one bad row stops a whole table of facilities', async () => {
  const good = 'park,type,name,lat,lng\nPark a,Parking Lot,North,40,-77\na,campsite,12,40.001,-77';
  const bad = await preview('sites.csv', `${good}\na,water,,-77,40`, { target: 'facilities' });
  expect(bad.text).toContain('“sites.csv”: row 4, lat: Latitude -77, longitude 40 looks swapped');
  expect((await bad.apply()).status).toBe(409);
  await (await preview('sites.csv', good, { target: 'facilities' })).apply();
  expect((await listContent(db, 'facilities')).map(({ type }) => type).sort()).toEqual(['campsite', 'parking']);
});

test('an unreadable file is refused at once, by name', async () => {
  const refused = await browser.fill('/import', {}, { 'trails.kml': '<kml><Folder></kml>' });
  expect([refused.status, refused.text.includes('“trails.kml”: is not valid XML')]).toEqual([400, true]);
});

const DATA = process.env.GUIDE_TEST_DATA;
const withData = DATA ? test : test.skip;
const gisFile = name => readFileSync(join(DATA!, 'gis', name));

async function built(parkId) {
  while ((await packBuildStatus(server.context, parkId))?.state === 'building')
    await new Promise(resolve => setTimeout(resolve, 100));
  expect(await packBuildStatus(server.context, parkId)).toMatchObject({ state: 'done' });
}

withData.each([
  ['boulder-trails.zip', 40.05, -105.3, { target: 'trails' }, 332],
  ['east-bay-trails.zip', 37.8, -122, { target: 'trails' }, 184],
  ['montgomery-parks.zip', 39.13, -77.2, { target: 'boundary' }, 800],
  ['green-ridge-campsites.geojson', 39.64, -78.47, { target: 'facilities', type: 'campsite' }, 101],
])('%s is imported whole, and again with no change', async (name, lat, lng, choices, count) => {
  await editContent(server.context, edit => edit.put('parks', [parkDraft('a', { lat, lng })]));
  const first = await preview(name, gisFile(name), { ...choices, park_id: 'a' });
  expect(first.text).toContain(`Takes ${count} of the file’s ${count}`);
  expect((await first.apply()).status).toBe(303);
  expect((await preview(name, gisFile(name), { ...choices, park_id: 'a' })).text).toContain(' 0 added 0 changed');
});

withData('Muddy Branch becomes a park with terrain, whose earlier trails gain heights', async () => {
  const park_id = 'muddy-branch';
  await browser.fill('/parks/new', { name: 'Muddy Branch', lat: '39.085', lng: '-77.265' });
  for (const choices of [
    { target: 'trails', ...keepOnly('highway', 'path', 'footway', 'steps') },
    { target: 'roads', ...keepOnly('highway', 'service', 'unclassified', 'tertiary', 'secondary') },
    { target: 'facilities', from_typeFrom: 'amenity', ...keepOnly('amenity', 'parking', 'toilets') },
    { target: 'facilities', from_typeFrom: 'highway', ...keepOnly('highway', 'trailhead') },
  ]) {
    const shown = await preview('osm.geojson', gisFile('muddy-branch.geojson'), {
      ...choices,
      park_id,
      from_id: '@id',
    });
    expect((await shown.apply()).status).toBe(303);
  }
  await browser.fill('/packs/new', { park_id }, { 'hills.tif': gisFile('montgomery-30m.tif') });
  await built(park_id);

  const trails = await listContent(db, 'trails');
  const heights = trails.flatMap(({ geometry }) => geometry.coordinates.map(position => position[2]!));
  expect(trails).toHaveLength(42);
  expect([Math.min(...heights) > 40, Math.max(...heights) < 140]).toEqual([true, true]);
  expect(new Set((await listContent(db, 'facilities')).map(({ type }) => type))).toEqual(
    new Set(['parking', 'restroom', 'trailhead']),
  );
  expect((await server.app.inject(`/packs/${park_id}/elevation`)).statusCode).toBe(200);
});
