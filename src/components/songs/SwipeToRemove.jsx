import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { playerStrings } from '../../strings/player';
import { Trash } from '../../theme/icons';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ACTION_WIDTH = 104;
const REMOVE_THRESHOLD = 80;

/** Follows the row's trailing edge, so the row needs no opaque background to cover it. */
function RemoveAction({ translationX }) {
  const { colors } = useTheme();
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ACTION_WIDTH + translationX.get() }],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.action, { backgroundColor: colors.error }, followStyle]}
    >
      <Icon icon={Trash} size={20} color="onError" />
      <AppText variant="small" color="onError">
        {playerStrings.reorder.remove}
      </AppText>
    </Animated.View>
  );
}

const renderRemoveAction = (progress, translationX) => (
  <RemoveAction translationX={translationX} />
);

/** Calls `onRemove` when its child is swiped to the left. */
export function SwipeToRemove({ isEnabled, onRemove, children }) {
  return (
    <ReanimatedSwipeable
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={REMOVE_THRESHOLD}
      renderRightActions={renderRemoveAction}
      onSwipeableOpen={onRemove}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
