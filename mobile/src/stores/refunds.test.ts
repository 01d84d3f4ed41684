import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  addToCart,
  createShopWithSale,
  disconnectDevice,
  getOrders,
  getOutboxSales,
  getStockQty,
  payCart,
  reconnectDevice,
  refundFirstLine,
  startRegister,
} from '../../test/deviceFixtures';
import { canCorrectPayment, canRefund, correctPayment } from './refunds';
import { fetchSale } from './saleHistory';

const backend = setUpTestBackend();

describe('a refund', () => {
  it("returns a device's own sale offline, up to what is left", async () => {
    const { device, item, owner, sale } = await createShopWithSale(backend);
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
    const { owner, sale } = await createShopWithSale(backend);
    const otherDevice = await startRegister(owner, 'Terrace');
    await disconnectDevice(otherDevice);

    await expect(refundFirstLine(otherDevice, sale)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('is refused when another register has refunded the sale since it was displayed', async () => {
    const { device, owner, sale } = await createShopWithSale(backend);
    const otherDevice = await startRegister(owner, 'Terrace');
    await refundFirstLine(otherDevice, sale, 2);
    await otherDevice.sync();

    await expect(refundFirstLine(device, sale)).rejects.toMatchObject({ code: 'sale_changed' });
  });

  it('is recorded once on a double tap', async () => {
    const { device, sale } = await createShopWithSale(backend);

    await Promise.allSettled([refundFirstLine(device, sale, 2), refundFirstLine(device, sale, 2)]);

    expect(getOutboxSales(device).map(({ grossCents }) => grossCents)).toEqual([2400, -2400]);
  });
});

describe('a payment correction', () => {
  it('replaces cash by card offline, and parks the cart in progress', async () => {
    const { device, item, owner, sale } = await createShopWithSale(backend);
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
    const { device, item, sale } = await createShopWithSale(backend);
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
      const { device, sale } = await createShopWithSale(backend);
      device.injectWriteFault(fault, writeIndex);

      await expect(correctPayment(device.runtime, sale)).rejects.toMatchObject({ code: 'storage_failed' });
      await device.restart();

      expect(getOutboxSales(device)).toHaveLength(1 + refundCount);
      expect(getOrders(device).cart.lines).toHaveLength(refundCount);
    },
  );

  it('is not offered offline for a sale of a closed day', async () => {
    const { device, owner, sale } = await createShopWithSale(backend);
    expect(canCorrectPayment(sale)).toBe(true);

    await owner.closeDay();
    await device.sync();
    await disconnectDevice(device);

    expect(canCorrectPayment(await fetchSale(device.runtime, sale.id))).toBe(false);
  });
});
