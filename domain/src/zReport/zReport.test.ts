import { describe, expect, it } from 'vitest';
import {
  buildCashSale,
  buildDatedSale,
  buildOpenDay,
  buildPricedLine,
  closeOpenDay,
  refundUnits,
} from '../../test/ledgerBuilders';
import type { CashMove } from '../cash/cashDrawer';
import { buildPayment, computeChangeCents } from '../payment/payment';
import { buildSaleDraft, createTestId, TEST_TIMESTAMP } from '../testing';
import { buildDayReport } from './dayReport';
import { addLocalRecords } from './localDayReport';
import { computeAverageSaleCents, getSaleTotals } from './totals';

function buildCashMove(kind: CashMove['kind'], amountCents: number) {
  return {
    id: createTestId(),
    kind,
    amountCents,
    reason: 'Bank',
    at: TEST_TIMESTAMP,
    memberId: createTestId(),
  };
}

describe('totals', () => {
  it('counts 25.00 € paid with 10.00 card and 20.00 cash without the change', () => {
    const payments = [buildPayment('card', 1000, 2500), buildPayment('cash', 2000, 1500)];
    const sale = buildDatedSale(buildSaleDraft({ lines: [buildPricedLine(2500)], payments }));

    expect(computeChangeCents(sale.payments)).toBe(500);
    expect(closeOpenDay(buildOpenDay([sale])).paymentsByMethod).toEqual({ card: 1000, cash: 1500 });
  });

  it('includes refunds in grossCents and excludes them from salesCount', () => {
    const sale = buildDatedSale(buildCashSale(1200, { qty: 3 }));
    const refund = buildDatedSale(refundUnits(sale, [1]), { number: 2 });

    const zReport = closeOpenDay(buildOpenDay([sale, refund]));

    expect(zReport).toMatchObject({
      salesCount: 1,
      refundCount: 1,
      grossCents: 2400,
      refundsCents: -1200,
      netByRate: { 20: 2000 },
      vatByRate: { 20: 400 },
      marginCents: 800,
      refundsByMember: { [sale.memberId]: { refundCount: 1, refundsCents: -1200 } },
      totalsByRegister: { [sale.deviceId]: { numberRanges: [{ firstNumber: 1, lastNumber: 2 }] } },
    });
    expect(computeAverageSaleCents(zReport)).toBe(3600);
  });

  it.each([
    [{ discountPct: 10 }, 200],
    [{ unitPriceCents: 850, discountPct: 10 }, 470],
    [{ unitPriceCents: 1100 }, 0],
  ])('measures the discount of %j on 2 × 10.00 € as %i cents', (changes, expected) => {
    expect(getSaleTotals(buildCashSale(1000, { qty: 2, ...changes })).discountsCents).toBe(expected);
  });
});

describe('cash count', () => {
  it('expects 112.00 from a float of 100.00 and a 12.00 sale paid with a 20.00 note', () => {
    const sale = buildDatedSale(buildSaleDraft({ payments: [buildPayment('cash', 2000, 1200)] }));
    const day = { ...buildOpenDay([sale]), cashMoves: [buildCashMove('float', 10_000)] };

    expect(closeOpenDay(day, { countedCashCents: 11_000 })).toMatchObject({
      expectedCashCents: 11_200,
      cashVarianceCents: -200,
    });
  });

  it('carries the last float, and no other move, into the next day', () => {
    const cashMoves = [
      buildCashMove('float', 5000),
      buildCashMove('in', 700),
      buildCashMove('float', 8000),
      buildCashMove('out', 200),
    ];
    const firstZ = closeOpenDay({ ...buildOpenDay([]), cashMoves });

    expect([firstZ, closeOpenDay(buildOpenDay([], firstZ))]).toMatchObject([
      { openingFloatCents: 8000, cashInCents: 700, cashOutCents: 200, expectedCashCents: 8500 },
      { openingFloatCents: 8000, expectedCashCents: 8000, cashVarianceCents: null },
    ]);
  });
});

describe('businessDay', () => {
  it("is Saturday's for sales at 23:50 and 01:30, closed at 02:00", () => {
    const sales = [
      buildDatedSale(buildCashSale(1000), { createdAt: '2027-01-09T22:50:00.000Z' }),
      buildDatedSale(buildCashSale(600), { createdAt: '2027-01-10T00:30:00.000Z' }),
    ];

    expect(closeOpenDay(buildOpenDay(sales), { closedAt: '2027-01-10T01:00:00.000Z' })).toMatchObject({
      businessDay: '2027-01-09',
      grossCents: 1600,
    });
  });

  it('is the latest among the sales, not the day of closing', () => {
    const sales = ['2027-01-05', '2027-01-04'].map((businessDay) =>
      buildDatedSale(buildCashSale(1000), { businessDay }),
    );

    expect(closeOpenDay(buildOpenDay(sales)).businessDay).toBe('2027-01-05');
  });

  it("is today's with no sale, and never earlier than the previous Z's", () => {
    const firstZ = closeOpenDay(buildOpenDay([]));
    const lateSale = buildDatedSale(buildCashSale(1000), { businessDay: '2027-01-02' });

    expect([firstZ, closeOpenDay(buildOpenDay([lateSale], firstZ))]).toMatchObject([
      { businessDay: '2027-01-08' },
      { businessDay: '2027-01-08', totalsByBusinessDay: { '2027-01-02': { grossCents: 1000 } } },
    ]);
  });
});

it("adds a device's records to a Day report once each", () => {
  const sales = [buildDatedSale(buildCashSale(1000)), buildDatedSale(buildCashSale(600), { number: 2 })];
  const cashMoves = [buildCashMove('in', 50), buildCashMove('out', 20)];
  const day = { ...buildOpenDay([sales[0]]), cashMoves: [cashMoves[0]] };

  expect(
    addLocalRecords(buildDayReport(day, TEST_TIMESTAMP), { sales, cashMoves }, 'Europe/Paris'),
  ).toMatchObject({
    salesCount: 2,
    grossCents: 1600,
    cumulativeGrossCents: 1600,
    expectedCashCents: 1630,
  });
});
