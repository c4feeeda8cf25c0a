import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ACTION_WIDTH = 80;
// At this scale the longest label still fits ACTION_WIDTH.
const MAX_LABEL_FONT_SCALE = 1.6;

/**
 * The buttons behind a swiped row. They follow the row's trailing edge, so the row needs no opaque
 * background. Screen readers get the same actions from the row itself.
 *
 * @param {object} props
 * @param {{icon: object, label: string, isDestructive?: boolean, onPress?: () => void}[]} props.actions
 * @param {import('react-native-reanimated').SharedValue<number>} props.translationX
 */
export function SwipeActionPanel({ actions, translationX }) {
  const { colors } = useTheme();
  const panelWidth = ACTION_WIDTH * actions.length;
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: panelWidth + translationX.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.panel, followStyle]}>
      {actions.map(({ icon, label, isDestructive, onPress }) => {
        const color = isDestructive ? 'onError' : 'onAccentContainer';
        const backgroundColor = isDestructive
          ? colors.error
          : colors.accentContainer;
        return (
          <Pressable
            key={label}
            tabIndex={-1}
            onPress={onPress}
            style={[styles.action, { backgroundColor }]}
          >
            <Icon icon={icon} size={20} color={color} />
            <AppText
              variant="small"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
