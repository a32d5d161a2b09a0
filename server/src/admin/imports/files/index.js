import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {createFileError} from '../errors.js';
import {MAX_CSV_SIZE_MB, MAX_XLSX_SIZE_MB} from '../limits.js';
import {IMPORT_DEFINITIONS} from '../resources/index.js';
import {listIgnoredHeaders} from './table.js';

const BYTES_PER_MB = 1024 * 1024;
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];

function getFileFormat(filePath) {
  const extension = path.extname(filePath).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw createFileError(
      `The ${extension} format is not supported; save the file as .xlsx or CSV`,
    );
  }
  // Each reader's library is slow to load, so only the one in use is imported.
  return extension === '.xlsx'
    ? {loadReader: () => import('./xlsx.js'), maxSizeMb: MAX_XLSX_SIZE_MB}
    : {loadReader: () => import('./csv.js'), maxSizeMb: MAX_CSV_SIZE_MB};
}

function assertKnownColumns(definition, columnMap) {
  const columns = Object.keys(definition.columns);
  const unknownColumn = Object.keys(columnMap).find(
    column => !columns.includes(column),
  );
  if (unknownColumn !== undefined) {
    throw createFileError(
      `--column-map names column "${unknownColumn}"; expected one of: ${columns.join(', ')}`,
    );
  }
}

/**
 * Reads the data rows of a CSV or .xlsx file. Rows are numbered as a
 * spreadsheet shows them.
 *
 * @returns {Promise<{rows: import('../service.js').SourceRow[], ignoredHeaders: string[]}>}
 */
export async function readImportFile(
  filePath,
  {resource, columnMap = {}, encoding = 'utf-8', sheet},
) {
  const definition = IMPORT_DEFINITIONS[resource];
  assertKnownColumns(definition, columnMap);
  const {loadReader, maxSizeMb} = getFileFormat(filePath);
  const {size} = await stat(filePath);
  if (size > maxSizeMb * BYTES_PER_MB) {
    throw createFileError(
      `The file has ${Math.ceil(size / BYTES_PER_MB)} MB and the limit is ${maxSizeMb} MB; split it into smaller files`,
    );
  }

  const {readTable} = await loadReader();
  const {header, rows} = readTable(await readFile(filePath), {
    definition,
    columnMap,
    encoding,
    sheet,
  });
  return {rows, ignoredHeaders: listIgnoredHeaders(header)};
}
