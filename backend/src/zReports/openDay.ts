import {
  EMPTY_SALES_SUMMARY,
  summarizeSales,
  type CashMove,
  type OpenDay,
  type RejectedSale,
} from '@muselet/domain';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { readSalePages } from '../ledger/saleQueries';
import { listRegisters, listVoidedRanges } from '../registers/registerQueries';
import { toShop, type ShopRow } from '../shops/shopQueries';
import { findZReport } from './zReportQueries';

export const CASH_MOVE_COLUMNS = ['id', 'kind', 'amountCents', 'reason', 'at', 'memberId'] as const;

export function listCashMoves(db: Database, shopId: string, zNumber: number): Promise<CashMove[]> {
  return db
    .selectFrom('cashMoves')
    .select(CASH_MOVE_COLUMNS)
    .where((where) => where.and({ shopId, zNumber }))
    .orderBy('arrivalOrder')
    .execute();
}

/**
 * Leaves out a sale that a later push stored after all, unless its rejection used up another number.
 * An `id_conflict` is a different sale with the same id.
 */
async function listRejectedSales(db: Database, shopId: string, zNumber: number): Promise<RejectedSale[]> {
  const { rows } = await sql<{ sale: RejectedSale }>`
    select sale from rejected_records
    where shop_id = ${shopId} and z_number = ${zNumber} and sale is not null and (
      code = 'id_conflict' or (
        select shop_id = ${shopId} and (
          code in ('number_taken', 'number_not_reserved') or number = coalesce((sale ->> 'number')::integer, number)
        )
        from sales where id = (sale ->> 'saleId')::uuid
      ) is not true
    )
    order by rejected_at, digest
  `.execute(db);
  return rows.map((row) => row.sale);
}

/** `db` must be a snapshot or hold the shop's row lock, so that `shop` agrees with the other rows. */
export async function loadOpenDay(db: Database, shop: ShopRow): Promise<OpenDay> {
  const { id: shopId, zCounter, lastLedgerSequence, lastSaleHash } = shop;
  const previousZ = await findZReport(db, shopId, { number: zCounter });
  if (previousZ === null && zCounter > 0)
    throw new Error(`Z ${zCounter} of shop ${shopId} is missing; run verify-ledger`);

  let summary = EMPTY_SALES_SUMMARY;
  for await (const sales of readSalePages(
    db,
    shopId,
    previousZ?.lastLedgerSequence ?? 0,
    lastLedgerSequence,
  )) {
    summary = summarizeSales(sales, summary);
  }
  return {
    shop: toShop(shop),
    revision: shop.revision,
    previousZ,
    lastLedgerSequence,
    lastSaleHash,
    summary,
    cashMoves: await listCashMoves(db, shopId, zCounter + 1),
    registers: await listRegisters(db, shopId),
    voidedRanges: await listVoidedRanges(db, shopId, zCounter + 1),
    rejectedSales: await listRejectedSales(db, shopId, zCounter + 1),
  };
}
