import { usePreference } from './usePreference';
import { isSearchable } from './useSearchQuery';
import { useServices } from './useServices';

const MAX_RECENT_SEARCH_COUNT = 8;

export function useRecentSearches() {
  const { preferences } = useServices();
  const recentSearches = usePreference('recentSearches');

  const omitSearch = text =>
    recentSearches.filter(
      search => search.toLowerCase() !== text.toLowerCase(),
    );

  return {
    recentSearches,
    addRecentSearch(text) {
      if (isSearchable(text)) {
        const searches = [text.trim(), ...omitSearch(text.trim())];
        preferences.update({
          recentSearches: searches.slice(0, MAX_RECENT_SEARCH_COUNT),
        });
      }
    },
    removeRecentSearch: text =>
      preferences.update({ recentSearches: omitSearch(text) }),
    clearRecentSearches: () => preferences.update({ recentSearches: [] }),
  };
}
