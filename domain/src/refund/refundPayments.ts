import { sumBy } from '../common/collections';
import { negate } from '../money/rounding';
import { sumPayments, type Payment, type PaymentMethod } from '../payment/payment';
import type { RefundHistory } from './refundable';

export type RefundMethod = Exclude<PaymentMethod, 'points'>;

function getUnrefundedCents({ original, refunds }: RefundHistory, method: PaymentMethod): number {
  const payments = [original, ...refunds].flatMap((sale) => sale.payments);
  return Math.max(0, sumPayments(payments.filter((payment) => payment.method === method)));
}

function computeReturnedPoints(
  history: RefundHistory,
  refundCents: number,
): { points: number; cents: number } {
  const unreturnedPoints = sumBy([history.original, ...history.refunds], (sale) => sale.pointsRedeemed);
  if (unreturnedPoints <= 0) return { points: 0, cents: 0 };
  const centsPerPoint = Math.floor(getUnrefundedCents(history, 'points') / unreturnedPoints);
  if (centsPerPoint === 0) return { points: unreturnedPoints, cents: 0 };
  const points = Math.min(unreturnedPoints, Math.floor(refundCents / centsPerPoint));
  return { points, cents: points * centsPerPoint };
}

/**
 * Splits the positive `refundCents` into negative payments. Redeemed points return first, as whole points. The rest
 * goes to `chosenMethod` or, if it is null, to the original's methods, each up to its unrefunded amount.
 */
export function allocateRefundPayments(
  history: RefundHistory,
  refundCents: number,
  chosenMethod: RefundMethod | null,
): { payments: Payment[]; pointsRedeemed: number } {
  const returned = computeReturnedPoints(history, refundCents);
  const centsByMethod = new Map<PaymentMethod, number>([['points', returned.cents]]);
  let remainingCents = refundCents - returned.cents;

  const defaultMethods = chosenMethod === null ? history.original.payments.map(({ method }) => method) : [];
  for (const method of defaultMethods) {
    if (centsByMethod.has(method)) continue;
    const cents = Math.min(remainingCents, getUnrefundedCents(history, method));
    centsByMethod.set(method, cents);
    remainingCents -= cents;
  }
  // With no chosen method, only a fraction of a point can remain. It is paid in cash.
  const lastMethod = chosenMethod ?? 'cash';
  centsByMethod.set(lastMethod, (centsByMethod.get(lastMethod) ?? 0) + remainingCents);

  const payments = [...centsByMethod]
    .filter(([, cents]) => cents > 0)
    .map(([method, cents]) => ({ method, amountCents: -cents, tenderedCents: null, externalRef: null }));
  return { payments, pointsRedeemed: negate(returned.points) };
}
