import {convertToTenths} from '@trapline/domain';

const TENTHS_PER_M3 = 10000n;

function formatDecimal(scaledInteger, scale) {
  const digits = String(scaledInteger).padStart(scale + 1, '0');
  return `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

/**
 * Calculates measuredL / 1000 × ratePerM3 in integers, rounded half up to two
 * decimals.
 *
 * @param {number} measuredL
 * @param {string} ratePerM3 A decimal with two places.
 * @returns {{volumeM3: string, amount: string}}
 */
export function calculateAmount(measuredL, ratePerM3) {
  const tenths = BigInt(convertToTenths(measuredL));
  const rateCents = BigInt(ratePerM3.replace('.', ''));
  const amountCents = (tenths * rateCents + TENTHS_PER_M3 / 2n) / TENTHS_PER_M3;
  return {
    volumeM3: formatDecimal(tenths, 4),
    amount: formatDecimal(amountCents, 2),
  };
}
