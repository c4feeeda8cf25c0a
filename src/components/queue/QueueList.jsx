import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { ListStart } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { formatSongListSummary } from '../../utils/songs';
import { useBottomBarInset } from '../navigation/useBottomBarInset';
import { ReorderableSongList } from '../songs/ReorderableSongList';
import { Button } from '../ui/Button';
import { PageTitle } from '../ui/PageTitle';
import { AddSongsButtons } from './AddSongsButtons';

const strings = playerStrings.queue;
const TOAST_HEIGHT = 56;
const MAX_EXPANDED_PLAYED_COUNT = 2;

const findEntryIndex = (entries, entryId) =>
  entries.findIndex(entry => entry.id === entryId);

/**
 * Returns how many played entries are collapsed, so that the list opens at the current one. The
 * count does not grow while the list is open, because rows would shift under the user's finger.
 */
function useCollapsedCount(currentIndex) {
  const [maxCount, setMaxCount] = useState(
    currentIndex > MAX_EXPANDED_PLAYED_COUNT ? currentIndex - 1 : 0,
  );
  if (maxCount > currentIndex) {
    setMaxCount(0);
  }
  return [maxCount, () => setMaxCount(0)];
}

/** The editable queue. `entries` in the playback store must not be empty. */
export function QueueList() {
  const { playback } = useServices();
  const bottomInset = useBottomBarInset();
  const entries = usePlayback(state => state.entries);
  const currentEntryId = usePlayback(state => state.currentEntryId);
  const status = usePlayback(state => state.status);
  const currentIndex = findEntryIndex(entries, currentEntryId);
  const [collapsedCount, expandPlayed] = useCollapsedCount(
    Math.max(0, currentIndex),
  );
  const visibleEntries = useMemo(
    () => entries.slice(collapsedCount),
    [entries, collapsedCount],
  );

  // Reads the store when it runs: the current entry can change while a row's menu is open.
  function moveAfterCurrent(entry) {
    const state = playback.store.getState();
    if (entry.id !== state.currentEntryId) {
      const otherEntries = state.entries.filter(({ id }) => id !== entry.id);
      playback.moveEntry(
        entry.id,
        findEntryIndex(otherEntries, state.currentEntryId) + 1,
      );
    }
  }

  function getRowProps(entry, index) {
    if (entry.id === currentEntryId) {
      return { isCurrent: true, subtitle: strings.statuses[status] };
    }
    return {
      isCurrent: false,
      isDimmed: collapsedCount + index < currentIndex,
      extraActions: [
        {
          icon: ListStart,
          label: strings.playNext,
          onPress: () => moveAfterCurrent(entry),
        },
      ],
    };
  }

  return (
    <ReorderableSongList
      testID="queue-list"
      entries={visibleEntries}
      removeLabel={strings.remove}
      getRowProps={getRowProps}
      onPressEntry={entry =>
        entry.id === currentEntryId
          ? playback.togglePlayback()
          : playback.playEntry(entry.id)
      }
      onMoveEntry={(entry, toIndex) =>
        playback.moveEntry(entry.id, collapsedCount + toIndex)
      }
      onRemoveEntry={entry => playback.removeEntry(entry.id)}
      contentContainerStyle={{ paddingBottom: bottomInset + TOAST_HEIGHT }}
      ListHeaderComponent={
        <>
          <PageTitle
            title={strings.heading}
            subtitle={formatSongListSummary(entries.map(({ song }) => song))}
          />
          {collapsedCount > 0 && (
            <Button
              variant="text"
              label={strings.showEarlier(collapsedCount)}
              onPress={expandPlayed}
              style={styles.expandButton}
            />
          )}
        </>
      }
      ListFooterComponent={AddSongsButtons}
    />
  );
}

const styles = StyleSheet.create({
  expandButton: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginLeft: spacing.barInset,
  },
});
