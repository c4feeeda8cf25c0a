import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDraft } from '../../hooks/useDraft';
import { libraryStrings } from '../../strings/library';
import { MAX_PLAYLIST_NAME_LENGTH } from '../../sync/playlistRules';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

/** @param {{onSubmit: (name: string) => string | null}} props `onSubmit` returns the error to show. */
export function PlaylistNameForm({ initialName = '', submitLabel, onSubmit }) {
  const { draft, updateDraft, clearDraft } = useDraft(
    `playlistName/${initialName}`,
    { name: initialName },
  );
  const { name } = draft;
  const [error, setError] = useState(null);

  function submitName() {
    const submitError = onSubmit(name);
    setError(submitError);
    if (!submitError) {
      clearDraft();
    }
  }

  function changeName(nextName) {
    updateDraft({ name: nextName });
    setError(null);
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={libraryStrings.nameForm.label}
        counter={`${[...name].length}/${MAX_PLAYLIST_NAME_LENGTH}`}
        value={name}
        error={error}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <Button
        size="large"
        label={submitLabel}
        onPress={submitName}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.lg },
});
