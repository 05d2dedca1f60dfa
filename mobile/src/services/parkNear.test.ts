import { park } from '../../../core/src/visit/test/outing';
import { catalog } from './catalog';
import { parkNear } from './parkNear';

test('a park reaches as far as its newest pack', () => {
  const beyond = { lat: 40.15, lng: -77 };
  const publish = north =>
    catalog.set({ ...catalog.get(), parks: [park], mapPacks: [{ parkId: park.id, bbox: [-77.1, 40, -76.9, north] }] });
  publish(40.1);
  expect(parkNear(beyond)).toBeUndefined();
  publish(40.2);
  expect(parkNear(beyond)).toBe(park);
});
