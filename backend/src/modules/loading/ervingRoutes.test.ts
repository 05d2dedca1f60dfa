// Routing on a real agency's lines, from its shapefiles up.
import { join } from 'node:path';
import { buildNetwork, routeBetween, summariseTrails } from '@guide/core/trails';
import { routeOfWalk, suggestWalks, walkOfRoute } from '@guide/core/trip';
import { readContentFolder } from './readContentFolder';

const data = process.env.GUIDE_TEST_DATA;
const TRAILHEAD = { lat: 42.62192, lng: -72.38239 };

jest.setTimeout(120_000);

(data ? describe : describe.skip)('Erving State Forest', () => {
  let park, network;
  beforeAll(async () => {
    park = await readContentFolder(join(data!, 'erving'));
    network = buildNetwork(park.trails);
  });

  test.each([
    [2079, { lat: 42.61688, lng: -72.362 }],
    [3999, { lat: 42.60049, lng: -72.38758 }],
  ])('a route that GDAL puts at %d m is within 0.1%% of that', (metres, to) => {
    expect(Math.abs(routeBetween(network, TRAILHEAD, to)!.distanceM / metres - 1)).toBeLessThan(0.001);
  });

  test('every named trail is listed', () => {
    expect(new Set(summariseTrails(park.trails).map(trail => trail.name)).size).toBe(24);
  });

  test('the suggestions from every facility fit, and are the same walks once saved', () => {
    const walks = park.facilities.flatMap(from => suggestWalks(network, { from, minutes: 120 }));
    expect(walks.length).toBeGreaterThan(park.facilities.length * 2);
    for (const { route } of walks) {
      expect(Math.abs(route.minutes / 120 - 1)).toBeLessThanOrEqual(0.15);
      expect(routeOfWalk(network, walkOfRoute(network, route, 'hike')!)!.distanceM).toBeCloseTo(route.distanceM, -1);
    }
  });
});
