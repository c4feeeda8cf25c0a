import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { QueryList } from '../ui/QueryList';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { ArtworkCardSkeleton } from './ArtworkCardSkeleton';

const COLUMN_COUNT = 2;
const SKELETON_CARD_COUNT = 6;
const HALF_COLUMN_GAP = 7;

function getCellStyle(index) {
  return index % COLUMN_COUNT === 0 ? styles.leftCell : styles.rightCell;
}

export function CardGridSkeleton({ cardCount = SKELETON_CARD_COUNT }) {
  return (
    <SkeletonGroup style={styles.skeletonGrid}>
      {Array.from({ length: cardCount }, (_, index) => (
        <ArtworkCardSkeleton
          key={index}
          style={[styles.skeletonCell, getCellStyle(index)]}
        />
      ))}
    </SkeletonGroup>
  );
}

/** A two-column QueryList. */
export function CardGrid({ renderCard, ...listProps }) {
  return (
    <QueryList
      numColumns={COLUMN_COUNT}
      skeleton={<CardGridSkeleton />}
      renderItem={({ item, index }) => (
        <View style={getCellStyle(index)}>{renderCard(item)}</View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  leftCell: {
    paddingLeft: spacing.gutter,
    paddingRight: HALF_COLUMN_GAP,
    paddingBottom: spacing.lg,
  },
  rightCell: {
    paddingLeft: HALF_COLUMN_GAP,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%' },
});
