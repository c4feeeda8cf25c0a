import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Artwork } from '../components/ui/Artwork';
import { Sheet } from '../components/ui/Sheet';
import { SheetAction } from '../components/ui/SheetAction';
import { useFavourite } from '../hooks/useFavourite';
import { useServices } from '../hooks/useServices';
import { useShareSong } from '../hooks/useShareSong';
import { catalogueStrings } from '../strings/catalogue';
import { commonStrings } from '../strings/common';
import {
  Flag,
  Heart,
  ListEnd,
  ListPlus,
  ListStart,
  Share2,
} from '../theme/icons';
import { formatSongSubtitle, isSongPlayable } from '../utils/songs';
import { buildNavigationActions } from './songNavigationActions';

const strings = catalogueStrings.songActions;

/** A withdrawn song keeps only the actions that remove it or navigate away from it. */
export function SongActionsSheet({ song, extraActions = [], onClose }) {
  const { playback, overlays, toasts } = useServices();
  const { isFavourite, toggleFavourite } = useFavourite(song);
  const shareSong = useShareSong();
  const isPlayable = isSongPlayable(song);

  // Opened from search results, the sheet would be behind the keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  const actions = [
    isPlayable && {
      icon: ListStart,
      label: strings.playNext,
      onPress: () => playback.playNext([song]),
    },
    isPlayable && {
      icon: ListEnd,
      label: strings.addToQueue,
      onPress: () => playback.addToQueue([song]),
    },
    isPlayable && {
      icon: ListPlus,
      label: strings.addToPlaylist,
      onPress: () => overlays.open('addToPlaylist', { songs: [song] }),
    },
    (isPlayable || isFavourite) && {
      icon: Heart,
      isIconFilled: isFavourite,
      label: isFavourite ? strings.removeFavourite : strings.addFavourite,
      onPress: () => {
        toggleFavourite();
        toasts.show({
          message: isFavourite
            ? strings.favouriteRemoved
            : strings.favouriteAdded,
        });
      },
    },
    ...extraActions,
    ...buildNavigationActions(song),
    isPlayable && {
      icon: Share2,
      label: strings.share,
      onPress: () => shareSong(song),
    },
    isPlayable && {
      icon: Flag,
      label: strings.reportProblem,
      onPress: () => overlays.open('reportProblem', { song }),
    },
  ].filter(Boolean);

  // An extra action replaces the standard action that has the same label.
  const visibleActions = actions.filter(
    action =>
      extraActions.includes(action) ||
      !extraActions.some(({ label }) => label === action.label),
  );

  return (
    <Sheet
      title={song.title}
      subtitle={
        isPlayable ? formatSongSubtitle(song) : commonStrings.songUnavailable
      }
      leading={
        <Artwork
          id={song.id}
          url={song.artworkUrl}
          isUnavailable={!isPlayable}
        />
      }
      onClose={onClose}
    >
      {visibleActions.map(action => (
        <SheetAction
          key={action.label}
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
