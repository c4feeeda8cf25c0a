import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playerStrings } from '../../strings/player';
import { Trash } from '../../theme/icons';
import { SwipeActionPanel } from '../ui/SwipeActionPanel';

const REMOVE_THRESHOLD = 72;
const ACTIONS = [
  { icon: Trash, label: playerStrings.reorder.remove, isDestructive: true },
];

const renderRemoveAction = (progress, translationX) => (
  <SwipeActionPanel actions={ACTIONS} translationX={translationX} />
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
