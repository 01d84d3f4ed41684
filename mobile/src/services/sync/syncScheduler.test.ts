import { ApiError } from '@muselet/domain';
import { TEST_TIMESTAMP } from '@muselet/domain/testing';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSyncScheduler, getRetryDelayMs } from './syncScheduler';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** The first `failureCount` cycles fail. */
function startScheduler(failureCount = 0) {
  const cycleSeconds = [];
  const subscribe = vi.fn(() => () => undefined);
  async function runCycle() {
    if (cycleSeconds.push(Date.now() / 1000) <= failureCount)
      throw new ApiError('unreachable', 'No response');
  }
  const scheduler = createSyncScheduler(runCycle, { subscribe }, { getTimestamp: () => TEST_TIMESTAMP });
  const stopCycles = scheduler.startCycles();
  return { scheduler, stopCycles, cycleSeconds, setConnected: subscribe.mock.calls[0][0] };
}

it('syncs every 10 seconds until it is stopped', async () => {
  const { stopCycles, cycleSeconds } = startScheduler();

  await vi.advanceTimersByTimeAsync(25_000);
  stopCycles();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(cycleSeconds).toEqual([0, 10, 20]);
});

it('doubles the retry delay up to 20 seconds, and returns to its interval after a success', async () => {
  const { cycleSeconds } = startScheduler(7);

  await vi.advanceTimersByTimeAsync(85_000);

  expect(cycleSeconds).toEqual([0, 1, 3, 7, 15, 31, 51, 71, 81]);
});

it.each([
  { failureCount: 1, random: 0, expectedMs: 500 },
  { failureCount: 3, random: 0.5, expectedMs: 3000 },
  { failureCount: 100_000, random: 0, expectedMs: 10_000 },
])(
  'waits $expectedMs ms after $failureCount failures with jitter $random',
  ({ failureCount, random, expectedMs }) => {
    expect(getRetryDelayMs(failureCount, random)).toBe(expectedMs);
  },
);

it('is offline as soon as the network goes, and syncs as soon as it returns', async () => {
  const { scheduler, cycleSeconds, setConnected } = startScheduler();
  await vi.advanceTimersByTimeAsync(2000);

  setConnected(false);
  expect(scheduler.store.getState().isOffline).toBe(true);
  setConnected(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(cycleSeconds).toEqual([0, 2]);
  expect(scheduler.store.getState()).toEqual({ isOffline: false, lastSyncedAt: TEST_TIMESTAMP, error: null });
});

it('serves simultaneous requests with one cycle', async () => {
  const { scheduler, cycleSeconds } = startScheduler();
  await vi.advanceTimersByTimeAsync(1000);

  await Promise.all([scheduler.syncNow(), scheduler.syncNow(), scheduler.syncNow()]);

  expect(cycleSeconds).toEqual([0, 1]);
});
