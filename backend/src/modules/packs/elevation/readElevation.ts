// Reads an agency's elevation model from a GeoTIFF.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { bboxOf, haversineM } from '@guide/core/geo';
import type { Bbox } from '@guide/core/model';
import { blendHeight, METRES_PER_FOOT, type HeightField } from '@guide/core/terrain';
import { fromArrayBuffer, type GeoTIFFImage } from 'geotiff';
import { PackError } from '../PackError';
import { readGeoreference, type Georeference } from './georeference';

export const ELEVATION_PIXELS_MAX = 50_000_000;
/** Pixels decoded between turns of the event loop, so that a large file does not hold up requests. */
const BAND_PIXELS = 250_000;
/** Anything past these is a no-data mark that the file did not declare, such as -9999 or -32768. */
const LOWEST_M = -500;
const HIGHEST_M = 9000;

export interface Elevation extends HeightField, Pick<Georeference, 'pixelOf'> {
  /** The file that this was read from. */
  source: Uint8Array;
  bbox: Bbox;
  /** A pixel's side on the ground. */
  cellM: number;
  /** Metres, or null where the file has no data. */
  heightAt(lat: number, lng: number): number | null;
}

async function readHeights(image: GeoTIFFImage, declaredMetresPerUnit: number): Promise<HeightField> {
  const [width, height] = [image.getWidth(), image.getHeight()];
  const band = (await image.getGDALMetadata(0)) ?? {};
  const metresPerUnit = /f(oo|ee)?t/i.test(String(band.UNITTYPE)) ? METRES_PER_FOOT : declaredMetresPerUnit;
  const scale = Number(band.SCALE ?? 1) * metresPerUnit;
  const offset = Number(band.OFFSET ?? 0) * metresPerUnit;
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const heights = new Float32Array(width * height);
  const rowsPerBand = Math.ceil(BAND_PIXELS / width / image.getTileHeight()) * image.getTileHeight();
  for (let top = 0; top < height; top += rowsPerBand) {
    const window = [0, top, width, Math.min(height, top + rowsPerBand)];
    const [values] = await image.readRasters({ window, samples: [0] });
    for (let i = 0; i < values.length; i++) {
      const metres = values[i] * scale + offset;
      const known = Math.fround(values[i]) !== noData && metres >= LOWEST_M && metres <= HIGHEST_M;
      heights[top * width + i] = known ? metres : NaN;
    }
    await letOthersRun();
  }
  return { width, height, heights };
}

async function decode(source: Uint8Array): Promise<Elevation> {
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
  const { pixelOf, placeOf, metresPerUnit } = readGeoreference(image);
  const outline = [0, 0.5, 1].flatMap(x => [0, 0.5, 1].map(y => placeOf(x * width - 0.5, y * height - 0.5)));
  const bbox = bboxOf(outline);
  if (!bbox || !outline.every(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90)) {
    throw new PackError("The elevation file's position does not fit its coordinate system.");
  }
  const field = await readHeights(image, metresPerUnit);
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

/** Throws a PackError that names the cause when the file cannot be used. */
export async function readElevation(source: Uint8Array): Promise<Elevation> {
  try {
    return await decode(source);
  } catch (cause) {
    if (cause instanceof PackError) throw cause;
    throw new PackError(
      'The elevation file is not a GeoTIFF, is damaged, or has a rare compression such as LZMA.',
      cause,
    );
  }
}
