import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

/**
 * Covers its parent with the screen's background colour at an opacity that varies from top to bottom.
 *
 * @param {{stops: {offset: number, opacity: number}[]}} props
 */
export function BackgroundFade({ stops }) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
