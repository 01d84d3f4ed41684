import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS, type Api, type Role } from '@muselet/domain';
import type { DeviceRegister } from '../../stores/deviceRegister';
import type { Orders } from '../../stores/orders';
import type { Outbox, OutboxEntry } from './outbox';
import { countPendingLedgerEntries } from './outboxQueries';

/** A character takes at most 3 bytes in UTF-8. The remaining margin keeps a batch quick on a weak signal. */
const MAX_BATCH_CHARACTERS = MAX_PUSH_BYTES / 16;

export interface PushDependencies {
  api: Api;
  outbox: Outbox;
  register: DeviceRegister;
  orders: Orders;
  role: Role;
}

/** Returns the longest prefix of `entries` that fits one request. The first entry is always included. */
function takeBatch(entries: readonly OutboxEntry[]): OutboxEntry[] {
  let characterCount = 0;
  return entries.slice(0, MAX_PUSH_RECORDS).filter((entry, index) => {
    characterCount += JSON.stringify(entry.record).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTERS;
  });
}

/**
 * A cashier offers an owner's change of stock or points once. The server may have it already, from a push whose
 * response was lost, and the device would otherwise count it twice.
 */
function mustWaitForOwner(entry: OutboxEntry, outbox: Outbox): boolean {
  const changesBalance = entry.record.type === 'stockMove' || entry.record.type === 'pointsAdjustment';
  return entry.isOwnerOnly && (!changesBalance || outbox.wasForbidden(entry));
}

/** The edits of one entity stay in order, so those behind one that waits for an owner wait too. */
function listSendableEntries(outbox: Outbox, role: Role): OutboxEntry[] {
  const localEntries = outbox.store.getState().entries.filter((entry) => entry.syncState === 'local');
  if (role === 'owner') return localEntries;
  const waitingIds = new Set<string>();
  return localEntries.filter((entry) => {
    if (mustWaitForOwner(entry, outbox)) waitingIds.add(entry.record.data.id);
    return !waitingIds.has(entry.record.data.id);
  });
}

/** Sends every record that `role` may send, oldest first. A register also reports its status, even with no record. */
export async function pushOutbox({ api, outbox, register, orders, role }: PushDependencies): Promise<void> {
  let lastSentSequence = 0;
  let hasMore = true;
  while (hasMore) {
    const { entries } = outbox.store.getState();
    const sendableEntries = listSendableEntries(outbox, role).filter(
      ({ sequence }) => sequence > lastSentSequence,
    );
    const batch = takeBatch(sendableEntries);
    const isRegister = register.store.getState().assignment !== null;
    if (batch.length === 0 && !isRegister) return;

    const deviceStatus = {
      parkedOrderCount: orders.store.getState().parkedCarts.length,
      pendingRecordCount: countPendingLedgerEntries(entries) - countPendingLedgerEntries(batch),
      lastSaleNumber: register.getLastSaleNumber(),
    };
    const records = batch.map((entry) => entry.record);
    const response = await api.request('pushRecords', isRegister ? { records, deviceStatus } : { records });
    await outbox.applyResults(batch, response.results);
    await register.applyAssignment(response.register);

    lastSentSequence = batch.at(-1)?.sequence ?? lastSentSequence;
    hasMore = batch.length < sendableEntries.length;
  }
}
