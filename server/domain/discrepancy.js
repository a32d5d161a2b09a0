import {convertToTenths} from './volume.js';

export const MAX_DISCREPANCY_PERCENT = 10;

/**
 * Compares a measured volume with the declared one.
 *
 * @returns {{percent: number, isFlagged: boolean}} `percent` is relative to
 * `declaredL` and negative when `measuredL` is lower.
 */
export function calculateDiscrepancy({declaredL, measuredL}) {
  const declaredTenths = convertToTenths(declaredL);
  const differenceTenths = convertToTenths(measuredL) - declaredTenths;
  return {
    percent: (differenceTenths * 100) / declaredTenths,
    isFlagged:
      Math.abs(differenceTenths) * 100 >
      declaredTenths * MAX_DISCREPANCY_PERCENT,
  };
}
