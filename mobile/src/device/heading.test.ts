import { runningSensors } from '../../test/native/sensors';
import { phone } from '../../test/phone';

beforeEach(() => phone.reset());

test('tilting the phone leaves the heading alone, and low accuracy asks for calibration', async () => {
  const readings = [];
  require('./heading').heading.watch(reading => readings.push(reading));
  await phone.settle();
  await phone.face(90);
  await phone.face(90, { tilt: 30, accuracy: 1 });
  expect(readings).toEqual([
    { magneticDegrees: expect.closeTo(90), needsCalibration: false },
    { magneticDegrees: expect.closeTo(90), needsCalibration: true },
  ]);
});

test('a watch dropped at once leaves no sensor running', async () => {
  const onReading = jest.fn();
  require('./heading').heading.watch(onReading)();
  await phone.settle();
  await phone.face(10);
  expect([onReading.mock.calls, [...runningSensors]]).toEqual([[], []]);
});

test('a phone with no compass says so', async () => {
  phone.state.hasCompass = false;
  const onUnavailable = jest.fn();
  require('./heading').heading.watch(jest.fn(), onUnavailable);
  await phone.settle();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
