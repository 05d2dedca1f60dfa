// Writes heights as a compressed GeoTIFF in WGS 84. The geotiff package can only write uncompressed files.
import { deflateSync } from 'node:zlib';
import type { Bbox } from '@guide/core/model';

const TYPES = { text: 2, short: 3, long: 4, double: 12 };
type Tag = [id: number, type: keyof typeof TYPES, values: number[]];

const STEP_M = 0.05;
const NO_DATA = 65535;
const textOf = (text: string) => [...Buffer.from(`${text}\0`)];

function bytesOf([, type, values]: Tag): Buffer {
  const Numbers = { text: Uint8Array, short: Uint16Array, long: Uint32Array, double: Float64Array }[type];
  return Buffer.from(new Numbers(values).buffer);
}

/** Heights run row by row from the north-west, from 0 to 3,276 m. NaN is written as no data. */
export function writeGeoTiff(heights: ArrayLike<number>, width: number, [west, south, east, north]: Bbox): Buffer {
  const height = heights.length / width;
  const steps = Uint16Array.from(heights, metres => (Number.isNaN(metres) ? NO_DATA : Math.round(metres / STEP_M)));
  const strip = deflateSync(
    steps.map((step, i) => (i % width ? step - steps[i - 1] : step)),
    { level: 9 },
  );
  const scale = `<GDALMetadata><Item name="SCALE" sample="0" role="scale">${STEP_M}</Item></GDALMetadata>`;
  const tags: Tag[] = [
    [256, 'long', [width]],
    [257, 'long', [height]],
    [258, 'short', [16]], // Bits in a sample
    [259, 'short', [8]], // Deflate
    [262, 'short', [1]], // Zero is black
    [273, 'long', [8]], // The strip follows the header
    [277, 'short', [1]], // One band
    [278, 'long', [height]], // Rows in the strip
    [279, 'long', [strip.length]],
    [317, 'short', [2]], // Each sample is a difference from the last
    [339, 'short', [1]], // Unsigned
    [33550, 'double', [(east - west) / width, (north - south) / height, 0]],
    [33922, 'double', [0, 0, 0, west, north, 0]],
    [34735, 'short', [1, 1, 0, 3, 1024, 0, 1, 2, 1025, 0, 1, 1, 2048, 0, 1, 4326]],
    [42112, 'text', textOf(scale)],
    [42113, 'text', textOf(String(NO_DATA))],
  ];

  const padded = (bytes: Buffer) => Buffer.concat([bytes], bytes.length + (bytes.length % 2));
  const parts = [Buffer.from('II*\0\0\0\0\0'), padded(strip)];
  const end = () => parts.reduce((sum, part) => sum + part.length, 0);
  const directory = Buffer.alloc(2 + tags.length * 12 + 4);
  directory.writeUInt16LE(tags.length);
  tags.forEach((tag, i) => {
    const [at, bytes] = [2 + i * 12, bytesOf(tag)];
    directory.writeUInt16LE(tag[0], at);
    directory.writeUInt16LE(TYPES[tag[1]], at + 2);
    directory.writeUInt32LE(tag[2].length, at + 4);
    if (bytes.length <= 4) return void bytes.copy(directory, at + 8);
    directory.writeUInt32LE(end(), at + 8);
    parts.push(padded(bytes));
  });
  parts[0].writeUInt32LE(end(), 4);
  return Buffer.concat([...parts, directory]);
}
