import { listCategories } from '@muselet/domain';
import { useStore } from 'zustand';
import { useShopRuntime } from '../context/ShopContext';
import type { CatalogueItem, ItemListing } from '../stores/catalogue';
import { useFocusedStore } from './useFocusedStore';

/** Returns undefined once the item is deleted. */
export function useItem(itemId: string): CatalogueItem | undefined {
  return useStore(useShopRuntime().catalogue.store, (state) => state.byId.get(itemId));
}

export function useItemListings(): readonly ItemListing[] {
  return useStore(useShopRuntime().catalogue.store, (state) => state.listings);
}

export function useCategories(): string[] {
  return listCategories(useItemListings());
}

/** Returns every item with its current stock, in list order. It updates only while the screen is focused. */
export function useAllItems(): CatalogueItem[] {
  const { byId, listings } = useFocusedStore(useShopRuntime().catalogue.store);
  return listings.flatMap(({ id }) => byId.get(id) ?? []);
}

/** The items on sale that have a stock and a fixed price. */
export function useStockedItems(): CatalogueItem[] {
  return useAllItems().filter((item) => !item.archived && !item.hasOpenPrice);
}
