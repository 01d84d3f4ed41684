import { z } from 'zod';
import { countSchema, idSchema, priceCentsSchema, timestampSchema } from '../common/fields';
import { MAX_STOCK_DELTA } from '../limits';

/** A quantity that is counted or typed. */
export const stockQtySchema = countSchema.max(MAX_STOCK_DELTA);

const baseStockMoveSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  delta: z.int().min(-MAX_STOCK_DELTA).max(MAX_STOCK_DELTA),
  adjustmentReason: z.enum(['breakage', 'tasting']).nullable().default(null),
});

/** A move inside a sale record. It has the sale's time and member. */
export const saleStockMoveSchema = baseStockMoveSchema.extend({
  reason: z.enum(['sale', 'refund', 'adjust']),
});
export type SaleStockMove = z.infer<typeof saleStockMoveSchema>;

/** A move that is a record of its own. */
export const stockMoveSchema = baseStockMoveSchema
  .extend({
    reason: z.enum(['receipt', 'adjust', 'count']),
    costCents: priceCentsSchema.nullable().default(null),
    at: timestampSchema,
    memberId: idSchema,
  })
  .refine((move) => move.reason !== 'receipt' || move.delta > 0, 'delta must be positive for a receipt');
export type StockMove = z.infer<typeof stockMoveSchema>;

/** A move of either kind, as an item's history lists it. */
export const stockHistoryEntrySchema = z.object({
  ...stockMoveSchema.shape,
  reason: z.enum(['sale', 'refund', 'receipt', 'adjust', 'count']),
  saleId: idSchema.nullable(),
});
export type StockHistoryEntry = z.infer<typeof stockHistoryEntrySchema>;
