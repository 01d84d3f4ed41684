import { cartSchema, createCart, indexById, isPaymentStarted, type Cart, type Sale } from '@muselet/domain';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, ignoreError } from '../services/appError';
import type { JsonStorage } from '../services/storage/jsonStorage';
import type { Outbox } from '../services/sync/outbox';
import type { ServerClock } from '../services/sync/serverClock';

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
  discardParkedCart(cartId: string): Promise<void>;
  /** Starts a new cart after `sale`, which must be in the outbox. */
  finishSale(sale: Sale, paidCartId: string): void;
  dismissCompletedSale(): void;
  /** Resolves once storage matches memory. */
  flush(): Promise<void>;
}

interface OrdersDependencies {
  storage: JsonStorage;
  outbox: Outbox;
  clock: ServerClock;
  createId: () => string;
}

function restoreState(storedCarts: Cart[], { outbox, clock, createId }: OrdersDependencies): OrdersState {
  // A cart whose sale is in the outbox was paid just before a crash.
  const paidCartIds = new Set(outbox.store.getState().entries.map((entry) => entry.paidCartId));
  const carts = storedCarts.filter(({ id }) => !paidCartIds.has(id));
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
    [...values.values()].flatMap((value) => cartSchema.safeParse(value).data ?? []),
  );
  const store = createStore(() => restoreState([...storedCarts.values()], dependencies));
  const runSerially = pLimit(1);

  async function writeCart(cart: Cart): Promise<void> {
    await storage.write(cart.id, cart);
    storedCarts.set(cart.id, cart);
  }

  function flush(): Promise<void> {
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

  async function switchCart(nextCart: Cart, parkedName: string | null): Promise<void> {
    const cart = getEditableCart();
    if (cart.id === nextCart.id) return;
    const parkedCarts = store.getState().parkedCarts.filter(({ id }) => id !== nextCart.id);
    if (cart.lines.length > 0)
      parkedCarts.push({ ...cart, name: parkedName, parkedAt: clock.getTimestamp() });
    store.setState({ cart: { ...nextCart, parkedAt: null }, parkedCarts, completedSale: null });
    await flush();
  }

  return {
    store,
    flush,
    editCart(edit) {
      store.setState({ cart: edit(getEditableCart()), completedSale: null });
      flush().catch(ignoreError);
    },
    commitCart: (cart) =>
      runSerially(async () => {
        await writeCart(cart);
        store.setState({ cart });
      }),
    parkCart: (name) => switchCart(createCart(createId()), name),
    openCart: (cart) => switchCart(cart, store.getState().cart.name),
    discardParkedCart(cartId) {
      store.setState(({ parkedCarts }) => ({ parkedCarts: parkedCarts.filter(({ id }) => id !== cartId) }));
      return flush();
    },
    finishSale(sale, paidCartId) {
      store.setState(({ cart, parkedCarts }) => ({
        cart: cart.id === paidCartId ? createCart(createId()) : cart,
        parkedCarts: cart.id === paidCartId ? parkedCarts : parkedCarts.filter(({ id }) => id !== paidCartId),
        completedSale: sale,
      }));
      flush().catch(ignoreError);
    },
    dismissCompletedSale: () => store.setState({ completedSale: null }),
  };
}
