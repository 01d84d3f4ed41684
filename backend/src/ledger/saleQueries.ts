import { groupBy, type LedgerSale, type SaleStockMove } from '@muselet/domain';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import { matchAny } from '../db/expressions';
import type { Tables } from '../db/tables';

const SALE_PAGE_SIZE = 500;
const LINE_COLUMNS = [
  'id',
  'originalLineId',
  'itemId',
  'name',
  'vintage',
  'category',
  'qty',
  'listPriceCents',
  'unitPriceCents',
  'discountPct',
  'vatRate',
  'vatCents',
  'costCents',
  'lineTotalCents',
  'isLoyaltyEligible',
] as const;
const PAYMENT_COLUMNS = ['method', 'amountCents', 'tenderedCents', 'externalRef'] as const;
const STOCK_MOVE_COLUMNS = ['id', 'itemId', 'delta', 'reason', 'adjustmentReason'] as const;

export type SaleQuery = SelectQueryBuilder<Tables, 'sales', Selectable<Tables['sales']>>;

function indexPartsBySaleId<Part extends { saleId: string | null }>(
  parts: Part[],
): (id: string) => Omit<Part, 'saleId'>[] {
  const partsBySaleId = groupBy(parts, (part) => part.saleId);
  return (id) => (partsBySaleId.get(id) ?? []).map(({ saleId: _saleId, ...part }) => part);
}

/** Loads the shop's sales that `refineQuery` selects, in its order, each with its lines, payments and stock moves. */
export async function findSales(
  db: Database,
  shopId: string,
  refineQuery: (query: SaleQuery) => SaleQuery,
): Promise<LedgerSale[]> {
  const rows = await refineQuery(db.selectFrom('sales').selectAll().where('shopId', '=', shopId)).execute();
  if (rows.length === 0) return [];

  const sequences = rows.map((row) => row.ledgerSequence);
  const isPartOfRows = sql<boolean>`shop_id = ${shopId} and ledger_sequence = ${matchAny(sequences)}`;
  const partOrder = sql`ledger_sequence, position`;
  const getLines = indexPartsBySaleId(
    await db
      .selectFrom('saleLines')
      .select(['saleId', ...LINE_COLUMNS])
      .where(isPartOfRows)
      .orderBy(partOrder)
      .execute(),
  );
  const getPayments = indexPartsBySaleId(
    await db
      .selectFrom('payments')
      .select(['saleId', ...PAYMENT_COLUMNS])
      .where(isPartOfRows)
      .orderBy(partOrder)
      .execute(),
  );
  const getStockMoves = indexPartsBySaleId(
    await db
      .selectFrom('stockMoves')
      .select(['saleId', ...STOCK_MOVE_COLUMNS])
      .where(isPartOfRows)
      .orderBy(partOrder)
      .$narrowType<Pick<SaleStockMove, 'reason'>>()
      .execute(),
  );
  return rows.map(({ transactionId: _transactionId, ...row }) => ({
    ...row,
    lines: getLines(row.id),
    payments: getPayments(row.id),
    stockMoves: getStockMoves(row.id),
  }));
}

/** Yields the sales with `afterSequence < ledgerSequence <= throughSequence`, in order, one page at a time. */
export async function* readSalePages(
  db: Database,
  shopId: string,
  afterSequence: number,
  throughSequence: number,
): AsyncGenerator<LedgerSale[]> {
  let cursor = afterSequence;
  while (cursor < throughSequence) {
    const sales = await findSales(db, shopId, (query) =>
      query
        .where('ledgerSequence', '>', cursor)
        .where('ledgerSequence', '<=', throughSequence)
        .orderBy('ledgerSequence')
        .limit(SALE_PAGE_SIZE),
    );
    yield sales;
    cursor = sales.at(-1)?.ledgerSequence ?? throughSequence;
  }
}
