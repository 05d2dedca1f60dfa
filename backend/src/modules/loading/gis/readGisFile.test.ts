import { lineLengthM } from '@guide/core/geo';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { geoJson, lineFeature, pointShapefile, step, zipOf } from '../../../../test/gisFiles';
import { unzipped } from '../files/archive';
import { takeFeatures } from '../layers/source';
import { featuresOfLayer, readGisFile } from './readGisFile';

const PARK = { lat: 40, lng: -77 };
const featuresOf = async (file, layer?) => featuresOfLayer(await readGisFile(Buffer.from(file)), layer);
const take = async (file, layer, source = {}) =>
  takeFeatures(await featuresOf(file), { file: 'f', ...source }, layer, PARK);

const KML = `\uFEFF<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Folder><Placemark><name> Ridge </name>
  <MultiGeometry><LineString><coordinates>-77,40,0 -77,40.001,0</coordinates></LineString></MultiGeometry></Placemark></Folder></kml>`;
const lineAs = (geometry, crs?) =>
  JSON.stringify({
    type: 'Feature',
    crs: crs && { properties: { name: crs } },
    properties: { NAME: 'Ridge' },
    geometry,
  });

test.each([
  ['GeoJSON', geoJson(lineFeature({ name: 'Ridge' }, step(0), step(10)))],
  [
    'a 3D multi-part line with a repeated point',
    lineAs({
      type: 'MultiLineString',
      coordinates: [
        [
          [-77, 40, 9],
          [-77, 40, 8],
          [-77, 40.001, 0],
        ],
        [],
      ],
    }),
  ],
  [
    'Web Mercator',
    lineAs(
      {
        type: 'LineString',
        coordinates: [
          [-8571600.79, 4865942.28],
          [-8571600.79, 4866087.6],
        ],
      },
      'urn:ogc:def:crs:EPSG::3857',
    ),
  ],
  ['KML', KML],
  ['KMZ', zipOf({ 'doc.kml': '<kml><NetworkLink/></kml>', 'layers/a.kml': KML, '__MACOSX/._doc.kml': 'litter' })],
  [
    'GPX',
    '<gpx><trk><name>Ridge</name><trkseg><trkpt lat="40" lon="-77"><ele>9</ele></trkpt><trkpt lat="40.001" lon="-77"/></trkseg></trk></gpx>',
  ],
])('%s gives the same trail', async (_, file) => {
  expect(await take(file, 'trails')).toMatchObject([
    {
      name: 'Ridge',
      lines: [
        [
          [-77, 40],
          [-77, 40.001],
        ],
      ],
    },
  ]);
});

const utm = (datum: string) =>
  `PROJCS["UTM_18N",GEOGCS["GCS",DATUM["${datum}",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-75.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]`;
const { shp, dbf } = pointShapefile(329274.51, 4429672.97, Buffer.from('Cañón', 'latin1'));
const SITES = { 'gis/Sites.SHP': shp, 'gis/sites.dbf': dbf, 'gis/sites.prj': utm('D_North_American_1983') };

test('a shapefile is read in its own projection and code page', async () => {
  const file = zipOf({ ...SITES, 'gis/sites.cpg': '1252' });
  expect(await take(file, 'facilities', { name: 'name' })).toMatchObject([{ name: 'Cañón', points: [[-77, 40]] }]);
});

test.each([
  [zipOf({ 'a.shp': shp, 'a.dbf': dbf }), 'has no .prj file'],
  [zipOf({ ...SITES, 'gis/sites.prj': utm('D_North_American_1927') }), 'uses NAD27'],
  [zipOf({ ...SITES, 'gis/sites.prj': 'nonsense' }), 'coordinate system that cannot be read'],
  [zipOf({ ...SITES, 'gis/Sites.SHP': shp.subarray(0, 110) }), 'damaged or cut short'],
  [zipOf(SITES), 'is not UTF-8 text'],
  [zipOf({ ...SITES, 'other.kml': KML }), 'holds the layers “Sites”, “other.kml”'],
  [zipOf(SITES).subarray(0, 300), 'damaged or password-protected zip'],
  [shp, 'lone .shp file'],
  [lineAs({ type: 'Point', coordinates: [40, -77] }), 'feature 1: Latitude -77, longitude 40 looks swapped'],
  [lineAs({ type: 'Point', coordinates: [329274, 4429672] }), 'are not degrees'],
  [lineAs({ type: 'Point', coordinates: [329274, 4429672] }, 'EPSG:26718'), 'uses NAD27'],
  [lineAs({ type: 'Point', coordinates: [-87, 40] }), 'over 200 km from the park'],
  [lineAs({ type: 'Point', coordinates: [null, 40] }), 'not a number'],
  [KML, 'holds no points or areas'],
  ['<kml><Placemark></kml>', 'is not valid XML'],
  ['name,lat', 'is not GeoJSON'],
])('a bad file is refused by its cause (%#)', (file, message) =>
  expect(take(file, 'facilities')).rejects.toThrow(message),
);

test('a small zip that unpacks past the limit is refused', () => {
  const zip = zipOf({ 'a.kml': ' '.repeat(600_000), 'b.kml': ' '.repeat(600_000) });
  expect(() => unzipped(zip, /kml$/, 1_000_000)).toThrow('unpacks to more than 1 MB');
});

test('filters ignore case and spaces, and a misspelt one is a fault', async () => {
  const file = geoJson(...['Trail', ' trail', 'Road'].map((TYPE, n) => lineFeature({ TYPE, n }, step(n), step(9))));
  expect(await take(file, 'trails', { where: { type: ['TRAIL'] }, except: { n: ['0'] } })).toMatchObject([
    { number: 2 },
  ]);
  await expect(take(file, 'trails', { where: { KIND: ['Trail'] } })).rejects.toThrow('Its attributes are TYPE, n');
  await expect(take(file, 'trails', { where: { TYPE: ['Trial'] } })).rejects.toThrow('no feature that passes');
});

const DATA = process.env.GUIDE_TEST_DATA;

// GDAL's feature count, and its length on the ellipsoid of all lines and rings.
(DATA ? test : test.skip).each([
  ['boulder-trails.zip', 332, 199949],
  ['east-bay-trails.zip', 184, 1465723],
  ['montgomery-parks.zip', 800, 2465805],
  ['green-ridge-campsites.geojson', 101, 0],
  ['muddy-branch.geojson', 81, 21430],
])('%s agrees with GDAL', async (name, count, metres) => {
  const features = await featuresOf(readFileSync(join(DATA!, 'gis', name)));
  const lines = features.flatMap(feature => [...feature.lines, ...feature.areas.flat()]);
  expect(features).toHaveLength(count);
  expect(Math.abs(lines.reduce((sum, line) => sum + lineLengthM(line), 0) - metres)).toBeLessThanOrEqual(
    metres * 0.005,
  );
});
