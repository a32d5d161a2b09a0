import {describeDiscrepancy} from './discrepancy';

test.each([
  [1000, '16.7% below declared'],
  [1079.9, '10.1% below declared'],
  [1320.1, '10.1% above declared'],
  [1500, '25% above declared'],
])('describes %d L against 1,200 L as "%s"', (measuredL, expected) => {
  expect(describeDiscrepancy({declaredL: 1200, measuredL})).toBe(expected);
});
