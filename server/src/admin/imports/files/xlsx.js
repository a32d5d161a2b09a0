import readExcelFile from 'read-excel-file/node';
import {createFileError} from '../errors.js';
import {
  assertValidHeader,
  compareHeaders,
  convertRecord,
  findHeader,
} from './table.js';

async function readSheets(content) {
  try {
    return await readExcelFile(content);
  } catch (error) {
    throw createFileError(
      `The file is not a readable .xlsx workbook: ${error.message}`,
    );
  }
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
export async function readXlsx(content, options) {
  const sheets = filterSheets(await readSheets(content), options.sheet)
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
