import { z } from 'zod';
import { ApiError } from '../api/errors';
import type { Item } from '../catalogue/item';
import { countSchema, hashSchema } from '../common/fields';
import type { Customer } from '../customer/customer';
import type { Sha256 } from '../ledger/hashing';
import type { PriceList } from '../pricing/priceList';
import type { Shop } from '../shop/shop';
import type { SyncRecord } from '../sync/records';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_UNZIPPED_BYTES = 100 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 200;

export const ITEM_IMPORT_FIELDS = [
  'name',
  'price',
  'priceExcludingVat',
  'cost',
  'costIncludingVat',
  'vatRate',
  'stockQty',
  'reorderLevel',
  'producer',
  'vintage',
  'volume',
  'barcode',
  'category',
  'type',
  'wineColor',
  'archived',
  'id',
] as const;
export const CUSTOMER_IMPORT_FIELDS = [
  'name',
  'firstName',
  'email',
  'phone',
  'marketingConsent',
  'points',
  'priceList',
  'company',
  'billingAddress',
  'postalCode',
  'city',
  'legalId',
  'vatNumber',
  'notes',
  'id',
] as const;
export type ItemImportField = (typeof ITEM_IMPORT_FIELDS)[number];
export type CustomerImportField = (typeof CUSTOMER_IMPORT_FIELDS)[number];

const importFieldSchema = z.enum([...ITEM_IMPORT_FIELDS, ...CUSTOMER_IMPORT_FIELDS]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const importKindSchema = z.enum(['items', 'customers']);
export type ImportKind = z.infer<typeof importKindSchema>;

/** A blank cell is an empty string. Only a workbook has numbers. */
export type Cell = string | number;

export interface SheetRow {
  /** The row's number in the spreadsheet, from 1. */
  number: number;
  cells: Cell[];
  /** A stray quotation mark in CSV text can merge the following cells and rows into one cell. */
  hasInvalidQuotes?: boolean;
}

export interface Sheet {
  name: string;
  /** True for CSV text, false for a worksheet. */
  isDelimited: boolean;
  /** Without the blank rows. */
  rows: SheetRow[];
}

export const importRequestSchema = z.object({
  kind: importKindSchema,
  /** The CSV or XLSX file. It is sent with each request, so that the server never stores it. */
  base64: z.string(),
  /** By default, the sheet with the most recognized headers. */
  sheetName: z.string().optional(),
  /** The field of each column, or null to ignore it. By default, they are matched by header. */
  mapping: z
    .array(importFieldSchema.nullable())
    .max(MAX_IMPORT_COLUMNS + 1)
    .optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

const refusalSchema = z.object({
  row: z.int(),
  /** Null if the field that is needed has no column. */
  columnIndex: z.int().nullable(),
  field: importFieldSchema,
  value: z.string(),
  code: z.enum([
    'required',
    'too_long',
    'invalid_text',
    'invalid_price',
    'invalid_count',
    'invalid_vat',
    'invalid_vintage',
    'invalid_volume',
    'invalid_barcode',
    'invalid_email',
    'invalid_phone',
    'invalid_yes_no',
    'ambiguous_number',
    'rounded_barcode',
    'rounded_number',
    'formula_error',
    'unknown_price_list',
    'invalid_quotes',
    'total_row',
    'extra_cells',
    'duplicate_row',
    'several_matches',
  ]),
});
export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalCode = Refusal['code'];

export const importPreviewSchema = z.object({
  /** Identifies the file, sheet and mapping. */
  digest: hashSchema,
  /** If true, the stock of existing items is left as it is now. */
  wasImportedBefore: z.boolean(),
  sheetNames: z.array(z.string()),
  sheetName: z.string(),
  columns: z.array(
    z.object({ header: z.string(), example: z.string(), field: importFieldSchema.nullable() }),
  ),
  newCount: countSchema,
  updatedCount: countSchema,
  unchangedCount: countSchema,
  /** The existing items whose quantity on hand the file replaces. */
  stockChangeCount: countSchema,
  /** One for each refused row. */
  refusals: z.array(refusalSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** What the import of one row writes. An unchanged row has no record. */
export type RowPlan = { isNew: boolean; records: SyncRecord[] } | Refusal;

export interface ImportContext {
  shop: Shop;
  items: readonly Item[];
  customers: readonly Customer[];
  priceLists: readonly PriceList[];
  memberId: string;
  now: string;
  createId: () => string;
  sha256: Sha256;
  /** Lets other requests run while a long file is planned. */
  yieldToEventLoop?: () => Promise<void>;
  /** The digests of the shop's completed imports. */
  importedDigests: readonly string[];
}

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES)
    throw new ApiError(
      'file_too_large',
      `The file must have at most ${MAX_IMPORT_BYTES} bytes, received ${byteCount}`,
    );
}
