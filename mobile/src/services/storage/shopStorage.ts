import type { CoreServices, KeyValueStorage } from '../services';
import { createJsonStorage, type JsonStorage } from './jsonStorage';

export interface ShopStorages {
  shopStorage: JsonStorage;
  /** Everything but the outbox, carts, drafts and receipt numbers. It is erased when the member is removed. */
  cacheStorage: JsonStorage;
}

export function createShopStorages(storage: KeyValueStorage, shopId: string): ShopStorages {
  const shopStorage = createJsonStorage(storage).createScope(`shop:${shopId}`);
  return { shopStorage, cacheStorage: shopStorage.createScope('cache') };
}

export async function eraseShopCache({ storage, photoStorage }: CoreServices, shopId: string): Promise<void> {
  const { cacheStorage } = createShopStorages(storage, shopId);
  await cacheStorage.remove(await cacheStorage.listKeys());
  await photoStorage.remove(shopId, [...(await photoStorage.listUris(shopId)).keys()]);
}
