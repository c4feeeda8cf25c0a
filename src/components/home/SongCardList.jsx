import { memo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useIsCurrentSong } from '../../hooks/usePlayback';
import { usePlaySongList } from '../../hooks/usePlaySongList';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../strings/common';
import { spacing } from '../../theme/tokens';
import { getLanguageName } from '../../utils/languages';
import { isSongPlayable } from '../../utils/songs';
import { ArtworkCard } from '../browse/ArtworkCard';
import { ArtworkCardSkeleton } from '../browse/ArtworkCardSkeleton';
import { buildMenuAccessibilityProps } from '../songs/menuAccessibility';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const CARD_WIDTH = 120;
const VISIBLE_CARD_COUNT = 4;

const SongCard = memo(function SongCard({ song, onPress }) {
  const { overlays } = useServices();
  const { fontScale } = useWindowDimensions();
  const isCurrent = useIsCurrentSong(song.id);
  const isPlayable = isSongPlayable(song);
  const playableTitleColor = isCurrent ? 'accent' : 'textPrimary';
  const openActions = () => overlays.open('songActions', { song });

  return (
    <ArtworkCard
      id={song.id}
      artworkUrl={song.artworkUrl}
      title={song.title}
      titleColor={isPlayable ? playableTitleColor : 'textSecondary'}
      subtitle={
        isPlayable
          ? getLanguageName(song.language)
          : commonStrings.songUnavailable
      }
      isUnavailable={!isPlayable}
      disabled={!isPlayable}
      aria-selected={isCurrent}
      {...buildMenuAccessibilityProps(song, openActions)}
      onPress={() => onPress(song)}
      onLongPress={openActions}
      style={{ width: CARD_WIDTH * Math.max(1, fontScale) }}
    />
  );
});

/** A titled, horizontally scrolling list of songs. */
export function SongCardList({ title, songs }) {
  const playFromSong = usePlaySongList(songs, title);
  return (
    <>
      <SectionHeader title={title} />
      <FlatList
        horizontal
        role="group"
        aria-label={title}
        data={songs}
        renderItem={({ item }) => (
          <SongCard song={item} onPress={playFromSong} />
        )}
        // A small render window keeps off-screen artwork from competing with audio for bandwidth.
        initialNumToRender={VISIBLE_CARD_COUNT + 1}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </>
  );
}

export function SongCardListSkeleton({ title }) {
  return (
    <>
      <SectionHeader title={title} />
      <SkeletonGroup style={[styles.cards, styles.skeletonCards]}>
        {Array.from({ length: VISIBLE_CARD_COUNT }, (_, index) => (
          <ArtworkCardSkeleton key={index} style={styles.skeletonCard} />
        ))}
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  skeletonCards: { flexDirection: 'row', overflow: 'hidden' },
  skeletonCard: { width: CARD_WIDTH },
});
