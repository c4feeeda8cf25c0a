import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { EditablePlaylistRow } from '../components/library/EditablePlaylistRow';
import { FavouritesCard } from '../components/library/FavouritesCard';
import { TopBar } from '../components/navigation/TopBar';
import { SongListSkeleton } from '../components/songs/SongListSkeleton';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PageTitle } from '../components/ui/PageTitle';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { SectionHeader } from '../components/ui/SectionHeader';
import { usePlaylists } from '../hooks/usePlaylists';
import { useServices } from '../hooks/useServices';
import { libraryStrings as strings } from '../strings/library';
import { ListMusic, Plus } from '../theme/icons';

// The key resets a swiped row when the list recycles it for another playlist.
const renderPlaylist = ({ item }) => (
  <EditablePlaylistRow key={item.id} playlist={item} />
);

export function LibraryScreen() {
  const { overlays } = useServices();
  const query = usePlaylists();
  const isEmpty = query.data?.length === 0;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const createAction = {
    label: strings.newPlaylist,
    icon: Plus,
    onPress: () => overlays.open('playlistName'),
  };

  return (
    <Screen>
      <TopBar />
      <QueryList
        ref={listRef}
        query={query}
        renderItem={renderPlaylist}
        skeleton={<SongListSkeleton rowCount={4} />}
        errorTitle={strings.errorTitle}
        header={
          <>
            <PageTitle
              title={strings.title}
              trailing={
                !isEmpty && <Button variant="outlined" {...createAction} />
              }
            />
            <FavouritesCard />
            {!isEmpty && <SectionHeader title={strings.playlists} />}
          </>
        }
        empty={
          <EmptyState
            icon={ListMusic}
            title={strings.noPlaylistsTitle}
            message={strings.noPlaylistsMessage}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
