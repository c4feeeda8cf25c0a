import { View } from 'react-native';

import { RadioRow } from '../components/ui/RadioRow';
import { Sheet } from '../components/ui/Sheet';
import { usePlayback } from '../hooks/usePlayback';
import { useServices } from '../hooks/useServices';
import { useSleepTimerLabel } from '../hooks/useSleepTimerLabel';
import { playerStrings } from '../strings/player';

const strings = playerStrings.sleepTimer;
const DURATIONS_MIN = [15, 30, 45, 60];

export function SleepTimerSheet({ onClose }) {
  const { playback } = useServices();
  const sleepTimer = usePlayback(state => state.sleepTimer);
  const sleepTimerLabel = useSleepTimerLabel();

  function selectTimer(timer) {
    playback.setSleepTimer(timer);
    onClose();
  }

  return (
    <Sheet title={strings.title} subtitle={strings.subtitle} onClose={onClose}>
      <View role="radiogroup" aria-label={strings.title}>
        <RadioRow
          label={strings.off}
          isSelected={sleepTimer === null}
          onPress={() => selectTimer(null)}
        />
        {DURATIONS_MIN.map(minutes => {
          const isSelected = sleepTimer?.minutes === minutes;
          return (
            <RadioRow
              key={minutes}
              label={strings.minutes(minutes)}
              description={isSelected ? sleepTimerLabel : undefined}
              isSelected={isSelected}
              onPress={() => selectTimer({ minutes })}
            />
          );
        })}
        <RadioRow
          label={strings.endOfSong}
          isSelected={sleepTimer?.kind === 'endOfSong'}
          onPress={() => selectTimer({ endOfSong: true })}
        />
      </View>
    </Sheet>
  );
}
