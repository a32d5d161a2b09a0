import {companies, entities} from '../../../db/schema/index.js';
import {foldCase} from '../cells/text.js';
import {indexBy} from '../collections.js';
import {CellError} from '../errors.js';
import {removeLeadingZeros} from '../keys.js';
import {matchAny} from '../queries.js';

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

function findEntityReferences(tx, condition) {
  const {id, licenceNo, active} = entities;
  return tx.select({id, licenceNo, active}).from(entities).where(condition);
}

/** Finds the entities that `rows` name. When a licenceNo has no exact match it returns all, for the lookup's looser comparisons. */
export async function findNamedEntities(tx, rows) {
  const licenceNos = [...new Set(rows.map(({values}) => values.licenceNo))];
  const matches = await findEntityReferences(
    tx,
    matchAny(entities.licenceNo, licenceNos),
  );
  return matches.length === licenceNos.length
    ? matches
    : findEntityReferences(tx);
}

export function createEntityLookup(records) {
  return createLookup(records, {
    recordName: 'entity',
    field: 'licenceNo',
    column: 'licenceNo',
  });
}
