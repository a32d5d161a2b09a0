/** A failure with a stable `code`: one from the API, or one of the app's own. */
export class AppError extends Error {
  constructor(code, {message = code, status = null, details = {}, cause} = {}) {
    super(message, {cause});
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** @typedef {{code: string, status: number | null, details: object}} SerializedError */

/** @returns {SerializedError} A plain object that can be kept in the store. */
export function serializeError(error) {
  return error instanceof AppError
    ? {code: error.code, status: error.status, details: error.details}
    : {code: 'unexpected_error', status: null, details: {}};
}

/** Returns true when the server refused the call, so that repeating it unchanged is useless. */
export function isRefusal({status}) {
  return status >= 400 && status < 500 && status !== 401 && status !== 429;
}

/** Returns true when the call got no response from the API itself. */
export function isConnectionError({code}) {
  return code === 'network_error' || code === 'invalid_response';
}

/** @type {SerializedError} Describes a record that has left the cache. */
export const NOT_FOUND_ERROR = {code: 'not_found', status: 404, details: {}};
