import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../../strings/common';
import { ChevronDown, ChevronLeft } from '../../theme/icons';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * @param {object} props
 * @param {boolean} [props.isModal] Shows "Close" with a downward chevron instead of "Back".
 * @param {import('react').ReactNode} [props.trailing]
 */
export function ScreenHeader({ title, isModal = false, onBack, trailing }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        variant="surface"
        icon={isModal ? ChevronDown : ChevronLeft}
        label={isModal ? commonStrings.close : commonStrings.back}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText
        variant="chip"
        maxFontSizeMultiplier={maxFontScales.bar}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, textAlign: 'center' },
  trailing: { flexShrink: 1, minWidth: sizes.touchTarget },
});
