import { Platform } from 'react-native';
import { phone } from '../../test/phone';

const HERE = { lat: 40, lng: -77 };
let location;

beforeEach(async () => {
  await phone.reset();
  ({ location } = require('./location'));
});

async function watch(options = {}) {
  const seen = { fixes: [], statuses: [] };
  const stop = location.watch({ onFix: fix => seen.fixes.push(fix), onStatus: s => seen.statuses.push(s), ...options });
  await phone.settle();
  return { ...seen, stop };
}

test('a watch never prompts, and starts by itself once permission is given', async () => {
  phone.state.permissions.location = 'askable';
  const { fixes, statuses } = await watch();
  expect(phone.state.prompts).toEqual([]);

  await location.request();
  await phone.moveTo({ ...HERE, alt: 120, speed: 0, heading: 45 });
  expect(statuses).toEqual(['askable', 'ok']);
  expect(fixes).toMatchObject([{ ...HERE, alt: 120, speed: 0, heading: 45 }]);
});

test('a refusal is reported, and so is a change of mind in Settings', async () => {
  phone.state.permissions.location = 'askable';
  phone.state.answers.location = 'denied';
  const { statuses } = await watch();
  expect(await location.request()).toBe('denied');

  await phone.toBackground();
  Object.assign(phone.state, { precise: false }).permissions.location = 'granted';
  await phone.toForeground();
  expect(statuses).toEqual(['askable', 'denied', 'approximate']);
});

test('the location switch is noticed both ways without leaving the app', async () => {
  const { fixes, statuses } = await watch();
  await phone.setLocationSwitch(false);
  await phone.setLocationSwitch(true);
  await phone.wait(3000);
  await phone.moveTo(HERE);
  expect(statuses).toEqual(['ok', 'off', 'ok']);
  expect(fixes).toHaveLength(1);
});

test('the receiver saves power only while every watch agrees, and stops with the last', async () => {
  const saver = await watch({ saver: true });
  expect(phone.locationWatch()).toMatchObject({ distanceFilter: 10 });
  const full = await watch();
  expect(phone.locationWatch()).toMatchObject({ distanceFilter: 0, enableHighAccuracy: true });
  full.stop();
  await phone.settle();
  expect(phone.locationWatch()).toMatchObject({ distanceFilter: 10 });
  saver.stop();
  expect(phone.locationWatch()).toBeNull();
});

test("yesterday's position is the last known one, but is not passed off as a fix", async () => {
  const t = Date.now() - 86_400_000;
  await phone.moveTo({ ...HERE, t });
  const { fixes } = await watch();
  expect(fixes).toEqual([]);
  expect(await location.lastKnown()).toMatchObject({ ...HERE, t });
});

test('with no fix ever, there is no last known position', async () => {
  const asked = location.lastKnown();
  await phone.wait(1500);
  expect(await asked).toBeNull();
  expect(phone.locationWatch()).toBeNull();
});

describe('in the background', () => {
  const notification = { title: 'Recording', text: 'Your hike' };
  const load = () => require('./backgroundLocation').backgroundLocation;
  async function drained() {
    const lats = [];
    await load().drain(async fixes => void lats.push(...fixes.map(fix => fix.lat)));
    return lats;
  }

  test('fixes outlive the app and a failed save, and are handed over once', async () => {
    expect(await load().start({ notification })).toBe('started');
    await phone.toBackground();
    await phone.moveTo(HERE);
    await phone.kill();
    await phone.moveTo({ ...HERE, lat: 41 });

    expect(await load().isRunning()).toBe(true);
    expect(phone.state.tracker.config).toMatchObject({ app: { notification } });
    await expect(load().drain(() => Promise.reject(new Error('full')))).rejects.toThrow('full');
    expect(await Promise.all([drained(), drained()])).toEqual([[40, 41], []]);
  });

  test('a fix that arrives during a drain waits for the next', async () => {
    await load().start({ notification });
    await phone.moveTo(HERE);
    await load().drain(() => phone.moveTo({ ...HERE, lat: 41 }));
    expect(await drained()).toEqual([41]);
  });

  test('the system stops after twelve hours, whatever was asked', async () => {
    await load().start({ notification, stopAfterMinutes: 5000 });
    phone.sleep(721 * 60_000);
    expect(await load().isRunning()).toBe(false);
  });

  test('only Android is asked for notifications, and refusing them does not stop a recording', async () => {
    phone.state.permissions.notifications = 'askable';
    phone.state.answers.notifications = 'denied';
    expect(await load().start({ notification })).toBe('started');
    expect(phone.state.prompts).toEqual(Platform.OS === 'android' ? ['notifications'] : []);
  });

  test('it says when location is denied', async () => {
    phone.state.permissions.location = 'denied';
    expect(await load().start({ notification })).toBe('denied');
  });

  test('a release build with no licence says so and leaves the library alone', async () => {
    Object.assign(require('../config/config').config, { hasBackgroundLicence: false });
    expect([load().unavailable(), await load().start({ notification })]).toEqual(['unlicensed', 'unlicensed']);
    expect(phone.state.tracker.enabled).toBe(false);
  });

  test('tasks run with no screen, and a failed refresh still ends its turn', async () => {
    const task = jest.fn(async () => {});
    load().setHeadlessTask(task);
    await phone.runHeadlessLocationTask();
    expect(task).toHaveBeenCalledTimes(1);

    require('./backgroundRefresh').backgroundRefresh.register(360, () => Promise.reject(new Error('offline')));
    expect(await phone.backgroundRefresh()).toBe(true);
  });
});
