import type { KeyValueStorage, PhotoStorage, SecureStorage } from '@muselet/mobile/src/services/services';
import { createStore, delMany, entries, getMany, keys, set } from 'idb-keyval';

/** AsyncStorage uses localStorage in a browser, whose 5 MB cannot hold a large shop. */
export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore('muselet', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}

export const browserSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

export const browserPhotoStorage: PhotoStorage = {
  listUris: async (shopId) => new Map(await entries<string, string>(createStore(shopId, 'photos'))),
  async write(shopId, { id, base64 }) {
    const uri = `data:image/jpeg;base64,${base64}`;
    await set(id, uri, createStore(shopId, 'photos'));
    return uri;
  },
  remove: (shopId, ids) => delMany([...ids], createStore(shopId, 'photos')),
};
