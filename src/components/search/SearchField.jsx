import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_SEARCH_LENGTH } from '../../hooks/useSearchQuery';
import { catalogueStrings } from '../../strings/catalogue';
import { Search, X } from '../../theme/icons';
import { sizes, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { FloatingSurface } from '../ui/FloatingSurface';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

const strings = catalogueStrings.search;

/** Other props go to the text input. */
export function SearchField({ value, onChangeText, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);

  function clearText() {
    onChangeText('');
    inputRef.current.focus();
  }

  return (
    <FloatingSurface style={[styles.field, style]}>
      <Icon icon={Search} size={20} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={strings.label}
        placeholder={strings.placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        enterKeyHint="search"
        // Autocorrect rewrites romanised titles into English words.
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.textPrimary }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          iconSize={20}
          color="textSecondary"
          label={strings.clear}
          onPress={clearText}
        />
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  field: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.barInset,
    marginVertical: spacing.sm,
    paddingLeft: 18,
    paddingRight: spacing.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
