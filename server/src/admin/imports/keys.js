import {indexBy} from './collections.js';
import {getValueKey, isSameValue} from './columnTypes.js';
import {CellError} from './errors.js';

const LEADING_ZEROS = /^0+(?=\d+$)/gm;

/** Returns the key of a row's values or a stored record, one line per column. */
export function getRecordKey({keyColumns, columns}, values) {
  return keyColumns
    .map(column => getValueKey(columns[column], values[column]))
    .join('\n');
}

export function removeLeadingZeros(key) {
  return key.replace(LEADING_ZEROS, '');
}

export function hasLostLeadingZeros(type, value, storedValue) {
  const key = getValueKey(type, value);
  const storedKey = getValueKey(type, storedValue);
  return (
    storedKey !== null &&
    key !== storedKey &&
    key === removeLeadingZeros(storedKey)
  );
}

// A spreadsheet turns the key 0412 into 412, which would duplicate the record.
// Both keys are accepted when the import lists both.
export function createLeadingZeroCheck(definition, rows, storedByKey) {
  const importedKeys = new Set(rows.map(row => row.key));
  const omittedKeys = indexBy(
    [...storedByKey.keys()].filter(key => !importedKeys.has(key)),
    removeLeadingZeros,
  );

  return function assertDistinctKey({key, values}) {
    const similarKey = omittedKeys.get(removeLeadingZeros(key));
    if (similarKey !== undefined && !storedByKey.has(key)) {
      const similar = storedByKey.get(similarKey);
      const column = definition.keyColumns.find(
        name =>
          !isSameValue(definition.columns[name], values[name], similar[name]),
      );
      throw new CellError(
        `The stored ${column} "${similar[column]}" differs only by leading zeros; format the column as text, or list both rows if they are different records`,
        column,
      );
    }
  };
}
