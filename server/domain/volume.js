import {MAX_VOLUME_L} from './limits.js';
import {normalizeDigits} from './text.js';

const MAX_TRAP_FILL_PERCENT = 120;

// U+066B and U+066C are the Arabic decimal and thousands separators.
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,\s\u066c]\d{3})+([.,\u066b]\d*)?$/;
const DECIMAL_SEPARATOR = /[,\u066b]/;
const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

/** Volumes are compared and added as integer tenths to avoid rounding error. */
export function convertToTenths(litres) {
  return Math.round(litres * 10);
}

export function sumLitres(volumes) {
  return volumes.reduce((sum, litres) => sum + convertToTenths(litres), 0) / 10;
}

export function hasValidPrecision(litres) {
  return convertToTenths(litres) / 10 === litres;
}

export function exceedsVolume(volumeL, limitL) {
  return convertToTenths(volumeL) > convertToTenths(limitL);
}

/** Returns the largest volume that can be recorded for a trap of `capacityL`. */
export function getMaxTrapVolume(capacityL) {
  return (
    Math.floor((convertToTenths(capacityL) * MAX_TRAP_FILL_PERCENT) / 100) / 10
  );
}

/**
 * Parses a typed volume. `1,200` and `1.200` are refused because they mean 1200
 * in some locales and 1.2 in others.
 *
 * @param {string} text
 * @returns {{litres: number} | {error: 'required' | 'thousands_separator' | 'not_a_number' | 'too_many_decimals' | 'not_positive' | 'too_large'}}
 */
export function parseLitres(text) {
  const input = normalizeDigits(text).trim();
  if (input === '') {
    return {error: 'required'};
  }
  if (GROUPED_NUMBER.test(input)) {
    return {error: 'thousands_separator'};
  }
  const decimalText = input.replace(DECIMAL_SEPARATOR, '.');
  if (!DECIMAL_NUMBER.test(decimalText)) {
    return {error: 'not_a_number'};
  }

  const litres = Number(decimalText);
  if (litres === 0) {
    return {error: 'not_positive'};
  }
  if (litres > MAX_VOLUME_L) {
    return {error: 'too_large'};
  }
  return hasValidPrecision(litres) ? {litres} : {error: 'too_many_decimals'};
}
