import {normalizeDigits} from '@trapline/domain';
import {CellError} from '../errors.js';
import {convertCellToText} from './text.js';

const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_NUMBER =
  /^[+-]?[1-9]\d{0,2}(?<separator>[.,'’ ٬])\d{3}(\k<separator>\d{3})*((?!\k<separator>)[.,]\d+)?$/;
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
// Digits beyond a spreadsheet's precision are binary rounding error.
const SIGNIFICANT_DIGIT_COUNT = 15;
// The largest value of a numeric(12, 2) column.
const MAX_MONEY = 9999999999.99;

// Replaces other digit scripts, the Arabic decimal separator and U+2212 minus.
function convertCellToAscii(cell) {
  return normalizeDigits(convertCellToText(cell))
    .replace(/[０-９．]/g, character => character.normalize('NFKC'))
    .replace('٫', '.')
    .replace('−', '-');
}

function parseDecimal(text) {
  if (!DECIMAL_NUMBER.test(text)) {
    throw new CellError('Expected a number with no unit');
  }
  return Number(text.replace(',', '.'));
}

/** Parses a number that may have thousands separators or a decimal comma. */
function parseQuantity(cell) {
  if (typeof cell === 'number') {
    return Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  }
  const text = convertCellToAscii(cell);
  if (AMBIGUOUS_NUMBER.test(text)) {
    throw new CellError(
      `The separator is ambiguous; write ${text.replace(/[.,]/, '')} or ${parseDecimal(text)}`,
    );
  }
  const separator = GROUPED_NUMBER.exec(text)?.groups.separator;
  return parseDecimal(separator ? text.replaceAll(separator, '') : text);
}

export function parsePositiveInteger(cell, max) {
  const number = parseQuantity(cell);
  if (!Number.isInteger(number) || number < 1 || number > max) {
    throw new CellError(`Expected an integer from 1 to ${max}`);
  }
  return number;
}

/** Returns a decimal string with two places. It refuses to round. */
export function parseMoney(cell) {
  const number = parseQuantity(cell);
  const money = number.toFixed(2);
  if (Number(money) !== number || number < 0 || number > MAX_MONEY) {
    throw new CellError(
      `Expected an amount from 0 to ${MAX_MONEY} with at most 2 decimal places`,
    );
  }
  return money;
}

/** Parses decimal degrees. `41,924` is unambiguous, as degrees are below 1000. */
export function parseDegrees(cell, max) {
  const degrees =
    typeof cell === 'number'
      ? cell
      : parseDecimal(convertCellToAscii(cell).replace(/°$/, ''));
  if (Math.abs(degrees) > max) {
    throw new CellError(
      `Expected WGS 84 decimal degrees from -${max} to ${max}`,
    );
  }
  return degrees;
}
