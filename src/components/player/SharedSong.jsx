import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFindSongAction } from '../../hooks/useFindSongAction';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../strings/common';
import { playerStrings } from '../../strings/player';
import { ListEnd, Play } from '../../theme/icons';
import { radii, spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';
import { joinDetails } from '../../utils/joinDetails';
import { getLanguageName } from '../../utils/languages';
import { isSongPlayable } from '../../utils/songs';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { PlayerArtwork } from './PlayerArtwork';
import { SongHeading } from './SongHeading';

const strings = playerStrings.songLink;
const ARTWORK_HEIGHT_RATIO = 0.33;

function useArtworkSize() {
  return Math.round(useWindowDimensions().height * ARTWORK_HEIGHT_RATIO);
}

function PlayActions({ song }) {
  const navigation = useNavigation();
  const { playback } = useServices();

  function playSong() {
    playback.playSongs([song], { sourceTitle: strings.sourceTitle });
    // Replaces this screen, or returns to the player if the link opened above it.
    navigation.popTo('NowPlaying');
  }

  return (
    <>
      <Button
        size="large"
        isIconFilled
        icon={Play}
        label={playerStrings.play}
        onPress={playSong}
      />
      <Button
        size="large"
        variant="outlined"
        icon={ListEnd}
        label={strings.addToQueue}
        onPress={() => playback.addToQueue([song])}
      />
    </>
  );
}

export function SharedSong({ song }) {
  const findSongAction = useFindSongAction();
  const artworkSize = useArtworkSize();
  const isPlayable = isSongPlayable(song);

  return (
    <View style={styles.container}>
      <View style={{ height: artworkSize }}>
        <PlayerArtwork song={song} />
      </View>
      <View>
        <SongHeading song={song} />
        <AppText
          variant={isPlayable ? 'caption' : 'rowTitle'}
          color={isPlayable ? 'textSecondary' : 'error'}
          style={styles.details}
        >
          {isPlayable
            ? joinDetails(
                song.singer,
                getLanguageName(song.language),
                formatDuration(song.durationSec),
              )
            : commonStrings.songUnavailable}
        </AppText>
      </View>
      <View style={styles.actions}>
        {isPlayable ? (
          <PlayActions song={song} />
        ) : (
          <Button size="large" {...findSongAction} />
        )}
      </View>
    </View>
  );
}

export function SharedSongSkeleton() {
  const artworkSize = useArtworkSize();
  return (
    <SkeletonGroup style={[styles.container, styles.skeleton]}>
      <Skeleton
        width={artworkSize}
        height={artworkSize}
        radius={radii.largeCard}
      />
      <Skeleton width="60%" height={26} />
      <Skeleton width="40%" height={14} />
      <Skeleton width="100%" height={50} radius={radii.round} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  details: { marginTop: spacing.xs, textAlign: 'center' },
  actions: { gap: 10 },
  skeleton: { alignItems: 'center' },
});
