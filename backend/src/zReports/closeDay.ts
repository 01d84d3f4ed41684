import { randomUUID } from 'node:crypto';
import {
  assertDayClosable,
  buildPeriodClosings,
  buildZReport,
  getPeriod,
  PERIOD_KINDS,
  settleRegister,
  type CloseRequest,
  type OpenDay,
  type ZReport,
} from '@muselet/domain';
import type { Database } from '../db/database';
import type { ShopContext } from '../http/handlerTypes';
import { saveRegisters } from '../registers/registerQueries';
import { computeSha256 } from '../sha256';
import { listAllMembers } from '../shops/memberQueries';
import { runWithShopLock, updateShopProfile } from '../shops/shopQueries';
import { loadOpenDay } from './openDay';
import { findZReport, insertPeriodClosings, insertZReport, listPeriodZReports } from './zReportQueries';

/** Must run before `zReport` is inserted. */
async function closeEndedPeriods(
  transaction: Database,
  { previousZ }: OpenDay,
  zReport: ZReport,
): Promise<void> {
  for (const kind of PERIOD_KINDS) {
    const previousPeriod = previousZ === null ? null : getPeriod(previousZ.businessDay, kind);
    if (previousPeriod === getPeriod(zReport.businessDay, kind)) continue;
    const earlierZReports =
      previousPeriod === null ? [] : await listPeriodZReports(transaction, zReport.shopId, previousPeriod);
    await insertPeriodClosings(
      transaction,
      buildPeriodClosings(kind, earlierZReports, zReport, computeSha256),
    );
  }
}

/** Closes the day under the lock that ingestion takes. A repeated `requestId` returns the Z that it first created. */
export function closeDay(context: ShopContext, request: CloseRequest): Promise<ZReport> {
  return runWithShopLock(context, async (transaction, shop) => {
    const replayedZ = await findZReport(transaction, shop.id, { requestId: request.requestId });
    if (replayedZ !== null) return replayedZ;

    const day = await loadOpenDay(transaction, shop);
    const closedAt = context.clock.now().toISOString();
    assertDayClosable(day, request, closedAt);

    const closing = {
      id: randomUUID(),
      closedAt,
      closedByMemberId: context.member.id,
      countedCashCents: request.countedCashCents,
    };
    const zReport = buildZReport(day, closing, await listAllMembers(transaction, shop.id), computeSha256);
    await closeEndedPeriods(transaction, day, zReport);
    await insertZReport(transaction, zReport, request.requestId);
    await saveRegisters(transaction, shop.id, day.registers.map(settleRegister));
    await updateShopProfile(transaction, shop.id, { zCounter: zReport.number, earliestOpenDay: null });
    return zReport;
  });
}
