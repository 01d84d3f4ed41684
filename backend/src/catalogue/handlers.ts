import {
  ApiError,
  renameExcludedCategory,
  searchProducts,
  STOCK_MOVES_PAGE_SIZE,
  type SyncRecord,
} from '@muselet/domain';
import type { Handlers } from '../http/handlerTypes';
import { allocateShopRevision, runWithShopLock, updateShopProfile } from '../shops/shopQueries';
import { applyServerRecords } from '../sync/serverRecords';
import { hasSaleLine } from './itemQueries';
import { STOCK_MOVE_COLUMNS } from './stockMoveColumns';

export const catalogueHandlers = {
  // The row stays, marked as deleted, so that pulls carry the deletion to every device.
  deleteItem: (context, { id }) =>
    runWithShopLock(context, async (transaction, shop) => {
      const item = await transaction
        .selectFrom('items')
        .select(['hasSales', 'hasOpenPrice', 'deleted'])
        .where('shopId', '=', shop.id)
        .where('id', '=', id)
        .executeTakeFirst();
      if (item === undefined) throw new ApiError('not_found', `No item has id ${id}`);
      // An open-price item moves no stock, so a sale that arrived before the item did not set `hasSales`.
      if (item.hasSales || (item.hasOpenPrice && (await hasSaleLine(transaction, shop.id, id))))
        throw new ApiError('item_has_sales', 'An item with sales can only be archived');
      if (item.deleted) return;
      const revision = await allocateShopRevision(transaction, shop, { itemCount: shop.itemCount - 1 });
      await transaction
        .updateTable('items')
        .set({ deleted: true, imageUrl: null, revision })
        .where('id', '=', id)
        .execute();
    }),

  renameCategory: (context, { name, newName }) =>
    runWithShopLock(context, async (transaction, shop) => {
      const items = await transaction
        .selectFrom('items')
        .select(['id', 'category', 'deleted'])
        .where('shopId', '=', shop.id)
        .where('category', 'in', [name, newName])
        .execute();
      const updatedAt = context.clock.now().toISOString();
      const isMerge = items.some(({ category, deleted }) => category === newName && !deleted);
      const edits = items
        .filter(({ category }) => category === name)
        .map(({ id }): SyncRecord => ({
          type: 'item',
          data: { id, updatedAt, category: newName },
        }));
      await applyServerRecords(transaction, context, edits);
      await updateShopProfile(transaction, shop.id, {
        loyaltyRule: renameExcludedCategory(shop.loyaltyRule, { name, newName, isMerge }),
      });
      await transaction
        .updateTable('campaigns')
        .set({ segment: { kind: 'category', category: newName } })
        .where('shopId', '=', shop.id)
        .where('segment', '=', { kind: 'category', category: name })
        .execute();
    }),

  async getPhoto({ db, shopId }, { id }) {
    const photo = await db
      .selectFrom('photos')
      .select('content')
      .where('shopId', '=', shopId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (photo === undefined) throw new ApiError('not_found', `No photo has id ${id}`);
    return { id, base64: photo.content.toString('base64') };
  },

  searchProducts: ({ productBase }, { q, barcode }) =>
    Promise.resolve({ products: searchProducts(productBase, barcode ?? q) }),

  async listStockMoves({ db, shopId }, { id, before = Number.MAX_SAFE_INTEGER }) {
    const rows = await db
      .selectFrom('stockMoves')
      .select([...STOCK_MOVE_COLUMNS, 'saleId', 'position'])
      .where('shopId', '=', shopId)
      .where('itemId', '=', id)
      .where('revision', '<', before)
      .orderBy('revision', 'desc')
      // The moves of one sale share a revision, and must not be split between two pages.
      .fetch(STOCK_MOVES_PAGE_SIZE, 'with ties')
      .execute();
    rows.sort(
      (left, right) => right.revision - left.revision || (right.position ?? 0) - (left.position ?? 0),
    );
    return {
      moves: rows.map(({ revision: _revision, position: _position, ...move }) => move),
      nextCursor: rows[STOCK_MOVES_PAGE_SIZE - 1]?.revision ?? null,
    };
  },
} satisfies Partial<Handlers>;
