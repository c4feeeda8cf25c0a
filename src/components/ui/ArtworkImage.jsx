import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { buildArtworkUrl } from '../../api/urls';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';

const FADE_IN_DURATION_MS = 150;

// These are in the image cache, so showing them again uses no bandwidth.
const loadedUris = new Set();

/**
 * Fills its parent with the artwork at `url`, or renders nothing when `url` is null.
 * A download waits while a song is buffering, because on a weak network it would delay the sound.
 */
export function ArtworkImage({ url, size, blurRadius }) {
  const { apiBaseUrl } = useServices();
  const uri = buildArtworkUrl(apiBaseUrl, url, size);
  const isDeferred = usePlayback(
    ({ status }) => status === 'loading' && !loadedUris.has(uri),
  );
  if (!url || isDeferred) {
    return null;
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={url}
      cachePolicy="memory-disk"
      contentFit="cover"
      blurRadius={blurRadius}
      transition={FADE_IN_DURATION_MS}
      onLoad={() => loadedUris.add(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
