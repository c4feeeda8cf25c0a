import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const MAX_DISPLAY_TITLE_LENGTH = 28;
const MIN_TEXT_WIDTH = 150;

/** Artwork beside a title. The text moves below the artwork at large text sizes. */
export function DetailHeader({
  id,
  artworkUrl,
  artwork = <Artwork id={id} url={artworkUrl} size="card" />,
  kindLabel,
  title,
  nativeTitle,
  details,
  children,
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <View style={styles.artwork}>{artwork}</View>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        {kindLabel ? <AppText variant="label">{kindLabel}</AppText> : null}
        <AppText
          role="heading"
          variant={
            title.length > MAX_DISPLAY_TITLE_LENGTH
              ? 'cardTitle'
              : 'detailTitle'
          }
        >
          {title}
        </AppText>
        {nativeTitle ? (
          <AppText variant="bodySmall">{nativeTitle}</AppText>
        ) : null}
        {details ? (
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        ) : null}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

export function DetailHeaderSkeleton() {
  return (
    <SkeletonGroup style={styles.header}>
      <Skeleton
        width={sizes.detailArtwork}
        height={sizes.detailArtwork}
        radius={radii.card}
      />
      <View style={styles.skeletonText}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="90%" height={26} />
        <Skeleton width="65%" height={12} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  artwork: {
    ...shadows.artwork,
    width: sizes.detailArtwork,
    borderRadius: radii.card,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', marginTop: spacing.sm },
  skeletonText: { flex: 1, gap: spacing.md },
});
