import { StyleSheet, View } from 'react-native';

import { usePlayback } from '../../hooks/usePlayback';
import { useSleepTimerLabel } from '../../hooks/useSleepTimerLabel';
import { playerStrings } from '../../strings/player';
import { CloudOff, Moon } from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

function selectNotice(status, sleepTimerLabel) {
  if (status === 'offline') {
    return { icon: CloudOff, color: 'error', text: playerStrings.offline };
  }
  if (status === 'loading') {
    return { color: 'textSecondary', text: playerStrings.loading };
  }
  return (
    sleepTimerLabel && { icon: Moon, color: 'accent', text: sleepTimerLabel }
  );
}

/** One line that says why there is no sound, or when it will stop. */
export function PlaybackNotice() {
  const status = usePlayback(state => state.status);
  const notice = selectNotice(status, useSleepTimerLabel());
  if (!notice) {
    return null;
  }

  return (
    <View style={styles.row}>
      {notice.icon && (
        <Icon icon={notice.icon} size={14} color={notice.color} />
      )}
      <AppText variant="small" color={notice.color} style={styles.text}>
        {notice.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1, textAlign: 'center' },
});
