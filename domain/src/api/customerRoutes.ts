import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  priceCentsSchema,
  serialNumberSchema,
  timestampSchema,
} from '../common/fields';
import { languageSchema } from '../common/language';
import { invoicePartySchema, invoiceSchema } from '../invoice/invoice';
import { loyaltyRuleSchema } from '../loyalty/loyalty';
import { priceListFieldsSchema } from '../pricing/priceList';
import { saleDetailSchema } from '../sale/sale';
import {
  documentSchema,
  idInputSchema,
  MAIL_ROUTE_TIMEOUT_MS,
  revisionParameterSchema,
  searchQuerySchema,
  serialParameterSchema,
  type RouteTable,
} from './routeDefinition';

export const FAVORITE_ITEM_COUNT = 5;
export const POINTS_PAGE_SIZE = 50;
export const INVOICES_PAGE_SIZE = 50;

const pointsEntrySchema = z.object({
  revision: z.int(),
  at: timestampSchema,
  delta: z.int(),
  memberId: idSchema,
  /** Null for an adjustment. */
  saleId: idSchema.nullable(),
  saleNumber: serialNumberSchema.nullable(),
  reason: z.string(),
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;

const invoiceNumberInputSchema = z.object({ number: serialParameterSchema });

export const customerRoutes = {
  /** The items of which the customer has bought the most units, net of refunds. */
  listFavoriteItems: {
    method: 'GET',
    path: '/customers/:id/favorites',
    access: 'member',
    input: idInputSchema,
    output: z.object({ items: z.array(z.object({ itemId: idSchema, qty: z.int() })) }),
  },
  /** Latest first. `nextCursor` is the next `before`. */
  listPointsHistory: {
    method: 'GET',
    path: '/customers/:id/points',
    access: 'member',
    input: idInputSchema.extend({ before: revisionParameterSchema.optional() }),
    output: z.object({ entries: z.array(pointsEntrySchema), nextCursor: z.int().nullable() }),
  },
  /** Creates the list if `id` is new. */
  savePriceList: {
    method: 'PUT',
    path: '/price-lists/:id',
    access: 'owner',
    input: priceListFieldsSchema.extend({ id: idSchema }),
    output: z.void(),
  },
  setPriceOverride: {
    method: 'PUT',
    path: '/price-lists/:id/overrides/:itemId',
    access: 'owner',
    input: z.object({ id: idSchema, itemId: idSchema, priceCents: priceCentsSchema.nullable() }),
    output: z.void(),
  },
  deletePriceList: {
    method: 'DELETE',
    path: '/price-lists/:id',
    access: 'owner',
    input: idInputSchema,
    output: z.void(),
  },
  updateLoyaltyRule: {
    method: 'PUT',
    path: '/loyalty-rule',
    access: 'owner',
    input: loyaltyRuleSchema,
    output: z.void(),
  },
  /** Returns the sale's invoice if it already has one. Each earlier refund gets its credit note. */
  issueInvoice: {
    method: 'POST',
    path: '/invoices',
    access: 'member',
    input: z.object({ saleId: idSchema, buyer: invoicePartySchema, language: languageSchema.default('fr') }),
    output: invoiceSchema,
  },
  /** Latest first. `q` matches the buyer, the invoice number and the receipt number. */
  listInvoices: {
    method: 'GET',
    path: '/invoices',
    access: 'member',
    input: z.object({
      q: searchQuerySchema,
      saleId: idSchema.optional(),
      before: serialParameterSchema.optional(),
    }),
    output: z.object({ invoices: z.array(invoiceSchema), nextCursor: serialNumberSchema.nullable() }),
  },
  getInvoice: {
    method: 'GET',
    path: '/invoices/:number',
    access: 'member',
    input: invoiceNumberInputSchema,
    output: z.object({ invoice: invoiceSchema, sale: saleDetailSchema }),
  },
  downloadInvoice: {
    method: 'GET',
    path: '/invoices/:number/pdf',
    access: 'member',
    input: invoiceNumberInputSchema,
    output: documentSchema,
  },
  emailInvoice: {
    method: 'POST',
    path: '/invoices/:number/email',
    access: 'member',
    input: invoiceNumberInputSchema.extend({ email: emailSchema }),
    output: z.void(),
    timeoutMs: MAIL_ROUTE_TIMEOUT_MS,
  },
} as const satisfies RouteTable;
