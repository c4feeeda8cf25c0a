import { useController } from 'react-hook-form';
import { TextField } from '../ui/TextField';

/**
 * A TextField bound to a `useAccountForm` form. Its return key moves to `nextFieldName`, or
 * submits the form when there is none.
 */
export function FormField({ form, name, rules, nextFieldName, ...inputProps }) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules,
  });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={nextFieldName ? 'next' : 'go'}
      submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() =>
        nextFieldName ? form.setFocus(nextFieldName) : form.submit()
      }
      {...inputProps}
    />
  );
}
