import { describe, expect, it } from 'vitest';
import { computeLineAmounts, exceedsCashierDiscount } from './linePricing';

it.each([
  [1, 999, 0, { lineTotalCents: 999, vatCents: 166 }],
  [1, 230, 5, { lineTotalCents: 219, vatCents: 36 }],
  [6, 995, 10, { lineTotalCents: 5373, vatCents: 895 }],
  [1, 999, 20, { lineTotalCents: 799, vatCents: 133 }],
  [999, 10_000_000, 0.01, { lineTotalCents: 9_989_001_000, vatCents: 1_664_833_500 }],
])('prices %i × %i cents less %d percent', (qty, unitPriceCents, discountPct, expected) => {
  expect(computeLineAmounts({ qty, unitPriceCents, discountPct, vatRate: 20 })).toEqual(expected);
});

describe('exceedsCashierDiscount', () => {
  it.each([
    ['10.00 € edited to 8.50, then less 10 %', 1000, 850, 10, true],
    ['9.99 € less 20 %', 999, 999, 20, false],
    ['9.99 € edited to 7.99', 999, 799, 0, true],
    ['10.00 € edited to 8.00', 1000, 800, 0, false],
    ['10.00 € less 20.01 %', 1000, 1000, 20.01, true],
    ['10.00 € raised to 20.00, then less 50 %', 1000, 2000, 50, false],
    ['a free item less 100 %', 0, 0, 100, false],
  ])('evaluates %s', (_title, listPriceCents, unitPriceCents, discountPct, expected) => {
    expect(exceedsCashierDiscount({ listPriceCents, unitPriceCents, discountPct })).toBe(expected);
  });
});
