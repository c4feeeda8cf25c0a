import { validateEmail } from '../../auth/fieldValidators';
import { accountStrings } from '../../strings/accounts';
import { FormField } from './FormField';

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label={accountStrings.fields.email}
      rules={{ validate: validateEmail }}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field whose content type is `username`.
      textContentType="username"
      {...props}
    />
  );
}
