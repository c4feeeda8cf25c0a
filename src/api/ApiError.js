/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message, retryAfterSec = null, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

/** Whether the same request may succeed if it is sent again: no response, or a server fault. */
export function isTransientError(error) {
  return (
    error instanceof ApiError && (error.status === null || error.status >= 500)
  );
}
