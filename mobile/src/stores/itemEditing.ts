import { MAX_ITEMS, type ItemEdit, type ItemFields } from '@muselet/domain';
import { AppError } from '../services/appError';
import { recordStockMove } from './moves';
import type { ShopRuntime } from './shopRuntime';

/** Sends only `changes`, so that another device's edits to other fields are kept. */
export async function editItem(
  { outbox, clock }: ShopRuntime,
  id: string,
  changes: Omit<ItemEdit, 'id' | 'updatedAt'>,
): Promise<void> {
  if (Object.keys(changes).length > 0)
    await outbox.append({ type: 'item', data: { ...changes, id, updatedAt: clock.getTimestamp() } });
}

/** Safe to repeat with the same `id` after a failed write. */
export async function addCatalogueItem(
  runtime: ShopRuntime,
  id: string,
  fields: ItemFields,
  openingStockQty: number,
): Promise<void> {
  if (runtime.catalogue.store.getState().byId.size >= MAX_ITEMS) throw new AppError('max_items');
  await editItem(runtime, id, fields);
  if (openingStockQty > 0 && !fields.hasOpenPrice)
    await recordStockMove(runtime, { itemId: id, delta: openingStockQty, reason: 'count' });
}
