import {authenticateToken} from '../modules/auth/service.js';

const BEARER_HEADER = /^Bearer (\S+)$/i;

export function getBearerToken(req) {
  return BEARER_HEADER.exec(req.get('authorization'))?.[1];
}

/** Sets `req.user` when the request has the token of a usable session. */
export function loadSession(db) {
  return async (req, res, next) => {
    const token = getBearerToken(req);
    if (token) {
      req.user = await authenticateToken(db, token);
    }
    next();
  };
}
