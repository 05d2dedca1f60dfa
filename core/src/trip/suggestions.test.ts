import fc from 'fast-check';
import { metresBetween, toLatLng } from '../geo';
import { buildNetwork, nearestOnTrail } from '../trails';
import { at, segment, windingPark } from '../trails/test/sampleNetworks';
import { planWalk, routeOfWalk, suggestWalks, walkOfRoute } from '.';

const requests = fc
  .record({
    seed: fc.nat(),
    side: fc.integer({ min: 3, max: 7 }),
    linked: fc.constantFrom(0.55, 0.7, 0.9),
    pick: fc.nat(),
    vertex: fc.nat(12),
    minutes: fc.integer({ min: 10, max: 240 }),
    pace: fc.constantFrom('relaxed', 'steady', 'brisk'),
    closing: fc.integer({ min: 5, max: 40 }),
  })
  .map(({ pick, vertex, minutes, pace, closing, ...shape }) => {
    const segments = windingPark(shape);
    const closedIds = new Set(segments.filter((_, i) => i % closing === 2).map(({ id }) => id));
    const from = toLatLng(segments[pick % segments.length].geometry.coordinates[vertex]);
    return { segments, network: buildNetwork(segments), request: { from, minutes, pace, closedIds } };
  });

/** Checked on the drawn line against the open segments alone, so that it does not trust the route's own account. */
function expectOnOpenTrail(route, segments, closedIds, from) {
  const open = buildNetwork(segments.filter(({ id }) => !closedIds.has(id)));
  const line = route.line.map(toLatLng);
  const middles = line.slice(1).map((to, i) => ({ lat: (line[i].lat + to.lat) / 2, lng: (line[i].lng + to.lng) / 2 }));
  expect(middles.filter(middle => !nearestOnTrail(open, middle, 2.5))).toEqual([]);
  expect(metresBetween(line[0], from)).toBeLessThan(route.startOffM + 5.1);
  expect(metresBetween(line[0], line.at(-1))).toBeLessThan(5.1);
}

test('every suggestion is a connected round trip on open trails that takes the time asked', () => {
  let answered = 0;
  fc.assert(
    fc.property(requests, ({ segments, network, request }) => {
      const walks = suggestWalks(network, request);
      answered += Math.sign(walks.length);
      expect(walks.length).toBeLessThanOrEqual(3);
      expect(
        new Set(walks.map(({ route }) => [...route.segmentIds].sort().join() + Math.round(route.line[1][0] * 1e5)))
          .size,
      ).toBe(walks.length);
      for (const { route, shape, repeatedShare } of walks) {
        expectOnOpenTrail(route, segments, request.closedIds, request.from);
        expect(Math.abs(route.minutes / request.minutes - 1)).toBeLessThanOrEqual(0.15);
        if (shape === 'loop') expect(repeatedShare).toBeLessThanOrEqual(0.35);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
  expect(answered).toBeGreaterThan(75);
});

test('a saved suggestion is the same walk again, and after a closure stays on open trails', () => {
  let rerouted = 0;
  fc.assert(
    fc.property(requests, fc.nat(), ({ segments, network, request }, pick) => {
      for (const { route } of suggestWalks(network, request)) {
        const walk = walkOfRoute(network, route, 'hike')!;
        const again = routeOfWalk(network, walk)!;
        expect(again.segmentIds).toEqual(route.segmentIds);
        expect(again.distanceM).toBeCloseTo(route.distanceM, 0);

        const closedIds = new Set([route.segmentIds[pick % route.segmentIds.length]]);
        const { closed, route: round } = planWalk(network, walk, { closedIds });
        expect(closed.map(({ id }) => id)).toEqual([...closedIds]);
        if (!round) continue;
        rerouted++;
        expectOnOpenTrail(round, segments, closedIds, toLatLng(route.line[0]));
      }
    }),
    { seed: 2, numRuns: 60 },
  );
  expect(rerouted).toBeGreaterThan(40);
});

const ring = [
  segment('south', [
    [0, 0],
    [1000, 0],
  ]),
  segment('east', [
    [1000, 0],
    [1000, 1000],
  ]),
  segment('rest', [
    [1000, 1000],
    [0, 1000],
    [0, 0],
  ]),
];
const summary = walks => walks.map(({ shape, route }) => `${shape} ${Math.round(route.minutes)}`);

test('a loop that fits comes before a walk there and back', () => {
  expect(summary(suggestWalks(buildNetwork(ring), { from: at(300, 20), minutes: 60 }))).toEqual(['loop 60']);
  expect(summary(suggestWalks(buildNetwork(ring), { from: at(300, 20), minutes: 20 }))).toEqual([
    'thereAndBack 21',
    'thereAndBack 20',
  ]);
});

test('nothing is offered when nothing fits', () => {
  const network = buildNetwork(ring);
  for (const minutes of [300, 0, NaN]) expect(suggestWalks(network, { from: at(0, 0), minutes })).toEqual([]);
  expect(suggestWalks(network, { from: at(0, -2000), minutes: 60 })).toEqual([]);
});

test('a trail drawn over a road is not a loop', () => {
  const twins = [
    segment(
      'road',
      [
        [0, 0],
        [2000, 0],
      ],
      { kind: 'road' },
    ),
    segment('trail', [
      [0, 0],
      [1000, 2],
      [2000, 0],
    ]),
  ];
  expect(summary(suggestWalks(buildNetwork(twins), { from: at(0, 0), minutes: 60 }))).toEqual(['thereAndBack 60']);
});

test('a walk that passes a sight comes first and names it', () => {
  const sights = [{ ...at(1020, 200), name: 'Lookout' }];
  const [first, second] = suggestWalks(buildNetwork(ring), { from: at(500, 0), minutes: 24, sights });
  expect([first.sight?.name, second.sight]).toEqual(['Lookout', null]);
});

describe('a closure on a planned loop', () => {
  const loop = {
    points: [at(100, 0), at(1000, 500), at(300, 1000), at(100, 0)],
    thereAndBack: false,
    use: 'hike' as const,
  };
  const metresWith = (segments, closedId) => {
    const { route } = planWalk(buildNetwork(segments), loop, { closedIds: new Set([closedId]) });
    return route && Math.round(route.distanceM / 10) * 10;
  };

  test('is passed by the nearest way, without walking up to it and back', () => {
    expect(
      metresWith(
        [
          ...ring,
          segment('cut', [
            [800, 0],
            [800, 1000],
          ]),
        ],
        'east',
      ),
    ).toBe(3600);
  });
  test('with no way past, turns it into a walk there and back', () => expect(metresWith(ring, 'east')).toBe(4200));
  test('under its start leaves no way round', () => expect(metresWith(ring, 'south')).toBeNull());
});
