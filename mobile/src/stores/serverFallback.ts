import { ApiError } from '@muselet/domain';
import { isServerUnavailable } from '../services/sync/syncScheduler';
import type { ShopRuntime } from './shopRuntime';

/** Resolves to the cause if the server is unavailable, without waiting when that is already known. */
export async function tryServer<Result>(
  { sync }: ShopRuntime,
  sendRequest: () => Promise<Result>,
): Promise<Result | ApiError> {
  const status = sync.store.getState();
  if (status.isOffline)
    return isServerUnavailable(status.error)
      ? status.error
      : new ApiError('unreachable', 'The device has no network');
  try {
    return await sendRequest();
  } catch (error) {
    if (isServerUnavailable(error)) return error;
    throw error;
  }
}
