import { dayReportSchema, idSchema, timestampSchema, type Api, type DayReport } from '@muselet/domain';
import { z } from 'zod';
import { ignoreError } from '../services/appError';
import type { JsonStorage } from '../services/storage/jsonStorage';
import { loadPersistedStore, type PersistedStore } from '../services/storage/persistedStore';
import type { ServerClock } from '../services/sync/serverClock';

const DAY_REPORT_MAX_AGE_MS = 5 * 60_000;
const BEST_SELLERS_MAX_AGE_MS = 60 * 60_000;

const dayReportStateSchema = z.object({ report: dayReportSchema.nullable() });
const bestSellersStateSchema = z.object({
  itemIds: z.array(idSchema),
  fetchedAt: timestampSchema.nullable(),
});

/** Figures that the server computes and that the device keeps for offline use. */
export interface ServerSnapshots {
  dayReport: PersistedStore<z.infer<typeof dayReportStateSchema>>;
  bestSellers: PersistedStore<z.infer<typeof bestSellersStateSchema>>;
  fetchDayReport(): Promise<DayReport>;
  refreshStale(zCounter: number): Promise<void>;
}

export async function loadServerSnapshots(
  api: Api,
  storage: JsonStorage,
  clock: ServerClock,
): Promise<ServerSnapshots> {
  const [dayReport, bestSellers] = await Promise.all([
    loadPersistedStore(storage, 'day-report', dayReportStateSchema, { report: null }),
    loadPersistedStore(storage, 'best-sellers', bestSellersStateSchema, { itemIds: [], fetchedAt: null }),
  ]);
  const getAgeMs = (timestamp: string): number => Date.parse(clock.getTimestamp()) - Date.parse(timestamp);

  async function fetchDayReport(): Promise<DayReport> {
    const report = await api.request('getDayReport', {});
    await dayReport.save({ report }).catch(ignoreError);
    return report;
  }

  return {
    dayReport,
    bestSellers,
    fetchDayReport,
    async refreshStale(zCounter) {
      const { report } = dayReport.getState();
      if (report?.lastZNumber !== zCounter || getAgeMs(report.generatedAt) > DAY_REPORT_MAX_AGE_MS) {
        await fetchDayReport();
      }
      const { fetchedAt } = bestSellers.getState();
      if (fetchedAt === null || getAgeMs(fetchedAt) > BEST_SELLERS_MAX_AGE_MS) {
        await bestSellers.save({
          ...(await api.request('listBestSellers', {})),
          fetchedAt: clock.getTimestamp(),
        });
      }
    },
  };
}
