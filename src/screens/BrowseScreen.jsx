import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardGrid } from '../components/browse/CardGrid';
import { CollectionCard } from '../components/browse/CollectionCard';
import { DeityCard } from '../components/browse/DeityCard';
import { LanguageEmptyState } from '../components/browse/LanguageEmptyState';
import { LanguageFilter } from '../components/browse/LanguageFilter';
import { TopBar } from '../components/navigation/TopBar';
import { PageTitle } from '../components/ui/PageTitle';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useBrowseQuery } from '../hooks/useCatalogueQueries';
import { usePreference } from '../hooks/usePreference';
import { catalogueStrings } from '../strings/catalogue';
import { LayoutGrid } from '../theme/icons';
import { spacing } from '../theme/tokens';

const strings = catalogueStrings.browse;
const SEGMENTS = Object.entries(strings.segments).map(([value, label]) => ({
  value,
  label,
}));

export function BrowseScreen() {
  const [kind, setKind] = useState('album');
  const query = useBrowseQuery(kind, usePreference('language'));
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderCard = item =>
    kind === 'deity' ? (
      <DeityCard deity={item} />
    ) : (
      <CollectionCard kind={kind} collection={item} />
    );

  return (
    <Screen>
      <TopBar />
      <CardGrid
        ref={listRef}
        query={query}
        renderCard={renderCard}
        errorTitle={strings.errorTitles[kind]}
        empty={
          <LanguageEmptyState icon={LayoutGrid} onRefresh={query.refetch} />
        }
        header={
          <>
            <PageTitle title={strings.title} />
            <SegmentedControl
              segments={SEGMENTS}
              value={kind}
              onChange={setKind}
              style={styles.segments}
            />
            <LanguageFilter />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
