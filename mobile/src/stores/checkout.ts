import {
  buildPayment,
  buildSale,
  computeCartTotals,
  computeRedeemablePoints,
  findRedemptionBlocker,
  MAX_SALE_PAYMENTS,
  type Cart,
  type Payment,
  type PaymentMethod,
  type ShopProfile,
} from '@muselet/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../services/appError';
import type { CardTerminal, ChargeOutcome, ChargeResult } from '../services/services';
import type { Customers } from './customers';
import type { DeviceRegister } from './deviceRegister';
import type { Orders } from './orders';
import type { RecordSale } from './saleRecorder';

interface CheckoutState {
  isBusy: boolean;
  /** True while the terminal has a charge. False for a pending charge that was found after a restart. */
  isCharging: boolean;
  /** The last card charge if it did not go through, with the cart as it left it. */
  failedCharge: { cart: Cart; outcome: Exclude<ChargeOutcome, 'approved'> } | null;
}

/** Takes payment for the current cart. An action is ignored while another runs, so a double tap pays once. */
export interface Checkout {
  store: StoreApi<CheckoutState>;
  /** Takes a tender, and completes the sale if nothing remains due. A card goes through the terminal first. */
  takePayment(method: PaymentMethod, offeredCents: number): Promise<void>;
  reportChargeOutcome(outcome: ChargeOutcome): Promise<void>;
  /** Completes a sale with nothing due: a total of zero, or a retry after a failed write. */
  completeSale(): Promise<void>;
  removePayments(payments: readonly Payment[]): Promise<void>;
}

interface CheckoutDependencies {
  orders: Orders;
  customers: Customers;
  profile: StoreApi<ShopProfile>;
  register: DeviceRegister;
  recordSale: RecordSale;
  cardTerminal: CardTerminal;
  createId: () => string;
}

export function createCheckout({
  orders,
  customers,
  profile,
  register,
  recordSale,
  cardTerminal,
  createId,
}: CheckoutDependencies): Checkout {
  const store = createStore<CheckoutState>(() => ({ isBusy: false, isCharging: false, failedCharge: null }));

  async function runAction(action: (cart: Cart) => Promise<void>): Promise<void> {
    const { cart } = orders.store.getState();
    if (store.getState().isBusy || cart.lines.length === 0) return;
    store.setState({ isBusy: true, failedCharge: null });
    try {
      await action(cart);
    } finally {
      store.setState({ isBusy: false, isCharging: false });
    }
  }

  async function completeIfPaid(cart: Cart): Promise<void> {
    if (computeCartTotals(cart).dueCents !== 0) return;
    // The sale gets an id of its own, since a restored backup can hold a cart that has been sold since.
    const draft = { ...buildSale(cart, profile.getState().loyaltyRule, createId), id: createId() };
    orders.finishSale(await recordSale(draft, cart.id), cart.id);
  }

  async function settleCharge(cart: Cart, { outcome, externalRef }: ChargeResult): Promise<void> {
    const amountCents = cart.pendingChargeCents;
    if (amountCents === null) return;
    if (outcome !== 'approved') {
      const unpaidCart = { ...cart, pendingChargeCents: null };
      await orders.commitCart(unpaidCart);
      store.setState({ failedCharge: { cart: unpaidCart, outcome } });
      return;
    }
    const payment: Payment = { method: 'card', amountCents, tenderedCents: null, externalRef };
    const chargedCart = { ...cart, payments: [...cart.payments, payment], pendingChargeCents: null };
    // The money has moved, so the tender is stored even if the sale then cannot be.
    await orders.commitCart(chargedCart);
    await completeIfPaid(chargedCart);
  }

  async function chargeCard(cart: Cart, amountCents: number): Promise<void> {
    const pendingCart = { ...cart, pendingChargeCents: amountCents };
    store.setState({ isCharging: true });
    await orders.commitCart(pendingCart);
    await settleCharge(pendingCart, await cardTerminal.charge(amountCents));
  }

  /** Returns `cart` with the whole points that `amountCents` stands for. Throws if the customer may not spend them. */
  function redeemPoints(cart: Cart, amountCents: number): Cart {
    const { loyaltyRule } = profile.getState();
    const balance = customers.store.getState().byId.get(cart.customerId ?? '')?.points ?? null;
    const pointsRedeemed = computeRedeemablePoints(amountCents, balance ?? 0, loyaltyRule);
    if (
      findRedemptionBlocker(cart, amountCents, balance, loyaltyRule) !== null ||
      pointsRedeemed * loyaltyRule.centsPerPoint !== amountCents
    ) {
      throw new AppError('points_unavailable');
    }
    return { ...cart, pointsRedeemed };
  }

  return {
    store,
    takePayment: (method, offeredCents) =>
      runAction(async (cart) => {
        const { dueCents } = computeCartTotals(cart);
        if (cart.pendingChargeCents !== null || dueCents === 0) return;
        // Throws if the sale could not be numbered, before any money is taken.
        register.getNextNumber();
        const payment = buildPayment(method, offeredCents, dueCents);
        const isFinal = payment.amountCents === dueCents;
        if (!isFinal && cart.payments.length + 1 >= MAX_SALE_PAYMENTS) throw new AppError('max_payments');
        if (method === 'card') return chargeCard(cart, payment.amountCents);

        const paidCart = {
          ...(method === 'points' ? redeemPoints(cart, payment.amountCents) : cart),
          payments: [...cart.payments, payment],
        };
        return isFinal ? completeIfPaid(paidCart) : orders.commitCart(paidCart);
      }),
    async reportChargeOutcome(outcome) {
      if (store.getState().isCharging) cardTerminal.reportOutcome?.(outcome);
      else await runAction((cart) => settleCharge(cart, { outcome, externalRef: null }));
    },
    completeSale: () => runAction(completeIfPaid),
    removePayments: (removed) =>
      runAction((cart) => {
        const payments = cart.payments.filter((payment) => !removed.includes(payment));
        const pointsRedeemed = payments.some(({ method }) => method === 'points') ? cart.pointsRedeemed : 0;
        return orders.commitCart({ ...cart, payments, pointsRedeemed });
      }),
  };
}
