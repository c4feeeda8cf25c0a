import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { buildArtworkUrl } from '../../api/urls';
import { useServices } from '../../hooks/useServices';

const FADE_IN_DURATION_MS = 150;

/** Fills its parent with the artwork at `url`, or renders nothing when `url` is null. */
export function ArtworkImage({ url, size, blurRadius }) {
  const { apiBaseUrl } = useServices();
  if (!url) {
    return null;
  }
  return (
    <Image
      source={{ uri: buildArtworkUrl(apiBaseUrl, url, size) }}
      recyclingKey={url}
      cachePolicy="memory-disk"
      contentFit="cover"
      blurRadius={blurRadius}
      transition={FADE_IN_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
