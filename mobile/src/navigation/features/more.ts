// Settings and About.
import { AboutScreen } from '../../screens/AboutScreen';
import { MoreScreen } from '../../screens/MoreScreen';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    More: undefined;
    About: undefined;
  }
}

export const moreFeature: AppFeature = { screens: { More: () => MoreScreen, About: () => AboutScreen } };
