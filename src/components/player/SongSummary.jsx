import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { formatSongSubtitle } from '../../utils/songs';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';

/** Names the song that a screen is about. */
export function SongSummary({ song }) {
  return (
    <View style={styles.row}>
      <Artwork id={song.id} url={song.artworkUrl} style={styles.artwork} />
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle" numberOfLines={2}>
          {song.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {formatSongSubtitle(song)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  artwork: { width: 56 },
  text: { flex: 1 },
});
