import fc from 'fast-check';
import { placeAtTime, replayFixes, trackFigures, trackLines, trackProfile, trackSplits } from '.';
import { asPoints, STEP_M, stepFix, stepsFrom, WALK_START_MS } from './test/steps';

const withHeights = heightAt => stepsFrom(0, 100).map((fix, step) => ({ ...fix, alt: heightAt(step) }));

test('flickering heights and a single wild one add no climb', () => {
  expect(replayFixes([withHeights(step => 100 + 4 * (step % 2))]).climbM).toBe(0);
  expect(replayFixes([withHeights(step => (step % 50 === 0 ? 20 : 100))]).climbM).toBe(0);
});

test('a steady rise is counted, the same live as saved', () => {
  const { climbM, descentM, points } = replayFixes([withHeights(step => 100 + step)]);
  expect(climbM).toBeGreaterThan(95);
  expect(climbM).toBeLessThanOrEqual(100);
  expect(descentM).toBe(0);
  expect(trackFigures(points).climbM).toBe(climbM);
});

/** A point every 10 s at a walk, from a function of the seconds gone. */
const climbOf = (heightAt, count = 240) =>
  trackFigures(asPoints(stepsFrom(0, count).map((fix, step) => ({ ...fix, alt: heightAt(step * 10) })))).climbM;

test('heights that swing smoothly, faster than anyone climbs, add no climb after the first', () => {
  fc.assert(
    fc.property(fc.integer({ min: 50, max: 90 }), fc.integer({ min: 100, max: 160 }), (swingM, periodS) => {
      expect(climbOf(second => 100 + swingM * Math.sin((2 * Math.PI * second) / periodS))).toBeLessThan(swingM);
    }),
    { seed: 7 },
  );
});

test('a receiver that settles with one leap still counts the hills that follow', () => {
  const hills = second => 100 - 15 * Math.cos((2 * Math.PI * second) / 800);
  expect(climbOf(second => hills(second) + (second < 60 ? 80 : 0))).toBeGreaterThan(0.85 * climbOf(hills));
});

test('height gained during a pause is left out', () => {
  const points = [
    ...asPoints(withHeights(() => 100)),
    ...asPoints(
      withHeights(() => 400),
      1,
    ),
  ];
  expect(trackFigures(points).climbM).toBe(0);
  expect(trackLines(points).map(line => line.length)).toEqual([101, 101]);
});

test('a stop counts as elapsed time but not as moving time', () => {
  const { elapsedS, movingS } = trackFigures(asPoints([...stepsFrom(0, 10), ...stepsFrom(11, 20, 710)]));
  expect(elapsedS).toBe(800);
  expect(movingS).toBeCloseTo(200, 0);
});

test('a file with no times has distance and climb only', () => {
  const figures = trackFigures(asPoints(withHeights(step => step)).map(point => ({ ...point, t: null })));
  expect(figures).toMatchObject({ distanceM: expect.closeTo(100 * STEP_M, 0), elapsedS: 0, movingS: 0 });
  expect(figures.climbM).toBeGreaterThan(95);
});

test('splits are whole units and then the remainder', () => {
  const splits = trackSplits(asPoints(withHeights(step => step)), 500);
  expect(splits.map(split => Math.round(split.distanceM))).toEqual([500, 500, 112]);
  expect(splits.map(split => Math.round(split.movingS))).toEqual([450, 450, 101]);
  expect(splits[1].riseM).toBeCloseTo(45, 0);
});

test('the profile is thinned, reaches the end, and is empty with no heights', () => {
  const profile = trackProfile(asPoints(withHeights(step => step)), 20);
  expect(profile.length).toBeLessThanOrEqual(21);
  expect(profile.at(-1)!.atM).toBeCloseTo(100 * STEP_M, 0);
  expect(trackProfile(asPoints(stepsFrom(0, 9)))).toEqual([]);
});

test('finds the place at a time, but not deep inside a pause', () => {
  const points = [...asPoints(stepsFrom(0, 10)), ...asPoints([stepFix(500, 4000)], 1)];
  const latAt = second => placeAtTime(points, WALK_START_MS + second * 1000)?.lat;
  expect(latAt(25)).toBeCloseTo(40.00025, 7);
  expect(latAt(160)).toBeCloseTo(40.001, 7);
  expect(latAt(2000)).toBeUndefined();
});
