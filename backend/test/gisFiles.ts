// Small GIS files and content folders for tests.
import { zipSync } from 'fflate';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Step n lies 11.119 m north of step n - 1. */
export const step = (n: number, east = 0) => [-77 + east * 0.0001, 40 + n * 0.0001];

export const lineFeature = (properties: object, ...coordinates: number[][]) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates },
});

export const pointFeature = (properties: object, coordinates: number[]) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates },
});

export const geoJson = (...features: object[]) => JSON.stringify({ type: 'FeatureCollection', features });

export const zipOf = (files: Record<string, Uint8Array | string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes as string)])));

/** The .shp and .dbf of one point with a NAME. */
export function pointShapefile(x: number, y: number, name: Buffer) {
  const shp = Buffer.alloc(128);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(64, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(1, 32);
  shp.writeInt32BE(1, 100);
  shp.writeInt32BE(10, 104);
  shp.writeInt32LE(1, 108);
  shp.writeDoubleLE(x, 112);
  shp.writeDoubleLE(y, 120);

  const header = Buffer.alloc(65);
  header.writeUInt32LE(1, 4);
  header.writeUInt16LE(65, 8);
  header.writeUInt16LE(1 + name.length, 10);
  header.write('NAME', 32);
  header.write('C', 43);
  header[48] = name.length;
  header[64] = 13;
  return { shp, dbf: Buffer.concat([header, Buffer.from(' '), name]) };
}

export const GUIDE_JSON = '{"name": "Test Parks", "state": "PA", "timeZone": "America/New_York", "sample": true}';

export async function writeFolder(dir: string, files: Record<string, Uint8Array | string>) {
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(dir, name)), { recursive: true });
    await writeFile(join(dir, name), bytes);
  }
  return dir;
}
