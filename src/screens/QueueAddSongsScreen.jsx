import { StyleSheet } from 'react-native';

import { AddFromLibrary } from '../components/queue/AddFromLibrary';
import { AddFromSearch } from '../components/queue/AddFromSearch';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { playerStrings } from '../strings/player';
import { spacing } from '../theme/tokens';

const strings = playerStrings.addSongs;
const SOURCE_SEGMENTS = Object.entries(strings.sources).map(
  ([value, label]) => ({ value, label }),
);

export function QueueAddSongsScreen({ navigation, route }) {
  const { source } = route.params;

  return (
    <Screen>
      <ScreenHeader isModal title={strings.title} />
      <SegmentedControl
        segments={SOURCE_SEGMENTS}
        value={source}
        onChange={value => navigation.setParams({ source: value })}
        style={styles.sources}
      />
      {source === 'search' ? <AddFromSearch /> : <AddFromLibrary />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
