import { join } from 'node:path';
import { parkContains } from '@guide/core/geo';
import { closedTrailIdsOf } from '@guide/core/model';
import { buildNetwork, nearestOnTrail, routeBetween, summariseTrails } from '@guide/core/trails';
import { packageRoot } from '../src/paths';
import { readContentFolder } from '../src/modules/loading/readContentFolder';

const SAMPLES = ['heron-lake', 'hemlock-gorge', 'raven-ridge', 'otter-point', 'bittern-marsh', 'maple-hollow'];
let content;
beforeAll(async () => (content = await readContentFolder(join(packageRoot, 'content'))), 30_000);

const inPark = (kind, id) => content[kind].filter(({ parkId }) => parkId === id);

it('invents nothing about a real park', () => {
  const real = content.parks.filter(park => !park.sample);
  expect(real.length).toBeGreaterThan(60);
  for (const park of real) {
    expect(park).toMatchObject({ boundary: null, phone: '', reservationUrl: '', policy: { en: '' }, featured: false });
    expect(['trails', 'facilities', 'advisories', 'events', 'weather'].flatMap(kind => inPark(kind, park.id))).toEqual(
      [],
    );
    expect(park.summary.es).not.toBe('');
  }
});

it.each(SAMPLES)('%s can be walked from end to end, whatever is closed', id => {
  const park = content.parks.find(candidate => candidate.id === id);
  const [segments, facilities] = [inPark('trails', id), inPark('facilities', id)];
  expect(park).toMatchObject({ sample: true, featured: true, phone: expect.stringContaining('55501') });
  expect(summariseTrails(segments).some(({ loop }) => loop)).toBe(true);
  expect(segments.flatMap(({ geometry }) => geometry.coordinates).every(position => position.length === 3)).toBe(true);
  expect(facilities.filter(facility => !parkContains(park, facility))).toEqual([]);

  const network = buildNetwork(segments);
  const start = facilities.find(({ type }) => type === 'visitor_center');
  const closedIds = closedTrailIdsOf(inPark('advisories', id));
  const stranded = options => facilities.filter(facility => !routeBetween(network, start, facility, options));
  expect(facilities.filter(facility => !nearestOnTrail(network, facility, 110))).toEqual([]);
  expect(stranded()).toEqual([]);
  expect(stranded({ closedIds }).filter(({ type }) => type !== 'other')).toEqual([]);
});
