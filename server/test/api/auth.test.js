import {describe, expect, test} from 'vitest';
import {loginFailures, sessions, users} from '../../src/db/schema/index.js';
import {hashPassword} from '../../src/modules/auth/passwords.js';
import {generateToken} from '../../src/modules/auth/tokens.js';
import {createCrew} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {
  createSessionToken,
  insertCompany,
  insertTanker,
  insertUser,
  updateRow,
} from '../support/factories.js';
import {countStatuses, sendInParallel} from '../support/parallel.js';
import {openTransaction, waitForBlockedStatement} from '../support/queries.js';
import {getRecord} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db, createClient} = testApp;
const PASSWORD = generateToken();
const passwordHash = await hashPassword(PASSWORD);

function insertAccount(values) {
  return insertUser(db, {role: 'inspector', passwordHash, ...values});
}

function signIn(username, password = PASSWORD) {
  return createClient().post('/auth/login').send({username, password});
}

function failSignIns(username, count) {
  return sendInParallel(count, () => signIn(username, 'wrong'));
}

describe('POST /auth/login', () => {
  test('returns the user and a token that identifies the user', async () => {
    const user = await insertAccount();

    const {body} = await signIn(user.username).expect(200);

    expect(body.user).toMatchObject({
      id: user.id,
      role: 'inspector',
      active: true,
    });
    await createClient(body.token).get('/auth/me').expect(200, body.user);
  });

  test('ignores case and outer spaces in the user name', async () => {
    await insertAccount({username: 'maria.lopez'});

    await signIn('  Maria.LOPEZ ').expect(200);
  });

  test('does not store the token', async () => {
    const user = await insertAccount();

    const {body} = await signIn(user.username).expect(200);

    expect(JSON.stringify(await db.select().from(sessions))).not.toContain(
      body.token,
    );
  });

  test('answers a wrong name and a wrong password with the same 401', async () => {
    const user = await insertAccount();

    const wrongName = await signIn('unknown');
    const wrongPassword = await signIn(user.username, 'wrong');

    expect(wrongName).toBeApiError(401, 'invalid_credentials');
    expect(wrongPassword.body).toEqual(wrongName.body);
  });

  test('refuses an empty password for an account with no password', async () => {
    const user = await insertAccount({passwordHash: null});

    expect(await signIn(user.username, '')).toBeApiError(
      401,
      'invalid_credentials',
    );
  });

  test.each([{active: false}, {role: null}])(
    'answers 403 to the right password of an account with %j',
    async values => {
      const user = await insertAccount(values);

      expect(await signIn(user.username)).toBeApiError(
        403,
        'mobile_access_disabled',
      );
    },
  );

  test('answers 401 to a wrong password of an inactive account', async () => {
    const user = await insertAccount({active: false});

    expect(await signIn(user.username, 'wrong')).toBeApiError(
      401,
      'invalid_credentials',
    );
  });

  test('refuses the old password when a reset commits during the sign-in', async () => {
    const user = await insertAccount();
    const reset = await openTransaction(
      db,
      'update users set password_hash = null where id = $1',
      [user.id],
    );

    const [response] = await Promise.all([
      signIn(user.username),
      waitForBlockedStatement(db).then(reset.commit),
    ]);

    expect(response).toBeApiError(401, 'invalid_credentials');
  });
});

describe('the sign-in rate limit', () => {
  test('accepts the right password after 9 failures', async () => {
    const {username} = await insertAccount();
    await failSignIns(username, 9);

    await signIn(username).expect(200);
  });

  test('refuses the right password with Retry-After after 10 failures', async () => {
    const {username} = await insertAccount();
    await failSignIns(username.toUpperCase(), 10);

    const response = await signIn(username);

    expect(response).toBeApiError(429, 'rate_limited');
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('gives a verdict on only 10 of 20 parallel failures', async () => {
    const {username} = await insertAccount();

    expect(countStatuses(await failSignIns(username, 20))).toEqual({
      401: 10,
      429: 10,
    });
  });

  test('accepts the right password once the window has ended', async () => {
    const {username} = await insertAccount();
    await failSignIns(username, 10);
    await db.update(loginFailures).set({expire: Date.now() - 1});

    await signIn(username).expect(200);
  });

  test('resets the count after a successful sign-in', async () => {
    const {username} = await insertAccount();
    await failSignIns(username, 9);
    await signIn(username);
    await failSignIns(username, 1);

    await signIn(username).expect(200);
  });

  test('accepts 20 users from the address of a blocked user', async () => {
    await failSignIns('blocked', 11);

    const responses = await sendInParallel(20, async () => {
      const {username} = await insertAccount();
      return signIn(username);
    });

    expect(countStatuses(responses)).toEqual({200: 20});
  });
});

describe('a session', () => {
  test('ends at sign-out', async () => {
    const {driver} = await createCrew(testApp);

    await driver.api.post('/auth/logout').expect(204);

    expect(await driver.api.get('/auth/me')).toBeApiError(
      401,
      'unauthenticated',
    );
  });

  test('survives a sign-out on another phone', async () => {
    const {driver} = await createCrew(testApp);
    const otherToken = await createSessionToken(db, driver.id);

    await createClient(otherToken).post('/auth/logout').expect(204);

    await driver.api.get('/auth/me').expect(200);
  });

  test.each([{active: false}, {role: null}])(
    'ends when its user gets %j',
    async values => {
      const {driver} = await createCrew(testApp);

      await updateRow(db, users, driver.id, values);

      expect(await driver.api.get('/requests')).toBeApiError(
        401,
        'unauthenticated',
      );
    },
  );

  test('takes a changed role on the next call', async () => {
    const {driver} = await createCrew(testApp);

    await updateRow(db, users, driver.id, {role: 'operator'});

    expect(await driver.api.get('/requests')).toBeApiError(403, 'forbidden');
  });

  test("gives an assistant the linked driver's current tanker", async () => {
    const {driver, assistant} = await createCrew(testApp);
    const tanker = await insertTanker(db, {companyId: driver.companyId});

    await updateRow(db, users, driver.id, {tankerId: tanker.id});

    expect(await getRecord(assistant, '/auth/me')).toMatchObject({
      linkedDriver: {id: driver.id, name: driver.name},
      tankerId: tanker.id,
      tanker: {plate: tanker.plate},
    });
  });

  test('drops a linked driver who has moved to another company', async () => {
    const {driver, assistant} = await createCrew(testApp);
    const company = await insertCompany(db);

    await updateRow(db, users, driver.id, {companyId: company.id});

    expect(await getRecord(assistant, '/auth/me')).toMatchObject({
      linkedDriverId: null,
      linkedDriver: null,
      tanker: null,
    });
  });
});
