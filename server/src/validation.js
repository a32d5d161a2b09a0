import {hasValidPrecision, isBlank} from '@trapline/domain';
import {ApiError} from './errors.js';

/** Returns `record`, or throws not_found for one that is absent or out of scope. */
export function requireRecord(record, recordName, id) {
  if (!record) {
    throw new ApiError('not_found', `${recordName} ${id} was not found`);
  }
  return record;
}

/** Returns `text` trimmed, or null when it is blank. */
export function trimToNull(text) {
  return isBlank(text) ? null : text.trim();
}

/** Returns `text` trimmed, or throws `errorCode` when it is blank. */
export function requireText(text, fieldName, errorCode) {
  if (isBlank(text)) {
    throw new ApiError(errorCode, `${fieldName} must not be blank`);
  }
  return text.trim();
}

export function assertValidVolume(litres, fieldName) {
  if (!(litres > 0 && hasValidPrecision(litres))) {
    throw new ApiError(
      'invalid_volume',
      `${fieldName} is ${litres}; expected a number greater than 0 with at most one decimal`,
    );
  }
}
