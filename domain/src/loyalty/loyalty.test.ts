import { expect, it } from 'vitest';
import {
  computePointsEarned,
  computeRedeemablePoints,
  DEFAULT_LOYALTY_RULE,
  findRedemptionBlocker,
  renameExcludedCategory,
} from './loyalty';

const RULE = { ...DEFAULT_LOYALTY_RULE, centsPerPoint: 5, minRedeem: 100 };

it.each([
  [5000, 1, 50],
  [4999, 1, 49],
  [10_000, 0.29, 29],
  [10_000, 1.15, 115],
  [5000, 0, 0],
])('gives %i net cents at %d points per euro %i points', (netCents, pointsPerEuro, expectedPoints) => {
  expect(computePointsEarned(netCents, { ...RULE, pointsPerEuro })).toBe(expectedPoints);
});

it.each([
  [1200, 100, 100],
  [1204, 500, 240],
  [1200, -10, 0],
])('pays %i cents from a balance of %i with %i whole points', (dueCents, balance, expectedPoints) => {
  expect(computeRedeemablePoints(dueCents, balance, RULE)).toBe(expectedPoints);
});

it.each([
  { balance: 100, expected: null },
  { balance: null, expected: 'no_customer' },
  { balance: 99, expected: 'below_minimum' },
  { balance: 0, minRedeem: 0, expected: 'no_points' },
  { balance: 100, dueCents: 4, expected: 'amount_too_small' },
  { balance: 300, pointsRedeemed: 100, expected: 'already_used' },
])(
  'finds the redemption blocker $expected',
  ({ balance, dueCents = 1200, pointsRedeemed = 0, minRedeem = 100, expected }) => {
    expect(findRedemptionBlocker({ pointsRedeemed }, dueCents, balance, { ...RULE, minRedeem })).toBe(
      expected,
    );
  },
);

it.each([
  { excludedCategories: ['Rum', 'Spirits'], expected: ['Spirits'] },
  { excludedCategories: ['Spirits'], expected: ['Spirits'] },
  { excludedCategories: ['Rum'], expected: [] },
])(
  'keeps the setting of Spirits when Rum joins it, with $excludedCategories excluded',
  ({ excludedCategories, expected }) => {
    const rule = renameExcludedCategory(
      { ...RULE, excludedCategories },
      { name: 'Rum', newName: 'Spirits', isMerge: true },
    );

    expect(rule.excludedCategories).toEqual(expected);
  },
);
