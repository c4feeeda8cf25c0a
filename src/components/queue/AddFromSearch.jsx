import { useState } from 'react';

import { playerStrings } from '../../strings/player';
import { Search } from '../../theme/icons';
import { SearchField } from '../search/SearchField';
import { SearchResultsView } from '../search/SearchResultsView';
import { EmptyState } from '../ui/EmptyState';
import { AddSongList } from './AddSongList';

const strings = playerStrings.addSongs;

export function AddFromSearch() {
  const [text, setText] = useState('');

  return (
    <>
      <SearchField
        autoFocus
        placeholder={strings.searchPlaceholder}
        value={text}
        onChangeText={setText}
      />
      <SearchResultsView text={text}>
        {({ songs }) => (
          <AddSongList
            query={{ data: songs }}
            empty={
              <EmptyState
                icon={Search}
                title={strings.noResultsTitle}
                message={strings.noResultsMessage}
              />
            }
          />
        )}
      </SearchResultsView>
    </>
  );
}
