import { z } from 'zod';
import { cashMoveSchema } from '../cash/cashDrawer';
import { itemEditSchema } from '../catalogue/item';
import { customerEditSchema } from '../customer/customer';
import { receiptEmailSchema } from '../receipt/receiptEmail';
import { pushedSaleSchema } from '../sale/sale';
import type { Role } from '../shop/member';
import { stockMoveSchema } from '../stock/stockMove';

export const syncRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sale'), data: pushedSaleSchema }),
  z.object({ type: z.literal('item'), data: itemEditSchema }),
  z.object({ type: z.literal('customer'), data: customerEditSchema }),
  z.object({ type: z.literal('stockMove'), data: stockMoveSchema }),
  z.object({ type: z.literal('cashMove'), data: cashMoveSchema }),
  z.object({ type: z.literal('receiptEmail'), data: receiptEmailSchema }),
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
      return record.data.deleted !== true;
    case 'item':
      return false;
  }
}

/** Returns the stock changes that `record` makes. */
export function getStockDeltas(record: SyncRecord): readonly { itemId: string; delta: number }[] {
  if (record.type === 'sale') return record.data.stockMoves;
  return record.type === 'stockMove' ? [record.data] : [];
}
