import {
  validateDisplayName,
  validateEmail,
  validateNewPassword,
} from '../../src/auth/fieldValidators';

test.each([
  ['8 characters', 'abcdefg1'],
  ['64 characters', `${'a'.repeat(63)}1`],
  ['Devanagari letters and digits', 'जयश्रीराम१०८'],
  ['64 code points outside the BMP', `a1${'🙏'.repeat(62)}`],
  ['64 code points after NFC', `1${'e\u0301'.repeat(63)}`],
])('accepts a password of %s', (description, password) => {
  expect(validateNewPassword(password)).toBeUndefined();
});

test.each([
  ['7 characters', 'abcdef1', 'Use 8 to 64 characters.'],
  ['65 characters', `${'a'.repeat(64)}1`, 'Use 8 to 64 characters.'],
  ['letters only', 'abcdefgh', 'Include at least one letter and one digit.'],
  ['digits only', '12345678', 'Include at least one letter and one digit.'],
])('rejects a password of %s', (description, password, expectedMessage) => {
  expect(validateNewPassword(password)).toBe(expectedMessage);
});

test('accepts an email with surrounding spaces', () => {
  expect(validateEmail(' Meera@Example.co.in ')).toBeUndefined();
});

test.each(['meera', 'meera@example', 'me era@example.com', 'a@example..com'])(
  'rejects the email %s',
  email => {
    expect(validateEmail(email)).toMatch(/like name@example.com/);
  },
);

test.each([
  ['   ', 'Enter your name.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('rejects the display name "%s"', (displayName, expectedMessage) => {
  expect(validateDisplayName(displayName)).toBe(expectedMessage);
});
