import {
  computeCartPoints,
  computeRedeemablePoints,
  findRedemptionBlocker,
  isPaymentStarted,
  joinParts,
  type Cart,
} from '@muselet/domain';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useCustomer, useLoyaltyRule } from '../../hooks/useCustomers';
import type { ToastContent } from '../ui';

export interface PointsOffer {
  /** Why points cannot be used, in a few words for the tile and in a sentence. Null if they can. */
  blocker: (ToastContent & { label: string }) | null;
  /** What the customer has and earns. Null with no customer, or if the shop gives no points. */
  summary: string | null;
  /** Returns the value of the most whole points that fit in `cents`. */
  getRedeemableCents: (cents: number) => number;
}

export function usePointsOffer(cart: Cart, dueCents: number): PointsOffer {
  const { t, format } = useLocale();
  const { openSheet } = useRegisterActions();
  const rule = useLoyaltyRule();
  const customer = useCustomer(cart.customerId);
  const code = findRedemptionBlocker(cart, dueCents, customer?.points ?? null, rule);
  const balance = (customer?.points ?? 0) - cart.pointsRedeemed;
  const earnedPoints = computeCartPoints(cart, rule);
  const values = { minimum: format.integer(rule.minRedeem), balance: format.integer(balance) };
  const attachAction = { label: t('customers.customer'), onPress: () => openSheet({ kind: 'customer' }) };
  const summaryParts = [
    customer?.name,
    t('customers.pointCount', { count: balance }),
    earnedPoints > 0 && t('payment.earns', { count: earnedPoints }),
  ];
  return {
    blocker: code && {
      label: t(`payment.blockerLabels.${code}`, values),
      message: t(`payment.blockers.${code}`, values),
      // A customer can change the prices, so none is attached after a tender.
      action: code === 'no_customer' && !isPaymentStarted(cart) ? attachAction : undefined,
    },
    summary: balance !== 0 || earnedPoints > 0 ? joinParts(summaryParts) : null,
    getRedeemableCents: (cents) => computeRedeemablePoints(cents, balance, rule) * rule.centsPerPoint,
  };
}
