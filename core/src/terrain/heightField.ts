// A rectangle of heights, and reading between its cells.

/** Metres, row by row from the north-west. NaN marks a cell with no data. */
export interface HeightField {
  width: number;
  height: number;
  heights: Float32Array;
}

/**
 * The height at a fractional column and row, where whole numbers are the centres of cells. Neighbours with no data
 * are left out of the blend. NaN outside the field, or where most of the blend would be missing.
 */
export function blendHeight({ width, height, heights }: HeightField, column: number, row: number): number {
  if (!(column >= -0.5 && column <= width - 0.5 && row >= -0.5 && row <= height - 0.5)) return NaN;
  const left = Math.max(0, Math.floor(column));
  const top = Math.max(0, Math.floor(row));
  const across = Math.max(0, column - left);
  const down = Math.max(0, row - top);
  const toRight = left + 1 < width ? 1 : 0;
  const toBelow = top + 1 < height ? width : 0;
  let sum = 0;
  let known = 0;
  for (let corner = 0; corner < 4; corner++) {
    const value = heights[top * width + left + (corner & 1 ? toRight : 0) + (corner & 2 ? toBelow : 0)];
    if (Number.isNaN(value)) continue;
    const weight = (corner & 1 ? across : 1 - across) * (corner & 2 ? down : 1 - down);
    sum += value * weight;
    known += weight;
  }
  return known >= 0.5 ? sum / known : NaN;
}
