import { ModalScrollView } from '../components/player/ModalScrollView';
import { AddSongsButtons } from '../components/queue/AddSongsButtons';
import { QueueList } from '../components/queue/QueueList';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { usePlayback } from '../hooks/usePlayback';
import { playerStrings } from '../strings/player';
import { ListMusic, Plus } from '../theme/icons';

const strings = playerStrings.queue;

export function QueueScreen({ navigation }) {
  const isEmpty = usePlayback(state => state.entries.length === 0);

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={strings.title}
        trailing={
          <IconButton
            variant="surface"
            icon={Plus}
            label={strings.addSongs}
            onPress={() =>
              navigation.navigate('QueueAddSongs', { source: 'search' })
            }
          />
        }
      />
      {isEmpty ? (
        <ModalScrollView>
          <EmptyState
            icon={ListMusic}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
          />
          <AddSongsButtons />
        </ModalScrollView>
      ) : (
        <QueueList />
      )}
    </Screen>
  );
}
