import {
  collectPushReferences,
  getRegisterAssignment,
  ingestPush,
  parseRecords,
  type ParsedRouteInput,
  type RouteOutput,
} from '@muselet/domain';
import type { ShopContext } from '../http/handlerTypes';
import { computeSha256 } from '../sha256';
import { runWithShopLock } from '../shops/shopQueries';
import { loadPushState } from './loadPushState';
import { storePushChanges } from './storePushChanges';

/** One transaction: load what the records refer to, apply the domain's rules in memory, store the changes. */
export function pushRecords(
  context: ShopContext,
  request: ParsedRouteInput<'pushRecords'>,
): Promise<RouteOutput<'pushRecords'>> {
  const { member, deviceId, clock } = context;
  const records = parseRecords(request.records);
  return runWithShopLock(context, async (transaction, shop) => {
    const state = await loadPushState(transaction, shop, collectPushReferences(records));
    const push = { state, pusher: member, deviceId, now: clock.now().toISOString(), sha256: computeSha256 };
    const { results, changes } = ingestPush(push, records, request.deviceStatus);
    await storePushChanges(transaction, context, { shop, counters: state.counters, changes });

    const register = state.registers.get(deviceId);
    return { results, register: register === undefined ? null : getRegisterAssignment(register) };
  });
}
