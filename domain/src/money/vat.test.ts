import { expect, it } from 'vitest';
import { computeVatCents } from './vat';

it.each([
  [999, 20, 166],
  [-999, 20, -166],
  [1080, 20, 180],
  [3, 20, 0],
  [1000, 10, 91],
  [1000, 5.5, 52],
  [1000, 2.1, 21],
  [0, 20, 0],
] as const)('computeVatCents finds in %i at rate %d a VAT of %i', (totalCents, vatRate, expected) => {
  expect(computeVatCents(totalCents, vatRate)).toBe(expected);
});
