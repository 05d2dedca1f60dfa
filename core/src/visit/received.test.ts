import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { finish, readGpx, writeGpx } from '../formats';
import { FullTrackSchema, WaypointSchema } from '../model';
import { receiving } from './received';
import { park, START_MS, steps, uuid } from './test/outing';

const DATA = process.env.GUIDE_TEST_DATA;

function receive(xml) {
  let count = 0;
  return finish(
    receiving(readGpx(xml), { fallbackName: 'From Ana', parks: [park], nowMs: START_MS, newId: () => uuid(++count) }),
  );
}

test('a route becomes a track to follow, in its park, with its waypoints', () => {
  const points = steps(1, 101, { t: null });
  const { tracks, waypoints } = receive(
    writeGpx({ routes: [{ points }], waypoints: [{ ...points[5], name: '🌲'.repeat(99), type: 'Plant' }] }),
  );
  expect(tracks).toMatchObject([{ name: 'From Ana', parkId: 'heron', imported: true, elapsedS: 0, activity: 'hike' }]);
  expect(tracks[0].distanceM).toBeCloseTo(1111.9, 0);
  expect(waypoints).toMatchObject([{ title: '🌲'.repeat(80), type: 'plant', placedBy: 'file', trackId: tracks[0].id }]);
});

describe.each(DATA ? readdirSync(join(DATA, 'gpx')).filter(name => name.endsWith('.gpx')) : ['real files'])(
  '%s',
  name => {
    (DATA ? test : test.skip)('gives valid records of the right activity', () => {
      const { tracks, waypoints } = receive(readFileSync(join(DATA!, 'gpx', name), 'utf8'));
      expect(tracks.length).toBeGreaterThan(0);
      expect(v.parse(v.array(FullTrackSchema), tracks)).toMatchObject(tracks);
      expect(v.parse(v.array(WaypointSchema), waypoints)).toMatchObject(waypoints);
      if (/^(hike|bike)/.test(name)) expect(tracks[0].activity).toBe(name.slice(0, 4));
    });
  },
);
