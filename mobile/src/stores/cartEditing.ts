import { addCartLine, createCartLine, type CartLine, type Item } from '@muselet/domain';
import { AppError } from '../services/appError';
import type { ShopRuntime } from './shopRuntime';

/** Creates a one-unit line at the item's price, or at `openPriceCents` for an open-price item. */
export function createPricedLine({ createId }: ShopRuntime, item: Item, openPriceCents?: number): CartLine {
  return createCartLine(createId(), item, openPriceCents ?? item.basePriceCents);
}

/** Throws an `AppError` if the cart would exceed a limit. */
export function addLineToCart({ orders }: ShopRuntime, line: CartLine): void {
  orders.editCart((cart) => {
    const result = addCartLine(cart, line);
    if (typeof result === 'string') throw new AppError(result);
    return result;
  });
}
