import { assertShopCapacity, type SyncRecord } from '@muselet/domain';
import { splitIntoChunks } from '../chunks';
import { executeWrites } from '../db/bulkWrite';
import type { Database } from '../db/database';
import { getShopRow, lockShopRow, type ShopRow } from '../shops/shopQueries';
import { ingestRecords, type RecordOrigin } from './applyRecords';
import { buildRecordWrites, storePushChanges, type PushOutcome } from './storePushChanges';

/** A batch is applied without yielding, so its size bounds the delay of other requests. */
const BATCH_SIZE = 250;

type BatchListener = (recordCount: number) => void;

/** The server built `batch` itself, so a rejection throws, which rolls `transaction` back. */
async function ingestBatch(
  transaction: Database,
  origin: RecordOrigin,
  shop: ShopRow,
  batch: readonly SyncRecord[],
): Promise<PushOutcome> {
  const records = batch.map((record) => ({ raw: record, record }));
  const { response, outcome } = await ingestRecords(transaction, origin, { shop, records });
  const rejection = response.results.find((result) => result.status === 'rejected');
  if (rejection !== undefined) throw new Error(`Record ${rejection.id} was rejected with ${rejection.code}`);
  return outcome;
}

/** Applies any number of records that the server built. The shop's row stays locked until `transaction` ends. */
export async function applyServerRecords(
  transaction: Database,
  origin: RecordOrigin,
  records: readonly SyncRecord[],
  onBatchStored?: BatchListener,
): Promise<void> {
  for (const batch of splitIntoChunks(records, BATCH_SIZE)) {
    const shop = await lockShopRow(transaction, origin.shopId);
    await storePushChanges(transaction, origin, await ingestBatch(transaction, origin, shop, batch));
    onBatchStored?.(batch.length);
  }
}

/** An edit without fields only gives its item or customer a new revision. */
function toEmptyEdits({ type, data }: SyncRecord): SyncRecord[] {
  return type === 'item' || type === 'customer'
    ? [{ type, data: { id: data.id, updatedAt: data.updatedAt } }]
    : [];
}

/**
 * Like `applyServerRecords`, for new items and customers with their opening stock and points. No other transaction
 * knows their ids, so the rows are inserted before the shop's row is locked, and pushes continue meanwhile.
 */
export async function applyCreationRecords(
  transaction: Database,
  origin: RecordOrigin,
  records: readonly SyncRecord[],
  onBatchStored: BatchListener,
): Promise<void> {
  const initial = await getShopRow(transaction, origin.shopId);
  let provisional = initial;
  for (const batch of splitIntoChunks(records, BATCH_SIZE)) {
    const outcome = await ingestBatch(transaction, origin, provisional, batch);
    await executeWrites(transaction, buildRecordWrites(outcome));
    provisional = { ...provisional, ...outcome.counters };
    onBatchStored(batch.length);
  }

  const current = await lockShopRow(transaction, origin.shopId);
  const counters = {
    revision: Math.max(current.revision, provisional.revision),
    itemCount: current.itemCount + provisional.itemCount - initial.itemCount,
    customerCount: current.customerCount + provisional.customerCount - initial.customerCount,
  };
  assertShopCapacity('items', counters.itemCount);
  assertShopCapacity('customers', counters.customerCount);
  await transaction.updateTable('shops').set(counters).where('id', '=', origin.shopId).execute();

  // A device may have pulled past the revisions that other writes used meanwhile, and would miss a row that has one.
  // Each record takes at least one revision, so those rows are among the first records.
  const conflictingRecords = records.slice(0, current.revision - initial.revision);
  await applyServerRecords(transaction, origin, conflictingRecords.flatMap(toEmptyEdits));
}
