import { useMemo } from 'react';

import { usePlayback } from '../../hooks/usePlayback';
import { catalogueStrings } from '../../strings/catalogue';
import { LanguageEmptyState } from '../browse/LanguageEmptyState';
import { SongListSkeleton } from '../songs/SongListSkeleton';
import { QueryStateView } from '../ui/QueryStateView';
import { SectionHeader } from '../ui/SectionHeader';
import { CollectionCarousel } from './CollectionCarousel';
import { FeaturedCard, FeaturedCardSkeleton } from './FeaturedCard';
import { SongCardList, SongCardListSkeleton } from './SongCardList';
import { TopRatedSection } from './TopRatedSection';

const strings = catalogueStrings.home;

function HomeSkeleton() {
  return (
    <>
      <FeaturedCardSkeleton />
      <SongCardListSkeleton title={strings.newlyAdded} />
      <SectionHeader title={catalogueStrings.topRated.title} />
      <SongListSkeleton rowCount={4} />
    </>
  );
}

function RecentlyPlayedSection({ language }) {
  const recentSongs = usePlayback(state => state.recentSongs);
  const songs = useMemo(
    () =>
      recentSongs.filter(
        song => language === null || song.language === language,
      ),
    [recentSongs, language],
  );
  return (
    songs.length > 0 && (
      <SongCardList title={strings.recentlyPlayed} songs={songs} />
    )
  );
}

/** The newest songs decide the state of the whole screen: without them no other section has content. */
export function HomeSections({ queries, language, date, onRetry }) {
  const { featured, newSongs, topRated, collections } = queries;

  return (
    <QueryStateView
      query={{ ...newSongs, refetch: onRetry }}
      skeleton={<HomeSkeleton />}
      empty={<LanguageEmptyState onRefresh={onRetry} />}
      errorTitle={strings.errorTitle}
    >
      {songs => (
        <>
          {featured.isLoading && <FeaturedCardSkeleton />}
          {featured.data && (
            <FeaturedCard featured={featured.data} date={date} />
          )}
          <SongCardList title={strings.newlyAdded} songs={songs} />
          <RecentlyPlayedSection language={language} />
          <TopRatedSection query={topRated} />
          <CollectionCarousel query={collections} />
        </>
      )}
    </QueryStateView>
  );
}
