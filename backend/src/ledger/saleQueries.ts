import type { LedgerSale, Payment, SaleLine, SaleStockMove } from '@muselet/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { SALE_STOCK_MOVE_COLUMNS } from '../catalogue/stockMoveColumns';
import type { Database } from '../db/database';
import { toSqlName } from '../db/expressions';
import { CUSTOM_PLAN } from '../db/preparedStatements';
import type { Tables } from '../db/tables';

/** A page is processed without yielding, so its size bounds the delay of other requests. */
const SALE_PAGE_SIZE = 200;
const SALE_COLUMNS = [
  'id',
  'shopId',
  'ledgerSequence',
  'number',
  'businessDay',
  'createdAt',
  'receivedAt',
  'deviceId',
  'memberId',
  'pushedByMemberId',
  'customerId',
  'originalSaleId',
  'refundReason',
  'grossCents',
  'vatCents',
  'marginCents',
  'pointsEarned',
  'pointsRedeemed',
  'anomalies',
  'receiptContext',
  'formatVersion',
  'hash',
  'revision',
] as const;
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

export type SaleQuery = SelectQueryBuilder<Tables, 'sales', Tables['sales']>;

/** Builds a subquery on `sales` that returns a sale's rows of `table` as a JSON array, in their original order. */
function selectParts<Part>(
  table: keyof Tables,
  fields: readonly (keyof Part & string)[],
): RawBuilder<Part[]> {
  const columns = fields.map((field) => `${toSqlName(field)} as "${field}"`).join(', ');
  return sql.raw(`array_to_json(array(
    select part from (
      select ${columns} from ${toSqlName(table)}
      where shop_id = sales.shop_id and ledger_sequence = sales.ledger_sequence order by position
    ) part
  ))`);
}

const SALE_PARTS = [
  selectParts<SaleLine>('saleLines', LINE_COLUMNS).as('lines'),
  selectParts<Payment>('payments', PAYMENT_COLUMNS).as('payments'),
  selectParts<SaleStockMove>('stockMoves', SALE_STOCK_MOVE_COLUMNS).as('stockMoves'),
];

/** Loads the shop's sales that `refineQuery` selects, in its order, each with its lines, payments and stock moves. */
export function findSales(
  db: Database,
  shopId: string,
  refineQuery: (query: SaleQuery) => SaleQuery,
): Promise<LedgerSale[]> {
  return refineQuery(db.selectFrom('sales').select(SALE_COLUMNS).where('shopId', '=', shopId))
    .select(SALE_PARTS)
    .execute();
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
        .limit(SALE_PAGE_SIZE)
        .modifyEnd(CUSTOM_PLAN),
    );
    yield sales;
    cursor = sales.at(-1)?.ledgerSequence ?? throughSequence;
  }
}
