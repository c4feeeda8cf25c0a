import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Rosette } from '../ui/Rosette';

export function ProfileCard({ user, style }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      style={[styles.card, { backgroundColor: colors.accentContainer }, style]}
    >
      <View style={[styles.avatar, { backgroundColor: colors.accent }]}>
        <Rosette size={32} color="onAccent" />
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">{user.displayName}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {user.email}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: radii.largeCard,
    padding: 14,
  },
  avatar: { borderRadius: radii.round, padding: spacing.md },
  text: { flex: 1 },
});
