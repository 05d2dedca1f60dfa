// Rough candidates for a walk of a given time: loops, and walks there and back.
import { arcsTo } from '../trails/paths';
import { timedTree, type Ground, type TimedTree } from './ground';

export interface WalkIdea {
  /** A loop's arcs, or the outward arcs of a walk there and back. */
  arcs: number[];
  /** How much of the last arc is walked before turning back. Null for a loop. */
  turnShare: number | null;
  minutes: number;
}

/** Tighter than the promise made to the visitor, because these times are estimates. */
const FIT = 0.12;
/** Where there are many junctions in reach, each pivot costs more and finds more, so fewer are tried. */
const PIVOTS = { most: 24, fewest: 8, nodeVisits: 8000 };
const LOOPS_PER_PIVOT = 4;
const MOST_TURNING_POINTS = 40;
/** What ground already walked costs on the way on. */
const REPEAT_COST = 4;

const evenSample = <Item>(items: Item[], count: number) =>
  items.length <= count
    ? items
    : Array.from({ length: count }, (_, i) => items[Math.floor((i * items.length) / count)]);

/** Each goes out to a pivot, on by fresh ground to some edge, and home from its far end. */
export function loopIdeas(ground: Ground, home: TimedTree, budget: number): WalkIdea[] {
  const { arcNode, exits, firstExit, minutes, isRoad } = ground;
  const reachable = home.order.filter(node => home.minutes[node] <= budget * 0.45);
  const repeatOn = new Float64Array(ground.nodeCount);
  const repeatHome = new Float64Array(ground.nodeCount);

  const pivots = Math.max(PIVOTS.fewest, Math.min(PIVOTS.most, Math.floor(PIVOTS.nodeVisits / home.order.length)));
  return evenSample(reachable, pivots).flatMap(pivot => {
    const out = arcsTo(ground, home, pivot).arcs;
    const cost = ground.cost.slice();
    for (const arc of out) cost[arc >> 1] *= REPEAT_COST;
    const onward = timedTree(ground, cost, pivot, budget * (1 + FIT) - home.minutes[pivot]);
    const dullness = (edge: number) => minutes[edge] * ((cost[edge] > ground.cost[edge] ? 1 : 0) + isRoad[edge] * 0.3);
    for (const [tree, sums] of [
      [onward, repeatOn],
      [home, repeatHome],
    ] as const) {
      for (const node of tree.order) {
        const arc = tree.via[node];
        sums[node] = arc < 0 ? 0 : sums[arcNode[arc]] + dullness(arc >> 1);
      }
    }

    const closers: { arc: number; total: number; fault: number }[] = [];
    for (const node of onward.order) {
      for (let exit = firstExit[node]; exit < firstExit[node + 1]; exit++) {
        const arc = exits[exit];
        const next = arcNode[arc ^ 1];
        const total = home.minutes[pivot] + onward.minutes[node] + minutes[arc >> 1] + home.minutes[next];
        const miss = Math.abs(total - budget);
        const doublesBack = arc === (onward.via[node] ^ 1) || arc === home.via[next];
        if (miss > budget * FIT || doublesBack || cost[arc >> 1] === Infinity) continue;
        closers.push({ arc, total, fault: miss / 2 + repeatOn[node] + dullness(arc >> 1) + repeatHome[next] });
      }
    }
    // Every edge of one loop closes that same loop, with the same time.
    const distinct = new Map(
      closers.sort((a, b) => a.fault - b.fault).map(closer => [Math.round(closer.total * 100), closer]),
    );
    return [...distinct.values()].slice(0, LOOPS_PER_PIVOT).map(({ arc, total }) => {
      const back = arcsTo(ground, home, arcNode[arc ^ 1]).arcs.map(step => step ^ 1);
      const arcs = [...out, ...arcsTo(ground, onward, arcNode[arc]).arcs, arc, ...back.reverse()];
      return { arcs, turnShare: null, minutes: total };
    });
  });
}

/** Each turns at a junction or dead end that fits, or else wherever half the time is up. */
export function thereAndBackIdeas(ground: Ground, home: TimedTree, budget: number): WalkIdea[] {
  const { arcNode, exits, firstExit, minutes, cost } = ground;
  const half = budget / 2;
  const turns: { arc: number; share: number }[] = [];
  for (const node of home.order) {
    const left = half - home.minutes[node];
    for (let exit = firstExit[node]; left > 0 && exit < firstExit[node + 1]; exit++) {
      const arc = exits[exit];
      const over = minutes[arc >> 1] - left;
      if (cost[arc >> 1] === Infinity || arc === (home.via[node] ^ 1) || over < -half * FIT) continue;
      turns.push({ arc, share: over <= half * FIT ? 1 : left / minutes[arc >> 1] });
    }
  }
  return evenSample(turns, MOST_TURNING_POINTS).map(({ arc, share }) => ({
    arcs: [...arcsTo(ground, home, arcNode[arc]).arcs, arc],
    turnShare: share,
    minutes: 2 * (home.minutes[arcNode[arc]] + share * minutes[arc >> 1]),
  }));
}
