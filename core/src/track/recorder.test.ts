import fc from 'fast-check';
import { metresBetween } from '../geo';
import { HOUR_MS } from '../time';
import { replayFixes, trackFigures, TrackRecorder } from '.';
import { OUTINGS, RECEIVERS, simulateOuting } from './test/outings';
import { STEP_M, stepFix, stepsFrom, WALK_START_MS } from './test/steps';

const at = (second: number, wallShiftMs = 0) => ({
  wallMs: WALK_START_MS + second * 1000 + wallShiftMs,
  steadyMs: 5000 + second * 1000,
});
function started() {
  const recorder = new TrackRecorder(at(0));
  recorder.resume(at(0));
  return recorder;
}
const live = (recorder, fixes) => fixes.flatMap(fix => recorder.add(fix, at((fix.t - WALK_START_MS) / 1000)));

test('gives each point as it arrives, and picks up from them after a kill', () => {
  const points = live(started(), stepsFrom(0, 9));
  expect(points).toHaveLength(10);
  const restored = new TrackRecorder(at(500), { points, elapsedS: 90 });
  expect(restored.figures(at(900))).toMatchObject({ distanceM: expect.closeTo(100.1, 1), elapsedS: 90 });

  restored.resume(at(1000));
  expect(live(restored, stepsFrom(100, 110)).map(point => point.seg)).toEqual(Array(11).fill(1));
  expect(restored.figures(at(1100))).toMatchObject({ distanceM: expect.closeTo(211.3, 1), elapsedS: 190 });
});

test('continues the line with fixes that were queued while the app was dead', () => {
  const points = live(started(), stepsFrom(0, 9));
  const restored = new TrackRecorder(at(90), { points, elapsedS: 90 });
  restored.continueFrom(points[9]);
  restored.resume(at(90));
  const later = stepsFrom(8, 30).flatMap(fix => restored.add(fix, at(305)));
  expect(later.map(point => point.seg)).toEqual(Array(21).fill(0));
  expect(restored.figures(at(305))).toMatchObject({ distanceM: expect.closeTo(30 * STEP_M, 1), elapsedS: 305 });
});

test('counts neither the time nor the distance of a pause', () => {
  const { distanceM, elapsedS, points } = replayFixes([stepsFrom(0, 10), stepsFrom(110, 120, 1000)]);
  expect(distanceM).toBeCloseTo(222.4, 1);
  expect(elapsedS).toBe(200);
  expect(new Set(points.map(point => point.seg))).toEqual(new Set([0, 1]));
});

test('ignores fixes during a pause, even when they are delivered after it', () => {
  const recorder = started();
  live(recorder, stepsFrom(0, 5));
  recorder.pause(at(50));
  expect(live(recorder, stepsFrom(6, 9))).toEqual([]);
  recorder.resume(at(200));
  expect(stepsFrom(10, 18).flatMap(fix => recorder.add(fix, at(201)))).toEqual([]);
});

test('bridges a loss of signal that could have been walked, but not a drive', () => {
  expect(replayFixes([[...stepsFrom(0, 10), ...stepsFrom(40, 50, 400)]]).distanceM).toBeCloseTo(556, 0);
  expect(replayFixes([[...stepsFrom(0, 10), ...stepsFrom(900, 910, 400)]]).distanceM).toBeCloseTo(222.4, 0);
});

test.each([0, null])('adds nothing while standing with a flickering fix and speed %s', speed => {
  const fixes = Array.from({ length: 600 }, (_, second) => stepFix((second % 2) * 0.6, second, { acc: 10, speed }));
  expect(replayFixes([fixes])).toMatchObject({ distanceM: 0, elapsedS: 599, movingS: 0 });
});

test('records a walk on a phone whose speed and course are stuck at 0', () => {
  const fixes = stepsFrom(0, 9).map(fix => ({ ...fix, speed: 0, heading: 0 }));
  const { distanceM, points } = replayFixes([fixes]);
  expect(distanceM).toBeCloseTo(100.1, 0);
  expect(points).toHaveLength(10);
});

test('records a short, steady walk at the worst accuracy allowed', () => {
  expect(replayFixes([stepsFrom(0, 9).map(fix => ({ ...fix, acc: 30 }))]).distanceM).toBeCloseTo(100.1, -0.5);
});

test('refuses fixes that are delivered again, singly or in a batch', () => {
  const fixes = [0, 1, 2, 1, 2, 3].map(step => stepFix(step));
  const batched = started();
  for (const points of [replayFixes([fixes]).points, fixes.flatMap(fix => batched.add(fix, at(30)))]) {
    expect(points).toHaveLength(4);
    expect(trackFigures(points).distanceM).toBeCloseTo(33.4, 1);
  }
});

test('refuses a cached fix from before the start, and inaccurate or meaningless ones', () => {
  const recorder = started();
  const refused = [
    stepFix(500, -600),
    stepFix(0, 1, { acc: 31 }),
    stepFix(0, 1, { acc: -1 }),
    stepFix(0, 1, { lat: NaN }),
    stepFix(0, 1, { lat: 0, lng: 0 }),
  ];
  expect(refused.flatMap(fix => recorder.add(fix, at(1)))).toEqual([]);
  expect(recorder.add(stepFix(0, 2, { acc: 30 }), at(2))).toHaveLength(1);
});

test.each([0, 1, 5, 20])('leaves out a spike at step %i', step => {
  const fixes = stepsFrom(0, 20);
  fixes[step].lng += 0.003;
  const { distanceM } = replayFixes([fixes]);
  expect(distanceM).toBeCloseTo((step % 20 === 0 ? 19 : 20) * STEP_M, 0);
});

describe.each([-HOUR_MS, 13 * HOUR_MS])('when the clock moves by %i ms halfway', shiftMs => {
  const shiftAt = (second: number) => (second > 300 ? shiftMs : 0);
  const shifted = stepsFrom(0, 60).map((fix, step) => ({ ...fix, t: fix.t + shiftAt(step * 10) }));

  test.each([
    ['follow the clock', shifted],
    ['keep satellite time', stepsFrom(0, 60)],
  ])('keeps fixes that %s', (_, fixes) => {
    const recorder = started();
    const points = fixes.flatMap((fix, step) => recorder.add(fix, at(step * 10, shiftAt(step * 10))));
    expect(points.map(point => point.t)).toEqual(stepsFrom(0, 60).map(fix => fix.t));
    expect(recorder.figures(at(600, shiftMs)).elapsedS).toBe(600);
    expect(recorder.reachedLimit(at(600, shiftMs))).toBe(false);
  });

  test('a log replays the same', () => {
    expect(replayFixes([shifted])).toMatchObject({ elapsedS: 600, distanceM: expect.closeTo(60 * STEP_M, 0) });
  });
});

test.each([-HOUR_MS, HOUR_MS])('records on a phone whose clock is always %i ms from satellite time', wrongMs => {
  const recorder = new TrackRecorder(at(0, wrongMs));
  recorder.resume(at(0, wrongMs));
  const points = stepsFrom(0, 20).flatMap((fix, step) => recorder.add(fix, at(step * 10, wrongMs)));
  expect(points).toHaveLength(20);
});

test('stops counting at twelve hours', () => {
  const { elapsedS, points } = replayFixes([stepsFrom(0, 4400)]);
  expect(elapsedS).toBe(43_200);
  expect(points).toHaveLength(4321);
});

test.each([
  ['walk with rests', 'forest', 0.03],
  ['ride', 'open', 0.03],
  ['switchbacks', 'forest', 0.05],
])('measures a simulated %s in the %s', (outing, receiver, tolerance) => {
  const { fixes, truth } = simulateOuting(OUTINGS[outing], RECEIVERS[receiver], 1);
  const { distanceM, movingS } = replayFixes([fixes]);
  expect(Math.abs(distanceM / truth.distanceM - 1)).toBeLessThan(tolerance);
  expect(Math.abs(movingS / truth.movingS - 1)).toBeLessThan(0.06);
});

test.each([
  ['open', 0.1],
  ['forest', 0.22],
])('measures switchbacks in the %s with no speed from the receiver', (sky, tolerance) => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(1, 10), (seed, intervalS) => {
      const { fixes, truth } = simulateOuting(
        OUTINGS.switchbacks,
        { ...RECEIVERS[sky], withSpeed: 0, intervalS },
        seed,
      );
      expect(Math.abs(replayFixes([fixes]).distanceM / truth.distanceM - 1)).toBeLessThan(tolerance);
    }),
    { seed: 7, numRuns: 8 },
  );
});

test.each([1, 0])('adds under 20 m in half an hour of standing under trees, with speed on %i of fixes', withSpeed => {
  const { fixes } = simulateOuting(OUTINGS['standing still'], { ...RECEIVERS.forest, withSpeed }, 2);
  expect(replayFixes([fixes]).distanceM).toBeLessThan(20);
});

test('on any receiver, points keep the 30 m and 5 m rule, run forward, and add up to the live figures', () => {
  const receivers = fc.record({
    wanderM: fc.integer({ min: 0, max: 15 }),
    accuracyM: fc.integer({ min: 2, max: 34 }),
    intervalS: fc.integer({ min: 1, max: 30 }),
    withSpeed: fc.constantFrom(0, 0.5, 1),
    withCourse: fc.constantFrom(0, 1),
    spikes: fc.constantFrom(0, 0.05),
  });
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(OUTINGS)), receivers, fc.nat(), (outing, receiver, seed) => {
      const { fixes } = simulateOuting({ ...outing, seconds: 700 }, { ...RECEIVERS.forest, ...receiver }, seed);
      const { points, distanceM, climbM } = replayFixes([fixes]);
      const broken = points.filter((point, index) => {
        const before = points[index - 1];
        return (
          !(point.acc! <= 30) ||
          (before?.seg === point.seg && !(metresBetween(before, point) >= 5 && point.t! > before.t!))
        );
      });
      expect(broken).toEqual([]);
      expect(trackFigures(points)).toMatchObject({ distanceM, climbM });
    }),
    { seed: 5, numRuns: 150 },
  );
});
