import type { JsonStorage } from './jsonStorage';

/**
 * Shards have a fixed size, so the bytes written for one changed entity do not depend on how many there are,
 * and no value nears Android's limit of 2 MB.
 */
const DEFAULT_SHARD_SIZE = 32;

export interface CachedEntity {
  id: string;
  revision: number;
}

/** The device's copy of the server's rows of one kind. */
export interface EntityCache<Entity> {
  entitiesById: ReadonlyMap<string, Entity>;
  /** Writes to storage, then to `entitiesById`. Calls must not overlap. */
  save(entities: readonly Entity[]): Promise<void>;
  hasUnreadableShards(): boolean;
  /** Must run before the first `save`, which may reuse their keys. */
  removeUnreadableShards(): Promise<void>;
  clear(): Promise<void>;
}

/** Checks the shape only: validating 10,000 rows field by field would delay start-up. */
function isShard(value: unknown): value is CachedEntity[] {
  return (
    Array.isArray(value) &&
    value.every(
      (entity: Partial<CachedEntity> | null) =>
        typeof entity?.id === 'string' && typeof entity.revision === 'number',
    )
  );
}

/** Skips unreadable shards. */
export async function loadEntityCache<Entity extends CachedEntity>(
  storage: JsonStorage,
  shardSize = DEFAULT_SHARD_SIZE,
): Promise<EntityCache<Entity>> {
  const entitiesById = new Map<string, Entity>();
  const shardIndexById = new Map<string, number>();
  const shards = new Map<number, Entity[]>();
  let unreadableKeys: string[] = [];
  let lastShardIndex = 0;

  function setShard(index: number, entities: Entity[]): void {
    shards.set(index, entities);
    lastShardIndex = Math.max(lastShardIndex, index);
    for (const entity of entities) {
      entitiesById.set(entity.id, entity);
      shardIndexById.set(entity.id, index);
    }
  }

  function buildChangedShards(entities: readonly Entity[]): Map<number, Entity[]> {
    const changedShards = new Map<number, Entity[]>();
    const getShard = (index: number): Entity[] => changedShards.get(index) ?? shards.get(index) ?? [];
    let openShardIndex = lastShardIndex;
    for (const entity of entities) {
      if (getShard(openShardIndex).length >= shardSize) openShardIndex += 1;
      const index = shardIndexById.get(entity.id) ?? openShardIndex;
      changedShards.set(index, [...getShard(index).filter(({ id }) => id !== entity.id), entity]);
    }
    return changedShards;
  }

  for (const [key, value] of await storage.readMany(await storage.listKeys())) {
    if (isShard(value)) setShard(Number(key), value as Entity[]);
    else unreadableKeys.push(key);
  }

  return {
    entitiesById,
    async save(entities) {
      for (const [index, shard] of buildChangedShards(entities)) {
        await storage.write(String(index), shard);
        setShard(index, shard);
      }
    },
    hasUnreadableShards: () => unreadableKeys.length > 0,
    async removeUnreadableShards() {
      await storage.remove(unreadableKeys);
      unreadableKeys = [];
    },
    async clear() {
      await storage.remove(await storage.listKeys());
      for (const map of [entitiesById, shardIndexById, shards]) map.clear();
    },
  };
}
