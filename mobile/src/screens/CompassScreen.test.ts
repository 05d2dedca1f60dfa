import { screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp';
import { runningSensors } from '../../test/native/sensors';
import { phone } from '../../test/phone';
import { tap } from '../../test/taps';

/** Declination is 11° west here, and the target lies due north. */
const HERE = { lat: 41, lng: -77 };

async function openCompass() {
  await launchApp();
  await phone.openLink('parkguide://app/Compass?name=Lookout&lat=41.01&lng=-77');
}
async function face(...reading: Parameters<typeof phone.face>) {
  for (let readings = 0; readings < 10; readings++) await phone.face(...reading);
}

beforeEach(() => phone.reset());

test('shows true north by default, and how far to turn for the target', async () => {
  await openCompass();
  await phone.moveTo(HERE);
  await face(5);
  expect(screen.getByLabelText('354° N, True north')).toBeTruthy();
  expect(screen.getByLabelText('Turn: 6° right')).toBeTruthy();

  await tap('Magnetic north', 'radio');
  expect(screen.getByLabelText('5° N, Magnetic north')).toBeTruthy();
  expect(screen.getByLabelText('Bearing: 11° N')).toBeTruthy();
  expect(screen.getByLabelText('Turn: 6° right')).toBeTruthy();
});

test('with no position it says magnetic, ignores tilt, and asks for calibration', async () => {
  await openCompass();
  for (const tilt of [0, 30]) {
    await face(90, { tilt });
    expect(screen.getByLabelText('90° E, Magnetic north')).toBeTruthy();
  }
  expect(screen.queryByText(/^Calibrate/)).toBeNull();
  await face(90, { accuracy: 1 });
  expect(screen.getByText(/^Calibrate/)).toBeTruthy();
});

test('the sensors run only while it is in view', async () => {
  await openCompass();
  await face(0);
  await phone.toBackground();
  expect(runningSensors.size).toBe(0);
  await phone.toForeground();
  await face(0);
  expect(runningSensors.size).toBeGreaterThan(0);
  await tap('Back');
  expect(runningSensors.size).toBe(0);
});

test('with no sensor it shows the course by GPS, while moving', async () => {
  phone.state.hasCompass = false;
  await openCompass();
  await phone.moveTo({ ...HERE, alt: 300, speed: 1.3, heading: 135 });
  expect(screen.getByLabelText('135° SE, True north')).toBeTruthy();
  await phone.moveTo({ ...HERE, alt: 300, speed: 0.1, heading: 20 });
  expect(screen.getByText('No heading yet')).toBeTruthy();
});
