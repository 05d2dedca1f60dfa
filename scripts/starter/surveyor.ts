// Lays out trails and roads as a crew would: at an easy grade, round the water, and clear of the lines already built.
import { polygonContains, toLatLng } from '@guide/core/geo';
import TinyQueue from 'tinyqueue';
import { seededChance } from '../../backend/src/modules/illustrations/chance';
import type { ParkDesign, Place, Spot } from './design';
import { apartM, CELL_M, cellOf, CELLS, isOnRim, movesWithin, smoothed, spotOf } from './grid';
import type { Landform } from './landform';

const MOVES = movesWithin(CELL_M * 2.3);
const SHORE = movesWithin(CELL_M * 2);
const ELBOW_ROOM = movesWithin(60);
const BUILDS = {
  easy: { easyGrade: 0.12, wander: 0.9, smoothing: 9 },
  moderate: { easyGrade: 0.17, wander: 0.9, smoothing: 8 },
  hard: { easyGrade: 0.27, wander: 0.9, smoothing: 6 },
  road: { easyGrade: 0.08, wander: 0.4, smoothing: 36 },
};
export type Build = keyof typeof BUILDS;

export function startSurvey({ heights, isWet, isStream }: Landform, { id: seed, boundary }: ParkDesign) {
  const thickets = seededChance(`thickets of ${seed}`).noise(2);
  const isDamp = (cell: number) => isWet(cell) || SHORE.some(({ offset }) => isWet(cell + offset));
  const undergrowth = Float64Array.from(heights, (_, cell) => thickets(spotOf(cell)[0] / 130, spotOf(cell)[1] / 130));
  const toll = Float64Array.from(heights, (_, cell) => (isWet(cell) ? 40 : isDamp(cell) || isStream(cell) ? 6 : 0));
  const crowding = Float64Array.from(heights, (_, cell) =>
    polygonContains([boundary], toLatLng(spotOf(cell))) ? 0 : 5,
  );

  function settle([east, north, on]: Place): Spot {
    const start = cellOf([east, north]);
    const isAshore = (cell: number) => SHORE.some(({ offset }) => toll[cell + offset] > 0);
    const near = [{ offset: 0, lengthM: 0 }, ...movesWithin(on === 'summit' ? 180 : 400)]
      .map(({ offset, lengthM }) => ({ cell: start + offset, lengthM }))
      .filter(({ cell }) => toll[cell] === 0 && (on !== 'shore' || isAshore(cell)))
      .sort((a, b) => (on === 'summit' ? heights[b.cell] - heights[a.cell] : a.lengthM - b.lengthM));
    if (near.length === 0) throw new Error(`${seed}: no ${on ?? 'dry ground'} near ${east}, ${north}`);
    return spotOf(near[0].cell);
  }

  function cheapestWay(from: Spot, to: Spot, kind: Build): Spot[] {
    const { easyGrade, wander } = BUILDS[kind];
    const [start, end] = [cellOf(from), cellOf(to)];
    const costs = new Float64Array(CELLS).fill(Infinity);
    const before = new Int32Array(CELLS);
    const queue = new TinyQueue([{ cell: start, cost: (costs[start] = 0) }], (a, b) => a.cost - b.cost);
    for (let step = queue.pop(); step && step.cell !== end; step = queue.pop()) {
      if (step.cost > costs[step.cell] || isOnRim(step.cell, 3)) continue;
      for (const { offset, lengthM } of MOVES) {
        const cell = step.cell + offset;
        const grade = (heights[cell] - heights[step.cell]) / lengthM / easyGrade;
        const going = Math.exp(undergrowth[cell] * wander) + grade ** 2 + grade ** 4 / 4 + toll[cell] + crowding[cell];
        const cost = step.cost + lengthM * going;
        if (cost >= costs[cell]) continue;
        costs[cell] = cost;
        before[cell] = step.cell;
        queue.push({ cell, cost });
      }
    }
    const way = [];
    for (let cell = end; cell !== start; cell = before[cell]) way.push(spotOf(cell));
    return way.reverse();
  }

  /** Keeps later lines away from this one. */
  function claim(line: Spot[]) {
    line.slice(1).forEach((to, i) => {
      const from = line[i];
      for (let share = 0; share <= 1; share += CELL_M / 2 / apartM(from, to)) {
        const cell = cellOf([from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]);
        for (const { offset, lengthM } of ELBOW_ROOM) {
          crowding[cell + offset] = Math.max(crowding[cell + offset], 150 / (lengthM / CELL_M) ** 2.5);
        }
      }
    });
  }

  function build(spots: Spot[], kind: Build): Spot[] {
    const way = [spots[0]];
    for (const to of spots.slice(1)) {
      way.push(...cheapestWay(way[way.length - 1], to, kind));
      claim(way);
    }
    const line = smoothed(way, BUILDS[kind].smoothing);
    claim(line);
    return line;
  }

  return { settle, build, claim };
}
