// Shortest paths between a network's nodes.
import FlatQueue from 'flatqueue';
import type { Graph, TrailNetwork } from './network';

/** A part of one edge, walked from one mark to another. */
export interface Stretch {
  edge: number;
  fromMark: number;
  toMark: number;
}

export interface PathTree {
  cost: Float64Array;
  /** The arc by which each node is reached. For the node where the search began at seed i it is `-1 - i`. */
  via: Int32Array;
}

export interface Seed {
  node: number;
  cost: number;
}

/** Dijkstra's search. It ends early once `isDone` says so, which is asked as each node's cost becomes final. */
export function spread(
  { nodeCount, firstExit, exits, arcNode }: Graph,
  edgeCost: Float64Array,
  seeds: readonly Seed[],
  isDone: (node: number, cost: number) => boolean,
): PathTree {
  const cost = new Float64Array(nodeCount).fill(Infinity);
  const via = new Int32Array(nodeCount);
  const queue = new FlatQueue<number>();
  seeds.forEach((seed, i) => {
    if (seed.cost >= cost[seed.node]) return;
    cost[seed.node] = seed.cost;
    via[seed.node] = -1 - i;
    queue.push(seed.node, seed.cost);
  });
  while (queue.length > 0) {
    const reached = queue.peekValue() as number;
    const node = queue.pop() as number;
    if (reached > cost[node]) continue;
    if (isDone(node, reached)) break;
    for (let exit = firstExit[node], end = firstExit[node + 1]; exit < end; exit++) {
      const arc = exits[exit];
      const next = arcNode[arc ^ 1];
      const nextCost = reached + edgeCost[arc >> 1];
      if (nextCost >= cost[next]) continue;
      cost[next] = nextCost;
      via[next] = arc;
      queue.push(next, nextCost);
    }
  }
  return { cost, via };
}

/** The arcs that lead to a node, in order, and which seed they start from. */
export function arcsTo({ arcNode }: Graph, { via }: PathTree, node: number): { arcs: number[]; seed: number } {
  const arcs: number[] = [];
  for (; via[node] >= 0; node = arcNode[via[node]]) arcs.push(via[node]);
  return { arcs: arcs.reverse(), seed: -1 - via[node] };
}

export const stretchOfArc = ({ arcMark }: TrailNetwork, arc: number): Stretch => ({
  edge: arc >> 1,
  fromMark: arcMark[arc],
  toMark: arcMark[arc ^ 1],
});

export const stretchLengthM = ({ fromMark, toMark }: Stretch): number => Math.abs(toMark - fromMark);

export const reversedStretches = (stretches: readonly Stretch[]): Stretch[] =>
  stretches.map(({ edge, fromMark, toMark }) => ({ edge, fromMark: toMark, toMark: fromMark })).reverse();

export const pathLengthM = (stretches: readonly Stretch[]): number =>
  stretches.reduce((sum, stretch) => sum + stretchLengthM(stretch), 0);

export const arcOfStretch = ({ edge, fromMark, toMark }: Stretch): number => edge * 2 + (fromMark <= toMark ? 0 : 1);

/** Whether the second stretch turns back along the first. */
export const turnsBack = (before: Stretch | undefined, after: Stretch): boolean =>
  before !== undefined && arcOfStretch(before) === (arcOfStretch(after) ^ 1);
