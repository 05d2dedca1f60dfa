import { buildNetwork } from '../trails';
import { at, segment } from '../trails/test/sampleNetworks';
import { endsAtStart, routeOfWalk, walkAsDrawn, walkExtended, walkLooped } from '.';

const network = buildNetwork([
  segment('direct', [
    [0, 0],
    [1000, 0],
  ]),
  segment('round', [
    [0, 0],
    [0, 400],
    [1000, 400],
    [1000, 0],
  ]),
  segment('island', [
    [0, -900],
    [500, -900],
  ]),
]);
const empty = { points: [], thereAndBack: false, use: 'hike' };
const drawn = (taps, options = {}) => taps.reduce((walk, tap) => walkExtended(network, walk, tap, options), empty);
const metres = walk => Math.round(routeOfWalk(network, walk)!.distanceM / 10) * 10;

test('taps land on the trail, and the loop closes by new ground', () => {
  const walk = drawn([at(100, -30), at(900, 40), at(900, 40)]);
  const loop = walkLooped(network, walk, {});
  expect([walk.points.length, metres(walk), metres({ ...walk, thereAndBack: true }), metres(loop)]).toEqual([
    2, 800, 1600, 2800,
  ]);
  expect([walk, loop].map(endsAtStart)).toEqual([false, true]);
});

test('a tap that cannot be walked to says why', () => {
  expect(drawn([at(500, -400)])).toBe('farFromTrail');
  expect(drawn([at(500, 0)], { closedIds: new Set(['direct']) })).toBe('notOpen');
  expect(drawn([at(500, 0), at(100, -900)])).toBe('noWay');
});

test('a walk drawn round a closure keeps its shape when the trail opens again', () => {
  const options = { closedIds: new Set(['direct']) };
  const walk = drawn([at(0, 50), at(1000, 50)], options);
  expect([metres(walk), metres(walkAsDrawn(network, walk, options))]).toEqual([1100, 1700]);
});
