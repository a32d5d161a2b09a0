import {expect, test} from 'vitest';
import {reactivateEntity} from '../../src/admin/registry.js';
import {auditEvents, entities} from '../../src/db/schema/index.js';
import {insertEntity} from '../support/factories.js';
import {setUpBackOffice} from './support.js';

const {db, runImport, getImportErrors, listRows} = await setUpBackOffice();

const GRILL = {licenceNo: '0412', name: 'Harbour Grill'};
const CAFE = {licenceNo: '0413', name: 'Café Sol'};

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
  const updatedAt = new Date('2024-01-10T08:00:00Z');
  await insertEntity(db, {...GRILL, updatedAt});
  await insertEntity(db, {...CAFE, updatedAt});

  await runImport('entities', [GRILL, {...CAFE, area: 'Docks'}]);

  const [grill, cafe] = await listRows(entities, entities.licenceNo);
  expect(grill.updatedAt).toEqual(updatedAt);
  expect(cafe.updatedAt.getTime()).toBeGreaterThan(updatedAt.getTime());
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

test('reactivates an entity on command, ignoring case', async () => {
  await insertEntity(db, {licenceNo: 'ab-3', active: false});

  await reactivateEntity(db, {licenceNo: 'AB-3', now: new Date()});

  expect(await listRows(entities)).toMatchObject([{active: true}]);
});
