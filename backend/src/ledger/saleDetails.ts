import { ApiError, getSaleStatus, groupBy, type LedgerSale, type SaleDetail } from '@muselet/domain';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { matchKeys } from '../db/expressions';
import { findSales } from './saleQueries';

/** Returns, for each of `sequences` that is closed, the first Z whose range reaches it. */
async function findCoveringZReports(
  db: Database,
  shopId: string,
  sequences: number[],
): Promise<Map<number, { id: string; number: number }>> {
  const { rows } = await sql<{ sequence: number; id: string; number: number }>`
    select sequence, z.id, z.number
    from unnest(${sequences}::integer[]) sequence
    cross join lateral (
      select id, number from z_reports
      where shop_id = ${shopId} and last_ledger_sequence >= sequence
      order by last_ledger_sequence, number
      limit 1
    ) z
  `.execute(db);
  return new Map(rows.map((row) => [row.sequence, row]));
}

/** Adds each sale's refunds, status and Z. They are derived, since a stored sale never changes. */
export async function loadSaleDetails(
  db: Database,
  shopId: string,
  sales: readonly LedgerSale[],
): Promise<SaleDetail[]> {
  if (sales.length === 0) return [];
  const saleIds = sales.map((sale) => sale.id);
  const sequences = sales.map((sale) => sale.ledgerSequence);
  const [allRefunds, zBySequence] = await Promise.all([
    findSales(db, shopId, (query) => query.where('originalSaleId', '=', matchKeys(saleIds, 'uuid'))),
    findCoveringZReports(db, shopId, sequences),
  ]);
  allRefunds.sort((left, right) => left.ledgerSequence - right.ledgerSequence);
  const refundsBySaleId = groupBy(allRefunds, (refund) => refund.originalSaleId);
  return sales.map((sale) => {
    const refunds = refundsBySaleId.get(sale.id) ?? [];
    const zReport = zBySequence.get(sale.ledgerSequence);
    const status = getSaleStatus({ original: sale, refunds });
    return { refunds, status, zReportId: zReport?.id ?? null, zNumber: zReport?.number ?? null, ...sale };
  });
}

export async function getSaleDetail(db: Database, shopId: string, id: string): Promise<SaleDetail> {
  const [detail] = await loadSaleDetails(
    db,
    shopId,
    await findSales(db, shopId, (query) => query.where('id', '=', id)),
  );
  if (detail === undefined) throw new ApiError('not_found', `No sale has id ${id}`);
  return detail;
}
