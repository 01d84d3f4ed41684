import { z } from 'zod';
import { itemFieldsSchema, type Item } from '../catalogue/item';
import { sumBy } from '../common/collections';
import { idSchema, priceCentsSchema, timestampSchema } from '../common/fields';
import { MAX_LINE_QTY, MAX_SALE_LINES } from '../limits';
import { paymentSchema } from '../payment/payment';
import { discountPctSchema, exceedsCashierDiscount, lineQtySchema } from '../pricing/linePricing';

/** A line copies its item when it is added, so a catalogue edit changes no price already in a cart. */
const cartLineSchema = itemFieldsSchema
  .pick({ name: true, vintage: true, category: true, vatRate: true, costCents: true, hasOpenPrice: true })
  .extend({
    id: idSchema,
    itemId: idSchema,
    qty: lineQtySchema,
    listPriceCents: priceCentsSchema,
    unitPriceCents: priceCentsSchema,
    discountPct: discountPctSchema,
  });
export type CartLine = z.infer<typeof cartLineSchema>;
export type CartLineChanges = Partial<Pick<CartLine, 'qty' | 'unitPriceCents' | 'discountPct'>>;

export const cartSchema = z.object({
  /** Becomes the id of the sale, so one cart can never be sold twice. */
  id: idSchema,
  name: z.string().nullable(),
  parkedAt: timestampSchema.nullable(),
  lines: z.array(cartLineSchema),
  payments: z.array(paymentSchema),
  /** The amount of a card charge whose outcome is not known yet. */
  pendingChargeCents: z.int().nullable(),
});
export type Cart = z.infer<typeof cartSchema>;

export type CartLimitCode = 'max_quantity' | 'max_lines';

export function createCart(id: string): Cart {
  return { id, name: null, parkedAt: null, lines: [], payments: [], pendingChargeCents: null };
}

/** `priceCents` is the resolved list price, or the price typed for an open-price item. */
export function createCartLine(id: string, item: Item, priceCents: number): CartLine {
  const { name, vintage, category, vatRate, costCents, hasOpenPrice } = item;
  const price = { listPriceCents: priceCents, unitPriceCents: priceCents, discountPct: 0 };
  return cartLineSchema.parse({
    id,
    itemId: item.id,
    name,
    vintage,
    category,
    vatRate,
    costCents,
    hasOpenPrice,
    qty: 1,
    ...price,
  });
}

/** Throws if `changes` are out of range. The typed price of an open-price line is also its list price. */
export function applyLineChanges(line: CartLine, changes: CartLineChanges): CartLine {
  const changedLine = cartLineSchema.parse({ ...line, ...changes });
  return line.hasOpenPrice ? { ...changedLine, listPriceCents: changedLine.unitPriceCents } : changedLine;
}

/** A cashier may not exceed the discount limit, but may change the quantity of a line that an owner discounted. */
export function canCashierApply(line: CartLine, changes: CartLineChanges): boolean {
  const changedLine = applyLineChanges(line, changes);
  const isPriceUnchanged =
    changedLine.unitPriceCents === line.unitPriceCents && changedLine.discountPct === line.discountPct;
  return isPriceUnchanged || !exceedsCashierDiscount(changedLine);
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
