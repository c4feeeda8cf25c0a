import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../utils/joinDetails';
import { getDistinctNativeTitle } from '../../utils/songs';
import { useRowLineCount } from '../songs/useRowLineCount';
import { AppText } from '../ui/AppText';

// A longer title does not fit one line of a 360 dp screen in the headline size.
const MAX_HEADLINE_LENGTH = 22;

/** A song's centred title, above its native title and album. */
export function SongHeading({ song }) {
  const lineCount = useRowLineCount();
  const details = joinDetails(
    getDistinctNativeTitle(song),
    song.albumTitle ?? song.movieTitle,
  );

  return (
    <View>
      <AppText
        role="heading"
        variant={
          song.title.length > MAX_HEADLINE_LENGTH ? 'cardTitle' : 'headline'
        }
        numberOfLines={2 * lineCount}
        style={styles.text}
      >
        {song.title}
      </AppText>
      {details ? (
        <AppText
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={2 * lineCount}
          style={styles.text}
        >
          {details}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
