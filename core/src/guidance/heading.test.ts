import { turnBetween } from '../geo';
import { MINUTE_MS } from '../time';
import { declinationAt, easedNeedle, isTimeToTurnBack, trueFromMagnetic, wholeDegrees } from '.';

test('magnetic 5 with a declination of 11 west is true 354, so north is 6 to the right', () => {
  const heading = trueFromMagnetic(5, -11);
  expect(heading).toBe(354);
  expect(turnBetween(heading, 0)).toBe(6);
});

test('declination is west in Pennsylvania and east in Oregon', () => {
  expect(declinationAt({ lat: 41, lng: -77 }, Date.UTC(2027, 0))).toBeCloseTo(-11, 0);
  expect(declinationAt({ lat: 44, lng: -121 }, Date.UTC(2027, 0))).toBeCloseTo(14, 0);
});

test('the needle turns 2 degrees from 359 to 1, not 358', () => {
  let needle = easedNeedle(null, 359);
  for (let reading = 0; reading < 20; reading++) needle = easedNeedle(needle, 1);
  expect(needle).toBeCloseTo(361, 2);
});

test('headings read from 0 to 359', () => {
  expect([359.7, -1, 45.4].map(wholeDegrees)).toEqual([0, 359, 45]);
});

test('the time to turn back leaves a margin, and never comes when nearly back', () => {
  expect(isTimeToTurnBack(100 * MINUTE_MS, 60)).toBe(false);
  expect(isTimeToTurnBack(85 * MINUTE_MS, 60)).toBe(true);
  expect(isTimeToTurnBack(0, 3)).toBe(false);
});
