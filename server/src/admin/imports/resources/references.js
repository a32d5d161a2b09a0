import {companies, entities} from '../../../db/schema/index.js';
import {foldCase} from '../cells/text.js';
import {indexBy} from '../collections.js';
import {CellError} from '../errors.js';
import {removeLeadingZeros} from '../keys.js';

/** Returns a function that gets a record by `field` or throws for `column`. */
function createLookup(records, {recordName, field, column}) {
  const recordsByKey = indexBy(records, record => foldCase(record[field]));
  const recordsByUnpaddedKey = indexBy(records, record =>
    removeLeadingZeros(record[field]),
  );

  return function getRecord(value) {
    const record = recordsByKey.get(foldCase(value));
    if (record) {
      return record;
    }
    const similar = recordsByUnpaddedKey.get(removeLeadingZeros(value));
    const hint = similar
      ? `; "${similar[field]}" differs only by leading zeros`
      : '';
    throw new CellError(`No ${recordName} has this ${field}${hint}`, column);
  };
}

export async function loadCompanyLookup(tx) {
  return createLookup(await tx.select().from(companies), {
    recordName: 'company',
    field: 'code',
    column: 'companyCode',
  });
}

export async function loadEntityLookup(tx) {
  const {id, licenceNo, active} = entities;
  return createLookup(await tx.select({id, licenceNo, active}).from(entities), {
    recordName: 'entity',
    field: 'licenceNo',
    column: 'licenceNo',
  });
}
