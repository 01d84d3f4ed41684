import { createStore, type StoreApi } from 'zustand/vanilla';
import { loadEntityCache, type CachedEntity, type EntityCache } from '../services/storage/entityCache';
import type { JsonStorage } from '../services/storage/jsonStorage';
import { isAheadOfRevision, type Outbox, type OutboxEntry, type OutboxRecord } from '../services/sync/outbox';
import type { PullResponse, PullTarget } from '../services/sync/puller';

export interface CollectionState<Entity, Listing> {
  isLoaded: boolean;
  byId: ReadonlyMap<string, Entity>;
  /** Sorted. It keeps its identity until a listed field changes, so that a sale re-renders no list. */
  listings: readonly Listing[];
}

/** What is particular to one kind of entity. */
export interface CollectionRules<Entity, ListedField extends keyof Entity> {
  /** The fields by which lists are sorted, filtered or searched. */
  listedFields: readonly ListedField[];
  /** How many entities share one stored value. */
  shardSize?: number;
  getSortKey(entity: Entity): string;
  readPull(response: PullResponse): Entity[];
  getAffectedIds(record: OutboxRecord): string[];
  /** Returns the entity `id` after `record`. It is undefined while no record has created it. */
  applyRecord(entity: Entity | undefined, record: OutboxRecord, id: string): Entity | undefined;
}

export interface EntityCollection<Entity, Listing> extends PullTarget {
  store: Omit<StoreApi<CollectionState<Entity, Listing>>, 'setState'>;
  /** Returns the entity as the server last sent it. */
  findCached(id: string): Entity | undefined;
}

/** Shows each entity as the server last sent it, plus this device's records that it does not include yet. */
export function createEntityCollection<
  Entity extends CachedEntity & { deleted?: boolean },
  ListedField extends keyof Entity,
>(
  storage: JsonStorage,
  outbox: Outbox,
  rules: CollectionRules<Entity, ListedField>,
): EntityCollection<Entity, Entity> {
  const store = createStore<CollectionState<Entity, Entity>>(() => ({
    isLoaded: false,
    byId: new Map(),
    listings: [],
  }));
  let cache: EntityCache<Entity> | null = null;
  let loading: Promise<void> | null = null;

  const listAffectedIds = (entries: readonly OutboxEntry[]): string[] =>
    entries.flatMap(({ record }) => rules.getAffectedIds(record));

  function deriveEntities(ids: readonly string[]): Map<string, Entity | undefined> {
    const entities = new Map(ids.map((id) => [id, cache?.entitiesById.get(id)]));
    for (const entry of outbox.store.getState().entries) {
      for (const id of rules.getAffectedIds(entry.record)) {
        if (entities.has(id) && isAheadOfRevision(entry, cache?.entitiesById.get(id)?.revision ?? 0)) {
          entities.set(id, rules.applyRecord(entities.get(id), entry.record, id));
        }
      }
    }
    return entities;
  }

  function sortListings(byId: ReadonlyMap<string, Entity>): Entity[] {
    return [...byId.values()]
      .map((entity) => ({ entity, sortKey: rules.getSortKey(entity) }))
      .sort((left, right) => (left.sortKey < right.sortKey ? -1 : Number(left.sortKey > right.sortKey)))
      .map(({ entity }) => entity);
  }

  function refreshEntities(ids: readonly string[]): void {
    if (ids.length === 0) return;
    const byId = new Map(store.getState().byId);
    let hasListingChanged = false;
    for (const [id, derived] of deriveEntities(ids)) {
      const entity = derived?.deleted === true ? undefined : derived;
      hasListingChanged ||= rules.listedFields.some((field) => entity?.[field] !== byId.get(id)?.[field]);
      if (entity === undefined) byId.delete(id);
      else byId.set(id, entity);
    }
    store.setState(hasListingChanged ? { byId, listings: sortListings(byId) } : { byId });
  }

  async function loadFromStorage(): Promise<void> {
    cache = await loadEntityCache<Entity>(storage, rules.shardSize);
    refreshEntities([...cache.entitiesById.keys(), ...listAffectedIds(outbox.store.getState().entries)]);
    store.setState({ isLoaded: true });
    outbox.store.subscribe(({ changedEntries }) => refreshEntities(listAffectedIds(changedEntries)));
  }

  return {
    store,
    load() {
      loading ??= loadFromStorage().catch((error: unknown) => {
        loading = null;
        throw error;
      });
      return loading;
    },
    hasUnreadableShards: () => cache?.hasUnreadableShards() ?? false,
    removeUnreadableShards: async () => cache?.removeUnreadableShards(),
    findCached: (id) => cache?.entitiesById.get(id),
    countCached: () => cache?.entitiesById.size ?? 0,
    async applyPull(response) {
      const entities = rules.readPull(response);
      await cache?.save(entities);
      refreshEntities(entities.map(({ id }) => id));
    },
    async clearCache() {
      await cache?.clear();
      refreshEntities([...store.getState().byId.keys()]);
    },
  };
}
