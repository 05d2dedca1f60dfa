// Reads the shapefiles in a zip.
// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The scripts that import the loader need these types too.
/// <reference path="./shpjs.d.ts" />
import { basename } from 'node:path';
import type * as Shp from 'shpjs';
import { mapInTurns } from '../../../turns';
import { InputFault, withinAsync } from '../faults';
import { featureOf, type GisLayer } from './features';
import { projectionFrom } from './projections';

const DELETED_MARK = 0x2a;

/** An edited table may keep its deleted rows, marked. */
function isDeleted(dbf: Uint8Array, row: number): boolean {
  const header = new DataView(dbf.buffer, dbf.byteOffset);
  return dbf[header.getUint16(8, true) + row * header.getUint16(10, true)] === DELETED_MARK;
}

function parseParts({ parseShp, parseDbf }: typeof Shp, shp: Uint8Array, dbf: Uint8Array, cpg: Uint8Array | undefined) {
  try {
    const header = new DataView(dbf.buffer, dbf.byteOffset);
    const isWhole = header.getUint32(4, true) * Math.max(1, header.getUint16(10, true)) <= dbf.length;
    const shapes = parseShp(shp);
    if (isWhole && shapes.length === header.getUint32(4, true)) return { shapes, rows: parseDbf(dbf, cpg) };
  } catch {
    // Reported below, like any other damage.
  }
  throw new InputFault('is damaged or cut short. Export it again.');
}

export async function readShapefiles(entries: Map<string, Uint8Array>): Promise<GisLayer[]> {
  // Its CommonJS build runs only in browsers, and import() always finds the ES module.
  const parser = await import('shpjs');
  const byLowerPath = new Map([...entries].map(([path, bytes]) => [path.toLowerCase(), bytes]));
  const layers: GisLayer[] = [];
  for (const [path, shp] of entries) {
    if (!/\.shp$/i.test(path)) continue;
    await withinAsync(basename(path), async () => {
      const [prj, dbf, cpg] = ['prj', 'dbf', 'cpg'].map(end => byLowerPath.get(path.slice(0, -3).toLowerCase() + end));
      if (!prj) throw new InputFault('has no .prj file, so its coordinate system is unknown. Add the .prj to the zip.');
      if (!dbf) throw new InputFault('has no .dbf file, which holds its names. Add the .dbf to the zip.');
      const toDegrees = projectionFrom(new TextDecoder().decode(prj).trim());
      const { shapes, rows } = parseParts(parser, shp, dbf, cpg);
      const features = await mapInTurns(shapes, (shape, at) =>
        isDeleted(dbf, at) ? [] : [featureOf(at + 1, rows[at], shape, toDegrees)],
      );
      layers.push({ name: basename(path).slice(0, -4), features: features.flat() });
    });
  }
  return layers;
}
