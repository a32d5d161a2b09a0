import {beforeEach, describe, expect, test} from 'vitest';
import {auditEvents, tankers, users} from '../../src/db/schema/index.js';
import {generateToken} from '../../src/modules/auth/tokens.js';
import {createInspector} from '../support/actors.js';
import {updateRow} from '../support/factories.js';
import {arrangeLoad, arrangeRequest} from '../support/scenarios.js';
import {setUpBackOffice} from './support.js';

const backOffice = await setUpBackOffice();
const {db, runImport, getImportErrors, listRows, signIn} = backOffice;

const NORTH = {code: 'NORTH', name: 'North Haulage', type: 'collector'};
const SOUTH = {code: 'SOUTH', name: 'South Haulage', type: 'Collector'};
const PLANT = {code: 'PLANT', name: 'Eastgate Recycling', type: 'plant'};
const TANKER = {plate: 'AB 123', companyCode: 'NORTH', capacityL: 5000};
const DRIVER = {
  username: 'dan',
  name: 'Dan',
  role: 'driver',
  companyCode: 'NORTH',
};
const ASSISTANT = {
  username: 'ann',
  name: 'Ann',
  role: 'assistant',
  companyCode: 'NORTH',
  linkedDriverUsername: 'dan',
};

beforeEach(async () => {
  await runImport('companies', [NORTH, SOUTH, PLANT]);
  await runImport('tankers', [TANKER]);
});

describe('companies', () => {
  test('changes the type of a company that nothing refers to', async () => {
    const result = await runImport('companies', [{...SOUTH, type: 'plant'}]);

    expect(result.updatedCount).toBe(1);
  });

  test('refuses to change the type of a company that has a tanker', async () => {
    expect(
      await getImportErrors('companies', [{...NORTH, type: 'plant'}]),
    ).toMatchObject([{column: 'type'}]);
  });
});

describe('tankers', () => {
  test('updates a tanker whose plate differs in case and separators', async () => {
    await runImport('tankers', [
      {plate: 'ab-123', companyCode: 'north', capacityL: 6000},
    ]);

    expect(await listRows(tankers)).toMatchObject([
      {plate: 'AB 123', capacityL: 6000},
    ]);
  });

  test.each(['PLANT', 'UNKNOWN'])(
    'refuses the company %s',
    async companyCode => {
      expect(
        await getImportErrors('tankers', [{...TANKER, companyCode}]),
      ).toMatchObject([{column: 'companyCode', value: companyCode}]);
    },
  );

  test('refuses to move the tanker of a driver to another company', async () => {
    await runImport('users', [{...DRIVER, tankerPlate: 'AB 123'}]);

    const [error] = await getImportErrors('tankers', [
      {...TANKER, companyCode: 'SOUTH'},
    ]);

    expect(error.message).toMatch('user "dan"');
  });

  test('refuses to move a loaded tanker to another company', async () => {
    const {tanker, driver} = await arrangeLoad(backOffice, {volumes: [400]});
    await updateRow(db, users, driver.id, {tankerId: null});

    const [error] = await getImportErrors('tankers', [
      {...TANKER, plate: tanker.plate},
    ]);

    expect(error.message).toMatch('undischarged jobs');
  });
});

describe('users', () => {
  test('signs in an assistant who is listed before their driver', async () => {
    const password = generateToken();
    await runImport('users', [
      {...ASSISTANT, username: ' ANN ', password},
      {...DRIVER, tankerPlate: 'ab123'},
    ]);

    const {body} = await signIn('ann', password).expect(200);

    expect(body.user).toMatchObject({
      linkedDriver: {name: 'Dan'},
      tanker: {plate: 'AB 123'},
    });
  });

  test('keeps the password of an existing user', async () => {
    const password = generateToken();
    await runImport('users', [{...DRIVER, password}]);

    const {warnings} = await runImport('users', [
      {...DRIVER, name: 'Daniel', password: generateToken()},
    ]);

    expect(warnings).toMatchObject([{column: 'password', value: null}]);
    await signIn('dan', password).expect(200);
  });

  test('warns of a new user who has a role and no password', async () => {
    const {warnings} = await runImport('users', [
      DRIVER,
      {...ASSISTANT, password: generateToken()},
      {username: 'clerk', name: 'Cleo'},
    ]);

    expect(warnings).toMatchObject([{rowNumber: 1, column: 'password'}]);
  });

  test('omits a refused password from the error', async () => {
    const password = generateToken().slice(0, 7);

    const errors = await getImportErrors('users', [{...DRIVER, password}]);

    expect(JSON.stringify(errors)).not.toContain(password);
  });

  test('omits the password from the audit log', async () => {
    await runImport('users', [{...DRIVER, password: generateToken()}]);

    expect((await listRows(auditEvents)).at(-1).details).toEqual(DRIVER);
  });

  test.each([
    ['a driver with no company', {companyCode: ''}, 'companyCode'],
    ['a driver at a plant', {companyCode: 'PLANT'}, 'companyCode'],
    ['an operator at a collector', {role: 'operator'}, 'companyCode'],
    ['an unknown role', {role: 'admin'}, 'role'],
    ['an unknown tanker', {tankerPlate: 'ZZ 9'}, 'tankerPlate'],
    [
      "another company's tanker",
      {companyCode: 'SOUTH', tankerPlate: 'AB 123'},
      'tankerPlate',
    ],
    [
      'an inspector with a tanker',
      {role: 'inspector', tankerPlate: 'AB 123'},
      'tankerPlate',
    ],
    [
      'a driver with a linked driver',
      {linkedDriverUsername: 'dan'},
      'linkedDriverUsername',
    ],
    [
      "another company's driver",
      {...ASSISTANT, companyCode: 'SOUTH'},
      'linkedDriverUsername',
    ],
    [
      'a link to an assistant',
      {...ASSISTANT, linkedDriverUsername: 'ann'},
      'linkedDriverUsername',
    ],
  ])('refuses %s', async (_, cells, column) => {
    const errors = await getImportErrors('users', [
      DRIVER,
      {...DRIVER, username: 'eve', ...cells},
    ]);

    expect(errors).toMatchObject([{rowNumber: 2, column}]);
  });

  test('skips the assistant of a skipped driver', async () => {
    const rows = [ASSISTANT, {...DRIVER, tankerPlate: 'ZZ 9'}];

    const result = await runImport('users', rows, {skipInvalid: true});

    expect(result).toMatchObject({createdCount: 0, skippedCount: 2});
  });

  test('refuses to move a driver away from a linked assistant', async () => {
    await runImport('users', [DRIVER, ASSISTANT]);

    const [error] = await getImportErrors('users', [
      {...DRIVER, companyCode: 'SOUTH'},
    ]);

    expect(error.message).toMatch('Assistant "ann" is linked');
  });

  test('moves a driver and their assistant together', async () => {
    await runImport('users', [DRIVER, ASSISTANT]);
    const rows = [DRIVER, ASSISTANT].map(user => ({
      ...user,
      companyCode: 'SOUTH',
    }));

    expect((await runImport('users', rows)).updatedCount).toBe(2);
  });

  test('revokes the sessions of a user whom it deactivates', async () => {
    const {id, username, name, api} = await createInspector(backOffice);

    await runImport('users', [{username, name, active: 'no'}]);

    await updateRow(db, users, id, {active: true});
    expect(await api.get('/auth/me')).toBeApiError(401, 'unauthenticated');
  });

  test('warns when it deactivates a driver who has an open request', async () => {
    const {username, name} = (await arrangeRequest(backOffice)).driver;

    const {warnings} = await runImport('users', [
      {username, name, active: 'no'},
    ]);

    expect(warnings[0].message).toMatch('open requests');
  });

  test('updates a deactivated user without reactivating them', async () => {
    await runImport('users', [{...DRIVER, active: 'no'}]);

    const {warnings} = await runImport('users', [
      {...DRIVER, name: 'Daniel', active: 'yes'},
    ]);

    expect(warnings[0].message).toMatch('user reactivate');
    expect(await listRows(users)).toMatchObject([
      {name: 'Daniel', active: false},
    ]);
  });
});
