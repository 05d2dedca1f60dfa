// The grid that a sample park's ground is modelled on, and smoothing for the lines traced across it.
import simplify from 'simplify-js';
import type { Spot } from './design';

export const CELL_M = 12;
export const COLUMNS = 390;
export const ROWS = 350;
export const CELLS = COLUMNS * ROWS;

export const spotAt = (column: number, row: number): Spot => [
  (column + 0.5 - COLUMNS / 2) * CELL_M,
  (ROWS / 2 - row - 0.5) * CELL_M,
];
export const spotOf = (cell: number): Spot => spotAt(cell % COLUMNS, Math.floor(cell / COLUMNS));
export const cellOf = ([east, north]: Spot): number =>
  Math.floor(ROWS / 2 - north / CELL_M) * COLUMNS + Math.floor(east / CELL_M + COLUMNS / 2);

export const apartM = (a: Spot, b: Spot): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

export function isOnRim(cell: number, depth = 1): boolean {
  const [column, row] = [cell % COLUMNS, Math.floor(cell / COLUMNS)];
  return column < depth || row < depth || column >= COLUMNS - depth || row >= ROWS - depth;
}

/** The moves to every cell within a distance. */
export function movesWithin(metres: number): { offset: number; lengthM: number }[] {
  const reach = Math.floor(metres / CELL_M);
  const moves = [];
  for (let down = -reach; down <= reach; down++) {
    for (let across = -reach; across <= reach; across++) {
      const lengthM = Math.hypot(across, down) * CELL_M;
      if (lengthM > 0 && lengthM <= metres) moves.push({ offset: down * COLUMNS + across, lengthM });
    }
  }
  return moves;
}

export const NEIGHBOURS = movesWithin(CELL_M * 1.5);

export const thinned = (line: Spot[], toleranceM: number): Spot[] =>
  simplify(
    line.map(([x, y]) => ({ x, y })),
    toleranceM,
    true,
  ).map(({ x, y }) => [x, y]);

/** Rounds off a line's corners. Its ends stay where they are. */
export function smoothed(line: Spot[], passes: number): Spot[] {
  let points = line.flatMap((spot, i): Spot[] =>
    i === 0 ? [spot] : [[(spot[0] + line[i - 1][0]) / 2, (spot[1] + line[i - 1][1]) / 2], spot],
  );
  for (let pass = 0; pass < passes; pass++) {
    points = points.map((spot, i, all): Spot => {
      if (i === 0 || i === all.length - 1) return spot;
      const mean = (axis: 0 | 1) => (all[i - 1][axis] + spot[axis] * 2 + all[i + 1][axis]) / 4;
      return [mean(0), mean(1)];
    });
  }
  return thinned(points, 0.6);
}
