import fc from 'fast-check';
import { metresBetween } from '../geo';
import { climbOf, estimateDifficulty, profileOf, routeOfTrail, summariseTrails } from '.';
import { at, segment } from './test/sampleNetworks';

const ridge = { name: 'Ridge' };
const heights = list =>
  segment(
    'h',
    list.map((height, i) => [i * 10, 0, height]),
  ).geometry.coordinates;

test('touching segments of one name are one trail, starting from its lower end', () => {
  const [trail, apart, ...rest] = summariseTrails([
    segment(
      'c',
      [
        [1000, 0, 160],
        [503, 0, 130],
      ],
      ridge,
    ),
    segment(
      'b',
      [
        [0, 0, 100],
        [500, 0, 130],
      ],
      { ...ridge, blaze: 'red' },
    ),
    segment(
      'far',
      [
        [0, 900],
        [100, 900],
      ],
      ridge,
    ),
    segment(
      'road',
      [
        [0, 0],
        [0, 900],
      ],
      { ...ridge, kind: 'road' },
    ),
    segment('unnamed', [
      [0, 0],
      [0, -100],
    ]),
  ]);
  expect(trail).toMatchObject({ id: 'b', segmentIds: ['b', 'c'], climbM: 60, blaze: 'red', loop: false });
  expect(trail.lengthM).toBeCloseTo(997, 0);
  expect(metresBetween(trail, at(0, 0))).toBeLessThan(0.1);
  expect([apart.id, rest]).toEqual(['far', []]);
});

test('a trail is as hard as its hardest rated part and allows only what all parts allow', () => {
  const [trail] = summariseTrails([
    segment(
      'a',
      [
        [0, 0],
        [300, 0],
        [300, 300],
      ],
      { ...ridge, uses: ['hike', 'bike'] },
    ),
    segment(
      'b',
      [
        [300, 300],
        [0, 0],
      ],
      { ...ridge, uses: ['hike'], difficulty: 'hard', difficultyEstimated: false },
    ),
  ]);
  expect(trail).toMatchObject({ difficulty: 'hard', difficultyEstimated: false, uses: ['hike'], loop: true });
});

test("a trail's own line leaves out its spur, and goes up a stem before its loop", () => {
  const stem = segment('stem', [
    [500, 0],
    [0, 0],
  ]);
  const loop = segment('loop', [
    [500, 0],
    [800, 0],
    [800, 400],
    [500, 0],
  ]);
  const route = routeOfTrail([
    loop,
    segment('spur', [
      [200, 0],
      [200, 50],
    ]),
    stem,
  ]);
  expect([route.segmentIds, Math.round(route.distanceM)]).toEqual([['stem', 'loop'], 1700]);
});

test('climb ignores small bumps and counts a cliff once', () => {
  expect(climbOf(heights([100, 102, 100, 102, 100]))?.climbM).toBeLessThanOrEqual(2);
  expect(climbOf(heights([100, 150, 60, 80]))).toEqual({ climbM: 70, descentM: 90 });
  expect(
    climbOf(
      segment('flat', [
        [0, 0],
        [9, 0],
      ]).geometry.coordinates,
    ),
  ).toBeNull();
});

test('walking a line backwards swaps its climb and descent', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 12 }), { minLength: 2 }), list => {
      const back = climbOf(heights([...list].reverse()))!;
      expect(climbOf(heights(list))).toEqual({ climbM: back.descentM, descentM: back.climbM });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a profile is evenly spaced and skips ground with no height', () => {
  const { coordinates } = segment('p', [
    [0, 0, 10],
    [100, 0, 30],
    [190, 0],
  ]).geometry;
  expect(profileOf(coordinates, 5).map(({ atM, heightM }) => [atM, heightM].map(n => n.toFixed(1)).join())).toEqual([
    '0.0,10.0',
    '47.5,19.5',
    '95.0,29.0',
  ]);
});

test.each([
  [2000, null, 'easy'],
  [1000, 120, 'moderate'],
  [7000, 50, 'moderate'],
  [14_000, 0, 'hard'],
])('%d m with a climb of %d is %s', (lengthM, climbM, level) =>
  expect(estimateDifficulty(lengthM, climbM)).toBe(level),
);
