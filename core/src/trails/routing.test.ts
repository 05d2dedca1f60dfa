import fc from 'fast-check';
import { lineLengthM, metresBetween, toLatLng } from '../geo';
import { buildNetwork, nearestOnTrail, routeBetween, routeThrough, routeToNearest } from '.';
import { at, segment, windingPark } from './test/sampleNetworks';

const line = (id, from, to, more?) => segment(id, [from, to], more);
const metres = (segments, from, to, options?) => {
  const route = routeBetween(buildNetwork(segments), at(from[0], from[1]), at(to[0], to[1]), options);
  return route && Math.round(route.distanceM);
};
const main = line('main', [0, 0], [1000, 0], { name: 'Ridge' });
const bypass = segment('bypass', [
  [0, 0],
  [0, -300],
  [1000, -300],
  [1000, 0],
]);

describe('joining lines', () => {
  test.each([
    ['an end on the line', 0, 900],
    ['an end 4.5 m short', 4.5, 900],
    ['an end 6 m short', 6, null],
    ['a crossing with no shared vertex', -200, 900],
  ])('%s', (_, startNorth, expected) => {
    expect(metres([main, line('side', [500, startNorth], [500, 400])], [0, 0], [500, 400])).toBe(expected);
  });

  test('lines that touch at a bend of each', () => {
    const upper = segment('upper', [
      [0, 300],
      [400, 0],
      [800, 300],
    ]);
    const lower = segment('lower', [
      [0, -300],
      [400, 0],
      [800, -300],
    ]);
    expect(metres([upper, lower], [0, 300], [800, -300])).toBe(1000);
  });

  test('a line whose end comes back to itself', () => {
    const lollipop = segment('pop', [
      [0, 0],
      [600, 0],
      [600, 300],
      [300, 300],
      [300, 3],
    ]);
    expect(metres([lollipop], [0, 0], [300, 200])).toBe(500);
  });

  test('switchback legs that pass close by stay apart', () => {
    expect(
      metres(
        [
          segment('zig', [
            [-50, 0],
            [200, 0],
            [200, 3],
            [0, 3],
            [0, 100],
          ]),
        ],
        [-50, 0],
        [0, 100],
      ),
    ).toBe(550);
  });

  test('no lines, and lines of no length, give no route', () => {
    expect(metres([], [0, 0], [1, 1])).toBeNull();
    expect(metres([line('dot', [0, 0], [0, 0])], [0, 0], [1, 1])).toBeNull();
    expect(metres([line('dot', [5, 0], [5, 0]), main], [5, 0], [105, 0])).toBe(100);
  });
});

describe('routes', () => {
  test('start and end mid-trail, with the way to the trail kept apart', () => {
    const route = routeBetween(buildNetwork([main]), at(700, 30), at(200, -40))!;
    expect([route.distanceM, route.startOffM, route.endOffM].map(Math.round)).toEqual([500, 30, 40]);
    expect(route.climbM).toBeNull();
  });

  test('a place far from every line has no route', () => expect(metres([main], [0, 0], [500, 600])).toBeNull());

  test('go round a closure, or say that there is no way', () => {
    const closedIds = new Set(['main']);
    expect(metres([main, bypass], [0, 0], [1000, 0], { closedIds })).toBe(1600);
    expect(metres([main, bypass], [0, 0], [500, 0], { closedIds })).toBeNull();
  });

  test('walk someone off a closed trail by its nearer end', () => {
    const options = { closedIds: new Set(['main']), leaveClosed: true };
    expect(metres([main, bypass], [200, 0], [1000, -300], options)).toBe(1500);
    expect(metres([main, bypass], [200, 0], [1000, -300], { ...options, leaveClosed: false })).toBeNull();
  });

  test('honour permitted use, and take unknown use as on foot only', () => {
    const forBikes = { ...bypass, uses: ['bike'] };
    expect(metres([main, forBikes], [0, 0], [1000, 0], { use: 'bike' })).toBe(1600);
    expect(metres([main, forBikes], [0, 0], [1000, 0])).toBe(1000);
    expect(metres([main, forBikes], [0, 0], [500, -300])).toBeNull();
  });

  test('pass over a nearer scrap of line that leads nowhere', () => {
    expect(metres([main, line('lane', [0, 20], [60, 20])], [30, 15], [1000, 0])).toBe(970);
  });

  test('find the nearest place by trail, not by straight line', () => {
    const places = [
      { ...at(500, -300), name: 'near as the crow flies' },
      { ...at(950, 0), name: 'near on foot' },
    ];
    expect(routeToNearest(buildNetwork([main, bypass]), at(500, 0), places)?.place.name).toBe('near on foot');
  });

  test('count climb and time in the direction walked', () => {
    const network = buildNetwork([line('hill', [0, 0, 100], [2000, 0, 350])]);
    const up = routeBetween(network, at(0, 0), at(2000, 0))!;
    const down = routeBetween(network, at(2000, 0), at(1000, 0), { pace: 'relaxed' })!;
    expect([up.climbM, up.minutes, down.climbM, down.descentM, down.minutes].map(n => Math.round(n!))).toEqual([
      250, 60, 0, 125, 20,
    ]);
    expect(nearestOnTrail(network, at(1000, 50))?.heightM).toBeCloseTo(225);
  });

  test('give a cue where there is a choice, and none at a bend or when carrying straight on', () => {
    const falls = segment(
      'falls',
      [
        [600, 0],
        [600, 200],
        [900, 200],
      ],
      { name: 'Falls', blaze: 'blue' },
    );
    const network = buildNetwork([main, falls, line('spur', [300, 0], [300, -100])]);
    const cues = routeThrough(network, [at(0, 0), at(900, 200), at(1000, 0)])!.cues;
    expect(cues.map(({ turn, name, atM }) => `${turn} ${name} ${Math.round(atM)}`)).toEqual([
      'start Ridge 0',
      'left Falls 600',
      'back Falls 1100',
      'left Ridge 1600',
      'arrive Ridge 2000',
    ]);
  });
});

test('every route is as short as a plain search over all vertices finds', () => {
  const park = fc.record({ seed: fc.nat(), a: fc.nat(), b: fc.nat(), closing: fc.integer({ min: 4, max: 30 }) });
  fc.assert(
    fc.property(park, ({ seed, a, b, closing }) => {
      const segments = windingPark({ seed, side: 4, pieces: 6 });
      const open = segments.filter((_, i) => i % closing !== 1);
      const closedIds = new Set(segments.filter(each => !open.includes(each)).map(each => each.id));
      const [from, to] = [a, b].map(n => open[n % open.length].geometry.coordinates[3]);

      const best = new Map([[String(from), 0]]);
      const pieces = open.flatMap(({ geometry: { coordinates } }) =>
        coordinates.slice(1).map((p, i) => [coordinates[i], p]),
      );
      for (let changed = true; changed;) {
        changed = false;
        for (const [p, q] of pieces.flatMap(piece => [piece, [piece[1], piece[0]]])) {
          const viaP = (best.get(String(p)) ?? Infinity) + lineLengthM([p, q]);
          if (viaP < (best.get(String(q)) ?? Infinity)) changed = Boolean(best.set(String(q), viaP));
        }
      }

      const route = routeBetween(buildNetwork(segments), toLatLng(from), toLatLng(to), { closedIds });
      if (!best.has(String(to))) return expect(route).toBeNull();
      expect(route!.distanceM).toBeCloseTo(best.get(String(to))!, 0);
      expect(lineLengthM(route!.line)).toBeCloseTo(route!.distanceM, 3);
      expect(metresBetween(toLatLng(route!.line.at(-1)!), toLatLng(to))).toBeLessThan(0.1);
    }),
    { seed: 1, numRuns: 40 },
  );
});
