import { StyleSheet, View } from 'react-native';

import { useIsCurrentSong } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { catalogueStrings } from '../../strings/catalogue';
import { commonStrings } from '../../strings/common';
import { Ellipsis, Play } from '../../theme/icons';
import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatSongSubtitle } from '../../utils/songs';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PressableScale } from '../ui/PressableScale';

const { bestMatch } = catalogueStrings.search;

export function BestMatchCard({ song, onPress }) {
  const { colors } = useTheme();
  const { overlays } = useServices();
  const isCurrent = useIsCurrentSong(song.id);
  const subtitle = formatSongSubtitle(song);
  const openActions = () => overlays.open('songActions', { song });

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <PressableScale
        aria-label={`${song.title}, ${subtitle}, ${bestMatch}`}
        aria-selected={isCurrent}
        pressedScale={WIDE_PRESSED_SCALE}
        onPress={() => onPress(song)}
        onLongPress={openActions}
        style={styles.pressable}
      >
        <View>
          <Artwork id={song.id} url={song.artworkUrl} style={styles.artwork} />
          <View
            style={[
              styles.playBadge,
              { backgroundColor: colors.accent, borderColor: colors.surface },
            ]}
          >
            <Icon icon={Play} size={14} color="onAccent" isFilled />
          </View>
        </View>
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {bestMatch}
          </AppText>
          <AppText
            variant="cardTitle"
            color={isCurrent ? 'accent' : 'textPrimary'}
            numberOfLines={2}
          >
            {song.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
      </PressableScale>
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        color="textSecondary"
        label={commonStrings.songActions(song.title)}
        onPress={openActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.barInset,
    marginBottom: spacing.sm,
    borderRadius: radii.largeCard,
  },
  pressable: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    paddingLeft: 14,
    paddingVertical: 14,
  },
  artwork: { width: 72, borderRadius: radii.card },
  playBadge: {
    position: 'absolute',
    right: -8,
    bottom: -6,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
  },
  text: { flex: 1 },
});
