// The trails that a visitor knows: touching segments of one name, taken together.
import { groupBy } from 'es-toolkit/array/groupBy';
import { metresBetween, toLatLng } from '../geo';
import { DIFFICULTIES, type Difficulty, type LatLng, type Trail } from '../model';
import { estimateDifficulty } from './effort';
import { buildNetwork } from './network';
import { pathLengthM } from './paths';
import { walkOfTrail } from './walkingOrder';

/** A trail whose ends are this close brings a walker back to the start. */
export const LOOP_GAP_M = 50;
const SHORTEST_LOOP_M = 200;

/** Its place is where the walk along it starts. */
export interface TrailSummary extends LatLng {
  /** Its first segment's id. */
  id: string;
  parkId: string;
  name: string;
  segmentIds: string[];
  lengthM: number;
  climbM: number | null;
  difficulty: Difficulty;
  difficultyEstimated: boolean;
  /** What every segment with known uses allows. */
  uses: string[];
  blaze: string;
  loop: boolean;
}

/** Takes the segments of one trail, or one unnamed segment. */
export function summariseTrail(unordered: readonly Trail[]): TrailSummary {
  const segments = [...unordered].sort((a, b) => (a.id < b.id ? -1 : 1));
  const { id, parkId, name } = segments[0];
  const walk = walkOfTrail(segments);
  const lengthM = segments.reduce((sum, segment) => sum + segment.lengthM, 0);
  const stated = segments.flatMap(segment => segment.climbM ?? []);
  const climbM = walk.climbM ?? (stated.length > 0 ? stated.reduce((sum, climb) => sum + climb) : null);
  const rated = segments.filter(segment => !segment.difficultyEstimated);
  const hardest = DIFFICULTIES.filter(level => rated.some(segment => segment.difficulty === level)).pop();
  const known = segments.filter(segment => segment.uses.length > 0);
  const start = toLatLng(walk.start);
  const end = toLatLng(walk.end);
  return {
    id,
    parkId,
    name,
    lengthM,
    climbM,
    ...start,
    segmentIds: segments.map(segment => segment.id),
    difficulty: hardest ?? estimateDifficulty(lengthM, climbM),
    difficultyEstimated: hardest === undefined,
    uses: (known[0]?.uses ?? []).filter(use => known.every(segment => segment.uses.includes(use))),
    blaze: segments.find(segment => segment.blaze)?.blaze ?? '',
    loop: pathLengthM(walk.stretches) >= SHORTEST_LOOP_M && metresBetween(start, end) <= LOOP_GAP_M,
  };
}

function touchingGroups(segments: Trail[]): Trail[][] {
  if (segments.length === 1) return [segments];
  const { firstEdge, firstExit, exits, arcNode, edgeSegment } = buildNetwork(segments);
  const grouped = new Set<number>();
  return segments.flatMap((_, first) => {
    if (grouped.has(first) || firstEdge[first] === firstEdge[first + 1]) return [];
    const group = new Set([first]);
    for (const s of group) {
      grouped.add(s);
      for (const node of arcNode.subarray(firstEdge[s] * 2, firstEdge[s + 1] * 2)) {
        for (let exit = firstExit[node]; exit < firstExit[node + 1]; exit++) group.add(edgeSegment[exits[exit] >> 1]);
      }
    }
    return [[...group].map(s => segments[s])];
  });
}

/** The named trails of any number of parks, by name and then longest first. Roads and unnamed segments are left out. */
export function summariseTrails(segments: readonly Trail[]): TrailSummary[] {
  const named = segments.filter(({ kind, name }) => kind === 'trail' && name.trim());
  return Object.values(groupBy(named, ({ parkId, name }) => `${parkId} ${name.trim().toLowerCase()}`))
    .flatMap(touchingGroups)
    .map(summariseTrail)
    .sort((a, b) => (a.name === b.name ? b.lengthM - a.lengthM : a.name < b.name ? -1 : 1));
}
