import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, launchWithNoScreen } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { tap } from '../../test/taps';

const HOUR_MS = 3_600_000;
const step = (n: number, more = {}) => ({ lat: 40 + n * 0.0001, lng: -77, ...more });
const tracks = () => require('./records').trackRecords.get();
const pointsOf = id => require('../db/pointsTable').readPoints(id);
const live = () => require('./recording/state').liveRecording.get();
const near = (value: number, within: number) => expect.closeTo(value, -Math.log10(2 * within));

async function walk(first: number, last: number, more = {}) {
  for (let n = first; n <= last; n++) {
    phone.sleep(10_000);
    await phone.moveTo(step(n, more));
  }
}

async function record(activity = 'Hike') {
  await launchApp();
  await tap('Map', 'tab');
  await phone.moveTo(step(0));
  await tap('Record');
  await tap(activity, 'radio');
  await tap('Start recording');
  expect(await screen.findByText('Recording uses more battery')).toBeTruthy();
  await tap('Start recording');
}

/** The test's own taps take real seconds, which the clock also counts. */
const SLACK_S = 15;

beforeEach(() => phone.reset());

test('records in a pocket under a notification, and saves the figures that it showed', async () => {
  await record('Run');
  expect(phone.state.tracker.config.app.notification.title).toBe('Recording your track');
  expect(phone.state.screenHeldOn).toBe(false);
  await phone.toBackground();
  await walk(1, 60);
  await phone.toForeground();
  expect(screen.getByLabelText('Distance: 0.4 mi')).toBeTruthy();
  const shown = live();
  await tap('Stop');

  expect(await screen.findByRole('heading', { name: 'Splits' })).toBeTruthy();
  expect(tracks()).toMatchObject([{ activity: 'run', distanceM: shown.distanceM, elapsedS: near(600, SLACK_S) }]);
  expect(shown.distanceM).toBeCloseTo(667.2, 0);
  expect(phone.state.tracker).toMatchObject({ enabled: false, queue: [] });
});

test('a pause adds neither time nor distance, and turns the background service off', async () => {
  await record();
  await walk(1, 10);
  await tap('Pause');
  expect(phone.state.tracker.enabled).toBe(false);
  phone.sleep(900_000);
  await phone.moveTo(step(110));
  await tap('Resume');
  await walk(111, 120);
  await tap('Stop');

  const [track] = tracks();
  expect(track).toMatchObject({ distanceM: near(222.4, 1), elapsedS: near(200, SLACK_S) });
  expect((Date.parse(track.endedAt) - Date.parse(track.startedAt)) / 1000).toEqual(near(1100, SLACK_S));
  expect(new Set((await pointsOf(track.id)).map(point => point.seg)).size).toBe(2);
});

test.each(['Save', 'Resume'])('after a flat battery, offers the track as it stood: %s', async choice => {
  await record();
  await walk(1, 9);
  await phone.kill();
  phone.state.tracker.enabled = false;
  phone.sleep(20 * HOUR_MS);
  await launchApp();

  expect(await screen.findByText('Your recording was interrupted')).toBeTruthy();
  expect(await pointsOf(live().id)).toHaveLength(10);
  await phone.moveTo(step(500));
  await tap(choice);
  if (choice === 'Resume') await walk(501, 510).then(() => tap('Stop'));
  const more = choice === 'Resume' ? 1 : 0;
  expect(tracks()).toMatchObject([
    { distanceM: near(100.1 + more * 111.2, 1), elapsedS: near(90 + more * 100, SLACK_S) },
  ]);
});

test('carries on unbroken when only the app was killed and the service kept running', async () => {
  await record();
  await walk(1, 9);
  await phone.kill();
  await walk(10, 20);
  if (Platform.OS === 'android') {
    await launchWithNoScreen();
    await phone.runHeadlessLocationTask();
    expect(await pointsOf(live().id)).toHaveLength(21);
    expect(require('./whereabouts').latestFix.get()).toMatchObject(step(20));
  }
  await launchApp();
  await walk(21, 30);
  expect(live()).toMatchObject({ paused: false, distanceM: near(333.6, 1), elapsedS: near(300, SLACK_S) });
});

test('killed just after Stop, it saves one track at the next launch and can record again', async () => {
  await record();
  await walk(1, 9);
  require('./records').trackRecords.save = () => new Promise(() => {});
  await tap('Stop');
  await phone.kill();
  await launchApp();

  expect(tracks()).toMatchObject([{ state: 'saved', distanceM: near(100.1, 1) }]);
  await tap('Map', 'tab');
  await tap('Record');
  await tap('Start recording');
  expect(live()).toMatchObject({ paused: false, distanceM: 0 });
});

test.each([-HOUR_MS, 13 * HOUR_MS])('a change of %i ms to the clock changes nothing', async shiftMs => {
  await record();
  await walk(1, 10);
  phone.shiftClock(shiftMs);
  await walk(11, 20);
  expect(live()).toMatchObject({ paused: false, distanceM: near(222.4, 1), elapsedS: near(200, SLACK_S) });
});

test('stops and saves by itself at twelve hours', async () => {
  await record();
  await walk(1, 9);
  phone.sleep(13 * HOUR_MS);
  await phone.wait(1000);
  expect(await screen.findByText(/reached 12 hours/)).toBeTruthy();
  expect(tracks()).toMatchObject([{ elapsedS: 43_200 }]);
});

test('the figures never show a point that is not on disk yet', async () => {
  Object.assign(require('../config/config').config, { hasBackgroundLicence: false });
  await record();
  const { database } = require('../device/database');
  const { batch } = database;
  const shownDuringWrite = [];
  jest.spyOn(database, 'batch').mockImplementation(async statements => {
    for (let turn = 0; turn < 50; turn++) await Promise.resolve();
    if (JSON.stringify(statements).includes('track_points')) shownDuringWrite.push(Math.round(live().distanceM));
    return batch(statements);
  });
  await walk(1, 5);
  expect([shownDuringWrite.pop(), Math.round(live().distanceM)]).toEqual([44, 56]);
});

test('on a full disk it says so, keeps every point, and saves them once there is room', async () => {
  await record();
  await walk(1, 5);
  phone.fillDisk();
  await walk(6, 10);
  expect(screen.getByText(/not saved yet.*out of space/)).toBeTruthy();
  expect(await pointsOf(live().id)).toHaveLength(6);
  await tap('Stop');
  expect(tracks()).toEqual([]);

  phone.freeDisk();
  await tap('Stop');
  expect(await pointsOf(tracks()[0].id)).toHaveLength(11);
});

test('the climb is not given until the receiver gives heights', async () => {
  await record();
  await walk(1, 3);
  expect(screen.getByLabelText('Climb: –')).toBeTruthy();
  await walk(4, 9, { alt: 120 });
  expect(await screen.findByLabelText('Climb: 0 ft')).toBeTruthy();
});

test('with no licence for the background it records on screen, and says so', async () => {
  Object.assign(require('../config/config').config, { hasBackgroundLicence: false });
  await record();
  await walk(1, 9);
  expect(screen.getByText('Records only on screen, so the screen stays on.')).toBeTruthy();
  expect(live().distanceM).toBeCloseTo(100.1, 0);
  await phone.moveTo(step(10, { acc: 60 }));
  expect(screen.getByText(/No points are added/)).toBeTruthy();

  const heldOn = [phone.state.screenHeldOn];
  for (const name of ['Pause', 'Resume']) await tap(name).then(() => heldOn.push(phone.state.screenHeldOn));
  for (const saving of [true, false]) {
    await require('./whereabouts').locationSaver.set(saving);
    heldOn.push(phone.state.screenHeldOn);
  }
  await phone.toBackground();
  phone.state.screenHeldOn = false;
  await phone.toForeground();
  heldOn.push(phone.state.screenHeldOn);
  await tap('Stop');
  expect([...heldOn, phone.state.screenHeldOn]).toEqual([true, false, true, false, true, true, false]);
});

test('with location refused, Record explains what it needs', async () => {
  phone.state.permissions.location = 'denied';
  await launchApp();
  await tap('Map', 'tab');
  await tap('Record');
  expect(await screen.findByText(/Recording needs your location/)).toBeTruthy();
  expect(live()).toBeNull();
});
