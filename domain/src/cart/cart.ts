import { z } from 'zod';
import { itemFieldsSchema, type Item } from '../catalogue/item';
import { sumBy } from '../common/collections';
import { idSchema, priceCentsSchema, timestampSchema } from '../common/fields';
import { MAX_LINE_QTY, MAX_SALE_LINES } from '../limits';
import { paymentSchema } from '../payment/payment';
import { discountPctSchema, lineQtySchema } from '../pricing/linePricing';
import { resolveUnitPrice, type PriceList } from '../pricing/priceList';

/** A line copies its item when it is added, so a catalogue edit changes no price already in a cart. */
const cartLineSchema = itemFieldsSchema
  .pick({
    name: true,
    vintage: true,
    category: true,
    vatRate: true,
    costCents: true,
    basePriceCents: true,
    hasOpenPrice: true,
  })
  .extend({
    id: idSchema,
    itemId: idSchema,
    qty: lineQtySchema,
    listPriceCents: priceCentsSchema,
    unitPriceCents: priceCentsSchema,
    discountPct: discountPctSchema,
    /** An edited price stays when a customer is attached or detached. */
    isPriceEdited: z.boolean(),
  });
export type CartLine = z.infer<typeof cartLineSchema>;
export type CartLineChanges = Partial<Pick<CartLine, 'qty' | 'unitPriceCents' | 'discountPct'>>;

export const cartSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  parkedAt: timestampSchema.nullable(),
  customerId: idSchema.nullable(),
  lines: z.array(cartLineSchema),
  payments: z.array(paymentSchema),
  /** The points that the `points` payment stands for. */
  pointsRedeemed: z.int(),
  /** The amount of a card charge whose outcome is not known yet. */
  pendingChargeCents: z.int().nullable(),
});
export type Cart = z.infer<typeof cartSchema>;

export type CartLimitCode = 'max_quantity' | 'max_lines';

export function createCart(id: string): Cart {
  return {
    id,
    name: null,
    parkedAt: null,
    customerId: null,
    lines: [],
    payments: [],
    pointsRedeemed: 0,
    pendingChargeCents: null,
  };
}

/** `priceCents` is the resolved list price, or the price typed for an open-price item. */
export function createCartLine(id: string, item: Item, priceCents: number): CartLine {
  const price = {
    listPriceCents: priceCents,
    unitPriceCents: priceCents,
    discountPct: 0,
    isPriceEdited: false,
  };
  return cartLineSchema.parse({ ...item, ...price, id, itemId: item.id, qty: 1 });
}

/** Throws if `changes` are out of range. The typed price of an open-price line is also its list price. */
export function applyLineChanges(line: CartLine, changes: CartLineChanges): CartLine {
  const changedLine = cartLineSchema.parse({ ...line, ...changes });
  if (line.hasOpenPrice) return { ...changedLine, listPriceCents: changedLine.unitPriceCents };
  if (changedLine.unitPriceCents === line.unitPriceCents) return changedLine;
  return { ...changedLine, isPriceEdited: changedLine.unitPriceCents !== line.listPriceCents };
}

/** Attaches a customer, or none, and applies `priceList` to every line whose price was not typed or edited. */
export function setCartCustomer(cart: Cart, customerId: string | null, priceList: PriceList | null): Cart {
  const lines = cart.lines.map((line) => {
    if (line.hasOpenPrice) return line;
    const listPriceCents = resolveUnitPrice(
      { id: line.itemId, basePriceCents: line.basePriceCents },
      priceList,
    );
    return {
      ...line,
      listPriceCents,
      unitPriceCents: line.isPriceEdited ? line.unitPriceCents : listPriceCents,
    };
  });
  return { ...cart, customerId, lines };
}

export function updateCartLine(cart: Cart, lineId: string, changes: CartLineChanges): Cart {
  return {
    ...cart,
    lines: cart.lines.map((line) => (line.id === lineId ? applyLineChanges(line, changes) : line)),
  };
}

/** Adds `newLine`, or its quantity to the item's existing line. Open-price lines merge only at an equal price. */
export function addCartLine(cart: Cart, newLine: CartLine): Cart | CartLimitCode {
  const existingLine = cart.lines.find(
    (line) =>
      line.itemId === newLine.itemId &&
      (!newLine.hasOpenPrice || line.unitPriceCents === newLine.unitPriceCents),
  );
  if (existingLine === undefined) {
    return cart.lines.length >= MAX_SALE_LINES ? 'max_lines' : { ...cart, lines: [...cart.lines, newLine] };
  }
  const qty = existingLine.qty + newLine.qty;
  return qty > MAX_LINE_QTY ? 'max_quantity' : updateCartLine(cart, existingLine.id, { qty });
}

export function removeCartLine(cart: Cart, lineId: string): Cart {
  return { ...cart, lines: cart.lines.filter((line) => line.id !== lineId) };
}

export function setCartDiscount(cart: Cart, discountPct: number): Cart {
  return { ...cart, lines: cart.lines.map((line) => applyLineChanges(line, { discountPct })) };
}

export function getCartItemQty(cart: Cart, itemId: string): number {
  return sumBy(cart.lines, (line) => (line.itemId === itemId ? line.qty : 0));
}

export function isPaymentStarted(cart: Cart): boolean {
  return cart.payments.length > 0 || cart.pendingChargeCents !== null;
}
