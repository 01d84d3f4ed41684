import {
  groupBy,
  indexById,
  type EditHistory,
  type LedgerSale,
  type Member,
  type PushReferences,
  type PushState,
  type StoredStockMove,
  type Versioned,
} from '@muselet/domain';
import { sql } from 'kysely';
import { STOCK_MOVE_COLUMNS } from '../catalogue/stockMoveColumns';
import type { Database } from '../db/database';
import { matchAny, matchKeys } from '../db/expressions';
import { findSales } from '../ledger/saleQueries';
import { listRegisters } from '../registers/registerQueries';
import { listAllMembers } from '../shops/memberQueries';
import { toShop, type ShopRow } from '../shops/shopQueries';
import { CASH_MOVE_COLUMNS } from '../zReports/openDay';

interface Loader {
  db: Database;
  shopId: string;
  /** Collects the ids that were found in another shop. */
  foreignIds: Set<string>;
}

/** Runs `runQuery`, which looks `ids` up across all shops, and returns the rows of this shop. */
async function loadOwnRows<Row extends { id: string; shopId: string }>(
  { shopId, foreignIds }: Loader,
  ids: readonly string[],
  runQuery: () => Promise<Row[]>,
): Promise<Row[]> {
  const rows = ids.length === 0 ? [] : await runQuery();
  for (const row of rows) if (row.shopId !== shopId) foreignIds.add(row.id);
  return rows.filter((row) => row.shopId === shopId);
}

function indexVersioned<Row extends { id: string; editHistory: EditHistory }>(
  rows: Row[],
): Map<string, Versioned<Omit<Row, 'editHistory'>>> {
  return new Map(rows.map(({ editHistory, ...entity }) => [entity.id, { entity, history: editHistory }]));
}

async function loadItems(loader: Loader, ids: string[]): Promise<Pick<PushState, 'items' | 'earlyStock'>> {
  const { db, shopId } = loader;
  const items = indexVersioned(
    await loadOwnRows(loader, ids, () =>
      db.selectFrom('items').selectAll().where('id', '=', matchKeys(ids, 'uuid')).execute(),
    ),
  );
  const missingIds = ids.filter((id) => !items.has(id));
  if (missingIds.length === 0) return { items, earlyStock: new Map() };

  const moves = await db
    .selectFrom('stockMoves')
    .select(['itemId', 'delta', 'reason', 'costCents'])
    .where('shopId', '=', shopId)
    .where('itemId', '=', matchAny(missingIds))
    .orderBy('revision')
    .execute();
  return { items, earlyStock: groupBy(moves, (move) => move.itemId) };
}

async function loadCustomers(
  loader: Loader,
  ids: string[],
): Promise<Pick<PushState, 'customers' | 'earlyBalances'>> {
  const { db, shopId } = loader;
  const customers = indexVersioned(
    await loadOwnRows(loader, ids, () =>
      db.selectFrom('customers').selectAll().where('id', '=', matchKeys(ids, 'uuid')).execute(),
    ),
  );
  const missingIds = ids.filter((id) => !customers.has(id));
  if (missingIds.length === 0) return { customers, earlyBalances: new Map() };

  const { rows } = await sql<{ customerId: string; points: number; totalSpentCents: number }>`
    select customer_id, sum(points_earned::bigint - points_redeemed) as points, sum(gross_cents) as total_spent_cents
    from sales where shop_id = ${shopId} and customer_id = any(${missingIds}) group by customer_id
  `.execute(db);
  return {
    customers,
    earlyBalances: new Map(rows.map(({ customerId, ...balance }) => [customerId, balance])),
  };
}

/** Loads the stored sales among `saleIds` with their refunds. For new sales, the first lookup finds nothing. */
async function loadSales(
  loader: Loader,
  { saleIds, saleNumbers }: PushReferences,
): Promise<Pick<PushState, 'sales' | 'takenNumbers'>> {
  const { db, shopId } = loader;
  const keys = await loadOwnRows(loader, saleIds, async () => {
    const { rows } = await sql<Pick<LedgerSale, 'id' | 'shopId' | 'number'>>`
      select id, shop_id, number from sales where id = ${matchKeys(saleIds, 'uuid')}
      union all
      select id, shop_id, number from sales where shop_id = ${shopId} and number = ${matchKeys(saleNumbers, 'integer')}
    `.execute(db);
    return rows;
  });
  const takenNumbers = new Set(keys.map((key) => key.number));
  if (keys.length === 0) return { sales: new Map(), takenNumbers };

  const storedIds = matchAny(keys.map((key) => key.id));
  const sales = await findSales(db, shopId, (query) =>
    query.where((where) => where('id', '=', storedIds).or('originalSaleId', '=', storedIds)),
  );
  return { sales: indexById(sales), takenNumbers };
}

async function loadMoves(
  loader: Loader,
  { stockMoveIds, cashMoveIds }: PushReferences,
): Promise<Pick<PushState, 'stockMoves' | 'cashMoves'>> {
  const { db } = loader;
  const stockMoves = await loadOwnRows(loader, stockMoveIds, () =>
    db
      .selectFrom('stockMoves')
      .select(['shopId', ...STOCK_MOVE_COLUMNS])
      .where('id', '=', matchAny(stockMoveIds))
      .where('saleId', 'is', null)
      .$narrowType<Pick<StoredStockMove, 'reason'>>()
      .execute(),
  );
  const cashMoves = await loadOwnRows(loader, cashMoveIds, () =>
    db
      .selectFrom('cashMoves')
      .select(['shopId', ...CASH_MOVE_COLUMNS])
      .where('id', '=', matchAny(cashMoveIds))
      .execute(),
  );
  return {
    stockMoves: indexById(stockMoves.map(({ shopId: _shopId, ...move }) => move)),
    cashMoves: indexById(cashMoves.map(({ shopId: _shopId, ...move }) => move)),
  };
}

async function loadReceiptEmailIds(loader: Loader, ids: string[]): Promise<Set<string>> {
  const rows = await loadOwnRows(loader, ids, () =>
    loader.db.selectFrom('receiptEmails').select(['id', 'shopId']).where('id', '=', matchAny(ids)).execute(),
  );
  return new Set(rows.map((row) => row.id));
}

async function loadPointsAdjustments(loader: Loader, ids: string[]): Promise<PushState['pointsAdjustments']> {
  return indexById(
    await loadOwnRows(loader, ids, () =>
      loader.db.selectFrom('pointsAdjustments').selectAll().where('id', '=', matchAny(ids)).execute(),
    ),
  );
}

async function loadPriceListIds({ db, shopId }: Loader): Promise<Set<string>> {
  const rows = await db
    .selectFrom('priceLists')
    .select('id')
    .where('shopId', '=', shopId)
    .where('deleted', '=', false)
    .execute();
  return new Set(rows.map((row) => row.id));
}

/** Loads what a push can read, with a fixed number of queries. `db` must hold the shop's row lock. */
export async function loadPushState(
  db: Database,
  shop: ShopRow,
  pusher: Member,
  references: PushReferences,
): Promise<PushState> {
  const { id: shopId, revision, lastLedgerSequence, lastSaleHash, itemCount, customerCount } = shop;
  const loader = { db, shopId, foreignIds: new Set<string>() };
  const registers = await listRegisters(db, shopId);
  const namesOtherMember = references.memberIds.some((id) => id !== pusher.id);
  return {
    shop: toShop(shop),
    counters: { revision, lastLedgerSequence, lastSaleHash, itemCount, customerCount },
    members: indexById(namesOtherMember ? await listAllMembers(db, shopId) : [pusher]),
    registers: new Map(registers.map((register) => [register.deviceId, register])),
    ...(await loadItems(loader, references.itemIds)),
    ...(await loadCustomers(loader, references.customerIds)),
    ...(await loadMoves(loader, references)),
    ...(await loadSales(loader, references)),
    pointsAdjustments: await loadPointsAdjustments(loader, references.pointsAdjustmentIds),
    priceListIds: references.customerIds.length === 0 ? new Set() : await loadPriceListIds(loader),
    receiptEmailIds: await loadReceiptEmailIds(loader, references.receiptEmailIds),
    foreignIds: loader.foreignIds,
  };
}
