import { buildRefund } from '@muselet/domain';
import { buildCartLine, buildSaleDraft } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { buildFullRefund, describeContract } from '../../backend/test/contractSuite';
import { ShopClient } from '../shopClient';

describeContract((getBackend) => {
  let owner, item;
  beforeEach(async () => {
    owner = await ShopClient.createShop(getBackend());
    item = await owner.addItem({ basePriceCents: 1200, costCents: 600, stockQty: 10 });
  });

  const sellItem = (qty) => owner.recordSale(buildSaleDraft({ lines: [buildCartLine(item, { qty })] }));

  it('reserves consecutive blocks', async () => {
    await owner.reserveNumbers();

    expect(await owner.addDevice().reserveNumbers('Cellar')).toEqual({ firstNumber: 501, lastNumber: 1000 });
  });

  it('returns the same block for a repeated requestId', async () => {
    const input = { requestId: randomUUID(), deviceName: 'Counter' };
    await owner.request('reserveNumbers', input);
    await owner.addDevice().reserveNumbers('Cellar');

    expect(await owner.request('reserveNumbers', input)).toMatchObject({ firstNumber: 1, lastNumber: 500 });
  });

  it('counts a sale once when it is pushed twice', async () => {
    await owner.pushAll([{ type: 'sale', data: await sellItem(2) }]);

    expect(await owner.request('getDayReport', {})).toMatchObject({
      salesCount: 1,
      grossCents: 2400,
      marginCents: 800,
      lastLedgerSequence: 1,
    });
    expect((await owner.findItem(item.id)).stockQty).toBe(8);
  });

  it('rejects an invalid record without blocking the next', async () => {
    const results = await owner.push([
      { type: 'sale', data: await owner.numberSale(buildSaleDraft(), { grossCents: 1 }) },
      { type: 'unknown' },
      { type: 'sale', data: await owner.numberSale() },
    ]);

    expect(results).toMatchObject([
      { code: 'totals_mismatch' },
      { code: 'malformed' },
      { status: 'accepted' },
    ]);
    expect((await owner.request('getDayReport', {})).rejectedSales).toMatchObject([{ number: 1 }]);
  });

  it('stops listing a rejected sale once it is stored', async () => {
    const sale = await owner.numberSale();
    await owner.push([{ type: 'sale', data: { ...sale, grossCents: 1 } }]);

    await owner.pushAll([{ type: 'sale', data: sale }]);

    expect((await owner.request('getDayReport', {})).rejectedSales).toEqual([]);
  });

  it('rejects a record whose id belongs to another shop', async () => {
    const otherOwner = await ShopClient.createShop(owner.backend);

    expect(await otherOwner.push([{ type: 'item', data: item }])).toMatchObject([{ code: 'id_conflict' }]);
  });

  it('pulls only the rows changed after since', async () => {
    const { revision: since } = await owner.request('pullChanges', {});
    await owner.addItem({ name: 'Fleurie' });

    expect(await owner.request('pullChanges', { since })).toMatchObject({
      items: [{ name: 'Fleurie' }],
      hasMore: false,
      rowCount: 2,
    });
  });

  it('closes the day into a numbered Z and starts an empty day', async () => {
    const { id } = await sellItem(2);
    await owner.recordCashMove({ kind: 'float', amountCents: 10_000, reason: '' });

    const zReport = await owner.closeDay({ countedCashCents: 12_300 });

    expect(zReport).toMatchObject({
      number: 1,
      businessDay: '2027-01-30',
      grossCents: 2400,
      cashVarianceCents: -100,
    });
    expect(await owner.request('getZReport', { number: 1 })).toEqual(zReport);
    expect(await owner.request('getSale', { id })).toMatchObject({ zNumber: 1, zReportId: zReport.id });
    expect(await owner.request('getDayReport', {})).toMatchObject({
      salesCount: 0,
      lastZNumber: 1,
      cashMoves: [],
    });
  });

  it('issues one Z for a repeated requestId', async () => {
    const request = await owner.reviewDay();

    expect(await owner.request('closeDay', request)).toEqual(await owner.request('closeDay', request));
    await expect(owner.request('getZReport', { number: 2 })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('answers 409 while an order is parked', async () => {
    await owner.reserveNumbers();
    await owner.push([], { parkedOrderCount: 1, pendingRecordCount: 0, lastSaleNumber: null });

    await expect(owner.closeDay()).rejects.toMatchObject({
      status: 409,
      blockers: [{ code: 'parked_orders', count: 1 }],
    });
  });

  it('answers 409 when a sale arrives after the review', async () => {
    const request = await owner.reviewDay();
    await sellItem(1);

    await expect(owner.request('closeDay', request)).rejects.toMatchObject({
      blockers: [{ code: 'totals_changed' }],
    });
  });

  async function closeDaysInTwoMonths() {
    await sellItem(1);
    await owner.closeDay();
    owner.backend.clock.setTime('2027-02-01T10:00:00.000Z');
    await sellItem(2);
    await owner.closeDay();
  }

  it('closes a month with the first Z of the next', async () => {
    await closeDaysInTwoMonths();

    expect(await owner.request('listZReports', {})).toMatchObject({
      zReports: [{ number: 2 }, { number: 1 }],
      periodClosings: [{ period: '2027-01' }],
    });
    expect((await owner.request('getPeriodClosing', { period: '2027-01' })).totals.grossCents).toBe(1200);
  });

  it('verifies a chain that includes a period closing', async () => {
    await closeDaysInTwoMonths();

    expect(await owner.request('verifyLedger', {})).toEqual({
      verifiedSaleCount: 2,
      verifiedZCount: 2,
      failure: null,
    });
    expect(await owner.request('verifyZReport', { number: 2 })).toMatchObject({
      verifiedZCount: 1,
      failure: null,
    });
  });

  it('voids the unused numbers of a retired register', async () => {
    const { deviceId } = owner;
    await sellItem(1);
    await owner.request('renameRegister', { deviceId, name: 'Terrace' });
    await owner.request('retireRegister', { deviceId });

    expect((await owner.request('listRegisters', {})).voidedRanges).toMatchObject([
      { firstNumber: 2, lastNumber: 500, registerName: 'Terrace' },
    ]);
    await expect(owner.reserveNumbers()).rejects.toMatchObject({ code: 'register_retired' });
  });

  it('lists sales latest first, with their refunds', async () => {
    await owner.recordSale(buildFullRefund(await sellItem(2)));

    expect((await owner.request('listSales', {})).sales).toMatchObject([
      { grossCents: -2400 },
      { status: 'refunded', refunds: [{ number: 2 }] },
    ]);
  });

  it('filters sales by number and by cursor', async () => {
    await sellItem(1);
    await sellItem(1);

    expect((await owner.request('listSales', { number: 2 })).sales).toHaveLength(1);
    expect((await owner.request('listSales', { before: 2 })).sales).toMatchObject([{ number: 1 }]);
  });

  it('ranks best sellers by their number of sales', async () => {
    const otherSale = await owner.recordSale();
    await sellItem(1);
    await sellItem(1);

    expect(await owner.request('listBestSellers', {})).toEqual({
      itemIds: [item.id, otherSale.lines[0].itemId],
    });
  });

  it('lists the stock moves of an item latest first', async () => {
    const sale = await sellItem(2);

    expect(await owner.request('listStockMoves', { id: item.id })).toMatchObject({
      moves: [
        { delta: -2, saleId: sale.id },
        { delta: 10, saleId: null },
      ],
      nextCursor: null,
    });
  });

  it('lists the breakage of a corked bottle above its return', async () => {
    const original = await sellItem(1);
    const request = {
      qtyByLineId: { [original.lines[0].id]: 1 },
      reason: 'corked',
      shouldRestock: false,
      method: null,
    };
    await owner.recordSale(buildRefund({ original, refunds: [] }, request, randomUUID));

    const { moves } = await owner.request('listStockMoves', { id: item.id });

    expect(moves.map((move) => move.reason)).toEqual(['adjust', 'refund', 'sale', 'count']);
  });

  it('sums the statistics of a range', async () => {
    const range = { from: '2027-01-01', to: '2027-01-31' };
    const amounts = { grossCents: 3600, netCents: 3000, marginCents: 1200 };
    const days = [{ ...amounts, businessDay: '2027-01-30', salesCount: 2, refundsCents: 0 }];
    await sellItem(1);
    await sellItem(2);

    expect(await owner.request('listDayFigures', range)).toEqual({ days });
    expect(await owner.request('getStatistics', range)).toMatchObject({
      days,
      categories: [{ ...amounts, category: 'Red' }],
      topItems: { qty: [{ itemId: item.id, qty: 3 }] },
      paymentsByMethod: { cash: 3600 },
    });
  });
});
