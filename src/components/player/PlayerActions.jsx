import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useShareSong } from '../../hooks/useShareSong';
import { playerStrings } from '../../strings/player';
import {
  BookOpenText,
  ListMusic,
  ListPlus,
  Share2,
  Video,
} from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

const strings = playerStrings.actions;
const MIN_ACTION_WIDTH = 52;

function PlayerAction({ icon, caption, label = caption, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { flexBasis: MIN_ACTION_WIDTH * fontScale }]}
    >
      <Icon icon={icon} color="textSecondary" />
      <AppText variant="small" color="textSecondary">
        {caption}
      </AppText>
    </PressableScale>
  );
}

export function PlayerActions({ song }) {
  const navigation = useNavigation();
  const { overlays } = useServices();
  const shareSong = useShareSong();

  return (
    <View style={styles.row}>
      <PlayerAction
        icon={BookOpenText}
        caption={strings.lyrics}
        onPress={() => navigation.navigate('Lyrics')}
      />
      <PlayerAction
        icon={ListPlus}
        caption={strings.playlist}
        label={strings.addToPlaylist}
        onPress={() => overlays.open('addToPlaylist', { songs: [song] })}
      />
      <PlayerAction
        icon={Share2}
        caption={strings.share}
        onPress={() => shareSong(song)}
      />
      <PlayerAction
        icon={Video}
        caption={strings.videos}
        label={strings.relatedVideos}
        onPress={() => navigation.navigate('RelatedVideos', { song })}
      />
      <PlayerAction
        icon={ListMusic}
        caption={strings.queue}
        onPress={() => navigation.navigate('Queue')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.sm,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
  },
});
