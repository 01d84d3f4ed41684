import {
  addLocalRecords,
  ApiError,
  getBusinessDay,
  getSaleStatus,
  groupBy,
  indexById,
  isSaleInReport,
  type DayReport,
  type RouteInput,
  type RouteOutput,
  type Sale,
  type SaleDetail,
} from '@muselet/domain';
import { isAheadOfRevision, type OutboxEntry, type SyncState } from '../services/sync/outbox';
import { countPendingLedgerEntries, listCashMoves, listSales } from '../services/sync/outboxQueries';
import { isServerUnavailable } from '../services/sync/syncScheduler';
import type { ShopRuntime } from './shopRuntime';

/** A sale as the history shows it, whether it comes from the server or from this device. */
export interface SaleView extends Sale, Pick<SaleDetail, 'status' | 'zNumber' | 'anomalies' | 'businessDay'> {
  syncState: SyncState;
  refunds: Sale[];
  /** Offline, a sale can be known to be closed while its `zNumber` is not. */
  isClosed: boolean;
}

export interface SalesPage {
  sales: SaleView[];
  nextCursor: number | null;
  /** True if the server was unavailable, so that only this device's sales are listed. */
  isLocal: boolean;
}

type SaleFilter = RouteInput<'listSales'>;

/** Resolves to null if the server is unavailable, without waiting when that is already known. */
async function tryServer<Result>(
  { sync }: ShopRuntime,
  request: () => Promise<Result>,
): Promise<Result | null> {
  if (sync.store.getState().isOffline) return null;
  try {
    return await request();
  } catch (error) {
    if (isServerUnavailable(error)) return null;
    throw error;
  }
}

/** Newest first. */
function toLocalViews({ profile, snapshots }: ShopRuntime, entries: readonly OutboxEntry[]): SaleView[] {
  const { report } = snapshots.dayReport.getState();
  const refundsBySaleId = groupBy(listSales(entries), (sale) => sale.originalSaleId);
  const views = entries.flatMap((entry) => {
    if (entry.record.type !== 'sale') return [];
    const sale = entry.record.data;
    const refunds = refundsBySaleId.get(sale.id) ?? [];
    return {
      ...sale,
      syncState: entry.syncState,
      refunds,
      status: getSaleStatus({ original: sale, refunds }),
      businessDay: getBusinessDay(sale.createdAt, profile.getState().shop.timeZone),
      anomalies: [],
      zNumber: null,
      isClosed:
        report !== null &&
        entry.syncState === 'synced' &&
        !isAheadOfRevision(entry, report.revision) &&
        !isSaleInReport(report, sale),
    };
  });
  return views.reverse();
}

/** Adds the refunds of `localSales` that the server does not have yet. */
function toServerView(sale: SaleDetail, localSales: readonly Sale[]): SaleView {
  const localRefunds = localSales.filter(({ originalSaleId }) => originalSaleId === sale.id);
  const refunds = [...indexById<Sale>([...sale.refunds, ...localRefunds]).values()];
  return {
    ...sale,
    syncState: 'synced',
    refunds,
    status: getSaleStatus({ original: sale, refunds }),
    isClosed: sale.zNumber !== null,
  };
}

function matchesFilter(
  sale: SaleView,
  { businessDay = sale.businessDay, number = sale.number }: SaleFilter,
): boolean {
  return sale.businessDay === businessDay && sale.number === number;
}

export async function fetchSalesPage(runtime: ShopRuntime, filter: SaleFilter): Promise<SalesPage> {
  const { api, outbox, archive } = runtime;
  const { entries } = outbox.store.getState();
  const isFirstPage = filter.before === undefined;
  const requestPage = (): Promise<RouteOutput<'listSales'>> => api.request('listSales', filter);
  const page = isFirstPage ? await tryServer(runtime, requestPage) : await requestPage();
  if (page === null) {
    const sales = toLocalViews(runtime, await archive.readWithOutbox(outbox));
    return { sales: sales.filter((sale) => matchesFilter(sale, filter)), nextCursor: null, isLocal: true };
  }

  const localViews = toLocalViews(runtime, entries);
  const serverViews = indexById(page.sales.map((sale) => toServerView(sale, localViews)));
  const unsyncedViews = localViews.filter(
    (sale) =>
      isFirstPage && sale.syncState !== 'synced' && !serverViews.has(sale.id) && matchesFilter(sale, filter),
  );
  return { sales: [...unsyncedViews, ...serverViews.values()], nextCursor: page.nextCursor, isLocal: false };
}

/** Online, the server says what is still refundable. Offline, only a sale made on this device is found. */
export async function fetchSale(runtime: ShopRuntime, id: string): Promise<SaleView> {
  const { api, outbox, archive } = runtime;
  const { entries } = outbox.store.getState();
  const isUnsynced = entries.some((entry) => entry.record.data.id === id && entry.syncState !== 'synced');
  const serverSale = isUnsynced ? null : await tryServer(runtime, () => api.request('getSale', { id }));
  if (serverSale !== null) return toServerView(serverSale, listSales(entries));

  const relatedEntries = (await archive.readWithOutbox(outbox)).filter(
    ({ record }) => record.type === 'sale' && (record.data.id === id || record.data.originalSaleId === id),
  );
  const localSale = toLocalViews(runtime, relatedEntries).find((sale) => sale.id === id);
  if (localSale === undefined) throw new ApiError('unreachable', `Sale ${id} is not stored on this device`);
  return localSale;
}

/** Returns the server's report or, offline, its last one, with this device's later records added. */
export async function fetchDayReport(runtime: ShopRuntime): Promise<{ report: DayReport; isLocal: boolean }> {
  const { snapshots, outbox, archive, profile, sync } = runtime;
  // A pending record may already be in an earlier Z, if only the response to its push was lost.
  if (countPendingLedgerEntries(outbox.store.getState().entries) > 0) await tryServer(runtime, sync.syncNow);
  const { entries: entriesBeforeRequest } = outbox.store.getState();
  const serverReport = await tryServer(runtime, () => snapshots.fetchDayReport());
  const report = serverReport ?? snapshots.dayReport.getState().report;
  if (report === null) throw new ApiError('unreachable', 'No day report is stored on this device');

  const entries = serverReport === null ? await archive.readWithOutbox(outbox) : entriesBeforeRequest;
  const laterEntries = entries.filter((entry) => isAheadOfRevision(entry, report.revision));
  const localRecords = { sales: listSales(laterEntries), cashMoves: listCashMoves(laterEntries) };
  return {
    report: addLocalRecords(report, localRecords, profile.getState().shop.timeZone),
    isLocal: serverReport === null,
  };
}
