import { z } from 'zod';
import { sumBy } from '../common/collections';
import { createTextSchema, idSchema, timestampSchema, withError } from '../common/fields';
import { MAX_CASH_CENTS, MAX_NAME_LENGTH } from '../limits';

export const cashAmountSchema = z.int(withError('invalid_amount')).min(0).max(MAX_CASH_CENTS);

export const cashMoveFieldsSchema = z
  .object({
    /** `float` replaces the opening float. `in` and `out` add to the drawer and take from it. */
    kind: z.enum(['float', 'in', 'out']),
    amountCents: cashAmountSchema,
    reason: createTextSchema(MAX_NAME_LENGTH),
  })
  .refine((move) => move.kind === 'float' || move.amountCents > 0, {
    ...withError('invalid_amount'),
    path: ['amountCents'],
  })
  .refine((move) => move.kind === 'float' || move.reason !== '', {
    ...withError('required'),
    path: ['reason'],
  });
export type CashMoveFields = z.infer<typeof cashMoveFieldsSchema>;

export const cashMoveSchema = cashMoveFieldsSchema.safeExtend({
  id: idSchema,
  at: timestampSchema,
  memberId: idSchema,
});
export type CashMove = z.infer<typeof cashMoveSchema>;

export const cashDrawerSchema = z.object({
  openingFloatCents: z.int(),
  cashInCents: z.int(),
  /** Zero or positive. */
  cashOutCents: z.int(),
  expectedCashCents: z.int(),
});
export type CashDrawer = z.infer<typeof cashDrawerSchema>;

/** `cashMoves` are in arrival order. The last float among them replaces `previousFloatCents`. */
export function computeCashDrawer(
  previousFloatCents: number,
  cashMoves: readonly CashMove[],
  cashSalesCents: number,
): CashDrawer {
  const openingFloatCents =
    cashMoves.filter((move) => move.kind === 'float').at(-1)?.amountCents ?? previousFloatCents;
  const cashInCents = sumBy(cashMoves, (move) => (move.kind === 'in' ? move.amountCents : 0));
  const cashOutCents = sumBy(cashMoves, (move) => (move.kind === 'out' ? move.amountCents : 0));
  const expectedCashCents = openingFloatCents + cashSalesCents + cashInCents - cashOutCents;
  return { openingFloatCents, cashInCents, cashOutCents, expectedCashCents };
}

/** Returns the surplus (positive) or shortage (negative), or null if the cash was not counted. */
export function computeCashVariance(
  countedCashCents: number | null,
  expectedCashCents: number,
): number | null {
  return countedCashCents === null ? null : countedCashCents - expectedCashCents;
}
