import fc from 'fast-check';
import {
  bboxAround,
  bboxContains,
  bboxOf,
  bearingBetween,
  coordinateText,
  mapLinkTo,
  metresBetween,
  offsetByMetres,
  parkAt,
  polygonContains,
  readCoordinates,
  turnBetween,
} from '.';

const degrees = (limit: number) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(n => n / 1e5);
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });
const inhabited = fc.record({ lat: degrees(70), lng: degrees(179) });
const metres = fc.integer({ min: -2000, max: 2000 });
const check = property => fc.assert(property, { seed: 2, numRuns: 500 });
const square = (half: number) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [-77 + x * half, 40 + y * half]);

test('distance is symmetric, obeys the triangle rule, and is 11.119 m for 0.0001° north', () => {
  expect(metresBetween({ lat: 40, lng: -77 }, { lat: 40.0001, lng: -77 })).toBeCloseTo(11.119, 3);
  check(
    fc.property(anywhere, anywhere, anywhere, (a, b, c) => {
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a), 3);
      expect(metresBetween(a, c)).toBeLessThanOrEqual(metresBetween(a, b) + metresBetween(b, c) + 1);
    }),
  );
});

test('an offset has the length and bearing asked for, and lies in the box of its reach', () => {
  check(
    fc.property(inhabited, metres, metres, (from, east, north) => {
      const [to, length] = [offsetByMetres(from, east, north), Math.hypot(east, north)];
      fc.pre(length > 0);
      expect(metresBetween(from, to) / length).toBeCloseTo(1, 2);
      expect(turnBetween((Math.atan2(east, north) * 180) / Math.PI, bearingBetween(from, to))).toBeCloseTo(0, 1);
      expect(bboxContains(bboxAround(from, length * 1.01), to)).toBe(true);
      expect(bboxContains(bboxAround(from, length * 0.7), to)).toBe(false);
    }),
  );
});

test('a polygon holds what its outer ring holds, less its hole', () => {
  const [outer, hole] = [square(0.0100005), square(0.0030005)];
  check(
    fc.property(metres, metres, (east, north) => {
      const place = offsetByMetres({ lat: 40, lng: -77 }, east / 2, north / 1.5);
      expect(polygonContains([outer, hole], place)).toBe(
        bboxContains(bboxOf(outer), place) && !bboxContains(bboxOf(hole), place),
      );
    }),
  );
});

test('a house just over the boundary is in no park', () => {
  const park = { lat: 40, lng: -77, boundary: { coordinates: [[square(0.001)]] } };
  expect(parkAt([park], { lat: 40.00099, lng: -77 })).toBe(park);
  expect(parkAt([park], { lat: 40.00101, lng: -77 })).toBeUndefined();
  expect(parkAt([{ ...park, boundary: null }], { lat: 40.005, lng: -77 })).toBeUndefined();
});

test('coordinates read back as written, and as pasted from a map link', () => {
  check(
    fc.property(anywhere, place => {
      for (const text of [coordinateText(place), mapLinkTo(place), ` (${coordinateText(place).replace(',', ', ')})\n`])
        expect(metresBetween(readCoordinates(text), place)).toBeLessThan(0.01);
    }),
  );
});

test.each(['39.5 −77.25', '39.5°, -77.25°', '39.5° N, 77.25° W', '39.5N 77.25w', '39.5° N, 77.25° O'])(
  '%j is read',
  text => {
    expect(readCoordinates(text)).toEqual({ lat: 39.5, lng: -77.25 });
  },
);

test.each([
  '',
  '39,5',
  '39.5',
  '39,5 -77,25',
  '91.0, 10',
  '39.5, 181',
  '39.5, -77.25, 3',
  '39.5 N, -77.25 W',
  '39.5 W, 77.25 N',
])('%j is no place', text => {
  expect(readCoordinates(text)).toBeNull();
});
