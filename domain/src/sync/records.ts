import { z } from 'zod';
import { cashMoveSchema } from '../cash/cashDrawer';
import { itemEditSchema } from '../catalogue/item';
import { photoSchema } from '../catalogue/photo';
import { customerEditSchema } from '../customer/customer';
import { pointsAdjustmentSchema } from '../loyalty/loyalty';
import { receiptEmailSchema } from '../receipt/receiptEmail';
import { pushedSaleSchema } from '../sale/sale';
import type { Role } from '../shop/member';
import { stockMoveSchema, type SaleStockMove, type StockMove } from '../stock/stockMove';

export const syncRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sale'), data: pushedSaleSchema }),
  z.object({ type: z.literal('item'), data: itemEditSchema }),
  z.object({ type: z.literal('customer'), data: customerEditSchema }),
  z.object({ type: z.literal('stockMove'), data: stockMoveSchema }),
  z.object({ type: z.literal('cashMove'), data: cashMoveSchema }),
  z.object({ type: z.literal('receiptEmail'), data: receiptEmailSchema }),
  z.object({ type: z.literal('pointsAdjustment'), data: pointsAdjustmentSchema }),
  z.object({ type: z.literal('photo'), data: photoSchema }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export const rejectionCodeSchema = z.enum([
  'malformed',
  'totals_mismatch',
  'number_taken',
  'number_not_reserved',
  'id_conflict',
  'unknown_reference',
  'forbidden',
  'limit_exceeded',
]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

export const pushResultSchema = z.discriminatedUnion('status', [
  // An item or customer includes the effect of this record once its own `revision` is at least this one.
  z.object({ id: z.string(), status: z.literal('accepted'), revision: z.int() }),
  z.object({ id: z.string().nullable(), status: z.literal('rejected'), code: rejectionCodeSchema }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** Cashiers sell, refund, move cash, receive deliveries and create customers. */
export function canPushRecord(role: Role, record: SyncRecord): boolean {
  if (role === 'owner') return true;
  switch (record.type) {
    case 'sale':
    case 'cashMove':
    case 'receiptEmail':
      return true;
    case 'stockMove':
      return record.data.reason === 'receipt';
    case 'customer':
      // A price list would let a cashier pass the discount limit.
      return record.data.deleted !== true && !record.data.priceListId;
    case 'item':
    case 'photo':
    case 'pointsAdjustment':
      return false;
  }
}

export function listRecordStockMoves(record: SyncRecord): readonly (StockMove | SaleStockMove)[] {
  if (record.type === 'sale') return record.data.stockMoves;
  return record.type === 'stockMove' ? [record.data] : [];
}
