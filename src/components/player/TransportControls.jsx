import { StyleSheet, View } from 'react-native';

import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { Shuffle, SkipBack, SkipForward } from '../../theme/icons';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { ModeButton } from './ModeButton';
import { PlayPauseButton } from './PlayPauseButton';
import { RepeatButton } from './RepeatButton';

const PLAY_BUTTON_SIZE = 72;
const SKIP_BUTTON_PROPS = { size: 52, iconSize: 30, isFilled: true };

export function TransportControls() {
  const { playback } = useServices();
  const { colors } = useTheme();
  const isShuffled = usePlayback(state => state.isShuffled);

  return (
    <View style={styles.row}>
      <View style={styles.leadingMode}>
        <ModeButton
          role="switch"
          aria-checked={isShuffled}
          icon={Shuffle}
          label={playerStrings.shuffle}
          caption={isShuffled && playerStrings.shuffleOn}
          onPress={() => playback.toggleShuffle()}
        />
      </View>
      <IconButton
        {...SKIP_BUTTON_PROPS}
        icon={SkipBack}
        label={playerStrings.previous}
        onPress={() => playback.skipToPrevious()}
      />
      <View style={styles.playButton}>
        <View style={[styles.halo, { backgroundColor: colors.accent }]} />
        <PlayPauseButton
          variant="primary"
          size={PLAY_BUTTON_SIZE}
          iconSize={30}
        />
      </View>
      <IconButton
        {...SKIP_BUTTON_PROPS}
        icon={SkipForward}
        label={playerStrings.next}
        onPress={() => playback.skipToNext()}
      />
      <View style={styles.trailingMode}>
        <RepeatButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8 },
  leadingMode: { flex: 1, alignItems: 'flex-start' },
  trailingMode: { flex: 1, alignItems: 'flex-end' },
  playButton: { padding: 8, marginHorizontal: 12 },
  halo: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radii.round,
    opacity: 0.16,
  },
});
