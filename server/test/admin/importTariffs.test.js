import {beforeEach, expect, test} from 'vitest';
import {tariffs} from '../../src/db/schema/index.js';
import {arrangeInvoice, postRecord} from '../support/scenarios.js';
import {setUpBackOffice} from './support.js';

const backOffice = await setUpBackOffice();
const {runImport, getImportErrors, listRows} = backOffice;

const TARIFF = {
  grade: 'B',
  validFrom: '2020-01-15',
  ratePerM3: '150.00',
  currency: 'EUR',
};

beforeEach(async () => {
  await runImport('tariffs', [TARIFF]);
});

test('changes the rate of a tariff that no invoice uses', async () => {
  await runImport('tariffs', [{...TARIFF, ratePerM3: '162,5'}]);

  expect(await listRows(tariffs)).toMatchObject([
    {validFrom: '2020-01-15', ratePerM3: '162.50'},
  ]);
});

test.each([
  ['ratePerM3', '151'],
  ['currency', 'USD'],
])(
  'refuses to change the %s of a tariff that an issued invoice uses',
  async (column, value) => {
    await arrangeInvoice(backOffice);

    const errors = await getImportErrors('tariffs', [
      {...TARIFF, [column]: value},
    ]);

    expect(errors).toMatchObject([{column, value}]);
  },
);

test('counts an invoiced tariff as unchanged when only its spelling differs', async () => {
  await arrangeInvoice(backOffice);

  const result = await runImport('tariffs', [
    {grade: 'b', validFrom: '15/01/2020', ratePerM3: 150, currency: 'eur'},
  ]);

  expect(result.unchangedCount).toBe(1);
});

test('changes a tariff after its invoice is voided', async () => {
  const {operator, invoice} = await arrangeInvoice(backOffice);
  await postRecord(operator, `/invoices/${invoice.id}/void`, {
    reason: 'Wrong rate',
  });

  const result = await runImport('tariffs', [{...TARIFF, ratePerM3: 151}]);

  expect(result.updatedCount).toBe(1);
});

test.each([
  ['2021-01-01', 1],
  ['2099-01-01', 0],
])(
  'warns of a new tariff from %s only if it covers an invoiced ticket',
  async (validFrom, expectedWarningCount) => {
    await arrangeInvoice(backOffice);

    const {warnings} = await runImport('tariffs', [{...TARIFF, validFrom}]);

    expect(warnings).toHaveLength(expectedWarningCount);
  },
);

test.each(['€', 'EURO', 'ERU'])('refuses the currency %s', async currency => {
  expect(
    await getImportErrors('tariffs', [{...TARIFF, currency}]),
  ).toMatchObject([{column: 'currency'}]);
});

test.each([
  ['ratePerM3', '15', 'from 150.00 to 15.00'],
  ['currency', 'usd', 'from EUR to USD'],
])(
  'reports a changed %s with its old and new value',
  async (column, cell, expectedMessage) => {
    const {warnings} = await runImport('tariffs', [
      {...TARIFF, [column]: cell},
    ]);

    expect(warnings).toMatchObject([
      {column, message: expect.stringContaining(expectedMessage)},
    ]);
  },
);

test('skips a valid row that has the key of an invalid row', async () => {
  const rows = ['15', '150 EUR'].map(ratePerM3 => ({
    ...TARIFF,
    grade: 'A',
    ratePerM3,
  }));

  const result = await runImport('tariffs', rows, {skipInvalid: true});

  expect(result).toMatchObject({createdCount: 0, skippedCount: 2});
});
