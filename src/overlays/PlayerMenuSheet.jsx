import { Artwork } from '../components/ui/Artwork';
import { Sheet } from '../components/ui/Sheet';
import { SheetAction } from '../components/ui/SheetAction';
import { useServices } from '../hooks/useServices';
import { useSleepTimerLabel } from '../hooks/useSleepTimerLabel';
import { openDetailScreen } from '../navigation/navigationRef';
import { playerStrings } from '../strings/player';
import { Clapperboard, Disc3, Flag, Moon } from '../theme/icons';
import { formatSongSubtitle } from '../utils/songs';

const strings = playerStrings.actions;

export function PlayerMenuSheet({ song, onClose }) {
  const { overlays } = useServices();
  const sleepTimerLabel = useSleepTimerLabel();

  function openCollection(kind, id) {
    onClose();
    openDetailScreen('Collection', { kind, id });
  }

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
      {song.albumId && (
        <SheetAction
          icon={Disc3}
          label={strings.goToAlbum}
          description={song.albumTitle}
          onPress={() => openCollection('album', song.albumId)}
        />
      )}
      {song.movieId && (
        <SheetAction
          icon={Clapperboard}
          label={strings.goToMovie}
          description={song.movieTitle}
          onPress={() => openCollection('movie', song.movieId)}
        />
      )}
      <SheetAction
        icon={Flag}
        label={strings.reportProblem}
        onPress={() => overlays.open('reportProblem', { song })}
      />
    </Sheet>
  );
}
