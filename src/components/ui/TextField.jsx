import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { commonStrings } from '../../strings/common';
import { Eye, EyeOff } from '../../theme/icons';
import { radii, sizes, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsInsideSheetContext } from './SheetContext';

/**
 * Other props, including `ref`, go to the text input.
 *
 * @param {object} props
 * @param {string} [props.hint] Shown under the input while there is no `error`.
 * @param {string} [props.counter] Shown beside the label, such as "26/500".
 * @param {boolean} [props.isPassword] Masks the text and adds a visibility toggle.
 */
export function TextField({
  label,
  error,
  hint,
  counter,
  isPassword = false,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const Input = useContext(IsInsideSheetContext)
    ? BottomSheetTextInput
    : TextInput;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View style={[styles.container, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {counter ? (
          <AppText variant="small" color="textSecondary">
            {counter}
          </AppText>
        ) : null}
      </View>
      <View style={styles.inputRow}>
        <PaperTextInput
          mode="outlined"
          dense
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          secureTextEntry={isPassword && !isPasswordVisible}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          render={renderProps => <Input {...renderProps} />}
          style={[styles.input, { backgroundColor: colors.surface }]}
          outlineStyle={styles.outline}
          contentStyle={[styles.content, isPassword && styles.passwordContent]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            iconSize={20}
            color="textSecondary"
            label={
              isPasswordVisible
                ? commonStrings.hidePassword
                : commonStrings.showPassword
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityToggle}
          />
        )}
      </View>
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="error"
        >
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  inputRow: { justifyContent: 'center' },
  input: { fontSize: typography.body.fontSize },
  outline: { borderRadius: radii.card },
  // Paper fixes the input's height; `auto` lets it follow the font scale.
  content: {
    height: 'auto',
    minHeight: sizes.input,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  passwordContent: { paddingRight: sizes.input },
  visibilityToggle: { position: 'absolute', right: spacing.xs },
});
