import type { Api } from '@muselet/domain';
import type {
  CoreServices,
  KeyValueStorage,
  PhotoStorage,
  SecureStorage,
} from '@muselet/mobile/src/services/services';
import { randomUUID } from 'node:crypto';
import { createFakeCardTerminal } from './fakeCardTerminal';

/** Two storages over the same `values` stand for one device before and after a restart. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}

export function createMemorySecureStorage(values = new Map<string, string>()): SecureStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

function createMemoryPhotoStorage(): PhotoStorage {
  const urisByShopId = new Map<string, Map<string, string>>();
  return {
    listUris: async (shopId) => new Map(urisByShopId.get(shopId)),
    async write(shopId, { id, base64 }) {
      const uri = `data:image/jpeg;base64,${base64}`;
      urisByShopId.set(shopId, new Map(urisByShopId.get(shopId)).set(id, uri));
      return uri;
    },
    async remove(shopId, ids) {
      for (const id of ids) urisByShopId.get(shopId)?.delete(id);
    },
  };
}

/** A device in memory, on which the app's stores run without React Native. */
export function createMemoryServices(api: Api, overrides: Partial<CoreServices> = {}): CoreServices {
  return {
    api,
    cardTerminal: createFakeCardTerminal(),
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    photoStorage: createMemoryPhotoStorage(),
    connectivity: { subscribe: () => () => undefined },
    clock: { now: () => new Date() },
    createId: randomUUID,
    ...overrides,
  };
}
