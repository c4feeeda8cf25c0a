import { StyleSheet, View } from 'react-native';

import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { Volume1, Volume2 } from '../../theme/icons';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { AccessibleSlider } from './AccessibleSlider';

const VOLUME_STEP = 0.1;

export function VolumeSlider() {
  const { playback } = useServices();
  const { colors } = useTheme();
  const volume = usePlayback(state => state.volume);

  function adjustVolume(direction) {
    playback.setVolume(
      Math.min(1, Math.max(0, volume + direction * VOLUME_STEP)),
    );
  }

  return (
    <View style={styles.row}>
      <Icon icon={Volume1} size={sizes.smallIcon} color="textSecondary" />
      <AccessibleSlider
        label={playerStrings.volume}
        value={volume}
        valueText={playerStrings.volumeValue(Math.round(volume * 100))}
        onAdjust={adjustVolume}
        onValueChange={playback.setVolume}
        onSlidingComplete={playback.setVolume}
        minimumTrackTintColor={colors.textSecondary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.textSecondary}
        style={styles.slider}
      />
      <Icon icon={Volume2} size={sizes.smallIcon} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  slider: { flex: 1 },
});
