import { indexById, stockMoveSchema, type StockMove } from '@muselet/domain';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../services/storage/jsonStorage';
import { loadPersistedStore, type PersistedStore } from '../services/storage/persistedStore';
import type { Outbox } from '../services/sync/outbox';
import { buildStockMove } from './moves';
import type { ShopRuntime } from './shopRuntime';

const DRAFT_KINDS = ['delivery', 'count'] as const;

const draftEntrySchema = z.object({
  /** Complete from the start, id included, so that an entry that was recorded before a crash is recognized. */
  move: stockMoveSchema,
  /** For a count, the stock when the item was first counted. Later sales then stay deducted. */
  expectedQty: z.int(),
});
export type DraftEntry = z.infer<typeof draftEntrySchema>;

/** A delivery or a count in progress. Each item is stored on its own, so the draft survives a restart. */
export interface StockDraft {
  store: StoreApi<{ entriesByItemId: ReadonlyMap<string, DraftEntry> }>;
  /** The category that a count is limited to. */
  scope: PersistedStore<{ category: string | null }>;
  /** Replaces the entry of `itemId` with the result of `update`. Null removes it. Updates run in order. */
  updateEntry(itemId: string, update: (entry: DraftEntry | undefined) => DraftEntry | null): Promise<void>;
  /** Records every move that changes the stock, and empties the draft. */
  confirm(): Promise<void>;
  discard(): Promise<void>;
}

export function getDraftQty({ move, expectedQty }: DraftEntry): number {
  return expectedQty + move.delta;
}

export function buildDeliveryEntry(
  runtime: ShopRuntime,
  itemId: string,
  qty: number,
  costCents: number | null,
): DraftEntry {
  return {
    move: buildStockMove(runtime, { itemId, delta: qty, reason: 'receipt', costCents }),
    expectedQty: 0,
  };
}

export function buildCountEntry(
  runtime: ShopRuntime,
  itemId: string,
  countedQty: number,
  expectedQty: number,
): DraftEntry {
  return {
    move: buildStockMove(runtime, { itemId, delta: countedQty - expectedQty, reason: 'count' }),
    expectedQty,
  };
}

function indexQueuedMoves(outbox: Outbox): Map<string, StockMove> {
  const { entries } = outbox.store.getState();
  return indexById(entries.flatMap(({ record }) => (record.type === 'stockMove' ? record.data : [])));
}

async function readDraftEntries(storage: JsonStorage): Promise<DraftEntry[]> {
  const values = await storage.readMany(await storage.listKeys());
  return [...values.values()].flatMap((value) => draftEntrySchema.safeParse(value).data ?? []);
}

/** Removes the stored entries whose move an interrupted confirmation has already put in the outbox. */
export async function removeRecordedDraftEntries({ shopStorage, outbox }: ShopRuntime): Promise<void> {
  const queuedMoves = indexQueuedMoves(outbox);
  if (queuedMoves.size === 0) return;
  for (const kind of DRAFT_KINDS) {
    const storage = shopStorage.createScope(kind);
    const recordedEntries = (await readDraftEntries(storage)).filter(({ move }) => queuedMoves.has(move.id));
    await storage.remove(recordedEntries.map(({ move }) => move.itemId));
  }
}

function indexUnrecordedEntries(entries: Iterable<DraftEntry>, outbox: Outbox): Map<string, DraftEntry> {
  const queuedMoves = indexQueuedMoves(outbox);
  const unrecordedEntries = [...entries].filter(({ move }) => !queuedMoves.has(move.id));
  return new Map(unrecordedEntries.map((entry) => [entry.move.itemId, entry]));
}

export async function loadStockDraft(
  { shopStorage, outbox }: ShopRuntime,
  kind: (typeof DRAFT_KINDS)[number],
): Promise<StockDraft> {
  const storage = shopStorage.createScope(kind);
  const scope = await loadPersistedStore(
    shopStorage,
    `${kind}-scope`,
    z.object({ category: z.string().nullable() }),
    { category: null },
  );
  const entries = await readDraftEntries(storage);
  const store = createStore<{ entriesByItemId: ReadonlyMap<string, DraftEntry> }>(() => ({
    entriesByItemId: indexUnrecordedEntries(entries, outbox),
  }));
  const runSerially = pLimit(1);

  async function removeEntries(): Promise<void> {
    await storage.remove(await storage.listKeys());
    store.setState({ entriesByItemId: new Map() });
    await scope.save({ category: null });
  }

  return {
    store,
    scope,
    updateEntry: (itemId, update) =>
      runSerially(async () => {
        const entriesByItemId = new Map(store.getState().entriesByItemId);
        const entry = update(entriesByItemId.get(itemId));
        await (entry === null ? storage.remove([itemId]) : storage.write(itemId, entry));
        if (entry === null) entriesByItemId.delete(itemId);
        else entriesByItemId.set(itemId, entry);
        store.setState({ entriesByItemId });
      }),
    confirm: () =>
      runSerially(async () => {
        const draftEntries = [...store.getState().entriesByItemId.values()];
        const moves = draftEntries.map(({ move }) => move).filter(({ delta }) => delta !== 0);
        try {
          await outbox.appendAll(moves.map((data) => ({ type: 'stockMove', data })));
        } finally {
          store.setState({ entriesByItemId: indexUnrecordedEntries(draftEntries, outbox) });
        }
        await removeEntries();
      }),
    discard: () => runSerially(removeEntries),
  };
}
