// Which advisories apply, and what they close.
import { SEVERITIES } from './codes';
import type { Advisory } from './content';

/** Advisories in force at any moment from `fromMs` to `toMs`, the most severe and then the newest first. */
export function advisoriesInForce(advisories: readonly Advisory[], fromMs: number, toMs = fromMs): Advisory[] {
  return advisories
    .filter(({ startsAt, endsAt }) => Date.parse(startsAt) <= toMs && (endsAt === null || Date.parse(endsAt) > fromMs))
    .sort(
      (a, b) =>
        SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) ||
        Date.parse(b.startsAt) - Date.parse(a.startsAt),
    );
}

export const closedTrailIdsOf = (advisories: readonly Advisory[]): Set<string> =>
  new Set(advisories.flatMap(advisory => advisory.closedTrailIds));

/** More than a mere notice that closes nothing. */
export const isSerious = ({ severity, closedTrailIds }: Advisory): boolean =>
  severity !== 'info' || closedTrailIds.length > 0;
