import { StyleSheet, View } from 'react-native';

import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { spacing } from '../../theme/tokens';
import { formatSongTotals } from '../../utils/songs';
import { useRowLineCount } from '../songs/useRowLineCount';
import { AppText } from '../ui/AppText';
import { PressableScale } from '../ui/PressableScale';
import { PlaylistCover } from './PlaylistCover';

/** Other props go to the pressable row. */
export function PlaylistRow({ playlist, style, ...pressableProps }) {
  const lineCount = useRowLineCount();
  const totals = formatSongTotals(playlist);

  return (
    <PressableScale
      aria-label={`${playlist.name}, ${totals}`}
      pressedScale={WIDE_PRESSED_SCALE}
      style={[styles.row, style]}
      {...pressableProps}
    >
      <PlaylistCover playlist={playlist} isThumbnail />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={lineCount}>
          {playlist.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {totals}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
