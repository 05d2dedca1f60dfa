import {
  addTrack,
  addWaypoint,
  app,
  newAccount,
  onPhone,
  onServer,
  PASSWORD,
  signInAs,
  startBackup,
  useLossyLine,
} from '../../../test/accounts';
import { phone } from '../../../test/phone';
import { useServer } from '../../../test/server';

const server = useServer();
const line = useLossyLine();
let ana;

const trackNames = ({ tracks }) => tracks.map(track => track.name).sort();
const session = () => require('./session').accountSession();
async function restart() {
  await phone.kill();
  await startBackup();
  await app().backUp();
}

beforeEach(async () => {
  await phone.reset();
  await startBackup();
  ana = await newAccount(server);
});

test('with no account, nothing of the visitor’s is sent', async () => {
  await addTrack();
  await app().toggleFavourite('heron-lake');
  await phone.wait(60_000);
  await app().backUp();
  expect(phone.state.requests).toEqual([]);
});

test('lost refresh replies, a server that is down and requests at once sign nobody out', async () => {
  await signInAs(ana);
  line.losesReply = (_method, path) => path === '/auth/refresh';
  await restart();
  line.losesReply = () => false;
  phone.state.intercept = () => 503;
  await restart();

  phone.state.intercept = null;
  phone.state.requests = [];
  const users = await Promise.all([1, 2, 3].map(() => session().call('GET', '/account')));
  expect(users.map(user => user.id)).toEqual([ana.id, ana.id, ana.id]);
  expect(phone.state.requests.filter(request => request.includes('refresh'))).toHaveLength(1);
});

test('a lapsed access token is replaced without the caller noticing', async () => {
  await signInAs(ana);
  const answers = [401];
  phone.state.intercept = () => answers.pop();
  expect((await session().call('GET', '/account')).id).toBe(ana.id);
  expect(phone.state.requests.slice(-3)).toEqual(['GET /account', 'POST /auth/refresh', 'GET /account']);
});

test('items and favourites from before the sign-in go up only once the visitor agrees', async () => {
  await addTrack('Someone’s');
  await app().toggleFavourite('heron-lake');
  expect(await signInAs(ana, null)).toBe('Add 2 items to your account?');
  expect(await onServer(ana)).toMatchObject({ tracks: [], favourites: [] });
  await app().endSignIn('remove');
  expect(await onPhone()).toMatchObject({ tracks: [{ userId: null }], favourites: ['heron-lake'] });

  await signInAs(ana, 'yes');
  expect(await onServer(ana)).toMatchObject({ tracks: [{ name: 'Someone’s' }], favourites: ['heron-lake'] });
});

test('on a shared phone, what one user left waiting never goes to the next', async () => {
  await signInAs(ana);
  const [doomed] = [await addTrack('Doomed'), await addTrack('Backed up')];
  await app().toggleFavourite('heron-lake');
  await app().backUp();
  await phone.goOffline();
  await addTrack('Waiting');
  await app().trackRecords.remove(doomed.id);
  const anasSession = session();
  await app().endSignIn('remove');
  expect(await onPhone()).toMatchObject({ tracks: [{ name: 'Waiting' }], favourites: [] });

  await phone.goOnline();
  const bo = await newAccount(server, 'Bo');
  phone.state.requests = [];
  expect(await signInAs(bo, 'yes')).toBeUndefined();
  await expect(anasSession.call('GET', '/account')).rejects.toThrow('Sign in first');
  expect(phone.state.requests.filter(request => /^(PUT|DELETE)/.test(request))).toEqual([]);

  await app().endSignIn('remove');
  await signInAs(ana);
  expect(trackNames(await onServer(ana))).toEqual(['Backed up', 'Waiting']);
  expect(await onPhone()).toEqual(await onServer(ana));
});

test('a sign-out with no signal reaches the server after a restart', async () => {
  await signInAs(ana);
  const [refreshToken] = phone.state.keychain.values();
  const refreshStatus = async () => (await server.call('POST', '/auth/refresh', { body: { refreshToken } })).status;
  await phone.goOffline();
  await app().endSignIn('keep');
  await restart();
  expect([app().signedInUser.get(), await refreshStatus()]).toEqual([null, 200]);
  await phone.goOnline();
  expect([phone.state.keychain.size, await refreshStatus()]).toEqual([0, 401]);
});

test('a sign-in that the server ends keeps every item', async () => {
  await signInAs(ana);
  await addTrack();
  await app().backUp();
  const recovery = { ...ana.credentials, recoveryCode: ana.recoveryCode };
  await server.call('POST', '/auth/recover', { body: recovery });
  await app().backUp();
  expect([app().signedInUser.get(), app().lapsedEmail.get()]).toEqual([null, ana.credentials.email]);
  expect(trackNames(await onPhone())).toEqual(['Morning hike']);
});

test('deleting the account takes words written about its visits while signed out, and no others', async () => {
  await addWaypoint('Anonymous', { createdAt: '2027-01-10T15:00:00.000Z' });
  for (const day of ['09', '10']) await app().editVisit(`2027-01-${day}_heron`, { note: day });
  await signInAs(ana, null);
  await addTrack();
  await app().deleteAccount(PASSWORD, false);
  expect((await onPhone()).recaps).toMatchObject([{ note: '10' }]);
});

test.each([false, true])('deleting the account, keeping a copy: %s', async keep => {
  await addTrack('Anonymous');
  await signInAs(ana, null);
  await addWaypoint();
  await app().toggleFavourite('heron-lake');
  await require('../journal/visitEdits').editVisit('2020-01-01_heron', { note: 'Private' });
  await expect(app().deleteAccount('wrong password', keep)).rejects.toThrow('403');
  await app().deleteAccount(PASSWORD, keep);

  expect((await ana.call('GET', '/account')).status).toBe(401);
  expect(await onPhone()).toMatchObject({
    tracks: [{ name: 'Anonymous' }],
    waypoints: keep ? [{ userId: null, synced: false }] : [],
    photos: { length: keep ? 2 : 0 },
    favourites: keep ? ['heron-lake'] : [],
  });
  const stored = JSON.stringify([
    ...(await require('../../db/preferencesTable').readPreferences()),
    app().recapRecords.get(),
  ]);
  expect([ana.id, ana.credentials.email, 'Private'].map(trace => stored.includes(trace))).toEqual([false, false, keep]);
});
