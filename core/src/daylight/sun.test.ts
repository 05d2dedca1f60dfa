import { MINUTE_MS } from '../time';
import { lightLeft, sunOn } from '.';

// Worked out with Astronomy Engine, which shares no code with the library that the app uses.
const REFERENCE = [
  ['2027-01-09', 42.62, -72.38, 'America/New_York', '2027-01-09T12:19:00Z', '2027-01-09T21:34:29Z'],
  ['2027-03-13', 42.62, -72.38, 'America/New_York', '2027-03-13T11:05:16Z', '2027-03-13T22:53:24Z'],
  ['2027-03-14', 42.62, -72.38, 'America/New_York', '2027-03-14T11:03:33Z', '2027-03-14T22:54:35Z'],
  ['2027-06-21', 42.62, -72.38, 'America/New_York', '2027-06-21T09:11:51Z', '2027-06-22T00:30:48Z'],
  ['2027-11-07', 42.62, -72.38, 'America/New_York', '2027-11-07T11:30:40Z', '2027-11-07T21:35:12Z'],
  ['2027-09-22', 39.5, -79.4, 'America/New_York', '2027-09-22T11:05:05Z', '2027-09-22T23:14:53Z'],
  ['2027-07-04', 20.7, -156.25, 'Pacific/Honolulu', '2027-07-04T15:48:54Z', '2027-07-05T05:09:59Z'],
  ['2027-06-21', 62.77, -150.05, 'America/Anchorage', '2027-06-21T11:56:55Z', '2027-06-22T08:07:08Z'],
  ['2027-12-21', 62.77, -150.05, 'America/Anchorage', '2027-12-21T19:33:46Z', '2027-12-22T00:22:53Z'],
  ['2027-12-31', 13.44, 144.79, 'Pacific/Guam', '2027-12-30T20:43:05Z', '2027-12-31T08:03:58Z'],
] as const;

test.each(REFERENCE)('%s at %d, %d is within two minutes of the reference', (date, lat, lng, zone, sunrise, sunset) => {
  const sun = sunOn(date, { lat, lng }, zone);
  expect(Math.abs(sun.sunriseMs! - Date.parse(sunrise))).toBeLessThan(2 * MINUTE_MS);
  expect(Math.abs(sun.sunsetMs! - Date.parse(sunset))).toBeLessThan(2 * MINUTE_MS);
});

test('light runs out at sunset, and the next sunrise is the same before and after midnight', () => {
  const place = { lat: 42.62, lng: -72.38 };
  const { sunsetMs } = sunOn('2027-06-21', place, 'America/New_York');
  const { sunriseMs } = sunOn('2027-06-22', place, 'America/New_York');
  expect(lightLeft(sunsetMs! - MINUTE_MS, place)).toEqual({ dark: false, leftMs: MINUTE_MS, sunsetMs });
  for (const time of [sunsetMs!, sunriseMs! - MINUTE_MS])
    expect(lightLeft(time, place)).toEqual({ dark: true, leftMs: 0, sunriseMs });
});

test('in the far north the sun may neither rise nor set', () => {
  const arctic = { lat: 71.29, lng: -156.79 };
  expect(['2027-06-21', '2027-12-21'].map(date => sunOn(date, arctic, 'America/Anchorage').polar)).toEqual([
    'day',
    'night',
  ]);
  expect(lightLeft(Date.parse('2027-06-21T10:00Z'), arctic).leftMs).toBe(Infinity);
  expect(lightLeft(Date.parse('2027-12-21T22:00Z'), arctic)).toEqual({ dark: true, leftMs: 0, sunriseMs: null });
});
