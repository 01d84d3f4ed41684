import type { JsonStorage } from '../storage/jsonStorage';
import { isAheadOfRevision, readEntries, type Outbox, type OutboxEntry } from './outbox';
import { findLatestSale } from './outboxQueries';

/** For sales and for cash moves. */
const MAX_ARCHIVED_ENTRIES = 1000;
const ARCHIVED_TYPES = ['sale', 'cashMove'];

/** The device's latest synced sales and cash moves, for offline reprints, refunds and reports. Read on demand. */
export interface LedgerArchive {
  getLastSequence(): Promise<number>;
  /** Returns the archived entries and those of `outbox`, oldest first. */
  readWithOutbox(outbox: Outbox): Promise<OutboxEntry[]>;
  /** Takes the entries that the caches include as of `revision` out of `outbox`. */
  compactOutbox(outbox: Outbox, revision: number): Promise<void>;
}

function getSequence(key: string): number {
  return Number(key.split(':')[1]);
}

export function createLedgerArchive(storage: JsonStorage): LedgerArchive {
  async function pruneOldest(): Promise<void> {
    const keys = (await storage.listKeys()).sort((left, right) => getSequence(right) - getSequence(left));
    await storage.remove(
      ARCHIVED_TYPES.flatMap((type) =>
        keys.filter((key) => key.startsWith(`${type}:`)).slice(MAX_ARCHIVED_ENTRIES),
      ),
    );
  }

  return {
    async getLastSequence() {
      return Math.max(0, ...(await storage.listKeys()).map(getSequence));
    },

    async readWithOutbox(outbox) {
      // The outbox is read first: an entry is archived before it leaves the outbox, so none is missed.
      const { entries } = outbox.store.getState();
      const outboxSequences = new Set(entries.map((entry) => entry.sequence));
      const keys = (await storage.listKeys()).filter((key) => !outboxSequences.has(getSequence(key)));
      return [...(await readEntries(storage, keys)), ...entries].sort(
        (left, right) => left.sequence - right.sequence,
      );
    },

    async compactOutbox(outbox, revision) {
      const { entries } = outbox.store.getState();
      // The latest sale stays, since the next receipt number and the cleared cart derive from it.
      const latestSale = findLatestSale(entries);
      const settledEntries = entries.filter(
        (entry) =>
          entry.syncState === 'synced' &&
          !isAheadOfRevision(entry, revision) &&
          entry.record.data !== latestSale,
      );
      const archivedEntries = settledEntries.filter(({ record }) => ARCHIVED_TYPES.includes(record.type));
      for (const entry of archivedEntries)
        await storage.write(`${entry.record.type}:${entry.sequence}`, entry);
      await outbox.remove(settledEntries);
      if (archivedEntries.length > 0) await pruneOldest();
    },
  };
}
