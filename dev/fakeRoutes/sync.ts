import { computeSha256 } from '@muselet/backend/sha256';
import {
  buildPullPage,
  findEarliestOpenDay,
  getRegisterAssignment,
  ingestPush,
  parseRecords,
  type ParsedRouteInput,
  type PushChanges,
  type RouteOutput,
  type ShopProfile,
} from '@muselet/domain';
import type { FakeHandlers, ShopContext } from './handlerTypes';
import { issueCreditNotes } from './invoices';
import { listEntities, markProfileChanged, type ShopState } from './state';

/** Stores the changes that `ingestPush` has not already applied to `state`. */
function storeChanges(state: ShopState, changes: PushChanges): void {
  state.dayRecords.cashMoves.push(...changes.cashMoves);
  for (const photo of changes.photos) if (!state.photos.has(photo.id)) state.photos.set(photo.id, photo);
  for (const { digest, sale } of changes.rejectedRecords) {
    if (sale !== null && !state.rejectionDigests.has(digest)) state.dayRecords.rejectedSales.push(sale);
    state.rejectionDigests.add(digest);
  }
  const earliestOpenDay = findEarliestOpenDay(state.earliestOpenDay, changes.sales);
  if (earliestOpenDay !== state.earliestOpenDay) markProfileChanged(state);
  state.earliestOpenDay = earliestOpenDay;
}

export function pushRecords(
  { state, member, deviceId, now }: ShopContext,
  { records, deviceStatus }: ParsedRouteInput<'pushRecords'>,
): RouteOutput<'pushRecords'> {
  const push = { state, pusher: member, deviceId, now, sha256: computeSha256 };
  const { results, changes } = ingestPush(push, parseRecords(records), deviceStatus);
  storeChanges(state, changes);
  issueCreditNotes(state, changes.sales, now);
  const register = state.registers.get(deviceId);
  return { results, register: register === undefined ? null : getRegisterAssignment(register) };
}

function buildProfile({ state, member }: ShopContext): ShopProfile {
  const { shop, members, earliestOpenDay, loyaltyRule } = state;
  const memberNames = Object.fromEntries([...members.values()].map(({ id, name }) => [id, name]));
  return { shop, member, memberNames, earliestOpenDay, loyaltyRule };
}

export const syncHandlers = {
  pushRecords,

  pullChanges(context, { since, profile }) {
    const { items, customers, priceLists, counters, profileRevision } = context.state;
    const selectChanged = <Row extends { revision: number }>(rows: Row[]): Row[] =>
      rows.filter((row) => row.revision > since).sort((left, right) => left.revision - right.revision);
    const changedRows = {
      items: selectChanged(listEntities(items)),
      customers: selectChanged(listEntities(customers)),
      priceLists: selectChanged([...priceLists.values()]),
    };
    return {
      ...buildPullPage(changedRows, counters.revision),
      profile: profile === 'always' || profileRevision > since ? buildProfile(context) : null,
      rowCount: counters.itemCount + counters.customerCount,
      serverTime: context.now,
    };
  },
} satisfies Partial<FakeHandlers>;
