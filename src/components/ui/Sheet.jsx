import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '../../strings/common';
import { X } from '../../theme/icons';
import { standardTiming } from '../../theme/motion';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsInsideSheetContext } from './SheetContext';

// The library's background and handle announce themselves to screen readers as sliders.
function SheetBackground() {
  const { colors } = useTheme();
  return (
    <View style={[styles.background, { backgroundColor: colors.surface }]} />
  );
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

function SheetBackdrop({ style, ...backdropProps }) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

/**
 * A modal bottom sheet that fits its content, scrolls when the content is taller than the screen and rises with the keyboard.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.leading] Rendered before the title, such as artwork.
 * @param {() => void} props.onClose Called after the closing animation; must unmount the sheet.
 */
export function Sheet({ title, subtitle, leading, onClose, children }) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();

  function closeSheet() {
    Keyboard.dismiss();
    sheetRef.current.forceClose();
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        // An accessible container hides its children from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={standardTiming}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.lg}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <View style={styles.header}>
              {leading}
              <View style={styles.headerText}>
                <AppText
                  role="heading"
                  variant={leading ? 'cardTitle' : 'sectionTitle'}
                >
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={2}
                  >
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton
                icon={X}
                label={commonStrings.close}
                color="textSecondary"
                onPress={closeSheet}
                style={styles.closeButton}
              />
            </View>
            <IsInsideSheetContext value={true}>{children}</IsInsideSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFillObject,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.round,
  },
  content: { paddingHorizontal: spacing.gutter },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  headerText: { flex: 1, alignSelf: 'center' },
  closeButton: { marginRight: -spacing.md },
});
