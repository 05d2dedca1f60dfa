import { lightLeft } from '@guide/core/daylight';
import { screen } from '@testing-library/react-native';
import { walkToViewpoint } from '../../../core/src/guidance/test/parkWalk';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useServer } from '../../test/server';
import { tap } from '../../test/taps';

useServer();
let walk: ReturnType<typeof walkToViewpoint>;

const buzzes = () => phone.state.vibrations.filter(Array.isArray).length;
const progress = () => require('./guidance/state').wayProgress.get();

async function stepTo(place) {
  phone.sleep(20_000);
  await phone.moveTo(place);
}
async function walkRoute(fromM: number, toM: number) {
  for (let atM = fromM; atM <= toM; atM += 25) await stepTo(walk.placeAt(atM));
}
function setClockBeforeSunset(minutes: number) {
  const noonMs = new Date().setUTCHours(17);
  phone.shiftClock(noonMs + lightLeft(noonMs, walk.start).leftMs - minutes * 60_000 - Date.now());
}
async function record() {
  await tap('Record');
  await tap('Start recording');
  await tap('Start recording');
}
async function guideToViewpoint() {
  await phone.openLink(`parkguide://app/Map?facilityId=${walk.viewpoint.id}`);
  await tap(/^Guide me to/);
}

beforeEach(async () => {
  await phone.reset();
  await launchApp();
  const content = require('./catalog').catalog.get();
  const trails = await require('./parkLines').loadParkSegments('heron-lake');
  walk = walkToViewpoint({ ...content, trails }, 'heron-lake');
  await phone.goOffline();
  setClockBeforeSunset(240);
  await tap('Map', 'tab');
  await phone.moveTo(walk.placeAt(0));
});

test('with no signal and the phone in a pocket, buzzes for leaving the route but not for one bad fix', async () => {
  await guideToViewpoint();
  await record();
  await phone.toBackground();
  await walkRoute(25, 200);
  await stepTo(walk.placeBeside(200));
  await walkRoute(225, 300);
  expect(buzzes()).toBe(0);

  for (let fixes = 0; fixes < 4; fixes++) await stepTo(walk.placeBeside(300));
  expect(buzzes()).toBe(1);
  await phone.toForeground();
  expect(screen.getByText('Off route')).toBeTruthy();

  await walkRoute(300, walk.route.distanceM + 25);
  await stepTo({ lat: walk.viewpoint.lat, lng: walk.viewpoint.lng });
  expect(screen.getByText('You have arrived')).toBeTruthy();
});

test('is still guiding after the system kills the app', async () => {
  await guideToViewpoint();
  await walkRoute(25, 200);
  const { leftM } = progress();
  await phone.kill();
  await launchApp();
  await stepTo(walk.placeAt(200));
  expect(progress().leftM).toBeCloseTo(leftM, -1);
});

test('follows a long line from whichever end the visitor stands at, and notices straying from it', async () => {
  const { cuesAtBends } = require('@guide/core/guidance');
  const line = [
    [-77, 40],
    [-77, 40.1],
  ];
  const farEnd = (southM: number, eastM = 0) => ({ lat: 40.1 - southM / 111_195, lng: -77 + eastM / 85_000 });
  await stepTo(farEnd(0));
  await require('./guide').startGuidance({ kind: 'walk', name: 'Towpath', walk: { line, cues: cuesAtBends(line) } });
  await stepTo(farEnd(120));
  expect(progress().leftM).toBeCloseTo(11_000, -1);
  for (const eastM of [100, 200, 300]) await stepTo(farEnd(300, eastM));
  expect(progress().instruction.kind).toBe('offRoute');
});

test('warns once in time to turn back, and leads to the car', async () => {
  await tap('Guide');
  await tap(/Mark my car/);
  await record();
  await walkRoute(25, 800);
  expect(screen.queryByText(/Turn back now/)).toBeNull();

  setClockBeforeSunset(30);
  await walkRoute(825, 1000);
  expect(screen.getByText(/Turn back now: your car is about 1\d min away/)).toBeTruthy();
  expect(buzzes()).toBe(1);
  await tap('Take me back');
  expect(screen.getByText('0.6 mi to your car')).toBeTruthy();
  expect(screen.queryByText(/Turn back now/)).toBeNull();
});

test('retraces a recording to its start', async () => {
  await record();
  await walkRoute(25, 400);
  await tap('Guide');
  await tap(/Retrace my steps/);
  expect(progress().leftM).toBeCloseTo(400, -1.5);
  for (let atM = 375; atM >= 0; atM -= 25) await stepTo(walk.placeAt(atM));
  expect(screen.getByText('You have arrived')).toBeTruthy();
  await tap('Stop');
  expect(progress()).toBeNull();
});

test('offers a saver at 15% battery, which slows both receivers', async () => {
  await record();
  phone.state.battery.batteryLevel = 0.15;
  await walkRoute(25, 100);
  await tap('Turn on saver');
  expect(phone.state.tracker.config.geolocation.locationUpdateInterval).toBe(10_000);
  expect(screen.queryByText(/Battery at/)).toBeNull();
});

test('a preview never reaches the real position or a recording', async () => {
  await guideToViewpoint();
  await record();
  const real = require('./whereabouts').latestFix.get();
  await tap(/^Route details/);
  await tap('Preview this walk');
  await phone.wait(5000);

  expect(screen.getByText('Preview: the dot is simulated, not you.')).toBeTruthy();
  expect(progress().leftM).toBeLessThan(walk.route.distanceM - 100);
  expect(require('./whereabouts').latestFix.get()).toBe(real);
  expect(require('./recorder').recordedPoints()).toHaveLength(1);
  await tap('End preview');
  expect(progress().leftM).toBeGreaterThan(walk.route.distanceM - 20);
});
