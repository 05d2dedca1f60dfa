// Destination search.
import { MapSearchScreen } from '../../screens/MapSearchScreen';
import { SearchScreen } from '../../screens/SearchScreen';
import { keepSearchIndexed } from '../../services/searchIndex';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    /** Either parameter begins a new search. */
    Search: { query?: string; start?: 'typing' | 'near' } | undefined;
    MapSearch: undefined;
  }
}

export const searchFeature: AppFeature = {
  screens: { Search: () => SearchScreen, MapSearch: () => MapSearchScreen },
  start: () => keepSearchIndexed(),
};
