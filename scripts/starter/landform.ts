// Grows a sample park's ground: its designed shape, roughened, then worn by running water into valleys and streams.
import { contours } from 'd3-contour';
import TinyQueue from 'tinyqueue';
import { seededChance } from '../../backend/src/modules/illustrations/chance';
import type { ParkDesign, Spot } from './design';
import { CELL_M, cellOf, CELLS, COLUMNS, isOnRim, NEIGHBOURS, ROWS, smoothed, spotAt, spotOf } from './grid';

export interface Landform {
  heights: Float64Array;
  isWet(cell: number): boolean;
  isStream(cell: number): boolean;
  lakes: Spot[][][];
  streams: Spot[][];
}

const AGES = 16;
const WEAR = 0.022;
/** Larger flows cut no deeper, or they would plane away the falls that a design puts in their way. */
const CUTTING_FLOW_MAX = 700;
const CREEP = 0.42;
const WARP_M = 75;
/** Soft and hard patches of rock, without which water would run in ruled lines along the grid. */
const LUMP_M = 110;

/** Where each cell drains to, found by flooding inward from the rim and the water. `order` runs upstream. */
function drainage(heights: Float64Array, isOutlet: (cell: number) => boolean, inflow?: Spot) {
  const outlets = Array.from(heights.keys()).filter(isOutlet);
  const downstream = new Int32Array(CELLS).fill(-1);
  const flooded = Float64Array.from(heights);
  const queue = new TinyQueue([...outlets], (a, b) => flooded[a] - flooded[b]);
  for (const cell of outlets) downstream[cell] = cell;
  const order: number[] = [];
  for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
    order.push(cell);
    let steepest = 0;
    for (const { offset, lengthM } of NEIGHBOURS) {
      const next = cell + offset;
      if (downstream[next] === -1) {
        downstream[next] = cell;
        flooded[next] = Math.max(flooded[next], flooded[cell] + 1e-3);
        queue.push(next);
      } else if (downstream[cell] !== cell && (flooded[cell] - flooded[next]) / lengthM > steepest) {
        steepest = (flooded[cell] - flooded[next]) / lengthM;
        downstream[cell] = next;
      }
    }
  }
  const flow = new Float64Array(CELLS).fill(1);
  if (inflow) flow[cellOf(inflow)] = CELLS;
  for (const cell of order.toReversed()) if (downstream[cell] !== cell) flow[downstream[cell]] += flow[cell];
  return { downstream, order, flow };
}

function wear(heights: Float64Array, { downstream, order, flow }: ReturnType<typeof drainage>) {
  for (const cell of order) {
    const cut = WEAR * Math.sqrt(Math.min(flow[cell], CUTTING_FLOW_MAX));
    heights[cell] = (heights[cell] + cut * heights[downstream[cell]]) / (1 + cut);
  }
  const before = Float64Array.from(heights);
  for (let cell = 0; cell < CELLS; cell++) {
    if (downstream[cell] === cell) continue;
    const mean = NEIGHBOURS.reduce((sum, { offset }) => sum + before[cell + offset], 0) / NEIGHBOURS.length;
    heights[cell] += (mean - before[cell]) * CREEP;
  }
}

/** Follows each stream from its head, the longest first, until it meets another or reaches open water. */
function traceStreams({ downstream, order }: ReturnType<typeof drainage>, isStream: (cell: number) => boolean) {
  const fed = new Set(order.filter(isStream).map(cell => downstream[cell]));
  const drawn = new Set<number>();
  const streams: Spot[][] = [];
  for (const head of order.toReversed().filter(cell => isStream(cell) && !fed.has(cell))) {
    const cells = [head];
    for (let cell = head; !drawn.has(cell) && downstream[cell] !== cell; cell = downstream[cell])
      cells.push(downstream[cell]);
    if (cells.length < 14) continue;
    for (const cell of cells) drawn.add(cell);
    streams.push(smoothed(cells.map(spotOf), 8));
  }
  return streams;
}

function traceLakes(heights: Float64Array, levelM: number): Spot[][][] {
  const depths = Array.from(heights, metres => levelM - metres);
  const { coordinates } = contours().size([COLUMNS, ROWS]).contour(depths, 0);
  const isWorthDrawing = (ring: unknown[]) => ring.length > 16;
  return coordinates
    .filter(rings => isWorthDrawing(rings[0]))
    .map(rings =>
      rings.filter(isWorthDrawing).map(ring =>
        smoothed(
          ring.map(([x, y]) => spotAt(x - 0.5, y - 0.5)),
          3,
        ),
      ),
    );
}

export function growLandform(design: ParkDesign): Landform {
  const chance = seededChance(design.id);
  const [rough, warpEast, warpNorth] = [chance.noise(6), chance.noise(3), chance.noise(3)];
  const heights = Float64Array.from({ length: CELLS }, (_, cell) => {
    const [east, north] = spotOf(cell);
    const warp = (noise: typeof rough) => noise(east / 420, north / 420) * WARP_M;
    // Turned off the grid's axes, which the noise would otherwise line up with.
    const roughness = rough((east * 0.8 + north * 0.6) / 640, (north * 0.8 - east * 0.6) / 640);
    return design.ground(east + warp(warpEast), north + warp(warpNorth), roughness);
  });
  const lumps = chance.noise(2);
  const smooth = Float64Array.from(heights);
  smooth.forEach((metres, cell) => {
    if (isOnRim(cell)) return;
    const [east, north] = spotOf(cell);
    const slope = Math.hypot(smooth[cell + 1] - metres, smooth[cell + COLUMNS] - metres) / CELL_M;
    heights[cell] +=
      lumps((east * 0.6 + north * 0.8) / LUMP_M, (north * 0.6 - east * 0.8) / LUMP_M) *
      Math.min(slope, 0.3) *
      LUMP_M *
      0.3;
  });
  const levelM = design.waterLevelM ?? -Infinity;
  const isWet = (cell: number) => heights[cell] <= levelM;
  const drain = () => drainage(heights, cell => isOnRim(cell) || isWet(cell), design.inflow);
  for (let age = 0; age < AGES; age++) wear(heights, drain());

  const drained = drain();
  const isStream = (cell: number) => drained.flow[cell] * CELL_M ** 2 >= design.streamHectares * 10_000;
  const lakes = design.waterLevelM === undefined ? [] : traceLakes(heights, levelM);
  heights.forEach((metres, cell) => (heights[cell] = Math.max(metres, levelM)));
  return { heights, isWet, isStream, lakes, streams: traceStreams(drained, isStream) };
}
