// The open network as a walk from one spot sees it: split at that spot, and measured in minutes.
import { metresBetween, toLatLng } from '../geo';
import { climbOf, walkingMinutes, type RouteOptions, type TrailNetwork, type TrailPoint } from '../trails';
import { openLengths, paceOf } from '../trails/access';
import { positionAt, positionsBetween } from '../trails/lines';
import { linkArcs, type Graph } from '../trails/network';
import { spread, type PathTree, type Stretch } from '../trails/paths';

/** People came for the trails, so a minute on a road counts for more. */
const ROAD_COST = 1.6;
/** Two lines this close all along are one path on the ground, such as a trail drawn over a road. */
const SAME_GROUND_M = 8;

export interface Ground extends Graph {
  start: number;
  /** For each edge, the mean of its two directions, which is exact over any round trip. */
  minutes: Float64Array;
  /** Infinity where closed. */
  cost: Float64Array;
  isRoad: Uint8Array;
  stretchOf(arc: number): Stretch;
}

const risesByNetwork = new WeakMap<TrailNetwork, Float64Array>();

function meanRises(network: TrailNetwork): Float64Array {
  const rises =
    risesByNetwork.get(network) ??
    new Float64Array(network.edgeCount).map((_, edge) => {
      const { edgeSegment, arcMark } = network;
      const climb = climbOf(positionsBetween(network, edgeSegment[edge], arcMark[edge * 2], arcMark[edge * 2 + 1]));
      return climb ? (climb.climbM + climb.descentM) / 2 : 0;
    });
  risesByNetwork.set(network, rises);
  return rises;
}

/** Of two edges on the same ground, leaves open the one given, or else the trail. */
function closeTwins(network: TrailNetwork, open: Float64Array, keptEdge: number) {
  const { arcNode, arcMark, edgeSegment, nodeCount, segments } = network;
  const middleOf = (edge: number) =>
    toLatLng(positionAt(network, edgeSegment[edge], (arcMark[edge * 2] + arcMark[edge * 2 + 1]) / 2));
  const edgeByEnds = new Map<number, number>();
  for (let edge = 0; edge < open.length; edge++) {
    if (open[edge] === Infinity) continue;
    const a = arcNode[edge * 2];
    const b = arcNode[edge * 2 + 1];
    const ends = Math.min(a, b) * nodeCount + Math.max(a, b);
    const twin = edgeByEnds.get(ends);
    if (twin !== undefined && metresBetween(middleOf(edge), middleOf(twin)) < SAME_GROUND_M) {
      const wins = edge === keptEdge || (twin !== keptEdge && segments[edgeSegment[twin]].kind === 'road');
      open[wins ? twin : edge] = Infinity;
      if (!wins) continue;
    }
    edgeByEnds.set(ends, edge);
  }
}

export function groundFrom(network: TrailNetwork, origin: TrailPoint, options: RouteOptions): Ground {
  // The origin becomes a new node: its edge now ends there, and one more edge carries on.
  const added = network.edgeCount;
  const start = network.nodeCount;
  const arcNode = new Int32Array(added * 2 + 2);
  const arcMark = new Float64Array(added * 2 + 2);
  const far = origin.edge * 2 + 1;
  arcNode.set(network.arcNode);
  arcMark.set(network.arcMark.subarray(0, added * 2));
  arcNode.set([start, arcNode[far]], added * 2);
  arcMark.set([origin.mark, arcMark[far]], added * 2);
  [arcNode[far], arcMark[far]] = [start, origin.mark];
  const realEdge = (edge: number) => (edge === added ? origin.edge : edge);
  const lengthOf = (edge: number) => Math.max(0, arcMark[edge * 2 + 1] - arcMark[edge * 2]);

  const open = openLengths(network, options);
  closeTwins(network, open, origin.edge);
  const rises = meanRises(network);
  const [minutes, cost, isRoad] = [new Float64Array(added + 1), new Float64Array(added + 1), new Uint8Array(added + 1)];
  for (let edge = 0; edge <= added; edge++) {
    const real = realEdge(edge);
    const lengthM = lengthOf(edge);
    minutes[edge] = walkingMinutes(lengthM, (rises[real] * lengthM) / network.edgeLengthM[real], paceOf(options));
    isRoad[edge] = network.segments[network.edgeSegment[real]].kind === 'road' ? 1 : 0;
    cost[edge] = open[real] === Infinity ? Infinity : minutes[edge] * (isRoad[edge] ? ROAD_COST : 1);
  }

  const stretchOf = (arc: number) => ({ edge: realEdge(arc >> 1), fromMark: arcMark[arc], toMark: arcMark[arc ^ 1] });
  return { ...linkArcs(arcNode, start + 1), start, minutes, cost, isRoad, stretchOf };
}

export interface TimedTree extends PathTree {
  /** Infinity for a node that was not reached. */
  minutes: Float64Array;
  /** The reached nodes, each after the one that it is reached from. */
  order: number[];
}

export function timedTree(ground: Ground, cost: Float64Array, root: number, mostMinutes: number): TimedTree {
  const order: number[] = [];
  const tree = spread(ground, cost, [{ node: root, cost: 0 }], (node, reached) => {
    order.push(node);
    return reached > mostMinutes * ROAD_COST;
  });
  const minutes = new Float64Array(ground.nodeCount).fill(Infinity);
  for (const node of order) {
    const arc = tree.via[node];
    minutes[node] = arc < 0 ? 0 : minutes[ground.arcNode[arc]] + ground.minutes[arc >> 1];
  }
  return { ...tree, minutes, order };
}
