import { useIsScrolled } from '../../hooks/useIsScrolled';
import { usePlaySongList } from '../../hooks/usePlaySongList';
import { OfflineBanner } from '../navigation/OfflineBanner';
import { QueryList } from '../ui/QueryList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SongListSkeleton } from './SongListSkeleton';
import { SongRow } from './SongRow';

const TITLE_SCROLL_THRESHOLD = 90;

const renderSongRow = rowProps => <SongRow {...rowProps} />;

/**
 * A detail screen that lists a query's songs and plays the list from the pressed one. Other props go to QueryList.
 *
 * @param {object} props
 * @param {string} props.title Names the queue's source, and shows in the top bar once `header` scrolls away.
 * @param {import('react').ReactNode} [props.scrolledAction] Replaces that title.
 * @param {(rowProps: {song: object, onPress: Function}, index: number) => import('react').ReactElement} [props.renderRow]
 */
export function SongListLayout({
  title,
  backdrop,
  scrolledAction,
  query,
  renderRow = renderSongRow,
  ...listProps
}) {
  const playFromSong = usePlaySongList(query.data, title);
  const { isScrolled, trackScroll } = useIsScrolled(TITLE_SCROLL_THRESHOLD);

  return (
    <Screen backdrop={backdrop}>
      <ScreenHeader
        title={isScrolled && !scrolledAction ? title : null}
        trailing={isScrolled && scrolledAction}
      />
      <OfflineBanner />
      <QueryList
        query={query}
        skeleton={<SongListSkeleton />}
        renderItem={({ item, index }) =>
          renderRow({ song: item, onPress: playFromSong }, index)
        }
        onScroll={trackScroll}
        {...listProps}
      />
    </Screen>
  );
}
