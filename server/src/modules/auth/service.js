import {normalizeUsername} from '@trapline/domain';
import {runTransaction} from '../../db/client.js';
import {ApiError} from '../../errors.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {
  deleteSession,
  findCredentials,
  findSessionUser,
  findUser,
  insertSession,
  lockCredentials,
} from './queries.js';
import {generateToken, hashToken} from './tokens.js';

function hasMobileAccess(user) {
  return user.active && user.role !== null;
}

function createCredentialsError() {
  return new ApiError('invalid_credentials', 'username or password is wrong');
}

async function matchesPassword(credentials, password) {
  if (!credentials?.passwordHash) {
    // Hashing takes as long as verifying, so timing does not reveal user names.
    await hashPassword(password);
    return false;
  }
  return verifyPassword(credentials.passwordHash, password);
}

async function verifyCredentials(db, {username, password, loginLimiter}) {
  await loginLimiter.assertNotBlocked(username);
  const credentials = await findCredentials(db, username);
  if (!(await matchesPassword(credentials, password))) {
    await loginLimiter.recordFailure(username);
    throw createCredentialsError();
  }
  // Parallel attempts all pass the first check before any failure is recorded.
  await loginLimiter.assertNotBlocked(username);
  await loginLimiter.clearFailures(username);
  return credentials;
}

export async function signIn(db, {username, password, loginLimiter, now}) {
  const credentials = await verifyCredentials(db, {
    username: normalizeUsername(username),
    password,
    loginLimiter,
  });

  return runTransaction(db, async tx => {
    // The lock keeps a concurrent password reset from missing the new session.
    if (!(await lockCredentials(tx, credentials))) {
      throw createCredentialsError();
    }
    const user = await findUser(tx, credentials.userId);
    if (!hasMobileAccess(user)) {
      throw new ApiError(
        'mobile_access_disabled',
        `User "${user.username}" is inactive or has no role`,
      );
    }

    const token = generateToken();
    await insertSession(tx, {
      tokenHash: hashToken(token),
      userId: user.id,
      createdAt: now,
    });
    return {token, user};
  });
}

export function signOut(db, token) {
  return deleteSession(db, hashToken(token));
}

/** Returns the user of a session token, or undefined when it grants no access. */
export async function authenticateToken(db, token) {
  const user = await findSessionUser(db, hashToken(token));
  return user && hasMobileAccess(user) ? user : undefined;
}
