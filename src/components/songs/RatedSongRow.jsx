import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalogueStrings } from '../../strings/catalogue';
import { Star } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { formatSongSubtitle } from '../../utils/songs';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useIsLargeText } from '../ui/useIsLargeText';
import { SongRow } from './SongRow';

const strings = catalogueStrings.topRated;

/** A SongRow with the song's average rating and rating count. `song` must have at least one rating. */
export const RatedSongRow = memo(function RatedSongRow({ song, ...rowProps }) {
  const isLargeText = useIsLargeText();
  const average = song.averageRating.toFixed(1);
  const label = `${song.title}, ${formatSongSubtitle(song)}, ${strings.ratingLabel(average, song.ratingCount)}`;

  if (isLargeText) {
    return (
      <SongRow
        song={song}
        aria-label={label}
        subtitle={strings.ratingSummary(average, song.ratingCount)}
        {...rowProps}
      />
    );
  }
  return (
    <SongRow
      song={song}
      aria-label={label}
      accessory={
        <View style={styles.rating}>
          <View style={styles.average}>
            <Icon icon={Star} size={14} color="accent" isFilled />
            <AppText variant="button" color="accent">
              {average}
            </AppText>
          </View>
          <AppText variant="small" color="textSecondary">
            {strings.ratingCount(song.ratingCount)}
          </AppText>
        </View>
      }
      {...rowProps}
    />
  );
});

const styles = StyleSheet.create({
  rating: { alignItems: 'flex-end', gap: 2 },
  average: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
