import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const LINE_WIDTHS = ['84%', '68%', '90%', '58%', '78%', '72%', '86%', '50%'];

export function LyricsSkeleton() {
  return (
    <SkeletonGroup style={styles.lines}>
      {LINE_WIDTHS.map(width => (
        <Skeleton key={width} width={width} height={22} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: {
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
