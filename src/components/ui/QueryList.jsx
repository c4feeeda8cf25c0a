import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { commonStrings } from '../../strings/common';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useBottomBarInset } from '../navigation/useBottomBarInset';
import { InlineError } from './InlineError';
import { QueryStateView } from './QueryStateView';

const NO_ITEMS = [];
// FlashList anchors the scroll position to visible items by default, which shifts the list when a filter replaces them.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = item => item.id;

function PagingFooter({ query }) {
  const { colors } = useTheme();
  if (query.isPaused) {
    return <InlineError message={commonStrings.loadMoreOffline} />;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <InlineError
        message={commonStrings.loadMoreFailed}
        onRetry={query.fetchNextPage}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={commonStrings.loading}
      animating={query.isFetching}
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

/**
 * A virtualised list of a query's array data that scrolls clear of the tab bar. It shows the query's state under
 * `header` while there are no items, and pages an infinite query. Other props go to FlashList.
 */
export function QueryList({
  query,
  header,
  skeleton,
  empty,
  errorTitle,
  ...listProps
}) {
  const bottomInset = useBottomBarInset();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={query.data ?? NO_ITEMS}
      keyExtractor={getItemId}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryStateView
          query={query}
          skeleton={skeleton}
          empty={empty}
          errorTitle={errorTitle}
        />
      }
      ListFooterComponent={
        query.hasNextPage ? <PagingFooter query={query} /> : null
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: spacing.lg },
});
