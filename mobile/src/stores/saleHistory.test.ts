import { buildSaleDraft } from '@muselet/domain/testing';
import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  addToCart,
  createShopWithRegister,
  disconnectDevice,
  getOrders,
  getOutboxSales,
  getStockQty,
  payCart,
  reconnectDevice,
  refundFirstLine,
  sellItem,
  startRegister,
  syncWithLostResponse,
} from '../../test/deviceFixtures';
import { recordCashMove } from './moves';
import { canCorrectPayment, canRefund, correctPayment } from './refunds';
import { fetchDayReport, fetchSale, fetchSalesPage } from './saleHistory';

const backend = setUpTestBackend();

/** A register with one synced cash sale of 24.00 €. */
async function createSyncedSale() {
  const shop = await createShopWithRegister(backend);
  const { id } = await sellItem(shop.device, shop.item, 2);
  await shop.device.sync();
  return { ...shop, sale: await fetchSale(shop.device.runtime, id) };
}

describe('the offline Day report', () => {
  it("adds the device's later sales and cash moves to the last server figures", async () => {
    const { device, item, owner } = await createSyncedSale();
    await owner.recordSale();
    await fetchDayReport(device.runtime);
    await sellItem(device, item, 1, 'card');
    await recordCashMove(device.runtime, { kind: 'out', amountCents: 500, reason: 'Ice' });
    await device.sync();
    await sellItem(device, item, 3);

    await device.restart();
    await disconnectDevice(device);

    expect(await fetchDayReport(device.runtime)).toMatchObject({
      isLocal: true,
      report: {
        salesCount: 4,
        grossCents: 8400,
        paymentsByMethod: { cash: 7200, card: 1200 },
        expectedCashCents: 6700,
      },
    });
  });

  it('counts once the records whose push response was lost', async () => {
    const { device, item } = await createShopWithRegister(backend);
    await sellItem(device, item);
    await recordCashMove(device.runtime, { kind: 'in', amountCents: 500, reason: 'Coins' });
    await syncWithLostResponse(device);
    await device.runtime.snapshots.fetchDayReport();

    const { report } = await fetchDayReport(device.runtime);

    expect(report).toMatchObject({ salesCount: 1, grossCents: 1200, expectedCashCents: 1700 });
  });

  it('does not carry into the new day a closed sale whose push response was lost', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await sellItem(device, item);
    await syncWithLostResponse(device);
    await owner.closeDay();
    await device.restart();
    await fetchDayReport(device.runtime);
    await disconnectDevice(device);

    const { report } = await fetchDayReport(device.runtime);

    expect(report).toMatchObject({ lastZNumber: 1, salesCount: 0, grossCents: 0 });
  });

  it('starts a new day after a close on another device', async () => {
    const { device, item, owner } = await createSyncedSale();
    await owner.closeDay();
    await device.sync();
    await disconnectDevice(device);
    await sellItem(device, item);

    const { report } = await fetchDayReport(device.runtime);

    expect(report).toMatchObject({ lastZNumber: 1, salesCount: 1, grossCents: 1200 });
  });
});

describe('a refund', () => {
  it("returns a device's own sale offline, up to what is left", async () => {
    const { device, item, owner, sale } = await createSyncedSale();
    await disconnectDevice(device);

    await refundFirstLine(device, await fetchSale(device.runtime, sale.id));
    await device.restart();
    await refundFirstLine(device, await fetchSale(device.runtime, sale.id));

    expect(canRefund(await fetchSale(device.runtime, sale.id))).toBe(false);
    expect(getStockQty(device, item)).toBe(10);
    await reconnectDevice(device);
    expect(await owner.closeDay()).toMatchObject({ grossCents: 0, refundsCents: -2400, anomalies: [] });
  });

  it("cannot find another register's sale offline", async () => {
    const { owner, sale } = await createSyncedSale();
    const otherDevice = await startRegister(owner, 'Terrace');
    await disconnectDevice(otherDevice);

    await expect(refundFirstLine(otherDevice, sale)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('is refused when another register has refunded the sale since it was displayed', async () => {
    const { device, owner, sale } = await createSyncedSale();
    const otherDevice = await startRegister(owner, 'Terrace');
    await refundFirstLine(otherDevice, sale, 2);
    await otherDevice.sync();

    await expect(refundFirstLine(device, sale)).rejects.toMatchObject({ code: 'sale_changed' });
  });

  it('is recorded once on a double tap', async () => {
    const { device, sale } = await createSyncedSale();

    await Promise.allSettled([refundFirstLine(device, sale, 2), refundFirstLine(device, sale, 2)]);

    expect(getOutboxSales(device).map(({ grossCents }) => grossCents)).toEqual([2400, -2400]);
  });
});

describe('a payment correction', () => {
  it('replaces cash by card offline, and parks the cart in progress', async () => {
    const { device, item, owner, sale } = await createSyncedSale();
    await disconnectDevice(device);
    await addToCart(device, item, 5);

    await correctPayment(device.runtime, sale);
    await device.restart();
    await payCart(device, 'card');
    await reconnectDevice(device);

    expect(getOrders(device).parkedCarts).toMatchObject([{ lines: [{ qty: 5 }] }]);
    expect(getStockQty(device, item)).toBe(8);
    expect(await owner.request('getDayReport', {})).toMatchObject({
      grossCents: 2400,
      expectedCashCents: 0,
      paymentsByMethod: { card: 2400 },
    });
  });

  it('refunds nothing while another payment is in progress', async () => {
    const { device, item, sale } = await createSyncedSale();
    await addToCart(device, item);
    await device.runtime.checkout.takePayment('cash', 500);

    await expect(correctPayment(device.runtime, sale)).rejects.toMatchObject({ code: 'payment_in_progress' });

    expect(getOutboxSales(device)).toHaveLength(1);
  });

  it.each([
    { fault: 'crashBefore', writeIndex: 0, refundCount: 0 },
    { fault: 'crashAfter', writeIndex: 0, refundCount: 0 },
    { fault: 'failBefore', writeIndex: 1, refundCount: 0 },
    { fault: 'crashBefore', writeIndex: 1, refundCount: 0 },
    { fault: 'crashAfter', writeIndex: 1, refundCount: 1 },
  ])(
    'keeps both the refund and the cart, or neither, after $fault at write $writeIndex',
    async ({ fault, writeIndex, refundCount }) => {
      const { device, sale } = await createSyncedSale();
      device.injectWriteFault(fault, writeIndex);

      await expect(correctPayment(device.runtime, sale)).rejects.toMatchObject({ code: 'storage_failed' });
      await device.restart();

      expect(getOutboxSales(device)).toHaveLength(1 + refundCount);
      expect(getOrders(device).cart.lines).toHaveLength(refundCount);
    },
  );

  it('is not offered offline for a sale of a closed day', async () => {
    const { device, owner, sale } = await createSyncedSale();
    expect(canCorrectPayment(sale)).toBe(true);

    await owner.closeDay();
    await device.sync();
    await disconnectDevice(device);

    expect(canCorrectPayment(await fetchSale(device.runtime, sale.id))).toBe(false);
  });
});

it('keeps the latest sale and the 1,000 synced before it', async () => {
  const { device } = await createShopWithRegister(backend);
  for (let number = 1; number <= 1005; number += 1) {
    await device.runtime.recordSale(buildSaleDraft());
    if (number % 335 === 0) await device.sync();
  }

  await device.restart();
  await disconnectDevice(device);
  const { sales, isLocal } = await fetchSalesPage(device.runtime, {});

  expect([isLocal, sales.length, sales[0].number, sales.at(-1).number]).toEqual([true, 1001, 1005, 5]);
  expect(await refundFirstLine(device, sales.at(-1))).toMatchObject({ number: 1006, grossCents: -1200 });
});
