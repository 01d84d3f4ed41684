import {
  ApiError,
  renameExcludedCategory,
  STOCK_MOVES_PAGE_SIZE,
  type StockHistoryEntry,
} from '@muselet/domain';
import type { FakeHandlers } from './handlerTypes';
import { findSales } from './sales';
import { incrementRevision, listEntities, markProfileChanged, requireRow, type ShopState } from './state';
import { pushRecords } from './sync';

function listStockHistory(state: ShopState): (StockHistoryEntry & { revision: number })[] {
  const saleMoves = findSales(state).flatMap(
    ({ id: saleId, createdAt: at, memberId, revision, stockMoves }) =>
      stockMoves.map((move) => ({ ...move, saleId, at, memberId, revision, costCents: null })),
  );
  const otherMoves = [...state.stockMoves.values()].map((move) => ({ ...move, saleId: null }));
  return [...saleMoves.reverse(), ...otherMoves].sort((left, right) => right.revision - left.revision);
}

export const catalogueHandlers = {
  deleteItem({ state }, { id }) {
    const { entity, history } = requireRow(state.items.get(id), `item ${id}`);
    if (entity.hasSales) throw new ApiError('item_has_sales', `Item ${id} has sales`);
    if (entity.deleted) return;
    state.counters.itemCount -= 1;
    const revision = incrementRevision(state);
    state.items.set(id, { history, entity: { ...entity, deleted: true, imageUrl: null, revision } });
  },

  renameCategory(context, { name, newName }) {
    const { state, now } = context;
    const isMerge = listEntities(state.items).some(
      ({ category, deleted }) => category === newName && !deleted,
    );
    const records = listEntities(state.items)
      .filter(({ category }) => category === name)
      .map(({ id }) => ({ type: 'item', data: { id, updatedAt: now, category: newName } }));
    pushRecords(context, { records });
    for (const { segment } of state.campaigns.values())
      if (segment.kind === 'category' && segment.category === name) segment.category = newName;
    state.loyaltyRule = renameExcludedCategory(state.loyaltyRule, { name, newName, isMerge });
    markProfileChanged(state);
  },

  getPhoto: ({ state }, { id }) => requireRow(state.photos.get(id), `photo ${id}`),

  listStockMoves({ state }, { id, before = Infinity }) {
    const rows = listStockHistory(state).filter((move) => move.itemId === id && move.revision < before);
    const nextCursor = rows[STOCK_MOVES_PAGE_SIZE - 1]?.revision ?? null;
    const moves = rows.flatMap(({ revision, ...move }) => (revision >= (nextCursor ?? 0) ? move : []));
    return { moves, nextCursor };
  },
} satisfies Partial<FakeHandlers>;
