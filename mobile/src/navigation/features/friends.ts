// The friend finder.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Friends: undefined;
  }
}

export const friendsFeature: AppFeature = { screens: {} };
