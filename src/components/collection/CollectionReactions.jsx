import { StyleSheet, View } from 'react-native';

import { useReaction } from '../../hooks/useReaction';
import { catalogueStrings } from '../../strings/catalogue';
import { ThumbsDown, ThumbsUp } from '../../theme/icons';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

const REACTION_ICONS = { like: ThumbsUp, dislike: ThumbsDown };

function ReactionButton({ value, count, reaction }) {
  const { colors } = useTheme();
  const isActive = reaction.value === value;
  const color = isActive ? 'onAccentContainer' : 'textPrimary';

  return (
    <PressableScale
      role="switch"
      aria-label={catalogueStrings.collection.reactions[value](count)}
      aria-checked={isActive}
      onPress={() => reaction.toggleReaction(value)}
      style={[
        styles.button,
        {
          borderColor: isActive ? colors.accentContainer : colors.buttonOutline,
          backgroundColor: isActive ? colors.accentContainer : undefined,
        },
      ]}
    >
      <Icon
        icon={REACTION_ICONS[value]}
        size={sizes.smallIcon}
        color={color}
        isFilled={isActive}
      />
      <AppText variant="button" color={color}>
        {formatCount(count)}
      </AppText>
    </PressableScale>
  );
}

export function CollectionReactions({ kind, collection }) {
  const reaction = useReaction(kind, collection);
  return (
    <View style={styles.reactions}>
      <ReactionButton
        value="like"
        count={reaction.likeCount}
        reaction={reaction}
      />
      <ReactionButton
        value="dislike"
        count={reaction.dislikeCount}
        reaction={reaction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reactions: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
