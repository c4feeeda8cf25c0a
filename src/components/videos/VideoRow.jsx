import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { resolveUrl } from '../../api/urls';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { artworkColors } from '../../theme/colors';
import { Play } from '../../theme/icons';
import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ArtworkFallback } from '../ui/ArtworkFallback';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const THUMBNAIL_SIZE = { width: 136, height: 76 };
const SKELETON_TITLE_WIDTHS = ['85%', '60%', '75%', '50%'];

export function VideoRow({ video, isSelected, onPress }) {
  const { apiBaseUrl } = useServices();
  const thumbnailUrl = resolveUrl(apiBaseUrl, video.thumbnailUrl);

  return (
    <PressableScale
      aria-label={playerStrings.videos.play(video.title)}
      aria-selected={isSelected}
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={onPress}
      style={styles.row}
    >
      <View aria-hidden style={styles.thumbnail}>
        <ArtworkFallback id={video.id} hasRosette={false} />
        {thumbnailUrl && (
          <Image
            source={{ uri: thumbnailUrl }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.playBadge}>
          <Icon
            isFilled
            icon={Play}
            size={14}
            color={artworkColors.onForeground}
          />
        </View>
      </View>
      <View style={styles.text}>
        <AppText
          variant="rowTitle"
          color={isSelected ? 'accent' : 'textPrimary'}
          numberOfLines={3}
        >
          {video.title}
        </AppText>
        {isSelected && (
          <AppText variant="caption" color="textSecondary">
            {playerStrings.videos.playing}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

export function VideoListSkeleton() {
  return (
    <SkeletonGroup>
      {SKELETON_TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton {...THUMBNAIL_SIZE} radius={radii.card} />
          <View style={styles.text}>
            <Skeleton width={width} height={14} />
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
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  playBadge: {
    padding: 9,
    borderRadius: radii.round,
    backgroundColor: artworkColors.foreground,
  },
  text: { flex: 1 },
});
