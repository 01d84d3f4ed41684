import {
  findEarliestOpenDay,
  type EditHistory,
  type PushChanges,
  type RejectedRecord,
  type ShopCounters,
  type Versioned,
} from '@muselet/domain';
import { insertPhotos } from '../catalogue/photos';
import { eraseCustomerTraces } from '../customers/eraseCustomerTraces';
import { insertRows, upsertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import { issueCreditNotes } from '../invoices/invoiceQueries';
import { insertSales } from '../ledger/insertSales';
import { queueReceiptEmails } from '../receipts/receiptEmails';
import { saveRegisters } from '../registers/registerQueries';
import { updateShopProfile, type ShopRow } from '../shops/shopQueries';
import type { RecordOrigin } from './applyRecords';

function toVersionedRows<Entity>(
  entities: Map<string, Versioned<Entity>>,
): (Entity & { editHistory: EditHistory })[] {
  return [...entities.values()].map(({ entity, history }) => ({ ...entity, editHistory: history }));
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

/** `db` must hold the row lock of `shop`, which is the row as it was before the push. */
export async function storePushChanges(
  db: Database,
  context: RecordOrigin,
  { shop, counters, changes }: { shop: ShopRow; counters: ShopCounters; changes: PushChanges },
): Promise<void> {
  const shopId = shop.id;
  const zNumber = shop.zCounter + 1;
  const stockMoveRows = changes.stockMoves.map((move) => ({ ...move, shopId }));
  const cashMoveRows = changes.cashMoves.map((move) => ({ ...move, shopId, zNumber }));
  const adjustmentRows = changes.pointsAdjustments.map((adjustment) => ({ ...adjustment, shopId }));
  const deletedCustomerIds = [...changes.customers.values()].flatMap(({ entity }) =>
    entity.deleted ? entity.id : [],
  );

  await insertSales(db, changes.sales);
  await insertRows(db, 'stockMoves', stockMoveRows);
  await insertRows(db, 'cashMoves', cashMoveRows);
  await queueReceiptEmails(db, shopId, changes.receiptEmails);
  await insertRows(db, 'pointsAdjustments', adjustmentRows);
  await insertPhotos(db, context, changes.photos);
  await issueCreditNotes(db, context, changes.sales);
  await eraseCustomerTraces(db, shopId, deletedCustomerIds);
  await insertRejectedRecords(db, context, zNumber, changes.rejectedRecords);
  await upsertRows(db, 'items', ['shopId', 'id'], toVersionedRows(changes.items));
  await upsertRows(db, 'customers', ['shopId', 'id'], toVersionedRows(changes.customers));
  await saveRegisters(db, shopId, [...changes.registers.values()]);

  if (counters.revision > shop.revision)
    await db.updateTable('shops').set(counters).where('id', '=', shopId).execute();
  const earliestOpenDay = findEarliestOpenDay(shop.earliestOpenDay, changes.sales);
  if (earliestOpenDay !== shop.earliestOpenDay) await updateShopProfile(db, shopId, { earliestOpenDay });
}
