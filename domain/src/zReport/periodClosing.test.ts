import { expect, it } from 'vitest';
import {
  buildCashSale,
  buildDatedSale,
  buildOpenDay,
  closeOpenDay,
  hashText,
} from '../../test/ledgerBuilders';
import { buildPeriodClosings, type PeriodKind } from './periodClosing';
import type { ZReport } from './zReport';

/** Closes one Z for each entry of `grossByDayPerZ`. Returns the main figures of the closings that they write. */
function listClosings(kind: PeriodKind, grossByDayPerZ: Record<string, number>[]) {
  const zReports: ZReport[] = [];
  for (const grossByDay of grossByDayPerZ) {
    const sales = Object.entries(grossByDay).map(([businessDay, cents]) =>
      buildDatedSale(buildCashSale(cents), { businessDay }),
    );
    zReports.push(closeOpenDay(buildOpenDay(sales, zReports.at(-1))));
  }
  return zReports
    .flatMap((zReport, index) => buildPeriodClosings(kind, zReports.slice(0, index), zReport, hashText))
    .map(({ period, zNumber, totals, lateTotals, cumulativeGrossCents }) => ({
      period,
      zNumber,
      gross: totals.grossCents,
      late: lateTotals.grossCents,
      cumulative: cumulativeGrossCents,
    }));
}

it('closes a month at the first Z of the next one', () => {
  const zReports = [{ '2027-01-30': 100 }, { '2027-01-31': 20 }, { '2027-02-01': 3 }, { '2027-02-02': 4000 }];

  expect(listClosings('month', zReports)).toEqual([
    { period: '2027-01', zNumber: 3, gross: 120, late: 0, cumulative: 120 },
  ]);
  expect(listClosings('year', zReports)).toEqual([]);
});

it('splits a Z that spans two months by business day', () => {
  const zReports = [{ '2027-01-30': 100 }, { '2027-01-31': 20, '2027-02-01': 3 }, { '2027-03-01': 4000 }];

  expect(listClosings('month', zReports)).toEqual([
    { period: '2027-01', zNumber: 2, gross: 120, late: 0, cumulative: 120 },
    { period: '2027-02', zNumber: 3, gross: 3, late: 0, cumulative: 123 },
  ]);
});

it('closes every month with sales that a first Z spans', () => {
  expect(listClosings('month', [{ '2027-04-01': 3, '2027-01-31': 100, '2027-03-15': 20 }])).toEqual([
    { period: '2027-01', zNumber: 1, gross: 100, late: 0, cumulative: 100 },
    { period: '2027-03', zNumber: 1, gross: 20, late: 0, cumulative: 120 },
  ]);
});

it('counts a sale that arrives after its month closed in the next month, apart', () => {
  const zReports = [{ '2027-01-31': 100 }, { '2027-02-01': 20 }, { '2027-01-31': 3 }, { '2027-03-01': 4000 }];

  expect(listClosings('month', zReports)).toEqual([
    { period: '2027-01', zNumber: 2, gross: 100, late: 0, cumulative: 100 },
    { period: '2027-02', zNumber: 4, gross: 20, late: 3, cumulative: 123 },
  ]);
});

it('keeps a sale that is late for its month in its own year', () => {
  const zReports = [{ '2027-11-30': 100 }, { '2027-12-31': 20 }, { '2027-11-30': 3, '2028-01-02': 4000 }];

  expect([listClosings('month', zReports)[1], ...listClosings('year', zReports)]).toEqual([
    { period: '2027-12', zNumber: 3, gross: 20, late: 3, cumulative: 123 },
    { period: '2027', zNumber: 3, gross: 123, late: 0, cumulative: 123 },
  ]);
});

it('counts a sale that arrives after its year closed in the next year, apart', () => {
  const zReports = [{ '2027-12-31': 100 }, { '2028-01-02': 20 }, { '2027-12-31': 3 }, { '2029-01-02': 4000 }];

  expect(listClosings('year', zReports)).toEqual([
    { period: '2027', zNumber: 2, gross: 100, late: 0, cumulative: 100 },
    { period: '2028', zNumber: 4, gross: 20, late: 3, cumulative: 123 },
  ]);
});
