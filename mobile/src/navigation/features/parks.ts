// Home, and the pages of parks and trails.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Home: undefined;
    Park: { parkId: string };
    Trail: { trailId: string };
    Gallery: { parkId: string; photoId?: string };
  }
}

export const parksFeature: AppFeature = { screens: {} };
