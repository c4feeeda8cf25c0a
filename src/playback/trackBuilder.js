import { buildStreamUrl } from '../api/streams';
import { buildArtworkUrl } from '../api/urls';
import { createId } from './createId';

const LOW_BITRATE_KBPS = 64;
const HIGH_BITRATE_KBPS = 128;
const BYTES_PER_KILOBIT = 125;

export function selectBitrateKbps(streamQuality, isCellular) {
  const isLow =
    streamQuality === 'low' || (streamQuality !== 'high' && isCellular);
  return isLow ? LOW_BITRATE_KBPS : HIGH_BITRATE_KBPS;
}

export function createTrackBuilder({ session, networkStore, apiBaseUrl }) {
  const getBitrateKbps = () =>
    selectBitrateKbps(
      session.store.getState().user?.streamQuality,
      networkStore.getState().isCellular,
    );

  /** @returns {Promise<import('./audioPlayer').Track>} */
  async function buildTrack({ id: entryId, song }) {
    const token = await session.getStreamToken();
    const bitrateKbps = getBitrateKbps();
    const stream = {
      songId: song.id,
      bitrateKbps,
      audioVersion: song.audioVersion,
      token,
    };
    return {
      id: createId(),
      entryId,
      stream,
      url: buildStreamUrl(apiBaseUrl, stream),
      cacheKey: `${song.id}-${song.audioVersion}-${bitrateKbps}`,
      sizeBytes: song.durationSec * bitrateKbps * BYTES_PER_KILOBIT,
      durationSec: song.durationSec,
      title: song.title,
      artist: song.singer ?? '',
      album: song.albumTitle ?? song.movieTitle ?? '',
      artworkUrl: buildArtworkUrl(apiBaseUrl, song.artworkUrl, 'card'),
    };
  }

  return { buildTrack, getBitrateKbps };
}
