import { expect, it } from 'vitest';
import { computeUnitMargin } from './margin';

it.each([
  [1200, { cents: 400, percent: 40 }],
  [600, { cents: -100, percent: -20 }],
  [0, { cents: -600, percent: null }],
])('computes the margin on the net of %i cents', (priceCents, expected) => {
  expect(computeUnitMargin(priceCents, { costCents: 600, vatRate: 20 })).toEqual(expected);
});
