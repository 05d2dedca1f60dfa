import fc from 'fast-check';
import * as v from 'valibot';
import { gpxTime } from '../formats/gpxValues';
import { InstantSchema, TracePointSchema } from '.';

test('a time that is accepted can be stored and read again', () => {
  const aTime = fc.tuple(
    fc.constantFrom('0000-01-01', '2027-07-04', '9999-12-31'),
    fc.constantFrom('T00:30:00', 'T23:30:00'),
    fc.constantFrom('Z', '+05:00', '-05:00'),
  );
  fc.assert(
    fc.property(aTime, parts => {
      const { success, output } = v.safeParse(InstantSchema, parts.join(''));
      fc.pre(success);
      expect(v.parse(InstantSchema, output)).toBe(output);
    }),
    { seed: 7 },
  );
});

test('the year 10000 and a day that does not exist are refused', () => {
  const late = '9999-12-31T23:30:00-05:00';
  for (const time of [late, '2027-02-30T12:00:00Z']) expect(v.is(InstantSchema, time)).toBe(false);
  expect(v.is(TracePointSchema, { lat: 40, lng: -77, t: Date.parse(late) })).toBe(false);
  expect(gpxTime(late)).toBeNaN();
});
