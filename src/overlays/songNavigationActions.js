import { openDetailScreen } from '../navigation/navigationRef';
import { catalogueStrings } from '../strings/catalogue';
import { Clapperboard, Disc3, MicVocal } from '../theme/icons';

const strings = catalogueStrings.songActions;

/** Returns SheetAction props that open the song's album, movie and singer, for those that it has. */
export function buildNavigationActions(song) {
  return [
    song.albumId && {
      icon: Disc3,
      label: strings.openAlbum,
      description: song.albumTitle,
      onPress: () =>
        openDetailScreen('Collection', { kind: 'album', id: song.albumId }),
    },
    song.movieId && {
      icon: Clapperboard,
      label: strings.openMovie,
      description: song.movieTitle,
      onPress: () =>
        openDetailScreen('Collection', { kind: 'movie', id: song.movieId }),
    },
    song.singer && {
      icon: MicVocal,
      label: strings.openSinger,
      description: song.singer,
      onPress: () => openDetailScreen('Singer', { name: song.singer }),
    },
  ].filter(Boolean);
}
