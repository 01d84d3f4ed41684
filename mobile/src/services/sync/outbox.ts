import {
  canPushRecord,
  rejectionCodeSchema,
  type PushResult,
  type Sale,
  type SyncRecord,
} from '@muselet/domain';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../storage/jsonStorage';

/** A record as this app writes it. Its sales always have every field. */
export type OutboxRecord = Exclude<SyncRecord, { type: 'sale' }> | { type: 'sale'; data: Sale };

const recordEnvelopeSchema = z.object({ type: z.string(), data: z.object({ id: z.string() }) });

const outboxEntrySchema = z.object({
  /** The order of creation on this device. It is also the storage key. */
  sequence: z.int(),
  // The server is the judge of a record's content, so a later release never drops what an earlier one stored.
  record: z.custom<OutboxRecord>((record) => recordEnvelopeSchema.safeParse(record).success),
  /** For a sale, the cart that it paid. That cart is not restored after a crash. */
  paidCartId: z.string().optional(),
  syncState: z.enum(['local', 'synced', 'error']),
  isOwnerOnly: z.boolean(),
  /** The server's revision once `synced`. */
  revision: z.int().nullable(),
  rejectionCode: rejectionCodeSchema.nullable(),
  /** True once a user has seen the rejection. */
  isAcknowledged: z.boolean(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type SyncState = OutboxEntry['syncState'];

interface OutboxState {
  /** Oldest first. */
  entries: readonly OutboxEntry[];
  /** The entries that the last update added or changed. */
  changedEntries: readonly OutboxEntry[];
}

export interface Outbox {
  store: StoreApi<OutboxState>;
  /** How many stored values could not be read. They are left in storage. */
  unreadableCount: number;
  /** Stores `record` with one write, then adds it to memory. */
  append(record: OutboxRecord, paidCartId?: string): Promise<void>;
  /** Stores each of `records`, then adds them to memory together. After a failed write, the earlier ones are kept. */
  appendAll(records: readonly OutboxRecord[]): Promise<void>;
  /** `results` are in the order of `entries`. */
  applyResults(entries: readonly OutboxEntry[], results: readonly PushResult[]): Promise<void>;
  /** True if the server has answered `forbidden` for `entry` since the outbox was loaded. */
  wasForbidden(entry: OutboxEntry): boolean;
  acknowledgeRejected(): Promise<void>;
  requeueRejected(): Promise<void>;
  remove(entries: readonly OutboxEntry[]): Promise<void>;
}

/** Returns the readable entries under `keys`, oldest first. */
export async function readEntries(storage: JsonStorage, keys: readonly string[]): Promise<OutboxEntry[]> {
  const values = await storage.readMany(keys);
  return [...values.values()]
    .flatMap((value) => outboxEntrySchema.safeParse(value).data ?? [])
    .sort((left, right) => left.sequence - right.sequence);
}

/** Returns true if server data as of `revision` does not include the effect of `entry` yet. */
export function isAheadOfRevision(entry: OutboxEntry, revision: number): boolean {
  return entry.syncState === 'local' || (entry.revision !== null && entry.revision > revision);
}

function createEntry(sequence: number, record: OutboxRecord, paidCartId?: string): OutboxEntry {
  const isOwnerOnly = !canPushRecord('cashier', record);
  return {
    sequence,
    record,
    paidCartId,
    syncState: 'local',
    isOwnerOnly,
    revision: null,
    rejectionCode: null,
    isAcknowledged: false,
  };
}

function applyResult(entry: OutboxEntry, result: PushResult | undefined): OutboxEntry {
  if (result === undefined) return entry;
  if (result.status === 'accepted') return { ...entry, syncState: 'synced', revision: result.revision };
  if (result.code === 'forbidden') return { ...entry, isOwnerOnly: true };
  return { ...entry, syncState: 'error', rejectionCode: result.code };
}

/** Sequences continue above `lastArchivedSequence`, so that they stay unique after entries leave the outbox. */
export async function loadOutbox(storage: JsonStorage, lastArchivedSequence: number): Promise<Outbox> {
  const keys = await storage.listKeys();
  const initialEntries = await readEntries(storage, keys);
  const store = createStore<OutboxState>(() => ({ entries: initialEntries, changedEntries: [] }));
  const runSerially = pLimit(1);
  const forbiddenSequences = new Set<number>();
  let lastSequence = keys.reduce((highest, key) => Math.max(highest, Number(key)), lastArchivedSequence);

  async function replaceEntries(changedEntries: readonly OutboxEntry[]): Promise<void> {
    if (changedEntries.length === 0) return;
    for (const entry of changedEntries) await storage.write(String(entry.sequence), entry);
    const changedBySequence = new Map(changedEntries.map((entry) => [entry.sequence, entry]));
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => changedBySequence.get(entry.sequence) ?? entry),
      changedEntries,
    }));
  }

  function appendAll(records: readonly OutboxRecord[], paidCartId?: string): Promise<void> {
    return runSerially(async () => {
      const changedEntries: OutboxEntry[] = [];
      try {
        for (const record of records) {
          const entry = createEntry(lastSequence + 1, record, paidCartId);
          await storage.write(String(entry.sequence), entry);
          // A write that rejects may still have landed. Its key is reused, so the retry replaces it.
          lastSequence = entry.sequence;
          changedEntries.push(entry);
        }
      } finally {
        store.setState(({ entries }) => ({ entries: [...entries, ...changedEntries], changedEntries }));
      }
    });
  }

  function updateRejected(changes: Partial<OutboxEntry>): Promise<void> {
    return runSerially(() => {
      const rejectedEntries = store.getState().entries.filter((entry) => entry.syncState === 'error');
      return replaceEntries(rejectedEntries.map((entry) => ({ ...entry, ...changes })));
    });
  }

  return {
    store,
    unreadableCount: keys.length - initialEntries.length,
    append: (record, paidCartId) => appendAll([record], paidCartId),
    appendAll,
    async applyResults(entries, results) {
      const answeredEntries = entries.map((entry, index) => applyResult(entry, results[index]));
      await replaceEntries(answeredEntries);
      for (const { sequence, syncState } of answeredEntries)
        if (syncState === 'local') forbiddenSequences.add(sequence);
    },
    wasForbidden: ({ sequence }) => forbiddenSequences.has(sequence),
    acknowledgeRejected: () => updateRejected({ isAcknowledged: true }),
    requeueRejected: () => updateRejected({ syncState: 'local', rejectionCode: null }),
    async remove(removedEntries) {
      if (removedEntries.length === 0) return;
      const sequences = new Set(removedEntries.map((entry) => entry.sequence));
      await storage.remove([...sequences].map(String));
      store.setState(({ entries }) => ({
        entries: entries.filter((entry) => !sequences.has(entry.sequence)),
        changedEntries: [],
      }));
    },
  };
}
