import { hasErrorCode } from '@muselet/domain';
import { ignoreError } from '../services/appError';
import { pushOutbox } from '../services/sync/pushOutbox';
import type { Session } from './session';
import type { ShopRuntime } from './shopRuntime';
import { removeRecordedDraftEntries } from './stockDraft';

export async function runSyncCycle(runtime: ShopRuntime): Promise<void> {
  const { profile, register, puller, orders, archive, outbox, snapshots, photos } = runtime;
  let hasMore = true;
  while (hasMore) {
    // A pull only follows a push that was answered. Otherwise it could return stock that already includes a
    // record still marked local, and that record would be counted twice.
    await pushOutbox({ ...runtime, role: profile.getState().member.role });
    await register.reserveNumbersIfLow();
    ({ hasMore } = await puller.pullPage());
  }
  const { revision } = puller.cursor.getState();
  // A cart or a draft entry must leave storage before its record leaves the outbox, or a restart would restore it.
  await orders.flushCarts();
  await removeRecordedDraftEntries(runtime);
  await archive.compactOutbox(outbox, revision);
  await snapshots.refreshStale(profile.getState().shop.zCounter).catch(ignoreError);
  photos.downloadMissing().catch(ignoreError);
}

/** Keeps `runtime` in sync until the returned function is called. */
export function startShopSync(
  { outbox, orders, sync, customers }: ShopRuntime,
  session: Session,
): () => void {
  // The Register is already on screen. A failure here is reported by the first pull, which loads them too.
  customers.load().catch(ignoreError);

  const unsubscribers = [
    sync.startCycles(),
    outbox.store.subscribe(({ entries }, previous) => {
      if (entries.length > previous.entries.length) void sync.syncNow();
    }),
    orders.store.subscribe(({ parkedCarts }, previous) => {
      if (parkedCarts.length !== previous.parkedCarts.length) void sync.syncNow();
    }),
    sync.store.subscribe(({ error }) => {
      if (hasErrorCode(error, 'not_a_member')) session.refreshMemberships().catch(ignoreError);
    }),
  ];

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
