// Lines and fixes laid out in metres east and north of one spot.
import { offsetByMetres, toPosition } from '../../geo';
import type { Fix } from '../../model';
import { stepFix } from '../../track/test/steps';
import { cuesAtBends, LineRuler, type Walk } from '..';

type Corner = [eastM: number, northM: number];

export const spot = (eastM: number, northM: number) => offsetByMetres({ lat: 40, lng: -77 }, eastM, northM);

export function walkThrough(...corners: Corner[]): Walk {
  const line = corners.map(corner => toPosition(spot(...corner)));
  return { line, cues: cuesAtBends(line) };
}

/** One fix every `stepM` metres, at 1.25 m/s. */
export function fixesThrough(corners: Corner[], stepM = 5): Fix[] {
  const ruler = new LineRuler(walkThrough(...corners).line);
  return Array.from({ length: Math.round(ruler.lengthM / stepM) + 1 }, (_, step) =>
    stepFix(0, (step * stepM) / 1.25, ruler.placeAt(step * stepM)),
  );
}
