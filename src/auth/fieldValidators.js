import { accountStrings } from '../strings/accounts';

const MAX_DISPLAY_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 64;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const messages = accountStrings.validation;

// The server counts code points after NFC, where `length` would count UTF-16 units.
const countCharacters = text => [...text.normalize('NFC')].length;

// Each validator returns a message, or undefined for a valid value.

export function validateDisplayName(displayName) {
  const characterCount = countCharacters(displayName.trim());
  if (characterCount === 0) {
    return messages.displayNameRequired;
  }
  if (characterCount > MAX_DISPLAY_NAME_LENGTH) {
    return messages.displayNameTooLong(MAX_DISPLAY_NAME_LENGTH);
  }
}

export function validateEmail(email) {
  if (!email.trim()) {
    return messages.emailRequired;
  }
  if (!EMAIL_PATTERN.test(email.trim())) {
    return messages.emailInvalid;
  }
}

export function validateCurrentPassword(password) {
  if (!password) {
    return messages.passwordRequired;
  }
}

export function validateNewPassword(password) {
  const characterCount = countCharacters(password);
  if (
    characterCount < MIN_PASSWORD_LENGTH ||
    characterCount > MAX_PASSWORD_LENGTH
  ) {
    return messages.passwordLength(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);
  }
  if (!/\p{L}/u.test(password) || !/\p{Nd}/u.test(password)) {
    return messages.passwordComposition;
  }
}

export function validatePasswordConfirmation(confirmation, { password }) {
  if (confirmation.normalize('NFC') !== password.normalize('NFC')) {
    return messages.passwordMismatch;
  }
}
