import { StyleSheet } from 'react-native';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useServices } from '../hooks/useServices';
import { accountStrings } from '../strings/accounts';
import { CircleAlert, RotateCw } from '../theme/icons';

const strings = accountStrings.crash;

export function CrashScreen({ onRestart }) {
  const { clearCatalogueCache } = useServices();

  function restartApp() {
    // A cached response that caused the crash would cause it again.
    clearCatalogueCache();
    onRestart();
  }

  return (
    <Screen style={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        title={strings.title}
        message={strings.message}
        action={{ label: strings.restart, icon: RotateCw, onPress: restartApp }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'center' },
});
