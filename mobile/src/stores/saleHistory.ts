import {
  ApiError,
  getBusinessDay,
  getSaleStatus,
  groupBy,
  indexById,
  isSaleInReport,
  type RouteInput,
  type RouteOutput,
  type Sale,
  type SaleDetail,
} from '@muselet/domain';
import { isAheadOfRevision, type OutboxEntry, type SyncState } from '../services/sync/outbox';
import { listSales } from '../services/sync/outboxQueries';
import { tryServer } from './serverFallback';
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
  /** Why the server was unavailable, or null. With an error, only this device's sales are listed. */
  serverError: ApiError | null;
}

type SaleFilter = RouteInput<'listSales'>;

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
  if (page instanceof ApiError) {
    const sales = toLocalViews(runtime, await archive.readWithOutbox(outbox));
    return {
      sales: sales.filter((sale) => matchesFilter(sale, filter)),
      nextCursor: null,
      serverError: page,
    };
  }

  const localViews = toLocalViews(runtime, entries);
  const serverViews = indexById(page.sales.map((sale) => toServerView(sale, localViews)));
  const unsyncedViews = localViews.filter(
    (sale) =>
      isFirstPage && sale.syncState !== 'synced' && !serverViews.has(sale.id) && matchesFilter(sale, filter),
  );
  return {
    sales: [...unsyncedViews, ...serverViews.values()],
    nextCursor: page.nextCursor,
    serverError: null,
  };
}

/** Online, the server says what is still refundable. Offline, only a sale made on this device is found. */
export async function fetchSale(runtime: ShopRuntime, id: string): Promise<SaleView> {
  const { api, outbox, archive } = runtime;
  const { entries } = outbox.store.getState();
  const isUnsynced = entries.some((entry) => entry.record.data.id === id && entry.syncState !== 'synced');
  const serverSale = isUnsynced ? null : await tryServer(runtime, () => api.request('getSale', { id }));
  if (serverSale !== null && !(serverSale instanceof ApiError))
    return toServerView(serverSale, listSales(entries));

  const relatedEntries = (await archive.readWithOutbox(outbox)).filter(
    ({ record }) => record.type === 'sale' && (record.data.id === id || record.data.originalSaleId === id),
  );
  const localSale = toLocalViews(runtime, relatedEntries).find((sale) => sale.id === id);
  if (localSale === undefined)
    throw serverSale ?? new ApiError('not_found', `Sale ${id} is not stored on this device`);
  return localSale;
}
