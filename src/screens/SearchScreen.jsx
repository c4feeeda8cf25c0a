import { useState } from 'react';

import { OfflineBanner } from '../components/navigation/OfflineBanner';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchField } from '../components/search/SearchField';
import { SearchResultsView } from '../components/search/SearchResultsView';
import { SegmentedResults } from '../components/search/SegmentedResults';
import { Screen } from '../components/ui/Screen';
import { useRecentSearches } from '../hooks/useRecentSearches';

export function SearchScreen() {
  const [text, setText] = useState('');
  const { recentSearches, addRecentSearch } = useRecentSearches();
  const saveSearch = () => addRecentSearch(text);

  return (
    <Screen>
      <SearchField
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveSearch}
      />
      <OfflineBanner />
      <SearchResultsView
        text={text}
        prompt={
          recentSearches.length > 0 && <RecentSearches onSelect={setText} />
        }
      >
        {results => (
          <SegmentedResults results={results} onResultPress={saveSearch} />
        )}
      </SearchResultsView>
    </Screen>
  );
}
