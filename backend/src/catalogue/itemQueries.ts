import { itemSchema, type Item } from '@muselet/domain';
import type { Database } from '../db/database';

export function listItems(db: Database, shopId: string): Promise<Item[]> {
  return db
    .selectFrom('items')
    .select(itemSchema.keyof().options)
    .where('shopId', '=', shopId)
    .where('deleted', '=', false)
    .orderBy('name')
    .orderBy('vintage')
    .execute();
}
