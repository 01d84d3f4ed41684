import type { z } from 'zod';
import { AppError } from '../appError';
import type { KeyValueStorage } from '../services';

/** JSON values under a key prefix. A failed write rejects with `storage_failed`. */
export interface JsonStorage {
  /** Resolves to null if the value is missing or does not match `schema`. */
  read<Schema extends z.ZodType>(key: string, schema: Schema): Promise<z.output<Schema> | null>;
  /** A value that is not valid JSON is undefined. */
  readMany(keys: readonly string[]): Promise<Map<string, unknown>>;
  listKeys(): Promise<string[]>;
  write(key: string, value: unknown): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  createScope(name: string): JsonStorage;
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export function throwStorageError(cause: unknown): never {
  throw new AppError('storage_failed', { cause });
}

export function createJsonStorage(storage: KeyValueStorage, prefix = ''): JsonStorage {
  async function readMany(keys: readonly string[]): Promise<Map<string, unknown>> {
    const pairs = keys.length === 0 ? [] : await storage.multiGet(keys.map((key) => prefix + key));
    return new Map(pairs.map(([key, text]) => [key.slice(prefix.length), parseJson(text)]));
  }

  return {
    readMany,
    async read(key, schema) {
      return schema.safeParse((await readMany([key])).get(key)).data ?? null;
    },
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    write: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)).catch(throwStorageError),
    async remove(keys) {
      if (keys.length > 0)
        await storage.multiRemove(keys.map((key) => prefix + key)).catch(throwStorageError);
    },
    createScope: (name) => createJsonStorage(storage, `${prefix}${name}:`),
  };
}
