import { describe, expect, it } from 'vitest';
import { applyPercent, hasTwoDecimalsAtMost, negate, scaleRounded } from './rounding';

describe('scaleRounded', () => {
  it.each([
    [5, 1, 2, 3],
    [-5, 1, 2, -3],
    [7, 1, 2, 4],
    [149, 1, 100, 1],
    [-149, 1, 100, -1],
    [5, -1, 2, -3],
    [-1, 1, 3, 0],
  ])('rounds %i × %i / %i to %i', (value, numerator, denominator, expected) => {
    expect(scaleRounded(value, numerator, denominator)).toBe(expected);
  });

  it('is exact when the product exceeds 2^53', () => {
    expect(scaleRounded(4_995_000_000_001, 5_000_000, 10_000_000)).toBe(2_497_500_000_001);
  });

  it.each([
    [1.5, 1, 1],
    [NaN, 1, 1],
    [1, 1, 0],
    [1, 1, -2],
  ])('throws on %d × %d / %d', (value, numerator, denominator) => {
    expect(() => scaleRounded(value, numerator, denominator)).toThrow(RangeError);
  });
});

it.each([
  [1200, -10, 1080],
  [230, -5, 219],
  [1005, 10, 1106],
  [5000, -0.07, 4997],
  [999, -100, 0],
])('applyPercent changes %i by %d percent to %i', (cents, percent, expected) => {
  expect(applyPercent(cents, percent)).toBe(expected);
});

it('accepts every percentage with two decimals, and none with three', () => {
  const percents = Array.from({ length: 10_001 }, (_, basisPoints) => Number((basisPoints / 100).toFixed(2)));

  expect(percents.filter((percent) => !hasTwoDecimalsAtMost(percent))).toEqual([]);
  expect(hasTwoDecimalsAtMost(12.345)).toBe(false);
});

it('negates zero to positive zero', () => {
  expect(negate(0)).toBe(0);
});
