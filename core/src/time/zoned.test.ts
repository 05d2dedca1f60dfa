import fc from 'fast-check';
import { addDays, clockIn, dateIn, daysFrom, HOUR_MS, instantIn, MINUTE_MS } from './zoned';

const zones = fc.constantFrom(
  'America/New_York',
  'America/Phoenix',
  'America/Adak',
  'Pacific/Honolulu',
  'Pacific/Guam',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'UTC',
);
const minutesAround = (iso, reach) => fc.integer({ min: -reach, max: reach }).map(n => Date.parse(iso) + n * MINUTE_MS);
const moments = fc.oneof(
  minutesAround('2027-01-01T00:00Z', 5_000_000),
  minutesAround('2027-03-14T07:00Z', 600),
  minutesAround('2027-11-07T06:00Z', 600),
);
const check = property => fc.assert(property, { seed: 8, numRuns: 500 });

test("a zone's date and clock agree with Intl, and lead back to the moment, or to its twin as clocks go back", () => {
  check(
    fc.property(moments, zones, (timeMs, timeZone) => {
      const [date, clock] = [dateIn(timeMs, timeZone), clockIn(timeMs, timeZone)];
      const shown = (ms: number) => new Date(ms).toLocaleString('sv-SE', { timeZone });
      expect(`${date} ${clock}:00`).toBe(shown(timeMs));
      const back = instantIn(date, clock, timeZone);
      expect(shown(back)).toBe(shown(timeMs));
      expect([0, HOUR_MS / 2, HOUR_MS]).toContain(timeMs - back);
    }),
  );
});

test.each([
  ['2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ['2027-07-04', '00:00', '2027-07-04T04:00:00.000Z'],
])('%s %s in New York is %s', (date, clock, instant) => {
  expect(new Date(instantIn(date, clock, 'America/New_York')).toISOString()).toBe(instant);
});

test('adding days and counting them undo each other', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  check(
    fc.property(
      fc.integer({ min: -4000, max: 4000 }),
      days => daysFrom('2027-03-14', addDays('2027-03-14', days)) === days,
    ),
  );
});
