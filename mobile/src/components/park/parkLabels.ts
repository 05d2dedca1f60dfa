// Short descriptions of a park.
import type { Park } from '@guide/core/model';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';

/** An invented park says so in place of its kind. */
export const parkKind = (park: Park, say: Wording): string =>
  park.sample ? t('common.samplePark') : say.code('category', park.categories[0] ?? '');

export const mainActivities = (park: Park, count: number, say: Wording): string =>
  dotted(...park.activities.slice(0, count).map(activity => say.code('activity', activity)));
