import { ShopClient } from '@muselet/dev/shopClient';
import { addDays, addTotals, sumBy, type SaleDraft, type ZReport } from '@muselet/domain';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { refundedSaleArbitrary } from '../../../domain/test/saleArbitraries';
import { setUpTestBackend } from '../../test/testBackend';

const SELLING_DAY_COUNT = 5;
const backend = setUpTestBackend();

const sumAmounts = (amounts: object) => sumBy(Object.values(amounts), (cents) => cents);

describe.each([1, 2, 3])('random days across a year end, seed %i', (seed) => {
  let owner: ShopClient;
  const zReports: ZReport[] = [];

  async function recordDay(dayIndex: number, drafts: SaleDraft[]) {
    backend.clock.setTime(`${addDays('2027-12-28', dayIndex)}T18:00:00.000Z`);
    const records = [];
    for (const draft of drafts) records.push({ type: 'sale' as const, data: await owner.numberSale(draft) });
    await owner.pushAll(records);
  }

  // Partial refunds come a day after their sale. The last day refunds everything that is left.
  beforeAll(async () => {
    backend.clock.setTime('2027-12-28T08:00:00.000Z');
    owner = await ShopClient.createShop(backend);
    const dayArbitrary = fc.array(refundedSaleArbitrary, { minLength: 10, maxLength: 25 });
    const days = fc.sample(dayArbitrary, { seed, numRuns: SELLING_DAY_COUNT });
    for (const [dayIndex, day] of [...days, []].entries()) {
      const refunds = days[dayIndex - 1]?.flatMap(({ partialRefunds }) => partialRefunds) ?? [];
      await recordDay(dayIndex, [...day.map(({ sale }) => sale), ...refunds]);
      // One day stays open, so that a Z spans two days. With seed 3 they are in different years.
      if (dayIndex !== seed) zReports.push(await owner.closeDay());
    }
    const finalRefunds = days.flat().flatMap((history) => history.finalRefunds);
    await recordDay(SELLING_DAY_COUNT + 1, finalRefunds);
    zReports.push(await owner.closeDay());
  });

  it('has payments = gross = net + VAT in every Z, day and register', () => {
    const allTotals = zReports.flatMap((zReport) => [
      zReport,
      ...Object.values(zReport.totalsByBusinessDay),
      ...Object.values(zReport.totalsByRegister),
    ]);

    expect(allTotals).toHaveLength(19);
    for (const { grossCents, netCents, paymentsByMethod, netByRate, vatByRate } of allTotals) {
      expect(sumAmounts(paymentsByMethod)).toBe(grossCents);
      expect(netCents + sumAmounts(vatByRate)).toBe(grossCents);
      expect(sumAmounts(netByRate)).toBe(netCents);
    }
  });

  it.each(['2027-12', '2027'])(
    'closes %s with the sum of the daily totals and of the stored sales',
    async (period) => {
      const dailyTotals = zReports
        .flatMap((zReport) => Object.entries(zReport.totalsByBusinessDay))
        .flatMap(([businessDay, totals]) => (businessDay.startsWith(period) ? totals : []));
      const { grossCents } = await backend.db
        .selectFrom('sales')
        .select(({ fn }) => fn.sum('grossCents').as('grossCents'))
        .where('shopId', '=', owner.shop.id)
        .where('businessDay', '<', '2028-01-01')
        .executeTakeFirstOrThrow();

      const closing = await owner.request('getPeriodClosing', { period });

      expect(closing.totals).toEqual(dailyTotals.reduce(addTotals));
      expect(closing).toMatchObject({ totals: { grossCents }, cumulativeGrossCents: grossCents });
    },
  );

  it('returns every total to zero once everything is refunded', () => {
    const {
      salesCount: _salesCount,
      refundCount: _refundCount,
      refundsCents,
      ...amounts
    } = zReports.reduce(addTotals);

    expect(refundsCents).toBeLessThan(0);
    expect(amounts).toEqual({
      grossCents: 0,
      netCents: 0,
      marginCents: 0,
      discountsCents: 0,
      vatByRate: { 20: 0, 10: 0, 5.5: 0, 2.1: 0 },
      netByRate: { 20: 0, 10: 0, 5.5: 0, 2.1: 0 },
      paymentsByMethod: { cash: 0, card: 0, cheque: 0, voucher: 0, points: 0 },
    });
    expect(zReports.at(-1)?.cumulativeGrossCents).toBe(0);
  });

  it('verifies, with no over-refund', async () => {
    expect(await owner.request('verifyLedger', {})).toMatchObject({ verifiedZCount: 6, failure: null });
    expect(zReports.flatMap(({ anomalies }) => anomalies.map(({ code }) => code))).not.toContain(
      'over_refund',
    );
  });
});
