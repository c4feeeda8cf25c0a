import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { validateCurrentPassword } from '../auth/fieldValidators';
import { AuthLayout } from '../components/accounts/AuthLayout';
import { EmailField } from '../components/accounts/EmailField';
import { FormField } from '../components/accounts/FormField';
import { FormFooter } from '../components/accounts/FormFooter';
import { FormMessage } from '../components/accounts/FormMessage';
import { Button } from '../components/ui/Button';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useAccountForm } from '../hooks/useAccountForm';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { accountStrings } from '../strings/accounts';
import { spacing } from '../theme/tokens';

const strings = accountStrings.signIn;

export function SignInScreen({ navigation }) {
  const { session } = useServices();
  const signOutReason = useSession(state => state.signOutReason);
  const form = useAccountForm({
    defaultValues: { email: '', password: '', rememberMe: true },
    onSubmit: session.signIn,
  });
  const { field: rememberMe } = useController({
    control: form.control,
    name: 'rememberMe',
  });
  const openForm = name =>
    navigation.navigate(name, {
      email: form.getValues('email'),
      rememberMe: rememberMe.value,
    });

  return (
    <AuthLayout title={strings.title}>
      <FormMessage
        tone="info"
        message={strings.signOutNotices[signOutReason]}
      />
      <EmailField form={form} nextFieldName="password" />
      <FormField
        form={form}
        name="password"
        label={accountStrings.fields.password}
        rules={{ validate: validateCurrentPassword }}
        isPassword
        autoComplete="current-password"
      />
      <View style={styles.optionsRow}>
        <SwitchRow
          label={strings.rememberMe}
          value={rememberMe.value}
          onValueChange={rememberMe.onChange}
        />
        <Button
          variant="text"
          label={strings.forgotPassword}
          onPress={() => openForm('ForgotPassword')}
        />
      </View>
      <FormMessage message={form.formError} />
      <Button
        size="large"
        label={strings.submit}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <FormFooter
        prompt={strings.newUserPrompt}
        label={strings.createAccount}
        onPress={() => openForm('CreateAccount')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  optionsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
});
