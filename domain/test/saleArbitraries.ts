import fc from 'fast-check';
import {
  buildPayment,
  computeCartTotals,
  DEFAULT_LOYALTY_RULE,
  getRefundableQty,
  PAYMENT_METHODS,
  VAT_RATES,
  type Cart,
  type PaymentMethod,
  type SaleDraft,
} from '../src';
import { buildCart, buildSaleDraft, createTestId } from '../src/testing';
import { buildPricedLine, refundUnits } from './ledgerBuilders';

const LOYALTY_RULE = { ...DEFAULT_LOYALTY_RULE, pointsPerEuro: 1.5, centsPerPoint: 5 };
const MAX_LINE_COUNT = 4;

const lineArbitrary = fc.record({
  priceCents: fc.integer({ min: 0, max: 9000 }),
  qty: fc.integer({ min: 1, max: 12 }),
  discountPct: fc.constantFrom(0, 0, 5, 12.5, 33.33, 100),
  vatRate: fc.constantFrom(...VAT_RATES),
});
const tenderArbitrary = fc.record({
  method: fc.constantFrom(...PAYMENT_METHODS),
  offeredCents: fc.integer({ min: 1, max: 60_000 }),
});

function addTender(
  cart: Cart,
  { method, offeredCents }: { method: PaymentMethod; offeredCents: number },
): Cart {
  const { dueCents } = computeCartTotals(cart);
  const points =
    method === 'points' ? Math.floor(Math.min(offeredCents, dueCents) / LOYALTY_RULE.centsPerPoint) : 0;
  const cents = method === 'points' ? points * LOYALTY_RULE.centsPerPoint : offeredCents;
  if (dueCents === 0 || cents === 0) return cart;
  const payments = [...cart.payments, buildPayment(method, cents, dueCents)];
  return { ...cart, payments, pointsRedeemed: cart.pointsRedeemed + points };
}

/** Returns a refund of up to `maxQuantities[index]` units of each line, or nothing if no unit is left. */
function refundRemainingUnits(sale: SaleDraft, refunds: SaleDraft[], maxQuantities: number[]): SaleDraft[] {
  const quantities = sale.lines.map((line, index) =>
    Math.min(getRefundableQty(line, refunds), maxQuantities[index] ?? Infinity),
  );
  return quantities.some((qty) => qty > 0) ? [refundUnits(sale, quantities, { refunds })] : [];
}

/** A discounted, split-paid sale, its partial refunds, and the refund of whatever they leave. */
export const refundedSaleArbitrary = fc
  .record({
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: MAX_LINE_COUNT }),
    tenders: fc.array(tenderArbitrary, { maxLength: 3 }),
    refundQuantities: fc.array(
      fc.array(fc.nat(3), { minLength: MAX_LINE_COUNT, maxLength: MAX_LINE_COUNT }),
      {
        maxLength: 3,
      },
    ),
  })
  .map(({ lines, tenders, refundQuantities }) => {
    const cart = buildCart({
      customerId: createTestId(),
      lines: lines.map(({ priceCents, ...fields }) => buildPricedLine(priceCents, fields)),
    });
    const sale = buildSaleDraft(tenders.reduce(addTender, cart), LOYALTY_RULE);
    const partialRefunds: SaleDraft[] = [];
    for (const quantities of refundQuantities)
      partialRefunds.push(...refundRemainingUnits(sale, partialRefunds, quantities));
    return { sale, partialRefunds, finalRefunds: refundRemainingUnits(sale, partialRefunds, []) };
  });
