// The largest inputs that are read. docs/content-folder.md states them.

export const MEGABYTE = 1_000_000;
export const TABLE_BYTES_MAX = 10 * MEGABYTE;
export const TABLE_ROWS_MAX = 20_000;
export const LAYER_BYTES_MAX = 50 * MEGABYTE;
export const UNPACKED_BYTES_MAX = 200 * MEGABYTE;
export const ELEVATION_BYTES_MAX = 200 * MEGABYTE;
/** Of one layer, after its filter. Every phone keeps them all. */
export const LAYER_SHAPES_MAX = 20_000;

export const tooLargeAdvice = (limitBytes: number): string =>
  `is larger than the limit of ${limitBytes / MEGABYTE} MB. Save a smaller one that holds only what the park needs.`;
