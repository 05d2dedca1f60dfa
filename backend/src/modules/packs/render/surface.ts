// A relief grid enlarged to one tile's pixels, as a cubic B-spline so that contours curve and slopes have no facets.
import { TILE_PX } from '@guide/core/terrain';
import type { Relief, ReliefLevel } from './relief';
import type { Frame } from './scene';

/** A surface has a border of one pixel, so that slopes at the tile's edge match its neighbour's. */
export const SURFACE_SIDE = TILE_PX + 2;
export const surfaceIndex = (x: number, y: number): number => (y + 1) * SURFACE_SIDE + x + 1;

/** For each pixel along one axis, the four cells that it blends and their weights. */
function splineTaps(firstCell: number, cellsPerPx: number, cellCount: number) {
  const cells = new Int32Array(SURFACE_SIDE * 4);
  const weights = new Float32Array(SURFACE_SIDE * 4);
  for (let px = 0; px < SURFACE_SIDE; px++) {
    const position = firstCell + (px - 0.5) * cellsPerPx - 0.5;
    const base = Math.floor(position);
    const t = position - base;
    const u = 1 - t;
    weights.set([u ** 3 / 6, 2 / 3 - t * t + t ** 3 / 2, 2 / 3 - u * u + u ** 3 / 2, t ** 3 / 6], px * 4);
    for (let tap = 0; tap < 4; tap++) cells[px * 4 + tap] = Math.max(0, Math.min(cellCount - 1, base + tap - 1));
  }
  return { cells, weights };
}

export function enlarge(relief: Relief, level: ReliefLevel, frame: Frame, surface: Float32Array): Float32Array {
  const { width, height, heights, cell } = level;
  const cellsPerPx = 1 / (cell * frame.pxPerUnit);
  const across = splineTaps((frame.left - relief.left) / cell, cellsPerPx, width);
  const down = splineTaps((frame.top - relief.top) / cell, cellsPerPx, height);
  const firstRow = down.cells[0];
  const rowCount = down.cells[down.cells.length - 1] - firstRow + 1;

  const rows = new Float32Array(rowCount * SURFACE_SIDE);
  const { cells, weights } = across;
  for (let row = 0; row < rowCount; row++) {
    const start = (firstRow + row) * width;
    for (let x = 0, tap = 0; x < SURFACE_SIDE; x++, tap += 4) {
      rows[row * SURFACE_SIDE + x] =
        heights[start + cells[tap]] * weights[tap] +
        heights[start + cells[tap + 1]] * weights[tap + 1] +
        heights[start + cells[tap + 2]] * weights[tap + 2] +
        heights[start + cells[tap + 3]] * weights[tap + 3];
    }
  }
  for (let y = 0; y < SURFACE_SIDE; y++) {
    const [a, b, c, d] = down.cells.subarray(y * 4, y * 4 + 4).map(row => (row - firstRow) * SURFACE_SIDE);
    const [wa, wb, wc, wd] = down.weights.subarray(y * 4, y * 4 + 4);
    for (let x = 0; x < SURFACE_SIDE; x++) {
      surface[y * SURFACE_SIDE + x] = rows[a + x] * wa + rows[b + x] * wb + rows[c + x] * wc + rows[d + x] * wd;
    }
  }
  return surface;
}
