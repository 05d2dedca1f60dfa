// Samples an elevation model onto another grid.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { blendHeight, type HeightField } from '@guide/core/terrain';
import type { Elevation } from './readElevation';

/** Projecting is slow and nearly linear within a park, so it is done exactly only once in this many cells. */
const EXACT_EVERY = 32;
const CELLS_PER_TURN = 200_000;

interface Target {
  width: number;
  height: number;
  latOfRow(row: number): number;
  lngOfColumn(column: number): number;
}

/** The result lies in shared memory, so worker threads read it without a copy. */
export const sharedFloats = (count: number) => new Float32Array(new SharedArrayBuffer(count * 4));

export async function resample(elevation: Elevation, target: Target): Promise<HeightField> {
  const { width, height, latOfRow, lngOfColumn } = target;
  const heights = sharedFloats(width * height);
  const rowsPerTurn = Math.ceil(CELLS_PER_TURN / width);
  for (let row = 0; row < height; row++) {
    const lat = latOfRow(row);
    let [fromX, fromY] = elevation.pixelOf(lat, lngOfColumn(0));
    for (let start = 0; start < width; start += EXACT_EVERY) {
      const [toX, toY] = elevation.pixelOf(lat, lngOfColumn(start + EXACT_EVERY));
      const [stepX, stepY] = [(toX - fromX) / EXACT_EVERY, (toY - fromY) / EXACT_EVERY];
      for (let i = 0; i < EXACT_EVERY && start + i < width; i++) {
        heights[row * width + start + i] = blendHeight(elevation, fromX + stepX * i, fromY + stepY * i);
      }
      [fromX, fromY] = [toX, toY];
    }
    if (row % rowsPerTurn === rowsPerTurn - 1) await letOthersRun();
  }
  return { width, height, heights };
}
