import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { accountStrings } from '../../strings/accounts';
import { commonStrings } from '../../strings/common';
import { artworkColors } from '../../theme/colors';
import { ChevronLeft } from '../../theme/icons';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Rosette } from '../ui/Rosette';
import { Screen } from '../ui/Screen';
import { AuthBackdrop } from './AuthBackdrop';

const MIN_TALL_SCREEN_HEIGHT = 760;
// Keeps a focused field's error message and the control after it above the keyboard.
const KEYBOARD_CLEARANCE = 110;

function Logo({ isLarge }) {
  return (
    <View style={isLarge ? styles.largeLogo : styles.smallLogo}>
      <Rosette size={isLarge ? 56 : 28} color={artworkColors.foreground} />
      <AppText
        variant="wordmark"
        style={[styles.brandText, isLarge && styles.largeWordmark]}
      >
        {commonStrings.appName}
      </AppText>
    </View>
  );
}

function WelcomeHeader() {
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  return (
    <View style={[styles.welcomeHeader, isTallScreen && styles.tallHeader]}>
      <Logo isLarge={isTallScreen} />
      <AppText variant="bodySmall" style={styles.brandText}>
        {accountStrings.tagline}
      </AppText>
    </View>
  );
}

function BackHeader({ onBack }) {
  return (
    <View style={styles.backHeader}>
      <IconButton
        variant="surface"
        icon={ChevronLeft}
        label={commonStrings.back}
        onPress={onBack}
      />
      <Logo />
    </View>
  );
}

/** A scrolling form card over the brand backdrop. With `onBack`, a back button replaces the tagline. */
export function AuthLayout({ title, onBack, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Screen backdrop={<AuthBackdrop />}>
      <StatusBar barStyle="light-content" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        {onBack ? <BackHeader onBack={onBack} /> : <WelcomeHeader />}
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          <AppText role="heading" variant="sectionTitle">
            {title}
          </AppText>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.gutter,
  },
  welcomeHeader: { alignItems: 'center', paddingVertical: spacing.xl },
  tallHeader: { paddingTop: 48, paddingBottom: 40 },
  backHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingRight: sizes.touchTarget,
    paddingBottom: spacing.xl,
  },
  largeLogo: { alignItems: 'center', gap: spacing.xs },
  smallLogo: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  brandText: { color: artworkColors.foreground, textAlign: 'center' },
  largeWordmark: { fontSize: 33, lineHeight: 46, letterSpacing: -1 },
  card: {
    ...shadows.artwork,
    gap: spacing.md,
    borderRadius: radii.sheet,
    padding: spacing.gutter,
  },
});
