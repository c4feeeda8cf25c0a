import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useReportsQuery } from '../../hooks/useReports';
import { commonStrings } from '../../strings/common';
import { reportStrings } from '../../strings/reports';
import { spacing } from '../../theme/tokens';
import { SongListSkeleton } from '../songs/SongListSkeleton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ReportRow } from './ReportRow';

function Notice({ message, onRetry }) {
  return (
    <View style={styles.notice}>
      <AppText variant="bodySmall" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <Button
          variant="text"
          label={commonStrings.tryAgain}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

// The states are single lines, because QueryStateView's illustrations would outweigh the form above.
function ReportList() {
  const query = useReportsQuery();
  const isOnline = useIsOnline();

  if (query.data?.length > 0) {
    return (
      <View role="list">
        {query.data.map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={reportStrings.showMore}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </View>
    );
  }
  if (query.data) {
    return <Notice message={reportStrings.historyEmpty} />;
  }
  if (!isOnline) {
    return <Notice message={reportStrings.historyOffline} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Notice message={reportStrings.historyError} onRetry={query.refetch} />
    );
  }
  return (
    <View style={styles.skeleton}>
      <SongListSkeleton rowCount={1} />
    </View>
  );
}

export function ReportHistory() {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label">
        {reportStrings.historyTitle}
      </AppText>
      <ReportList />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.lg },
  notice: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
  skeleton: { marginHorizontal: -spacing.gutter },
});
