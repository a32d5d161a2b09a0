import {randomUUID} from 'node:crypto';
import {indexBy} from './collections.js';
import {isSameValue} from './columnTypes.js';
import {catchCellError, createRowMessage} from './errors.js';
import {
  createLeadingZeroCheck,
  getRecordKey,
  hasLostLeadingZeros,
} from './keys.js';

/**
 * What one row does to one record. `stored` and `values` have the import's
 * columns and `id`.
 *
 * @typedef {object} Change
 * @property {object} row
 * @property {object} [stored] Undefined for a new record.
 * @property {object} values The record after the import.
 * @property {string[]} changedColumns
 * @property {object[]} warnings
 * @property {object} [fields] The table's fields, once the change is validated.
 */

/** Returns why `value` must not replace `storedValue`, or undefined if it may. */
function findRetentionReason(
  {columns, recordName},
  column,
  value,
  storedValue,
) {
  if (column === 'active' && value && storedValue === false) {
    return `The ${recordName} stays deactivated; use the "${recordName} reactivate" command`;
  }
  const type = columns[column];
  if (type.keepsLeadingZeros && hasLostLeadingZeros(type, value, storedValue)) {
    return `The stored "${storedValue}" differs only by leading zeros and is kept; format the column as text`;
  }
  return undefined;
}

function createChange(definition, row, stored, context) {
  const warnings = [];
  const addWarning = (column, message) =>
    warnings.push(createRowMessage(row, column, message));
  const importedValues =
    definition.resolveValues?.(
      {values: row.values, stored, addWarning},
      context,
    ) ?? row.values;

  const values = stored
    ? {...stored}
    : {id: randomUUID(), ...definition.defaultValues};
  const changedColumns = [];
  for (const [column, value] of Object.entries(importedValues)) {
    const retentionReason = findRetentionReason(
      definition,
      column,
      value,
      stored?.[column],
    );
    if (retentionReason) {
      addWarning(column, retentionReason);
    } else if (
      !isSameValue(definition.columns[column], value, stored?.[column])
    ) {
      values[column] = value;
      changedColumns.push(column);
    }
  }
  return {row, stored, values, changedColumns, warnings};
}

/** Validates each change against the records as all `changes` leave them. */
function validateChanges(definition, changes, {storedByKey, context}) {
  const recordsByKey = new Map(storedByKey);
  for (const {row, values} of changes) {
    recordsByKey.set(row.key, values);
  }
  const fullContext = {
    ...context,
    ...definition.indexRecords?.([...recordsByKey.values()]),
  };

  const errors = [];
  const validChanges = [];
  for (const change of changes) {
    catchCellError(
      () => {
        if (change.changedColumns.length > 0) {
          change.fields = definition.buildFields(change, fullContext);
        }
        validChanges.push(change);
      },
      ({column, message}) =>
        errors.push(createRowMessage(change.row, column, message)),
    );
  }
  return {changes: validChanges, errors};
}

/**
 * Compares parsed rows with the stored records in `context`.
 *
 * @returns {{changes: Change[], errors: object[]}}
 */
export function planChanges(definition, rows, {context, skipInvalid}) {
  const storedByKey = indexBy(context.storedRecords, record =>
    getRecordKey(definition, record),
  );
  const assertDistinctKey = createLeadingZeroCheck(
    definition,
    rows,
    storedByKey,
  );

  let errors = [];
  let changes = [];
  for (const row of rows) {
    catchCellError(
      () => {
        assertDistinctKey(row);
        changes.push(
          createChange(definition, row, storedByKey.get(row.key), context),
        );
      },
      ({column, message}) =>
        errors.push(createRowMessage(row, column, message)),
    );
  }

  // Skipping a row can invalidate another, such as the assistant of a skipped
  // driver, so validation repeats until the remaining rows are consistent.
  let validation;
  do {
    validation = validateChanges(definition, changes, {storedByKey, context});
    changes = validation.changes;
    errors = errors.concat(validation.errors);
  } while (skipInvalid && validation.errors.length > 0);
  return {changes, errors};
}
