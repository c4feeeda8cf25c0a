import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const TITLE_WIDTHS = ['62%', '48%', '72%', '55%'];

export function SongListSkeleton({ rowCount = 8 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.rowArtwork} height={sizes.rowArtwork} />
          <View style={styles.text}>
            <Skeleton
              width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]}
              height={14}
            />
            <Skeleton width="36%" height={11} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.songRow,
    paddingHorizontal: spacing.gutter,
  },
  text: { flex: 1, gap: spacing.sm },
});
