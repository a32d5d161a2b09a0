import {MAX_NAME_LENGTH, normalizeIdentifier} from '@trapline/domain';
import {isValidPassword, PASSWORD_REQUIREMENT} from '../../passwordPolicy.js';
import {unescapeSpreadsheetText} from '../../spreadsheetText.js';
import {CellError} from '../errors.js';

export const LABEL_SEPARATOR = '|';

// NUL padding, zero-width spaces, direction marks and byte order marks.
const INVISIBLE_CHARACTERS = /[\0\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
// Line breaks, tabs and no-break spaces.
const OTHER_WHITE_SPACE = /[^\S ]+/g;
const PRINTABLE_ASCII = /^[ -~]*$/;
const REPEATED_SPACES = / {2,}/g;
const CONTROL_CHARACTER = /\p{Cc}/u;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|[A-Z/0]+!|#{3,})$/;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
// A spreadsheet keeps 15 significant digits of a numeric cell.
const MAX_EXACT_NUMBER = 1e15;

const TRUE_WORDS = 'yes y true t 1 active sí si oui ja sim نعم'.split(' ');
const FALSE_WORDS = 'no n false f 0 inactive non nein não لا'.split(' ');
// Excel saves a boolean cell in the language of its interface.
const EXCEL_TRUE_WORDS = ['verdadero', 'verdadeiro', 'vero', 'vrai', 'wahr'];
const EXCEL_FALSE_WORDS = ['falso', 'faux', 'falsch'];

/** Returns a cell as one line of NFC text without padding. */
export function convertCellToText(cell) {
  const text = String(cell ?? '');
  if (PRINTABLE_ASCII.test(text)) {
    return text.trim();
  }
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(OTHER_WHITE_SPACE, ' ')
    .trim()
    .normalize('NFC');
}

export function collapseSpaces(text) {
  return text.replace(REPEATED_SPACES, ' ');
}

/** Returns a comparison key that ignores case and repeated spaces. */
export function foldCase(text) {
  return collapseSpaces(text).toUpperCase();
}

export function parseText(cell, maxLength = MAX_NAME_LENGTH) {
  const text = unescapeSpreadsheetText(convertCellToText(cell));
  if (text.length > maxLength) {
    throw new CellError(
      `Expected at most ${maxLength} characters; found ${text.length}`,
    );
  }
  if (CONTROL_CHARACTER.test(text)) {
    throw new CellError('The text contains a control character');
  }
  if (SPREADSHEET_ERROR.test(text)) {
    throw new CellError('The cell holds a spreadsheet error');
  }
  return text;
}

/** Parses text that may consist of digits, such as a licence or phone number. */
export function parseCode(cell) {
  const code = parseText(cell);
  const isRounded =
    typeof cell === 'number'
      ? cell >= MAX_EXACT_NUMBER
      : ROUNDED_NUMBER.test(code);
  if (isRounded) {
    throw new CellError(
      'The value was rounded as a number; format the column as text and enter it again',
    );
  }
  return code;
}

/** Parses a plate or tag id. */
export function parseIdentifier(cell) {
  const identifier = parseCode(cell);
  if (normalizeIdentifier(identifier) === '') {
    throw new CellError('Expected at least one letter or digit');
  }
  return identifier;
}

export function parseLabel(cell) {
  const label = parseText(cell);
  if (label.includes(LABEL_SEPARATOR)) {
    throw new CellError(
      `A label cannot contain "${LABEL_SEPARATOR}", which separates trapLabels`,
    );
  }
  return label;
}

export function parseLabelList(cell) {
  const labels = parseText(cell, Infinity)
    .split(LABEL_SEPARATOR)
    .map(label => label.trim())
    .filter(label => label !== '');
  if (labels.length === 0) {
    throw new CellError(`Expected labels joined by "${LABEL_SEPARATOR}"`);
  }
  return [...new Map(labels.map(label => [foldCase(label), label])).values()];
}

export function parseEnum(cell, members) {
  const text = foldCase(convertCellToText(cell));
  const member = members.find(candidate => foldCase(candidate) === text);
  if (member === undefined) {
    throw new CellError(`Expected one of: ${members.join(', ')}`);
  }
  return member;
}

export function parseBoolean(cell) {
  const word = convertCellToText(cell).toLowerCase();
  if (TRUE_WORDS.includes(word) || EXCEL_TRUE_WORDS.includes(word)) {
    return true;
  }
  if (FALSE_WORDS.includes(word) || EXCEL_FALSE_WORDS.includes(word)) {
    return false;
  }
  throw new CellError('Expected yes or no');
}

export function parseCurrency(cell) {
  const currency = convertCellToText(cell).toUpperCase();
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw new CellError('Expected an ISO 4217 currency code, such as EUR');
  }
  return currency;
}

export function parsePassword(cell) {
  const password = String(cell);
  if (!isValidPassword(password)) {
    throw new CellError(PASSWORD_REQUIREMENT);
  }
  return password;
}
