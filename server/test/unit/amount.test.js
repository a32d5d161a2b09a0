import {expect, test} from 'vitest';
import {calculateAmount} from '../../src/modules/invoices/amount.js';

test.each([
  [1000, '150.00', '1.0000', '150.00'],
  [1001, '125.00', '1.0010', '125.13'],
  [1005, '1.00', '1.0050', '1.01'],
  [1004.9, '1.00', '1.0049', '1.00'],
  [0.1, '50.00', '0.0001', '0.01'],
  [500, '0.00', '0.5000', '0.00'],
  [1000000, '9999999999.99', '1000.0000', '9999999999990.00'],
])('bills %d L at %s as %s m³ and %s', (measuredL, rate, volumeM3, amount) => {
  expect(calculateAmount(measuredL, rate)).toEqual({volumeM3, amount});
});
