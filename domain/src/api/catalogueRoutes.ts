import { z } from 'zod';
import { barcodeSchema } from '../catalogue/barcode';
import { photoSchema } from '../catalogue/photo';
import { productSchema } from '../catalogue/productSearch';
import { createRequiredTextSchema, hashSchema } from '../common/fields';
import { languageSchema } from '../common/language';
import {
  importKindSchema,
  importPreviewSchema,
  importRequestSchema,
  MAX_IMPORT_BYTES,
} from '../import/importTypes';
import { MAX_LABEL_LENGTH } from '../limits';
import { stockHistoryEntrySchema } from '../stock/stockMove';
import {
  documentSchema,
  idInputSchema,
  revisionParameterSchema,
  searchQuerySchema,
  type RouteTable,
} from './routeDefinition';

export const STOCK_MOVES_PAGE_SIZE = 50;
const IMPORT_TIMEOUT_MS = 5 * 60_000;
/** Base64 takes four bytes for three. The rest is room for the other fields. */
const IMPORT_BODY_BYTES = Math.ceil((MAX_IMPORT_BYTES * 4) / 3) + 64 * 1024;

const categoryNameSchema = createRequiredTextSchema(MAX_LABEL_LENGTH);
const importRoute = {
  method: 'POST',
  access: 'owner',
  input: importRequestSchema,
  output: importPreviewSchema,
  timeoutMs: IMPORT_TIMEOUT_MS,
  maxBodyBytes: IMPORT_BODY_BYTES,
} as const;

export const catalogueRoutes = {
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    access: 'owner',
    input: idInputSchema,
    output: z.void(),
  },
  /** Also renames the category in the loyalty rule and in campaigns. An existing `newName` merges the two. */
  renameCategory: {
    method: 'POST',
    path: '/categories/rename',
    access: 'owner',
    input: z.object({ name: categoryNameSchema, newName: categoryNameSchema }),
    output: z.void(),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    access: 'member',
    input: idInputSchema,
    output: photoSchema,
  },
  searchProducts: {
    method: 'GET',
    path: '/products/search',
    access: 'user',
    input: z.object({ q: searchQuerySchema, barcode: barcodeSchema.optional() }),
    output: z.object({ products: z.array(productSchema) }),
  },
  /** Latest first. `nextCursor` is the next `before`. */
  listStockMoves: {
    method: 'GET',
    path: '/items/:id/stock-moves',
    access: 'member',
    input: idInputSchema.extend({ before: revisionParameterSchema.optional() }),
    output: z.object({ moves: z.array(stockHistoryEntrySchema), nextCursor: z.int().nullable() }),
  },
  previewImport: { ...importRoute, path: '/imports/preview' },
  runImport: { ...importRoute, path: '/imports' },
  getImportProgress: {
    method: 'GET',
    path: '/imports/:digest/progress',
    access: 'owner',
    input: z.object({ digest: hashSchema }),
    output: z.object({ fraction: z.number() }),
  },
  exportList: {
    method: 'GET',
    path: '/lists/:kind/export',
    access: 'owner',
    input: z.object({ kind: importKindSchema, language: languageSchema.default('fr') }),
    output: documentSchema,
  },
} as const satisfies RouteTable;
