import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Music } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { buildPetalRingPath } from './petalPath';

const ILLUSTRATION_SIZE = 140;
const COMPACT_ILLUSTRATION_SIZE = 96;
const MAX_COMPACT_WINDOW_HEIGHT = 700;
const DOT_RING_RADIUS = 67;
const DOT_SPACING = (2 * Math.PI * DOT_RING_RADIUS) / 32;
const PETAL_RING_PATH = buildPetalRingPath({
  petalCount: 16,
  innerRadius: 34,
  outerRadius: 61,
  curveWidth: 11,
});

/** @param {{action?: {label: string, icon?: object, onPress: () => void}}} props */
export function EmptyState({ icon = Music, title, message, action, style }) {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  const size = isCompact ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE;

  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      <View
        aria-hidden
        style={[styles.illustration, { width: size, height: size }]}
      >
        <Svg
          width={size}
          height={size}
          viewBox="-70 -70 140 140"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={PETAL_RING_PATH}
            fill={colors.accent}
            fillOpacity={0.12}
            stroke={colors.accent}
            strokeOpacity={0.5}
            strokeWidth={0.8}
          />
          <Circle
            r={DOT_RING_RADIUS}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[0.1, DOT_SPACING - 0.1]}
          />
        </Svg>
        <Icon icon={icon} size={size / 4} color="accent" />
      </View>
      <AppText role="heading" variant="cardTitle" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: 56,
    paddingBottom: spacing.xl,
  },
  compact: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  text: { textAlign: 'center' },
  message: { textAlign: 'center', paddingHorizontal: spacing.gutter },
  action: { marginTop: spacing.md },
});
