import { ApiError } from '../api/ApiError';

/**
 * The remembered `{ refreshToken, streamToken, streamTokenExpiresAt }` in the keychain.
 * Operations run in order, so that a slow write cannot land after a sign-out's removal.
 */
export function createCredentialStore(secureStore) {
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  // After a failed write the session continues from memory, and the next refresh writes again.
  const enqueueWrite = operation =>
    enqueueOperation(operation).catch(error =>
      console.warn(`Secure storage write failed: ${error.message}`),
    );

  return {
    /** Resolves to null when nothing is stored. A locked keychain rejects with a transient ApiError. */
    async read() {
      try {
        const text = await enqueueOperation(() => secureStore.read());
        return text ? JSON.parse(text) : null;
      } catch (cause) {
        throw new ApiError({
          code: 'secure_store_unavailable',
          message: 'Secure storage could not be read',
          cause,
        });
      }
    },
    write: credentials =>
      enqueueWrite(() => secureStore.write(JSON.stringify(credentials))),
    remove: () => enqueueWrite(() => secureStore.remove()),
  };
}
