import {
  buildPayment,
  buildRefund,
  buildSale,
  computeCartTotals,
  suggestCashAmounts,
  sumPayments,
  type Cart,
  type Item,
  type LoyaltyRule,
  type Payment,
  type SaleDraft,
} from '@muselet/domain';
import { buildCart, buildCartLine } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import type { Random } from './random';

function buildRandomPayments(random: Random, dueCents: number): Payment[] {
  if (dueCents === 0) return [];
  const voucher =
    dueCents > 2000 && random.nextBoolean(0.04) ? [buildPayment('voucher', 2000, dueCents)] : [];
  const restCents = dueCents - sumPayments(voucher);
  if (random.nextBoolean(0.66)) return [...voucher, buildPayment('card', restCents, restCents)];
  if (restCents > 8000) return [...voucher, buildPayment('cheque', restCents, restCents)];
  return [
    ...voucher,
    buildPayment('cash', random.pickValue([restCents, ...suggestCashAmounts(restCents)]), restCents),
  ];
}

/** Returns an unpaid cart with `lineCount` picks from `items`, favouring the first ones. */
export function buildRandomCart(
  random: Random,
  items: readonly Item[],
  lineCount = random.pickValue([1, 1, 2, 2, 3, 4]),
): Cart {
  const pickedItems = new Set(Array.from({ length: lineCount }, () => random.pickValue(items, 2)));
  const lines = [...pickedItems].map((item) => {
    const qty = item.basePriceCents > 3000 ? 1 : random.pickValue([1, 1, 1, 1, 1, 2, 2, 3, 6], 1.4);
    return buildCartLine(item, { qty, discountPct: qty === 6 ? random.pickValue([0, 5, 10]) : 0 });
  });
  return buildCart({ lines });
}

export function payCartRandomly(random: Random, cart: Cart, loyaltyRule: LoyaltyRule): SaleDraft {
  return buildSale(
    { ...cart, payments: buildRandomPayments(random, computeCartTotals(cart).dueCents) },
    loyaltyRule,
    randomUUID,
  );
}

/** Refunds one unit of the first line of `original`. */
export function buildRandomRefund(random: Random, original: SaleDraft): SaleDraft {
  const reason = random.pickValue(['corked', 'returned'] as const);
  const qtyByLineId = Object.fromEntries(original.lines.slice(0, 1).map((line) => [line.id, 1]));
  return buildRefund(
    { original, refunds: [] },
    { qtyByLineId, reason, shouldRestock: reason === 'returned', method: null },
    randomUUID,
  );
}
