import { ApiError } from '@muselet/domain';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connectivity } from '../services';
import type { ServerClock } from './serverClock';

const SYNC_INTERVAL_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 1000;
/** Below the 30 seconds after which the server reports a register as silent. */
const MAX_RETRY_DELAY_MS = 20_000;

export interface SyncStatus {
  isOffline: boolean;
  lastSyncedAt: string | null;
  /** The failure of the last cycle, or null. */
  error: unknown;
}

export interface SyncScheduler {
  store: StoreApi<SyncStatus>;
  /** Resolves after a cycle that starts after this call. A failure is recorded in `store`, not thrown. */
  syncNow(): Promise<void>;
  /** Runs `task` between cycles. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Syncs now, periodically and on reconnection, until the returned function is called. */
  startCycles(): () => void;
  isStopped(): boolean;
}

/** Exponential backoff with jitter. `random` is from 0 to 1. */
export function getRetryDelayMs(failureCount: number, random: number): number {
  const ceilingMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + random)) / 2;
}

/** True when there is no route to the backend, and also when it answers but cannot work. */
export function isServerUnavailable(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.code === 'unreachable' || error.status >= 500);
}

export function createSyncScheduler(
  runCycle: () => Promise<void>,
  connectivity: Connectivity,
  clock: ServerClock,
): SyncScheduler {
  const store = createStore<SyncStatus>(() => ({ isOffline: false, lastSyncedAt: null, error: null }));
  const runExclusively = pLimit(1);
  let lifecycle: 'idle' | 'started' | 'stopped' = 'idle';
  let queuedCycle: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function attemptCycle(): Promise<void> {
    queuedCycle = null;
    clearTimeout(timer);
    if (lifecycle === 'stopped') return;
    try {
      await runCycle();
      failureCount = 0;
      store.setState({ isOffline: false, lastSyncedAt: clock.getTimestamp(), error: null });
    } catch (error) {
      failureCount += 1;
      store.setState({ isOffline: isServerUnavailable(error), error });
    }
    if (lifecycle !== 'started') return;
    const delayMs = failureCount === 0 ? SYNC_INTERVAL_MS : getRetryDelayMs(failureCount, Math.random());
    timer = setTimeout(() => void syncNow(), delayMs);
  }

  function syncNow(): Promise<void> {
    queuedCycle ??= runExclusively(attemptCycle);
    return queuedCycle;
  }

  function startCycles(): () => void {
    lifecycle = 'started';
    const unsubscribe = connectivity.subscribe((isConnected) => {
      if (isConnected) void syncNow();
      else store.setState({ isOffline: true });
    });
    void syncNow();
    return () => {
      lifecycle = 'stopped';
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return { store, syncNow, runExclusively, startCycles, isStopped: () => lifecycle === 'stopped' };
}
