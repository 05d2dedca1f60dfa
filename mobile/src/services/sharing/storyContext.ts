// The present language, units and parks, for telling a story.
import { t } from '../../i18n';
import { findPark, guideInfo, zoneOf } from '../catalog';
import { wording } from '../settings';
import type { StoryContext } from './story';

export const storyContext = (): StoryContext => ({
  say: wording.get(),
  brand: guideInfo.get().name || t('sharing.story.brand'),
  findPark,
  zoneOf,
});
