import {
  assertValidRange,
  dayFiguresSchema,
  summarizeLineGroups,
  summarizeSales,
  type DateRange,
  type LineGroup,
  type SaleLine,
  type Statistics,
} from '@muselet/domain';
import type { FakeHandlers } from './handlerTypes';
import { findSales } from './sales';
import type { ShopState } from './state';

function toLineGroup(line: SaleLine): LineGroup {
  const netCents = line.lineTotalCents - line.vatCents;
  return {
    ...line,
    grossCents: line.lineTotalCents,
    netCents,
    marginCents: netCents - line.qty * line.costCents,
  };
}

function buildStatistics(state: ShopState, range: DateRange): Statistics {
  assertValidRange(range);
  const sales = findSales(state).filter(
    ({ businessDay }) => range.from <= businessDay && businessDay <= range.to,
  );
  const { totalsByBusinessDay, paymentsByMethod } = summarizeSales(sales);
  const days = Object.entries(totalsByBusinessDay)
    .map(([businessDay, totals]) => dayFiguresSchema.parse({ businessDay, ...totals }))
    .sort((left, right) => left.businessDay.localeCompare(right.businessDay));
  const lineGroups = sales.flatMap(({ lines }) => lines.map(toLineGroup));
  return { days, ...summarizeLineGroups(lineGroups), paymentsByMethod };
}

export const statisticsHandlers = {
  getStatistics: ({ state }, range) => buildStatistics(state, range),

  listDayFigures: ({ state }, range) => ({ days: buildStatistics(state, range).days }),
} satisfies Partial<FakeHandlers>;
