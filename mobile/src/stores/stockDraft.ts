import { stockMoveSchema } from '@muselet/domain';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { loadPersistedStore, type PersistedStore } from '../services/storage/persistedStore';
import { buildStockMove } from './moves';
import type { ShopRuntime } from './shopRuntime';

const draftEntrySchema = z.object({
  /** Complete from the start, id included, so that confirming twice after a crash records it once. */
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

export async function loadStockDraft(
  { shopStorage, outbox }: ShopRuntime,
  kind: 'delivery' | 'count',
): Promise<StockDraft> {
  const storage = shopStorage.createScope(kind);
  const scope = await loadPersistedStore(
    shopStorage,
    `${kind}-scope`,
    z.object({ category: z.string().nullable() }),
    { category: null },
  );
  const entries = [...(await storage.readMany(await storage.listKeys())).values()].flatMap(
    (value) => draftEntrySchema.safeParse(value).data ?? [],
  );
  const store = createStore<{ entriesByItemId: ReadonlyMap<string, DraftEntry> }>(() => ({
    entriesByItemId: new Map(entries.map((entry) => [entry.move.itemId, entry])),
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
        const queuedIds = new Set(outbox.store.getState().entries.map(({ record }) => record.data.id));
        const moves = [...store.getState().entriesByItemId.values()]
          .map(({ move }) => move)
          .filter(({ id, delta }) => delta !== 0 && !queuedIds.has(id));
        await outbox.appendAll(moves.map((data) => ({ type: 'stockMove', data })));
        await removeEntries();
      }),
    discard: () => runSerially(removeEntries),
  };
}
