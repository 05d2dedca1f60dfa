// Settings and About.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    More: undefined;
    About: undefined;
  }
}

export const moreFeature: AppFeature = {
  screens: {
    More: onDemand(async () => (await import('../../screens/MoreScreen')).MoreScreen),
    About: onDemand(async () => (await import('../../screens/AboutScreen')).AboutScreen),
  },
};
