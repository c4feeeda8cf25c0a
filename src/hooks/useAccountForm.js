import { useForm } from 'react-hook-form';
import { describeAccountError } from '../auth/describeAccountError';

const FIELD_NAMES_BY_ERROR_CODE = { email_taken: 'email' };

/** A react-hook-form form that reports a failed `onSubmit` beside its field, or else as `formError`. */
export function useAccountForm({ defaultValues, onSubmit }) {
  const form = useForm({ defaultValues });
  const { errors, isSubmitting } = form.formState;

  async function submitValues(values) {
    try {
      await onSubmit({ ...values, email: values.email.trim() });
    } catch (error) {
      form.setError(
        FIELD_NAMES_BY_ERROR_CODE[error.code] ?? 'root.server',
        { message: describeAccountError(error) },
        { shouldFocus: true },
      );
    }
  }

  return {
    ...form,
    isSubmitting,
    formError: errors.root?.server?.message,
    // The keyboard's Go key stays active while a request is in flight.
    submit: () => !isSubmitting && form.handleSubmit(submitValues)(),
  };
}
