import {expect, test} from 'vitest';
import {cancelRequest, reassignRequest} from '../../src/admin/requests.js';
import {requests, users} from '../../src/db/schema/index.js';
import {createCrew, createNextShiftDriver} from '../support/actors.js';
import {
  insertCompany,
  insertEntity,
  insertTrap,
  insertUser,
  updateRow,
} from '../support/factories.js';
import {buildCleaning, getRecord, postRecord} from '../support/scenarios.js';
import {setUpBackOffice} from './support.js';

const backOffice = await setUpBackOffice();
const {db, runImport, getImportErrors, listRows} = backOffice;

/** Arranges a crew, an entity with two active traps, and a valid row for them. */
async function arrangeRow() {
  const crew = await createCrew(backOffice);
  const {id: entityId} = await insertEntity(db, {licenceNo: 'L-1'});
  await insertTrap(db, {entityId, label: 'Kitchen'});
  await insertTrap(db, {entityId, label: 'Yard'});
  await insertTrap(db, {entityId, label: 'Removed', active: false});
  const row = {
    externalReference: '007',
    licenceNo: 'L-1',
    driverUsername: crew.driver.username,
    scheduledAt: '2026-03-14 08:30',
  };
  return {...crew, row};
}

async function getAssignedRequest(driver) {
  const {items} = await getRecord(driver, '/requests');
  return items[0];
}

async function getAssignedLabels(driver) {
  const {traps} = await getAssignedRequest(driver);
  return traps.map(trap => trap.label);
}

test('assigns a request at the local time of TIME_ZONE', async () => {
  const {driver, row} = await arrangeRow();

  await runImport('requests', [row]);

  expect(await getAssignedRequest(driver)).toMatchObject({
    status: 'assigned',
    scheduledAt: '2026-03-14T04:30:00.000Z',
  });
});

test.each([
  [{trapLabels: ''}, ['Kitchen', 'Yard']],
  [{trapLabels: 'kitchen'}, ['Kitchen']],
  [{scheduledAt: '2026-03-15'}, ['Yard']],
])(
  'updates a request for Yard with %j to the traps %j',
  async (cells, expectedLabels) => {
    const {driver, row} = await arrangeRow();
    await runImport('requests', [{...row, trapLabels: 'Yard'}]);

    await runImport('requests', [{...row, ...cells}]);

    expect(await getAssignedLabels(driver)).toEqual(expectedLabels);
  },
);

test('counts a request as unchanged when its labels are in another order', async () => {
  const {row} = await arrangeRow();
  await runImport('requests', [row]);

  const result = await runImport('requests', [
    {...row, trapLabels: 'yard|Kitchen'},
  ]);

  expect(result.unchangedCount).toBe(1);
});

test.each([
  ['trapLabels', 'Kitchen|Roof', 'no active trap with label "Roof"'],
  ['trapLabels', 'Removed', 'no active trap with label "Removed"'],
  ['licenceNo', 'UNKNOWN', 'No entity'],
  ['licenceNo', 'NO-TRAPS', 'no active trap'],
  ['licenceNo', 'CLOSED', 'deactivated'],
  ['driverUsername', 'unknown', 'No active driver'],
  ['driverUsername', 'inspector', 'No active driver'],
])('refuses the %s %s', async (column, cell, expectedMessage) => {
  const {row} = await arrangeRow();
  await insertEntity(db, {licenceNo: 'NO-TRAPS'});
  await insertEntity(db, {licenceNo: 'CLOSED', active: false});
  await insertUser(db, {username: 'inspector', role: 'inspector'});

  const errors = await getImportErrors('requests', [{...row, [column]: cell}]);

  expect(errors).toMatchObject([
    {column, message: expect.stringContaining(expectedMessage)},
  ]);
});

test('refuses a reference that has lost the leading zeros of a stored one', async () => {
  const {row} = await arrangeRow();
  await runImport('requests', [row]);

  const [error] = await getImportErrors('requests', [
    {...row, externalReference: 7},
  ]);

  expect(error.message).toMatch('"007" differs only by leading zeros');
});

test('reports and keeps a cancellation', async () => {
  const {row} = await arrangeRow();
  await runImport('requests', [row]);
  await cancelRequest(db, {externalReference: '007', now: new Date()});

  const {warnings} = await runImport('requests', [row]);

  expect(warnings[0].message).toMatch('stays cancelled');
  expect(await listRows(requests)).toMatchObject([{status: 'cancelled'}]);
});

test('reports and keeps a reassignment', async () => {
  const {driver, row} = await arrangeRow();
  const {id, username} = await createNextShiftDriver(backOffice, driver);
  await runImport('requests', [row]);
  await reassignRequest(db, {
    externalReference: '007',
    driverUsername: username,
    now: new Date(),
  });

  const {warnings} = await runImport('requests', [
    {...row, scheduledAt: '2026-03-15'},
  ]);

  expect(warnings).toMatchObject([{column: 'driverUsername'}]);
  expect(await listRows(requests)).toMatchObject([{driverId: id}]);
});

test('reports and keeps the traps of a started request', async () => {
  const {driver, tanker, row} = await arrangeRow();
  await runImport('requests', [row]);
  const request = await getAssignedRequest(driver);
  await postRecord(driver, '/trap-jobs', buildCleaning({request, tanker}));

  const {warnings} = await runImport('requests', [
    {...row, trapLabels: 'Yard'},
  ]);

  expect(warnings).toMatchObject([{column: 'trapLabels'}]);
  expect(await getAssignedLabels(driver)).toEqual(['Kitchen', 'Yard']);
});

test('restores a removed trap to a started request so that its refused job can be retried', async () => {
  const {driver, tanker, row} = await arrangeRow();
  await runImport('requests', [row]);
  const request = await getAssignedRequest(driver);
  await runImport('requests', [{...row, trapLabels: 'Kitchen'}]);
  await postRecord(driver, '/trap-jobs', buildCleaning({request, tanker}));
  const yardJob = buildCleaning({request, tanker}, {trapIndex: 1});
  await driver.api.post('/trap-jobs').send(yardJob).expect(422);

  await runImport('requests', [{...row, trapLabels: 'Kitchen|Yard'}]);

  expect((await driver.api.post('/trap-jobs').send(yardJob)).status).toBe(201);
});

test('keeps the collector of a request whose driver has changed company', async () => {
  const {driver, row} = await arrangeRow();
  await runImport('requests', [row]);
  const otherCompany = await insertCompany(db);
  await updateRow(db, users, driver.id, {companyId: otherCompany.id});

  await runImport('requests', [{...row, scheduledAt: '2026-03-15'}]);

  expect(await listRows(requests)).toMatchObject([
    {companyId: driver.companyId},
  ]);
});

test.each(['assigned', 'in_progress'])(
  'refuses another licenceNo for the reference of an %s request',
  async status => {
    const {row} = await arrangeRow();
    await runImport('requests', [row]);
    const [request] = await listRows(requests);
    await updateRow(db, requests, request.id, {status});
    const {id: entityId} = await insertEntity(db, {licenceNo: 'L-2'});
    await insertTrap(db, {entityId});

    const [error] = await getImportErrors('requests', [
      {...row, licenceNo: 'L-2'},
    ]);

    expect(error.message).toMatch('belongs to licenceNo "L-1"');
  },
);

test('reports and keeps a reassignment that an import made', async () => {
  const {driver, row} = await arrangeRow();
  const {id, username} = await createNextShiftDriver(backOffice, driver);
  await runImport('requests', [row]);
  await runImport('requests', [{...row, driverUsername: username}]);

  const {warnings} = await runImport('requests', [row]);

  expect(warnings).toMatchObject([{column: 'driverUsername'}]);
  expect(await listRows(requests)).toMatchObject([{driverId: id}]);
});
