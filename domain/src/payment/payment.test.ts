import { expect, it } from 'vitest';
import { buildPayment, computeChangeCents, suggestCashAmounts } from './payment';

it('applies cash up to the amount due and returns the rest as change', () => {
  const payment = buildPayment('cash', 2000, 1500);

  expect(payment).toMatchObject({ amountCents: 1500, tenderedCents: 2000 });
  expect(computeChangeCents([payment])).toBe(500);
});

it.each(['card', 'cheque', 'voucher', 'points'] as const)(
  'caps %s at the amount due, with no change',
  (method) => {
    const payment = buildPayment(method, 2000, 1500);

    expect(payment).toMatchObject({ amountCents: 1500, tenderedCents: null });
    expect(computeChangeCents([payment])).toBe(0);
  },
);

it.each([0, -1, 10.5, NaN])('throws on offeredCents %d', (offeredCents) => {
  expect(() => buildPayment('cash', offeredCents, 1500)).toThrow(RangeError);
});

it.each([
  [1250, [1500, 2000, 5000]],
  [1000, [2000, 5000, 10_000]],
  [2000, [5000, 10_000, 20_000]],
  [2500, [3000, 4000, 5000]],
  [4000, [5000, 10_000, 20_000]],
  [20_000, []],
])('suggests round cash amounts above %i', (dueCents, expected) => {
  expect(suggestCashAmounts(dueCents)).toEqual(expected);
});
