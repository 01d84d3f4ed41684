import { z } from 'zod';
import {
  countSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  priceCentsSchema,
  timestampSchema,
  withError,
} from '../common/fields';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { vatRateSchema, type VatRate } from '../money/vat';
import { barcodeSchema } from './barcode';

export const ITEM_TYPES = ['wine', 'beer', 'spirit', 'other'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];
export const WINE_COLORS = ['red', 'white', 'rose', 'sparkling'] as const;
export type WineColor = (typeof WINE_COLORS)[number];

/** The editable fields. `costCents` excludes VAT and `basePriceCents` includes it. An empty `category` is none. */
export const itemFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  type: z.enum(ITEM_TYPES),
  wineColor: z.enum(WINE_COLORS).nullable(),
  producer: createTextSchema(MAX_NAME_LENGTH).nullable(),
  vintage: z.int(withError('invalid_vintage')).min(1700).max(2100).nullable(),
  volumeMl: z.int(withError('invalid_volume')).min(1).max(1_000_000).nullable(),
  barcode: barcodeSchema.nullable(),
  category: createTextSchema(MAX_LABEL_LENGTH),
  costCents: priceCentsSchema,
  vatRate: vatRateSchema,
  basePriceCents: priceCentsSchema,
  hasOpenPrice: z.boolean(),
  reorderLevel: countSchema,
  imageUrl: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  sourceRef: createTextSchema(MAX_NAME_LENGTH).nullable(),
  archived: z.boolean(),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export const itemEditSchema = itemFieldsSchema.partial().extend({ id: idSchema, updatedAt: timestampSchema });
export type ItemEdit = z.infer<typeof itemEditSchema>;

export const itemSchema = itemFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
  stockQty: z.int(),
  /** An item with sales can be archived but not deleted. */
  hasSales: z.boolean(),
  deleted: z.boolean(),
  updatedAt: timestampSchema,
  revision: z.int(),
});
export type Item = z.infer<typeof itemSchema>;

/** Returns the item that a first `edit` creates, or null if `edit` lacks `name` or `basePriceCents`. */
export function createItem(edit: ItemEdit, shop: { id: string; defaultVatRate: VatRate }): Item | null {
  const { name, basePriceCents } = edit;
  if (name === undefined || basePriceCents === undefined) return null;
  return {
    type: 'other',
    wineColor: null,
    producer: null,
    vintage: null,
    volumeMl: null,
    barcode: null,
    category: '',
    costCents: 0,
    vatRate: shop.defaultVatRate,
    hasOpenPrice: false,
    reorderLevel: 0,
    imageUrl: null,
    sourceRef: null,
    archived: false,
    ...edit,
    name,
    basePriceCents,
    shopId: shop.id,
    stockQty: 0,
    hasSales: false,
    deleted: false,
    revision: 0,
  };
}
