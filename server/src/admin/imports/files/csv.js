// Node's own TextDecoder reads windows-1252 as Latin-1 in Node 20.20.
import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {CsvError, parse} from 'csv-parse/sync';
import {createFileError} from '../errors.js';
import {assertRowCount} from '../limits.js';
import {
  assertValidHeader,
  compareHeaders,
  convertRecord,
  findHeader,
  isEmptyRecord,
  MAX_HEADER_ROW_NUMBER,
} from './table.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 65536;
const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};
const NON_EMPTY_LINE = /[^\s,;].*/g;
// With relax_quotes, a cell that opens a quote and does not close it keeps the
// quote and absorbs the lines up to the next one.
const UNCLOSED_QUOTE = /^"[^"]*[\r\n]/;

function decodeText(content, encoding) {
  try {
    return new TextDecoder(encoding, {fatal: true}).decode(content);
  } catch (error) {
    const cause =
      error instanceof RangeError
        ? `Encoding "${encoding}" is unknown`
        : `The file is not valid ${encoding}`;
    throw createFileError(
      `${cause}. Pass the file's encoding with --encoding, such as windows-1252 or utf-16`,
    );
  }
}

/** Returns the best header under any delimiter, with its `delimiter` and `lineNumber`. */
function findDelimitedHeader(text, options) {
  const headers = DELIMITERS.flatMap(delimiter => {
    const entries = parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      ...PARSER_OPTIONS,
      delimiter,
      info: true,
      skip_records_with_error: true,
      to: MAX_HEADER_ROW_NUMBER,
    });
    const records = entries.map(({record}) => record);
    const header = findHeader(records, options);
    if (!header) {
      return [];
    }
    const titleLineCount = entries[header.rowIndex - 1]?.info.lines ?? 0;
    return [{...header, delimiter, lineNumber: titleLineCount + 1}];
  });
  return headers.sort(compareHeaders)[0];
}

// The parser's own message quotes the cell, which may be a password.
function createQuoteError(rowNumber) {
  return createFileError(
    `Row ${rowNumber}: a cell starts with a quote and does not end with one. Enclose the cell in quotes and double each quote inside it`,
  );
}

/** Returns the rows, with a layoutError on each whose cells may have shifted. */
function markShiftedRows(entries, header) {
  const headerLength = header.record.length;
  // Some programs end every row with a delimiter. An extra cell in only some
  // rows comes from an unquoted delimiter, even when that cell is empty.
  const allowsLongRows = entries.every(
    ({cellCount}) => cellCount > headerLength,
  );
  // Spreadsheets omit trailing empty cells, but a shifted password would be
  // quoted in the error of another column.
  const allowsShortRows = !header.indexesByColumn.has('password');

  return entries.map(({row, cellCount, hasExtraValue}) => {
    const isShifted =
      hasExtraValue ||
      (cellCount > headerLength && !allowsLongRows) ||
      (cellCount < headerLength && !allowsShortRows);
    return isShifted
      ? {
          ...row,
          layoutError: `The row has ${cellCount} cells and the header has ${headerLength}; check its delimiters and quotes`,
        }
      : row;
  });
}

export function readTable(content, options) {
  const text = decodeText(content, getBOMEncoding(content) ?? options.encoding);
  const header = findDelimitedHeader(text, options);
  assertValidHeader(header, options);

  // Counting lines refuses an oversized file without parsing it.
  assertRowCount(text.match(NON_EMPTY_LINE).length - header.lineNumber);

  const entries = [];
  function collectRow(record, {records: recordCount}) {
    const rowNumber = header.rowIndex + recordCount;
    if (record.some(cell => UNCLOSED_QUOTE.test(cell))) {
      throw createQuoteError(rowNumber);
    }
    const row = convertRecord(record, rowNumber - 1, header);
    if (row) {
      const hasExtraValue = !isEmptyRecord(record.slice(header.record.length));
      entries.push({row, cellCount: record.length, hasExtraValue});
    }
  }

  try {
    parse(text, {
      ...PARSER_OPTIONS,
      delimiter: header.delimiter,
      from_line: header.lineNumber,
      on_record: collectRow,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? createQuoteError(header.rowIndex + error.records + 1)
      : error;
  }
  return {header, rows: markShiftedRows(entries, header)};
}
