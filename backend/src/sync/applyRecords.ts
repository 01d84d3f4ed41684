import {
  collectPushReferences,
  getRegisterAssignment,
  ingestPush,
  parseRecords,
  syncRecordSchema,
  type DeviceStatus,
  type ParsedRecord,
  type ParsedRouteInput,
  type RouteOutput,
} from '@muselet/domain';
import { z } from 'zod';
import type { Database } from '../db/database';
import type { ShopContext } from '../http/handlerTypes';
import { computeSha256 } from '../sha256';
import { runWithShopLock, type ShopRow } from '../shops/shopQueries';
import { loadPushState } from './loadPushState';
import { storePushChanges, type PushOutcome } from './storePushChanges';

const compiledRecordSchema = z.compile(syncRecordSchema);

/** Who sends records, and from where. */
export type RecordOrigin = Pick<ShopContext, 'shopId' | 'member' | 'deviceId' | 'clock'>;

interface RecordBatch {
  shop: ShopRow;
  records: readonly ParsedRecord[];
  deviceStatus?: DeviceStatus;
}

/** Loads what the records refer to, and applies the domain's rules in memory. It writes nothing. */
export async function ingestRecords(
  transaction: Database,
  { member, deviceId, clock }: RecordOrigin,
  { shop, records, deviceStatus }: RecordBatch,
): Promise<{ response: RouteOutput<'pushRecords'>; outcome: PushOutcome }> {
  const state = await loadPushState(transaction, shop, member, collectPushReferences(records));
  const storedItems = new Map(state.items);
  const push = { state, pusher: member, deviceId, now: clock.now().toISOString(), sha256: computeSha256 };
  const { results, changes } = ingestPush(push, records, deviceStatus);
  const register = state.registers.get(deviceId);
  return {
    response: { results, register: register === undefined ? null : getRegisterAssignment(register) },
    outcome: { shop, storedItems, counters: state.counters, changes },
  };
}

/** Applies a device's records and stores their changes, in one transaction under the shop's row lock. */
export function applyRecords(
  context: ShopContext,
  { records: rawRecords, deviceStatus }: ParsedRouteInput<'pushRecords'>,
): Promise<RouteOutput<'pushRecords'>> {
  const records = parseRecords(rawRecords, compiledRecordSchema);
  return runWithShopLock(context, async (transaction, shop) => {
    const { response, outcome } = await ingestRecords(transaction, context, { shop, records, deviceStatus });
    await storePushChanges(transaction, context, outcome);
    return response;
  });
}
