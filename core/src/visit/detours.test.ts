import fc from 'fast-check';
import { finish } from '../formats';
import { metresBetween, offsetByMetres } from '../geo';
import { seededRandom } from '../track/test/outings';
import { buildNetwork, nearestOnTrail } from '../trails';
import { at, segment } from '../trails/test/sampleNetworks';
import { disclosing } from './disclosure';
import { aTrack, aWaypoint, park, START_MS, uuid } from './test/outing';

/** Corners are metres east and north. The walk has a point every 6 m, each up to 2 m out. */
function walk(corners: number[][], seed = 1) {
  const { uniform } = seededRandom(seed);
  const places = corners.slice(1).flatMap(([east, north], leg) => {
    const [fromEast, fromNorth] = corners[leg];
    const count = Math.ceil(Math.hypot(east - fromEast, north - fromNorth) / 6);
    return Array.from({ length: count }, (_, i) =>
      at(fromEast + ((east - fromEast) * (i + 1)) / count, fromNorth + ((north - fromNorth) * (i + 1)) / count),
    );
  });
  return places.map((place, i) => ({
    ...offsetByMetres(place, 4 * uniform() - 2, 4 * uniform() - 2),
    ...{ alt: 100 + uniform(), acc: 5, t: START_MS + i * 5000, seg: 0 },
  }));
}

const plantAt = ([east, north]: number[], more = {}) =>
  aWaypoint(1, { type: 'plant', ...at(east, north), createdAt: '2027-01-09T14:00:00Z', ...more });
const disclose = (points, records, networks = [], limit = 'exact', id = uuid(1)) =>
  finish(
    disclosing(
      { tracks: [aTrack(points, { id })], waypoints: [], ...records },
      { limit, trimEnds: true },
      { parks: [park], networks },
    ),
  );
const networkOf = (...lines) => buildNetwork(lines.map((line, n) => segment(`trail-${n}`, line)));
const furthestFrom = (network, { tracks }) =>
  Math.max(...tracks[0].points.map(point => nearestOnTrail(network, point, 2000).offM));

const [START, END] = [
  [0, 100],
  [0, 2500],
];
const straight = networkOf([START, END]);

// prettier-ignore
const DETOURS = {
  peak: (deep, wide) => ({ way: [[deep, 1000 + wide / 2]], plants: [[deep, 1000 + wide / 2]] }),
  box: (deep, wide) => ({ way: [[deep, 1000], [deep, 1000 + wide]], plants: [[deep, 1000 + wide / 2]] }),
  'two plants': (deep, wide) => ({ way: [[deep, 1000 + wide / 2]], plants: [[deep / 2, 1000 + wide / 4], [deep, 1000 + wide / 2]] }),
  fork: deep => ({ way: [[deep / 2, 1000], [deep, 1000], [deep / 2, 1005]], plants: [[deep, 1000]] }),
};

const aDetour = (deep, wide) =>
  fc.record({ kind: fc.constantFrom(...Object.keys(DETOURS)), deep, wide, id: fc.uuid(), seed: fc.nat() });
function shareDetour({ kind, deep, wide, id, seed }, networks) {
  const { way, plants } = DETOURS[kind](deep, wide);
  const points = walk([START, [0, 1000], ...way, [0, 1000 + wide], END], seed);
  return disclose(points, { others: plants.map(plant => plantAt(plant)) }, networks, 'exact', id);
}

test('a detour of any shape becomes the trail, with no gap, time or uneven step to mark it', () => {
  fc.assert(
    fc.property(aDetour(fc.integer({ min: 25, max: 180 }), fc.integer({ min: 0, max: 250 })), detour => {
      const shown = shareDetour(detour, [straight]);
      const { points } = shown.tracks[0];
      expect(furthestFrom(straight, shown)).toBeLessThan(20);
      expect(points.filter(({ t, seg, acc }) => t !== null || acc !== null || seg > 0)).toEqual([]);
      expect(Math.max(...points.slice(1).map((point, i) => metresBetween(points[i], point)))).toBeLessThan(10.1);
      expect(Math.abs(shown.figures.distanceM - aTrack(walk([START, END], detour.seed)).distanceM)).toBeLessThan(70);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('in a park with no mapped trails a detour is drawn straight past', () => {
  fc.assert(
    fc.property(aDetour(fc.integer({ min: 60, max: 180 }), fc.integer({ min: 0, max: 120 })), detour => {
      const shown = shareDetour(detour, []);
      expect(shown.detoursWithheld).toBe(true);
      expect(furthestFrom(straight, shown)).toBeLessThan(detour.deep / 2);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('in such a park a plant at a corner of the route costs it nothing', () => {
  // prettier-ignore
  const points = walk([START, [0, 1000], [900, 1000]]);
  expect(disclose(points, { others: [plantAt([0, 1000])] }).detoursWithheld).toBe(false);
});

test('trimming a start outside the park does not strand the tip of a detour', () => {
  fc.assert(
    fc.property(fc.integer({ min: 300, max: 550 }), fc.uuid(), (deep, id) => {
      // prettier-ignore
      const points = walk([[0, -100], [0, 20], [0, deep - 100], [8, 20], [-1500, 30], [-1500, 2000]]);
      const plant = plantAt([0, deep - 100]);
      const shown = disclose(points, { others: [plant] }, [], 'exact', id);
      expect(shown.hasPrivateEnds).toBe(true);
      expect(Math.min(...shown.tracks[0].points.map(point => metresBetween(point, plant)))).toBeGreaterThan(200);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('a private place near home draws no line that points back at the door', () => {
  // prettier-ignore
  const corners = [[0, -1500], [0, -1600], [-60, -1600], [-60, -1300], [-300, -1300], [-300, 500], [300, 500], [300, -1300], [60, -1300], [60, -1600], [0, -1600], [0, -1500]];
  const streets = networkOf(corners);
  fc.assert(
    fc.property(fc.uuid(), id => {
      const shown = disclose(walk(corners), { others: [plantAt([0, -1600], { parkId: null })] }, [], 'exact', id);
      expect(furthestFrom(streets, shown)).toBeLessThan(10);
    }),
    { seed: 7, numRuns: 50 },
  );
});

// prettier-ignore
describe('on trails that bend', () => {
  const bend = [START, [0, 1000], [-120, 1100], [0, 1200], END];
  const network = networkOf(bend, [[0, 1000], [200, 1000]]);

  test('a way up a side trail and back across country leaves no stub', () => {
    const points = walk([START, [0, 1000], [120, 1000], [100, 1100], [0, 1250], END]);
    const shown = disclose(points, { others: [plantAt([100, 1100])] }, [network]);
    expect(furthestFrom(networkOf(bend), shown)).toBeLessThan(21);
  });

  test('a plant at a bend of the trail costs the route nothing', () => {
    const points = walk(bend);
    const shown = disclose(points, { others: [plantAt([-120, 1100])] }, [network]);
    expect(shown).toMatchObject({ detoursWithheld: false, figures: { distanceM: aTrack(points).distanceM } });
    expect(Math.min(...shown.tracks[0].points.map(point => metresBetween(point, at(-120, 1100))))).toBeLessThan(10);
  });
});

// prettier-ignore
describe('a place is private', () => {
  const points = walk([START, [0, 1000], [100, 1050], [0, 1100], END]);
  const atTheTip = new Date(points[168].t).toISOString();

  test.each([
    ['by the limit on the share', { waypoints: [plantAt([100, 1050], { privacy: 'exact' })] }, 'park'],
    ['though its waypoint is from another year', { others: [plantAt([100, 1050], { createdAt: '2020-01-01T00:00:00Z' })] }],
    ['though its waypoint was never placed', { others: [plantAt([0, 0], { lat: null, lng: null, trackId: uuid(1), createdAt: atTheTip })] }],
  ])('%s', (_how, records, limit = 'exact') => {
    expect(furthestFrom(straight, disclose(points, records, [straight], limit))).toBeLessThan(20);
  });

  test('but an exact one, or one far from the track, changes nothing', () => {
    const others = [plantAt([100, 1050], { privacy: 'exact' }), plantAt([300, 1050])];
    expect(disclose(points, { others }, [straight]).tracks[0].points).toEqual(points);
  });
});

test('a pause at a plant that resumes elsewhere does not end the line there', () => {
  // prettier-ignore
  const [before, after] = [walk([START, [0, 1000], [100, 1000]]), walk([[0, 1800], END])];
  const points = [...before, ...after.map(point => ({ ...point, seg: 1 }))];
  const shown = disclose(points, { others: [plantAt([100, 1000])] }, [straight]);
  expect(Math.min(...shown.tracks[0].points.map(point => metresBetween(point, at(100, 1000))))).toBeGreaterThan(200);
});

test('a walk may start at a trailhead where a plant was seen on another day', () => {
  const others = [plantAt(START, { createdAt: '2020-01-01T00:00:00Z' })];
  const [first] = disclose(walk([START, END]), { others }, [straight]).tracks[0].points;
  expect(metresBetween(first, at(0, 100))).toBeLessThan(10);
});

test('a photo that is left out takes the times from the track and from the pins', () => {
  const records = { waypoints: [aWaypoint(2)], others: [plantAt([0, 1000])] };
  const shown = disclose(walk([START, END]), records);
  expect([...shown.tracks[0].points, shown.sights[0].place].filter(({ t }) => t !== null)).toEqual([]);
});
