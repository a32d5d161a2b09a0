import {inferDateOrder} from './cells/dates.js';
import {convertCellToText} from './cells/text.js';
import {groupBy} from './collections.js';
import {isSameValue} from './columnTypes.js';
import {catchCellError, CellError, createRowMessage} from './errors.js';
import {getRecordKey} from './keys.js';

/** Returns undefined to keep the stored value, and null to clear it. */
function parseCell(cell, {type, isRequired}, options) {
  if (convertCellToText(cell) === '') {
    if (isRequired) {
      throw new CellError('A value is required');
    }
    return cell === undefined || type.ignoresEmpty ? undefined : null;
  }
  if (cell instanceof Date && !type.isDate) {
    throw new CellError(
      'The cell is formatted as a date; change its format and enter it again',
    );
  }
  return type.parse(cell, options);
}

function parseRow(sourceRow, columns, options) {
  const values = {};
  const errors = [];
  for (const column of columns) {
    const value = catchCellError(
      () => parseCell(sourceRow.cells[column.name], column, options),
      ({message}) =>
        errors.push(createRowMessage(sourceRow, column.name, message)),
    );
    if (value !== undefined) {
      values[column.name] = value;
    }
  }
  // The cells of a shifted row may hold a password, so their errors are omitted.
  const {layoutError} = sourceRow;
  return {
    values,
    errors: layoutError
      ? [createRowMessage(sourceRow, null, layoutError)]
      : errors,
  };
}

/** Returns an error for each of `rows`, which share a key, if any two differ. */
function findDisagreements(rows, columns) {
  const [firstRow] = rows;
  for (const {name, type} of columns) {
    const differsFromFirst = row =>
      !isSameValue(type, row.values[name], firstRow.values[name]);
    const differingRow = rows.find(differsFromFirst);
    if (differingRow) {
      return rows.map(row => {
        const {rowNumber} = differsFromFirst(row) ? firstRow : differingRow;
        return createRowMessage(
          row,
          name,
          `Row ${rowNumber} has the same key and a different ${name}`,
        );
      });
    }
  }
  return [];
}

/** Returns an error for each of `rows`, whose key is also that of an invalid row. */
function createSharedKeyErrors(rows, invalidRowNumber, {keyColumns}) {
  return rows.map(row =>
    createRowMessage(
      row,
      keyColumns[0],
      `Row ${invalidRowNumber} has the same key and is invalid`,
    ),
  );
}

/**
 * Parses the cells of `sourceRows` and merges repeated rows.
 *
 * @returns {{rows: object[], errors: object[]}} `rows` has one valid row per
 * key, as `{rowNumber, cells, values, key}`.
 */
export function parseRows(definition, sourceRows, options) {
  const columns = Object.entries(definition.columns).map(([name, type]) => ({
    name,
    type,
    isRequired: definition.requiredColumns.includes(name),
  }));
  const dateCells = columns
    .filter(({type}) => type.isDate)
    .flatMap(({name}) => sourceRows.map(({cells}) => cells[name]));
  const cellOptions = {
    ...options,
    dateOrder: options.dateOrder ?? inferDateOrder(dateCells),
  };

  const validRows = [];
  const errorLists = [];
  const invalidRowNumberByKey = new Map();
  for (const sourceRow of sourceRows) {
    const {rowNumber, cells} = sourceRow;
    const {values, errors} = parseRow(sourceRow, columns, cellOptions);
    const key = getRecordKey(definition, values);
    if (errors.length > 0) {
      errorLists.push(errors);
      invalidRowNumberByKey.set(key, rowNumber);
    } else {
      validRows.push({
        rowNumber,
        cells,
        values: definition.normalizeValues?.(values) ?? values,
        key,
      });
    }
  }

  const rows = [];
  for (const [key, repeatedRows] of groupBy(validRows, row => row.key)) {
    const invalidRowNumber = invalidRowNumberByKey.get(key);
    const errors = invalidRowNumber
      ? createSharedKeyErrors(repeatedRows, invalidRowNumber, definition)
      : findDisagreements(repeatedRows, columns);
    if (errors.length > 0) {
      errorLists.push(errors);
    } else {
      rows.push(repeatedRows[0]);
    }
  }
  return {rows, errors: errorLists.flat()};
}
