import {normalizeUsername} from '@trapline/domain';
import {and, eq, isNull} from 'drizzle-orm';
import {requests, users} from '../db/schema/index.js';
import {ApiError} from '../errors.js';
import {insertAuditEvent} from '../modules/audit/queries.js';
import {createLoginLimiter} from '../modules/auth/loginLimiter.js';
import {hashPassword} from '../modules/auth/passwords.js';
import {revokeUserSessions} from '../modules/auth/queries.js';
import {runBackOfficeTransaction} from './lock.js';
import {isValidPassword, PASSWORD_REQUIREMENT} from './passwordPolicy.js';

export async function findUserByUsername(db, username) {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.username, normalizeUsername(username)));
  return user;
}

function updateUser(tx, userId, values) {
  return tx.update(users).set(values).where(eq(users.id, userId));
}

async function listOpenReferences(tx, driverId) {
  const openRequests = await tx
    .select({externalReference: requests.externalReference})
    .from(requests)
    .where(and(eq(requests.driverId, driverId), isNull(requests.closedAt)))
    .orderBy(requests.scheduledAt);
  return openRequests.map(request => request.externalReference);
}

/** Calls `applyAction(tx, userId)` and records `action` in the audit log. */
function runUserAction(db, {username, action, now}, applyAction) {
  return runBackOfficeTransaction(db, async tx => {
    const user = await findUserByUsername(tx, username);
    if (!user) {
      throw new ApiError('not_found', `No user has username "${username}"`);
    }
    const result = await applyAction(tx, user.id);
    await insertAuditEvent(tx, {
      action,
      recordId: user.id,
      details: {username: user.username},
      now,
    });
    return result;
  });
}

export async function setUserPassword(db, {username, password, now}) {
  if (!isValidPassword(password)) {
    throw new ApiError('invalid_request', PASSWORD_REQUIREMENT);
  }
  const passwordHash = await hashPassword(password);
  const action = 'user_password_set';
  await runUserAction(db, {username, action, now}, async (tx, userId) => {
    await updateUser(tx, userId, {passwordHash});
    await revokeUserSessions(tx, [userId]);
  });
  await createLoginLimiter(db).clearFailures(normalizeUsername(username));
}

/** Returns `{openReferences}`: the open requests that now need another driver. */
export function deactivateUser(db, {username, now}) {
  const action = 'user_deactivated';
  return runUserAction(db, {username, action, now}, async (tx, userId) => {
    await updateUser(tx, userId, {active: false});
    await revokeUserSessions(tx, [userId]);
    return {openReferences: await listOpenReferences(tx, userId)};
  });
}

export function reactivateUser(db, {username, now}) {
  const action = 'user_reactivated';
  return runUserAction(db, {username, action, now}, (tx, userId) =>
    updateUser(tx, userId, {active: true}),
  );
}

export function signOutUser(db, {username, now}) {
  const action = 'user_sessions_revoked';
  return runUserAction(db, {username, action, now}, (tx, userId) =>
    revokeUserSessions(tx, [userId]),
  );
}
