import { buildSaleDraft } from '@muselet/domain/testing';
import { MemoryDevice } from '@muselet/dev/memoryDevice';
import { dropResponse, sendRequest } from '@muselet/dev/networkFaults';
import { ShopClient } from '@muselet/dev/shopClient';
import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  activateRegister,
  addToCart,
  createShopWithRegister,
  disconnectDevice,
  getOrders,
  getStockQty,
  getSyncStates,
  listServerNumbers,
  listServerSales,
  payCart,
  reconnectDevice,
  sellItem,
  startDevice,
  startRegister,
  switchMember,
  syncWithLostResponse,
} from '../../test/deviceFixtures';

const backend = setUpTestBackend();

async function recordSales(device, saleCount) {
  for (let index = 0; index < saleCount; index += 1) await device.runtime.recordSale(buildSaleDraft());
}

async function listNumberRanges(owner) {
  return (await owner.request('listRegisters', {})).registers.flatMap((register) => register.numberRanges);
}

describe('receipt numbers', () => {
  it('gives 8 and 9 after last number 7, a park, a restart, its payment and another sale', async () => {
    const { device, item } = await createShopWithRegister(backend);
    await recordSales(device, 7);
    await device.sync();
    await addToCart(device, item);
    await device.runtime.orders.parkCart('Table 4');

    await device.restart();
    await device.runtime.orders.openCart(getOrders(device).parkedCarts[0]);

    expect([(await payCart(device)).number, (await sellItem(device, item)).number]).toEqual([8, 9]);
  });

  it('keeps its unused numbers across a restart, a sign-out and a close', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);

    for (const interrupt of [
      () => device.restart(),
      () => switchMember(device, owner),
      () => owner.closeDay(),
    ]) {
      await sellItem(device, item);
      await device.sync();
      await interrupt();
    }

    expect(await listServerNumbers(owner)).toEqual([1, 2, 3]);
    expect(device.runtime.register.getNextNumber()).toBe(4);
  });

  it('reserves nothing for a back-office device', async () => {
    const owner = await ShopClient.createShop(backend);
    const device = await startDevice(owner);

    await device.sync();

    expect(await listNumberRanges(owner)).toEqual([]);
    expect(() => device.runtime.register.getNextNumber()).toThrow('not_a_register');
  });

  it('reserves one block when an activation is repeated after a lost response', async () => {
    const owner = await ShopClient.createShop(backend);
    const device = await startDevice(owner);
    device.interceptRequest = dropResponse;
    await expect(activateRegister(device)).rejects.toMatchObject({ code: 'unreachable' });

    device.interceptRequest = sendRequest;
    await device.restart();
    await activateRegister(device);

    expect(await listNumberRanges(owner)).toEqual([{ firstNumber: 1, lastNumber: 500 }]);
  });

  it('reserves 500 more, once, when fewer than 400 remain', async () => {
    const { device, owner } = await createShopWithRegister(backend);
    await recordSales(device, 100);
    await device.sync();
    expect(await listNumberRanges(owner)).toEqual([{ firstNumber: 1, lastNumber: 500 }]);

    await recordSales(device, 1);
    await syncWithLostResponse(device, 'reserveNumbers');
    await device.sync();

    expect(await listNumberRanges(owner)).toEqual([{ firstNumber: 1, lastNumber: 1000 }]);
    expect(device.runtime.register.getNextNumber(899)).toBe(102);
  });

  it('parks but does not sell with no number left, then continues in its next block', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await startRegister(owner, 'Terrace');
    await disconnectDevice(device);
    await recordSales(device, 500);

    await expect(sellItem(device, item)).rejects.toMatchObject({ code: 'no_numbers' });
    await device.runtime.orders.parkCart(null);
    await reconnectDevice(device);
    await device.runtime.orders.openCart(getOrders(device).parkedCarts[0]);

    expect(await payCart(device)).toMatchObject({ number: 1001 });
  });

  it.each([
    { order: [0, 1], expectedNumbers: [1, 2, 501] },
    { order: [1, 0], expectedNumbers: [501, 1, 2] },
  ])('merges two offline registers that reconnect in order $order', async ({ order, expectedNumbers }) => {
    const { device, item, owner } = await createShopWithRegister(backend);
    const devices = [device, await startRegister(await owner.addMember('cashier'), 'Terrace')];
    for (const register of devices) await disconnectDevice(register);
    await sellItem(devices[0], item, 1);
    await sellItem(devices[1], item, 4, 'card');
    await sellItem(devices[0], item, 2);

    for (const index of order) await reconnectDevice(devices[index]);
    await devices[order[0]].sync();

    expect(devices.map((register) => getStockQty(register, item))).toEqual([3, 3]);
    expect(await listServerNumbers(owner)).toEqual(expectedNumbers);
    expect(await owner.closeDay()).toMatchObject({
      number: 1,
      salesCount: 3,
      lastLedgerSequence: 3,
      grossCents: 8400,
      paymentsByMethod: { cash: 3600, card: 4800 },
    });
  });
});

describe('a retired register', () => {
  async function retireWithUnsentSale() {
    const shop = await createShopWithRegister(backend);
    await sellItem(shop.device, shop.item);
    await shop.owner.request('retireRegister', { deviceId: shop.device.session.deviceId });
    await shop.device.sync();
    return shop;
  }

  it('still delivers a sale with a voided number, as an anomaly', async () => {
    const { owner } = await retireWithUnsentSale();

    expect(await listServerSales(owner)).toMatchObject([{ number: 1, anomalies: ['voided_number'] }]);
  });

  it('sells again only once reactivated, with a new block', async () => {
    const { device, item } = await retireWithUnsentSale();
    await expect(sellItem(device, item)).rejects.toMatchObject({ code: 'not_a_register' });

    await activateRegister(device);

    expect(await payCart(device)).toMatchObject({ number: 501 });
  });
});

describe('a reinstall or a restored backup', () => {
  async function restoreOnNewDevice(backup, owner) {
    const device = new MemoryDevice(backend);
    device.replaceStorage(backup);
    await device.restart();
    await device.signIn(owner.member.email);
    return activateRegister(device, 'Replacement');
  }

  it('starts signed out, as a new device, when only the secure storage survives', async () => {
    const { device } = await createShopWithRegister(backend);
    const { deviceId } = device.session;

    device.replaceStorage(new Map());
    await device.restart();

    expect(device.session.deviceId).not.toBe(deviceId);
    expect(device.session.store.getState().isSignedIn).toBe(false);
  });

  it('takes a new block on another device, and still pushes the old outbox', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await sellItem(device, item);

    const replacement = await restoreOnNewDevice(device.values, owner);
    await sellItem(replacement, item);
    await replacement.sync();
    await device.sync();

    expect(await listServerSales(owner)).toMatchObject([
      { number: 1, deviceId: device.session.deviceId },
      { number: 501, deviceId: replacement.session.deviceId },
    ]);
    expect([getStockQty(device, item), getStockQty(replacement, item)]).toEqual([8, 8]);
  });

  it('sells from a restored cart that was also paid after the backup', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await addToCart(device, item);
    const backup = new Map(device.values);
    await payCart(device);
    await device.sync();

    const replacement = await restoreOnNewDevice(backup, owner);
    await sellItem(replacement, item);
    await replacement.sync();

    expect(getSyncStates(replacement)).toEqual(['synced']);
    expect(await listServerNumbers(owner)).toEqual([1, 501]);
  });

  it('resumes above the highest number that the server has after a restore on the same device', async () => {
    const { device, item } = await createShopWithRegister(backend);
    const backup = new Map(device.values);
    await recordSales(device, 3);
    await device.sync();

    device.replaceStorage(backup);
    await device.restart();
    await device.sync();

    expect(await sellItem(device, item)).toMatchObject({ number: 4 });
  });
});
