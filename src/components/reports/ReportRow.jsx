import { StyleSheet, View } from 'react-native';

import { reportStrings } from '../../strings/reports';
import { sizes, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import { useRowLineCount } from '../songs/useRowLineCount';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';

const STATUS_COLORS = {
  open: 'accent',
  in_progress: 'accent',
  resolved: 'success',
  rejected: 'textSecondary',
};

const dateFormat = new Intl.DateTimeFormat('en-IN', {
  day: 'numeric',
  month: 'short',
});

export function ReportRow({ report: { song, type, status, createdAt } }) {
  const lineCount = useRowLineCount();

  return (
    <View accessible role="listitem" style={styles.row}>
      <Artwork id={song.id} url={song.artworkUrl} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={lineCount}>
          {song.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            reportStrings.types[type],
            dateFormat.format(new Date(createdAt)),
          )}
        </AppText>
      </View>
      <AppText
        variant="label"
        color={STATUS_COLORS[status]}
        style={styles.status}
      >
        {reportStrings.statuses[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.songRow,
  },
  text: { flex: 1 },
  status: { maxWidth: '35%', textAlign: 'right' },
});
