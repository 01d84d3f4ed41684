import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Like `useStore`, but a screen in the background is not re-rendered. It catches up when it is focused again. */
export function useFocusedStore<State>(store: Pick<StoreApi<State>, 'getState' | 'subscribe'>): State {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : subscribeToNothing, store.getState);
}
