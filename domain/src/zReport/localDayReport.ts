import { computeCashDrawer, type CashMove } from '../cash/cashDrawer';
import { isInRanges } from '../register/numberRanges';
import type { Sale } from '../sale/sale';
import { getBusinessDay } from '../time/businessDay';
import type { DayReport } from './dayReport';
import { summarizeSales } from './salesSummary';

export function isSaleInReport(report: DayReport, { deviceId, number }: Sale): boolean {
  return isInRanges(report.totalsByRegister[deviceId]?.numberRanges ?? [], number);
}

/**
 * Adds a device's own later records to the server's last `report`. A record that the report already includes,
 * because only the response to its push was lost, is counted once.
 */
export function addLocalRecords(
  report: DayReport,
  local: { sales: readonly Sale[]; cashMoves: readonly CashMove[] },
  timeZone: string,
): DayReport {
  const sales = local.sales
    .filter((sale) => !isSaleInReport(report, sale))
    .map((sale) => ({ ...sale, businessDay: getBusinessDay(sale.createdAt, timeZone), anomalies: [] }));
  const cashMoves = [
    ...report.cashMoves,
    ...local.cashMoves.filter(({ id }) => !report.cashMoves.some((move) => move.id === id)),
  ];
  const summary = summarizeSales(sales, report);
  return {
    ...report,
    ...summary,
    ...computeCashDrawer(report.openingFloatCents, cashMoves, summary.paymentsByMethod.cash ?? 0),
    businessDay: sales.reduce(
      (day, { businessDay }) => (businessDay > day ? businessDay : day),
      report.businessDay,
    ),
    cumulativeGrossCents: report.cumulativeGrossCents + summary.grossCents - report.grossCents,
    cashMoves,
  };
}
