import { z } from 'zod';
import { dateSchema, idSchema, serialNumberSchema } from '../common/fields';
import { verificationSchema } from '../ledger/verification';
import { saleDetailSchema } from '../sale/sale';
import { closeRequestSchema } from '../zReport/closeRequest';
import { dayReportSchema } from '../zReport/dayReport';
import { periodClosingSchema } from '../zReport/periodClosing';
import { zReportSchema, zReportSummarySchema } from '../zReport/zReport';
import { emptyInputSchema, idInputSchema, serialParameterSchema, type RouteTable } from './routeDefinition';

export const SALES_PAGE_SIZE = 50;
export const Z_REPORTS_PAGE_SIZE = 100;
export const BEST_SELLER_COUNT = 24;
/** Best sellers are ranked over this many of the latest sales. */
export const BEST_SELLER_SALE_COUNT = 1000;

const zNumberInputSchema = z.object({ number: serialParameterSchema });

export const reportRoutes = {
  getDayReport: {
    method: 'GET',
    path: '/day-report',
    access: 'member',
    input: emptyInputSchema,
    output: dayReportSchema,
  },
  closeDay: {
    method: 'POST',
    path: '/z-reports',
    access: 'owner',
    input: closeRequestSchema,
    output: zReportSchema,
  },
  /** Newest first. `periodClosings` are those written by the Zs of the page. `nextCursor` is the next `before`. */
  listZReports: {
    method: 'GET',
    path: '/z-reports',
    access: 'member',
    input: z.object({ before: serialParameterSchema.optional() }),
    output: z.object({
      zReports: z.array(zReportSummarySchema),
      periodClosings: z.array(periodClosingSchema),
      nextCursor: serialNumberSchema.nullable(),
    }),
  },
  getZReport: {
    method: 'GET',
    path: '/z-reports/:number',
    access: 'member',
    input: zNumberInputSchema,
    output: zReportSchema,
  },
  verifyZReport: {
    method: 'GET',
    path: '/z-reports/:number/verification',
    access: 'member',
    input: zNumberInputSchema,
    output: verificationSchema,
  },
  getPeriodClosing: {
    method: 'GET',
    path: '/period-closings/:period',
    access: 'member',
    input: z.object({ period: z.string().regex(/^\d{4}(-\d{2})?$/) }),
    output: periodClosingSchema,
  },
  verifyLedger: {
    method: 'GET',
    path: '/ledger/verification',
    access: 'owner',
    input: emptyInputSchema,
    output: verificationSchema,
    timeoutMs: 10 * 60_000,
  },
  /** Highest `ledgerSequence` first. `nextCursor` is the next `before`. */
  listSales: {
    method: 'GET',
    path: '/sales',
    access: 'member',
    input: z.object({
      businessDay: dateSchema.optional(),
      customerId: idSchema.optional(),
      number: serialParameterSchema.optional(),
      before: serialParameterSchema.optional(),
    }),
    output: z.object({ sales: z.array(saleDetailSchema), nextCursor: serialNumberSchema.nullable() }),
  },
  getSale: {
    method: 'GET',
    path: '/sales/:id',
    access: 'member',
    input: idInputSchema,
    output: saleDetailSchema,
  },
  /** The ids of the items that appear on the most recent sales most often, most frequent first. */
  listBestSellers: {
    method: 'GET',
    path: '/best-sellers',
    access: 'member',
    input: emptyInputSchema,
    output: z.object({ itemIds: z.array(idSchema) }),
  },
} as const satisfies RouteTable;
