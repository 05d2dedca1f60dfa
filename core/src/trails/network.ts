// A park's trails and roads as a graph whose nodes are junctions and dead ends only.
import { lastAtOrBelow } from '../geo';
import type { Trail } from '../model';
import { findJoins, SAME_SPOT_M } from './joins';
import { layOutLines, type Lines } from './lines';

/**
 * An edge is the part of one segment between two nodes. It is walked as one of two arcs:
 * `2 * edge` in the segment's own direction, and `2 * edge + 1` against it.
 */
export interface Graph {
  nodeCount: number;
  /** Where each arc starts. `arc ^ 1` gives where it ends. */
  arcNode: Int32Array;
  /** The arcs that leave node n are `exits` from `firstExit[n]` up to `firstExit[n + 1]`. */
  firstExit: Int32Array;
  exits: Int32Array;
}

export interface TrailNetwork extends Lines, Graph {
  edgeCount: number;
  edgeSegment: Int32Array;
  edgeLengthM: Float64Array;
  /** Each segment's first edge, then the count of edges. */
  firstEdge: Int32Array;
  arcMark: Float64Array;
}

/** Takes one park's segments, roads included. Closures and permitted use are left to each route. */
export function buildNetwork(segments: readonly Trail[]): TrailNetwork {
  const lines = layOutLines(segments);
  const joins = findJoins(lines);
  const cuts = cutMarks(lines, joins);
  const { cutNode, nodeCount } = mergeCuts(cuts, joins);

  const room = cuts.length;
  const [edgeSegment, edgeLengthM] = [new Int32Array(room), new Float64Array(room)];
  const [arcNode, arcMark] = [new Int32Array(room * 2), new Float64Array(room * 2)];
  const firstEdge = new Int32Array(segments.length + 1);
  let edgeCount = 0;
  for (let s = 0, cut = 0; s < segments.length; s++, cut++) {
    const endMark = lines.mark[lines.firstVertex[s + 1] - 1];
    for (; cut + 1 < cuts.length && cuts[cut + 1] <= endMark + SAME_SPOT_M; cut++, edgeCount++) {
      edgeSegment[edgeCount] = s;
      edgeLengthM[edgeCount] = cuts[cut + 1] - cuts[cut];
      for (let end = 0; end < 2; end++) {
        arcNode[edgeCount * 2 + end] = cutNode[cut + end];
        arcMark[edgeCount * 2 + end] = cuts[cut + end];
      }
    }
    firstEdge[s + 1] = edgeCount;
  }

  const edges = { edgeCount, edgeSegment, edgeLengthM, firstEdge, arcMark };
  return { ...lines, ...edges, ...linkArcs(arcNode.subarray(0, edgeCount * 2), nodeCount) };
}

export function linkArcs(arcNode: Int32Array, nodeCount: number): Graph {
  const firstExit = new Int32Array(nodeCount + 1);
  const exits = new Int32Array(arcNode.length);
  for (let arc = 0; arc < exits.length; arc++) firstExit[arcNode[arc]]++;
  for (let node = 1; node <= nodeCount; node++) firstExit[node] += firstExit[node - 1];
  for (let arc = 0; arc < exits.length; arc++) exits[--firstExit[arcNode[arc]]] = arc;
  return { nodeCount, arcNode, firstExit, exits };
}

/** Every segment end and join, in order along the ruler, without repeats. */
function cutMarks({ segments, firstVertex, mark }: Lines, joins: number[]): Float64Array {
  const all = new Float64Array(joins.length + segments.length * 2);
  all.set(joins);
  for (let s = 0; s < segments.length; s++) {
    all[joins.length + s * 2] = mark[firstVertex[s]];
    all[joins.length + s * 2 + 1] = mark[firstVertex[s + 1] - 1];
  }
  all.sort();
  let count = 0;
  for (let i = 0; i < all.length; i++) if (count === 0 || all[i] - all[count - 1] > SAME_SPOT_M) all[count++] = all[i];
  return all.subarray(0, count);
}

/** Joined cuts become one node. */
function mergeCuts(cuts: Float64Array, joins: number[]) {
  const parent = new Int32Array(cuts.length).map((_, cut) => cut);
  const rootAt = (at: number) => {
    let cut = lastAtOrBelow(cuts, at, 0, cuts.length - 1);
    while (parent[cut] !== cut) cut = parent[cut];
    return cut;
  };
  for (let i = 0; i < joins.length; i += 2) {
    const a = rootAt(joins[i]);
    const b = rootAt(joins[i + 1]);
    parent[Math.max(a, b)] = Math.min(a, b);
  }
  const cutNode = new Int32Array(cuts.length);
  let nodeCount = 0;
  for (let cut = 0; cut < cuts.length; cut++) cutNode[cut] = parent[cut] === cut ? nodeCount++ : cutNode[parent[cut]];
  return { cutNode, nodeCount };
}
