import { computeCartPoints, joinParts, type Cart } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { SectionContext } from '../../context/SectionContext';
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

/** The customer's points and the tenders taken so far. */
export function PaymentStatus({ cart }: { cart: Cart }): ReactNode {
  return (
    <>
      <PointsSummary cart={cart} />
      <TakenPayments payments={cart.payments} />
    </>
  );
}
