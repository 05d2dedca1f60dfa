import { signedInBrowser } from '../../../test/consoleBrowser';
import { parkDraft, plainImage, trailDraft } from '../../../test/drafts';
import { GUIDE_JSON } from '../../../test/gisFiles';
import { hillFile } from '../../../test/terrain';
import { startTestServer } from '../../../test/testServer';
import { editContent, findContent, listContent, readGuide } from '../../modules/content';
import { packBuildStatus, storedElevation } from '../../modules/packs';
import { listWeather } from '../../modules/weather';
import { readChanges } from '../changeLog';
import { ENTITIES } from '../entities';

jest.setTimeout(60_000);

const NOW = '2027-07-01T16:00:30.000Z';
const MARKUP = `</textarea><script>'"&`;
let server, browser, db;
beforeEach(async () => {
  server = await startTestServer({ now: Date.parse(NOW) });
  db = server.context.db;
  await editContent(server.context, async edit => {
    await edit.setGuide(JSON.parse(GUIDE_JSON));
    await edit.put('parks', [
      parkDraft('a', {
        name: { en: `Park ${MARKUP}` },
        timeZone: 'America/Chicago',
        activities: ['hiking', 'camping'],
      }),
    ]);
  });
  browser = await signedInBrowser(server);
});
afterEach(() => server.close());

const picture = async (colour = 'green') => ({ 'view.png': await plainImage(40, 30, colour).png().toBuffer() });

test('the list of every trail follows additions, renames, deletions and its parks', async () => {
  const edit = work => editContent(server.context, work);
  const listed = async (query = '') =>
    [...(await browser.get(`/trails?q=${query}`)).html.matchAll(/<strong>(Trail .*?)<\/strong>/g)].map(
      ([, name]) => name,
    );
  await edit(content =>
    content.put(
      'trails',
      ['10', '9', '2'].map(id => trailDraft(id, 'a')),
    ),
  );
  expect(await listed()).toEqual(['Trail 2', 'Trail 9', 'Trail 10']);
  await edit(async content => {
    await content.put('trails', [trailDraft('2', 'a', { name: 'Trail 20' }), trailDraft('1', 'a')]);
    await content.remove('trails', ['9']);
    await content.put('parks', [parkDraft('a', { name: { en: 'Cañón' } })]);
  });
  expect(await listed('canon')).toEqual(['Trail 1', 'Trail 10', 'Trail 20']);
  expect(await listed('unpublished')).toEqual([]);
  await edit(content => content.setPublished('parks', ['a'], false));
  expect(await listed('unpublished+20')).toEqual(['Trail 20']);
});

test.each([
  ['parks', { name: `Zed ${MARKUP}`, lat: '39', lng: '-76' }, 'summary'],
  ['photos', { kind: 'park_map', caption: `Zed ${MARKUP}` }, 'credit'],
  ['trails', { name: `Zed ${MARKUP}`, kind: 'trail', path: '40, -77\n40.001, -77' }, 'blaze'],
  ['facilities', { name: 'Zed', type: 'water', lat: '40', lng: '-77' }, 'name'],
  ['advisories', { title: `Zed ${MARKUP}`, severity: 'info' }, 'body_es'],
  ['news', { title: `Zed ${MARKUP}` }, 'body'],
  ['events', { title: `Zed ${MARKUP}`, starts_at: '2027-07-04' }, 'place'],
  ['weather', { temp_c: '-3', condition: 'Zed', wind_kph: '5' }, 'condition'],
])(
  '%s are added, found, edited, unpublished and deleted, all in the log and all as text',
  async (section, fields, column) => {
    const { store } = ENTITIES.find(entity => entity.section === section)!;
    const files = section === 'photos' ? await picture() : undefined;
    expect((await browser.fill(`/${section}/new`, { park_id: 'a', ...fields }, files)).status).toBe(303);
    const [{ record_id: id }] = await readChanges(db, { limit: 1 });
    const base = `/${section}/${id}`;

    expect((await browser.fill(`${base}/edit`, { [column]: `Zed edited ${MARKUP}` })).status).toBe(303);
    const pages = [
      await browser.get(`/${section}?q=ZÉD`),
      await browser.get(`${base}/edit`),
      await browser.get(`${base}/delete`),
      await browser.get('/log'),
    ];
    expect(pages[0].html).toContain(`${base}/edit`);
    expect(pages[3].text).toContain(`Zed edited ${MARKUP}`);
    for (const { status, html } of pages) expect([status, html.includes('<script>')]).toEqual([200, false]);
    expect((await browser.get(`/${section}?q=zed+elsewhere`)).text).toContain('Nothing matches');

    await browser.press(`${base}/unpublish`);
    await browser.fill(`${base}/edit`);
    expect(await store.find(db, id)).toMatchObject({ visible: false });
    await browser.press(`${base}/publish`);
    expect(await store.find(db, id)).toMatchObject({ visible: true });
    await browser.fill(`${base}/delete`);
    expect(await store.find(db, id)).toBeNull();
    const log = await readChanges(db, { limit: 9 });
    expect(log.map(({ action }) => action)).toEqual(['deleted', 'published', 'unpublished', 'edited', 'added']);
    expect(log[0].editor).toBe('Ranger (ranger@parks.example)');
  },
);

test("times are typed and shown in the park's zone, and all-day events stay plain dates", async () => {
  await browser.fill('/events/new', { park_id: 'a', title: 'Owls', starts_at: '2027-07-04\n20:00' });
  const [{ id, startsAt }] = await listContent(db, 'events');
  expect(startsAt).toBe('2027-07-05T01:00:00.000Z');
  expect((await browser.get('/events')).text).toContain('Jul 4, 2027, 8:00 PM CDT');
  await browser.fill(`/events/${id}/edit`, { all_day: 'yes' });
  expect(await findContent(db, 'events', id)).toMatchObject({ startsAt: '2027-07-04', endsAt: '2027-07-04' });
  expect((await browser.fill(`/events/${id}/edit`, { ends_at: '2027-07-03' })).text).toContain('Is before the start');
});

test('saving a form unchanged changes nothing', async () => {
  const trail = trailDraft('t', 'a', {
    geometry: {
      type: 'LineString',
      coordinates: [
        [-77, 40, 5],
        [-77, 40.001, 9],
      ],
    },
    climbM: 4,
  });
  await editContent(server.context, edit => edit.put('trails', [trail]));
  await browser.fill('/closures/new', { park_id: 'a', closed_trails: 't', severity: 'warning' });
  const [closure] = await listContent(db, 'advisories');
  expect(closure).toMatchObject({ startsAt: NOW, title: { en: 'Closed: Trail t' }, closedTrailIds: ['t'] });

  const before = (await server.app.inject('/sync')).json();
  for (const path of ['parks/a', 'trails/t', `advisories/${closure.id}`])
    expect((await browser.fill(`/${path}/edit`)).status).toBe(303);
  expect((await server.app.inject('/sync')).json()).toEqual(before);
});

test('of two editors who save at once one is refused, and a deleted record does not come back', async () => {
  const other = await signedInBrowser(server, 'Warden');
  const [mine, theirs] = [await browser.get('/parks/a/edit'), await other.get('/parks/a/edit')];
  const replies = await Promise.all([browser.submit(mine, { town: 'Mine' }), other.submit(theirs, { town: 'Theirs' })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([303, 409]);

  await other.fill('/parks/a/delete');
  const refused = await browser.submit(mine, { policy: 'Long and careful' });
  expect([refused.status, refused.text.includes('Long and careful')]).toEqual([409, true]);
  expect(await listContent(db, 'parks')).toEqual([]);
});

test('a new photo of a park is no conflict for someone editing its text', async () => {
  const form = await browser.get('/parks/a/edit');
  await browser.fill('/photos/new', { park_id: 'a', kind: 'photo' }, await picture());
  await browser.submit(form, { town: 'Mill' });
  expect(await findContent(db, 'parks', 'a')).toMatchObject({ town: 'Mill', photoIds: [expect.any(String)] });
});

test('one bad picture refuses the whole upload by name, and a park left with no photo gets a cover', async () => {
  const fields = { park_id: 'a', kind: 'photo', credit: 'Staff' };
  const refused = await browser.fill('/photos/new', fields, { ...(await picture()), 'notes.jpg': 'text' });
  expect([
    refused.text.includes('“notes.jpg”: The file is not a JPEG'),
    refused.html.includes('value="Staff"'),
  ]).toEqual([true, true]);
  expect(await listContent(db, 'photos')).toEqual([]);

  await browser.fill('/photos/new', fields, await picture());
  await browser.fill(`/photos/${(await listContent(db, 'photos'))[0].id}/delete`);
  expect(await listContent(db, 'photos')).toMatchObject([{ kind: 'illustration' }]);
});

test('an upload past its limit is refused', async () => {
  const refused = await browser.fill('/news/new', { title: 'A' }, { 'huge.jpg': Buffer.alloc(30_000_001) });
  expect([refused.status, refused.text.includes('limit of 30 MB')]).toEqual([413, true]);
});

test('weather is never from the future, and an unpublished reading is not served', async () => {
  const reading = { park_id: 'a', temp_c: '20', condition: 'Clear', wind_kph: '0' };
  expect((await browser.fill('/weather/new', { ...reading, fetched_at: '2027-07-02' })).text).toContain(
    'Must not be in the future',
  );
  await browser.fill('/weather/new', reading);
  expect(await listWeather(db)).toMatchObject([{ condition: 'clear', fetchedAt: NOW }]);
  await browser.press('/weather/a/unpublish');
  expect(await listWeather(db)).toEqual([]);
});

async function build(fields = {}, files = {}) {
  const reply = await browser.fill('/packs/new', { park_id: 'a', ...fields }, files);
  while ((await packBuildStatus(server.context, 'a'))?.state === 'building')
    await new Promise(resolve => setTimeout(resolve, 50));
  return reply;
}

test('heights said to be in feet stay so through later builds, until they are corrected', async () => {
  const plainM = async () => (await storedElevation(server.context, 'a'))!.heightAt(40, -77);
  await build({ unit: 'feet' }, { 'plain.tif': hillFile(() => 100, { reachM: 100 }) });
  await build();
  expect(await plainM()).toBeCloseTo(30.48, 1);
  await build({ unit: 'meters' });
  expect(await plainM()).toBeCloseTo(100, 1);
});

test('each build raises the version, and a failed one says why and keeps the last', async () => {
  await build();
  await build();
  expect((await browser.get('/packs/a/build')).text).toContain('Version 2');
  expect((await build({}, { 'hills.tif': 'text' })).text).toContain('is not a GeoTIFF');

  const geometry = {
    type: 'LineString',
    coordinates: [
      [-78.5, 39],
      [-75.5, 41],
    ],
  };
  await editContent(server.context, edit => edit.put('trails', [trailDraft('long', 'a', { geometry } as never)]));
  await build();
  expect((await browser.get('/packs/a/build')).text).toMatch(/over the limit of 300 MB.*split the park.*Version 2/);
  await browser.fill('/packs/a/delete');
  expect((await server.app.inject('/packs/a')).statusCode).toBe(404);
});

test("the guide's settings are checked and saved", async () => {
  const towns = [{ name: 'Alder', lat: 40, lng: -77 }];
  await editContent(server.context, edit => edit.setGuide({ ...JSON.parse(GUIDE_JSON), towns }));
  expect((await browser.fill('/settings', { emergencyNumber: 'call us' })).status).toBe(400);
  await browser.fill('/settings', { name: 'Our Parks', sample: '' });
  expect(await readGuide(db)).toMatchObject({ name: 'Our Parks', sample: false, emergencyNumber: '911', towns });
});
