import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { catalogueStrings } from '../../strings/catalogue';
import { ChevronLeft, ChevronRight } from '../../theme/icons';
import { standardTiming } from '../../theme/motion';
import { spacing, typography } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import { getLanguageName } from '../../utils/languages';
import { CardGridSkeleton } from '../browse/CardGrid';
import { CollectionCard } from '../browse/CollectionCard';
import { IconButton } from '../ui/IconButton';
import { SectionHeader } from '../ui/SectionHeader';
import { SectionPlaceholder } from './SectionPlaceholder';

const strings = catalogueStrings.home;
const CARDS_PER_PAGE = 2;
const NEXT_PAGE_VISIBLE_WIDTH = 28;
const CARD_TEXT_HEIGHT =
  2 * typography.chip.lineHeight + typography.caption.lineHeight;
const PAGE_ANIMATION = { type: 'timing', ...standardTiming };

function splitIntoPages(entries) {
  const pageCount = Math.ceil(entries.length / CARDS_PER_PAGE);
  return Array.from({ length: pageCount }, (_, index) =>
    entries.slice(index * CARDS_PER_PAGE, (index + 1) * CARDS_PER_PAGE),
  );
}

// Without a horizontal threshold, the carousel's pan gesture blocks Home's vertical scroll.
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
}

// The carousel exposes only its current page to screen readers, which change the page with the two buttons.
function CarouselPages({ entries }) {
  const pages = useMemo(() => splitIntoPages(entries), [entries]);
  const { width, fontScale } = useWindowDimensions();
  const carouselRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const pageWidth = width - spacing.gutter - NEXT_PAGE_VISIBLE_WIDTH;
  const cardWidth = pageWidth / CARDS_PER_PAGE - spacing.md;
  const height = cardWidth + spacing.sm + CARD_TEXT_HEIGHT * fontScale;

  const renderPage = ({ item: page }) => (
    <View style={styles.page}>
      {page.map(({ kind, collection }) => (
        <CollectionCard
          key={collection.id}
          kind={kind}
          collection={collection}
          subtitle={joinDetails(
            catalogueStrings.kinds[kind],
            getLanguageName(collection.language),
          )}
          style={{ width: cardWidth }}
        />
      ))}
    </View>
  );

  return (
    <>
      <SectionHeader title={strings.collections}>
        <IconButton
          icon={ChevronLeft}
          color="accent"
          label={strings.previousPage}
          disabled={pageIndex === 0}
          onPress={() => carouselRef.current.prev()}
        />
        <IconButton
          icon={ChevronRight}
          color="accent"
          label={strings.nextPage}
          disabled={pageIndex >= pages.length - 1}
          onPress={() => carouselRef.current.next()}
        />
      </SectionHeader>
      <Carousel
        ref={carouselRef}
        data={pages}
        renderItem={renderPage}
        loop={false}
        itemSize={pageWidth}
        // The current page and two more. Each rendered cover competes with audio for bandwidth.
        renderWindowSize={3}
        animation={PAGE_ANIMATION}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setPageIndex}
        style={{ width, height }}
      />
    </>
  );
}

export function CollectionCarousel({ query }) {
  if (query.data === undefined) {
    return (
      <SectionPlaceholder
        title={strings.collections}
        query={query}
        skeleton={<CardGridSkeleton cardCount={CARDS_PER_PAGE} />}
      />
    );
  }
  return query.data.length > 0 && <CarouselPages entries={query.data} />;
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.gutter },
});
