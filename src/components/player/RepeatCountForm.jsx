import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playerStrings } from '../../strings/player';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { RepeatPresets } from './RepeatPresets';

const strings = playerStrings.repeat;
const MIN_TOTAL_PLAYS = 1;
const MAX_TOTAL_PLAYS = 9999;

/** Returns null unless `text` is a whole number from MIN_TOTAL_PLAYS to MAX_TOTAL_PLAYS. */
function parseTotalPlays(text) {
  const totalPlays = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return totalPlays >= MIN_TOTAL_PLAYS && totalPlays <= MAX_TOTAL_PLAYS
    ? totalPlays
    : null;
}

/** @param {{repeatCount: object|null, onSubmit: (count: {totalPlays: number, stopsAfter: boolean}) => void}} props */
export function RepeatCountForm({ repeatCount, onSubmit }) {
  const [text, setText] = useState(String(repeatCount?.totalPlays ?? ''));
  const [stopsAfter, setStopsAfter] = useState(
    repeatCount?.stopsAfter ?? false,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const totalPlays = parseTotalPlays(text);

  function submitCount() {
    setIsSubmitted(true);
    if (totalPlays !== null) {
      onSubmit({ totalPlays, stopsAfter });
    }
  }

  return (
    <View style={styles.form}>
      <AppText role="heading" variant="rowTitle">
        {strings.countHeading}
      </AppText>
      <RepeatPresets
        value={totalPlays}
        onChange={preset => setText(String(preset))}
      />
      <TextField
        label={strings.countLabel}
        placeholder={strings.countPlaceholder}
        value={text}
        error={
          isSubmitted &&
          totalPlays === null &&
          strings.countError(MIN_TOTAL_PLAYS, MAX_TOTAL_PLAYS)
        }
        inputMode="numeric"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitCount}
      />
      <SwitchRow
        label={strings.stopsAfter}
        description={stopsAfter ? strings.stopsHint : strings.continuesHint}
        value={stopsAfter}
        onValueChange={setStopsAfter}
      />
      <Button
        size="large"
        label={repeatCount ? strings.update : strings.start}
        onPress={submitCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, marginTop: spacing.lg },
});
