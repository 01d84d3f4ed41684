import { describe, expect, it } from 'vitest';
import { buildItem, createTestId, TEST_TIMESTAMP } from '../testing';
import { applyStockMove, computeStockValueCents, getStockLevel } from './stockLevel';
import { stockMoveSchema } from './stockMove';

function parseMove(fields: object) {
  const ids = { id: createTestId(), itemId: createTestId(), memberId: createTestId() };
  return stockMoveSchema.parse({ ...ids, at: TEST_TIMESTAMP, ...fields });
}

describe('a receipt of 6 units at 7.01 €', () => {
  const receipt = parseMove({ reason: 'receipt', delta: 6, costCents: 701 });

  it.each([
    ['averages the cost by quantity', 12, 600, { stockQty: 18, costCents: 634 }],
    ['rounds a half cent up', 6, 600, { stockQty: 12, costCents: 651 }],
    ['replaces the cost of an empty stock', 0, 600, { stockQty: 6, costCents: 701 }],
    ['replaces the cost of a negative stock', -6, 600, { stockQty: 0, costCents: 701 }],
    ['replaces a cost of zero', 12, 0, { stockQty: 18, costCents: 701 }],
  ])('%s', (_title, stockQty, costCents, expected) => {
    expect(applyStockMove({ stockQty, costCents }, receipt)).toEqual(expected);
  });
});

it.each([{ reason: 'receipt' }, { reason: 'count', costCents: 900 }])('keeps the cost after %j', (fields) => {
  const move = parseMove({ ...fields, delta: 2 });

  expect(applyStockMove({ stockQty: 3, costCents: 600 }, move)).toEqual({ stockQty: 5, costCents: 600 });
});

it.each([0, -1])('refuses a receipt with delta %i', (delta) => {
  expect(() => parseMove({ reason: 'receipt', delta })).toThrow('delta must be positive');
});

it.each([
  [{ stockQty: 4 }, 'normal'],
  [{ stockQty: 3 }, 'low'],
  [{ stockQty: 0 }, 'out'],
  [{ stockQty: 0, hasOpenPrice: true }, 'untracked'],
])('classifies %j at reorderLevel 3 as %s', (fields, expected) => {
  expect(getStockLevel(buildItem({ reorderLevel: 3, ...fields }))).toBe(expected);
});

it('values only the units on hand', () => {
  expect(computeStockValueCents([buildItem({ stockQty: 3 }), buildItem({ stockQty: -2 })])).toBe(1800);
});
