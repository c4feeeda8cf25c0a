import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import { catalogueStrings } from '../../strings/catalogue';
import { artworkColors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/tokens';
import { PlayAllButton } from '../songs/PlayAllButton';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { ArtworkFallback } from '../ui/ArtworkFallback';
import { ArtworkImage } from '../ui/ArtworkImage';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const strings = catalogueStrings.home;
const CARD_HEIGHT = 140;
const BLUR_RADIUS = 40;

/** Today's deity or festival. The card opens the deity, and its button plays the featured songs. */
export function FeaturedCard({
  featured: { deity, festivalName, songs },
  date,
}) {
  const navigation = useNavigation();
  const occasion = strings.featuredOccasion(
    festivalName ?? strings.weekdays[date.getDay()],
  );
  const artworkUrl = deity.artworkUrl ?? songs[0].artworkUrl;

  return (
    <View style={styles.card}>
      <ArtworkFallback id={deity.id} hasRosette={false} />
      <ArtworkImage url={artworkUrl} size="card" blurRadius={BLUR_RADIUS} />
      <Pressable
        role="button"
        aria-label={`${occasion}, ${deity.name}`}
        onPress={() => navigation.navigate('Deity', { id: deity.id })}
        style={({ pressed }) => [styles.scrim, pressed && styles.pressedScrim]}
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
      <Artwork
        id={deity.id}
        url={artworkUrl}
        size="card"
        style={styles.artwork}
      />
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
  scrim: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: artworkColors.scrim,
    opacity: 0.4,
  },
  pressedScrim: { opacity: 0.75 },
  content: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 6,
    paddingLeft: 20,
    paddingVertical: 14,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'none' },
  text: { color: artworkColors.foreground },
  artwork: {
    ...shadows.artwork,
    width: 100,
    marginRight: 20,
    pointerEvents: 'none',
  },
  skeleton: { marginHorizontal: spacing.gutter },
});
