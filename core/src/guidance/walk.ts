// A line to follow, with what to say along it.
import { metresBetween, toLatLng, turnBetween, wrapDegrees } from '../geo';
import type { LatLng, Position } from '../model';
import type { Cue, Turn } from '../trails';
import { turnOf } from '../trails/cues';
import { LineRuler } from './ruler';

export interface Walk {
  /** At least two positions. */
  line: readonly Position[];
  cues: readonly Cue[];
  /** Pieces, by the index of their first position, where nobody knows the way: draw them as straight lines. */
  gaps?: readonly number[];
  /** The park's segments that it uses, so that closures can be noticed. */
  segmentIds?: readonly string[];
}

/** A bend is judged over this much ground on each side. */
const SIGHT_M = 25;
const SAME_END_M = 50;

const MIRRORED: Partial<Record<Turn, Turn>> = {
  start: 'arrive',
  arrive: 'start',
  left: 'right',
  right: 'left',
  slightLeft: 'slightRight',
  slightRight: 'slightLeft',
  sharpLeft: 'sharpRight',
  sharpRight: 'sharpLeft',
};

/** For a line with no junctions to go by, such as a recorded track: its plain bends. */
export function cuesAtBends(line: readonly Position[]): Cue[] {
  const ruler = new LineRuler(line);
  const cue = (turn: Turn, atM: number): Cue => ({
    ...ruler.placeAt(atM),
    turn,
    atM,
    name: '',
    blaze: '',
    kind: 'trail',
    bearing: turn === 'arrive' ? ruler.bearingOver(atM - SIGHT_M, atM) : ruler.bearingOver(atM, atM + SIGHT_M),
  });
  const bends: { atM: number; degrees: number }[] = [];
  for (const atM of ruler.along.filter(metres => metres >= SIGHT_M && metres <= ruler.lengthM - SIGHT_M)) {
    const degrees = turnBetween(ruler.bearingOver(atM - SIGHT_M, atM), ruler.bearingOver(atM, atM + SIGHT_M));
    const last = bends[bends.length - 1];
    if (Math.abs(degrees) < 60) continue;
    if (!last || atM - last.atM > SIGHT_M) bends.push({ atM, degrees });
    else if (Math.abs(degrees) > Math.abs(last.degrees)) bends[bends.length - 1] = { atM, degrees };
  }

  return [cue('start', 0), ...bends.map(({ atM, degrees }) => cue(turnOf(degrees), atM)), cue('arrive', ruler.lengthM)];
}

export function reversedWalk({ line, cues, gaps, segmentIds }: Walk): Walk {
  const ruler = new LineRuler(line);
  const reversedCues = cues.map((cue, index): Cue => {
    const { name, blaze, kind } = cues[Math.max(0, index - 1)];
    return {
      ...cue,
      name,
      blaze,
      kind,
      turn: MIRRORED[cue.turn] ?? cue.turn,
      atM: Math.max(0, ruler.lengthM - cue.atM),
      bearing: index === 0 ? wrapDegrees(cue.bearing + 180) : ruler.bearingOver(cue.atM, cue.atM - SIGHT_M),
    };
  });
  return {
    line: [...line].reverse(),
    cues: reversedCues.reverse(),
    gaps: gaps?.map(piece => line.length - 2 - piece).reverse(),
    segmentIds,
  };
}

/** Turns the walk round for someone who stands at its far end. */
export function walkSeenFrom(walk: Walk, place: LatLng): Walk {
  const ruler = new LineRuler(walk.line);
  const { atM } = ruler.bestSpot(place, () => 0);
  const isLoop = metresBetween(toLatLng(walk.line[0]), ruler.placeAt(Infinity)) < SAME_END_M;
  return !isLoop && ruler.lengthM - atM < Math.min(2 * SAME_END_M, ruler.lengthM / 4) ? reversedWalk(walk) : walk;
}

/** The walk's unbroken runs, between its gaps. */
export function knownRuns({ line, gaps = [] }: Walk): Position[][] {
  return [-1, ...gaps].map((gap, index) => line.slice(gap + 1, (gaps[index] ?? line.length) + 1));
}
