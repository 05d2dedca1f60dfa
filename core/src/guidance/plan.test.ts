import { buildNetwork } from '../trails';
import { at, segment } from '../trails/test/sampleNetworks';
import { planWay } from '.';

const northward = (id, fromM, toM, eastM = 0) =>
  segment(id, [
    [eastM, fromM],
    [eastM, toM],
  ]);
const network = buildNetwork([
  northward('a', 0, 500),
  northward('b', 500, 1000),
  northward('c', 1000, 2000),
  northward('island', 0, 500, 300),
]);
const plan = (places, options = {}) => planWay(network, at(0, 100), places, options);

test('picks the place that is nearest on foot, not as the crow flies', () => {
  expect(plan([at(300, 100), at(0, 900)])).toMatchObject({
    place: at(0, 900),
    route: { distanceM: expect.closeTo(800, 0) },
  });
});

test.each([
  ['noWay', at(300, 100), {}],
  ['closed', at(0, 1900), { closedIds: new Set(['b']) }],
  ['notPermitted', at(0, 1900), { use: 'bike' }],
  ['closeBy', at(40, 100), {}],
])('falls back to a straight line and gives the reason %s', (reason, place, options) => {
  expect(plan([place], options)).toEqual({ place, route: null, reason });
});

test('outside any park there is only a straight line, and with no places no plan', () => {
  expect(planWay(null, at(0, 0), [at(0, 900), at(0, 400)], {})).toEqual({
    place: at(0, 400),
    route: null,
    reason: 'noWay',
  });
  expect(plan([])).toBeNull();
});

test('the way back ends where it first passes close to the car, and not by a long way round', () => {
  const hairpin = buildNetwork([
    northward('road', 0, 1000),
    segment('bend', [
      [0, 1000],
      [50, 1000],
    ]),
    northward('trail', 400, 1000, 50),
  ]);
  const wayTo = options => planWay(hairpin, at(0, 100), [at(50, 400)], options).route;
  expect(wayTo({})).toMatchObject({ distanceM: expect.closeTo(1550, -1) });
  expect(wayTo({ familiarEnd: true })).toMatchObject({
    distanceM: expect.closeTo(300, 0),
    endOffM: expect.closeTo(50, 0),
  });
});
