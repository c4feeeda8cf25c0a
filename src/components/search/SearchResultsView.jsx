import { ScrollView, StyleSheet, View } from 'react-native';

import { isSearchable, useSearchQuery } from '../../hooks/useSearchQuery';
import { catalogueStrings } from '../../strings/catalogue';
import { Search } from '../../theme/icons';
import { useBottomBarInset } from '../navigation/useBottomBarInset';
import { SongListSkeleton } from '../songs/SongListSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { QueryStateView } from '../ui/QueryStateView';

const strings = catalogueStrings.search;

const hasMatches = ({ songs, albums, movies }) =>
  songs.length + albums.length + movies.length > 0;

function StateScrollView({ children }) {
  const bottomInset = useBottomBarInset();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      {children}
    </ScrollView>
  );
}

function ActiveSearch({ text, children }) {
  const query = useSearchQuery(text);

  if (query.data && hasMatches(query.data)) {
    return (
      <View
        aria-busy={query.isPlaceholderData}
        style={[
          styles.results,
          query.isPlaceholderData && styles.outdatedResults,
        ]}
      >
        {children(query.data)}
      </View>
    );
  }
  return (
    <StateScrollView>
      <QueryStateView
        query={query}
        skeleton={<SongListSkeleton />}
        errorTitle={strings.errorTitle}
      >
        {() =>
          query.isPlaceholderData ? (
            <SongListSkeleton />
          ) : (
            <EmptyState
              icon={Search}
              title={strings.emptyTitle}
              message={strings.emptyMessage}
            />
          )
        }
      </QueryStateView>
    </StateScrollView>
  );
}

/**
 * Runs the debounced search for `text` and renders every state except the matches.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.prompt] Replaces the default hint while `text` is too short.
 * @param {(results: {songs: object[], albums: object[], movies: object[]}) => import('react').ReactNode} props.children
 */
export function SearchResultsView({ text, prompt, children }) {
  if (isSearchable(text)) {
    return <ActiveSearch text={text}>{children}</ActiveSearch>;
  }
  return (
    <StateScrollView>
      {prompt || (
        <EmptyState
          icon={Search}
          title={strings.promptTitle}
          message={strings.promptMessage}
        />
      )}
    </StateScrollView>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  outdatedResults: { opacity: 0.7 },
});
