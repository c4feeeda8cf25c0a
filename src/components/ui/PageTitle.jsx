import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

/** A screen's large heading. Its letter spacing rules out catalogue and user text. */
export function PageTitle({ title, subtitle, trailing }) {
  return (
    <View style={styles.container}>
      <View style={styles.text}>
        <AppText role="heading" variant="pageTitle">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 6,
    paddingBottom: spacing.md,
  },
  text: { flexShrink: 1 },
});
