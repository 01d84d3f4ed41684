import {
  findEarliestOpenDay,
  type EditHistory,
  type Item,
  type PushChanges,
  type RejectedRecord,
  type ShopCounters,
  type Versioned,
} from '@muselet/domain';
import { insertPhotos } from '../catalogue/photos';
import { eraseCustomerTraces } from '../customers/eraseCustomerTraces';
import { buildInsert, buildUpdate, executeWrites, upsertRows, type Write } from '../db/bulkWrite';
import type { Database } from '../db/database';
import { issueCreditNotes } from '../invoices/invoiceQueries';
import { buildSaleInserts } from '../ledger/saleInserts';
import { queueReceiptEmails } from '../receipts/receiptEmails';
import { updateShopProfile, type ShopRow } from '../shops/shopQueries';
import type { RecordOrigin } from './applyRecords';

export interface PushOutcome {
  /** The shop's row before the push. */
  shop: ShopRow;
  /** The items that the push refers to, as they were before it. */
  storedItems: ReadonlyMap<string, Versioned<Item>>;
  counters: ShopCounters;
  changes: PushChanges;
}

function toVersionedRow<Entity>({
  entity,
  history,
}: Versioned<Entity>): Entity & { editHistory: EditHistory } {
  return { editHistory: history, ...entity };
}

/** A sale changes three columns of an item. Sending only those is a tenth of the whole row with its edit history. */
function buildItemWrites({ storedItems, changes }: PushOutcome): Write[] {
  const stockRows: Pick<Item, 'id' | 'stockQty' | 'hasSales' | 'revision'>[] = [];
  const editedItems: Versioned<Item>[] = [];
  for (const item of changes.items.values()) {
    const { id, stockQty, hasSales, revision } = item.entity;
    const stockRow = { id, stockQty, hasSales, revision };
    const stored = storedItems.get(id);
    const fields = Object.keys(item.entity) as (keyof Item)[];
    const isStockChange =
      stored?.history === item.history &&
      fields.every((field) => field in stockRow || item.entity[field] === stored.entity[field]);
    if (isStockChange) stockRows.push(stockRow);
    else editedItems.push(item);
  }
  return [
    buildUpdate('items', stockRows),
    buildInsert('items', editedItems.map(toVersionedRow), ['shopId', 'id']),
  ];
}

/** A record that is rejected again, after a lost response or a Retry, is kept once. */
async function insertRejectedRecords(
  db: Database,
  context: RecordOrigin,
  zNumber: number,
  records: RejectedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const { shopId, deviceId, member, clock } = context;
  const origin = {
    shopId,
    zNumber,
    deviceId,
    pushedByMemberId: member.id,
    rejectedAt: clock.now().toISOString(),
  };
  await db
    .insertInto('rejectedRecords')
    .values(records.map((record) => ({ ...record, ...origin })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Builds the writes of the records' own rows, except those of deleted customers. */
export function buildRecordWrites(outcome: PushOutcome): Write[] {
  const { shop, changes } = outcome;
  const shopId = shop.id;
  const stockMoveRows = changes.stockMoves.map((move) => ({ ...move, shopId }));
  const cashMoveRows = changes.cashMoves.map((move) => ({ ...move, shopId, zNumber: shop.zCounter + 1 }));
  const adjustmentRows = changes.pointsAdjustments.map((adjustment) => ({ ...adjustment, shopId }));
  const customerRows = [...changes.customers.values()].map(toVersionedRow).filter((row) => !row.deleted);
  return [
    ...buildSaleInserts(changes.sales),
    ...buildItemWrites(outcome),
    buildInsert('stockMoves', stockMoveRows),
    buildInsert('cashMoves', cashMoveRows),
    buildInsert('pointsAdjustments', adjustmentRows),
    buildInsert('customers', customerRows, ['shopId', 'id']),
  ];
}

/** `db` must hold the shop's row lock. An ordinary sale takes one statement: the other steps have no row to write. */
export async function storePushChanges(
  db: Database,
  context: RecordOrigin,
  outcome: PushOutcome,
): Promise<void> {
  const { shop, counters, changes } = outcome;
  const shopId = shop.id;
  const registerRows = [...changes.registers.values()].map((register) => ({ ...register, shopId }));
  const deletedCustomerRows = [...changes.customers.values()]
    .map(toVersionedRow)
    .filter((row) => row.deleted);
  const deletedCustomerIds = deletedCustomerRows.map((row) => row.id);

  await executeWrites(db, [
    ...buildRecordWrites(outcome),
    buildInsert('registers', registerRows, ['shopId', 'deviceId']),
    buildUpdate('shops', counters.revision > shop.revision ? [{ ...counters, id: shopId }] : []),
  ]);
  await queueReceiptEmails(db, shopId, changes.receiptEmails);
  await insertPhotos(db, context, changes.photos);
  await issueCreditNotes(db, context, changes.sales);
  await insertRejectedRecords(db, context, shop.zCounter + 1, changes.rejectedRecords);
  // Traces are found by the stored email, so a deleted customer's own row is written last.
  await eraseCustomerTraces(db, shopId, deletedCustomerIds);
  await upsertRows(db, 'customers', ['shopId', 'id'], deletedCustomerRows);

  const earliestOpenDay = findEarliestOpenDay(shop.earliestOpenDay, changes.sales);
  if (earliestOpenDay !== shop.earliestOpenDay) await updateShopProfile(db, shopId, { earliestOpenDay });
}
