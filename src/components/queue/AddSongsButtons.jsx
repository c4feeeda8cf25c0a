import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { playerStrings } from '../../strings/player';
import { Library, Search } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';

export function AddSongsButtons() {
  const navigation = useNavigation();
  const openSource = source => navigation.navigate('QueueAddSongs', { source });

  return (
    <View style={styles.row}>
      <Button
        variant="outlined"
        size="compact"
        icon={Search}
        label={playerStrings.queue.addFromSearch}
        onPress={() => openSource('search')}
        style={styles.button}
      />
      <Button
        variant="outlined"
        size="compact"
        icon={Library}
        label={playerStrings.queue.addFromLibrary}
        onPress={() => openSource('library')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.barInset,
    paddingTop: spacing.lg,
  },
  button: { flexGrow: 1 },
});
