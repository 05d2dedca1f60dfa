// Short descriptions of a trail.
import type { TrailSummary } from '@guide/core/trails';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';

export function difficultyLabel({ difficulty, difficultyEstimated }: TrailSummary, say: Wording): string {
  const level = say.code('difficulty', difficulty);
  return difficultyEstimated ? t('parks.trail.estimated', { level }) : level;
}

export const trailFacts = (trail: TrailSummary, say: Wording): string =>
  dotted(say.distance(trail.lengthM), difficultyLabel(trail, say), trail.loop && t('search.wish.loop'));

/** Undefined for an open trail. */
export function closureLabel({ segmentIds }: TrailSummary, closedIds: ReadonlySet<string>): string | undefined {
  const closed = segmentIds.filter(id => closedIds.has(id)).length;
  return closed === 0 ? undefined : t(closed === segmentIds.length ? 'parks.trail.closed' : 'parks.trail.partlyClosed');
}
