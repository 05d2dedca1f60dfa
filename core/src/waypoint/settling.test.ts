import fc from 'fast-check';
import { metresBetween, offsetByMetres } from '../geo';
import { settle, SETTLING_MS, startSettling } from './settling';

const SHUTTER = 1_800_000_000_000;
const SPOT = { lat: 40, lng: -77 };
const fix = (seconds, northM, acc, speed = null) => ({
  ...offsetByMetres(SPOT, 0, northM),
  t: SHUTTER + seconds * 1000,
  acc,
  speed,
  alt: null,
  heading: null,
});
const anyFixes = (from, to) =>
  fc
    .array(
      fc.tuple(
        fc.integer({ min: from, max: to }),
        fc.integer({ min: -60, max: 60 }),
        fc.integer({ min: 1, max: 80 }),
        fc.constantFrom(null, 0, 0, 0.3, 1.4),
      ),
    )
    .map(rows => rows.sort((a, b) => a[0] - b[0]).map(row => fix(...row)));
const check = property => fc.assert(property, { seed: 4, numRuns: 500 });

test('the place only ever gets more accurate, and stays within the error of the fix at the shutter', () => {
  check(
    fc.property(fc.integer({ min: 1, max: 80 }), anyFixes(1, 200), (acc, later) => {
      const first = fix(-1, 0, acc);
      let state = startSettling([first], SHUTTER);
      for (const next of later) {
        const before = state;
        state = settle(state, next);
        expect(state.best.acc).toBeLessThanOrEqual(before.best.acc);
        if (before.done || next.speed > 1) expect(state.best).toBe(before.best);
      }
      expect(metresBetween(first, state.best)).toBeLessThanOrEqual(acc + state.best.acc);
      expect(state.best.t - SHUTTER).toBeLessThanOrEqual(SETTLING_MS);
    }),
  );
});

test('fixes give the same place whether they came with the camera open or after it closed', () => {
  check(
    fc.property(anyFixes(-200, 0), anyFixes(1, 200), (before, after) => {
      expect(startSettling([...before, ...after], SHUTTER)).toEqual(
        after.reduce(settle, startSettling(before, SHUTTER)),
      );
    }),
  );
});

test.each([
  ['the latest before the shutter, not the best', [fix(-20, -30, 3), fix(-1, 0, 12)], 1],
  ['none from minutes before', [fix(-121, 0, 3)], null],
  ['a prompt one in place of a stale one from down the trail', [fix(-90, -120, 4), fix(3, 0, 15)], 1],
  ['a stale one that a poorer one confirms', [fix(-90, 0, 4), fix(3, 5, 15)], 0],
  ['no first fix from someone who has walked on', [fix(20, 28, 5, 1.4)], null],
  ['no first fix from a minute later', [fix(60, 0, 5)], null],
  ['not one from back at the spot after leaving it', [fix(0, 0, 10), fix(30, 40, 5), fix(60, 0, 3)], 0],
])('it takes %s', (_name, fixes, index) => {
  expect(startSettling(fixes, SHUTTER).best).toBe(index === null ? null : fixes[index]);
});
