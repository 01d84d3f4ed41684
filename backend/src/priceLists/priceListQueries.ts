import type { PriceList } from '@muselet/domain';
import type { Database } from '../db/database';

export function listPriceLists(db: Database, shopId: string): Promise<PriceList[]> {
  return db
    .selectFrom('priceLists')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('deleted', '=', false)
    .execute();
}
