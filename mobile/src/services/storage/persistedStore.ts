import pLimit from 'p-limit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from './jsonStorage';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Writes `changes` to storage, then to memory. Does nothing if they change no value. */
  save(changes: Partial<State>): Promise<void>;
}

/** Loads a small store that is kept whole under one `key`. */
export async function loadPersistedStore<State extends object>(
  storage: JsonStorage,
  key: string,
  schema: z.ZodType<State>,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const initialState = (await storage.read(key, schema)) ?? defaultState;
  const store = createStore<State>(() => initialState);
  const runSerially = pLimit(1);
  return {
    ...store,
    save: (changes) =>
      runSerially(async () => {
        const state = { ...store.getState(), ...changes };
        if (JSON.stringify(state) === JSON.stringify(store.getState())) return;
        await storage.write(key, state);
        store.setState(state);
      }),
  };
}
