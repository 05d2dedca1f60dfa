// Reads an agency's elevation model from a GeoTIFF.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { bboxOf, haversineM, METRES_PER_FOOT } from '@guide/core/geo';
import type { Bbox } from '@guide/core/model';
import { blendHeight, type HeightField } from '@guide/core/terrain';
import { fromArrayBuffer, type GeoTIFFImage } from 'geotiff';
import { PackError } from '../PackError';
import { readGeoreference, type Georeference } from './georeference';
import type { HeightUnit } from './heightUnits';

export const ELEVATION_PIXELS_MAX = 50_000_000;
/** Pixels decoded between turns of the event loop, so that a large file does not hold up requests. */
const BAND_PIXELS = 250_000;
/** Anything past these is a no-data mark that the file did not declare, such as -9999 or -32768. */
const LOWEST_M = -500;
const HIGHEST_M = 9000;
/** In metres, heights between these would top every state park. In feet they are common in the West. */
const LIKELY_FEET = [4500, 21_000];

const unitNeeded = (cause: string) =>
  new PackError(
    `The elevation file ${cause}, and does not say whether its heights are feet or meters. State it as “elevationUnit” in layers.json, “Unit of heights” in the console, or --unit.`,
  );

export interface Elevation extends HeightField, Pick<Georeference, 'pixelOf'> {
  /** The file that this was read from. */
  source: Uint8Array;
  /** What the heights were taken to be in, where the file does not say. */
  unit?: HeightUnit;
  bbox: Bbox;
  /** A pixel's side on the ground. */
  cellM: number;
  /** Metres, or null where the file has no data. */
  heightAt(lat: number, lng: number): number | null;
}

/** A file that names no unit is in metres, as national models are, unless something about it suggests feet. */
async function readHeights(image: GeoTIFFImage, georeference: Georeference, given?: HeightUnit) {
  const [width, height] = [image.getWidth(), image.getHeight()];
  const band = (await image.getGDALMetadata(0)) ?? {};
  const named = String(band.UNITTYPE).trim();
  const own = /f(oo|ee)?t/i.test(named)
    ? METRES_PER_FOOT
    : /^m(et(er|re)s?)?$/i.test(named)
      ? 1
      : georeference.metresPerUnit;
  const isUnstated = own === undefined && !given;
  if (isUnstated && georeference.isLaidOutInFeet) throw unitNeeded('is laid out in feet');
  const metresPerUnit = own ?? (given === 'feet' ? METRES_PER_FOOT : 1);
  const scale = Number(band.SCALE ?? 1) * metresPerUnit;
  const offset = Number(band.OFFSET ?? 0) * metresPerUnit;
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const heights = new Float32Array(width * height);
  const rowsPerBand = Math.ceil(BAND_PIXELS / width / image.getTileHeight()) * image.getTileHeight();
  for (let top = 0; top < height; top += rowsPerBand) {
    const window = [0, top, width, Math.min(height, top + rowsPerBand)];
    const [values] = await image.readRasters({ window, samples: [0] });
    for (let i = 0; i < values.length; i++) {
      const metres = Math.fround(values[i]) === noData ? NaN : values[i] * scale + offset;
      if (isUnstated && metres > LIKELY_FEET[0] && metres < LIKELY_FEET[1])
        throw unitNeeded(`has heights such as ${Math.round(metres)}`);
      heights[top * width + i] = metres >= LOWEST_M && metres <= HIGHEST_M ? metres : NaN;
    }
    await letOthersRun();
  }
  return { width, height, heights, unit: own === undefined ? given : undefined };
}

async function decode(source: Uint8Array, unit?: HeightUnit): Promise<Elevation> {
  const image = await (await fromArrayBuffer(new Uint8Array(source).buffer)).getImage();
  const [width, height] = [image.getWidth(), image.getHeight()];
  if (width * height > ELEVATION_PIXELS_MAX) {
    const limit = `${ELEVATION_PIXELS_MAX / 1e6} million`;
    throw new PackError(
      `The elevation file has ${width} × ${height} pixels, and the limit is ${limit}. Clip it to the park or use larger cells.`,
    );
  }
  if (image.getSamplesPerPixel() >= 3 || image.getBitsPerSample() <= 8) {
    throw new PackError(
      'The elevation file is a picture, such as a photo or hill shading. It needs a band of heights.',
    );
  }
  // The library undoes this packing in the wrong byte order, and would give nonsense.
  if (!image.littleEndian && (await image.getFileDirectory().loadValue('Predictor')) === 2) {
    throw new PackError('The elevation file is big-endian with a predictor. Export it without one.');
  }
  const georeference = readGeoreference(image);
  const { pixelOf, placeOf } = georeference;
  const outline = [0, 0.5, 1].flatMap(x => [0, 0.5, 1].map(y => placeOf(x * width - 0.5, y * height - 0.5)));
  const bbox = bboxOf(outline);
  if (!bbox || !outline.every(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90)) {
    throw new PackError("The elevation file's position does not fit its coordinate system.");
  }
  const field = await readHeights(image, georeference, unit);
  if (field.heights.every(Number.isNaN)) throw new PackError('The elevation file holds no heights.');
  const [from, to] = [placeOf(width / 2, height / 2), placeOf(width / 2 + 1, height / 2 + 1)];
  return {
    ...field,
    source,
    bbox,
    cellM: haversineM(from[1], from[0], to[1], to[0]) / Math.SQRT2,
    pixelOf,
    heightAt(lat, lng) {
      const metres = blendHeight(field, ...pixelOf(lat, lng));
      return Number.isNaN(metres) ? null : metres;
    },
  };
}

/** `unit` is for a file that names none. Throws a PackError that names the cause when the file cannot be used. */
export async function readElevation(source: Uint8Array, unit?: HeightUnit): Promise<Elevation> {
  try {
    return await decode(source, unit);
  } catch (cause) {
    if (cause instanceof PackError) throw cause;
    throw new PackError(
      'The elevation file is not a GeoTIFF, is damaged, or has a rare compression such as LZMA.',
      cause,
    );
  }
}
