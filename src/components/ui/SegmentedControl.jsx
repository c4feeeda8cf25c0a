import { StyleSheet, View } from 'react-native';

import { fontFamilies, radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/** @param {{segments: {value: string, label: string}[], value: string, onChange: (value: string) => void}} props */
export function SegmentedControl({ segments, value, onChange, style }) {
  const { colors, isDark } = useTheme();
  const selectedColor = isDark ? colors.surfaceRim : colors.surface;

  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.fill }, style]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <PressableScale
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: selectedColor },
              ]}
            >
              <AppText
                variant="chip"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {segment.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.sheet },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.sheet - 3,
    padding: spacing.xs,
  },
  label: { textAlign: 'center' },
  selectedLabel: { fontFamily: fontFamilies.semibold },
});
