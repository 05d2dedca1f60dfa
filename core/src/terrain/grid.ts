// The elevation grid that a pack carries: its file format, and the height at a place.
import { unzlibSync, zlibSync } from 'fflate';
import type { Bbox, LatLng } from '../model';
import { blendHeight, type HeightField } from './heightField';

/** Cells are even steps of longitude and latitude, and together fill the box. */
export interface ElevationGrid extends HeightField {
  bbox: Bbox;
}

/** The height in metres, or null where the grid has none. */
export function gridHeightAt(grid: ElevationGrid, { lat, lng }: LatLng): number | null {
  const [west, south, east, north] = grid.bbox;
  const column = ((lng - west) / (east - west)) * grid.width - 0.5;
  const row = ((north - lat) / (north - south)) * grid.height - 0.5;
  const height = blendHeight(grid, column, row);
  return Number.isNaN(height) ? null : height;
}

// The file is this header (magic, width, height, box), then zlib data. Each cell is a 16-bit count of steps, stored as
// its difference from what its neighbours predict, with all low bytes before all high bytes. Hills are smooth, so
// nearly every difference is tiny and the whole compresses to about two bits a cell.
const MAGIC = 0x454c5631;
const HEADER_BYTES = 40;
const STEP_M = 0.5;
const LOWEST_M = -1000;
const NO_DATA = 0;

const predict = (steps: Uint16Array, index: number, width: number) =>
  index > width ? steps[index - 1] + steps[index - width] - steps[index - width - 1] : index ? steps[index - 1] : 0;

export function encodeGrid({ bbox, width, height, heights }: ElevationGrid): Uint8Array {
  const count = width * height;
  const steps = new Uint16Array(count);
  const planes = new Uint8Array(count * 2);
  for (let i = 0; i < count; i++) {
    steps[i] = Number.isNaN(heights[i]) ? NO_DATA : Math.round((heights[i] - LOWEST_M) / STEP_M);
    const difference = ((steps[i] - predict(steps, i, width)) << 16) >> 16;
    const folded = (difference << 1) ^ (difference >> 15);
    planes[i] = folded;
    planes[count + i] = folded >> 8;
  }
  const body = zlibSync(planes, { level: 3 });
  const file = new Uint8Array(HEADER_BYTES + body.length);
  const header = new DataView(file.buffer);
  header.setUint32(0, MAGIC);
  header.setUint16(4, width);
  header.setUint16(6, height);
  bbox.forEach((edge, i) => header.setFloat64(8 + i * 8, edge));
  file.set(body, HEADER_BYTES);
  return file;
}

export function decodeGrid(file: Uint8Array): ElevationGrid {
  const header = new DataView(file.buffer, file.byteOffset, file.length);
  if (file.length <= HEADER_BYTES || header.getUint32(0) !== MAGIC) throw new Error('This is not an elevation grid');
  const width = header.getUint16(4);
  const height = header.getUint16(6);
  const count = width * height;
  const planes = unzlibSync(file.subarray(HEADER_BYTES));
  if (planes.length !== count * 2) throw new Error('The elevation grid is incomplete');
  const steps = new Uint16Array(count);
  const heights = new Float32Array(count);
  for (let i = 0; i < count; i++) {
    const folded = planes[i] | (planes[count + i] << 8);
    steps[i] = predict(steps, i, width) + ((folded >> 1) ^ -(folded & 1));
    heights[i] = steps[i] === NO_DATA ? NaN : steps[i] * STEP_M + LOWEST_M;
  }
  const edge = (i: number) => header.getFloat64(8 + i * 8);
  return { bbox: [edge(0), edge(1), edge(2), edge(3)], width, height, heights };
}
