import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_REPORT_NOTE_LENGTH, REPORT_TYPES } from '../../api/reports';
import { useDraft } from '../../hooks/useDraft';
import { useCreateReportMutation } from '../../hooks/useReports';
import { reportStrings } from '../../strings/reports';
import { spacing } from '../../theme/tokens';
import { FormMessage } from '../accounts/FormMessage';
import { Button } from '../ui/Button';
import { RadioRow } from '../ui/RadioRow';
import { TextField } from '../ui/TextField';

const EMPTY_DRAFT = { type: null, note: '' };

function describeSendError(error) {
  if (error.code === 'duplicate_report') {
    return reportStrings.duplicate;
  }
  return error.status === null ? reportStrings.offline : reportStrings.failed;
}

export function ReportForm({ songId, onSent }) {
  const { draft, updateDraft, clearDraft } = useDraft(
    `report/${songId}`,
    EMPTY_DRAFT,
  );
  const mutation = useCreateReportMutation({
    onSuccess: () => {
      clearDraft();
      onSent();
    },
  });
  const [isTypeMissing, setIsTypeMissing] = useState(false);

  function selectType(type) {
    updateDraft({ type });
    setIsTypeMissing(false);
    if (mutation.isError) {
      mutation.reset();
    }
  }

  function sendReport() {
    if (draft.type === null) {
      setIsTypeMissing(true);
    } else {
      const note = draft.note.trim() || null;
      mutation.mutate({ songId, type: draft.type, note });
    }
  }

  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label={reportStrings.typeLabel}>
        {REPORT_TYPES.map(type => (
          <RadioRow
            key={type}
            label={reportStrings.types[type]}
            isSelected={type === draft.type}
            onPress={() => selectType(type)}
          />
        ))}
      </View>
      <FormMessage message={isTypeMissing && reportStrings.typeRequired} />
      <TextField
        multiline
        label={reportStrings.noteLabel}
        counter={reportStrings.noteCounter(
          draft.note.length,
          MAX_REPORT_NOTE_LENGTH,
        )}
        value={draft.note}
        maxLength={MAX_REPORT_NOTE_LENGTH}
        onChangeText={note => updateDraft({ note })}
      />
      <FormMessage
        message={mutation.isError && describeSendError(mutation.error)}
      />
      <Button
        size="large"
        label={reportStrings.send}
        isLoading={mutation.isPending}
        onPress={sendReport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
