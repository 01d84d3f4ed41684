import { computeCartTotals, type Cart, type CartTotals } from '@muselet/domain';
import { useStore } from 'zustand';
import { useShopRuntime } from '../context/ShopContext';

export function useCart(): { cart: Cart; totals: CartTotals } {
  const cart = useStore(useShopRuntime().orders.store, (state) => state.cart);
  return { cart, totals: computeCartTotals(cart) };
}

/** Returns the name under which the cart was parked, if any. */
export function useCartName(): string | null {
  return useStore(useShopRuntime().orders.store, ({ cart }) => cart.name);
}
