import { sendRequest } from '@muselet/dev/networkFaults';
import { ShopClient } from '@muselet/dev/shopClient';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  activateRegister,
  addToCart,
  createShopWithRegister,
  disconnectDevice,
  findStorageKeys,
  getCustomers,
  getEntries,
  getItems,
  getOrders,
  getStockQty,
  getSyncStates,
  HOUR_MS,
  listServerNumbers,
  listServerSales,
  reconnectDevice,
  runBeforeResponse,
  sellItem,
  startRegister,
  switchMember,
  syncWithLostResponse,
  waitUntil,
} from '../../test/deviceFixtures';
import { startShopSync } from './shopSync';

const backend = setUpTestBackend();

describe('a session', () => {
  it('starts and sells offline for days, then syncs with a new access token', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await disconnectDevice(device);

    for (let day = 0; day < 3; day += 1) {
      backend.clock.advanceTime(24 * HOUR_MS);
      await device.restart();
      await sellItem(device, item);
      await device.runtime.sync.syncNow();
    }
    expect(getStockQty(device, item)).toBe(7);
    await reconnectDevice(device);

    expect(await listServerNumbers(owner)).toEqual([1, 2, 3]);
  });

  it('stays signed in when the response to a token refresh is lost', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await sellItem(device, item);
    backend.clock.advanceTime(2 * HOUR_MS);

    await syncWithLostResponse(device, 'refreshSession');
    expect(getSyncStates(device)).toEqual(['local']);
    await device.sync();

    expect(device.session.store.getState().isSignedIn).toBe(true);
    expect(await listServerNumbers(owner)).toEqual([1]);
  });

  it('signs out offline, and revokes the token at the next start online', async () => {
    const { device } = await createShopWithRegister(backend);
    const refreshToken = device.secureValues.get('refresh-token');
    await disconnectDevice(device);

    await device.session.signOut();
    device.interceptRequest = sendRequest;
    await device.restart();
    await waitUntil(() => !device.secureValues.has('refresh-token'));

    expect(device.session.store.getState().isSignedIn).toBe(false);
    await expect(backend.api.request('refreshSession', { refreshToken })).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('pauses the outbox when it is revoked, until a member signs in', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await sellItem(device, item);
    await owner.request('signOutOtherDevices', {});

    await expect(device.sync()).rejects.toMatchObject({ code: 'unauthorized' });
    await device.restart();
    expect(device.session.store.getState()).toMatchObject({ isSignedIn: false, wasRevoked: true });

    await device.signIn(owner.member.email);
    expect(getSyncStates(device)).toEqual(['local']);
    await device.sync();
    expect(await listServerNumbers(owner)).toEqual([1]);
  });

  it('ignores a list of shops that arrives after another user has signed in', async () => {
    const { device, owner } = await createShopWithRegister(backend);
    const cashier = await owner.addMember('cashier');
    runBeforeResponse(device, 'listMyShops', () => switchMember(device, cashier));

    await device.session.refreshMemberships();

    expect(device.session.store.getState().memberships).toMatchObject([{ member: { role: 'cashier' } }]);
  });
});

describe('the removal of a member', () => {
  async function removeCashierWithUnsentSale() {
    const owner = await ShopClient.createShop(backend);
    const item = await owner.addItem();
    await owner.addCustomer();
    const cashier = await owner.addMember('cashier');
    const device = await startRegister(cashier);
    await sellItem(device, item);
    await owner.request('removeMember', { id: cashier.member.id });
    return { owner, cashier, device };
  }

  it('clears the cache of the open shop but not its outbox', async () => {
    const { device } = await removeCashierWithUnsentSale();

    onTestFinished(startShopSync(device.runtime, device.session));
    await waitUntil(() => device.session.store.getState().memberships.length === 0);

    expect(findStorageKeys(device, ':cache:')).toEqual([]);
    expect(findStorageKeys(device, ':outbox:')).toHaveLength(1);
  });

  it('clears the cache of a shop that is not open', async () => {
    const { device } = await removeCashierWithUnsentSale();

    await device.session.selectShop(null);
    await device.session.refreshMemberships();

    expect(findStorageKeys(device, ':cache:')).toEqual([]);
  });

  it('lets the next member push the sale, which keeps its author', async () => {
    const { device, owner, cashier } = await removeCashierWithUnsentSale();
    await expect(device.sync()).rejects.toMatchObject({ code: 'not_a_member' });
    await device.session.refreshMemberships();

    await switchMember(device, owner);
    await device.sync();

    expect(await listServerSales(owner)).toMatchObject([
      { number: 1, memberId: cashier.member.id, pushedByMemberId: owner.member.id },
    ]);
    expect(device.runtime.register.getNextNumber()).toBe(2);
  });
});

describe('switching shop', () => {
  it('mixes no item, customer, cart, number or record', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    const barOwner = await ShopClient.createShop(backend, { name: 'Le Bar' }, owner.member.email);
    const beer = await barOwner.addItem({ name: 'Pils', basePriceCents: 500 });
    await owner.addCustomer();
    await device.sync();
    await sellItem(device, item);
    await addToCart(device, item, 3);
    await device.session.refreshMemberships();

    await device.selectShop(barOwner.shop.id);
    expect([...getEntries(device), ...getOrders(device).cart.lines]).toEqual([]);
    await sellItem(await activateRegister(device), beer);
    await device.sync();
    expect([...getItems(device).keys(), ...getCustomers(device).keys()]).toEqual([beer.id]);

    await device.selectShop(owner.shop.id);
    await device.sync();
    expect(getOrders(device).cart.lines).toMatchObject([{ itemId: item.id, qty: 3 }]);
    expect(await listServerSales(owner)).toMatchObject([{ number: 1, grossCents: 1200 }]);
    expect(await listServerSales(barOwner)).toMatchObject([{ number: 1, grossCents: 500 }]);
  });

  it('writes nothing from a response that arrives after the shop was closed', async () => {
    const { device, owner } = await createShopWithRegister(backend);
    await owner.addItem({ name: 'Chablis' });
    const valuesBeforeSync = new Map(device.values);

    runBeforeResponse(device, 'pullChanges', startShopSync(device.runtime, device.session));
    await device.runtime.sync.syncNow();

    expect(device.values).toEqual(valuesBeforeSync);
  });
});
