import { z } from 'zod';
import { languageSchema } from '../common/language';
import { dateRangeSchema } from '../statistics/dateRange';
import { statisticsSchema } from '../statistics/statistics';
import { documentSchema, type RouteTable } from './routeDefinition';

export const EXPORT_TYPES = ['journal', 'vat', 'payments'] as const;
export type ExportType = (typeof EXPORT_TYPES)[number];

const STATISTICS_TIMEOUT_MS = 60_000;

export const statisticsRoutes = {
  getStatistics: {
    method: 'GET',
    path: '/statistics',
    access: 'owner',
    input: dateRangeSchema,
    output: statisticsSchema,
    timeoutMs: STATISTICS_TIMEOUT_MS,
  },
  /** The `days` of the statistics alone, which is all that a comparison needs. */
  listDayFigures: {
    method: 'GET',
    path: '/statistics/days',
    access: 'owner',
    input: dateRangeSchema,
    output: statisticsSchema.pick({ days: true }),
    timeoutMs: STATISTICS_TIMEOUT_MS,
  },
  exportAccounts: {
    method: 'GET',
    path: '/exports/:type',
    access: 'owner',
    input: dateRangeSchema.extend({ type: z.enum(EXPORT_TYPES), language: languageSchema.default('fr') }),
    output: documentSchema,
  },
} as const satisfies RouteTable;
