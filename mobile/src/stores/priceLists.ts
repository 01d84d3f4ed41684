import { foldText, type PriceList } from '@muselet/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../services/storage/jsonStorage';
import type { Outbox } from '../services/sync/outbox';
import { createEntityCollection, type EntityCollection } from './entityCollection';
import type { ShopRuntime } from './shopRuntime';

export type PriceLists = EntityCollection<PriceList, PriceList>;

/** Price lists are edited online, so no outbox record changes them. */
export function createPriceLists(storage: JsonStorage, outbox: Outbox): PriceLists {
  return createEntityCollection<PriceList, 'revision'>(storage, outbox, {
    listedFields: ['revision'],
    shardSize: 1,
    getSortKey: (priceList) => foldText(priceList.name),
    readPull: (response) => response.priceLists,
    getAffectedIds: () => [],
    applyRecord: (priceList) => priceList,
  });
}

export function findCustomerPriceList(
  { customers, priceLists }: Pick<ShopRuntime, 'customers' | 'priceLists'>,
  customerId: string | null,
): PriceList | null {
  const priceListId = customers.store.getState().byId.get(customerId ?? '')?.priceListId;
  return priceLists.store.getState().byId.get(priceListId ?? '') ?? null;
}

/** Follows the price list of the cart's customer, so that each tile needs one subscription for it. */
export function createCartPricing(
  sources: Pick<ShopRuntime, 'orders' | 'customers' | 'priceLists'>,
): StoreApi<{ priceList: PriceList | null }> {
  const { orders, customers, priceLists } = sources;
  const findPriceList = (): PriceList | null =>
    findCustomerPriceList(sources, orders.store.getState().cart.customerId);
  const store = createStore(() => ({ priceList: findPriceList() }));
  for (const source of [orders, customers, priceLists]) {
    source.store.subscribe(() => {
      if (findPriceList() !== store.getState().priceList) store.setState({ priceList: findPriceList() });
    });
  }
  return store;
}
