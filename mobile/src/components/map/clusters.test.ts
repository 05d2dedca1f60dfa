import fc from 'fast-check';
import { clusteredPins, openCluster } from './clusters';

const pinsAt = places => places.map(([lat, lng], at) => ({ id: `${at}`, lat, lng, color: 'red', spoken: '' }));
const view = zoom => ({ bbox: [-78, 39, -76, 41], center: { lat: 40, lng: -77 }, zoom });

test('every pin shows once at any zoom, and an unchanged view gives the very same pins', () => {
  const near = middle => fc.integer({ min: 0, max: 9999 }).map(step => middle + step / 1e5);
  fc.assert(
    fc.property(fc.array(fc.tuple(near(40), near(-77))), fc.integer({ min: 4, max: 19 }), (places, zoom) => {
      const pins = pinsAt(places);
      const shown = clusteredPins(pins, view(zoom));
      expect(shown.reduce((sum, pin) => sum + (pin.count ?? 1), 0)).toBe(pins.length);
      expect(clusteredPins(pins, view(zoom)).every((pin, at) => pin === shown[at])).toBe(true);
    }),
    { seed: 4 },
  );
});

test('a tap on a cluster zooms just far enough to part it, and lists pins that never part', () => {
  const pins = pinsAt([
    [40, -77],
    [40, -77],
    [40.002, -77],
  ]);
  const { zoom } = openCluster(pins, clusteredPins(pins, view(8))[0]).camera;
  expect(clusteredPins(pins, view(zoom - 1))).toHaveLength(1);
  const parted = clusteredPins(pins, view(zoom));
  expect(
    openCluster(
      pins,
      parted.find(pin => pin.count),
    ),
  ).toEqual({ members: pins.slice(0, 2) });
  expect(
    openCluster(
      pins,
      parted.find(pin => !pin.count),
    ),
  ).toBeNull();
});
