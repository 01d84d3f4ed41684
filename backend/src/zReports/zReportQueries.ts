import type { PeriodClosing, ZReport } from '@muselet/domain';
import { insertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import { matchAny } from '../db/expressions';
import type { Tables } from '../db/tables';

function toZReport({ details, requestId: _requestId, ...columns }: Tables['zReports']): ZReport {
  return { ...details, ...columns };
}

function toPeriodClosing({ details, ...columns }: Tables['periodClosings']): PeriodClosing {
  return { ...details, ...columns };
}

export async function findZReport(
  db: Database,
  shopId: string,
  key: { number: number } | { requestId: string },
): Promise<ZReport | null> {
  const row = await db
    .selectFrom('zReports')
    .selectAll()
    .where((where) => where.and({ shopId, ...key }))
    .executeTakeFirst();
  return row === undefined ? null : toZReport(row);
}

/** `period` is YYYY-MM or YYYY. The result is in order of number. */
export async function listPeriodZReports(db: Database, shopId: string, period: string): Promise<ZReport[]> {
  const rows = await db
    .selectFrom('zReports')
    .selectAll()
    .where('shopId', '=', shopId)
    .where((where) => where(where.cast<string>('businessDay', 'text'), '^@', period))
    .orderBy('number')
    .execute();
  return rows.map(toZReport);
}

export function insertZReport(db: Database, zReport: ZReport, requestId: string): Promise<void> {
  const {
    id,
    shopId,
    number,
    businessDay,
    closedAt,
    lastLedgerSequence,
    salesCount,
    grossCents,
    checksum,
    ...details
  } = zReport;
  return insertRows(db, 'zReports', [
    {
      id,
      shopId,
      requestId,
      number,
      businessDay,
      closedAt,
      lastLedgerSequence,
      salesCount,
      grossCents,
      checksum,
      details,
    },
  ]);
}

export function insertPeriodClosings(db: Database, closings: readonly PeriodClosing[]): Promise<void> {
  const rows = closings.map(({ shopId, period, zNumber, checksum, ...details }) => ({
    shopId,
    period,
    zNumber,
    checksum,
    details,
  }));
  return insertRows(db, 'periodClosings', rows);
}

/** Returns the closings written by the Zs in `zNumbers`, latest period first. */
export async function listPeriodClosings(
  db: Database,
  shopId: string,
  zNumbers: readonly number[],
): Promise<PeriodClosing[]> {
  const rows = await db
    .selectFrom('periodClosings')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('zNumber', '=', matchAny(zNumbers))
    .orderBy('period', 'desc')
    .execute();
  return rows.map(toPeriodClosing);
}

export async function findPeriodClosing(
  db: Database,
  shopId: string,
  period: string,
): Promise<PeriodClosing | null> {
  const row = await db
    .selectFrom('periodClosings')
    .selectAll()
    .where((where) => where.and({ shopId, period }))
    .executeTakeFirst();
  return row === undefined ? null : toPeriodClosing(row);
}
