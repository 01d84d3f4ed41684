import { sumBy } from '../common/collections';
import { negate, scaleRounded } from '../money/rounding';
import { sumPayments, type Payment, type PaymentMethod } from '../payment/payment';
import type { SaleDraft } from '../sale/buildSale';
import type { RefundHistory } from './refundable';

export type RefundMethod = Exclude<PaymentMethod, 'points'>;

function sumMethodCents({ payments }: SaleDraft, method: PaymentMethod): number {
  return sumPayments(payments.filter((payment) => payment.method === method));
}

function getUnrefundedCents({ original, refunds }: RefundHistory, method: PaymentMethod): number {
  const unrefundedCents = sumBy([original, ...refunds], (sale) => sumMethodCents(sale, method));
  return Math.max(0, unrefundedCents);
}

/** Returns the part of `refundCents` that whole points cover, at the value that a point had in the original sale. */
function computeWholePointsCents(history: RefundHistory, refundCents: number): number {
  const { original } = history;
  const unrefundedCents = getUnrefundedCents(history, 'points');
  if (refundCents >= unrefundedCents) return unrefundedCents;
  const centsPerPoint = Math.ceil(sumMethodCents(original, 'points') / original.pointsRedeemed);
  return refundCents - (refundCents % centsPerPoint);
}

function computeReturnedPoints(history: RefundHistory, pointsCents: number): number {
  const unreturnedPoints = sumBy([history.original, ...history.refunds], (sale) => sale.pointsRedeemed);
  if (pointsCents === 0 || unreturnedPoints <= 0) return 0;
  return scaleRounded(unreturnedPoints, pointsCents, getUnrefundedCents(history, 'points'));
}

/**
 * Splits the positive `refundCents` into negative payments. Redeemed points return first, as whole points. The rest
 * goes to `chosenMethod` or, if it is null, to the original's other methods, each up to its unrefunded amount.
 * A fraction of a point that they cannot cover stays on the points tender, so that points never become cash.
 */
export function allocateRefundPayments(
  history: RefundHistory,
  refundCents: number,
  chosenMethod: RefundMethod | null,
): { payments: Payment[]; pointsRedeemed: number } {
  const centsByMethod = new Map<PaymentMethod, number>();
  let remainingCents = refundCents;

  function allocateCents(method: PaymentMethod, maxTotalCents: number): void {
    const allocatedCents = centsByMethod.get(method) ?? 0;
    const cents = Math.min(remainingCents, maxTotalCents - allocatedCents);
    centsByMethod.set(method, allocatedCents + cents);
    remainingCents -= cents;
  }

  const otherMethods = history.original.payments
    .map(({ method }) => method)
    .filter((method) => method !== 'points');
  allocateCents('points', computeWholePointsCents(history, refundCents));
  if (chosenMethod === null) {
    for (const method of [...otherMethods, 'points'] as const)
      allocateCents(method, getUnrefundedCents(history, method));
  }
  // With no chosen method, an amount remains only after an over-refund.
  allocateCents(chosenMethod ?? otherMethods[0] ?? 'cash', refundCents);

  const payments = [...centsByMethod]
    .filter(([, cents]) => cents > 0)
    .map(([method, cents]) => ({ method, amountCents: -cents, tenderedCents: null, externalRef: null }));
  return {
    payments,
    pointsRedeemed: negate(computeReturnedPoints(history, centsByMethod.get('points') ?? 0)),
  };
}
