import { itemSchema, type Item } from '@muselet/domain';
import type { Database } from '../db/database';
import { fetchInPages } from '../db/fetchInPages';

export function listItems(transaction: Database, shopId: string): Promise<Item[]> {
  const query = transaction
    .selectFrom('items')
    .select(itemSchema.keyof().options)
    .where('shopId', '=', shopId)
    .where('deleted', '=', false)
    .orderBy('name')
    .orderBy('vintage');
  return fetchInPages(transaction, query);
}

export async function hasSaleLine(db: Database, shopId: string, itemId: string): Promise<boolean> {
  const line = await db
    .selectFrom('saleLines')
    .select('id')
    .where((where) => where.and({ shopId, itemId }))
    .limit(1)
    .executeTakeFirst();
  return line !== undefined;
}
