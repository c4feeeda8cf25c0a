import { StyleSheet } from 'react-native';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  validateDisplayName,
  validateNewPassword,
  validatePasswordConfirmation,
} from '../auth/fieldValidators';
import { AuthLayout } from '../components/accounts/AuthLayout';
import { EmailField } from '../components/accounts/EmailField';
import { FormField } from '../components/accounts/FormField';
import { FormFooter } from '../components/accounts/FormFooter';
import { FormMessage } from '../components/accounts/FormMessage';
import { Button } from '../components/ui/Button';
import { useAccountForm } from '../hooks/useAccountForm';
import { useServices } from '../hooks/useServices';
import { accountStrings } from '../strings/accounts';
import { spacing } from '../theme/tokens';

const { createAccount: strings, fields } = accountStrings;

/** `route.params` carries the email and the remember-me choice from Sign in. */
export function CreateAccountScreen({ navigation, route }) {
  const { session } = useServices();
  const form = useAccountForm({
    defaultValues: {
      displayName: '',
      password: '',
      passwordConfirmation: '',
      ...route.params,
    },
    onSubmit: values =>
      session.createAccount({
        ...values,
        displayName: values.displayName.trim(),
      }),
  });
  const goBack = () => navigation.goBack();

  return (
    <AuthLayout title={strings.title} onBack={goBack}>
      <FormField
        form={form}
        name="displayName"
        label={fields.displayName}
        rules={{ validate: validateDisplayName }}
        nextFieldName="email"
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField form={form} nextFieldName="password" />
      <FormField
        form={form}
        name="password"
        label={fields.password}
        hint={fields.passwordHint(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)}
        rules={{ validate: validateNewPassword, deps: 'passwordConfirmation' }}
        nextFieldName="passwordConfirmation"
        isPassword
        autoComplete="new-password"
      />
      <FormField
        form={form}
        name="passwordConfirmation"
        label={fields.passwordConfirmation}
        rules={{ validate: validatePasswordConfirmation }}
        isPassword
        autoComplete="new-password"
      />
      <FormMessage message={form.formError} />
      <Button
        size="large"
        label={strings.submit}
        isLoading={form.isSubmitting}
        onPress={form.submit}
        style={styles.submitButton}
      />
      <FormFooter
        prompt={strings.existingUserPrompt}
        label={strings.signIn}
        onPress={goBack}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.sm },
});
