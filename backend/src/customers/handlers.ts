import { FAVORITE_ITEM_COUNT, paginateRows, POINTS_PAGE_SIZE, type PointsEntry } from '@muselet/domain';
import { sql } from 'kysely';
import type { Handlers } from '../http/handlerTypes';
import { updateShopProfile } from '../shops/shopQueries';

export const customerHandlers = {
  async listFavoriteItems({ db, shopId }, { id }) {
    const { rows } = await sql<{ itemId: string; qty: number }>`
      select item_id, sum(qty) as qty
      from sale_lines
      where shop_id = ${shopId}
        and ledger_sequence = any(array(select ledger_sequence from sales where shop_id = ${shopId} and customer_id = ${id}))
      group by item_id having sum(qty) > 0
      order by qty desc, item_id
      limit ${FAVORITE_ITEM_COUNT}
    `.execute(db);
    return { items: rows };
  },

  async listPointsHistory({ db, shopId }, { id, before = Number.MAX_SAFE_INTEGER }) {
    const isInPage = sql`shop_id = ${shopId} and customer_id = ${id} and revision < ${before}`;
    const { rows } = await sql<PointsEntry>`
      select revision, created_at as at, points_earned::bigint - points_redeemed as delta, member_id,
        id as sale_id, number as sale_number, '' as reason
      from sales where ${isInPage} and (points_earned <> 0 or points_redeemed <> 0)
      union all
      select revision, at, delta, member_id, null, null, reason from points_adjustments where ${isInPage}
      order by revision desc
      limit ${POINTS_PAGE_SIZE + 1}
    `.execute(db);
    const { rows: entries, nextCursor } = paginateRows(rows, POINTS_PAGE_SIZE, (entry) => entry.revision);
    return { entries, nextCursor };
  },

  async updateLoyaltyRule({ db, shopId }, loyaltyRule) {
    await updateShopProfile(db, shopId, { loyaltyRule });
  },
} satisfies Partial<Handlers>;
