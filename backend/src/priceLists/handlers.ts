import { ApiError, assertUniquePriceListName, setPriceOverride, type PriceList } from '@muselet/domain';
import { upsertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import type { Handlers, ShopContext } from '../http/handlerTypes';
import { allocateShopRevision, runWithShopLock } from '../shops/shopQueries';
import { listPriceLists } from './priceListQueries';

/** Replaces the price list `id` with the result of `buildPriceList`, which receives undefined if the id is new. */
function changePriceList(
  context: ShopContext,
  id: string,
  buildPriceList: (
    stored: PriceList | undefined,
    transaction: Database,
  ) => Promise<Omit<PriceList, 'revision'>>,
): Promise<void> {
  return runWithShopLock(context, async (transaction, shop) => {
    const stored = await transaction
      .selectFrom('priceLists')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored !== undefined && (stored.shopId !== shop.id || stored.deleted))
      throw new ApiError('not_found', `No price list has id ${id}`);
    const priceList = await buildPriceList(stored, transaction);
    await upsertRows(
      transaction,
      'priceLists',
      ['shopId', 'id'],
      [{ ...priceList, revision: await allocateShopRevision(transaction, shop) }],
    );
  });
}

export const priceListHandlers = {
  savePriceList: (context, fields) =>
    changePriceList(context, fields.id, async (stored, transaction) => {
      assertUniquePriceListName(await listPriceLists(transaction, context.shopId), fields);
      return { shopId: context.shopId, overrides: {}, deleted: false, ...stored, ...fields };
    }),

  setPriceOverride: (context, { id, itemId, priceCents }) =>
    changePriceList(context, id, async (stored, transaction) => {
      const item = await transaction
        .selectFrom('items')
        .select('id')
        .where('shopId', '=', context.shopId)
        .where('id', '=', itemId)
        .executeTakeFirst();
      if (stored === undefined || item === undefined)
        throw new ApiError('not_found', 'id or itemId is not in this shop');
      return setPriceOverride(stored, itemId, priceCents);
    }),

  deletePriceList: (context, { id }) =>
    changePriceList(context, id, async (stored, transaction) => {
      if (stored === undefined) throw new ApiError('not_found', `No price list has id ${id}`);
      const { customerCount } = await transaction
        .selectFrom('customers')
        .select(({ fn }) => fn.countAll<number>().as('customerCount'))
        .where('shopId', '=', context.shopId)
        .where('priceListId', '=', id)
        .executeTakeFirstOrThrow();
      if (customerCount > 0)
        throw new ApiError('price_list_in_use', `${customerCount} customers are assigned to this price list`);
      return { ...stored, overrides: {}, deleted: true };
    }),
} satisfies Partial<Handlers>;
