import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCashSale, buildPricedLine, buildTender, refundUnits } from '../../test/ledgerBuilders';
import { refundedSaleArbitrary } from '../../test/saleArbitraries';
import { computeCartTotals } from '../cart/cartTotals';
import { sumBy } from '../common/collections';
import { DEFAULT_LOYALTY_RULE } from '../loyalty/loyalty';
import { validateSale } from '../sale/validateSale';
import { buildSaleDraft, createTestId } from '../testing';
import { addTotals, getSaleTotals } from '../zReport/totals';
import { buildPaymentCorrection } from './paymentCorrection';
import { getRefundableQty, getSaleStatus, isOverRefund } from './refundable';

describe('amounts', () => {
  it('reverses the net and VAT of 9.99 €', () => {
    const sale = buildCashSale(999);

    expect(getSaleTotals(sale)).toMatchObject({ netCents: 833, vatByRate: { 20: 166 } });
    expect(getSaleTotals(refundUnits(sale, [1]))).toMatchObject({ netCents: -833, vatByRate: { 20: -166 } });
  });

  it('refunds one, then five, of 6 × 9.95 € less 10 %', () => {
    const original = buildCashSale(995, { qty: 6, discountPct: 10 });
    const first = refundUnits(original, [1]);
    const second = refundUnits(original, [5], { refunds: [first] });

    expect([original, first, second].map((sale) => sale.grossCents)).toEqual([5373, -896, -4477]);
    expect(getRefundableQty(original.lines[0], [first, second])).toBe(0);
    expect(getSaleStatus({ original, refunds: [first] })).toBe('paid');
    expect(getSaleStatus({ original, refunds: [first, second] })).toBe('refunded');
  });

  it('refunds the exact remainder after two registers each refunded a unit concurrently', () => {
    const original = buildCashSale(995, { qty: 6, discountPct: 10 });
    const refunds = [refundUnits(original, [1]), refundUnits(original, [1])];
    const last = refundUnits(original, [4], { refunds });

    expect(last.grossCents).toBe(-3581);
    expect(isOverRefund(last, { original, refunds })).toBe(false);
  });

  it.each([3, -1, 0.5])('throws on qty %d of a two-unit line', (qty) => {
    expect(() => refundUnits(buildCashSale(1200, { qty: 2 }), [qty])).toThrow(RangeError);
  });

  it('returns every total to zero once a random sale is refunded in parts', () => {
    const property = fc.property(refundedSaleArbitrary, ({ sale, partialRefunds, finalRefunds }) => {
      const sales = [sale, ...partialRefunds, ...finalRefunds];
      const totals = sales.map(getSaleTotals).reduce(addTotals);
      const amounts = [totals.vatByRate, totals.netByRate, totals.paymentsByMethod].flatMap(Object.values);

      expect(sales.map(validateSale).filter((code) => code !== null)).toEqual([]);
      expect(totals).toMatchObject({ grossCents: 0, netCents: 0, marginCents: 0, discountsCents: 0 });
      expect(amounts.filter((cents) => cents !== 0)).toEqual([]);
      expect(sumBy(sales, ({ pointsEarned }) => pointsEarned)).toBe(0);
      expect(sumBy(sales, ({ pointsRedeemed }) => pointsRedeemed)).toBe(0);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('stock', () => {
  it('restocks the refunded units', () => {
    const refund = refundUnits(buildCashSale(1200, { qty: 3 }), [2]);

    expect(refund.stockMoves).toMatchObject([{ reason: 'refund', delta: 2 }]);
  });

  it('follows the refund move with a breakage when restocking is off', () => {
    expect(refundUnits(buildCashSale(1200), [1], { shouldRestock: false }).stockMoves).toMatchObject([
      { reason: 'refund', delta: 1 },
      { reason: 'adjust', adjustmentReason: 'breakage', delta: -1 },
    ]);
  });

  it('moves no stock for an open-price item', () => {
    const sale = buildCashSale(1200, { hasOpenPrice: true });

    expect([...sale.stockMoves, ...refundUnits(sale, [1]).stockMoves]).toEqual([]);
  });
});

describe('earned points', () => {
  const customerId = createTestId();
  const rule = { ...DEFAULT_LOYALTY_RULE, pointsPerEuro: 1, excludedCategories: ['Deli'] };

  it('leaves 50 of 60 points after one of 6 × 12.00 € is refunded', () => {
    const sale = buildSaleDraft({ customerId, lines: [buildPricedLine(1200, { qty: 6 })] }, rule);

    expect([sale.pointsEarned, refundUnits(sale, [1]).pointsEarned]).toEqual([60, -10]);
  });

  it('reverses points only for eligible lines', () => {
    const lines = [buildPricedLine(1200), buildPricedLine(6000, { category: 'Deli' })];
    const sale = buildSaleDraft({ customerId, lines }, rule);

    expect(refundUnits(sale, [0, 1]).pointsEarned).toBe(0);
    expect(refundUnits(sale, [1, 0]).pointsEarned).toBe(-10);
  });
});

describe('tenders', () => {
  const splitSale = buildSaleDraft({
    lines: [buildPricedLine(1000, { qty: 3 }), buildPricedLine(298)],
    payments: [buildTender('card', 1200), buildTender('points', 500)],
    pointsRedeemed: 100,
  });

  it('returns points first, then each original method up to its unrefunded amount', () => {
    const first = refundUnits(splitSale, [1]);
    const second = refundUnits(splitSale, [1], { refunds: [first] });

    expect(first.payments).toEqual([buildTender('points', -500), buildTender('card', -500)]);
    expect(second.payments).toEqual([buildTender('card', -700), buildTender('cash', -300)]);
    expect([first.pointsRedeemed, second.pointsRedeemed]).toEqual([-100, 0]);
  });

  it('returns whole points, and the fraction of a point by another original method', () => {
    expect(refundUnits(splitSale, [0, 1])).toMatchObject({
      pointsRedeemed: -59,
      payments: [buildTender('points', -295), buildTender('card', -3)],
    });
  });

  it('returns points before a chosen method', () => {
    expect(refundUnits(splitSale, [2], { method: 'voucher' }).payments).toEqual([
      buildTender('points', -500),
      buildTender('voucher', -1500),
    ]);
  });

  it('pays no cash and loses no point on a sale paid wholly in points', () => {
    const sale = buildSaleDraft({
      lines: [buildPricedLine(498), buildPricedLine(502)],
      payments: [buildTender('points', 1000)],
      pointsRedeemed: 200,
    });
    const first = refundUnits(sale, [1, 0]);

    expect([first, refundUnits(sale, [0, 1], { refunds: [first] })]).toMatchObject([
      { pointsRedeemed: -100, payments: [buildTender('points', -498)] },
      { pointsRedeemed: -100, payments: [buildTender('points', -502)] },
    ]);
  });

  it('uses the original method after an over-refund has exhausted it', () => {
    const lines = [buildPricedLine(1000), buildPricedLine(400)];
    const sale = buildSaleDraft({ lines, payments: [buildTender('card', 1400)] });
    const refunds = [refundUnits(sale, [1]), refundUnits(sale, [1])];

    expect(refundUnits(sale, [0, 1], { refunds }).payments).toEqual([buildTender('card', -400)]);
  });
});

describe('isOverRefund', () => {
  const original = buildCashSale(1200);
  const refund = refundUnits(original, [1]);

  it('flags a unit that is refunded twice', () => {
    expect(isOverRefund(refund, { original, refunds: [] })).toBe(false);
    expect(isOverRefund(refundUnits(original, [1]), { original, refunds: [refund] })).toBe(true);
  });

  it.each([
    ['lineTotalCents', -1201],
    ['vatCents', -201],
    ['vatRate', 10],
    ['itemId', createTestId()],
    ['originalLineId', createTestId()],
  ])('flags a line whose %s the original does not cover', (field, value) => {
    const lines = [{ ...refund.lines[0], [field]: value }];

    expect(isOverRefund({ ...refund, lines }, { original, refunds: [] })).toBe(true);
  });
});

it('corrects a payment with a full refund and an unpaid cart of the same total', () => {
  const lines = [
    buildPricedLine(995, { qty: 6, discountPct: 10 }),
    buildPricedLine(500, { hasOpenPrice: true }),
  ];
  const sale = buildSaleDraft({ lines });

  const { refund, cart } = buildPaymentCorrection(sale, () => 9900, createTestId);

  expect(refund).toMatchObject({
    refundReason: 'payment_correction',
    payments: [buildTender('cash', -5873)],
  });
  expect(computeCartTotals(cart).dueCents).toBe(5873);
  expect(cart.lines.map((line) => line.hasOpenPrice)).toEqual([false, true]);
  expect(cart.id).not.toBe(sale.id);
});
