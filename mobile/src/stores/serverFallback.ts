import { isServerUnavailable } from '../services/sync/syncScheduler';
import type { ShopRuntime } from './shopRuntime';

/** Resolves to null if the server is unavailable, without waiting when that is already known. */
export async function tryServer<Result>(
  { sync }: ShopRuntime,
  request: () => Promise<Result>,
): Promise<Result | null> {
  if (sync.store.getState().isOffline) return null;
  try {
    return await request();
  } catch (error) {
    if (isServerUnavailable(error)) return null;
    throw error;
  }
}
