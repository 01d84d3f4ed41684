import { EMPTY_CUSTOMER_FIELDS } from '@muselet/domain';
import { buildCartLine, buildItem, buildSaleDraft, createTestId } from '@muselet/domain/testing';
import { WRITE_FAULTS } from '@muselet/dev/memoryDevice';
import { failRequests } from '@muselet/dev/networkFaults';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  addToCart,
  createShopWithRegister,
  enableLoyalty,
  findStorageKeys,
  getCustomers,
  getEntries,
  getItems,
  getStockQty,
  getSyncStates,
  HOUR_MS,
  listServerNumbers,
  listServerSales,
  reconnectDevice,
  recordRequests,
  runBeforeResponse,
  sellItem,
  startRegister,
  switchMember,
  syncWithLostResponse,
} from '../../test/deviceFixtures';
import { attachCustomer } from './cartEditing';
import { addCustomer, editCustomer } from './customerEditing';
import { addCatalogueItem, editItem } from './itemEditing';
import { recordCashMove, recordPointsAdjustment, recordStockMove } from './moves';
import { startShopSync } from './shopSync';

const backend = setUpTestBackend();

describe('stock and points', () => {
  const EXPECTED_BALANCES = { stockQty: 8, points: 20, totalSpentCents: 2400 };

  async function createLoyaltyShop() {
    const { device, item, owner } = await createShopWithRegister(backend);
    await enableLoyalty(owner);
    const customerId = await owner.addCustomer();
    await device.sync();

    async function sellToCustomer() {
      attachCustomer(device.runtime, customerId);
      await sellItem(device, item, 2);
    }
    async function getBalances() {
      await device.runtime.customers.load();
      const { points, totalSpentCents } = getCustomers(device).get(customerId);
      return { stockQty: getStockQty(device, item), points, totalSpentCents };
    }
    return { device, item, owner, customerId, sellToCustomer, getBalances };
  }

  it.each(['pushRecords', 'pullChanges'])(
    'count a sale once when the response to %s is lost',
    async (name) => {
      const { device, sellToCustomer, getBalances } = await createLoyaltyShop();
      const steps = [
        sellToCustomer,
        () => syncWithLostResponse(device, name),
        () => device.restart(),
        () => device.sync(),
      ];

      for (const runStep of steps) {
        await runStep();
        expect(await getBalances()).toEqual(EXPECTED_BALANCES);
      }
    },
  );

  it.each(WRITE_FAULTS.flatMap((fault) => [0, 1, 2, 3, 4, 5].map((writeIndex) => ({ fault, writeIndex }))))(
    'count a sale once after $fault at write $writeIndex of its sync',
    async ({ fault, writeIndex }) => {
      const { device, sellToCustomer, getBalances } = await createLoyaltyShop();
      await sellToCustomer();
      device.injectWriteFault(fault, writeIndex);

      await expect(device.sync()).rejects.toMatchObject({ code: 'storage_failed' });
      if (!device.isRunning) await device.restart();
      expect(await getBalances()).toEqual(EXPECTED_BALANCES);

      await device.sync();
      expect(await getBalances()).toEqual(EXPECTED_BALANCES);
    },
  );

  it.each(['pushRecords', 'pullChanges'])('count a sale that is paid while %s is in flight', async (name) => {
    const { device, sellToCustomer, getBalances } = await createLoyaltyShop();
    await sellToCustomer();
    runBeforeResponse(device, name, sellToCustomer);

    await device.sync();

    expect(await getBalances()).toEqual({ stockQty: 6, points: 40, totalSpentCents: 4800 });
  });

  it("count an owner's adjustments once when the response is lost and a cashier signs in", async () => {
    const { device, item, owner, customerId, getBalances } = await createLoyaltyShop();
    await recordStockMove(device.runtime, { itemId: item.id, delta: -3, reason: 'count' });
    await recordPointsAdjustment(device.runtime, { customerId, delta: 50, reason: 'Gift' });
    await syncWithLostResponse(device);

    await switchMember(device, await owner.addMember('cashier'));
    await device.sync();

    expect(await getBalances()).toMatchObject({ stockQty: 7, points: 50 });
  });
});

describe('a push', () => {
  it.each([
    { code: 'unreachable', isOffline: true },
    { code: 'internal_error', isOffline: true },
    { code: 'database_unavailable', isOffline: true },
    { code: 'rate_limited', isOffline: false },
  ])('leaves a record waiting after $code', async ({ code, isOffline }) => {
    const { device, item } = await createShopWithRegister(backend);
    await sellItem(device, item);
    device.interceptRequest = failRequests(code);

    await device.runtime.sync.syncNow();
    expect(device.runtime.sync.store.getState()).toMatchObject({ isOffline, error: { code } });
    expect(getSyncStates(device)).toEqual(['local']);

    await reconnectDevice(device);
    expect(getSyncStates(device)).toEqual(['synced']);
  });

  it('holds 200 records at most, and reports the sales and cash moves that remain', async () => {
    const { device, item } = await createShopWithRegister(backend);
    for (let index = 0; index < 201; index += 1) await device.runtime.recordSale(buildSaleDraft());
    await recordCashMove(device.runtime, { kind: 'in', amountCents: 500, reason: 'Coins' });
    await editItem(device.runtime, item.id, { name: 'Fleurie' });
    const pushes = recordRequests(device, 'pushRecords');

    await device.sync();

    expect(pushes.map(({ records, deviceStatus }) => [records.length, deviceStatus])).toEqual([
      [200, { parkedOrderCount: 0, pendingRecordCount: 2, lastSaleNumber: 201 }],
      [3, { parkedOrderCount: 0, pendingRecordCount: 0, lastSaleNumber: 201 }],
    ]);
  });

  it('is split so that sales of more than 5 MB in all are accepted', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    const lines = Array.from({ length: 500 }, () => buildCartLine({ ...item, name: '€'.repeat(120) }));
    for (let index = 0; index < 14; index += 1) await device.runtime.recordSale(buildSaleDraft({ lines }));
    expect(Buffer.byteLength(JSON.stringify(getEntries(device)))).toBeGreaterThan(5 * 1024 * 1024);

    await device.sync();

    expect(await owner.request('getDayReport', {})).toMatchObject({ salesCount: 14 });
  });

  it('follows a park and a sale at once', async () => {
    const { device, item } = await createShopWithRegister(backend);
    const waitForCycles = () => device.runtime.sync.runExclusively(async () => undefined);
    const pushes = recordRequests(device, 'pushRecords');
    onTestFinished(startShopSync(device.runtime, device.session));
    await addToCart(device, item);
    await waitForCycles();

    await device.runtime.orders.parkCart(null);
    await waitForCycles();
    await sellItem(device, item);
    await waitForCycles();

    expect(pushes.map(({ deviceStatus }) => deviceStatus)).toMatchObject([
      { parkedOrderCount: 0, lastSaleNumber: null },
      { parkedOrderCount: 1, lastSaleNumber: null },
      { parkedOrderCount: 1, lastSaleNumber: 1 },
    ]);
  });

  it('queues a receipt email once when its response is lost', async () => {
    const { device, item } = await createShopWithRegister(backend);
    const { id: saleId } = await sellItem(device, item);
    const data = {
      id: createTestId(),
      saleId,
      email: 'buyer@example.com',
      language: 'en',
      isDuplicate: false,
    };
    await device.runtime.outbox.append({ type: 'receiptEmail', data });

    await syncWithLostResponse(device);
    await device.sync();

    const rows = await backend.db
      .selectFrom('receiptEmails')
      .select('id')
      .where('saleId', '=', saleId)
      .execute();
    expect(rows).toEqual([{ id: data.id }]);
  });
});

describe('a damaged outbox entry', () => {
  async function damageFirstOfTwoSales(damageValue) {
    const shop = await createShopWithRegister(backend);
    const { device, item } = shop;
    await sellItem(device, item);
    await sellItem(device, item);
    const [key] = findStorageKeys(device, ':outbox:');
    device.values.set(key, damageValue(device.values.get(key)));
    await device.restart();
    await device.sync();
    return { ...shop, key };
  }
  const changeTotal = (value) => value.replace('"grossCents":1200', '"grossCents":1300');

  it('is kept with its reason when rejected, and blocks no other', async () => {
    const { device, owner } = await damageFirstOfTwoSales(changeTotal);

    await device.restart();

    expect(getEntries(device)[0]).toMatchObject({ syncState: 'error', rejectionCode: 'totals_mismatch' });
    expect(await listServerNumbers(owner)).toEqual([2]);
    await expect(owner.closeDay()).rejects.toMatchObject({ blockers: [{ code: 'rejected_sales' }] });
  });

  it('is sent again only on Retry', async () => {
    const { device } = await damageFirstOfTwoSales(changeTotal);
    const pushes = recordRequests(device, 'pushRecords');

    await device.sync();
    await device.runtime.outbox.requeueRejected();
    await device.sync();

    expect(pushes.map(({ records }) => records.length)).toEqual([0, 1]);
  });

  it('is counted and left in storage when unreadable', async () => {
    const { device, key } = await damageFirstOfTwoSales(() => '{"sequence":');

    expect(device.runtime.outbox.unreadableCount).toBe(1);
    expect(device.values.get(key)).toBe('{"sequence":');
    expect(device.runtime.register.getNextNumber()).toBe(3);
  });
});

describe('an owner-only record', () => {
  it('waits for an owner, and blocks neither a sale nor the close', async () => {
    const { device, owner } = await createShopWithRegister(backend);
    const item = buildItem({ name: 'Chablis' });
    await addCatalogueItem(device.runtime, item.id, item, 6);
    await switchMember(device, await owner.addMember('cashier'));

    await sellItem(device, item);
    await device.sync();
    expect(getSyncStates(device)).toEqual(['local', 'local', 'synced']);
    expect(getStockQty(device, item)).toBe(5);
    expect(await owner.closeDay()).toMatchObject({ salesCount: 1 });

    await switchMember(device, owner);
    await device.sync();
    expect(await owner.findItem(item.id)).toMatchObject({ name: 'Chablis', stockQty: 5 });
    expect(getStockQty(device, item)).toBe(5);
  });

  it('is not sent again after its author was made a cashier', async () => {
    const { item, owner } = await createShopWithRegister(backend);
    const partner = await owner.addMember('owner');
    const device = await startRegister(partner, 'Terrace');
    await recordStockMove(device.runtime, { itemId: item.id, delta: -1, reason: 'count' });
    await owner.request('updateMember', { id: partner.member.id, name: 'Partner', role: 'cashier' });
    const pushes = recordRequests(device, 'pushRecords');

    await device.sync();
    await device.sync();

    expect(getSyncStates(device)).toEqual(['local']);
    expect(pushes.map(({ records }) => records.length)).toEqual([1, 0]);
  });

  it('holds back the later edits of the customer that it creates', async () => {
    const { device, owner } = await createShopWithRegister(backend);
    const id = createTestId();
    await addCustomer(device.runtime, id, {
      ...EMPTY_CUSTOMER_FIELDS,
      name: 'Le Zinc',
      priceListId: createTestId(),
    });
    await editCustomer(device.runtime, id, { notes: 'Delivers on Friday' });

    for (const client of [await owner.addMember('cashier'), owner]) {
      await switchMember(device, client);
      await device.sync();
    }

    expect(await owner.findCustomer(id)).toMatchObject({ name: 'Le Zinc', notes: 'Delivers on Friday' });
  });
});

describe('a wrong device clock', () => {
  it('is corrected by the last known offset, also offline after a restart', async () => {
    backend.clock.setTime('2027-01-08T17:00:00.000Z');
    const { device, item } = await createShopWithRegister(backend);
    device.clockOffsetMs = -72 * HOUR_MS;
    await device.sync();

    await device.restart();

    expect(await sellItem(device, item)).toMatchObject({ createdAt: '2027-01-08T17:00:00.000Z' });
  });

  it.each([
    { offsetHours: -72, createdAt: '2027-01-05T17:00:00.000Z' },
    { offsetHours: 72, createdAt: '2027-01-11T17:00:00.000Z' },
  ])(
    'moves no sale to another day when it jumps by $offsetHours hours',
    async ({ offsetHours, createdAt }) => {
      backend.clock.setTime('2027-01-08T17:00:00.000Z');
      const { device, item, owner } = await createShopWithRegister(backend);
      device.clockOffsetMs = offsetHours * HOUR_MS;

      await sellItem(device, item);
      await device.sync();

      expect(await listServerSales(owner)).toMatchObject([{ createdAt, businessDay: '2027-01-08' }]);
    },
  );

  it('does not stop the later edit of each field from winning', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    const otherDevice = await startRegister(owner, 'Terrace');
    device.clockOffsetMs = 24 * HOUR_MS;
    backend.clock.advanceTime(60_000);
    await device.sync();
    await editItem(device.runtime, item.id, { name: 'Fleurie', basePriceCents: 1300 });
    backend.clock.advanceTime(60_000);
    await editItem(otherDevice.runtime, item.id, { basePriceCents: 1400 });

    for (const register of [otherDevice, device, otherDevice]) await register.sync();

    for (const register of [device, otherDevice])
      expect(getItems(register).get(item.id)).toMatchObject({ name: 'Fleurie', basePriceCents: 1400 });
  });
});
