// The ground's shape at each level of detail. Every tile reads the same grids, so neighbours meet without a seam.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { blendHeight, latOfWorldY, lngOfWorldX, type HeightField } from '@guide/core/terrain';
import type { Elevation } from '../elevation/readElevation';
import { resample, sharedFloats } from '../elevation/resample';

export interface ReliefLevel extends HeightField {
  /** A cell's side in world units. */
  cell: number;
}

export interface Relief {
  left: number;
  top: number;
  /** Finest first, each half as fine as the last. Gaps are filled, so that slopes do not plunge at the data's edge. */
  levels: ReliefLevel[];
  /** In place of heights, the share of the surrounding ground that has data. Relief fades out where it falls. */
  coverage: ReliefLevel;
  lowM: number;
  highM: number;
  /** Rise over run on the park's steeper ground, which sets the contour interval and the strength of shading. */
  slope: number;
}

const FINEST_CELL_M = 4;
const CELLS_MAX = 9_000_000;
const COVERAGE_CELL_M = 90;
const SAMPLES = 20_000;

function halve({ width, height, heights, cell }: ReliefLevel): ReliefLevel {
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2), cell: cell * 2 };
  const means = sharedFloats(half.width * half.height);
  for (let row = 0; row < half.height; row++) {
    for (let column = 0; column < half.width; column++) {
      let sum = 0;
      let known = 0;
      for (let y = row * 2; y < Math.min(height, row * 2 + 2); y++) {
        for (let x = column * 2; x < Math.min(width, column * 2 + 2); x++) {
          if (Number.isNaN(heights[y * width + x])) continue;
          sum += heights[y * width + x];
          known++;
        }
      }
      means[row * half.width + column] = sum / known;
    }
  }
  return { ...half, heights: means };
}

function fillGaps({ width, heights }: ReliefLevel, coarser: ReliefLevel) {
  for (let i = 0; i < heights.length; i++) {
    if (!Number.isNaN(heights[i])) continue;
    heights[i] = blendHeight(coarser, (i % width) / 2 - 0.25, Math.floor(i / width) / 2 - 0.25);
  }
}

/** Percentiles leave out the false pits and spikes that real elevation files have. */
function measure({ width, heights }: ReliefLevel, cellM: number) {
  const levels: number[] = [];
  const slopes: number[] = [];
  for (let i = 0; i < heights.length - width; i += Math.ceil(heights.length / SAMPLES)) {
    const slope = Math.hypot(heights[i + 1] - heights[i], heights[i + width] - heights[i]) / cellM;
    if (Number.isNaN(slope)) continue;
    levels.push(heights[i]);
    slopes.push(slope);
  }
  if (levels.length === 0) return null;
  const at = (values: number[], share: number) => Float64Array.from(values).sort()[Math.floor(values.length * share)];
  return { lowM: at(levels, 0.01), highM: at(levels, 0.99), slope: at(slopes, 0.8) };
}

/** Null when the elevation model has no heights in the area. */
export async function buildRelief(
  elevation: Elevation,
  area: { left: number; top: number; right: number; bottom: number },
  metresPerUnit: number,
): Promise<Relief | null> {
  const { left, top, right, bottom } = area;
  const widestCell = Math.sqrt(((right - left) * (bottom - top)) / CELLS_MAX);
  const cell = Math.max(Math.max(FINEST_CELL_M, elevation.cellM) / metresPerUnit, widestCell);
  const finest = await resample(elevation, {
    width: Math.ceil((right - left) / cell),
    height: Math.ceil((bottom - top) / cell),
    latOfRow: row => latOfWorldY(top + (row + 0.5) * cell),
    lngOfColumn: column => lngOfWorldX(left + (column + 0.5) * cell),
  });
  const levels = [{ ...finest, cell }];
  const figures = measure(levels[0], cell * metresPerUnit);
  if (!figures) return null;

  let coverage: ReliefLevel = { ...levels[0], heights: finest.heights.map(metres => (Number.isNaN(metres) ? 0 : 1)) };
  while (coverage.cell * metresPerUnit < COVERAGE_CELL_M) coverage = halve(coverage);
  for (let last = levels[0]; last.heights.length > 1; last = levels[levels.length - 1]) {
    await letOthersRun();
    levels.push(halve(last));
  }
  for (let i = levels.length - 2; i >= 0; i--) {
    await letOthersRun();
    fillGaps(levels[i], levels[i + 1]);
  }
  return { left, top, levels, coverage, ...figures };
}
