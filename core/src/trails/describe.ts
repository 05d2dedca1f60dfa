// Turns a path through the network into a route: its line, its figures and its cues.
import { haversineM } from '../geo';
import type { Position } from '../model';
import { paceOf, type RouteOptions } from './access';
import { cuesAlong, type Cue, type Passage } from './cues';
import { walkingMinutes } from './effort';
import { climbOf } from './heights';
import { SAME_SPOT_M } from './joins';
import { positionsBetween } from './lines';
import type { TrailNetwork } from './network';
import { arcOfStretch, stretchLengthM, turnsBack, type Stretch } from './paths';

export interface TrailRoute {
  /** Along trails and roads only. */
  distanceM: number;
  /** Null where the park has no elevation. */
  climbM: number | null;
  descentM: number | null;
  minutes: number;
  /** At least two positions. */
  line: Position[];
  segmentIds: string[];
  /** The first is `start` and the last is `arrive`. */
  cues: Cue[];
  /** Straight distances from the places asked for to the ends of the line. No figure above includes them. */
  startOffM: number;
  endOffM: number;
  stretches: Stretch[];
}

/** Drops stretches of no length, and makes one of two that carry on along an edge. */
function tidied(path: readonly Stretch[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const stretch of path) {
    if (stretchLengthM(stretch) <= SAME_SPOT_M) continue;
    const before = stretches[stretches.length - 1];
    if (
      before?.edge === stretch.edge &&
      Math.abs(before.toMark - stretch.fromMark) <= SAME_SPOT_M &&
      !turnsBack(before, stretch)
    ) {
      before.toMark = stretch.toMark;
    } else stretches.push({ ...stretch });
  }
  return stretches.length > 0 ? stretches : [path[0]];
}

/** Needs at least one stretch, and each must begin where the one before it ends. */
export function routeAlong(network: TrailNetwork, path: readonly Stretch[], options: RouteOptions = {}): TrailRoute {
  const stretches = tidied(path);
  const line: Position[] = [];
  const along: number[] = [];
  const passages: Passage[] = [];
  let distanceM = 0;

  stretches.forEach((stretch, i) => {
    const { edge, fromMark, toMark } = stretch;
    const segment = network.edgeSegment[edge];
    const arc = arcOfStretch(stretch);
    const node = network.arcNode[arc];
    passages.push({
      vertex: Math.max(0, line.length - 1),
      onto: network.segments[segment],
      isJunction: fromMark === network.arcMark[arc] && network.firstExit[node + 1] - network.firstExit[node] > 2,
      turnsBack: turnsBack(stretches[i - 1], stretch),
    });
    for (const position of positionsBetween(network, segment, fromMark, toMark)) {
      const previous = line[line.length - 1];
      const stepM = previous ? haversineM(previous[1], previous[0], position[1], position[0]) : 0;
      if (line.length > 1 && stepM < 0.001) continue;
      line.push(position);
      along.push((distanceM += stepM));
    }
  });

  const { climbM, descentM } = climbOf(line) ?? { climbM: null, descentM: null };
  return {
    distanceM,
    climbM,
    descentM,
    line,
    stretches,
    startOffM: 0,
    endOffM: 0,
    minutes: walkingMinutes(distanceM, climbM, paceOf(options)),
    segmentIds: [...new Set(passages.map(passage => passage.onto.id))],
    cues: cuesAlong(line, along, passages),
  };
}
