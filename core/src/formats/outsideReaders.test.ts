// Our GPX and KMZ as xmllint, GPSBabel and GDAL read them. Each test is skipped where its program is absent.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeGpx } from './gpxWriter';
import { writingKml } from './kml';
import { finish } from './work';
import { zipWriter } from './zipWriter';

const DATA = process.env.GUIDE_TEST_DATA;
const needs = (program, also = true) => (also && !spawnSync(program, ['--version']).error ? test : test.skip);
const run = (program, ...args) => execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' });

const name = '<script>Ana & Bo <3 ]]> 🌲 =1+1';
const points = [0, 1, 2, 3, 4].map(i => ({
  ...{ lat: (400_001_234 + i * 1000) / 1e7, lng: -77.5432101, alt: 100.5 + i, acc: 5 },
  ...{ t: Date.UTC(2027, 10, 7, 5, 30, i), seg: i < 3 ? 0 : 1 },
}));
const positions = points.map(({ lng, lat }) => [lng, lat]);
const folder = mkdtempSync(join(tmpdir(), 'formats-'));
const [gpx, kmz] = [join(folder, 'a.gpx'), join(folder, 'a.kmz')];

beforeAll(() => {
  const labels = { name, note: 'a\u000Bnote', type: 'view' };
  const lines = [{ ...labels, points }];
  writeFileSync(gpx, writeGpx({ ...labels, tracks: lines, routes: lines, waypoints: [{ ...points[0], ...labels }] }));
  const sights = [points[1], null].map(place => ({ title: name, lines: [name], photos: ['photos/1.jpg'], place }));
  const kml = finish(writingKml({ title: 'Visit', lines: [name], tracks: lines, sights }));
  const zip = zipWriter(points[0].t);
  writeFileSync(
    kmz,
    Buffer.concat([
      finish(zip.adding('doc.kml', kml)),
      finish(zip.adding('photos/1.jpg', new Uint8Array(9))),
      zip.end(),
    ]),
  );
});
afterAll(() => rmSync(folder, { recursive: true }));

const features = (...source) =>
  JSON.parse(run('ogr2ogr', '-f', 'GeoJSON', '-dim', 'XY', '/vsistdout/', ...source)).features;

needs('xmllint', !!DATA)('the GPX is valid by the published schema', () => {
  const result = spawnSync('xmllint', ['--noout', '--schema', join(DATA!, 'gpx/schema/gpx11.xsd'), gpx], {
    encoding: 'utf8',
  });
  expect(result.stderr).toBe(`${gpx} validates\n`);
});

needs('gpsbabel')('GPSBabel reads the same points, heights and times', () => {
  const rows = run(
    'gpsbabel',
    '-t',
    '-i',
    'gpx',
    '-f',
    gpx,
    '-x',
    'nuketypes,waypoints,routes',
    '-o',
    'unicsv,utc=0,prec=7',
    '-F',
    '-',
  );
  expect(rows.trim().split(/\r?\n/).slice(1)).toEqual(
    points.map((point, i) => `${i + 1},${point.lat.toFixed(7)},${point.lng},${point.alt},2027/11/07,05:30:0${i}`),
  );
});

needs('ogr2ogr')('GDAL reads the same segments and names from the GPX', () => {
  expect(features(gpx, 'tracks')).toMatchObject([
    { properties: { name }, geometry: { coordinates: [positions.slice(0, 3), positions.slice(3)] } },
  ]);
});

needs('ogr2ogr')('GDAL reads the same segments from the KMZ, and no place for an unpinned sight', () => {
  const found = features(kmz);
  expect(found.map(feature => [feature.properties.Name, feature.geometry.coordinates])).toEqual([
    [name, [positions.slice(0, 3), positions.slice(3)]],
    [name, positions[1]],
  ]);
  expect(found[1].properties.description).toContain('<p>&lt;script&gt;Ana &amp; Bo');
});
