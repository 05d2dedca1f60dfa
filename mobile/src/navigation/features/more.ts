// Settings and About.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    More: undefined;
  }
}

export const moreFeature: AppFeature = { screens: {} };
