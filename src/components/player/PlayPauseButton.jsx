import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { Pause, Play } from '../../theme/icons';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';

/** While the song loads, a spinner replaces the icon and a press cancels playback. */
export function PlayPauseButton({ variant = 'plain', size, iconSize }) {
  const { playback } = useServices();
  const { colors } = useTheme();
  const status = usePlayback(state => state.status);
  const isLoading = status === 'loading';
  const canPause = isLoading || status === 'playing';

  return (
    <View>
      <IconButton
        isFilled
        variant={variant}
        size={size}
        iconSize={isLoading ? 0 : iconSize}
        icon={canPause ? Pause : Play}
        label={canPause ? playerStrings.pause : playerStrings.play}
        aria-busy={isLoading}
        onPress={() => playback.togglePlayback()}
      />
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={variant === 'primary' ? colors.onAccent : colors.accent}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
