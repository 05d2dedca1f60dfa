// A trail's own segments, put in the order and direction that someone would walk them.
import type { Trail } from '../model';
import type { RouteOptions } from './access';
import { routeAlong, type TrailRoute } from './describe';
import { climbOf } from './heights';
import { positionsBetween } from './lines';
import { buildNetwork, type TrailNetwork } from './network';
import { reversedStretches, stretchOfArc } from './paths';

/** Bounds the search on a trail that is really a web. */
const MOST_STEPS = 4000;

/** The longest walk that repeats no edge: end to end, round a loop, or up a stem and round its loop. */
function longestWalk({ nodeCount, edgeCount, firstExit, exits, arcNode, edgeLengthM }: TrailNetwork): number[] {
  const nodes = Array.from({ length: nodeCount }, (_, node) => node);
  const odd = nodes.filter(node => (firstExit[node + 1] - firstExit[node]) % 2 === 1);
  const starts = odd.length > 0 ? odd : [arcNode[0]];
  let best: number[] = [];
  let bestM = 0;
  for (const start of starts) {
    const used = new Uint8Array(edgeCount);
    const arcs: number[] = [];
    const nextExit = [firstExit[start]];
    let lengthM = 0;
    for (let steps = MOST_STEPS / starts.length + edgeCount * 4; nextExit.length > 0 && steps > 0; steps--) {
      const node = arcs.length > 0 ? arcNode[arcs[arcs.length - 1] ^ 1] : start;
      const exit = nextExit[arcs.length]++;
      if (exit >= firstExit[node + 1]) {
        if (lengthM > bestM + 0.01) [best, bestM] = [[...arcs], lengthM];
        nextExit.pop();
        const arc = arcs.pop();
        if (arc === undefined) break;
        used[arc >> 1] = 0;
        lengthM -= edgeLengthM[arc >> 1];
      } else if (!used[exits[exit] >> 1]) {
        const arc = exits[exit];
        used[arc >> 1] = 1;
        lengthM += edgeLengthM[arc >> 1];
        arcs.push(arc);
        nextExit.push(firstExit[arcNode[arc ^ 1]]);
      }
    }
  }
  return best;
}

/** The walk along one trail, leaving out its side spurs. It starts at a dead end, the lower one if there are two. */
export function walkOfTrail(segments: readonly Trail[]) {
  const network = buildNetwork(segments);
  const { firstExit, arcNode, edgeSegment } = network;
  const arcs = longestWalk(network);
  const stretches =
    arcs.length > 0 ? arcs.map(arc => stretchOfArc(network, arc)) : [{ edge: 0, fromMark: 0, toMark: 0 }];
  const line = stretches.flatMap(({ edge, fromMark, toMark }) =>
    positionsBetween(network, edgeSegment[edge], fromMark, toMark),
  );
  const { climbM = null, descentM = null } = climbOf(line) ?? {};
  const [first, last] = [line[0], line[line.length - 1]];
  const isDeadEnd = (arc: number) => firstExit[arcNode[arc] + 1] - firstExit[arcNode[arc]] === 1;
  const downhill = (descentM ?? 0) > (climbM ?? 0);
  const backwards = arcs.length > 0 && isDeadEnd(arcs[arcs.length - 1] ^ 1) && (downhill || !isDeadEnd(arcs[0]));
  return backwards
    ? { network, stretches: reversedStretches(stretches), start: last, end: first, climbM: descentM }
    : { network, stretches, start: first, end: last, climbM };
}

export function routeOfTrail(segments: readonly Trail[], options: Pick<RouteOptions, 'pace' | 'use'> = {}): TrailRoute {
  const { network, stretches } = walkOfTrail(segments);
  return routeAlong(network, stretches, options);
}
