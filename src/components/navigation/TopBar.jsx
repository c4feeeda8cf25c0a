import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../../strings/common';
import { Settings } from '../../theme/icons';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { FloatingSurface } from '../ui/FloatingSurface';
import { IconButton } from '../ui/IconButton';
import { Rosette } from '../ui/Rosette';
import { OfflineBanner } from './OfflineBanner';

export function TopBar() {
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <FloatingSurface style={styles.bar}>
        <Rosette />
        <AppText variant="wordmark" style={styles.wordmark}>
          {commonStrings.appName}
        </AppText>
        <IconButton
          variant="tonal"
          size={36}
          iconSize={sizes.smallIcon}
          icon={Settings}
          label={commonStrings.settings}
          onPress={() => navigation.navigate('Settings')}
        />
      </FloatingSurface>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.topBar,
    marginHorizontal: spacing.barInset,
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  wordmark: { flex: 1 },
});
