import { SongSummary } from '../components/player/SongSummary';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { VideoPlayer } from '../components/videos/VideoPlayer';
import { VideoListSkeleton, VideoRow } from '../components/videos/VideoRow';
import { useVideoPlayback } from '../hooks/useVideoPlayback';
import { useVideosQuery } from '../hooks/useVideosQuery';
import { playerStrings } from '../strings/player';
import { Video } from '../theme/icons';

const strings = playerStrings.videos;

export function RelatedVideosScreen({ navigation, route }) {
  const { song } = route.params;
  const query = useVideosQuery(song.id);
  const { video, playVideo } = useVideoPlayback();

  return (
    <Screen>
      <ScreenHeader isModal title={strings.title} />
      {video && <VideoPlayer key={video.id} video={video} />}
      <QueryList
        query={query}
        header={video ? null : <SongSummary song={song} />}
        skeleton={<VideoListSkeleton />}
        errorTitle={strings.error}
        empty={
          <EmptyState
            icon={Video}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
            action={{
              label: playerStrings.backToSong,
              onPress: navigation.goBack,
            }}
          />
        }
        renderItem={({ item }) => (
          <VideoRow
            video={item}
            isSelected={item.id === video?.id}
            onPress={() => playVideo(item)}
          />
        )}
      />
    </Screen>
  );
}
