// Destination search.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Search: { query?: string } | undefined;
  }
}

export const searchFeature: AppFeature = { screens: {} };
