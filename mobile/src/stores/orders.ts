import {
  cartSchema,
  createCart,
  idSchema,
  indexById,
  isPaymentStarted,
  type Cart,
  type Sale,
} from '@muselet/domain';
import pLimit from 'p-limit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, ignoreError } from '../services/appError';
import type { JsonStorage } from '../services/storage/jsonStorage';
import type { Outbox } from '../services/sync/outbox';
import type { ServerClock } from '../services/sync/serverClock';

const storedCartSchema = cartSchema.extend({
  /** The cart is restored only if this sale is in the outbox. */
  requiredSaleId: idSchema.optional(),
});
type StoredCart = z.infer<typeof storedCartSchema>;

export interface OrdersState {
  cart: Cart;
  /** Oldest first. */
  parkedCarts: readonly Cart[];
  /** The sale just paid, until the next item is added. */
  completedSale: Sale | null;
}

/** The current cart and the parked ones. Each is stored under its own id. */
export interface Orders {
  store: StoreApi<OrdersState>;
  /** Updates memory at once and storage in the background. Throws once a tender has been taken. */
  editCart(edit: (cart: Cart) => Cart): void;
  /** Updates storage, then memory. For tenders, which must never be shown without being stored. */
  commitCart(cart: Cart): Promise<void>;
  parkCart(name: string | null): Promise<void>;
  /** Makes a parked or new `cart` the current one. The current cart is parked unless it is empty. */
  openCart(cart: Cart): Promise<void>;
  /** Runs `recordRefund`, then opens `cart`. A crash leaves both the refund and the cart, or neither. */
  openCartAfterRefund(cart: Cart, refundId: string, recordRefund: () => Promise<Sale>): Promise<void>;
  discardParkedCart(cartId: string): Promise<void>;
  /** Starts a new cart after `sale`, which must be in the outbox. */
  finishSale(sale: Sale, paidCartId: string): void;
  dismissCompletedSale(): void;
  /** Resolves once storage matches memory. */
  flushCarts(): Promise<void>;
}

interface OrdersDependencies {
  storage: JsonStorage;
  outbox: Outbox;
  clock: ServerClock;
  createId: () => string;
}

/** Leaves out a cart that was paid just before a crash, and one whose required sale was never stored. */
function selectOpenCarts(storedCarts: StoredCart[], outbox: Outbox): Cart[] {
  const { entries } = outbox.store.getState();
  return storedCarts.flatMap((storedCart) => {
    const { requiredSaleId, ...cart } = storedCart;
    if (entries.some(({ paidCartId }) => paidCartId === cart.id)) return [];
    if (requiredSaleId === undefined) return storedCart;
    return entries.some(({ record }) => record.data.id === requiredSaleId) ? cart : [];
  });
}

function restoreState(
  storedCarts: StoredCart[],
  { outbox, clock, createId }: OrdersDependencies,
): OrdersState {
  const carts = selectOpenCarts(storedCarts, outbox);
  // A crash in the middle of `openCart` can leave two unparked carts. The second is parked.
  const cart =
    carts.find(isPaymentStarted) ?? carts.find(({ parkedAt }) => parkedAt === null) ?? createCart(createId());
  const parkedCarts = carts
    .filter((other) => other !== cart)
    .map((other) => ({ ...other, parkedAt: other.parkedAt ?? clock.getTimestamp() }))
    .sort((left, right) => Date.parse(left.parkedAt) - Date.parse(right.parkedAt));
  return { cart, parkedCarts, completedSale: null };
}

export async function loadOrders(dependencies: OrdersDependencies): Promise<Orders> {
  const { storage, clock, createId } = dependencies;
  const values = await storage.readMany(await storage.listKeys());
  const storedCarts = indexById(
    [...values.values()].flatMap((value) => storedCartSchema.safeParse(value).data ?? []),
  );
  const store = createStore(() => restoreState([...storedCarts.values()], dependencies));
  const runSerially = pLimit(1);

  async function writeCart(cart: StoredCart): Promise<void> {
    await storage.write(cart.id, cart);
    storedCarts.set(cart.id, cart);
  }

  function flushCarts(): Promise<void> {
    return runSerially(async () => {
      const { cart, parkedCarts } = store.getState();
      const carts = indexById(cart.lines.length > 0 ? [...parkedCarts, cart] : parkedCarts);
      for (const current of carts.values())
        if (storedCarts.get(current.id) !== current) await writeCart(current);
      const removedIds = [...storedCarts.keys()].filter((id) => !carts.has(id));
      await storage.remove(removedIds);
      for (const id of removedIds) storedCarts.delete(id);
    });
  }

  function getEditableCart(): Cart {
    const { cart } = store.getState();
    if (isPaymentStarted(cart)) throw new AppError('payment_in_progress');
    return cart;
  }

  function switchCart(nextCart: Cart, parkedName = store.getState().cart.name): void {
    const cart = getEditableCart();
    if (cart.id === nextCart.id) return;
    const parkedCarts = store.getState().parkedCarts.filter(({ id }) => id !== nextCart.id);
    if (cart.lines.length > 0)
      parkedCarts.push({ ...cart, name: parkedName, parkedAt: clock.getTimestamp() });
    store.setState({ cart: { ...nextCart, parkedAt: null }, parkedCarts, completedSale: null });
  }

  return {
    store,
    flushCarts,
    editCart(edit) {
      store.setState({ cart: edit(getEditableCart()), completedSale: null });
      flushCarts().catch(ignoreError);
    },
    commitCart: (cart) =>
      runSerially(async () => {
        await writeCart(cart);
        store.setState({ cart });
      }),
    async parkCart(name) {
      switchCart(createCart(createId()), name);
      await flushCarts();
    },
    async openCart(cart) {
      switchCart(cart);
      await flushCarts();
    },
    async openCartAfterRefund(cart, refundId, recordRefund) {
      await runSerially(async () => {
        // Throws if the current cart could not be parked.
        getEditableCart();
        await writeCart({ ...cart, requiredSaleId: refundId });
        await recordRefund();
        switchCart(cart);
      });
      await flushCarts().catch(ignoreError);
    },
    discardParkedCart(cartId) {
      store.setState(({ parkedCarts }) => ({ parkedCarts: parkedCarts.filter(({ id }) => id !== cartId) }));
      return flushCarts();
    },
    finishSale(sale, paidCartId) {
      store.setState(({ cart, parkedCarts }) => ({
        cart: cart.id === paidCartId ? createCart(createId()) : cart,
        parkedCarts: cart.id === paidCartId ? parkedCarts : parkedCarts.filter(({ id }) => id !== paidCartId),
        completedSale: sale,
      }));
      flushCarts().catch(ignoreError);
    },
    dismissCompletedSale: () => store.setState({ completedSale: null }),
  };
}
