import { accountStrings } from '../strings/accounts';

const messages = accountStrings.errors;

/** The message that tells the user why an account request failed. */
export function describeAccountError({ code, status, retryAfterSec }) {
  if (status === 429) {
    return messages.rateLimited(Math.ceil(retryAfterSec / 60));
  }
  if (status === null) {
    return messages.unreachable;
  }
  const messagesByCode = {
    invalid_credentials: messages.invalidCredentials,
    email_taken: messages.emailTaken,
    validation_error: messages.invalidInput,
  };
  return messagesByCode[code] ?? messages.unexpected;
}
