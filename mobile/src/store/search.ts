// The search index and recent searches, as screens read them.
import { recentSearches } from '../services/recentSearches';
import { searchIndex } from '../services/searchIndex';
import { mirror } from './appStore';

export const selectSearchIndex = mirror('searchIndex', searchIndex);
export const selectRecentSearches = mirror('recentSearches', recentSearches);
