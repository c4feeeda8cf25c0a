import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePlaylistActions } from '../../hooks/usePlaylistActions';
import { useServices } from '../../hooks/useServices';
import { libraryStrings } from '../../strings/library';
import { Ellipsis } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { buildAccessibilityActionProps } from '../../utils/accessibilityActions';
import { IconButton } from '../ui/IconButton';
import { SwipeActionPanel } from '../ui/SwipeActionPanel';
import { PlaylistRow } from './PlaylistRow';

/** Offers rename and delete by swipe, by menu and as screen-reader actions. */
export function EditablePlaylistRow({ playlist }) {
  const navigation = useNavigation();
  const { overlays } = useServices();
  const actions = usePlaylistActions(playlist);
  // A press on a swiped row only closes it.
  const [isSwiped, setIsSwiped] = useState(false);
  const openActions = () => overlays.open('playlistActions', { playlist });

  const renderActions = (progress, translationX, swipeable) => (
    <SwipeActionPanel
      translationX={translationX}
      actions={actions.map(action => ({
        ...action,
        onPress: () => {
          swipeable.close();
          action.onPress();
        },
      }))}
    />
  );

  return (
    <ReanimatedSwipeable
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      overshootRight={false}
      renderRightActions={renderActions}
    >
      <View style={styles.row}>
        <PlaylistRow
          playlist={playlist}
          disabled={isSwiped}
          onPress={() => navigation.navigate('Playlist', { id: playlist.id })}
          onLongPress={openActions}
          style={styles.playlist}
          {...buildAccessibilityActionProps(actions)}
        />
        <IconButton
          icon={Ellipsis}
          iconSize={20}
          color="textSecondary"
          label={libraryStrings.playlist.actions(playlist.name)}
          onPress={openActions}
        />
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: 10,
  },
  playlist: { flex: 1 },
});
