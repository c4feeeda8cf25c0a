import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../../strings/common';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

/** A failure of one part of a screen whose other parts remain usable. */
export function InlineError({ message, onRetry }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.surface }]}>
      <AppText variant="bodySmall" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <Button
          variant="text"
          label={commonStrings.tryAgain}
          onPress={() => onRetry()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.topBar,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
