import { computeCartPoints, joinParts, type Cart } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { SectionContext } from '../../context/SectionContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCustomer, useLoyaltyRule } from '../../hooks/useCustomers';
import { Notice } from '../ui';
import { TakenPayments } from './TakenPayments';

/** What the customer has and earns. It shows nothing with no customer, or if the shop gives no points. */
function PointsSummary({ cart }: { cart: Cart }): ReactNode {
  const { t } = useLocale();
  const customer = useCustomer(cart.customerId);
  const earnedPoints = computeCartPoints(cart, useLoyaltyRule());
  const balance = (customer?.points ?? 0) - cart.pointsRedeemed;
  if (balance === 0 && earnedPoints === 0) return null;
  const parts = [
    customer?.name,
    t('customers.pointCount', { count: balance }),
    earnedPoints > 0 && t('payment.earns', { count: earnedPoints }),
  ];
  return (
    <SectionContext value="customers">
      <Notice icon="star" message={joinParts(parts)} />
    </SectionContext>
  );
}

/** The customer's points, the tenders taken so far, and the last card failure. */
export function PaymentStatus({ cart }: { cart: Cart }): ReactNode {
  const { t } = useLocale();
  const chargeFailure = useStore(useShopRuntime().checkout.store, (state) =>
    state.failedCharge?.cart === cart ? state.failedCharge.outcome : null,
  );
  return (
    <>
      <PointsSummary cart={cart} />
      <TakenPayments payments={cart.payments} />
      {chargeFailure !== null && <Notice tone="danger" message={t(`payment.failures.${chargeFailure}`)} />}
    </>
  );
}
