import { lineLengthM, metresBetween, toLatLng } from '../geo';
import { buildNetwork, routeOfTrail, routeThrough } from '../trails';
import { at, segment } from '../trails/test/sampleNetworks';
import { cuesAtBends, detourAhead, LineRuler, nextStretch, segmentsAhead } from '.';

const north = (metres: number) => [-77, 40 + metres / 111_195];
const line = [0, 500, 1000, 500, 0].map(north);
const walk = { line, cues: cuesAtBends(line) };

test.each([
  [0, 700, 700],
  [600, 400, 1000],
  [1100, 700, 200],
  [1800, 200, 0],
])('from %d m along a walk there and back, the next stretch is %d m and runs one way', (fromM, lengthM, endM) => {
  const stretch = nextStretch(walk, fromM);
  expect(lineLengthM(stretch)).toBeCloseTo(lengthM, 0);
  expect(metresBetween(toLatLng(stretch[0]), new LineRuler(line).placeAt(fromM))).toBeCloseTo(0, 0);
  expect(metresBetween(toLatLng(stretch.at(-1)), toLatLng(north(endM)))).toBeCloseTo(0, 0);
});

// prettier-ignore
describe('with a closure', () => {
  const both = { uses: ['hike', 'bike'] };
  const [before, after] = [segment('before', [[0, 0], [0, 500]], both), segment('after', [[0, 540], [0, 1500]], both)];
  const bridge = segment('bridge', [[0, 500], [12, 520], [0, 540]], both);
  const ford = segment('ford', [[0, 500], [0, 540]], { uses: ['hike'] });
  const road = segment('road', [[0, 500], [-300, 520], [0, 540]], both);
  const crossing = routeOfTrail([before, bridge, after]);

  test('a short segment is ahead from everywhere before it, and neither its neighbour nor one that is passed', () => {
    const idsAhead = fromM => segmentsAhead(crossing, fromM, [before, bridge, road]).map(({ id }) => id);
    for (let fromM = 0; fromM < 480; fromM += 7) expect(idsAhead(fromM)).toEqual(['before', 'bridge']);
    expect([idsAhead(505), idsAhead(548)]).toEqual([['bridge'], []]);
  });

  test.each([['hike', 'ford'], ['bike', 'road']])('the detour for a %s takes the %s', (use, taken) => {
    const network = buildNetwork([before, bridge, after, ford, road]);
    for (let fromM = 0; fromM < 60; fromM += 3) {
      const detour = detourAhead(network, crossing, fromM, { use, closedIds: new Set(['bridge']) });
      expect(detour.segmentIds).toEqual(['before', taken, 'after']);
    }
  });

  test('a loop that can only be given up has no detour', () => {
    const corners = [[0, 0], [0, 1000], [1000, 1000], [1000, 0], [0, 0]];
    const network = buildNetwork(corners.slice(1).map((corner, side) => segment(`side-${side}`, [corners[side], corner])));
    const loop = routeThrough(network, [at(0, 0), at(0, 500), at(500, 1000), at(1000, 500), at(500, 0), at(0, 0)]);
    expect(detourAhead(network, loop, 200, { closedIds: new Set(['side-2']) })).toBeNull();
  });
});
