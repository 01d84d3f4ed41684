import { z } from 'zod';
import type { CashMove } from '../cash/cashDrawer';
import { countSchema } from '../common/fields';
import type { VoidedRange } from '../register/register';
import type { LedgerSale } from '../sale/sale';
import type { PeriodClosing } from '../zReport/periodClosing';
import type { ZReport } from '../zReport/zReport';

const ledgerFailureSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('sale_missing'),
    ledgerSequence: z.int(),
    previousSaleNumber: z.int().nullable(),
  }),
  z.object({ code: z.literal('sale_altered'), ledgerSequence: z.int(), saleNumber: z.int() }),
  z.object({ code: z.literal('z_missing'), zNumber: z.int() }),
  z.object({ code: z.literal('z_altered'), zNumber: z.int() }),
  z.object({ code: z.literal('z_totals_mismatch'), zNumber: z.int() }),
  z.object({ code: z.literal('period_closing_altered'), period: z.string() }),
  // The shop's counters or last hash disagree with the end of the chain.
  z.object({ code: z.literal('counters_mismatch') }),
]);
export type LedgerFailure = z.infer<typeof ledgerFailureSchema>;

export const verificationSchema = z.object({
  verifiedSaleCount: countSchema,
  verifiedZCount: countSchema,
  /** The first record that fails, or null. */
  failure: ledgerFailureSchema.nullable(),
});
export type Verification = z.infer<typeof verificationSchema>;

/** A Z with the other rows that belong to its day. */
export interface ClosedDay {
  zReport: ZReport;
  cashMoves: CashMove[];
  voidedRanges: VoidedRange[];
  periodClosings: PeriodClosing[];
}

/** Reads one consistent snapshot of a shop's stored ledger. */
export interface LedgerReader {
  counters: { zCounter: number; lastLedgerSequence: number; lastSaleHash: string };
  readClosedDay(zNumber: number): Promise<ClosedDay | null>;
  /** Yields the sales with `afterSequence < ledgerSequence <= throughSequence` in order, in pages of bounded size. */
  readSalePages(
    afterSequence: number,
    throughSequence: number,
  ): AsyncIterable<LedgerSale[]> | Iterable<LedgerSale[]>;
}
