import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import { catalogueStrings } from '../../strings/catalogue';
import { artworkColors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/tokens';
import { PlayAllButton } from '../songs/PlayAllButton';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { useIsLargeText } from '../ui/useIsLargeText';
import { FeaturedBackground } from './FeaturedBackground';

const strings = catalogueStrings.home;
const CARD_HEIGHT = 140;
const CARD_PADDING = 20;
const ARTWORK_SIZE = 100;

/** Today's deity or festival. The card opens the deity, and its button plays the featured songs. */
export function FeaturedCard({
  featured: { deity, festivalName, songs },
  date,
}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const occasion = strings.featuredOccasion(
    festivalName ?? strings.weekdays[date.getDay()],
  );
  const artworkUrl = deity.artworkUrl ?? songs[0].artworkUrl;

  return (
    <View style={styles.card}>
      <FeaturedBackground motifInset={CARD_PADDING + ARTWORK_SIZE / 2} />
      <Pressable
        role="button"
        aria-label={`${occasion}, ${deity.name}`}
        onPress={() => navigation.navigate('Deity', { id: deity.id })}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && styles.pressed,
        ]}
      />
      <View style={styles.content}>
        <View aria-hidden style={styles.passThrough}>
          <AppText variant="chip" style={styles.text}>
            {occasion}
          </AppText>
          <AppText variant="headline" style={styles.text}>
            {deity.name}
          </AppText>
        </View>
        <PlayAllButton
          songs={songs}
          sourceTitle={festivalName ?? deity.name}
          variant="onArtwork"
          label={catalogueStrings.play}
          aria-label={catalogueStrings.playTitle(deity.name)}
        />
      </View>
      {!isLargeText && (
        <Artwork
          id={deity.id}
          url={artworkUrl}
          size="card"
          style={styles.artwork}
        />
      )}
    </View>
  );
}

export function FeaturedCardSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={CARD_HEIGHT} radius={radii.largeCard} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CARD_HEIGHT,
    marginHorizontal: spacing.gutter,
    borderRadius: radii.largeCard,
    overflow: 'hidden',
  },
  pressed: { backgroundColor: artworkColors.scrim, opacity: 0.3 },
  content: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 6,
    paddingLeft: CARD_PADDING,
    paddingVertical: 14,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'none' },
  text: { color: artworkColors.foreground },
  artwork: {
    ...shadows.artwork,
    width: ARTWORK_SIZE,
    marginRight: CARD_PADDING,
    pointerEvents: 'none',
  },
  skeleton: { marginHorizontal: spacing.gutter },
});
