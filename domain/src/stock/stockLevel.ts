import type { Item } from '../catalogue/item';
import { sumBy } from '../common/collections';
import { scaleRounded } from '../money/rounding';
import type { StockHistoryEntry } from './stockMove';

export type StockLevel = 'untracked' | 'out' | 'low' | 'normal';

export function getStockLevel(item: Pick<Item, 'stockQty' | 'reorderLevel' | 'hasOpenPrice'>): StockLevel {
  if (item.hasOpenPrice) return 'untracked';
  if (item.stockQty <= 0) return 'out';
  return item.stockQty <= item.reorderLevel ? 'low' : 'normal';
}

/** Includes the items that are out of stock. */
export function isLowInStock(item: Item): boolean {
  const level = getStockLevel(item);
  return level === 'low' || level === 'out';
}

export type StockChange = Pick<StockHistoryEntry, 'delta' | 'reason'> & { costCents?: number | null };

/** Returns the stock and unit cost of `item` after a move. A receipt with a cost sets the weighted average. */
export function applyStockMove(
  item: Pick<Item, 'stockQty' | 'costCents'>,
  { delta, reason, costCents = null }: StockChange,
): Pick<Item, 'stockQty' | 'costCents'> {
  const stockQty = item.stockQty + delta;
  if (reason !== 'receipt' || costCents === null) return { stockQty, costCents: item.costCents };
  if (item.stockQty <= 0 || item.costCents === 0) return { stockQty, costCents };
  return {
    stockQty,
    costCents: scaleRounded(item.stockQty * item.costCents + delta * costCents, 1, stockQty),
  };
}

/** Returns the value at cost of the units on hand. Negative stock counts as none. */
export function computeStockValueCents(items: readonly Item[]): number {
  return sumBy(items, (item) => (item.hasOpenPrice ? 0 : Math.max(0, item.stockQty) * item.costCents));
}
