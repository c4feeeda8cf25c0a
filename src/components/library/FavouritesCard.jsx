import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useFavourites } from '../../hooks/useFavourites';
import { commonStrings } from '../../strings/common';
import { libraryStrings } from '../../strings/library';
import { ChevronRight } from '../../theme/icons';
import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { FavouritesCover } from './FavouritesCover';

const strings = libraryStrings.favourites;
const COVER_SIZE = 60;

function formatSubtitle(songs) {
  return songs.length > 0
    ? commonStrings.songCount(songs.length)
    : strings.emptyTitle;
}

export function FavouritesCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { data: songs } = useFavourites();
  const subtitle = songs && formatSubtitle(songs);

  return (
    <PressableScale
      aria-label={subtitle ? `${strings.title}, ${subtitle}` : strings.title}
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={() => navigation.navigate('Favourites')}
      style={[styles.card, { backgroundColor: colors.accentContainer }]}
    >
      <FavouritesCover size={COVER_SIZE} hasSongs={songs?.length > 0} />
      <View style={styles.text}>
        <AppText variant="cardTitle">{strings.title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <Icon icon={ChevronRight} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.barInset,
    marginHorizontal: spacing.gutter,
    padding: spacing.barInset,
    borderRadius: radii.largeCard,
  },
  text: { flex: 1 },
});
