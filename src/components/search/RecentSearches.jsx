import { StyleSheet, View } from 'react-native';

import { useRecentSearches } from '../../hooks/useRecentSearches';
import { catalogueStrings } from '../../strings/catalogue';
import { Clock, X } from '../../theme/icons';
import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PressableScale } from '../ui/PressableScale';
import { SectionHeader } from '../ui/SectionHeader';

const strings = catalogueStrings.search;

export function RecentSearches({ onSelect }) {
  const { recentSearches, removeRecentSearch, clearRecentSearches } =
    useRecentSearches();

  return (
    <>
      <SectionHeader
        title={strings.recent}
        action={{
          label: strings.clearRecent,
          'aria-label': strings.clearRecentLabel,
          onPress: clearRecentSearches,
        }}
      />
      {recentSearches.map(text => (
        <View key={text} style={styles.row}>
          <PressableScale
            pressedScale={WIDE_PRESSED_SCALE}
            onPress={() => onSelect(text)}
            style={styles.pressable}
          >
            <Icon icon={Clock} size={20} color="textSecondary" />
            <AppText numberOfLines={1} style={styles.text}>
              {text}
            </AppText>
          </PressableScale>
          <IconButton
            icon={X}
            iconSize={sizes.smallIcon}
            color="textSecondary"
            label={strings.removeRecent(text)}
            onPress={() => removeRecentSearch(text)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.barInset,
  },
  pressable: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: sizes.input,
  },
  text: { flex: 1 },
});
