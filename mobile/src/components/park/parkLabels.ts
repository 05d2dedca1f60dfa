// Short descriptions of a park.
import { metresBetween, parkContains } from '@guide/core/geo';
import type { LatLng, Park } from '@guide/core/model';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';

/** An invented park says so in place of its kind. */
export const parkKind = (park: Park, say: Wording): string =>
  park.sample ? t('common.samplePark') : say.code('category', park.categories[0] ?? '');

export const mainActivities = (park: Park, count: number, say: Wording): string =>
  dotted(...park.activities.slice(0, count).map(activity => say.code('activity', activity)));

const AT_PIN_M = 500;

/** "23 mi", or in `words` "23 mi away". For someone who is there, the distance to its pin would mean nothing. */
export function parkDistance(park: Park, origin: LatLng, say: Wording, words = false): string {
  const metres = metresBetween(origin, park);
  if (metres <= AT_PIN_M || parkContains(park, origin)) return t('parks.here');
  return words ? t('parks.away', { distance: say.distance(metres) }) : say.distance(metres);
}
