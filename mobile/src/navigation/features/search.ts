// Destination search.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    /** Either parameter begins a new search. */
    Search: { query?: string; start?: 'typing' | 'near' } | undefined;
    MapSearch: undefined;
  }
}

export const searchFeature: AppFeature = {
  screens: {
    Search: onDemand(async () => (await import('../../screens/SearchScreen')).SearchScreen),
    MapSearch: onDemand(async () => (await import('../../screens/MapSearchScreen')).MapSearchScreen),
  },
  start: async () => (await import('../../services/searchIndex')).keepSearchIndexed(),
};
