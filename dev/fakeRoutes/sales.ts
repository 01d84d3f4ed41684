import {
  BEST_SELLER_COUNT,
  BEST_SELLER_SALE_COUNT,
  getSaleStatus,
  groupBy,
  paginateRows,
  SALES_PAGE_SIZE,
  type LedgerSale,
  type SaleDetail,
  type SaleLine,
} from '@muselet/domain';
import type { FakeHandlers } from './handlerTypes';
import { requireRow, type ShopState } from './state';

/** Returns the sales that have every field of `filter`, in ledger order. */
export function findSales({ sales }: ShopState, filter: Partial<LedgerSale> = {}): LedgerSale[] {
  const names = Object.keys(filter) as (keyof LedgerSale)[];
  return [...sales.values()].filter((sale) => names.every((name) => sale[name] === filter[name]));
}

export function listCustomerLines(state: ShopState, customerId: string): SaleLine[] {
  return findSales(state, { customerId }).flatMap(({ lines }) => lines);
}

export function getSaleDetail(state: ShopState, id: string): SaleDetail {
  const original = requireRow(state.sales.get(id), `sale ${id}`);
  const refunds = findSales(state, { originalSaleId: id });
  const day = state.closedDays.find(({ zReport }) => zReport.lastLedgerSequence >= original.ledgerSequence);
  return {
    ...original,
    refunds,
    status: getSaleStatus({ original, refunds }),
    zReportId: day?.zReport.id ?? null,
    zNumber: day?.zReport.number ?? null,
  };
}

export const saleHandlers = {
  listSales({ state }, { before = Infinity, ...filter }) {
    const sales = findSales(state, filter).filter((sale) => sale.ledgerSequence < before);
    const { rows, nextCursor } = paginateRows(
      sales.reverse(),
      SALES_PAGE_SIZE,
      (sale) => sale.ledgerSequence,
    );
    return { sales: rows.map(({ id }) => getSaleDetail(state, id)), nextCursor };
  },

  getSale: ({ state }, { id }) => getSaleDetail(state, id),

  listBestSellers({ state }) {
    const soldLines = findSales(state)
      .slice(-BEST_SELLER_SALE_COUNT)
      .flatMap(({ lines }) => lines.filter(({ qty }) => qty > 0));
    const ranking = [...groupBy(soldLines, (line) => line.itemId)]
      .map(([itemId, lines]) => ({ itemId, lineCount: lines.length }))
      .sort((left, right) => right.lineCount - left.lineCount || left.itemId.localeCompare(right.itemId));
    return { itemIds: ranking.slice(0, BEST_SELLER_COUNT).map(({ itemId }) => itemId) };
  },
} satisfies Partial<FakeHandlers>;
