import {calculateDiscrepancy} from '@trapline/domain';
import {i18n} from '../../languages/i18n';

/** For example "16.7% below declared". Rounding up keeps a flagged 10.01% from reading as 10%. */
export function describeDiscrepancy(volumes) {
  const {percent} = calculateDiscrepancy(volumes);
  // toFixed removes floating-point error that Math.ceil would round up.
  const roundedPercent =
    Math.ceil(Number((Math.abs(percent) * 10).toFixed(6))) / 10;
  return percent < 0
    ? i18n.t('review.belowDeclared', {percent: roundedPercent})
    : i18n.t('review.aboveDeclared', {percent: roundedPercent});
}
