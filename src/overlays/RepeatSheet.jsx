import { View } from 'react-native';

import { RepeatCountForm } from '../components/player/RepeatCountForm';
import { RadioRow } from '../components/ui/RadioRow';
import { Sheet } from '../components/ui/Sheet';
import { usePlayback } from '../hooks/usePlayback';
import { useServices } from '../hooks/useServices';
import { playerStrings } from '../strings/player';

const strings = playerStrings.repeat;

export function RepeatSheet({ onClose }) {
  const { playback } = useServices();
  const repeatMode = usePlayback(state => state.repeatMode);
  const repeatCount = usePlayback(state => state.repeatCount);

  function selectMode(mode) {
    playback.setRepeatCount(null);
    playback.setRepeatMode(mode);
    onClose();
  }

  function startCount(count) {
    // Repeat-one would keep the song playing after its last counted play.
    if (repeatMode === 'one') {
      playback.setRepeatMode('off');
    }
    playback.setRepeatCount(count);
    onClose();
  }

  return (
    <Sheet
      title={strings.title}
      subtitle={
        repeatCount &&
        strings.counting(repeatCount.currentPlay, repeatCount.totalPlays)
      }
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={strings.title}>
        {Object.entries(strings.modes).map(([mode, label]) => (
          <RadioRow
            key={mode}
            label={label}
            isSelected={!repeatCount && mode === repeatMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
      <RepeatCountForm repeatCount={repeatCount} onSubmit={startCount} />
    </Sheet>
  );
}
