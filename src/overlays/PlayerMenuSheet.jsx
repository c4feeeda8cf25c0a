import { Artwork } from '../components/ui/Artwork';
import { Sheet } from '../components/ui/Sheet';
import { SheetAction } from '../components/ui/SheetAction';
import { useServices } from '../hooks/useServices';
import { useSleepTimerLabel } from '../hooks/useSleepTimerLabel';
import { playerStrings } from '../strings/player';
import { Flag, Moon } from '../theme/icons';
import { formatSongSubtitle } from '../utils/songs';
import { buildNavigationActions } from './songNavigationActions';

const strings = playerStrings.actions;

export function PlayerMenuSheet({ song, onClose }) {
  const { overlays } = useServices();
  const sleepTimerLabel = useSleepTimerLabel();

  return (
    <Sheet
      title={song.title}
      subtitle={formatSongSubtitle(song)}
      leading={<Artwork id={song.id} url={song.artworkUrl} />}
      onClose={onClose}
    >
      <SheetAction
        icon={Moon}
        isIconFilled={sleepTimerLabel !== null}
        label={playerStrings.sleepTimer.title}
        description={sleepTimerLabel ?? playerStrings.sleepTimer.off}
        onPress={() => overlays.open('sleepTimer')}
      />
      {buildNavigationActions(song).map(action => (
        <SheetAction
          key={action.label}
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
      <SheetAction
        icon={Flag}
        label={strings.reportProblem}
        onPress={() => overlays.open('reportProblem', { song })}
      />
    </Sheet>
  );
}
