// Node's own TextDecoder reads windows-1252 as Latin-1 in Node 20 and 22.
import {TextDecoder} from '@exodus/bytes/encoding.js';
import {CsvError, parse} from 'csv-parse/sync';
import {createFileError} from '../errors.js';
import {assertRowCount} from '../limits.js';
import {
  assertValidHeader,
  compareHeaders,
  convertRecord,
  findHeader,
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

/** Returns the best header under any delimiter, with that `delimiter`. */
function findDelimitedHeader(text, options) {
  const headers = DELIMITERS.flatMap(delimiter => {
    const records = parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      ...PARSER_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      to: MAX_HEADER_ROW_NUMBER,
    });
    const header = findHeader(records, options);
    return header ? [{...header, delimiter}] : [];
  });
  return headers.sort(compareHeaders)[0];
}

// The parser's own message quotes the cell, which may be a password.
function createQuoteError(rowNumber) {
  return createFileError(
    `Row ${rowNumber}: a cell starts with a quote and does not end with one. Enclose the cell in quotes and double each quote inside it`,
  );
}

export function readCsv(content, options) {
  const text = decodeText(content, options.encoding);
  const header = findDelimitedHeader(text, options);
  assertValidHeader(header, options);

  const rows = [];
  function collectRow(record, {records: rowNumber}) {
    if (record.some(cell => UNCLOSED_QUOTE.test(cell))) {
      throw createQuoteError(rowNumber);
    }
    const row = convertRecord(record, rowNumber - 1, header);
    if (row) {
      rows.push(row);
      assertRowCount(rows.length);
    }
  }

  try {
    const {delimiter} = header;
    parse(text, {...PARSER_OPTIONS, delimiter, on_record: collectRow});
  } catch (error) {
    throw error instanceof CsvError
      ? createQuoteError(error.records + 1)
      : error;
  }
  return {header, rows};
}
