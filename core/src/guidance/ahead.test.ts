import { lineLengthM, metresBetween, toLatLng } from '../geo';
import { cuesAtBends, LineRuler, nextStretch } from '.';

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
