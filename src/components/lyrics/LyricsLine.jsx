import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { playerStrings } from '../../strings/player';
import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { PressableScale } from '../ui/PressableScale';

const LINE_HEIGHT_RATIO = 1.55;

/** An empty `text` is a stanza break. A line with `startSec` calls `onSeek` when pressed. */
export const LyricsLine = memo(function LyricsLine({
  index,
  text,
  startSec,
  fontSize,
  isActive,
  isPast,
  onSeek,
  onOffsetChange,
}) {
  const { colors } = useTheme();
  const inactiveColor = isPast ? 'textSecondary' : 'textPrimary';
  const textStyle = {
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };

  if (text === '') {
    return <View style={{ height: fontSize }} />;
  }
  if (startSec === null) {
    return (
      <AppText variant="rowTitle" style={[styles.line, textStyle]}>
        {text}
      </AppText>
    );
  }
  return (
    <PressableScale
      aria-selected={isActive}
      accessibilityHint={playerStrings.lyrics.seekHint}
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={() => onSeek(startSec)}
      onLayout={event => onOffsetChange(index, event.nativeEvent.layout.y)}
      style={[
        styles.line,
        styles.timedLine,
        isActive && { backgroundColor: colors.accentContainer },
      ]}
    >
      <AppText
        variant="rowTitle"
        color={isActive ? 'onAccentContainer' : inactiveColor}
        style={textStyle}
      >
        {text}
      </AppText>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  line: {
    marginHorizontal: spacing.gutter - spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  timedLine: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.card,
  },
});
