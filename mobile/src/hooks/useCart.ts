import { computeCartTotals, type Cart, type CartTotals } from '@muselet/domain';
import { useStore } from 'zustand';
import { useShopRuntime } from '../context/ShopContext';

export function useCart(): { cart: Cart; totals: CartTotals } {
  const cart = useStore(useShopRuntime().orders.store, (state) => state.cart);
  return { cart, totals: computeCartTotals(cart) };
}
