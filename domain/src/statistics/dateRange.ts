import dayjs from 'dayjs';
import { z } from 'zod';
import { ApiError } from '../api/errors';
import { dateSchema } from '../common/fields';
import { addDays } from '../time/businessDay';

const MAX_RANGE_DAYS = 3660;
const DAY_MS = 24 * 60 * 60_000;

/** Business days. Both ends are included. */
export const dateRangeSchema = z.object({ from: dateSchema, to: dateSchema });
export type DateRange = z.infer<typeof dateRangeSchema>;

export type RangeUnit = 'day' | 'week' | 'month' | 'year';

export function countRangeDays({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function assertValidRange(range: DateRange): void {
  const dayCount = countRangeDays(range);
  if (dayCount < 1 || dayCount > MAX_RANGE_DAYS) {
    throw new ApiError(
      'invalid_range',
      `from and to must span 1 to ${MAX_RANGE_DAYS} days, received ${dayCount}`,
    );
  }
}

/** Weeks start on Monday. */
export function getUnitStart(date: string, unit: RangeUnit): string {
  if (unit === 'week') return addDays(date, -((dayjs(date).day() + 6) % 7));
  return dayjs(date).startOf(unit).format('YYYY-MM-DD');
}

/**
 * Returns the range to compare `range` with: the same days one `unit` earlier or, if `unit` is null, as many days
 * just before it. The first eight days of a month are thus compared with the first eight of the month before.
 */
export function getPreviousRange(range: DateRange, unit: RangeUnit | null): DateRange {
  const shiftDate = (date: string): string =>
    unit === null
      ? addDays(date, -countRangeDays(range))
      : dayjs(date).subtract(1, unit).format('YYYY-MM-DD');
  // A whole month is compared with the whole month before, whatever their lengths.
  const dayAfter = addDays(range.to, 1);
  const isWholeUnit = unit !== null && getUnitStart(dayAfter, unit) === dayAfter;
  return { from: shiftDate(range.from), to: isWholeUnit ? addDays(range.from, -1) : shiftDate(range.to) };
}
