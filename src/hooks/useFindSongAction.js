import { useNavigation } from '@react-navigation/native';

import { playerStrings } from '../strings/player';
import { Search } from '../theme/icons';

/** Returns an empty state's action that closes the root screens and opens the Search screen. */
export function useFindSongAction() {
  const navigation = useNavigation();
  return {
    label: playerStrings.findSong,
    icon: Search,
    onPress: () =>
      navigation.popTo('Tabs', {
        screen: 'SearchTab',
        params: { screen: 'Search', pop: true },
      }),
  };
}
