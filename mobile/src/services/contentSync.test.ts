// The phone's copy of the content, against the real server.
import { launchWithNoScreen } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useSmallGuide } from '../../test/smallGuide';

jest.mock('../generated/snapshot.json', () => ({
  guide: { name: 'Bundled guide', timeZone: 'UTC' },
  takenAt: '2020-01-01T00:00:00Z',
  parks: ['alder', 'since-sold'].map(id => ({ id, name: { en: 'Old name' } })),
  photos: [],
  covers: {},
}));

const server = useSmallGuide();
const HOUR_MS = 3_600_000;
/** Enough text for three pages. */
const NEWS = Array.from({ length: 600 }, (_, n) => `n${n},2020-01-01T00:00:00Z,Story ${n},${'x'.repeat(4000)}`);

const sync = () => require('./contentSync');
const catalog = () => require('./catalog').catalog.get();
const parkIds = () =>
  catalog()
    .parks.map(({ id }) => id)
    .sort();
const syncRequests = () => phone.state.requests.splice(0).filter(request => request.startsWith('GET /sync'));

function dropPage(number: number) {
  let count = 0;
  phone.state.intercept = (_method, path) => (path.startsWith('/sync') && ++count === number ? 'drop' : undefined);
}

async function restart() {
  await phone.kill();
  await launchWithNoScreen();
  await require('./launch').openStorage();
}

jest.setTimeout(120_000);
beforeAll(() => server.publish({ news: NEWS }));
beforeEach(() => phone.reset().then(restart));

test('a first sync cut halfway carries on after a restart', async () => {
  expect(parkIds()).toEqual(['alder', 'since-sold']);
  dropPage(2);
  expect(await sync().syncContent()).toBe(false);
  const [, dropped] = syncRequests();
  expect(sync().syncCursor.get().syncedAt).toBe(Date.parse('2020-01-01'));

  await restart();
  expect(await sync().syncContent()).toBe(true);
  expect(syncRequests()).toEqual([dropped, expect.any(String)]);
  expect(parkIds()).toEqual(['alder', 'birch']);
  expect(catalog().news).toHaveLength(NEWS.length);
  expect(require('./catalog').guideInfo.get().name).toBe('Small guide');
});

test("the server's parks replace the bundled ones before any page of the first sync has come", async () => {
  dropPage(1);
  expect(await sync().syncContent()).toBe(false);
  expect(catalog().parks.map(park => park.name.en)).not.toContain('Old name');
  await restart();
  expect(parkIds()).toEqual(['alder', 'birch']);
  expect(require('./catalog').guideInfo.get().name).toBe('Small guide');
});

test('a new epoch replaces everything, and the guide is never empty on the way', async () => {
  await sync().syncContent();
  // What a phone holds if it synced changes that the server then lost to a restore.
  await sync().syncCursor.set({ epoch: 'lost', since: '2099-01-01T00:00:00.000Z', replacing: false, syncedAt: 1 }, [
    ["UPDATE content SET epoch = 'lost'"],
    ...require('../db/contentTable').putContent({ parks: [{ id: 'lost-park' }] }, 'lost'),
  ]);
  dropPage(3);
  expect(await sync().syncContent()).toBe(false);
  await restart();
  expect(catalog().news).toHaveLength(NEWS.length);
  expect(await sync().syncContent()).toBe(true);
  expect([parkIds(), catalog().news.length]).toEqual([['alder', 'birch'], NEWS.length]);
});

test("a full disk or a campground's sign-in page changes nothing, and the next try recovers", async () => {
  phone.fillDisk();
  expect(await sync().syncContent()).toBe(false);
  phone.freeDisk();
  phone.state.intercept = () => 200;
  expect(await sync().syncContent()).toBe(false);
  expect(parkIds()).toEqual(['alder', 'since-sold']);
  phone.state.intercept = null;
  await sync().syncContentIfDue();
  expect(catalog().news).toHaveLength(NEWS.length);
});

test('in the background it syncs at most every six hours, and brings edits and deletions', async () => {
  await sync().syncContent();
  await server.publish({ parks: ['alder,Alder Bottoms,40,-77,', 'birch,Birch Knob,40.5,-77,'], news: NEWS.slice(1) });
  await restart();
  syncRequests();
  phone.sleep(5.9 * HOUR_MS);
  await phone.backgroundRefresh();
  expect(syncRequests()).toEqual([]);

  phone.sleep(0.1 * HOUR_MS);
  await phone.backgroundRefresh();
  await phone.backgroundRefresh();
  expect(syncRequests()).toHaveLength(1);
  expect(require('./catalog').findPark('alder').name.en).toBe('Alder Bottoms');
  expect(catalog().news).toHaveLength(NEWS.length - 1);
});
