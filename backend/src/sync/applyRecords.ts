import {
  collectPushReferences,
  getRegisterAssignment,
  ingestPush,
  type DeviceStatus,
  type ParsedRecord,
  type RouteOutput,
  type SyncRecord,
} from '@muselet/domain';
import type { Database } from '../db/database';
import type { ShopContext } from '../http/handlerTypes';
import { computeSha256 } from '../sha256';
import { getShopRow, type ShopRow } from '../shops/shopQueries';
import { loadPushState } from './loadPushState';
import { storePushChanges } from './storePushChanges';

/** Who sends records, and from where. */
export type RecordOrigin = Pick<ShopContext, 'shopId' | 'member' | 'deviceId' | 'clock'>;

interface RecordBatch {
  /** The shop's row as it is now. The transaction must hold its lock. */
  shop: ShopRow;
  records: readonly ParsedRecord[];
  deviceStatus?: DeviceStatus;
}

/** A batch is applied without yielding, so its size bounds the delay of other shops' requests. */
const SERVER_BATCH_SIZE = 250;

/** Loads what the records refer to, applies the domain's rules in memory, and stores the changes. */
export async function applyRecords(
  transaction: Database,
  origin: RecordOrigin,
  { shop, records, deviceStatus }: RecordBatch,
): Promise<RouteOutput<'pushRecords'>> {
  const { member, deviceId, clock } = origin;
  const state = await loadPushState(transaction, shop, collectPushReferences(records));
  const storedItems = new Map(state.items);
  const push = { state, pusher: member, deviceId, now: clock.now().toISOString(), sha256: computeSha256 };
  const { results, changes } = ingestPush(push, records, deviceStatus);
  await storePushChanges(transaction, origin, { shop, storedItems, counters: state.counters, changes });

  const register = state.registers.get(deviceId);
  return { results, register: register === undefined ? null : getRegisterAssignment(register) };
}

/** Applies any number of records that the server built. A rejection throws, which rolls `transaction` back. */
export async function applyServerRecords(
  transaction: Database,
  origin: RecordOrigin,
  records: readonly SyncRecord[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let index = 0; index < records.length; index += SERVER_BATCH_SIZE) {
    onProgress?.(index / records.length);
    const batch = records.slice(index, index + SERVER_BATCH_SIZE).map((record) => ({ raw: record, record }));
    const { results } = await applyRecords(transaction, origin, {
      shop: await getShopRow(transaction, origin.shopId),
      records: batch,
    });
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection !== undefined)
      throw new Error(`Record ${rejection.id} was rejected with ${rejection.code}`);
  }
}
