import {
  computeRedeemablePoints,
  findRedemptionBlocker,
  isPaymentStarted,
  type Cart,
  type RedemptionBlocker,
} from '@muselet/domain';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useCustomer, useLoyaltyRule } from '../../hooks/useCustomers';
import { showToast } from '../ui';

export interface PointsOffer {
  /** Why points cannot be used, and what a tap on their tile does instead. Null if they can. */
  blocker: { label: string; onPress: () => void } | null;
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
  const values = { minimum: format.integer(rule.minRedeem), balance: format.integer(balance) };

  function handleBlockedPress(blocker: RedemptionBlocker): void {
    // A customer changes the list prices, on which a tender and the cashier's limit for a typed price depend.
    const canAttach = !isPaymentStarted(cart) && !cart.lines.some((line) => line.isPriceEdited);
    if (blocker === 'no_customer' && canAttach) openSheet({ kind: 'customer' });
    else showToast({ tone: 'warning', message: t(`payment.blockers.${blocker}`, values) });
  }

  return {
    blocker: code && {
      label: t(`payment.blockerLabels.${code}`, values),
      onPress: () => handleBlockedPress(code),
    },
    getRedeemableCents: (cents) => computeRedeemablePoints(cents, balance, rule) * rule.centsPerPoint,
  };
}
