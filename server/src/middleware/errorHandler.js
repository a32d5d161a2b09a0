import {isDatabaseUnavailable} from '../db/errors.js';
import {ApiError} from '../errors.js';

// Codes for the errors of Express, its body parser and the OpenAPI validator.
const ERROR_CODE_BY_STATUS = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  405: 'not_found',
  413: 'payload_too_large',
};

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  // The parser's own message quotes the body, which can hold a password.
  if (error.type === 'entity.parse.failed') {
    return new ApiError('invalid_request', 'The body is not a JSON object');
  }
  if (error.type === 'entity.too.large') {
    return new ApiError(
      'payload_too_large',
      `The body exceeds ${error.limit} bytes`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    const code = ERROR_CODE_BY_STATUS[error.status] ?? 'invalid_request';
    return new ApiError(code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Unexpected error; see the server log');
}

export function handleError(error, req, res, next) {
  if (res.headersSent) {
    next(error);
    return;
  }
  const {status, code, message, details} = convertToApiError(error);
  res.locals.errorCode = code;
  if (status >= 500) {
    // pino-http logs res.err with the request.
    res.err = error;
  }
  if (details.retryAfterSeconds) {
    res.set('Retry-After', details.retryAfterSeconds);
  }
  res.status(status).type('json').json({error: {code, message, details}});
}
