import { z } from 'zod';
import { sumBy } from '../common/collections';
import { centsSchema, createTextSchema } from '../common/fields';
import { MAX_NAME_LENGTH } from '../limits';

export const PAYMENT_METHODS = ['cash', 'card', 'cheque', 'voucher', 'points'] as const;
export const paymentMethodSchema = z.enum(PAYMENT_METHODS);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** French residents may not pay a larger sale in cash (Code monétaire et financier, art. D112-3). */
export const CASH_CAP_CENTS = 100_000;
const QUICK_CASH_STEPS_CENTS = [500, 1000, 2000, 5000, 10_000, 20_000];
const QUICK_CASH_AMOUNT_COUNT = 3;

export const paymentSchema = z.object({
  method: paymentMethodSchema,
  /** The amount applied to the sale. */
  amountCents: centsSchema,
  /** The cash handed over. */
  tenderedCents: centsSchema.nullable().default(null),
  externalRef: createTextSchema(MAX_NAME_LENGTH).nullable().default(null),
});
export type Payment = z.infer<typeof paymentSchema>;

/** Applies `offeredCents` up to `dueCents`. Only cash records the excess, which becomes change. */
export function buildPayment(method: PaymentMethod, offeredCents: number, dueCents: number): Payment {
  if (!Number.isInteger(offeredCents) || offeredCents <= 0) {
    throw new RangeError(`offeredCents must be a positive integer, received ${offeredCents}`);
  }
  return {
    method,
    amountCents: Math.min(offeredCents, dueCents),
    tenderedCents: method === 'cash' ? offeredCents : null,
    externalRef: null,
  };
}

export function sumPayments(payments: readonly Pick<Payment, 'amountCents'>[]): number {
  return sumBy(payments, (payment) => payment.amountCents);
}

export function computeChangeCents(payments: readonly Payment[]): number {
  return sumBy(payments, ({ tenderedCents, amountCents }) => (tenderedCents ?? amountCents) - amountCents);
}

/** Returns the round amounts above `dueCents` that a customer is most likely to hand over, ascending. */
export function suggestCashAmounts(dueCents: number): number[] {
  const amounts = QUICK_CASH_STEPS_CENTS.map((step) => Math.ceil(dueCents / step) * step);
  return [...new Set(amounts)]
    .filter((cents) => cents > dueCents)
    .sort((left, right) => left - right)
    .slice(0, QUICK_CASH_AMOUNT_COUNT);
}
