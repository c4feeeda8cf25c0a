import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentSong, usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { SkipForward } from '../../theme/icons';
import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { maxFontScales, radii, sizes, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import { getLanguageName } from '../../utils/languages';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { IconButton } from '../ui/IconButton';
import { PressableScale } from '../ui/PressableScale';
import { PlayPauseButton } from './PlayPauseButton';
import { ProgressRing } from './ProgressRing';

const RING_SIZE = 46;

function formatDetails(song, repeatCount) {
  return joinDetails(
    repeatCount &&
      playerStrings.repeat.counter(
        repeatCount.currentPlay,
        repeatCount.totalPlays,
      ),
    song.albumTitle ??
      song.movieTitle ??
      song.singer ??
      getLanguageName(song.language),
  );
}

export function MiniPlayer() {
  const navigation = useNavigation();
  const { playback } = useServices();
  const song = useCurrentSong();
  const isOffline = usePlayback(state => state.status === 'offline');
  const repeatCount = usePlayback(state => state.repeatCount);
  if (!song) {
    return null;
  }
  const details = isOffline
    ? playerStrings.offline
    : formatDetails(song, repeatCount);

  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={playerStrings.openPlayer(song.title, details)}
        pressedScale={WIDE_PRESSED_SCALE}
        onPress={() => navigation.navigate('NowPlaying')}
        style={styles.summary}
      >
        <View style={styles.ring}>
          <ProgressRing size={RING_SIZE} />
          <Artwork id={song.id} url={song.artworkUrl} style={styles.artwork} />
        </View>
        <View style={styles.text}>
          <AppText
            variant="rowTitle"
            maxFontSizeMultiplier={maxFontScales.bar}
            numberOfLines={1}
          >
            {song.title}
          </AppText>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={maxFontScales.bar}
            color={isOffline ? 'error' : 'textSecondary'}
            numberOfLines={1}
          >
            {details}
          </AppText>
        </View>
      </PressableScale>
      <PlayPauseButton />
      <IconButton
        isFilled
        icon={SkipForward}
        iconSize={20}
        label={playerStrings.next}
        onPress={() => playback.skipToNext()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.miniPlayer,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  artwork: { width: RING_SIZE - 8, borderRadius: radii.round },
  text: { flex: 1 },
});
