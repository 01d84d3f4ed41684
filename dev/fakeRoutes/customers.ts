import {
  ApiError,
  assertUniquePriceListName,
  FAVORITE_ITEM_COUNT,
  groupBy,
  paginateRows,
  POINTS_PAGE_SIZE,
  setPriceOverride,
  sumBy,
  type PointsEntry,
  type PriceList,
} from '@muselet/domain';
import type { FakeHandlers } from './handlerTypes';
import { findSales, listCustomerLines } from './sales';
import { incrementRevision, listEntities, markProfileChanged, requireRow, type ShopState } from './state';

function requirePriceList({ priceLists, priceListIds }: ShopState, id: string): PriceList {
  return requireRow(priceListIds.has(id) ? priceLists.get(id) : undefined, `price list ${id}`);
}

function storePriceList(state: ShopState, priceList: Omit<PriceList, 'revision'>): void {
  state.priceLists.set(priceList.id, { ...priceList, revision: incrementRevision(state) });
  if (priceList.deleted) state.priceListIds.delete(priceList.id);
  else state.priceListIds.add(priceList.id);
}

function listPointsEntries(state: ShopState, customerId: string): PointsEntry[] {
  const saleEntries = findSales(state, { customerId })
    .filter((sale) => sale.pointsEarned !== 0 || sale.pointsRedeemed !== 0)
    .map((sale) => ({
      revision: sale.revision,
      at: sale.createdAt,
      delta: sale.pointsEarned - sale.pointsRedeemed,
      memberId: sale.memberId,
      saleId: sale.id,
      saleNumber: sale.number,
      reason: '',
    }));
  const adjustmentEntries = [...state.pointsAdjustments.values()]
    .filter((adjustment) => adjustment.customerId === customerId)
    .map(({ id: _id, customerId: _customerId, ...entry }) => ({ ...entry, saleId: null, saleNumber: null }));
  return [...saleEntries, ...adjustmentEntries].sort((left, right) => right.revision - left.revision);
}

export const customerHandlers = {
  listFavoriteItems({ state }, { id }) {
    const items = [...groupBy(listCustomerLines(state, id), (line) => line.itemId)]
      .map(([itemId, lines]) => ({ itemId, qty: sumBy(lines, (line) => line.qty) }))
      .filter(({ qty }) => qty > 0)
      .sort((left, right) => right.qty - left.qty || left.itemId.localeCompare(right.itemId));
    return { items: items.slice(0, FAVORITE_ITEM_COUNT) };
  },

  listPointsHistory({ state }, { id, before = Infinity }) {
    const entries = listPointsEntries(state, id).filter(({ revision }) => revision < before);
    const { rows, nextCursor } = paginateRows(entries, POINTS_PAGE_SIZE, (entry) => entry.revision);
    return { entries: rows, nextCursor };
  },

  savePriceList({ state }, fields) {
    const stored = state.priceLists.has(fields.id) ? requirePriceList(state, fields.id) : undefined;
    const currentLists = [...state.priceLists.values()].filter(({ deleted }) => !deleted);
    assertUniquePriceListName(currentLists, fields);
    storePriceList(state, { shopId: state.shop.id, overrides: {}, deleted: false, ...stored, ...fields });
  },

  setPriceOverride({ state }, { id, itemId, priceCents }) {
    requireRow(state.items.get(itemId), `item ${itemId}`);
    storePriceList(state, setPriceOverride(requirePriceList(state, id), itemId, priceCents));
  },

  deletePriceList({ state }, { id }) {
    const priceList = requirePriceList(state, id);
    if (listEntities(state.customers).some(({ priceListId }) => priceListId === id))
      throw new ApiError('price_list_in_use', `Price list ${id} is assigned to a customer`);
    storePriceList(state, { ...priceList, overrides: {}, deleted: true });
  },

  updateLoyaltyRule({ state }, loyaltyRule) {
    state.loyaltyRule = loyaltyRule;
    markProfileChanged(state);
  },
} satisfies Partial<FakeHandlers>;
