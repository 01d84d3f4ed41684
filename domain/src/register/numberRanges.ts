import { z } from 'zod';
import { sumBy } from '../common/collections';
import { serialNumberSchema } from '../common/fields';

export const numberRangeSchema = z.object({
  firstNumber: serialNumberSchema,
  lastNumber: serialNumberSchema,
});
export type NumberRange = z.infer<typeof numberRangeSchema>;

export function countRangeNumbers(ranges: readonly NumberRange[]): number {
  return sumBy(ranges, (range) => range.lastNumber - range.firstNumber + 1);
}

export function isInRanges(ranges: readonly NumberRange[], number: number): boolean {
  return ranges.some((range) => range.firstNumber <= number && number <= range.lastNumber);
}

/** Returns the parts of `ranges` that are above `number`. */
export function getRangesAbove(ranges: readonly NumberRange[], number: number): NumberRange[] {
  return ranges
    .filter((range) => range.lastNumber > number)
    .map((range) => ({ firstNumber: Math.max(range.firstNumber, number + 1), lastNumber: range.lastNumber }));
}

/** Returns `ranges` in ascending order, with adjacent and overlapping ones joined. */
export function mergeRanges(ranges: readonly NumberRange[]): NumberRange[] {
  const merged: NumberRange[] = [];
  for (const { firstNumber, lastNumber } of [...ranges].sort(
    (left, right) => left.firstNumber - right.firstNumber,
  )) {
    const previous = merged.at(-1);
    if (previous !== undefined && firstNumber <= previous.lastNumber + 1) {
      previous.lastNumber = Math.max(previous.lastNumber, lastNumber);
    } else {
      merged.push({ firstNumber, lastNumber });
    }
  }
  return merged;
}

/** Returns the numbers of `ranges` that are in none of `excludedRanges`. */
export function subtractRanges(
  ranges: readonly NumberRange[],
  excludedRanges: readonly NumberRange[],
): NumberRange[] {
  let remaining = mergeRanges(ranges);
  for (const excluded of mergeRanges(excludedRanges)) {
    remaining = remaining
      .flatMap(({ firstNumber, lastNumber }) => [
        { firstNumber, lastNumber: Math.min(lastNumber, excluded.firstNumber - 1) },
        { firstNumber: Math.max(firstNumber, excluded.lastNumber + 1), lastNumber },
      ])
      .filter((range) => range.firstNumber <= range.lastNumber);
  }
  return remaining;
}

export function toSingleRange(number: number): NumberRange {
  return { firstNumber: number, lastNumber: number };
}
