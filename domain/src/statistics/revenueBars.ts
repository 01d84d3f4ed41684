import dayjs from 'dayjs';
import { sumBy } from '../common/collections';
import { addDays } from '../time/businessDay';
import { countRangeDays, getUnitStart, type DateRange, type RangeUnit } from './dateRange';
import type { DayFigures } from './statistics';

const MAX_DAILY_BAR_DAYS = 35;
const MAX_WEEKLY_BAR_DAYS = 183;

export function getChartUnit(range: DateRange): Exclude<RangeUnit, 'year'> {
  if (countRangeDays(range) <= MAX_DAILY_BAR_DAYS) return 'day';
  return countRangeDays(range) <= MAX_WEEKLY_BAR_DAYS ? 'week' : 'month';
}

export type RevenueBar = DateRange & { grossCents: number };

/** Returns one bar for each day, week or month of `range`, including those with no sale. */
export function buildRevenueBars(range: DateRange, days: readonly DayFigures[]): RevenueBar[] {
  const unit = getChartUnit(range);
  const bars: RevenueBar[] = [];
  let from = range.from;
  while (from <= range.to) {
    const nextStart = dayjs(getUnitStart(from, unit)).add(1, unit).format('YYYY-MM-DD');
    const to = nextStart > range.to ? range.to : addDays(nextStart, -1);
    const barDays = days.filter(({ businessDay }) => from <= businessDay && businessDay <= to);
    bars.push({ from, to, grossCents: sumBy(barDays, (day) => day.grossCents) });
    from = nextStart;
  }
  return bars;
}
