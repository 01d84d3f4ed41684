import { addLocalRecords, ApiError, type DayReport } from '@muselet/domain';
import { isAheadOfRevision } from '../services/sync/outbox';
import { countPendingLedgerEntries, listCashMoves, listSales } from '../services/sync/outboxQueries';
import { tryServer } from './serverFallback';
import type { ShopRuntime } from './shopRuntime';

/** Returns the server's report or, offline, its last one, with this device's later records added. */
export async function fetchDayReport(runtime: ShopRuntime): Promise<{ report: DayReport; isLocal: boolean }> {
  const { snapshots, outbox, archive, profile, sync } = runtime;
  // A pending record may already be in an earlier Z, if only the response to its push was lost.
  if (countPendingLedgerEntries(outbox.store.getState().entries) > 0) await tryServer(runtime, sync.syncNow);
  const { entries: entriesBeforeRequest } = outbox.store.getState();
  const serverReport = await tryServer(runtime, () => snapshots.fetchDayReport());
  const isLocal = serverReport instanceof ApiError;
  const report = isLocal ? snapshots.dayReport.getState().report : serverReport;
  if (report === null) throw serverReport;

  const entries = isLocal ? await archive.readWithOutbox(outbox) : entriesBeforeRequest;
  const laterEntries = entries.filter((entry) => isAheadOfRevision(entry, report.revision));
  const localRecords = { sales: listSales(laterEntries), cashMoves: listCashMoves(laterEntries) };
  return {
    report: addLocalRecords(report, localRecords, profile.getState().shop.timeZone),
    isLocal,
  };
}
