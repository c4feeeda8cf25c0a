import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { usePlaySongList } from '../../hooks/usePlaySongList';
import { catalogueStrings } from '../../strings/catalogue';
import { Search } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { formatRecordingSubtitle, isSongPlayable } from '../../utils/songs';
import { CardGrid } from '../browse/CardGrid';
import { CollectionCard } from '../browse/CollectionCard';
import { SongRow } from '../songs/SongRow';
import { EmptyState } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BestMatchCard } from './BestMatchCard';

const strings = catalogueStrings.search;
const SEGMENTS = ['songs', 'albums', 'movies'];
const COLLECTION_KINDS = { albums: 'album', movies: 'movie' };

/** Shows the first segment that has matches until the user selects one. Calls `onResultPress` when a match is used. */
export function SegmentedResults({ results, onResultPress }) {
  const [selectedSegment, setSelectedSegment] = useState(null);
  const segment =
    selectedSegment ?? SEGMENTS.find(name => results[name].length > 0);
  const playFromSong = usePlaySongList(results.songs, strings.sourceTitle);
  const listRef = useRef(null);
  const firstMatchId = results[segment][0]?.id;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [firstMatchId]);

  function commitSearch() {
    Keyboard.dismiss();
    onResultPress();
  }

  function playSong(song) {
    commitSearch();
    playFromSong(song);
  }

  const renderSong = ({ item: song, index }) =>
    index === 0 && isSongPlayable(song) ? (
      <BestMatchCard song={song} onPress={playSong} />
    ) : (
      <SongRow
        song={song}
        subtitle={formatRecordingSubtitle(song)}
        onPress={playSong}
      />
    );

  const renderCard = collection => (
    <CollectionCard
      kind={COLLECTION_KINDS[segment]}
      collection={collection}
      onOpen={commitSearch}
    />
  );

  const listProps = {
    ref: listRef,
    query: { data: results[segment] },
    empty: (
      <EmptyState
        icon={Search}
        title={strings.emptySegmentTitles[segment]}
        message={strings.emptySegmentMessage}
      />
    ),
  };

  return (
    <>
      <SegmentedControl
        segments={SEGMENTS.map(name => ({
          value: name,
          label: strings.segments[name](results[name].length),
        }))}
        value={segment}
        onChange={setSelectedSegment}
        style={styles.segments}
      />
      {segment === 'songs' ? (
        <QueryList {...listProps} renderItem={renderSong} />
      ) : (
        <CardGrid {...listProps} renderCard={renderCard} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: {
    marginHorizontal: spacing.barInset,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
