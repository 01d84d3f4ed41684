import { cartSchema, createCart, type Cart } from '../cart/cart';
import type { SaleDraft } from '../sale/buildSale';
import { buildRefund, hasMovedStock } from './buildRefund';

/** Returns a refund of all of `original`, to its own methods, and an unpaid cart with the same lines and prices. */
export function buildPaymentCorrection(
  original: SaleDraft,
  getBasePriceCents: (itemId: string) => number | undefined,
  createId: () => string,
): { refund: SaleDraft; cart: Cart } {
  const qtyByLineId = Object.fromEntries(original.lines.map((line) => [line.id, line.qty]));
  const request = { qtyByLineId, reason: 'payment_correction', shouldRestock: true, method: null } as const;
  const lines = original.lines.map((line) => ({
    ...line,
    id: createId(),
    hasOpenPrice: !hasMovedStock(original, line),
    basePriceCents: getBasePriceCents(line.itemId) ?? line.listPriceCents,
    isPriceEdited: line.unitPriceCents !== line.listPriceCents,
  }));
  return {
    refund: buildRefund({ original, refunds: [] }, request, createId),
    cart: cartSchema.parse({ ...createCart(createId()), customerId: original.customerId, lines }),
  };
}
