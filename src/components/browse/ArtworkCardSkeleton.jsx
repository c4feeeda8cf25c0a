import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Skeleton } from '../ui/Skeleton';

export function ArtworkCardSkeleton({ style }) {
  return (
    <View style={[styles.card, style]}>
      <Skeleton width="100%" radius={radii.card} style={styles.artwork} />
      <Skeleton width="75%" height={13} />
      <Skeleton width="45%" height={11} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  artwork: { aspectRatio: 1, marginBottom: 2 },
});
