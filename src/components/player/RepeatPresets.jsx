import { StyleSheet, View } from 'react-native';

import { playerStrings } from '../../strings/player';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { PressableScale } from '../ui/PressableScale';

const PRESET_TOTALS = [3, 7, 11, 21, 51, 108];
const PRESET_SIZE = 48;

export function RepeatPresets({ value, onChange }) {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={playerStrings.repeat.countHeading}
      style={styles.row}
    >
      {PRESET_TOTALS.map(total => {
        const isSelected = total === value;
        return (
          <PressableScale
            key={total}
            role="radio"
            aria-checked={isSelected}
            aria-label={playerStrings.repeat.presetLabel(total)}
            onPress={() => onChange(total)}
            style={[
              styles.preset,
              { backgroundColor: isSelected ? colors.accent : colors.fill },
            ]}
          >
            <AppText
              variant="button"
              color={isSelected ? 'onAccent' : 'textPrimary'}
            >
              {total}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  preset: {
    minWidth: PRESET_SIZE,
    minHeight: PRESET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
});
