import { Pressable, StyleSheet, View } from 'react-native';

import { GripVertical } from '../../theme/icons';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { buildAccessibilityActionProps } from '../../utils/accessibilityActions';
import { Icon } from '../ui/Icon';
import { SongRow } from './SongRow';
import { SwipeToRemove } from './SwipeToRemove';

/**
 * A SongRow with a drag handle and swipe to remove. `actions` are the alternative to both
 * gestures: they appear in the song's menu and as the row's screen-reader actions.
 */
export function ReorderableSongRow({
  actions,
  isDragging,
  isCurrent,
  onDragStart,
  onRemove,
  ...songRowProps
}) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: isCurrent ? colors.accentContainer : colors.surface },
  ];

  return (
    <View>
      {isDragging && (
        <View testID="dragged-row" style={[cardStyle, shadows.bar]} />
      )}
      <SwipeToRemove isEnabled={!isDragging} onRemove={onRemove}>
        <View style={styles.row}>
          {isCurrent && <View style={cardStyle} />}
          <SongRow
            {...songRowProps}
            isCurrent={isCurrent}
            extraActions={actions}
            {...buildAccessibilityActionProps(actions)}
            style={styles.song}
          />
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            onPressIn={onDragStart}
            style={styles.handle}
          >
            <Icon icon={GripVertical} size={20} color="textSecondary" />
          </Pressable>
        </View>
      </SwipeToRemove>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: {
    ...StyleSheet.absoluteFillObject,
    marginHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  song: { flex: 1, paddingRight: 0 },
  handle: {
    width: sizes.touchTarget + spacing.xs,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
});
