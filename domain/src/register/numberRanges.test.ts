import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countRangeNumbers, getRangesAbove, isInRanges, mergeRanges, subtractRanges } from './numberRanges';

const toRanges = (...bounds: number[][]) =>
  bounds.map(([firstNumber, lastNumber]) => ({ firstNumber, lastNumber }));

it('merges adjacent and overlapping ranges without changing its input', () => {
  const ranges = toRanges([9, 9], [1, 3], [4, 6], [2, 5]);

  expect(mergeRanges(ranges)).toEqual(toRanges([1, 6], [9, 9]));
  expect(ranges).toEqual(toRanges([9, 9], [1, 3], [4, 6], [2, 5]));
});

it.each([
  [7, toRanges([8, 500], [1001, 1500])],
  [8, toRanges([9, 500], [1001, 1500])],
  [500, toRanges([1001, 1500])],
  [1500, []],
])('continues after number %i', (lastNumber, expected) => {
  expect(getRangesAbove(toRanges([1, 500], [1001, 1500]), lastNumber)).toEqual(expected);
});

it('subtracts ranges as a set difference', () => {
  const rangesArbitrary = fc.array(
    fc
      .tuple(fc.nat(30), fc.nat(8))
      .map(([first, length]) => ({ firstNumber: first, lastNumber: first + length })),
  );
  const numbers = Array.from({ length: 40 }, (_, index) => index);
  const property = fc.property(rangesArbitrary, rangesArbitrary, (ranges, excluded) => {
    const difference = subtractRanges(ranges, excluded);
    const expected = numbers.filter((number) => isInRanges(ranges, number) && !isInRanges(excluded, number));

    expect(numbers.filter((number) => isInRanges(difference, number))).toEqual(expected);
    expect(countRangeNumbers(difference)).toBe(expected.length);
  });

  fc.assert(property, { seed: 1 });
});
