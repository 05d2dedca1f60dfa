import { existsSync, readdirSync } from 'node:fs';
import { phone } from '../../../test/phone';
import { aWaypoint, openPhone, saveOuting } from './test/outing';

const note = { title: 'Walk', files: [{ name: 'walk.gpx', mimeType: 'application/gpx+xml', text: 'x'.repeat(5000) }] };
const app = () => ({
  ...require('./shareOut'),
  ...require('./shareWaypoint'),
  ...require('./sharePosition'),
  ...require('./waitingShares'),
  ...require('../prompts'),
  ...require('../records'),
});
const leftovers = () =>
  ['tmp', 'outgoing'].map(phone.pathOf).flatMap(folder => (existsSync(folder) ? readdirSync(folder) : []));

async function start() {
  await openPhone();
  await require('../connection').followConnection();
  await app().watchWaitingShares();
}

async function answering(key, sharing) {
  await phone.settle();
  const question = app().openQuestion.get();
  expect([question.title, ...question.options.map(option => option.label)]).toEqual([
    'Needs connection',
    'Share later',
    'Open anyway',
  ]);
  question.answer(key);
  return sharing;
}

beforeEach(async () => {
  await phone.reset();
  await start();
});

test('cancelling is not success, and neither leaves a file behind', async () => {
  expect(await app().shareOut(note)).toBe('shared');
  phone.state.cancelsSheets = true;
  expect(await app().shareOut(note)).toBe('cancelled');
  expect(leftovers()).toEqual([]);
});

test('a full disk shares no part of a file', async () => {
  phone.fillDisk(1000);
  await expect(app().shareOut(note)).rejects.toMatchObject({ name: 'DiskFullError' });
  expect([phone.state.shares, leftovers()]).toEqual([[], []]);
});

test('offline, the sheet opens only on Open anyway', async () => {
  await phone.goOffline();
  expect(await answering(null, app().shareOut(note))).toBe('cancelled');
  expect(phone.state.shares).toEqual([]);
  expect(await answering('now', app().shareOut(note))).toBe('shared');
});

test('a share put off survives an update of the app, and a cancelled sheet', async () => {
  await phone.goOffline();
  expect(await answering('later', app().shareOut(note))).toBe('later');
  await phone.update();
  await start();
  const send = () => app().sendWaitingShare(app().waitingShares.get()[0]);
  phone.state.cancelsSheets = true;
  await send();
  phone.state.cancelsSheets = false;
  await send();
  expect(String(phone.state.shares.at(-1)!.files[0].bytes)).toBe(note.files[0].text);
  expect([app().waitingShares.get(), leftovers()]).toEqual([[], []]);
});

test.each([
  ['hidden', id => app().waypointRecords.update(id, { privacy: 'hidden' })],
  ['deleted', id => app().waypointRecords.remove(id)],
  [
    'without the photo',
    id => require('../waypoints/photoEdits').removePhoto(id, app().waypointRecords.find(id).photos[0].id),
  ],
])('a waiting share is dropped once its waypoint is %s', async (_, change) => {
  const [waypoint] = (await saveOuting()).waypoints;
  await phone.goOffline();
  await answering('later', app().shareWaypoint(waypoint));
  await change(waypoint.id);
  await phone.settle();
  expect([app().waitingShares.get(), leftovers()]).toEqual([[], []]);
});

const lastMay = (n: number, more) => aWaypoint(n, { lat: 40.002, createdAt: '2026-05-01T15:00:00.000Z', ...more });

test.each([
  ['a view beside it is hidden', lastMay(7, { privacy: 'hidden' }), 0],
  ['a plant is added beside it', lastMay(9, { type: 'plant' }), 0],
  ['a plant is added far away', lastMay(9, { type: 'plant', lat: 40.09 }), 1],
  ['a plant that it avoids is renamed', lastMay(8, { type: 'plant', title: 'Orchid' }), 1],
])('a waiting track is dropped only if it could now show a private place: %s', async (_, change, left) => {
  const { track } = await saveOuting({ waypoints: [] });
  await app().waypointRecords.saveAll([lastMay(7, {}), lastMay(8, { type: 'plant' })]);
  const subject = require('./subjects').trackSubject(track, []);
  const { sources } = await require('./draft').draftShare(subject, { limit: 'exact', trimEnds: true, leftOutIds: [] });
  await phone.goOffline();
  await answering('later', app().shareOut({ ...note, sources }));
  await app().waypointRecords.save(change);
  await phone.settle();
  expect(app().waitingShares.get()).toHaveLength(left);
});

test('a waiting plan is dropped once a waypoint among its stops is hidden', async () => {
  const [{ id }] = (await saveOuting()).waypoints;
  const trip = { name: 'Weekend', booking: { campsite: '' }, parkIds: [], stops: [{ kind: 'waypoint', refId: id }] };
  await phone.goOffline();
  await answering('later', require('../trips/planOutlets').sharePlanGpx(trip, []));
  expect(app().waitingShares.get()).toHaveLength(1);
  await app().waypointRecords.update(id, { privacy: 'hidden' });
  await phone.settle();
  expect(app().waitingShares.get()).toEqual([]);
});

test.each([
  [
    {},
    /^Sight 1\nView · Heron Lake · Ridge · January 9, 2027\n40.00223,-77.00045\nhttps:\/\/maps.google.com\/\?q=40.00223,-77.00045$/,
  ],
  [{ type: 'plant' }, /^Sight 1\nPlant · Heron Lake · January 9, 2027\nhttp\S+\/park\/heron$/],
  [{ parkId: null }, /^Sight 1\nView · January 9, 2027$/],
])('the caption of %j says only what it may', (more, caption) => {
  expect(app().waypointCaption(aWaypoint(1, { trailName: 'Ridge', ...more }))).toMatch(caption);
});

describe('sharing a position', () => {
  const place = { lat: 40.05432, lng: -77.01234, acc: 8 };

  test('waits for a fix, and in Spanish keeps the decimal point and the link last', async () => {
    await require('../settings').chosenLanguage.set('es');
    const sharing = app().sharePosition();
    await phone.settle();
    await phone.moveTo(place);
    await sharing;
    expect(phone.state.shares[0].text).toMatch(
      /^Mi ubicación: 40.05432,-77.01234 \(±8 m\), .+\d:\d\d.*\nEn Heron Lake\nhttps:\/\/maps.google.com\/\?q=40.05432,-77.01234$/,
    );
    expect(phone.locationWatch()).toBeNull();
  });

  test('says so when all it has is an old fix', async () => {
    require('../whereabouts').reportFix({ ...place, t: Date.now() - 600_000 });
    const sharing = app().sharePosition();
    await phone.wait(9000);
    await sharing;
    expect(phone.state.shares[0].text).toMatch(/^My last known location, 10 min ago: 40.05432,-77.01234/);
  });
});
