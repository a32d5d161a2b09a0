import express from 'express';
import {ApiError} from '../errors.js';

// PostgreSQL stores neither NUL nor a lone surrogate, which a length limit
// leaves when it splits an emoji. A queued record cannot be edited on the
// phone, so its text is repaired instead of refused.
function repairString(key, value) {
  return typeof value === 'string'
    ? value.replaceAll('\0', '').toWellFormed()
    : value;
}

export function parseJson(maxBodyBytes) {
  return express.json({limit: maxBodyBytes, reviver: repairString});
}

export function refuseNulInUrl(req, res, next) {
  if (req.url.includes('%00')) {
    throw new ApiError('invalid_request', 'The URL must not contain %00');
  }
  next();
}
