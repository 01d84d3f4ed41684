import { listCategories } from '@muselet/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Catalogue, ItemListing } from './catalogue';
import type { Orders } from './orders';
import type { ServerSnapshots } from './serverSnapshots';

export interface TileLayout {
  items: readonly ItemListing[];
  categories: readonly string[];
  bestSellers: readonly ItemListing[];
}

/** The order of the Register's tiles. It follows the catalogue only while the cart is empty, so no tile moves during a sale. */
export function createTileLayout(
  catalogue: Catalogue,
  { bestSellers }: ServerSnapshots,
  orders: Orders,
): StoreApi<TileLayout> {
  const store = createStore<TileLayout>(() => ({ items: [], categories: [], bestSellers: [] }));
  let appliedListings: readonly ItemListing[] | null = null;
  let appliedItemIds: readonly string[] | null = null;

  function updateLayout(): void {
    const { listings, byId } = catalogue.store.getState();
    const { itemIds } = bestSellers.getState();
    const isFrozen = orders.store.getState().cart.lines.length > 0 && store.getState().items.length > 0;
    if (isFrozen || (listings === appliedListings && itemIds === appliedItemIds)) return;
    appliedListings = listings;
    appliedItemIds = itemIds;

    const items = listings.filter((item) => !item.archived);
    const bestSellingItems = itemIds.flatMap((id) => byId.get(id) ?? []).filter((item) => !item.archived);
    store.setState({ items, categories: listCategories(items), bestSellers: bestSellingItems });
  }

  updateLayout();
  for (const source of [catalogue.store, bestSellers, orders.store]) source.subscribe(updateLayout);
  return store;
}
