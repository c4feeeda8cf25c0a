import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { AArrowDown, AArrowUp } from '../../theme/icons';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { FloatingSurface } from '../ui/FloatingSurface';
import { IconButton } from '../ui/IconButton';
import { SwitchRow } from '../ui/SwitchRow';

const strings = playerStrings.lyrics;
const MIN_FONT_SIZE = 18;
const MAX_FONT_SIZE = 42;
const FONT_SIZE_STEP = 4;

export function LyricsControls({ canRomanise }) {
  const { preferences } = useServices();
  const insets = useSafeAreaInsets();
  const fontSize = usePreference('lyricsFontSize');
  const showsLatinLyrics = usePreference('showsLatinLyrics');
  const setFontSize = lyricsFontSize => preferences.update({ lyricsFontSize });

  return (
    <FloatingSurface
      style={[
        styles.bar,
        { marginBottom: Math.max(insets.bottom, spacing.barInset) },
      ]}
    >
      <View style={styles.leading}>
        {canRomanise ? (
          <SwitchRow
            label={strings.latinLetters}
            description={strings.automatic}
            value={showsLatinLyrics}
            onValueChange={value =>
              preferences.update({ showsLatinLyrics: value })
            }
          />
        ) : (
          <AppText variant="bodySmall">{strings.textSize}</AppText>
        )}
      </View>
      <IconButton
        variant="tonal"
        icon={AArrowDown}
        iconSize={20}
        label={strings.smallerText}
        disabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => setFontSize(fontSize - FONT_SIZE_STEP)}
      />
      <IconButton
        variant="tonal"
        icon={AArrowUp}
        iconSize={26}
        label={strings.largerText}
        disabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => setFontSize(fontSize + FONT_SIZE_STEP)}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.tabBar,
    marginHorizontal: spacing.barInset,
    paddingVertical: 6,
    paddingLeft: spacing.lg,
    paddingRight: 7,
  },
  leading: { flex: 1 },
});
