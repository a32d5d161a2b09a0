import {beforeEach, expect, test} from 'vitest';
import {reactivateTrap} from '../../src/admin/registry.js';
import {runTransaction} from '../../src/db/client.js';
import {traps} from '../../src/db/schema/index.js';
import {insertEntity, updateRow} from '../support/factories.js';
import {setUpBackOffice} from './support.js';

const {db, runImport, getImportErrors, listRows, waitForBlockedQueries} =
  await setUpBackOffice();

const KITCHEN = {
  licenceNo: '0412',
  label: 'Kitchen',
  capacityL: 500,
  cleaningIntervalDays: 30,
};
const YARD = {...KITCHEN, label: 'Yard'};
const EARLIER = new Date('2024-01-10T08:00:00Z');
const LATER = new Date('2024-02-10T08:00:00Z');

beforeEach(async () => {
  await insertEntity(db, {licenceNo: '0412'});
});

test('updates a trap whose label differs only in case', async () => {
  await runImport('traps', [KITCHEN]);

  await runImport('traps', [{...KITCHEN, label: 'KITCHEN', capacityL: 750}]);

  expect(await listRows(traps)).toMatchObject([
    {label: 'Kitchen', capacityL: 750},
  ]);
});

test.each([
  ['licenceNo', '9', 'No entity has this licenceNo'],
  ['licenceNo', '412', '"0412" differs only by leading zeros'],
  ['label', 'A|B', 'cannot contain "|"'],
  ['label', EARLIER, 'formatted as a date'],
  ['nfcTagId', '-', 'at least one letter or digit'],
  ['lastCleanedAt', '2099-01-01', 'in the future'],
])('refuses the %s %j', async (column, cell, expectedMessage) => {
  const errors = await getImportErrors('traps', [{...KITCHEN, [column]: cell}]);

  expect(errors).toMatchObject([
    {column, message: expect.stringContaining(expectedMessage)},
  ]);
});

test('reads an ambiguous date in the order that another row shows', async () => {
  await runImport('traps', [
    {...KITCHEN, lastCleanedAt: '10/02/2024 12:00'},
    {...YARD, lastCleanedAt: '13/02/2024'},
  ]);

  const [kitchen] = await listRows(traps, traps.label);
  expect(kitchen.lastCleanedAt).toEqual(LATER);
});

test.each([
  [EARLIER.toISOString(), 1],
  ['', 0],
])(
  'keeps a later lastCleanedAt when the cell is %j',
  async (lastCleanedAt, expectedWarningCount) => {
    await runImport('traps', [
      {...KITCHEN, lastCleanedAt: LATER.toISOString()},
    ]);

    const {warnings} = await runImport('traps', [{...KITCHEN, lastCleanedAt}]);

    expect(warnings).toHaveLength(expectedWarningCount);
    expect(await listRows(traps)).toMatchObject([{lastCleanedAt: LATER}]);
  },
);

test('keeps a cleaning that commits while the import is running', async () => {
  await runImport('traps', [KITCHEN]);
  const [{id}] = await listRows(traps);

  const {pendingImport} = await runTransaction(db, async tx => {
    await updateRow(tx, traps, id, {lastCleanedAt: LATER});
    const promise = runImport('traps', [{...KITCHEN, capacityL: 750}]);
    await waitForBlockedQueries(1);
    return {pendingImport: promise};
  });
  await pendingImport;

  expect(await listRows(traps)).toMatchObject([
    {capacityL: 750, lastCleanedAt: LATER},
  ]);
});

test('refuses the tag of another trap, whatever its separators', async () => {
  await runImport('traps', [{...KITCHEN, nfcTagId: '04:A1'}]);

  const [error] = await getImportErrors('traps', [{...YARD, nfcTagId: '04a1'}]);

  expect(error.message).toMatch('trap "Kitchen" of entity "0412"');
});

test('swaps the tags of two traps in one import', async () => {
  await runImport('traps', [
    {...KITCHEN, nfcTagId: 'A1'},
    {...YARD, nfcTagId: 'B2'},
  ]);

  await runImport('traps', [
    {...KITCHEN, nfcTagId: 'B2'},
    {...YARD, nfcTagId: 'A1'},
  ]);

  expect(await listRows(traps, traps.label)).toMatchObject([
    {nfcTagKey: 'B2'},
    {nfcTagKey: 'A1'},
  ]);
});

test('reactivates a trap on command, ignoring case', async () => {
  await runImport('traps', [{...KITCHEN, active: 'no'}]);

  await reactivateTrap(db, {...KITCHEN, label: 'kitchen', now: new Date()});

  expect(await listRows(traps)).toMatchObject([{active: true}]);
});

test.each(['04123456', '04:12:34:56'])(
  'reports and keeps the tag %s when the cell has lost its leading zero',
  async nfcTagId => {
    await runImport('traps', [{...KITCHEN, nfcTagId}]);

    const {warnings} = await runImport('traps', [
      {...KITCHEN, nfcTagId: 4123456},
    ]);

    expect(warnings).toMatchObject([{column: 'nfcTagId'}]);
    expect(await listRows(traps)).toMatchObject([{nfcTagId}]);
  },
);

test('restores the leading zero of a tag that was stored without it', async () => {
  await runImport('traps', [{...KITCHEN, nfcTagId: 4123456}]);

  await runImport('traps', [{...KITCHEN, nfcTagId: '04123456'}]);

  expect(await listRows(traps)).toMatchObject([{nfcTagId: '04123456'}]);
});
