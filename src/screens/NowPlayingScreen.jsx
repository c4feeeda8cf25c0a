import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DismissiblePanel } from '../components/player/DismissiblePanel';
import { NothingPlaying } from '../components/player/NothingPlaying';
import { PlaybackNotice } from '../components/player/PlaybackNotice';
import { PlayerActions } from '../components/player/PlayerActions';
import { PlayerArtwork } from '../components/player/PlayerArtwork';
import { SeekBar } from '../components/player/SeekBar';
import { SongByline } from '../components/player/SongByline';
import { SongFeedback } from '../components/player/SongFeedback';
import { SongHeading } from '../components/player/SongHeading';
import { TransportControls } from '../components/player/TransportControls';
import { VolumeSlider } from '../components/player/VolumeSlider';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useCurrentSong, usePlayback } from '../hooks/usePlayback';
import { useServices } from '../hooks/useServices';
import { playerStrings } from '../strings/player';
import { Ellipsis } from '../theme/icons';
import { sizes, spacing } from '../theme/tokens';

const HEADER_HEIGHT = 60;
const MIN_SPACIOUS_WINDOW_HEIGHT = 760;

function PlayerHeader({ song, onClose }) {
  const { overlays } = useServices();
  const sourceTitle = usePlayback(state => state.sourceTitle);

  return (
    <ScreenHeader
      isModal
      onBack={onClose}
      title={
        song && sourceTitle
          ? playerStrings.playingFrom(sourceTitle)
          : playerStrings.nowPlaying
      }
      trailing={
        song && (
          <IconButton
            variant="surface"
            icon={Ellipsis}
            label={playerStrings.menu}
            onPress={() => overlays.open('playerMenu', { song })}
          />
        )
      }
    />
  );
}

function PlayerContent({ song }) {
  return (
    <>
      <PlayerArtwork song={song} />
      <View style={styles.heading}>
        <SongHeading song={song} />
        <SongByline song={song} />
      </View>
      <SongFeedback song={song} />
      <SeekBar key={song.id}>
        <PlaybackNotice />
      </SeekBar>
      <TransportControls />
      <VolumeSlider />
      <PlayerActions song={song} />
    </>
  );
}

export function NowPlayingScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isSpacious = useWindowDimensions().height >= MIN_SPACIOUS_WINDOW_HEIGHT;
  const song = useCurrentSong();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight > 1;

  return (
    <DismissiblePanel
      // Content that scrolls needs vertical drags for itself.
      dragAreaHeight={isScrollable ? insets.top + HEADER_HEIGHT : undefined}
      onDismiss={navigation.goBack}
    >
      {dismissPanel => (
        <Screen
          backdrop={
            song && (
              <ArtworkBackdrop
                id={song.id}
                url={song.artworkUrl}
                // Text that scrolls up needs the plainer background to keep its contrast.
                height={isScrollable ? sizes.detailBackdrop : undefined}
              />
            )
          }
        >
          <PlayerHeader song={song} onClose={dismissPanel} />
          <ScrollView
            testID="player-content"
            scrollEnabled={isScrollable}
            onLayout={event =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(width, height) => setContentHeight(height)}
            contentContainerStyle={[
              styles.content,
              isSpacious && styles.spaciousContent,
              { paddingBottom: Math.max(insets.bottom, spacing.sm) },
            ]}
          >
            {song ? <PlayerContent song={song} /> : <NothingPlaying />}
          </ScrollView>
        </Screen>
      )}
    </DismissiblePanel>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  spaciousContent: { gap: 3, paddingTop: spacing.xs },
  heading: { marginTop: spacing.md },
});
