import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { LanguageFilter } from '../components/browse/LanguageFilter';
import { HomeSections } from '../components/home/HomeSections';
import { TopBar } from '../components/navigation/TopBar';
import { useBottomBarInset } from '../components/navigation/useBottomBarInset';
import { AppText } from '../components/ui/AppText';
import { Screen } from '../components/ui/Screen';
import {
  TOP_RATED_PREVIEW_COUNT,
  useFeaturedQuery,
  useNewCollectionsQuery,
  useNewSongsQuery,
  useTopRatedSongsQuery,
} from '../hooks/useCatalogueQueries';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { usePreference } from '../hooks/usePreference';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useSession } from '../hooks/useSession';
import { catalogueStrings } from '../strings/catalogue';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { formatLocalDate, getDayPeriod } from '../utils/localDate';

export function HomeScreen() {
  const { colors } = useTheme();
  const bottomInset = useBottomBarInset();
  const displayName = useSession(session => session.user?.displayName);
  const language = usePreference('language');
  const date = useCurrentDate();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  // All sections' queries start here, so that Home costs one round of parallel requests.
  const queries = {
    featured: useFeaturedQuery(formatLocalDate(date), language),
    newSongs: useNewSongsQuery(language),
    topRated: useTopRatedSongsQuery(language, TOP_RATED_PREVIEW_COUNT),
    collections: useNewCollectionsQuery(language),
  };
  const { isRefreshing, refreshQueries } = usePullToRefresh(
    Object.values(queries),
  );

  return (
    <Screen>
      <TopBar />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshQueries}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        <AppText role="heading" variant="headline" style={styles.greeting}>
          {catalogueStrings.home.greetings[getDayPeriod(date)](
            displayName?.split(' ')[0],
          )}
        </AppText>
        <LanguageFilter />
        <HomeSections
          key={language}
          queries={queries}
          language={language}
          date={date}
          onRetry={refreshQueries}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
