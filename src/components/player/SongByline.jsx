import { StyleSheet, View } from 'react-native';

import { useSongRating } from '../../hooks/useSongRating';
import { openDetailScreen } from '../../navigation/navigationRef';
import { playerStrings } from '../../strings/player';
import { ChevronRight, Star } from '../../theme/icons';
import { sizes, spacing } from '../../theme/tokens';
import { useRowLineCount } from '../songs/useRowLineCount';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

const strings = playerStrings.feedback;

function AverageRating({ song }) {
  const { averageRating, ratingCount } = useSongRating(song);
  if (ratingCount === 0) {
    return (
      <AppText variant="caption" color="textSecondary">
        {strings.unrated}
      </AppText>
    );
  }

  const average = averageRating.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={strings.averageLabel(average, ratingCount)}
      style={styles.rating}
    >
      <Icon icon={Star} size={12} color="textSecondary" isFilled />
      <AppText variant="caption" color="textSecondary">
        {strings.average(average, ratingCount)}
      </AppText>
    </View>
  );
}

/** The singer, as a link to their songs, beside the song's average rating. */
export function SongByline({ song }) {
  const canWrap = useRowLineCount() > 1;

  return (
    <View style={[styles.row, canWrap && styles.wrappingRow]}>
      {song.singer ? (
        <PressableScale
          role="link"
          aria-label={playerStrings.songsBySinger(song.singer)}
          onPress={() => openDetailScreen('Singer', { name: song.singer })}
          style={styles.singer}
        >
          <AppText
            variant="chip"
            color="accent"
            numberOfLines={1}
            style={styles.singerName}
          >
            {song.singer}
          </AppText>
          <Icon icon={ChevronRight} size={16} color="accent" />
        </PressableScale>
      ) : null}
      <AverageRating song={song} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The singer's touch target extends over the text above it.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0, marginTop: 0, marginBottom: 0 },
  singer: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  singerName: { flexShrink: 1 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
