import { LyricsReader } from '../components/lyrics/LyricsReader';
import { LyricsSkeleton } from '../components/lyrics/LyricsSkeleton';
import { ModalScrollView } from '../components/player/ModalScrollView';
import { NothingPlaying } from '../components/player/NothingPlaying';
import { PlayPauseButton } from '../components/player/PlayPauseButton';
import { SongSummary } from '../components/player/SongSummary';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryStateView } from '../components/ui/QueryStateView';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useLyricsQuery } from '../hooks/useLyricsQuery';
import { useCurrentSong } from '../hooks/usePlayback';
import { playerStrings } from '../strings/player';
import { BookOpenText } from '../theme/icons';

const strings = playerStrings.lyrics;
const BACKDROP_HEIGHT = 240;

function SongLyrics({ song, onClose }) {
  const query = useLyricsQuery(song);
  const summary = <SongSummary song={song} />;

  if (query.data?.lines.length > 0) {
    return <LyricsReader lines={query.data.lines} header={summary} />;
  }
  return (
    <ModalScrollView>
      {summary}
      <QueryStateView
        query={query}
        skeleton={<LyricsSkeleton />}
        errorTitle={strings.error}
      >
        {() => (
          <EmptyState
            icon={BookOpenText}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
            action={{ label: playerStrings.backToSong, onPress: onClose }}
          />
        )}
      </QueryStateView>
    </ModalScrollView>
  );
}

export function LyricsScreen({ navigation }) {
  const song = useCurrentSong();

  return (
    <Screen
      backdrop={
        song && (
          <ArtworkBackdrop
            id={song.id}
            url={song.artworkUrl}
            height={BACKDROP_HEIGHT}
          />
        )
      }
    >
      <ScreenHeader
        isModal
        title={strings.title}
        trailing={song && <PlayPauseButton variant="primary" iconSize={18} />}
      />
      {song ? (
        <SongLyrics key={song.id} song={song} onClose={navigation.goBack} />
      ) : (
        <NothingPlaying />
      )}
    </Screen>
  );
}
