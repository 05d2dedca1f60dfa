// The part of a walk that is still to come.
import { bboxContains, bboxOf, padBbox, toPosition, turnBetween } from '../geo';
import type { LatLng, Position, Trail } from '../model';
import type { RouteOptions, TrailNetwork, TrailRoute } from '../trails';
import { planWalk } from '../trip';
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

/** A walk that passes the end of a segment lies on it for no more than a step or two. */
const ALONG = { stepM: 2, offM: 1.5, leastM: 10 };

/** Those of the segments that are still to be walked, judged by the walk's own line, since another may run beside it. */
export function segmentsAhead(walk: Walk, fromM: number, segments: readonly Trail[]): Trail[] {
  if (segments.length === 0) return [];
  const ruler = new LineRuler(walk.line);
  const steps: LatLng[] = [];
  for (let atM = fromM; atM < ruler.lengthM; atM += ALONG.stepM) steps.push(ruler.placeAt(atM));
  return segments.filter(({ geometry: { coordinates } }) => {
    const line = new LineRuler(coordinates);
    const box = bboxOf(coordinates);
    if (!box) return false;
    const around = padBbox(box, ALONG.offM);
    let stepsWanted = Math.min(ALONG.leastM, line.lengthM / 2) / ALONG.stepM;
    const isOn = (step: LatLng) => bboxContains(around, step) && line.bestSpot(step, () => 0).offM <= ALONG.offM;
    return steps.some(step => isOn(step) && --stepsWanted <= 0);
  });
}

/** The rest of the walk, clear of today's closures. Null where there is no way round, or it would only lead back. */
export function detourAhead(
  network: TrailNetwork,
  walk: Walk,
  fromM: number,
  options: RouteOptions,
): TrailRoute | null {
  const ruler = new LineRuler(walk.line);
  const stopsM = turnsRoundAfter(walk, ruler, fromM);
  for (let atM = fromM; atM < ruler.lengthM; atM += SAMPLE_M) stopsM.push(atM);
  const points = [...stopsM.sort((a, b) => a - b), ruler.lengthM].map(atM => ruler.placeAt(atM));
  const { route } = planWalk(network, { points, thereAndBack: false, use: options.use ?? 'hike' }, options);
  return route && route.distanceM >= (ruler.lengthM - fromM) / 2 ? route : null;
}
