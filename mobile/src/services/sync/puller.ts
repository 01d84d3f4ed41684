import { sumBy, type Api, type RouteOutput, type ShopProfile } from '@muselet/domain';
import { z } from 'zod';
import type { JsonStorage } from '../storage/jsonStorage';
import { loadPersistedStore, type PersistedStore } from '../storage/persistedStore';
import type { ServerClock } from './serverClock';

export type PullResponse = RouteOutput<'pullChanges'>;

/** A cache that pulls keep up to date. */
export interface PullTarget {
  load(): Promise<void>;
  countCached(): number;
  hasUnreadableShards(): boolean;
  removeUnreadableShards(): Promise<void>;
  applyPull(response: PullResponse): Promise<void>;
  clearCache(): Promise<void>;
}

const cursorSchema = z.object({
  /** The `since` of the next pull. It is written after the rows that it covers. */
  revision: z.int(),
  /** The number of rows in all caches at `revision`. Finding fewer at start-up means that a cache is damaged. */
  cachedCount: z.int(),
  /** False until a first download has reached its last page. */
  isComplete: z.boolean(),
  serverCount: z.int(),
});
type Cursor = z.infer<typeof cursorSchema>;

const INITIAL_CURSOR: Cursor = { revision: 0, cachedCount: 0, isComplete: false, serverCount: 0 };

export interface Puller {
  cursor: PersistedStore<Cursor>;
  /** Downloads and stores one page of changes. */
  pullPage(): Promise<{ hasMore: boolean }>;
}

interface PullerDependencies {
  api: Api;
  storage: JsonStorage;
  clock: ServerClock;
  profile: PersistedStore<ShopProfile>;
  targets: readonly PullTarget[];
}

export async function loadPuller({
  api,
  storage,
  clock,
  profile,
  targets,
}: PullerDependencies): Promise<Puller> {
  const cursor = await loadPersistedStore(storage, 'cursor', cursorSchema, INITIAL_CURSOR);
  const countCached = (): number => sumBy(targets, (target) => target.countCached());
  // The stored profile may be damaged, or be that of the member who was signed in before.
  let needsProfile = true;

  /** The readable rows stay, so that the register can sell while the download starts again. */
  async function restartDownloadIfDamaged(): Promise<void> {
    const damagedTargets = targets.filter((target) => target.hasUnreadableShards());
    if (damagedTargets.length === 0 && countCached() >= cursor.getState().cachedCount) return;
    await cursor.save(INITIAL_CURSOR);
    for (const target of damagedTargets) await target.removeUnreadableShards();
  }

  async function pullPage(): Promise<{ hasMore: boolean }> {
    await Promise.all(targets.map((target) => target.load()));
    await restartDownloadIfDamaged();

    const { revision: since, isComplete } = cursor.getState();
    const response = await clock.calibrate(() =>
      api.request('pullChanges', { since, profile: needsProfile ? 'always' : 'changed' }),
    );
    if (response.revision < since) {
      // The server was restored from a backup, so the caches hold rows that it no longer has.
      for (const target of targets) await target.clearCache();
      await cursor.save(INITIAL_CURSOR);
      return { hasMore: true };
    }

    if (response.profile !== null) await profile.save(response.profile);
    needsProfile = false;
    for (const target of targets) await target.applyPull(response);
    const { revision, hasMore, rowCount } = response;
    await cursor.save({
      revision,
      cachedCount: countCached(),
      isComplete: isComplete || !hasMore,
      serverCount: rowCount,
    });
    return { hasMore };
  }

  return { cursor, pullPage };
}
