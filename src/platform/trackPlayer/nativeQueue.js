import { Image } from 'react-native';
import TrackPlayer from 'react-native-track-player';

// Without artwork, Android keeps showing the previous song's cover.
const FALLBACK_ARTWORK = require('../../../assets/fallback-artwork.png');

export const buildNativeTrack = (track, fileUri) => ({
  id: track.id,
  url: fileUri ?? track.url,
  title: track.title,
  artist: track.artist,
  album: track.album,
  duration: track.durationSec,
  // Unlike `add`, `load` does not resolve an asset itself.
  artwork: track.artworkUrl ?? Image.resolveAssetSource(FALLBACK_ARTWORK),
});

/**
 * Leaves the active track followed by `nativeTrack`, if given. The library's
 * `move`, `skip`, insertion and removal of the active track are unreliable.
 */
export async function replaceUpcomingTrack(nativeTrack) {
  await TrackPlayer.removeUpcomingTracks();
  if (nativeTrack) {
    await TrackPlayer.add(nativeTrack);
  }
  const activeIndex = await TrackPlayer.getActiveTrackIndex();
  if (activeIndex > 0) {
    await TrackPlayer.remove([...Array(activeIndex).keys()]);
  }
}
