import {expect, test} from 'vitest';
import {
  deactivateUser,
  reactivateUser,
  setUserPassword,
  signOutUser,
} from '../../src/admin/users.js';
import {auditEvents, sessions} from '../../src/db/schema/index.js';
import {MAX_LOGIN_FAILURES} from '../../src/limits.js';
import {generateToken} from '../../src/modules/auth/tokens.js';
import {createInspector} from '../support/actors.js';
import {arrangeRequest} from '../support/scenarios.js';
import {setUpBackOffice} from './support.js';

const backOffice = await setUpBackOffice();
const {db, listRows, signIn} = backOffice;

async function arrangeAccount() {
  const {username} = await createInspector(backOffice);
  return {username, password: generateToken(), now: new Date()};
}

test.each([
  ['a password reset', setUserPassword],
  ['deactivation', deactivateUser],
  ['sign-out', signOutUser],
])("revokes only the user's own sessions on %s", async (_, runAction) => {
  const otherUser = await createInspector(backOffice);

  await runAction(db, await arrangeAccount());

  expect(await listRows(sessions, sessions.userId)).toMatchObject([
    {userId: otherUser.id},
  ]);
});

test.each([
  ['user_password_set', setUserPassword],
  ['user_deactivated', deactivateUser],
  ['user_reactivated', reactivateUser],
  ['user_sessions_revoked', signOutUser],
])('writes %s to the audit log', async (action, runAction) => {
  await runAction(db, await arrangeAccount());

  expect(await listRows(auditEvents)).toMatchObject([{action}]);
});

test('refuses sign-in after deactivation', async () => {
  const account = await arrangeAccount();
  await setUserPassword(db, account);

  await deactivateUser(db, account);

  expect(await signIn(account.username, account.password)).toBeApiError(
    403,
    'mobile_access_disabled',
  );
});

test('allows sign-in after reactivation', async () => {
  const account = await arrangeAccount();
  await setUserPassword(db, account);
  await deactivateUser(db, account);

  await reactivateUser(db, account);

  expect((await signIn(account.username, account.password)).status).toBe(200);
});

test('returns the open requests of a deactivated driver', async () => {
  const {driver, request} = await arrangeRequest(backOffice);

  const result = await deactivateUser(db, {
    username: driver.username,
    now: new Date(),
  });

  expect(result.openReferences).toEqual([request.externalReference]);
});

test.each([7, 201])('refuses a password of %d characters', async length => {
  const account = {...(await arrangeAccount()), password: 'x'.repeat(length)};

  await expect(setUserPassword(db, account)).rejects.toThrow(
    '8 to 200 characters',
  );
});

test('allows a locked-out user to sign in after a password reset', async () => {
  const account = await arrangeAccount();
  for (let count = 0; count < MAX_LOGIN_FAILURES; count++) {
    await signIn(account.username, generateToken());
  }
  await signIn(account.username, account.password).expect(429);

  await setUserPassword(db, account);

  expect((await signIn(account.username, account.password)).status).toBe(200);
});
