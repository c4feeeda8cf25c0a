import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { isSongPlayable } from '../../utils/songs';
import { Artwork } from '../ui/Artwork';

const MIN_ARTWORK_SIZE = 112;

/** The largest square that fits the height that its siblings leave. */
export function PlayerArtwork({ song }) {
  const { colors } = useTheme();
  const [size, setSize] = useState(0);

  function updateSize({ nativeEvent: { layout } }) {
    setSize(Math.floor(Math.min(layout.width, layout.height)));
  }

  return (
    <View onLayout={updateSize} style={styles.area}>
      <View
        style={[styles.frame, { width: size, backgroundColor: colors.surface }]}
      >
        <Artwork
          id={song.id}
          url={song.artworkUrl}
          size="player"
          isUnavailable={!isSongPlayable(song)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_ARTWORK_SIZE,
    marginHorizontal: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    ...shadows.artwork,
    position: 'absolute',
    borderRadius: radii.largeCard,
  },
});
