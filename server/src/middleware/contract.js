import {fileURLToPath} from 'node:url';
import OpenApiValidator from 'express-openapi-validator';
import {ApiError} from '../errors.js';
import {isCalendarDate, isTimestamp, isUuid} from '../formats.js';
import {MAX_PHOTO_BYTES} from '../limits.js';

const OPENAPI_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url),
);

function authorizeSession(req) {
  if (!req.user) {
    throw new ApiError('unauthenticated', 'The session token is not valid');
  }
  const roles = req.openapi.schema['x-roles'];
  if (!roles.includes(req.user.role)) {
    throw new ApiError(
      'forbidden',
      `The user has role "${req.user.role}"; expected ${roles.join(' or ')}`,
    );
  }
  return true;
}

// The validator reports a truncated or malformed multipart body as a 500.
function convertMultipartError(error, req, res, next) {
  const isMultipartError =
    error instanceof OpenApiValidator.error.InternalServerError &&
    req.get('content-type')?.includes('multipart/');
  next(
    isMultipartError ? new ApiError('invalid_request', error.message) : error,
  );
}

/** Checks each request's session, role, parameters and body against openapi.yaml. */
export function enforceContract({validateResponses}) {
  return [
    OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      validateResponses,
      validateSecurity: {
        handlers: {
          sessionToken: authorizeSession,
          apiKey: req => Boolean(req.apiKey),
        },
      },
      formats: {uuid: isUuid, 'date-time': isTimestamp, date: isCalendarDate},
      fileUploader: {
        limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 1},
      },
    }),
    convertMultipartError,
  ];
}
