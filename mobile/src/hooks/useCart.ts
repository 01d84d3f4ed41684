import {
  computeCartTotals,
  formatItemName,
  joinParts,
  type Cart,
  type CartLine,
  type CartTotals,
} from '@muselet/domain';
import { useStore } from 'zustand';
import { useLocale } from '../context/LocaleContext';
import { useShopRuntime } from '../context/ShopContext';
import { describeUnusualVolume } from '../utils/descriptions';
import { useItem } from './useCatalogue';

export function useCart(): { cart: Cart; totals: CartTotals } {
  const cart = useStore(useShopRuntime().orders.store, (state) => state.cart);
  return { cart, totals: computeCartTotals(cart) };
}

/** Returns the name of `line` with its vintage and any unusual volume. */
export function useCartLineName(line: CartLine): string {
  const { format } = useLocale();
  const item = useItem(line.itemId);
  return joinParts([formatItemName(line), item && describeUnusualVolume(item, format)]);
}

/** Returns the name under which the cart was parked, if any. */
export function useCartName(): string | null {
  return useStore(useShopRuntime().orders.store, ({ cart }) => cart.name);
}
