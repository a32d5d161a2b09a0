import {read, utils} from '@e965/xlsx';
import {createFileError} from '../errors.js';
import {
  assertValidHeader,
  compareHeaders,
  convertRecord,
  findHeader,
} from './table.js';

const READ_OPTIONS = {
  dense: true,
  cellDates: true,
  cellFormula: false,
  cellHTML: false,
  cellText: false,
};

function createWorkbookError(cause) {
  return createFileError(`The file is not a readable .xlsx workbook: ${cause}`);
}

function readWorkbook(content) {
  try {
    return read(content, READ_OPTIONS);
  } catch (error) {
    throw createWorkbookError(error.message);
  }
}

/** An error cell becomes text such as `#N/A`, which the cell parsers refuse. */
function getCellValue(cell) {
  return cell?.t === 'e'
    ? utils.format_cell(cell) || '#ERROR!'
    : (cell?.v ?? null);
}

/** Returns rows of equal length, with null for each empty cell. */
function readRecords(worksheet) {
  const rows = Array.from(worksheet['!data'] ?? [], row => row ?? []);
  const length = rows.reduce((max, row) => Math.max(max, row.length), 0);
  return rows.map(row =>
    Array.from({length}, (_, index) => getCellValue(row[index])),
  );
}

function readSheets(content) {
  const workbook = readWorkbook(content);
  // The library also reads text files, and guesses the types of their cells.
  if (workbook.bookType !== 'xlsx') {
    throw createWorkbookError('its content has another format');
  }
  return workbook.SheetNames.map(sheet => {
    if (!workbook.Sheets[sheet]) {
      throw createWorkbookError(`sheet "${sheet}" is corrupt`);
    }
    return {sheet, data: readRecords(workbook.Sheets[sheet])};
  });
}

function formatSheetNames(sheets) {
  return sheets.map(({sheet}) => `"${sheet}"`).join(', ');
}

function filterSheets(sheets, sheetName) {
  if (sheetName === undefined) {
    return sheets;
  }
  const namedSheets = sheets.filter(({sheet}) => sheet === sheetName);
  if (namedSheets.length === 0) {
    throw createFileError(
      `Sheet "${sheetName}" does not exist; the workbook has ${formatSheetNames(sheets)}`,
    );
  }
  return namedSheets;
}

/** Reads `options.sheet`, or else the one sheet that has the import's columns. */
export function readTable(content, options) {
  const sheets = filterSheets(readSheets(content), options.sheet)
    .map(sheet => ({...sheet, header: findHeader(sheet.data, options)}))
    .filter(sheet => sheet.header)
    .sort((left, right) => compareHeaders(left.header, right.header));
  const completeSheets = sheets.filter(
    sheet => sheet.header.missingColumns.length === 0,
  );
  if (completeSheets.length > 1) {
    throw createFileError(
      `Sheets ${formatSheetNames(completeSheets)} all have the import's columns; choose one with --sheet`,
    );
  }
  assertValidHeader(sheets[0]?.header, options);

  const [{header, data}] = sheets;
  const rows = data.flatMap(
    (record, rowIndex) => convertRecord(record, rowIndex, header) ?? [],
  );
  return {header, rows};
}
