import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AuthLayout } from '../components/accounts/AuthLayout';
import { EmailField } from '../components/accounts/EmailField';
import { FormFooter } from '../components/accounts/FormFooter';
import { FormMessage } from '../components/accounts/FormMessage';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { useAccountForm } from '../hooks/useAccountForm';
import { useServices } from '../hooks/useServices';
import { accountStrings } from '../strings/accounts';
import { spacing } from '../theme/tokens';

const strings = accountStrings.forgotPassword;

export function ForgotPasswordScreen({ navigation, route }) {
  const { api } = useServices();
  const [isSent, setIsSent] = useState(false);
  const form = useAccountForm({
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await api.auth.requestPasswordReset(email);
      setIsSent(true);
    },
  });
  const goBack = () => navigation.goBack();

  if (isSent) {
    return (
      <AuthLayout title={strings.sentTitle} onBack={goBack}>
        <FormMessage tone="success" message={strings.sent} />
        <AppText color="textSecondary">{strings.sentDetails}</AppText>
        <Button
          size="large"
          label={strings.backToSignIn}
          onPress={goBack}
          style={styles.mainButton}
        />
        <FormFooter label={strings.tryAgain} onPress={() => setIsSent(false)} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={strings.title} onBack={goBack}>
      <AppText color="textSecondary">{strings.instructions}</AppText>
      <EmailField form={form} />
      <FormMessage message={form.formError} />
      <Button
        size="large"
        label={strings.submit}
        isLoading={form.isSubmitting}
        onPress={form.submit}
        style={styles.mainButton}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  mainButton: { marginTop: spacing.sm },
});
