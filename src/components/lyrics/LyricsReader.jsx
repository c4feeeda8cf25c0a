import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { usePreference } from '../../hooks/usePreference';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { useServices } from '../../hooks/useServices';
import { useVisibleProgress } from '../../hooks/useVisibleProgress';
import { radii, spacing } from '../../theme/tokens';
import { findActiveLineIndex } from './findActiveLineIndex';
import { LyricsControls } from './LyricsControls';
import { LyricsLine } from './LyricsLine';
import { useActiveLineScroll } from './useActiveLineScroll';

export function LyricsReader({ lines, header }) {
  const { playback } = useServices();
  const fontSize = usePreference('lyricsFontSize');
  const showsLatinLyrics = usePreference('showsLatinLyrics');
  const activeIndex = useVisibleProgress(({ positionSec }) =>
    findActiveLineIndex(lines, positionSec),
  );
  const { scrollViewProps, setLineOffset, resumeScrolling } =
    useActiveLineScroll(activeIndex);
  useScreenWakeLock();

  const seekToLine = useCallback(
    startSec => {
      resumeScrolling();
      playback.seekTo(startSec);
    },
    [playback, resumeScrolling],
  );

  return (
    <>
      <ScrollView
        {...scrollViewProps}
        testID="lyrics-lines"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {header}
        {lines.map((line, index) => (
          <LyricsLine
            key={index}
            index={index}
            text={showsLatinLyrics ? line.latinText : line.text}
            startSec={line.startSec}
            fontSize={fontSize}
            isActive={index === activeIndex}
            isPast={index < activeIndex}
            onSeek={seekToLine}
            onOffsetChange={setLineOffset}
          />
        ))}
      </ScrollView>
      <LyricsControls
        canRomanise={lines.some(line => line.latinText !== line.text)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The lines scroll beneath the rounded top corners of the controls.
  scrollView: { marginBottom: -radii.bar },
  content: { paddingBottom: radii.bar + spacing.xxl },
});
