import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { app, newAccount, signInAs } from '../../test/accounts';
import { launchApp, launchWithNoScreen } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useServer } from '../../test/server';
import { tap } from '../../test/taps';

const server = useServer();
const step = (n: number) => ({ lat: 40 + n / 10_000, lng: -77 });
const uploads = () => phone.state.requests.filter(request => request === 'PUT /shares').length;
const seenByBo = async () => (await bo.call('GET', `/groups/${group.id}/shares`)).body.shares;
const toggleSharing = () => tap(/Sharing my location/, 'switch');
let ana, bo, group;

/** A fix every 10 s. No timer fires, as in an Android phone's pocket. */
async function walk(first: number, last: number) {
  for (let n = first; n <= last; n++) {
    phone.sleep(10_000);
    await phone.moveTo(step(n));
  }
}

async function startRecording() {
  const started = require('../services/recorder').startRecording('hike');
  await tap('Start recording');
  await started;
}

beforeEach(async () => {
  await phone.reset();
  [ana, bo] = [await newAccount(server), await newAccount(server, 'Bo')];
  group = (await bo.call('POST', '/groups', { name: 'Family' })).body;
  await launchApp();
  await signInAs(ana);
  await tap('More', 'tab');
  await tap(/Friends/);
  await tap('Join with a code');
  fireEvent.changeText(screen.getByLabelText('Invite code'), group.inviteCode.toLowerCase());
  await tap('Join group');
  await screen.findByText('Bo · owner');
  await phone.moveTo(step(0));
}, 120_000);

test('a friend sees the sharer at once and each minute after, until the sharer stops', async () => {
  expect(await seenByBo()).toEqual([]);
  await tap('1 h', 'radio');
  await toggleSharing();
  await phone.wait(1000);
  const [first] = await seenByBo();
  expect(first).toMatchObject({ displayName: 'Ana', ...step(0), accM: 5 });
  expect((Date.parse(first.expiresAt) - Date.parse(first.updatedAt)) / 3_600_000).toBeCloseTo(1, 1);

  await tap('Home', 'tab');
  expect(screen.getByText(/Sharing your location until .* with Family/)).toBeTruthy();
  await walk(1, 13);
  expect(uploads()).toBe(3);
  expect((await seenByBo())[0]).toMatchObject({ expiresAt: first.expiresAt, lat: expect.closeTo(step(12).lat, 3) });

  await tap('Stop sharing');
  expect(await seenByBo()).toEqual([]);
  expect(screen.queryByText(/Sharing your location/)).toBeNull();
  expect(phone.locationWatch()).toBeNull();
});

test('nothing is sent from an old fix, from the background without a recording, or after the end', async () => {
  phone.sleep(45_000);
  await toggleSharing();
  await phone.wait(5000);
  expect([uploads(), screen.queryAllByText(/Waiting for GPS/).length]).toEqual([0, 1]);
  await phone.toBackground();
  await walk(1, 10);
  expect(uploads()).toBe(0);
  await phone.toForeground();
  await walk(11, 11);
  expect(uploads()).toBe(1);

  phone.sleep(4 * 3_600_000);
  await walk(12, 12);
  expect([uploads(), screen.queryByText(/Sharing your location/)]).toEqual([1, null]);
});

test('a recording keeps the position going from a pocket, and on Android with the app swiped away', async () => {
  await toggleSharing();
  await startRecording();
  await phone.toBackground();
  await walk(1, 13);
  expect(uploads()).toBe(3);
  if (Platform.OS !== 'android') return;

  await phone.kill();
  await walk(14, 20);
  await launchWithNoScreen();
  await phone.runHeadlessLocationTask();
  expect(await seenByBo()).toMatchObject([step(20)]);
});

test('stopping with no signal says until when the last position shows, and withdraws it after a restart', async () => {
  await toggleSharing();
  await phone.wait(1000);
  await phone.goOffline();
  await toggleSharing();
  await phone.kill();
  await launchApp();
  expect(await screen.findByText(/Until \d+:\d\d.* your last position stays visible/)).toBeTruthy();
  expect(await seenByBo()).toHaveLength(1);
  await phone.goOnline();
  expect([await seenByBo(), uploads(), screen.queryByText(/stays visible/)]).toEqual([[], 1, null]);
});

test('the sharer is told who joined, and a share ended elsewhere is not revived', async () => {
  await toggleSharing();
  await tap('Home', 'tab');
  await (await newAccount(server, 'Cy')).call('POST', '/groups/join', { code: group.inviteCode });
  await walk(1, 7);
  expect(screen.getByText('Cy joined and can see you')).toBeTruthy();

  await ana.call('DELETE', '/shares');
  await walk(8, 20);
  expect([await seenByBo(), screen.queryByText(/Sharing your location/)]).toEqual([[], null]);
});

test.each([
  ['signing out', () => app().endSignIn('keep'), 2],
  ['leaving', () => tap('Leave group').then(() => tap('Leave')), 1],
])('%s ends the share', async (_, end, membersLeft) => {
  await toggleSharing();
  await phone.wait(1000);
  expect(await seenByBo()).toHaveLength(1);
  await end();
  await phone.settle();
  expect([await seenByBo(), screen.queryByText(/Sharing your location/)]).toEqual([[], null]);
  expect((await bo.call('GET', '/groups')).body.groups[0].members).toHaveLength(membersLeft);
});

test('a friend shows within 15 s with an age, becomes the compass’s target, and goes at their end', async () => {
  await bo.call('POST', '/shares', { groupId: group.id, hours: 1 });
  await bo.call('PUT', '/shares', { groupId: group.id, ...step(100), accM: 8 });
  await phone.wait(15_000);
  expect(await screen.findByText('just now · 0.7 mi N · ±8 m')).toBeTruthy();

  await phone.goOffline();
  phone.sleep(170_000);
  await phone.wait(5000);
  await tap(/3 min ago/);
  await phone.moveTo(step(0));
  expect(await screen.findByText(/^Bo, at /)).toBeTruthy();
  expect(screen.getByLabelText('Distance: 0.7 mi')).toBeTruthy();

  await tap('Back');
  phone.sleep(3_600_000);
  await phone.wait(5000);
  expect(screen.getByText('Not sharing')).toBeTruthy();
});

test('the compass follows a friend as they move, and lets go when they stop sharing', async () => {
  await bo.call('POST', '/shares', { groupId: group.id, hours: 1 });
  await bo.call('PUT', '/shares', { groupId: group.id, ...step(100), accM: 8 });
  await phone.wait(15_000);
  await tap(/0.7 mi N/);
  await screen.findByLabelText('Distance: 0.7 mi');

  await bo.call('PUT', '/shares', { groupId: group.id, ...step(200), accM: 8 });
  await phone.wait(15_000);
  expect(await screen.findByLabelText('Distance: 1.4 mi')).toBeTruthy();

  await bo.call('DELETE', '/shares');
  await phone.wait(15_000);
  expect(await screen.findByText('Your friend is no longer sharing their position.')).toBeTruthy();
  expect(screen.queryByLabelText(/^Distance/)).toBeNull();
});
