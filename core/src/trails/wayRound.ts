// Keeps as much of a planned walk as closures allow.
import { openLengths, type RouteOptions } from './access';
import { routeAlong, type TrailRoute } from './describe';
import { SAME_SPOT_M } from './joins';
import type { TrailNetwork } from './network';
import {
  arcOfStretch,
  arcsTo,
  pathLengthM,
  reversedStretches,
  spread,
  stretchOfArc,
  turnsBack,
  type Stretch,
} from './paths';

/** What is left of a walk must be at least this long to be worth offering. */
const SHORTEST_WALK_M = 100;

/**
 * A walk between the same ends that goes round each closed part and leaves out what cannot be reached.
 * Null when an end is cut off, or next to nothing is left.
 */
export function wayRound(network: TrailNetwork, planned: TrailRoute, options: RouteOptions): TrailRoute | null {
  const { arcNode, arcMark } = network;
  const edgeCost = openLengths(network, options);
  const plan = planned.stretches;
  const isOpen = ({ edge }: Stretch) => edgeCost[edge] < Infinity;
  const [first, last] = [plan[0], plan[plan.length - 1]];
  const isAtNode = (mark: number, arc: number) => Math.abs(mark - arcMark[arc]) <= SAME_SPOT_M;
  const startsAtNode = isAtNode(first.fromMark, arcOfStretch(first));
  const endsAtNode = isAtNode(last.toMark, arcOfStretch(last) ^ 1);
  if ((!isOpen(first) && !startsAtNode) || (!isOpen(last) && !endsAtNode)) return null;
  const startNode = (stretch: Stretch) => arcNode[arcOfStretch(stretch)];
  const endNode = arcNode[arcOfStretch(last) ^ 1];

  const walk: Stretch[] = [];
  // Walking up to a closure only to come back is cut out, but never past a turn that the plan itself makes.
  let keepFrom = 0;
  const extend = (stretch: Stretch) => {
    const before = walk[walk.length - 1];
    if (walk.length <= keepFrom || !turnsBack(before, stretch)) return void walk.push(stretch);
    walk.pop();
    if (before.fromMark !== stretch.toMark) walk.push({ ...before, toMark: stretch.toMark });
  };
  for (let i = 0; i < plan.length;) {
    if (isOpen(plan[i])) {
      if (turnsBack(plan[i - 1], plan[i])) keepFrom = walk.length;
      extend(plan[i++]);
      continue;
    }
    const tree = spread(network, edgeCost, [{ node: startNode(plan[i]), cost: 0 }], () => false);
    while (i < plan.length && !(isOpen(plan[i]) && tree.cost[startNode(plan[i])] < Infinity)) i++;
    const rejoin = i < plan.length ? startNode(plan[i]) : endNode;
    if (tree.cost[rejoin] === Infinity) return null;
    for (const arc of arcsTo(network, tree, rejoin).arcs) extend(stretchOfArc(network, arc));
  }

  // A loop with no other way round becomes a walk to the closure and back, on its longer side.
  const isRoundTrip =
    startsAtNode && endsAtNode ? startNode(first) === endNode : Math.abs(first.fromMark - last.toMark) < 1;
  const untilClosed = (side: Stretch[]) =>
    side.slice(
      0,
      side.findIndex(stretch => !isOpen(stretch)),
    );
  const sides = isRoundTrip && pathLengthM(walk) < planned.distanceM / 2 ? [plan, reversedStretches(plan)] : [];
  const [best] = [walk, ...sides.map(untilClosed).map(side => [...side, ...reversedStretches(side)])].sort(
    (a, b) => Math.abs(pathLengthM(a) - planned.distanceM) - Math.abs(pathLengthM(b) - planned.distanceM),
  );
  return pathLengthM(best) < Math.min(SHORTEST_WALK_M, planned.distanceM / 2) || best.length === 0
    ? null
    : { ...routeAlong(network, best, options), startOffM: planned.startOffM, endOffM: planned.endOffM };
}
