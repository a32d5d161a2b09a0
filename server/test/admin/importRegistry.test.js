import {beforeEach, describe, expect, test} from 'vitest';
import {reactivateEntity, reactivateTrap} from '../../src/admin/registry.js';
import {runTransaction} from '../../src/db/client.js';
import {auditEvents, entities, traps} from '../../src/db/schema/index.js';
import {insertEntity, updateRow} from '../support/factories.js';
import {setUpBackOffice} from './support.js';

const {db, runImport, getImportErrors, listRows, waitForBlockedQueries} =
  await setUpBackOffice();

const GRILL = {licenceNo: '0412', name: 'Harbour Grill'};
const CAFE = {licenceNo: '0413', name: 'Café Sol'};
const KITCHEN = {
  licenceNo: '0412',
  label: 'Kitchen',
  capacityL: 500,
  cleaningIntervalDays: 30,
};
const YARD = {...KITCHEN, label: 'Yard'};
const EARLIER = new Date('2024-01-10T08:00:00Z');
const LATER = new Date('2024-02-10T08:00:00Z');

describe('entities', () => {
  test('counts created, updated, unchanged and skipped rows', async () => {
    await runImport('entities', [GRILL, CAFE]);

    const result = await runImport(
      'entities',
      [
        GRILL,
        {...CAFE, area: 'Docks'},
        {licenceNo: 'L-1', name: 'New'},
        {licenceNo: 'L-2', lat: 'x'},
      ],
      {skipInvalid: true},
    );

    expect(result).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      skippedCount: 1,
    });
    expect(await listRows(entities)).toHaveLength(3);
  });

  test('names the row, column and value of each invalid cell', async () => {
    const errors = await getImportErrors('entities', [
      GRILL,
      {...CAFE, name: ' ', active: 'maybe'},
    ]);

    expect(errors).toEqual([
      {
        rowNumber: 2,
        column: 'name',
        value: ' ',
        message: 'A value is required',
      },
      {
        rowNumber: 2,
        column: 'active',
        value: 'maybe',
        message: 'Expected yes or no',
      },
    ]);
  });

  test('writes nothing when one row is invalid', async () => {
    await getImportErrors('entities', [GRILL, {licenceNo: '0413'}]);

    expect(await listRows(entities)).toEqual([]);
  });

  test('counts rows and writes nothing in a dry run', async () => {
    const result = await runImport('entities', [GRILL], {dryRun: true});

    expect(result.createdCount).toBe(1);
    expect(await listRows(entities)).toEqual([]);
  });

  test('writes every row of an import that spans two batches', async () => {
    const rows = Array.from({length: 5001}, (_, index) => ({
      ...GRILL,
      licenceNo: index,
    }));

    await runImport('entities', rows);

    expect(await db.$count(entities)).toBe(5001);
  });

  test('creates a record once when two imports of it run at the same time', async () => {
    const results = await Promise.all([
      runImport('entities', [GRILL]),
      runImport('entities', [GRILL]),
    ]);

    expect(results.map(result => result.createdCount).sort()).toEqual([0, 1]);
  });

  test.each(['NULL', '{"a", \\b}', "Joe's'); --"])(
    'stores the name %j as typed',
    async name => {
      await runImport('entities', [{...GRILL, name}]);

      expect(await listRows(entities)).toMatchObject([{name}]);
    },
  );

  test('counts repeated rows once when their values agree', async () => {
    const result = await runImport('entities', [
      {...GRILL, area: 'Docks', lat: '0', lng: '0'},
      {...GRILL, area: 'DOCKS ', lat: '', lng: ''},
    ]);

    expect(result).toMatchObject({
      createdCount: 1,
      unchangedCount: 0,
      skippedCount: 0,
    });
  });

  test('skips every row of a key whose rows disagree', async () => {
    const rows = [GRILL, {...GRILL, name: 'Other'}, GRILL];

    const result = await runImport('entities', rows, {skipInvalid: true});

    expect(result).toMatchObject({createdCount: 0, skippedCount: 3});
  });

  test('keeps the value of an absent column and clears that of an empty cell', async () => {
    await runImport('entities', [{...GRILL, area: 'Docks', phone: '555'}]);

    await runImport('entities', [{...GRILL, phone: ''}]);

    expect(await listRows(entities)).toMatchObject([
      {area: 'Docks', phone: null},
    ]);
  });

  test('advances updatedAt of the changed entity only', async () => {
    await insertEntity(db, {...GRILL, updatedAt: EARLIER});
    await insertEntity(db, {...CAFE, updatedAt: EARLIER});

    await runImport('entities', [GRILL, {...CAFE, area: 'Docks'}]);

    const [grill, cafe] = await listRows(entities, entities.licenceNo);
    expect(grill.updatedAt).toEqual(EARLIER);
    expect(cafe.updatedAt.getTime()).toBeGreaterThan(LATER.getTime());
  });

  test('audits an update with the previous value', async () => {
    const {id} = await insertEntity(db, GRILL);

    await runImport('entities', [{...GRILL, name: 'Quay Grill'}]);

    expect(await listRows(auditEvents)).toMatchObject([
      {
        action: 'entity_updated',
        recordId: id,
        details: {name: 'Quay Grill', previous: {name: 'Harbour Grill'}},
      },
    ]);
  });

  test.each([
    [
      {lat: '0', lng: '0,0'},
      {lat: null, lng: null},
    ],
    [
      {lat: '51,48', lng: '0'},
      {lat: 51.48, lng: 0},
    ],
  ])('stores the coordinates %j as %j', async (cells, expected) => {
    await runImport('entities', [{...GRILL, ...cells}]);

    expect(await listRows(entities)).toMatchObject([expected]);
  });

  test('refuses a latitude with no longitude', async () => {
    expect(
      await getImportErrors('entities', [{...GRILL, lat: 25}]),
    ).toMatchObject([{column: 'lng'}]);
  });

  test('gives areas that differ in case or padding the stored spelling', async () => {
    await insertEntity(db, {area: 'Old Town'});

    await runImport('entities', [
      {...GRILL, area: 'OLD TOWN '},
      {...CAFE, area: 'old  town'},
    ]);

    const areas = (await listRows(entities)).map(entity => entity.area);
    expect(areas).toEqual(['Old Town', 'Old Town', 'Old Town']);
  });

  test('refuses a licence that has lost the leading zero of a stored one', async () => {
    await insertEntity(db, GRILL);

    const [error] = await getImportErrors('entities', [
      {...GRILL, licenceNo: 412},
    ]);

    expect(error.message).toMatch('"0412" differs only by leading zeros');
  });

  test('creates 412 beside 0412 when the import lists both', async () => {
    await insertEntity(db, GRILL);

    const result = await runImport('entities', [
      GRILL,
      {...CAFE, licenceNo: '412'},
    ]);

    expect(result.createdCount).toBe(1);
  });

  test('reports and keeps a deactivated entity that a row marks active', async () => {
    await insertEntity(db, {...GRILL, active: false});

    const {warnings} = await runImport('entities', [{...GRILL, active: 'yes'}]);

    expect(warnings).toMatchObject([{rowNumber: 1, column: 'active'}]);
    expect(await listRows(entities)).toMatchObject([{active: false}]);
  });

  test('reactivates an entity on command', async () => {
    await insertEntity(db, {...GRILL, active: false});

    await reactivateEntity(db, {licenceNo: '0412', now: new Date()});

    expect(await listRows(entities)).toMatchObject([{active: true}]);
  });
});

describe('traps', () => {
  beforeEach(async () => {
    await insertEntity(db, GRILL);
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
    const errors = await getImportErrors('traps', [
      {...KITCHEN, [column]: cell},
    ]);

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

      const {warnings} = await runImport('traps', [
        {...KITCHEN, lastCleanedAt},
      ]);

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

    const [error] = await getImportErrors('traps', [
      {...YARD, nfcTagId: '04a1'},
    ]);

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

  test('reactivates a trap on command', async () => {
    await runImport('traps', [{...KITCHEN, active: 'no'}]);

    await reactivateTrap(db, {...KITCHEN, now: new Date()});

    expect(await listRows(traps)).toMatchObject([{active: true}]);
  });
});
