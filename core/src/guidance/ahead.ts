// The part of a walk that is still to come, on today's closures.
import type { RouteOptions, TrailNetwork } from '../trails';
import { planWalk, type PlannedWalk } from '../trip';
import { LineRuler } from './ruler';
import type { Walk } from './walk';

/** Places this far apart keep a route on the lines that they were taken from. */
const SAMPLE_M = 60;

/** For someone `fromM` along the walk. A closure behind them does not count. */
export function walkAhead(network: TrailNetwork, walk: Walk, fromM: number, options: RouteOptions): PlannedWalk {
  const ruler = new LineRuler(walk.line);
  const stopsM = walk.cues.flatMap(({ turn, atM }) => (turn === 'back' && atM > fromM ? atM : []));
  for (let atM = fromM; atM < ruler.lengthM; atM += SAMPLE_M) stopsM.push(atM);
  const points = [...stopsM.sort((a, b) => a - b), ruler.lengthM].map(atM => ruler.placeAt(atM));
  return planWalk(network, { points, thereAndBack: false, use: options.use ?? 'hike' }, options);
}
