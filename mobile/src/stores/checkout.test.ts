import { computeCartTotals } from '@muselet/domain';
import { WRITE_FAULTS } from '@muselet/dev/memoryDevice';
import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  addToCart,
  createShopWithRegister,
  getOrders,
  getOutboxSales,
  getSyncStates,
  listServerSales,
  payCart,
  sellItem,
} from '../../test/deviceFixtures';
import { ignoreError } from '../services/appError';
import { ManualCardTerminal } from '../services/device/ManualCardTerminal';

const backend = setUpTestBackend();

/** A register whose cart totals 24.00 €. */
async function createUnpaidCart(overrides = {}) {
  const shop = await createShopWithRegister(backend, overrides);
  await addToCart(shop.device, shop.item, 2);
  return shop;
}

/** Does what a cashier would from the state on screen, until `tenders` have paid the cart. */
async function resumePayment(device, tenders) {
  const { checkout } = device.runtime;
  if (getOrders(device).cart.pendingChargeCents !== null) {
    const wasCharged = device.cardTerminal.chargedAmountsCents.length > 0;
    await checkout.reportChargeOutcome(wasCharged ? 'approved' : 'cancelled');
  }
  for (const { method, amountCents } of tenders.slice(getOrders(device).cart.payments.length))
    await checkout.takePayment(method, amountCents);
  await checkout.completeSale();
  await device.waitForWrites();
}

describe.each([
  { name: 'cash', writeCount: 2, charges: [], tenders: [{ method: 'cash', amountCents: 2400 }] },
  { name: 'card', writeCount: 4, charges: [2400], tenders: [{ method: 'card', amountCents: 2400 }] },
  {
    name: 'split',
    writeCount: 5,
    charges: [1000],
    tenders: [
      { method: 'voucher', amountCents: 500 },
      { method: 'card', amountCents: 1000 },
      { method: 'cash', amountCents: 900 },
    ],
  },
])('an interrupted $name payment', ({ writeCount, charges, tenders }) => {
  const cases = WRITE_FAULTS.flatMap((fault) =>
    Array.from({ length: writeCount }, (_, writeIndex) => ({ fault, writeIndex })),
  );

  async function interruptPayment({ fault, writeIndex }) {
    const shop = await createUnpaidCart();
    shop.device.injectWriteFault(fault, writeIndex);
    await resumePayment(shop.device, tenders).catch(ignoreError);
    return { ...shop, wasInterrupted: !shop.device.cancelWriteFault() };
  }

  async function expectOneSale({ device, owner, item }) {
    await device.restart();
    await device.sync();
    expect(getOrders(device)).toMatchObject({ cart: { lines: [] }, parkedCarts: [] });
    expect(getSyncStates(device)).toEqual(['synced']);
    expect(device.cardTerminal.chargedAmountsCents).toEqual(charges);
    expect(await listServerSales(owner)).toMatchObject([{ number: 1, grossCents: 2400, payments: tenders }]);
    expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 8 });
  }

  it(`has no more than ${writeCount} writes`, async () => {
    const { wasInterrupted } = await interruptPayment({ fault: 'crashBefore', writeIndex: writeCount });

    expect(wasInterrupted).toBe(false);
  });

  it.each(cases)('restarts with the cart or one sale after $fault at write $writeIndex', async (testCase) => {
    const shop = await interruptPayment(testCase);
    await shop.device.restart();

    expect(shop.wasInterrupted).toBe(true);
    expect(getOrders(shop.device).cart.lines.length + getOutboxSales(shop.device).length).toBe(1);
    await resumePayment(shop.device, tenders);
    await expectOneSale(shop);
  });

  it.each(cases.filter(({ fault }) => fault.startsWith('fail')))(
    'completes on a retry after $fault at write $writeIndex',
    async (testCase) => {
      const shop = await interruptPayment(testCase);
      await resumePayment(shop.device, tenders);

      await expectOneSale(shop);
    },
  );
});

describe('checkout', () => {
  it('keeps the payment open and says why when the sale cannot be stored', async () => {
    const { device } = await createUnpaidCart();
    device.injectWriteFault('failBefore');

    await expect(payCart(device)).rejects.toMatchObject({ code: 'storage_failed' });

    expect(computeCartTotals(getOrders(device).cart).dueCents).toBe(2400);
    expect(getOrders(device).completedSale).toBeNull();
    expect(getOutboxSales(device)).toEqual([]);
  });

  it('stores a sale with its lines, payments and stock moves in one write', async () => {
    const { device } = await createUnpaidCart();
    const records = [];
    device.onWrite = (_key, value) => records.push(JSON.parse(value).record);

    await payCart(device);

    expect(records).toMatchObject([
      { data: { lines: [{ qty: 2 }], payments: [{ amountCents: 2400 }], stockMoves: [{ delta: -2 }] } },
    ]);
  });

  it.each([
    { method: 'cash', charges: [] },
    { method: 'card', charges: [2400] },
  ])('pays once on repeated taps on $method', async ({ method, charges }) => {
    const { device } = await createUnpaidCart();

    await Promise.all([payCart(device, method), payCart(device, method)]);
    await payCart(device, method);

    expect(getOutboxSales(device)).toHaveLength(1);
    expect(device.cardTerminal.chargedAmountsCents).toEqual(charges);
  });

  it('asks for the outcome of a charge that was pending at a crash', async () => {
    const { device } = await createUnpaidCart({ cardTerminal: new ManualCardTerminal() });
    void device.runtime.checkout.takePayment('card', 2400);

    await device.restart();
    await payCart(device);
    expect(getOrders(device).cart).toMatchObject({ pendingChargeCents: 2400, payments: [] });

    await device.runtime.checkout.reportChargeOutcome('approved');
    expect(getOutboxSales(device)).toMatchObject([{ payments: [{ method: 'card', amountCents: 2400 }] }]);
  });

  it('leaves the cart unpaid after a declined card', async () => {
    const { device } = await createUnpaidCart();
    device.cardTerminal.outcome = 'declined';

    await payCart(device, 'card');

    expect(device.runtime.checkout.store.getState().failedCharge?.outcome).toBe('declined');
    await device.restart();
    expect(getOrders(device).cart).toMatchObject({
      lines: [{ qty: 2 }],
      payments: [],
      pendingChargeCents: null,
    });
  });

  it('charges no card on a register that was retired during the payment', async () => {
    const { device, owner } = await createUnpaidCart();
    await owner.request('retireRegister', { deviceId: device.session.deviceId });
    await device.sync();

    await expect(payCart(device, 'card')).rejects.toMatchObject({ code: 'not_a_register' });

    expect(device.cardTerminal.chargedAmountsCents).toEqual([]);
  });

  it('does not restore a tender that was removed', async () => {
    const { device } = await createUnpaidCart();
    const { checkout } = device.runtime;
    await checkout.takePayment('card', 1000);
    await checkout.takePayment('cash', 400);

    await checkout.removePayments([getOrders(device).cart.payments[0]]);
    await device.restart();

    expect(getOrders(device).cart.payments).toMatchObject([{ method: 'cash', amountCents: 400 }]);
  });

  it('refuses to edit or park a cart that has a tender', async () => {
    const { device, item } = await createUnpaidCart();
    await device.runtime.checkout.takePayment('cash', 1000);

    await expect(addToCart(device, item)).rejects.toMatchObject({ code: 'payment_in_progress' });
    await expect(device.runtime.orders.parkCart(null)).rejects.toMatchObject({ code: 'payment_in_progress' });
  });

  it('leaves no parked copy of a cart that was parked while its sale was being stored', async () => {
    const { device } = await createUnpaidCart();

    await Promise.all([payCart(device), device.runtime.orders.parkCart(null)]);

    expect(getOutboxSales(device)).toHaveLength(1);
    expect(getOrders(device).parkedCarts).toEqual([]);
  });

  it('completes a sale of 0.00 € with no tender', async () => {
    const { device, owner } = await createShopWithRegister(backend);
    await addToCart(device, await owner.addItem({ basePriceCents: 0 }));

    await device.runtime.checkout.completeSale();
    await device.sync();

    expect(await listServerSales(owner)).toMatchObject([{ grossCents: 0, payments: [] }]);
  });

  it('does not wait for a request in flight', async () => {
    const { device, item } = await createShopWithRegister(backend);
    device.interceptRequest = () => new Promise(() => undefined);
    void device.runtime.sync.syncNow();

    expect(await sellItem(device, item)).toMatchObject({ number: 1 });
  });
});
