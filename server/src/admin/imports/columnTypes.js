import {normalizeIdentifier, normalizeUsername} from '@trapline/domain';
import {
  parseCalendarDate,
  parsePastTimestamp,
  parseTimestamp,
} from './cells/dates.js';
import {
  parseDegrees,
  parseMoney,
  parsePositiveInteger,
} from './cells/numbers.js';
import {
  foldCase,
  LABEL_SEPARATOR,
  parseBoolean,
  parseCode,
  parseCurrency,
  parseEnum,
  parseIdentifier,
  parseLabel,
  parseLabelList,
  parsePassword,
  parseText,
} from './cells/text.js';

/**
 * @typedef {object} ColumnType
 * @property {(cell: unknown, options: object) => unknown} parse Converts a
 * non-empty cell to its value, or throws CellError.
 * @property {(value: any) => unknown} [getKey] Values with one key are equal.
 * @property {boolean} [isDate]
 * @property {boolean} [ignoresEmpty] An empty cell keeps the stored value
 * instead of clearing it.
 * @property {boolean} [keepsLeadingZeros] A cell that is the stored value without
 * its leading zeros keeps the stored value.
 */

const MAX_ADDRESS_LENGTH = 500;

export const TEXT = {parse: cell => parseText(cell)};
export const CASELESS_TEXT = {...TEXT, getKey: foldCase};
export const ADDRESS = {parse: cell => parseText(cell, MAX_ADDRESS_LENGTH)};
export const CODE = {parse: parseCode, keepsLeadingZeros: true};
export const CASELESS_CODE = {parse: parseCode, getKey: foldCase};
export const IDENTIFIER = {parse: parseIdentifier, getKey: normalizeIdentifier};
export const TAG_ID = {...IDENTIFIER, keepsLeadingZeros: true};
export const USERNAME = {parse: cell => normalizeUsername(parseCode(cell))};
export const PASSWORD = {parse: parsePassword, ignoresEmpty: true};
export const LABEL = {parse: parseLabel, getKey: foldCase};
export const LABEL_LIST = {
  parse: parseLabelList,
  getKey: labels => labels.map(foldCase).sort().join(LABEL_SEPARATOR),
};
export const BOOLEAN = {parse: parseBoolean, ignoresEmpty: true};
export const CURRENCY = {parse: parseCurrency};
export const MONEY = {parse: parseMoney};
export const LATITUDE = {parse: cell => parseDegrees(cell, 90)};
export const LONGITUDE = {parse: cell => parseDegrees(cell, 180)};
export const CALENDAR_DATE = {parse: parseCalendarDate, isDate: true};
export const TIMESTAMP = {
  parse: parseTimestamp,
  getKey: date => date.getTime(),
  isDate: true,
};
export const PAST_TIMESTAMP = {
  ...TIMESTAMP,
  parse: parsePastTimestamp,
  ignoresEmpty: true,
};

export function defineEnumType(members) {
  return {parse: cell => parseEnum(cell, members)};
}

export function definePositiveIntegerType(max) {
  return {parse: cell => parsePositiveInteger(cell, max)};
}

export function getValueKey(type, value = null) {
  return value !== null && type.getKey ? type.getKey(value) : value;
}

export function isSameValue(type, left, right) {
  return left === right || getValueKey(type, left) === getValueKey(type, right);
}
