import type { Cart, CartLine } from '../cart/cart';
import { computePointsEarned, type LoyaltyRule } from '../loyalty/loyalty';
import { computeLineAmounts } from '../pricing/linePricing';
import type { SaleStockMove } from '../stock/stockMove';
import type { Sale, SaleLine } from './sale';
import { sumEligibleNetCents, sumSaleLines } from './saleTotals';

/** A sale before the register assigns its number, time and author. */
export type SaleDraft = Omit<Sale, 'number' | 'createdAt' | 'deviceId' | 'memberId' | 'receiptContext'>;

function buildSaleLine(cartLine: CartLine, { excludedCategories }: LoyaltyRule): SaleLine {
  const {
    hasOpenPrice: _hasOpenPrice,
    basePriceCents: _basePriceCents,
    isPriceEdited: _isPriceEdited,
    ...line
  } = cartLine;
  return {
    ...line,
    ...computeLineAmounts(line),
    originalLineId: null,
    isLoyaltyEligible: !excludedCategories.includes(line.category),
  };
}

export function computeCartPoints(cart: Cart, loyaltyRule: LoyaltyRule): number {
  if (cart.customerId === null) return 0;
  return computePointsEarned(
    sumEligibleNetCents(cart.lines.map((line) => buildSaleLine(line, loyaltyRule))),
    loyaltyRule,
  );
}

export function buildSale(cart: Cart, loyaltyRule: LoyaltyRule, createId: () => string): SaleDraft {
  const lines = cart.lines.map((line) => buildSaleLine(line, loyaltyRule));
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
    customerId: cart.customerId,
    originalSaleId: null,
    refundReason: null,
    ...sumSaleLines(lines),
    pointsEarned: computeCartPoints(cart, loyaltyRule),
    pointsRedeemed: cart.pointsRedeemed,
    lines,
    payments: cart.payments,
    stockMoves,
  };
}
