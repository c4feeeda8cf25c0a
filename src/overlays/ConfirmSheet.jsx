import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { commonStrings } from '../strings/common';
import { spacing } from '../theme/tokens';

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}) {
  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <View style={styles.buttons}>
        <Button
          size="large"
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={confirmAction}
        />
        <Button
          size="large"
          variant="outlined"
          label={commonStrings.cancel}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10, marginTop: spacing.xl },
});
