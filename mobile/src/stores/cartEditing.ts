import {
  addCartLine,
  createCartLine,
  resolveUnitPrice,
  setCartCustomer,
  type CartLine,
  type Item,
} from '@muselet/domain';
import { AppError } from '../services/appError';
import { findCustomerPriceList } from './priceLists';
import type { ShopRuntime } from './shopRuntime';

/** Creates a one-unit line at the customer's price, or at `openPriceCents` for an open-price item. */
export function createPricedLine(
  { createId, cartPricing }: ShopRuntime,
  item: Item,
  openPriceCents?: number,
): CartLine {
  return createCartLine(
    createId(),
    item,
    openPriceCents ?? resolveUnitPrice(item, cartPricing.getState().priceList),
  );
}

/** Throws an `AppError` if the cart would exceed a limit. */
export function addLineToCart({ orders }: ShopRuntime, line: CartLine): void {
  orders.editCart((cart) => {
    const result = addCartLine(cart, line);
    if (typeof result === 'string') throw new AppError(result);
    return result;
  });
}

/** Null detaches the customer and restores the base prices. */
export function attachCustomer(runtime: ShopRuntime, customerId: string | null): void {
  runtime.orders.editCart((cart) =>
    setCartCustomer(cart, customerId, findCustomerPriceList(runtime, customerId)),
  );
}
