// What to tell a walker at each junction, as data for the screens to put into words.
import { bearingBetween, placeAlong, toLatLng, turnBetween } from '../geo';
import type { LatLng, Position, Trail } from '../model';

export type Turn =
  | 'start'
  | 'straight'
  | 'slightLeft'
  | 'left'
  | 'sharpLeft'
  | 'slightRight'
  | 'right'
  | 'sharpRight'
  | 'back'
  | 'arrive';

export interface Cue extends LatLng {
  turn: Turn;
  /** Distance from the start of the route. */
  atM: number;
  /** The course to leave on, from true north. */
  bearing: number;
  /** The trail or road to take. Blank when it has no name. */
  name: string;
  blaze: string;
  kind: Trail['kind'];
}

/** Where a route passes from one stretch to the next. */
export interface Passage {
  vertex: number;
  onto: Trail;
  isJunction: boolean;
  turnsBack: boolean;
}

/** A course is taken over this much ground, since the last few metres of a surveyed line wander. */
const SIGHT_M = 20;
/** Junctions this close together are one to a walker. */
const ONE_JUNCTION_M = 12;

export function turnOf(degrees: number): Turn {
  const size = Math.abs(degrees);
  if (size < 25) return 'straight';
  if (size < 55) return degrees < 0 ? 'slightLeft' : 'slightRight';
  if (size < 130) return degrees < 0 ? 'left' : 'right';
  return degrees < 0 ? 'sharpLeft' : 'sharpRight';
}

/** The first passage is the route's start. `along` holds each position's distance from it. */
export function cuesAlong(line: readonly Position[], along: readonly number[], passages: readonly Passage[]): Cue[] {
  const last = line.length - 1;
  const placeAt = (atM: number) => placeAlong(line, along, atM);
  const course = (fromM: number) => bearingBetween(placeAt(fromM), placeAt(fromM + SIGHT_M));
  const cue = (turn: Turn, vertex: number, bearing: number, { name, blaze, kind }: Trail): Cue => ({
    ...toLatLng(line[vertex]),
    turn,
    atM: along[vertex],
    bearing,
    name,
    blaze,
    kind,
  });

  const cues: Cue[] = [];
  let following = passages[0].onto;
  for (let i = 0; i < passages.length; i++) {
    const { vertex } = passages[i];
    let { isJunction, turnsBack } = passages[i];
    while (i + 1 < passages.length && along[passages[i + 1].vertex] - along[vertex] < ONE_JUNCTION_M) {
      i++;
      isJunction ||= passages[i].isJunction;
      turnsBack = turnsBack !== passages[i].turnsBack;
    }
    const { onto } = passages[i];
    const bearing = course(along[passages[i].vertex]);
    const turn = turnsBack ? 'back' : turnOf(turnBetween(course(along[vertex] - SIGHT_M), bearing));
    const renamed = onto.name !== following.name || onto.kind !== following.kind;
    const needsTelling = turnsBack || (isJunction ? renamed || turn !== 'straight' : renamed && onto.name !== '');
    if (cues.length === 0) cues.push(cue('start', 0, bearing, onto));
    else if (needsTelling && along[last] - along[vertex] >= ONE_JUNCTION_M) cues.push(cue(turn, vertex, bearing, onto));
    following = onto;
  }
  cues.push(cue('arrive', last, course(along[last] - SIGHT_M), following));
  return cues;
}
