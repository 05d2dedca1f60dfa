import { haversineM } from '@guide/core/geo';
import { DAY_MS } from '@guide/core/time';
import { buildNetwork, routeBetween } from '@guide/core/trails';
import { join } from 'node:path';
import { loadContentFolder } from '.';
import { advisoryDraft, plainImage } from '../../../test/drafts';
import { geoJson, GUIDE_JSON, lineFeature, pointFeature, step, writeFolder } from '../../../test/gisFiles';
import { startTestServer } from '../../../test/testServer';
import { editContent, latestStamp, listContent } from '../content';
import { listWeather } from '../weather';
import { drape } from './layers/trails';
import { readContentFolder } from './readContentFolder';

jest.setTimeout(60_000);

let server;
beforeEach(async () => (server = await startTestServer({ now: Date.parse('2027-07-01T16:00:00Z') })));
afterEach(() => server.close());

const ridge = (...points) => lineFeature({ name: 'Ridge', grade: 'Strenuous', use: 'Hiking, Equestrian' }, ...points);
const SPUR = lineFeature({ name: 'Spur' }, step(10), step(10, 5));
const FOLDER = {
  'guide.json': GUIDE_JSON,
  'parks.csv': 'id,name,lat,lng,time_zone\ngap,Cedar Gap,40,-77,America/Chicago\nbay,Long Bay,39,-76',
  'gap/layers.json': JSON.stringify({
    trails: [{ file: 'map.geojson', difficulty: 'grade', uses: 'use' }],
    facilities: [{ file: 'map.geojson', typeFrom: 'use' }],
  }),
  'gap/map.geojson': geoJson(ridge(step(0), step(20)), SPUR, pointFeature({ use: 'Toilets' }, step(3))),
  'advisories.csv': 'park_id,severity,title,starts_at,ends_at,closed_trails\ngap,Warning,Washout,-1h,2027-07-04,spur',
  'events.csv': 'park_id,title,starts_at\ngap,Owl walk,+3d 20:00\nbay,Fair,2027-07-04',
  'weather.csv': 'park_id,temp_c,condition,wind_kph,fetched_at\nbay,"21,5",Clear,8,-10m',
};

const load = async (files = {}) =>
  loadContentFolder(server.context, await writeFolder(join(server.dir, 'in'), { ...FOLDER, ...files }));
const listed = kind => listContent(server.context.db, kind) as Promise<Record<string, never>[]>;
const trailNamed = async name => (await listed('trails')).filter(trail => trail.name === name);

test('a folder becomes measured, timed and linked records, with a cover and a pack for each park', async () => {
  await load();
  expect(await trailNamed('Ridge')).toMatchObject([
    { lengthM: 222.39, difficulty: 'hard', difficultyEstimated: false, uses: ['hike', 'horse'] },
  ]);
  const [spur] = await trailNamed('Spur');
  expect(spur).toMatchObject({ difficulty: 'easy', difficultyEstimated: true, uses: [], climbM: null });
  expect(await listed('facilities')).toMatchObject([{ type: 'restroom', lat: 40.0003 }]);
  expect(await listed('advisories')).toMatchObject([{ closedTrailIds: [spur.id], endsAt: '2027-07-05T05:00:00.000Z' }]);
  expect((await listed('events')).map(({ startsAt, allDay }) => [startsAt, allDay]).sort()).toEqual([
    ['2027-07-04', true],
    ['2027-07-05T01:00:00.000Z', false],
  ]);
  expect(await listWeather(server.context.db)).toMatchObject([{ tempC: 21.5, condition: 'clear' }]);
  expect(await listed('parks')).toMatchObject(
    ['bay', 'gap'].map(id => ({ id, mapPackId: id, photoIds: [expect.any(String)] })),
  );
});

test('loading again days later changes nothing, and keeps what editors did in between', async () => {
  await load();
  const [spur] = await trailNamed('Spur');
  await editContent(server.context, async edit => {
    await edit.put('trails', [{ ...spur, blaze: 'blue' }] as never);
    await edit.put('advisories', [advisoryDraft('own', { parkId: 'gap' })]);
  });
  const [stamp, weather] = [await latestStamp(server.context.db), await listWeather(server.context.db)];
  server.advanceClock(2 * DAY_MS);
  expect(await load()).toEqual({ written: 0, removed: 0 });
  expect([await latestStamp(server.context.db), await listWeather(server.context.db)]).toEqual([stamp, weather]);
});

test('an update keeps the ids of resurveyed trails, and removes what the folder dropped', async () => {
  await load();
  const [{ id }] = await trailNamed('Ridge');
  await load({
    'gap/map.geojson': geoJson(ridge(step(20, 1), step(9), step(0, 1)), pointFeature({}, step(5))),
    'advisories.csv': 'severity,title,starts_at',
    'gap/photos.csv': 'file,credit\nview.png,Staff',
    'gap/view.png': await plainImage().png().toBuffer(),
  });
  expect(await listed('trails')).toMatchObject([{ id, name: 'Ridge' }]);
  expect(await listed('advisories')).toEqual([]);
  expect((await listed('photos')).filter(({ parkId }) => parkId === 'gap')).toMatchObject([
    { kind: 'photo', credit: 'Staff' },
  ]);
});

test('a closure passes to the pieces of a trail that an update splits, and not to its spur', async () => {
  await load();
  const [{ id }] = await trailNamed('Ridge');
  await editContent(server.context, edit =>
    edit.put('advisories', [advisoryDraft('own', { parkId: 'gap', closedTrailIds: [id] })]),
  );
  const newSpur = lineFeature({ name: 'New spur' }, step(10), step(10, -5));
  await load({
    'gap/map.geojson': geoJson(
      ridge(step(0), step(10)),
      ridge(step(10), step(20)),
      SPUR,
      newSpur,
      pointFeature({}, step(5)),
    ),
  });
  const closure = (await listContent(server.context.db, 'advisories')).find(advisory => advisory.id === 'own')!;
  expect(closure.closedTrailIds.sort()).toEqual((await trailNamed('Ridge')).map(trail => trail.id));
  expect(closure.closedTrailIds).toHaveLength(2);
});

test.each([
  [
    { 'events.csv': 'park_id,title,starts_at\ngap,A,+1d\ngpa,B,+1d' },
    'events.csv: row 3, park_id: there is no park “gpa”',
  ],
  [
    { 'advisories.csv': 'park,severity,title,starts,closed trails\ngap,info,A,now,Rigde' },
    'Cedar Gap has no trail named “Rigde”',
  ],
  [{ 'parks.csv': 'id,name,lat\ngap,A,40' }, 'parks.csv: has no column for lng'],
  [
    { 'guide.json': GUIDE_JSON.replace('New_York', 'Gotham') },
    'guide.json: timeZone: “America/Gotham” is not a time zone',
  ],
  [{ 'towns.csv': 'name,lat,lng\nAlder,40,-77\nBirch,,-77' }, 'towns.csv: row 3'],
  [{ 'gap/layers.json': '{"trail": []}' }, 'gap/layers.json: trail is not a known key'],
  [{ 'gap/photos.csv': 'file\nlost.jpg' }, 'gap/photos.csv: row 2: gap/lost.jpg: is missing'],
  [{ 'gap/photos.csv': 'file\n../../outside.jpg' }, 'is outside the content folder'],
  [{ 'gap/photos.csv': 'file\nlayers.json' }, 'gap/layers.json: The file is not a JPEG'],
  [
    { 'weather.csv': 'park,temp_c,condition,wind_kph,fetched_at\nbay,1,fog,1,+2d' },
    'weather.csv: bay: fetchedAt must not be in the future',
  ],
])('a fault names its file and cause, and nothing is loaded (%#)', async (files, message) => {
  await expect(load(files)).rejects.toThrow(message);
  expect(await latestStamp(server.context.db)).toBe(0);
});

test('a line gets a height every 30 m where the grid reaches, and none beyond', () => {
  const line = drape(
    [
      [-77, 40],
      [-77, 40.002],
    ],
    { heightAt: lat => (lat <= 40.001 ? (lat - 40) * 100_000 : null) },
  );
  expect(line.map(position => position[2])).toEqual([0, 25, 50, 75, 100, undefined]);
  expect(haversineM(line[0][1], -77, line[1][1], -77)).toBeLessThanOrEqual(30);
});

const DATA = process.env.GUIDE_TEST_DATA;

(DATA ? test : test.skip)('Erving State Forest gives the figures that GDAL gives', async () => {
  const { trails: lines, facilities } = await readContentFolder(join(DATA!, 'erving'));
  const trails = lines.filter(({ kind }) => kind === 'trail');
  expect(trails).toHaveLength(225);
  expect(Math.round(trails.reduce((sum, { lengthM }) => sum + lengthM, 0))).toBe(63_457);
  expect(new Set(trails.map(({ name }) => name).filter(Boolean)).size).toBe(24);
  expect(trails.filter(({ name }) => !name)).toHaveLength(131);
  expect(facilities).toHaveLength(34);
  const route = routeBetween(buildNetwork(lines), { lat: 42.62192, lng: -72.38239 }, { lat: 42.60049, lng: -72.38758 });
  expect(route!.distanceM / 3999).toBeCloseTo(1, 2);
});
