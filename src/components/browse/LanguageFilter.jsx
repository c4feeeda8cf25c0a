import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { catalogueStrings } from '../../strings/catalogue';
import { spacing } from '../../theme/tokens';
import { FILTER_LANGUAGE_CODES, getLanguageName } from '../../utils/languages';
import { Chip } from '../ui/Chip';

const strings = catalogueStrings.languageFilter;
const SELECTED_CHIP_INSET = 170;

/** Edits the remembered language, which every catalogue list shares. */
export function LanguageFilter() {
  const { preferences } = useServices();
  const selectedLanguage = usePreference('language');
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedChipOffset = chipOffsets[selectedLanguage] ?? 0;

  // The language may have been chosen on another screen or in an earlier run, with its chip out of view.
  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedChipOffset - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [selectedChipOffset, isMotionReduced]);

  function storeChipOffset(language, { nativeEvent }) {
    setChipOffsets(offsets => ({
      ...offsets,
      [language]: nativeEvent.layout.x,
    }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={strings.label}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {[null, ...FILTER_LANGUAGE_CODES].map(language => (
        <Chip
          key={language ?? 'all'}
          label={language ? getLanguageName(language) : strings.all}
          isSelected={language === selectedLanguage}
          onPress={() => preferences.update({ language })}
          onLayout={event => storeChipOffset(language, event)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: 10,
  },
});
