import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeArrayBuffer } from 'geotiff';
import proj4 from 'proj4';
import sharp from 'sharp';
import { cone, hillFile, northOfPin, PIN } from '../../../../test/terrain';
import { readElevation } from './readElevation';

const UTM_18 = '+proj=utm +zone=18 +datum=WGS84';
const MARYLAND_FEET =
  '+proj=lcc +lat_0=37.6666666666667 +lon_0=-77 +lat_1=39.45 +lat_2=38.3 +x_0=399999.9998984 +y_0=0 +datum=NAD83 +units=us-ft';

/** Nine cells that rise 10 a column, with the pin at the centre of the middle one. */
function slopeIn(definition, keys, values = [90, 100, 110, 90, 100, 110, 90, 100, 110]) {
  const [x, y] = proj4('WGS84', definition).forward([PIN.lng, PIN.lat]);
  const corner = keys.GTRasterTypeGeoKey === 2 ? 30 : 45;
  const place = { ModelPixelScale: [30, 30, 0], ModelTiepoint: [0, 0, 0, x - corner, y + corner, 0] };
  return new Uint8Array(
    writeArrayBuffer(Float32Array.from(values), { width: 3, height: 3, GTModelTypeGeoKey: 1, ...place, ...keys }),
  );
}

it('reads heights, and none outside the file or where it has no data', async () => {
  const elevation = await readElevation(hillFile((east, north) => (north > 800 ? NaN : cone(east, north))));
  const at = metres => elevation.heightAt(northOfPin(metres).lat, PIN.lng);
  expect(at(500)).toBeCloseTo(200, 0);
  expect([at(900), at(-1300)]).toEqual([null, null]);
});

it.each([
  ['UTM', UTM_18, { ProjectedCSTypeGeoKey: 32618 }],
  ['Web Mercator', 'EPSG:3857', { ProjectedCSTypeGeoKey: 3857 }],
  [
    'Web Mercator as ArcGIS names it',
    'EPSG:3857',
    {
      GTModelTypeGeoKey: 32767,
      ProjectedCSTypeGeoKey: 32767,
      PCSCitationGeoKey: 'WGS_1984_Web_Mercator_Auxiliary_Sphere',
    },
  ],
  ['a state plane in feet', MARYLAND_FEET, { ProjectedCSTypeGeoKey: 2248 }],
  [
    'a state plane that also names its unit',
    MARYLAND_FEET,
    { ProjectedCSTypeGeoKey: 2248, ProjLinearUnitsGeoKey: 9003 },
  ],
  ['UTM, tied at pixel centres', UTM_18, { ProjectedCSTypeGeoKey: 32618, GTRasterTypeGeoKey: 2 }],
])('places a file in %s', async (_, definition, keys) => {
  expect((await readElevation(slopeIn(definition, keys), 'meters')).heightAt(PIN.lat, PIN.lng)).toBeCloseTo(100, 1);
});

it.each([
  ['its vertical system', { VerticalCSTypeGeoKey: 6360 }, undefined, 30.48],
  ['its vertical system, whatever else is said', { VerticalCSTypeGeoKey: 5703 }, 'feet', 100],
  ['its vertical unit', { VerticalCSTypeGeoKey: 5103, VerticalUnitsGeoKey: 9002 }, undefined, 30.48],
  ['the person who loads it', {}, 'feet', 30.48],
] as const)("takes the unit of a file's heights from %s", async (_, keys, unit, metres) => {
  const file = slopeIn(MARYLAND_FEET, { ProjectedCSTypeGeoKey: 2248, ...keys });
  expect((await readElevation(file, unit)).heightAt(PIN.lat, PIN.lng)).toBeCloseTo(metres, 1);
});

it('takes an undeclared -9999 for no data', async () => {
  const file = slopeIn(UTM_18, { ProjectedCSTypeGeoKey: 32618 }, [1, 1, 1, 1, -9999, 1, 1, 1, 1]);
  expect((await readElevation(file)).heightAt(PIN.lat, PIN.lng)).toBeNull();
});

const plainTiff = (side, space) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'grey' } })
    .toColourspace(space)
    .tiff({ compression: 'deflate' })
    .toBuffer();

function claimingSide(side) {
  const file = hillFile();
  for (const tag of [0, 1]) file.writeUInt32LE(side, file.readUInt32LE(4) + 2 + tag * 12 + 8);
  return file;
}

it.each([
  ['text', () => Buffer.from('id,name\n'), 'not a GeoTIFF'],
  ['a file cut short', () => hillFile().subarray(0, 900), 'damaged'],
  ['a photo', () => plainTiff(8, 'srgb'), 'is a picture'],
  ['hill shading', () => plainTiff(8, 'b-w'), 'is a picture'],
  ['a TIFF with no position', () => plainTiff(8, 'grey16'), 'does not say where'],
  ['NAD27', () => slopeIn(UTM_18, { ProjectedCSTypeGeoKey: 26718, GeogCitationGeoKey: 'NAD27' }), 'NAD27'],
  [
    'a state plane in feet with no unit',
    () => slopeIn(MARYLAND_FEET, { ProjectedCSTypeGeoKey: 2248 }),
    'elevationUnit',
  ],
  [
    'the same with only a vertical datum',
    () =>
      slopeIn(MARYLAND_FEET, { ProjectedCSTypeGeoKey: 2248, ProjLinearUnitsGeoKey: 9003, VerticalCSTypeGeoKey: 5103 }),
    'laid out in feet',
  ],
  [
    'unnamed heights too great for metres',
    () => slopeIn(UTM_18, { ProjectedCSTypeGeoKey: 32618 }, Array(9).fill(8200)),
    'such as 8200',
  ],
  ['too many pixels', () => claimingSide(90_000), '90000 × 90000 pixels'],
  ['no heights', () => hillFile(() => NaN), 'holds no heights'],
])('refuses %s, and says why', async (_, file, cause) => {
  await expect(readElevation(await file())).rejects.toThrow(cause);
});

const data = process.env.GUIDE_TEST_DATA;
(data ? it : it.skip)("agrees with GDAL on an agency's own file", async () => {
  const elevation = await readElevation(readFileSync(join(data, 'erving/erving-state-forest/elevation.tif')));
  expect(Math.abs(elevation.heightAt(42.605, -72.38) - 246.8)).toBeLessThan(1.5);
});
