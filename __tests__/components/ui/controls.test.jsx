import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../../src/components/ui/Button';
import { SwitchRow } from '../../../src/components/ui/SwitchRow';
import { TextField } from '../../../src/components/ui/TextField';
import { renderWithServices } from '../../support/render';

test('Button ignores a press while loading', () => {
  const onPress = jest.fn();
  renderWithServices(<Button label="Send" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('SwitchRow reports the opposite value when its label is pressed', () => {
  const onValueChange = jest.fn();
  renderWithServices(
    <SwitchRow label="Remember me" value onValueChange={onValueChange} />,
  );

  fireEvent.press(screen.getByText('Remember me'));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('TextField reveals a password from "Show password"', () => {
  renderWithServices(<TextField label="Password" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('TextField replaces its hint with the error', () => {
  renderWithServices(
    <TextField label="Name" hint="Up to 60 letters" error="Enter a name" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('Up to 60 letters')).toBeNull();
});
