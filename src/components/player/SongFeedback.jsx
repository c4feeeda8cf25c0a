import { StyleSheet, View } from 'react-native';

import { useFavourite } from '../../hooks/useFavourite';
import { useReaction } from '../../hooks/useReaction';
import { useSongRating } from '../../hooks/useSongRating';
import { playerStrings } from '../../strings/player';
import { Heart, ThumbsDown, ThumbsUp } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { RatingStars } from '../songs/RatingStars';
import { IconButton } from '../ui/IconButton';

const strings = playerStrings.feedback;

function FeedbackToggle({ isActive, ...buttonProps }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={isActive}
      color={isActive ? 'accent' : 'textSecondary'}
      isFilled={isActive}
      {...buttonProps}
    />
  );
}

/** The user's own rating, reaction and favourite for a song. */
export function SongFeedback({ song }) {
  const { stars, setStars } = useSongRating(song);
  const { value: reaction, toggleReaction } = useReaction('song', song);
  const { isFavourite, toggleFavourite } = useFavourite(song);

  return (
    <View style={styles.row}>
      <RatingStars stars={stars} onChange={setStars} />
      <View style={styles.toggles}>
        <FeedbackToggle
          icon={ThumbsUp}
          label={strings.like}
          isActive={reaction === 'like'}
          onPress={() => toggleReaction('like')}
        />
        <FeedbackToggle
          icon={ThumbsDown}
          label={strings.dislike}
          isActive={reaction === 'dislike'}
          onPress={() => toggleReaction('dislike')}
        />
        <FeedbackToggle
          icon={Heart}
          label={strings.favourite}
          isActive={isFavourite}
          onPress={() => toggleFavourite()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Eight 44 dp targets need 352 dp, so the row extends into the screen's gutters.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -spacing.gutter,
  },
  toggles: { flexDirection: 'row' },
});
