import type { Item } from '../catalogue/item';
import { scaleRounded } from '../money/rounding';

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

/** Returns the weighted average unit cost after receiving `receivedQty` units at `receivedCostCents`. */
export function computeAverageCost(
  item: Pick<Item, 'stockQty' | 'costCents'>,
  receivedQty: number,
  receivedCostCents: number,
): number {
  if (item.stockQty <= 0 || item.costCents === 0) return receivedCostCents;
  const totalCostCents = item.stockQty * item.costCents + receivedQty * receivedCostCents;
  return scaleRounded(totalCostCents, 1, item.stockQty + receivedQty);
}
