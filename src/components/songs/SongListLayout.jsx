import { useIsScrolled } from '../../hooks/useIsScrolled';
import { usePlaySongList } from '../../hooks/usePlaySongList';
import { OfflineBanner } from '../navigation/OfflineBanner';
import { QueryList } from '../ui/QueryList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SongListSkeleton } from './SongListSkeleton';
import { SongRow } from './SongRow';

const renderSongRow = rowProps => <SongRow {...rowProps} />;

/**
 * A detail screen that lists a query's songs and plays the list from the pressed one. Other props go to QueryList.
 *
 * @param {object} props
 * @param {string} props.title Names the queue's source, and shows in the top bar once `header` scrolls away.
 * @param {import('react').ReactNode} [props.scrolledAction] Replaces that title.
 * @param {(song: object) => void} [props.onPlaySong] Replaces playing the loaded songs from the pressed one.
 * @param {(rowProps: {song: object, onPress: Function}, index: number) => import('react').ReactElement} [props.renderRow]
 */
export function SongListLayout({
  title,
  backdrop,
  scrolledAction,
  query,
  onPlaySong,
  renderRow = renderSongRow,
  ...listProps
}) {
  const playFromSong = usePlaySongList(query.data, title);
  const { isScrolled, trackOffset } = useIsScrolled();

  return (
    <Screen backdrop={backdrop} isScrolled={isScrolled}>
      <ScreenHeader
        title={isScrolled && !scrolledAction ? title : null}
        trailing={isScrolled && scrolledAction}
      />
      <OfflineBanner />
      <QueryList
        query={query}
        skeleton={<SongListSkeleton />}
        renderItem={({ item, index }) =>
          renderRow({ song: item, onPress: onPlaySong ?? playFromSong }, index)
        }
        onScroll={event => trackOffset(event.nativeEvent.contentOffset.y)}
        {...listProps}
      />
    </Screen>
  );
}
