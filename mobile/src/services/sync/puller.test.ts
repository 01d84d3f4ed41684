import { buildItem } from '@muselet/domain/testing';
import { dropRequest, interceptRoute } from '@muselet/dev/networkFaults';
import { ShopClient } from '@muselet/dev/shopClient';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../../backend/test/testBackend';
import {
  createShopWithRegister,
  disconnectDevice,
  findStorageKeys,
  getItems,
  getStockQty,
  listServerNumbers,
  recordRequests,
  runBeforeResponse,
  sellItem,
  startDevice,
  startRegister,
} from '../../../test/deviceFixtures';
import { findItemsByBarcode } from '../../stores/catalogue';

const backend = setUpTestBackend();

describe('a shop of 1,200 items', () => {
  const items = Array.from({ length: 1200 }, () => buildItem());
  let owner;
  beforeAll(async () => {
    owner = await ShopClient.createShop(backend);
    await owner.addItems(items);
  });

  it('shows the progress of its first download, which resumes after a restart', async () => {
    const device = await startDevice(owner);
    runBeforeResponse(device, 'pullChanges', () => {
      device.interceptRequest = interceptRoute('pullChanges', dropRequest);
    });
    await device.runtime.sync.syncNow();
    await device.restart();
    const cursor = device.runtime.puller.cursor.getState();
    expect(cursor).toMatchObject({ cachedCount: 500, serverCount: 1200, isComplete: false });

    const pulls = recordRequests(device, 'pullChanges');
    await device.sync();

    expect(pulls[0]).toMatchObject({ since: cursor.revision });
    expect(getItems(device).size).toBe(1200);
    expect(device.runtime.puller.cursor.getState().isComplete).toBe(true);
  });

  it('is complete after a crash in the middle of a page', async () => {
    const device = await startDevice(owner);
    device.injectWriteFault('crashAfter', 10);
    await expect(device.sync()).rejects.toMatchObject({ code: 'storage_failed' });

    await device.restart();
    await device.sync();
    await device.restart();

    expect(getItems(device).size).toBe(1200);
  });

  it('rewrites one shard of the catalogue for a one-line sale', async () => {
    const device = await startRegister(owner);
    const writtenKeys = [];
    device.onWrite = (key) => writtenKeys.push(key);

    await sellItem(device, items[0]);
    await device.sync();

    expect(writtenKeys.filter((key) => key.includes(':items:'))).toHaveLength(1);
  });
});

describe('a corrupt cache', () => {
  it.each([
    { fragment: ':items:', value: '[{"id":' },
    { fragment: ':items:', value: '[null]' },
    { fragment: ':items:', value: '[]' },
    { fragment: ':cursor', value: '' },
    { fragment: ':profile', value: '{}' },
    { fragment: ':cache:', value: '\u0000' },
  ])('is downloaded again, and the outbox kept, when $fragment holds $value', async ({ fragment, value }) => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await sellItem(device, item);
    for (const key of findStorageKeys(device, fragment)) device.values.set(key, value);

    await device.restart();
    await device.sync();
    await device.restart();

    expect([...device.values.values()]).not.toContain(value);
    expect(getStockQty(device, item)).toBe(9);
    expect(await listServerNumbers(owner)).toEqual([1]);
  });

  it('is detected when rows stored just before a crash hide the loss from the count', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await owner.addCustomer();
    device.injectWriteFault('crashAfter');
    await device.runtime.sync.syncNow();
    device.values.set(findStorageKeys(device, ':items:')[0], '');

    await device.restart();
    await device.sync();

    expect(getStockQty(device, item)).toBe(10);
  });

  it("is replaced when its cursor is ahead of the server's revision", async () => {
    const { device, item } = await createShopWithRegister(backend);
    const [key] = findStorageKeys(device, ':items:');
    device.values.set(key, device.values.get(key).replace(item.id, buildItem().id));
    await device.runtime.puller.cursor.save({ revision: 1_000_000 });

    await device.restart();
    await device.sync();

    expect([...getItems(device).keys()]).toEqual([item.id]);
  });
});

it('finds a pulled item by barcode after a restart offline', async () => {
  const { device, owner } = await createShopWithRegister(backend);
  await owner.addItem({ name: 'Chablis', barcode: '5400000002649' });
  await device.sync();

  await disconnectDevice(device);
  await device.restart();

  expect(findItemsByBarcode(device.runtime.catalogue, '05400000002649')).toMatchObject([{ name: 'Chablis' }]);
});

it('removes an item that another device deleted', async () => {
  const { device, item, owner } = await createShopWithRegister(backend);

  await owner.request('deleteItem', { id: item.id });
  await device.sync();

  expect(device.runtime.catalogue.store.getState().listings).toEqual([]);
});

it('writes nothing in a cycle that finds no change', async () => {
  const { device } = await createShopWithRegister(backend);
  device.injectWriteFault('failBefore');

  await device.sync();

  expect(device.cancelWriteFault()).toBe(true);
});
