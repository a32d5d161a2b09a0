import {convertCellToText} from '../cells/text.js';
import {createFileError} from '../errors.js';
import {matchHeaders} from '../headers.js';

export const MAX_HEADER_ROW_NUMBER = 50;

function isEmptyCell(cell) {
  return convertCellToText(cell) === '';
}

export function isEmptyRecord(record) {
  return record.every(isEmptyCell);
}

/** Orders header candidates from best to worst. */
export function compareHeaders(left, right) {
  return (
    left.missingColumns.length - right.missingColumns.length ||
    right.indexesByColumn.size - left.indexesByColumn.size
  );
}

/**
 * Returns the record that best matches the import's columns, as
 * `{rowIndex, record, indexesByColumn, missingColumns}`, or undefined for an
 * empty table.
 */
export function findHeader(records, {definition, columnMap}) {
  const expectedColumns = [
    ...new Set([...definition.requiredColumns, ...Object.keys(columnMap)]),
  ];
  const candidates = records
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((record, rowIndex) => {
      const indexesByColumn = matchHeaders(definition, record, columnMap);
      const missingColumns = expectedColumns.filter(
        column => !indexesByColumn.has(column),
      );
      return {rowIndex, record, indexesByColumn, missingColumns};
    })
    .filter(({record}) => !isEmptyRecord(record));
  return candidates.sort(compareHeaders)[0];
}

export function assertValidHeader(header, {columnMap}) {
  if (!header) {
    throw createFileError('The file is empty');
  }
  if (header.missingColumns.length > 0) {
    const names = header.missingColumns.map(column =>
      columnMap[column] ? `"${columnMap[column]}"` : column,
    );
    throw createFileError(
      `Missing columns: ${names.join(', ')}. Add them to the header row, or map a header with --column-map ${header.missingColumns[0]}="Header"`,
    );
  }
  for (const [column, indexes] of header.indexesByColumn) {
    if (indexes.length > 1) {
      throw createFileError(
        `Row ${header.rowIndex + 1}: columns ${indexes.map(index => index + 1).join(' and ')} both name ${column}; remove or rename one`,
      );
    }
  }
}

function isRepeatedHeader(record, header) {
  return header.record.every((cell, index) => cell === record[index]);
}

/** Returns the SourceRow of a record, or undefined if it is not a data row. */
export function convertRecord(record, rowIndex, header) {
  if (
    rowIndex <= header.rowIndex ||
    isEmptyRecord(record) ||
    isRepeatedHeader(record, header)
  ) {
    return undefined;
  }
  const cells = {};
  for (const [column, [index]] of header.indexesByColumn) {
    cells[column] = record[index];
  }
  return {rowNumber: rowIndex + 1, cells};
}

export function listIgnoredHeaders({record, indexesByColumn}) {
  const usedIndexes = [...indexesByColumn.values()].flat();
  return record
    .filter((cell, index) => !usedIndexes.includes(index) && !isEmptyCell(cell))
    .map(convertCellToText);
}
