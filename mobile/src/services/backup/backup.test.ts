import { editsByVisit } from '@guide/core/visit';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import {
  addPhoto,
  addTrack,
  addTrip,
  addWaypoint,
  app,
  newAccount,
  onPhone,
  onServer,
  photoFiles,
  secondPhone,
  signInAs,
  startBackup,
  useLossyLine,
} from '../../../test/accounts';
import { phone } from '../../../test/phone';
import { useServer } from '../../../test/server';
import { aWaypoint, steps } from '../sharing/test/outing';

const server = useServer();
const line = useLossyLine();
let ana;

const sent = (pattern: RegExp) => phone.state.requests.filter(request => pattern.test(request));
async function restart(how: 'kill' | 'update' = 'kill') {
  await phone[how]();
  await startBackup();
}

beforeEach(async () => {
  await phone.reset();
  await startBackup();
  await signInAs((ana = await newAccount(server)));
});

test('everything goes up by itself, and comes back whole on a second phone', async () => {
  const twelveHours = steps(0, 43_199).map(point => ({ ...point, lng: -77.12345678901234 }));
  await addTrack('All day', twelveHours);
  const { id, photos } = await addWaypoint();
  await addTrip();
  await app().toggleFavourite('heron-lake');
  await phone.wait(2000);
  await app().inBackupTurn(async () => undefined);
  const first = await onPhone();
  expect([first.tracks[0].points.length, first.photos.length, first.favourites]).toEqual([43_200, 2, ['heron-lake']]);
  expect(await onServer(ana)).toEqual(first);

  await secondPhone()();
  await signInAs(ana);
  expect(await onPhone()).toEqual(first);
  expect(readFileSync(phone.pathOf(app().waypointPhotoPath(id, photos[0].id)))).toEqual(
    (await ana.call('GET', `/waypoints/${id}/photo`)).body,
  );
}, 120_000);

test('a photo taken before an update moved the app still uploads', async () => {
  await phone.goOffline();
  const { id } = await addWaypoint();
  await restart('update');
  await phone.goOnline();
  await app().backUp();
  expect((await ana.call('GET', `/waypoints/${id}/photo`)).status).toBe(200);
  expect(app().waypointRecords.find(id).synced).toBe(true);
});

test('a waypoint is not backed up until its photo is, and retries wait longer each time', async () => {
  phone.state.intercept = (_method, path) => (path.includes('/photos/') ? 503 : undefined);
  const { id } = await addWaypoint();
  await app().backUp();
  for (let seconds = 0; seconds < 120; seconds += 5) await phone.wait(5000);
  expect(app().waypointRecords.find(id).synced).toBe(false);
  expect(sent(/^POST .*photos/).length).toBeGreaterThanOrEqual(3);
  expect(sent(/^POST .*photos/).length).toBeLessThanOrEqual(6);

  phone.state.intercept = null;
  await phone.wait(300_000);
  await app().inBackupTurn(async () => undefined);
  expect(app().waypointRecords.find(id).synced).toBe(true);
});

test('deleted while its upload is on the way, it is gone everywhere, though a second phone sends it again', async () => {
  const swap = secondPhone();
  const { id } = await addWaypoint();
  await app().backUp();
  await swap();
  await signInAs(ana);
  await phone.goOffline();
  await app().waypointRecords.update(id, { title: 'Edited late' });
  await swap();

  let release;
  phone.state.intercept = method => (method === 'PUT' ? new Promise(resolve => (release = resolve)) : undefined);
  await app().waypointRecords.update(id, { title: 'In flight' });
  await phone.goOnline();
  await app().waypointRecords.remove(id);
  phone.state.intercept = method => (method === 'DELETE' ? 'drop' : undefined);
  release();
  await app().backUp();
  expect((await onServer(ana)).waypoints).toMatchObject([{ title: 'In flight' }]);
  expect(await onPhone()).toMatchObject({ waypoints: [], photos: [] });
  await restart();
  phone.state.intercept = null;
  for (let times = 0; times < 2; times++) await app().backUp();
  expect(await onPhone()).toMatchObject({ waypoints: [], photos: [] });

  // With no pull to warn it, the second phone really does send its edit.
  phone.state.intercept = (_method, path) => (path.startsWith('/waypoints?') ? 503 : undefined);
  phone.state.requests = [];
  await swap();
  await app().backUp();
  expect(sent(/^PUT/)).toEqual([`PUT /waypoints/${id}`]);
  expect(await onPhone()).toMatchObject({ waypoints: [], photos: [] });
  expect((await onServer(ana)).waypoints).toEqual([]);
  expect((await ana.call('GET', `/waypoints/${id}/photo`)).status).toBe(404);
});

test('a phone that has fetched 10 of 200 deletes nothing, and ends with all 200', async () => {
  const put = (n: number) =>
    (id => ana.call('PUT', `/waypoints/${id}`, aWaypoint(n, { id, photos: [] })))(randomUUID());
  for (let n = 0; n < 10; n++) await put(n);
  await app().backUp();
  await app().endSignIn('keep');
  for (let n = 10; n < 200; n++) await put(n);
  expect(app().waypointRecords.get()).toHaveLength(10);
  await signInAs(ana);
  expect(sent(/^DELETE/)).toEqual([]);
  expect((await onServer(ana)).waypoints).toHaveLength(200);
  expect(await onPhone()).toEqual(await onServer(ana));
}, 60_000);

test('refused and failing items keep nothing else waiting', async () => {
  await phone.goOffline();
  const unreadable = await addWaypoint('Unreadable');
  writeFileSync(phone.pathOf(app().waypointPhotoPath(unreadable.id, unreadable.photos[0].id)), 'no picture');
  const invalid = await addTrip();
  await app().tripRecords.update(invalid.id, { name: '' });
  const cutOff = [await addTrack(), await addTrack(), await addTrack()];
  const good = await addWaypoint('Good');
  phone.state.intercept = (_method, path) => (cutOff.some(({ id }) => path.includes(id)) ? 'drop' : undefined);
  await phone.goOnline();
  for (let times = 0; times < 3; times++) await app().backUp();

  const records = app().allRecords.flatMap(kind => kind.get());
  expect(records.filter(record => record.synced).map(record => record.id)).toEqual([good.id]);
  expect(Object.keys(require('./push').refusedRecords.get()).sort()).toEqual([unreadable.id, invalid.id].sort());
  expect(sent(new RegExp(`^PUT .*${invalid.id}`))).toHaveLength(1);
});

test('a photo that will not download holds back nothing else, and arrives later', async () => {
  const [stuck] = [await addWaypoint('Stuck'), await addWaypoint('Fine')];
  await app().backUp();
  await secondPhone()();
  phone.state.intercept = (_method, path) => (path.includes(`${stuck.id}/photos`) ? 503 : undefined);
  await signInAs(ana);
  expect([app().waypointRecords.get().length, photoFiles().length]).toEqual([2, 2]);
  await restart();
  phone.state.intercept = null;
  await app().backUp();
  expect(await onPhone()).toEqual(await onServer(ana));
});

test('a later edit elsewhere wins, but does not cost a photo added here', async () => {
  const { id, photos } = await addWaypoint();
  await app().backUp();
  await phone.goOffline();
  const added = await addPhoto(id);
  const mine = await app().waypointRecords.update(id, { photos: [...photos, added] });
  await ana.call('PUT', `/waypoints/${id}`, {
    ...mine,
    title: 'Renamed',
    photos: [],
    removedPhotoIds: [photos[0].id],
    revision: mine.revision + 5,
  });
  await phone.goOnline();
  await app().backUp();
  expect((await onServer(ana)).waypoints).toMatchObject([{ title: 'Renamed', uploadedPhotoIds: [added.id] }]);
  expect(await onPhone()).toEqual(await onServer(ana));
});

test('a later retitling here neither costs a photo added elsewhere nor opens a place hidden there', async () => {
  const { id, photos } = await addWaypoint();
  await app().backUp();
  const swap = secondPhone();
  await swap();
  await signInAs(ana);
  await app().waypointRecords.update(id, { photos: [...photos, await addPhoto(id)], privacy: 'hidden' });
  await app().backUp();
  await phone.goOffline();
  await swap();
  await app().waypointRecords.update(id, { title: 'Renamed' });
  await phone.goOnline();
  await app().backUp();
  const held = await onServer(ana);
  expect(held).toMatchObject({ waypoints: [{ title: 'Renamed', privacy: 'hidden' }], photos: { length: 4 } });
  expect(await onPhone()).toEqual(held);
});

test('a recap’s words reach a new phone, and leave the backup with the visit’s last record', async () => {
  const made = [await addTrack(), await addWaypoint()];
  const words = { title: 'First snow', note: 'Cold.', leftOutIds: [made[1].photos[0].id] };
  await Promise.all(
    Object.entries(words).map(([name, value]) => app().editVisit('2027-01-09_heron', { [name]: value })),
  );
  await app().backUp();
  await secondPhone()();
  await signInAs(ana);
  expect(editsByVisit(app().recapRecords.get())).toEqual({ '2027-01-09_heron': words });
  await app().trackRecords.remove(made[0].id);
  await app().backUp();
  expect((await onServer(ana)).recaps).toMatchObject([words]);
  await app().waypointRecords.remove(made[1].id);
  await app().backUp();
  expect((await onServer(ana)).recaps).toEqual([]);
});

test.each([
  ['a later edit in the backup', 'editVisit', { title: null, note: 'February' }],
  ['another phone’s undated words', 'addVisitEdits', { title: 'January', note: 'February' }],
])('an archive’s words do not override %s', async (_, how, kept) => {
  const visitId = '2027-01-09_heron';
  const february = { title: null, note: 'February', leftOutIds: [] };
  await (how === 'editVisit' ? app().editVisit(visitId, february) : app().addVisitEdits({ [visitId]: february }));
  await app().backUp();
  await secondPhone()();
  await app().addVisitEdits({ [visitId]: { title: 'January', note: '', leftOutIds: [] } });
  await signInAs(ana, 'yes');
  expect(editsByVisit(app().recapRecords.get())[visitId]).toMatchObject(kept);
  await app().editVisit(visitId, { leftOutIds: [] });
  expect(editsByVisit(app().recapRecords.get())[visitId]).toMatchObject(kept);
});

test('deleting a trip’s plan passes its visit’s words to the first day, and its choice of photos to each', async () => {
  const trip = await addTrip();
  await addWaypoint('Saturday', { tripId: trip.id });
  const sunday = await addWaypoint('Sunday', { tripId: trip.id, createdAt: '2027-01-10T15:00:00.000Z' });
  const words = { title: 'First snow', note: 'Cold.', leftOutIds: [sunday.photos[0].id] };
  await app().editVisit(trip.id, words);
  const deleting = require('../trips/tripEdits').deleteTrip(trip, () => {});
  await phone.settle();
  app().openQuestion.get().answer('yes');
  await deleting;
  expect(editsByVisit(app().recapRecords.get())).toEqual({
    '2027-01-09_heron': words,
    '2027-01-10_heron': { ...words, title: null, note: '' },
  });
});

test('a favourite removed after its addition lost its reply stays removed, and another phone’s is kept', async () => {
  line.losesReply = method => method === 'PATCH';
  await app().toggleFavourite('heron-lake');
  await app().backUp();
  await app().toggleFavourite('heron-lake');
  line.losesReply = () => false;
  await ana.call('PATCH', '/account', { addFavourites: ['otter-point'] });
  await app().backUp();
  expect([(await onPhone()).favourites, (await onServer(ana)).favourites]).toEqual([['otter-point'], ['otter-point']]);
});

test('a background refresh with no screen sends what is waiting', async () => {
  await phone.goOffline();
  await addWaypoint();
  await phone.kill();
  Object.assign(phone.state, { online: true, foreground: false });
  await require('../../../test/launchApp').launchWithNoScreen();
  await phone.backgroundRefresh();
  await app().inBackupTurn(async () => undefined);
  expect((await onServer(ana)).photos).toHaveLength(2);
});
