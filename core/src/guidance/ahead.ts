// The part of a walk that is still to come.
import { toPosition, turnBetween } from '../geo';
import type { Position } from '../model';
import type { RouteOptions, TrailNetwork } from '../trails';
import { planWalk, type PlannedWalk } from '../trip';
import { LineRuler } from './ruler';
import type { Walk } from './walk';

/** Places this far apart keep a route on the lines that they were taken from. */
const SAMPLE_M = 60;

const NEXT_STRETCH_M = 700;

/** Judged by the line, since the cues of a recorded track call a turn round a sharp bend. */
function turnsRoundAfter({ cues }: Walk, ruler: LineRuler, fromM: number): number[] {
  const bendAt = (atM: number) => turnBetween(ruler.bearingOver(atM - 20, atM), ruler.bearingOver(atM, atM + 20));
  return cues.flatMap(({ turn, atM }) => (atM > fromM && (turn === 'back' || Math.abs(bendAt(atM)) > 165) ? atM : []));
}

/** It ends where the walk turns round, so that it never runs both ways on one trail. */
export function nextStretch(walk: Walk, fromM: number): Position[] {
  const { line } = walk;
  const ruler = new LineRuler(line);
  const toM = Math.min(fromM + NEXT_STRETCH_M, ruler.lengthM, ...turnsRoundAfter(walk, ruler, fromM));
  const between = line.slice(ruler.pieceAt(fromM) + 1, ruler.pieceAt(toM) + 1);
  return [toPosition(ruler.placeAt(fromM)), ...between, toPosition(ruler.placeAt(toM))];
}

/** On today's closures, for someone `fromM` along the walk. A closure behind them does not count. */
export function walkAhead(network: TrailNetwork, walk: Walk, fromM: number, options: RouteOptions): PlannedWalk {
  const ruler = new LineRuler(walk.line);
  const stopsM = turnsRoundAfter(walk, ruler, fromM);
  for (let atM = fromM; atM < ruler.lengthM; atM += SAMPLE_M) stopsM.push(atM);
  const points = [...stopsM.sort((a, b) => a - b), ruler.lengthM].map(atM => ruler.placeAt(atM));
  return planWalk(network, { points, thereAndBack: false, use: options.use ?? 'hike' }, options);
}
