import { z } from 'zod';
import { dateSchema, idSchema, serialNumberSchema, timestampSchema } from '../common/fields';
import { mergeRanges, numberRangeSchema, toSingleRange } from '../register/numberRanges';
import { anomalyCodeSchema, isRefund, type LedgerSale, type Sale } from '../sale/sale';
import { addTotals, createEmptyTotals, getSaleTotals, totalsSchema, type Totals } from './totals';

const registerTotalsSchema = totalsSchema.extend({ numberRanges: z.array(numberRangeSchema) });
type RegisterTotals = z.infer<typeof registerTotalsSchema>;

/** Every figure of a report that follows from its sales alone. */
export const salesSummarySchema = totalsSchema.extend({
  /** The earliest `createdAt`, or null with no sales. */
  openedAt: timestampSchema.nullable(),
  totalsByBusinessDay: z.record(dateSchema, totalsSchema),
  /** Keyed by device id. */
  totalsByRegister: z.record(idSchema, registerTotalsSchema),
  /** Keyed by member id. */
  refundsByMember: z.record(idSchema, totalsSchema.pick({ refundCount: true, refundsCents: true })),
  anomalies: z.array(z.object({ code: anomalyCodeSchema, saleId: idSchema, saleNumber: serialNumberSchema })),
});
export type SalesSummary = z.infer<typeof salesSummarySchema>;

export type SummarizedSale = Sale & Pick<LedgerSale, 'businessDay' | 'anomalies'>;

export const EMPTY_SALES_SUMMARY: SalesSummary = {
  ...createEmptyTotals(),
  openedAt: null,
  totalsByBusinessDay: {},
  totalsByRegister: {},
  refundsByMember: {},
  anomalies: [],
};

function addRegisterSale(
  previous: RegisterTotals | undefined,
  saleTotals: Totals,
  number: number,
): RegisterTotals {
  return {
    ...addTotals(previous ?? createEmptyTotals(), saleTotals),
    numberRanges: mergeRanges([...(previous?.numberRanges ?? []), toSingleRange(number)]),
  };
}

/** Returns `base` with `sales` added, so a long ledger can be summarized one page at a time. */
export function summarizeSales(
  sales: readonly SummarizedSale[],
  base: SalesSummary = EMPTY_SALES_SUMMARY,
): SalesSummary {
  let totals = addTotals(createEmptyTotals(), base);
  let { openedAt } = base;
  const totalsByBusinessDay = { ...base.totalsByBusinessDay };
  const totalsByRegister = { ...base.totalsByRegister };
  const refundsByMember = { ...base.refundsByMember };
  const anomalies = [...base.anomalies];

  for (const sale of sales) {
    const { businessDay, deviceId, memberId } = sale;
    const saleTotals = getSaleTotals(sale);
    totals = addTotals(totals, saleTotals);
    if (openedAt === null || sale.createdAt < openedAt) openedAt = sale.createdAt;
    totalsByBusinessDay[businessDay] = addTotals(
      totalsByBusinessDay[businessDay] ?? createEmptyTotals(),
      saleTotals,
    );
    totalsByRegister[deviceId] = addRegisterSale(totalsByRegister[deviceId], saleTotals, sale.number);
    if (isRefund(sale)) {
      const { refundCount, refundsCents } = refundsByMember[memberId] ?? createEmptyTotals();
      refundsByMember[memberId] = {
        refundCount: refundCount + 1,
        refundsCents: refundsCents + sale.grossCents,
      };
    }
    for (const code of sale.anomalies) anomalies.push({ code, saleId: sale.id, saleNumber: sale.number });
  }
  return { ...totals, openedAt, totalsByBusinessDay, totalsByRegister, refundsByMember, anomalies };
}
