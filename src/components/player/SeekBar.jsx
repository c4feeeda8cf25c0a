import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useVisibleProgress } from '../../hooks/useVisibleProgress';
import { playerStrings } from '../../strings/player';
import { spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';
import { AppText } from '../ui/AppText';
import { AccessibleSlider } from './AccessibleSlider';
import { getProgressFraction } from './progressFraction';
import { SeekWave, WAVE_INSET } from './SeekWave';

const SEEK_STEP_SEC = 15;

/** @param {{children?: import('react').ReactNode}} props `children` sit between the two times. */
export function SeekBar({ children }) {
  const { playback } = useServices();
  const { positionSec, bufferedSec, durationSec } = useVisibleProgress();
  const [width, setWidth] = useState(0);
  const [scrubFraction, setScrubFraction] = useState(null);

  const isScrubbing = scrubFraction !== null;
  const playedFraction =
    scrubFraction ?? getProgressFraction(positionSec, durationSec);
  const position = formatDuration(
    isScrubbing ? scrubFraction * durationSec : positionSec,
  );
  const duration = formatDuration(durationSec);

  function completeScrub(fraction) {
    playback.seekTo(fraction * durationSec);
    setScrubFraction(null);
  }

  function seekByStep(direction) {
    const targetSec = positionSec + direction * SEEK_STEP_SEC;
    playback.seekTo(Math.min(durationSec, Math.max(0, targetSec)));
  }

  return (
    <View>
      <AccessibleSlider
        testID="seek-slider"
        label={playerStrings.seek}
        value={playedFraction}
        valueText={playerStrings.seekValue(position, duration)}
        onAdjust={seekByStep}
        onSlidingStart={setScrubFraction}
        // An arrow key changes the value with no start or completion, and must not begin a scrub.
        onValueChange={fraction =>
          setScrubFraction(previous => (previous === null ? null : fraction))
        }
        onSlidingComplete={completeScrub}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        style={styles.slider}
        sliderStyle={styles.invisibleSlider}
      >
        {width > 0 && (
          <SeekWave
            width={width}
            playedFraction={playedFraction}
            bufferedFraction={getProgressFraction(bufferedSec, durationSec)}
            isScrubbing={isScrubbing}
          />
        )}
      </AccessibleSlider>
      <View style={styles.times}>
        <AppText
          aria-hidden
          variant="small"
          color={isScrubbing ? 'accent' : 'textSecondary'}
          style={styles.time}
        >
          {position}
        </AppText>
        {children}
        <AppText
          aria-hidden
          variant="small"
          color="textSecondary"
          style={[styles.time, styles.duration]}
        >
          {duration}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginHorizontal: -WAVE_INSET },
  // Hides the thumb's shadow. UIKit sends no touches to a view whose opacity is 0.01 or less.
  invisibleSlider: { opacity: 0.02 },
  times: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    pointerEvents: 'none',
  },
  time: { minWidth: 48, fontVariant: ['tabular-nums'] },
  duration: { textAlign: 'right' },
});
