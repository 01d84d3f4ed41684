import {
  assertValidRange,
  dayFiguresSchema,
  getLineNetCents,
  summarizeLineGroups,
  summarizeSales,
  sumSaleLines,
  type DateRange,
  type LineGroup,
  type SaleLine,
  type Statistics,
} from '@muselet/domain';
import type { FakeHandlers } from './handlerTypes';
import { findSales } from './sales';
import type { ShopState } from './state';

function toLineGroup(line: SaleLine): LineGroup {
  return { ...line, ...sumSaleLines([line]), netCents: getLineNetCents(line) };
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
