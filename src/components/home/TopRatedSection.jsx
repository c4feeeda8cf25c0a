import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { usePlaySongList } from '../../hooks/usePlaySongList';
import { catalogueStrings } from '../../strings/catalogue';
import { spacing } from '../../theme/tokens';
import { RatedSongRow } from '../songs/RatedSongRow';
import { SongListSkeleton } from '../songs/SongListSkeleton';
import { SectionHeader } from '../ui/SectionHeader';
import { SectionPlaceholder } from './SectionPlaceholder';

const { title } = catalogueStrings.topRated;

export function TopRatedSection({ query }) {
  const navigation = useNavigation();
  const songs = query.data;
  const playFromSong = usePlaySongList(songs, title);

  if (songs === undefined) {
    return (
      <SectionPlaceholder
        title={title}
        query={query}
        skeleton={<SongListSkeleton rowCount={4} />}
      />
    );
  }
  if (songs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: catalogueStrings.home.seeAll,
          'aria-label': catalogueStrings.home.seeAllTopRated,
          onPress: () => navigation.navigate('TopRated'),
        }}
      />
      <View role="group" aria-label={title}>
        {songs.map(song => (
          <RatedSongRow
            key={song.id}
            song={song}
            onPress={playFromSong}
            trailing={null}
            style={styles.row}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.gutter },
});
