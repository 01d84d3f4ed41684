import { z } from 'zod';
import { itemFieldsSchema } from '../catalogue/item';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  hashSchema,
  idSchema,
  priceCentsSchema,
  serialNumberSchema,
  timestampSchema,
} from '../common/fields';
import { MAX_LINE_QTY, MAX_NAME_LENGTH, MAX_SALE_LINES, MAX_SALE_PAYMENTS } from '../limits';
import { paymentSchema } from '../payment/payment';
import { discountPctSchema } from '../pricing/linePricing';
import { getShopIdentity, shopFieldsSchema, shopIdentitySchema, type Shop } from '../shop/shop';
import { saleStockMoveSchema } from '../stock/stockMove';

export const REFUND_REASONS = [
  'returned',
  'corked',
  'damaged',
  'entry_error',
  'payment_correction',
  'other',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

export const anomalyCodeSchema = z.enum([
  'excess_discount',
  'over_refund',
  'points_overdrawn',
  'voided_number',
]);
export type AnomalyCode = z.infer<typeof anomalyCodeSchema>;

const saleLineSchema = itemFieldsSchema
  .pick({ name: true, category: true, vatRate: true, costCents: true })
  .extend({
    id: idSchema,
    originalLineId: idSchema.nullable().default(null),
    itemId: idSchema,
    vintage: itemFieldsSchema.shape.vintage.default(null),
    qty: z.int().min(-MAX_LINE_QTY).max(MAX_LINE_QTY),
    listPriceCents: priceCentsSchema,
    unitPriceCents: priceCentsSchema,
    discountPct: discountPctSchema,
    vatCents: centsSchema,
    lineTotalCents: centsSchema,
    isLoyaltyEligible: z.boolean(),
  });
export type SaleLine = z.infer<typeof saleLineSchema>;

/** The names and texts printed on the receipt, as they were at payment. */
const receiptContextSchema = z.object({
  shop: shopIdentitySchema,
  footer: shopFieldsSchema.shape.footer,
  registerName: createTextSchema(MAX_NAME_LENGTH),
  sellerName: createTextSchema(MAX_NAME_LENGTH),
  /** The customer's points after this sale, as the register knew them. */
  pointsBalance: z.int().optional(),
});
export type ReceiptContext = z.infer<typeof receiptContextSchema>;

export function buildReceiptContext(shop: Shop, registerName: string, sellerName: string): ReceiptContext {
  return { shop: getShopIdentity(shop), footer: shop.footer, registerName, sellerName };
}

/** A paid sale or a refund, as the register builds it. */
export const saleSchema = z.object({
  id: idSchema,
  number: serialNumberSchema,
  createdAt: timestampSchema,
  deviceId: idSchema,
  memberId: idSchema,
  customerId: idSchema.nullable().default(null),
  originalSaleId: idSchema.nullable().default(null),
  refundReason: z.enum(REFUND_REASONS).nullable().default(null),
  grossCents: centsSchema,
  vatCents: centsSchema,
  marginCents: centsSchema,
  pointsEarned: z.int32(),
  pointsRedeemed: z.int32(),
  lines: z.array(saleLineSchema).min(1).max(MAX_SALE_LINES),
  payments: z.array(paymentSchema).max(MAX_SALE_PAYMENTS),
  stockMoves: z.array(saleStockMoveSchema).max(2 * MAX_SALE_LINES),
  receiptContext: receiptContextSchema,
});
export type Sale = z.infer<typeof saleSchema>;

/** A sale in a push. The server fills in the omitted fields from the request and the shop. */
export const pushedSaleSchema = saleSchema.partial({ deviceId: true, receiptContext: true });
export type PushedSale = z.infer<typeof pushedSaleSchema>;

/** A sale with the fields that the server assigns on arrival. */
const ledgerSaleSchema = saleSchema.extend({
  shopId: idSchema,
  ledgerSequence: serialNumberSchema,
  businessDay: dateSchema,
  receivedAt: timestampSchema,
  pushedByMemberId: idSchema,
  anomalies: z.array(anomalyCodeSchema),
  formatVersion: z.int(),
  hash: hashSchema,
  revision: z.int(),
});
export type LedgerSale = z.infer<typeof ledgerSaleSchema>;

/** The fields that are derived when a sale is read. */
const saleStatusShape = {
  /** `refunded` once every unit is refunded. */
  status: z.enum(['paid', 'refunded']),
  zReportId: idSchema.nullable(),
  zNumber: serialNumberSchema.nullable(),
};

export const saleDetailSchema = ledgerSaleSchema.extend({
  ...saleStatusShape,
  refunds: z.array(ledgerSaleSchema),
});
export type SaleDetail = z.infer<typeof saleDetailSchema>;

export function isRefund(sale: Pick<Sale, 'originalSaleId'>): boolean {
  return sale.originalSaleId !== null;
}
