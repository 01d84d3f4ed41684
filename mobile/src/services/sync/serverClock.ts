import { z } from 'zod';
import type { Clock } from '../services';
import type { JsonStorage } from '../storage/jsonStorage';
import { loadPersistedStore } from '../storage/persistedStore';

/** A smaller difference is measurement noise and is not worth a write. */
const MIN_CORRECTION_MS = 1000;

/** The device's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
  getTimestamp(): string;
  /** Runs `request` and corrects the offset from the `serverTime` of its response. */
  calibrate<Response extends { serverTime: string }>(request: () => Promise<Response>): Promise<Response>;
}

export async function loadServerClock(deviceClock: Clock, storage: JsonStorage): Promise<ServerClock> {
  const store = await loadPersistedStore(storage, 'clock', z.object({ offsetMs: z.int() }), { offsetMs: 0 });
  return {
    getTimestamp: () => new Date(deviceClock.now().getTime() + store.getState().offsetMs).toISOString(),
    async calibrate(request) {
      const sentAtMs = deviceClock.now().getTime();
      const response = await request();
      const oneWayMs = (deviceClock.now().getTime() - sentAtMs) / 2;
      const offsetMs = Math.round(Date.parse(response.serverTime) - sentAtMs - oneWayMs);
      if (Math.abs(offsetMs - store.getState().offsetMs) > MIN_CORRECTION_MS + oneWayMs)
        await store.save({ offsetMs });
      return response;
    },
  };
}
