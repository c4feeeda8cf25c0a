import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the time at which the screen last came into view. Playback can keep the app alive for days. */
export function useCurrentDate() {
  const { appState } = useServices().platform;
  const navigation = useNavigation();
  const [date, setDate] = useState(() => new Date());

  useEffect(() => {
    const updateDate = () => setDate(new Date());
    const unsubscribeFromFocus = navigation.addListener('focus', updateDate);
    const unsubscribeFromAppState = appState.subscribe(
      isActive => isActive && updateDate(),
    );
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromAppState();
    };
  }, [appState, navigation]);

  return date;
}
