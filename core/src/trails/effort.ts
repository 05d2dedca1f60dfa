// How long a walk takes, and how hard it is.
import type { Difficulty } from '../model';

/** Naismith's rule: a speed on the flat, plus time for each metre climbed. */
const RATES = {
  relaxed: { flatMPerH: 3000, climbMPerH: 300 },
  steady: { flatMPerH: 4000, climbMPerH: 500 },
  brisk: { flatMPerH: 5000, climbMPerH: 600 },
  run: { flatMPerH: 8500, climbMPerH: 800 },
  bike: { flatMPerH: 12_000, climbMPerH: 500 },
};
export type Pace = keyof typeof RATES;

export function walkingMinutes(distanceM: number, climbM: number | null, pace: Pace = 'steady'): number {
  const { flatMPerH, climbMPerH } = RATES[pace];
  return 60 * (distanceM / flatMPerH + (climbM ?? 0) / climbMPerH);
}

/** For a trail that the agency has not rated: easy up to an hour and a quarter, hard from three hours. */
export function estimateDifficulty(lengthM: number, climbM: number | null): Difficulty {
  const minutes = walkingMinutes(lengthM, climbM);
  const steep = (climbM ?? 0) >= 60 && (climbM ?? 0) / lengthM >= 0.08;
  if (minutes >= 180 || (steep && (climbM ?? 0) >= 300)) return 'hard';
  return minutes > 75 || steep ? 'moderate' : 'easy';
}
