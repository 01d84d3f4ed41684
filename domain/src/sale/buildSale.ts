import type { Cart, CartLine } from '../cart/cart';
import { computeLineAmounts } from '../pricing/linePricing';
import type { SaleStockMove } from '../stock/stockMove';
import type { Sale, SaleLine } from './sale';
import { sumSaleLines } from './saleTotals';

/** A sale before the register assigns its number, time and author. */
export type SaleDraft = Omit<Sale, 'number' | 'createdAt' | 'deviceId' | 'memberId' | 'receiptContext'>;

function buildSaleLine({ hasOpenPrice: _hasOpenPrice, ...line }: CartLine): SaleLine {
  return { ...line, ...computeLineAmounts(line), originalLineId: null, isLoyaltyEligible: true };
}

export function buildSale(cart: Cart, createId: () => string): SaleDraft {
  const lines = cart.lines.map(buildSaleLine);
  const stockMoves = cart.lines
    .filter((line) => !line.hasOpenPrice)
    .map((line): SaleStockMove => ({
      id: createId(),
      itemId: line.itemId,
      delta: -line.qty,
      reason: 'sale',
      adjustmentReason: null,
    }));
  return {
    id: cart.id,
    customerId: null,
    originalSaleId: null,
    refundReason: null,
    ...sumSaleLines(lines),
    pointsEarned: 0,
    pointsRedeemed: 0,
    lines,
    payments: cart.payments,
    stockMoves,
  };
}
