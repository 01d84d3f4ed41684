import { z } from 'zod';
import { cashDrawerSchema, cashMoveSchema, computeCashDrawer, type CashMove } from '../cash/cashDrawer';
import { countSchema, dateSchema, timestampSchema } from '../common/fields';
import { toSingleRange } from '../register/numberRanges';
import {
  getRegisterStatus,
  registerStatusSchema,
  voidedRangeSchema,
  type Register,
  type RegisterStatus,
  type VoidedRange,
} from '../register/register';
import type { Shop } from '../shop/shop';
import { rejectedSaleSchema, type RejectedSale } from '../sync/rejectedRecord';
import { getBusinessDay } from '../time/businessDay';
import { salesSummarySchema, type SalesSummary } from './salesSummary';

/** The figures that the Day report and the Z report share. */
export const reportFiguresSchema = salesSummarySchema.extend({
  ...cashDrawerSchema.shape,
  businessDay: dateSchema,
  lastLedgerSequence: countSchema,
  cumulativeGrossCents: z.int(),
  voidedRanges: z.array(voidedRangeSchema),
  rejectedSales: z.array(rejectedSaleSchema),
});
export type ReportFigures = z.infer<typeof reportFiguresSchema>;

export const dayReportSchema = reportFiguresSchema.extend({
  generatedAt: timestampSchema,
  /** The shop's revision. The report includes every record accepted up to it. */
  revision: z.int(),
  /** 0 before the first Z. */
  lastZNumber: countSchema,
  cashMoves: z.array(cashMoveSchema),
  /** Active and retired registers. */
  registers: z.array(registerStatusSchema),
});
export type DayReport = z.infer<typeof dayReportSchema>;

/** Everything recorded since the last Z. */
export interface OpenDay {
  shop: Shop;
  revision: number;
  previousZ:
    | (Pick<
        ReportFigures,
        'businessDay' | 'openingFloatCents' | 'cumulativeGrossCents' | 'lastLedgerSequence'
      > & { checksum: string })
    | null;
  lastLedgerSequence: number;
  lastSaleHash: string;
  summary: SalesSummary;
  cashMoves: CashMove[];
  registers: Register[];
  voidedRanges: VoidedRange[];
  rejectedSales: RejectedSale[];
}

/** Returns the latest day among the sales, or today with no sales, and never a day before the previous Z's. */
function resolveReportDay({ summary, previousZ, shop }: OpenDay, now: string): string {
  const day = Object.keys(summary.totalsByBusinessDay).sort().at(-1) ?? getBusinessDay(now, shop.timeZone);
  return previousZ !== null && previousZ.businessDay > day ? previousZ.businessDay : day;
}

export function getOpenDayRegisterStatus(
  { summary, rejectedSales }: OpenDay,
  register: Register,
  now: string,
): RegisterStatus {
  const acceptedRanges = summary.totalsByRegister[register.deviceId]?.numberRanges ?? [];
  const rejectedRanges = rejectedSales.flatMap(({ deviceId, number }) =>
    deviceId === register.deviceId && number !== null ? toSingleRange(number) : [],
  );
  return getRegisterStatus(register, [...acceptedRanges, ...rejectedRanges], now);
}

export function buildDayReport(day: OpenDay, now: string): DayReport {
  const { summary, previousZ, cashMoves, voidedRanges, rejectedSales, lastLedgerSequence } = day;
  return {
    ...summary,
    ...computeCashDrawer(previousZ?.openingFloatCents ?? 0, cashMoves, summary.paymentsByMethod.cash ?? 0),
    businessDay: resolveReportDay(day, now),
    lastLedgerSequence,
    cumulativeGrossCents: (previousZ?.cumulativeGrossCents ?? 0) + summary.grossCents,
    voidedRanges,
    rejectedSales,
    generatedAt: now,
    revision: day.revision,
    lastZNumber: day.shop.zCounter,
    cashMoves,
    registers: day.registers.map((register) => getOpenDayRegisterStatus(day, register, now)),
  };
}

/** Returns the earliest `businessDay` outside any Z, once `newSales` have arrived. */
export function findEarliestOpenDay(
  previousDay: string | null,
  newSales: readonly { businessDay: string }[],
): string | null {
  const days = newSales.map(({ businessDay }) => businessDay);
  if (previousDay !== null) days.push(previousDay);
  return days.sort()[0] ?? null;
}
