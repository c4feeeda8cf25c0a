import { ScrollView } from 'react-native';

import { useBottomBarInset } from '../navigation/useBottomBarInset';

/** The scrolling body of a screen that has no tab bar. */
export function ModalScrollView({ children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: useBottomBarInset() }}
    >
      {children}
    </ScrollView>
  );
}
