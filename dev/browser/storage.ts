import type { KeyValueStorage, SecureStorage } from '@muselet/mobile/src/services/services';
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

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
