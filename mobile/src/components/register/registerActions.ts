import {
  applyLineChanges,
  createCart,
  exceedsCashierDiscount,
  getCartItemQty,
  removeCartLine,
  updateCartLine,
  type Cart,
  type CartLine,
  type CartLineChanges,
  type Item,
} from '@muselet/domain';
import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../../services/appError';
import type { Haptics } from '../../services/services';
import { addLineToCart, createPricedLine } from '../../stores/cartEditing';
import { findOnlyItemByBarcode } from '../../stores/catalogue';
import type { ShopRuntime } from '../../stores/shopRuntime';
import { describeError } from '../../utils/descriptions';
import { showToast } from '../ui';

export type RegisterSheet =
  | { kind: 'cart' | 'customer' | 'discount' | 'park' | 'parked' | 'payment' | 'setup' | 'scanner' }
  | { kind: 'line'; line: CartLine }
  | { kind: 'openPrice'; item: Item }
  | { kind: 'barcode'; barcode: string };

/** What the Register's controls do. The functions read the stores when called, so their identity never changes. */
export interface RegisterActions {
  /** The open sheets, bottom first. */
  sheets: StoreApi<readonly RegisterSheet[]>;
  openSheet: (sheet: RegisterSheet) => void;
  closeSheet: (sheet: RegisterSheet) => void;
  closeAllSheets: () => void;
  /** Adds one unit. An open-price item asks for its price, unless `openPriceCents` is given. */
  addItem: (item: Item, openPriceCents?: number) => void;
  addBarcode: (barcode: string) => void;
  editItem: (item: Item) => void;
  /** Applies `changes` to `line`, adding it if it is not in the cart yet. */
  saveLine: (line: CartLine, changes: CartLineChanges) => void;
  removeLine: (line: CartLine) => void;
  clearCart: () => void;
  parkCart: (name: string | null) => Promise<void>;
  startPayment: () => void;
}

export function createRegisterActions(runtime: ShopRuntime, haptics: Haptics, t: TFunction): RegisterActions {
  const { orders, catalogue, register } = runtime;
  const sheets = createStore<readonly RegisterSheet[]>(() => []);
  const getCart = (): Cart => orders.store.getState().cart;
  const closeAllSheets = (): void => sheets.setState([], true);

  function openSheet(sheet: RegisterSheet): void {
    sheets.setState((openSheets) => [...openSheets.filter(({ kind }) => kind !== sheet.kind), sheet], true);
  }

  /** Runs `edit`, and warns the first time that the cart holds more of the item than the stock. */
  function editWithStockWarning(itemId: string, edit: () => void): void {
    const previousQty = getCartItemQty(getCart(), itemId);
    try {
      edit();
    } catch (error) {
      haptics.play('warning');
      showToast({ tone: 'danger', message: describeError(error, t) });
      return;
    }
    const item = catalogue.store.getState().byId.get(itemId);
    const availableQty = item === undefined || item.hasOpenPrice ? Infinity : Math.max(0, item.stockQty);
    const isNewlyShort = previousQty <= availableQty && getCartItemQty(getCart(), itemId) > availableQty;
    haptics.play(isNewlyShort ? 'warning' : 'tap');
    if (isNewlyShort)
      showToast({ tone: 'warning', message: t('register.stockWarning', { name: item?.name }) });
  }

  function addItem(item: Item, openPriceCents?: number): void {
    if (item.hasOpenPrice && openPriceCents === undefined) openSheet({ kind: 'openPrice', item });
    else
      editWithStockWarning(item.id, () =>
        addLineToCart(runtime, createPricedLine(runtime, item, openPriceCents)),
      );
  }

  function offerUndo(message: string, undo: () => unknown): void {
    showToast({ message, action: { label: t('common.undo'), onPress: undo } });
    if (getCart().lines.length === 0) closeAllSheets();
  }

  return {
    sheets,
    openSheet,
    closeAllSheets,
    addItem,
    closeSheet: (sheet) =>
      sheets.setState((openSheets) => openSheets.filter((other) => other !== sheet), true),
    addBarcode(barcode) {
      const item = findOnlyItemByBarcode(catalogue, barcode);
      if (item === null) openSheet({ kind: 'barcode', barcode });
      else addItem(item);
    },
    editItem(item) {
      const line = getCart().lines.find(({ itemId }) => itemId === item.id);
      if (line === undefined && item.hasOpenPrice) addItem(item);
      else openSheet({ kind: 'line', line: line ?? createPricedLine(runtime, item) });
    },
    saveLine: (line, changes) =>
      editWithStockWarning(line.itemId, () => {
        if (getCart().lines.some(({ id }) => id === line.id))
          orders.editCart((cart) => updateCartLine(cart, line.id, changes));
        else addLineToCart(runtime, applyLineChanges(line, changes));
      }),
    removeLine(line) {
      orders.editCart((cart) => removeCartLine(cart, line.id));
      offerUndo(t('register.lineRemoved', { name: line.name }), () => addLineToCart(runtime, line));
    },
    clearCart() {
      const clearedCart = getCart();
      orders.editCart(() => createCart(runtime.createId()));
      offerUndo(t('register.cartCleared'), () => orders.openCart(clearedCart));
    },
    async parkCart(name) {
      closeAllSheets();
      await orders.parkCart(name);
      showToast({ message: t('register.orderParked') });
    },
    startPayment() {
      if (!register.isActive()) {
        openSheet({ kind: 'setup' });
        return;
      }
      // Detaching a customer can leave an edited price further below the list price than a cashier may go.
      if (runtime.profile.getState().member.role !== 'owner' && getCart().lines.some(exceedsCashierDiscount))
        throw new AppError('discount_limit');
      // Throws, with the reason, if the device has no receipt number left.
      register.getNextNumber();
      sheets.setState([{ kind: 'payment' }], true);
    },
  };
}
