import { WRITE_FAULTS } from '@muselet/dev/memoryDevice';
import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  createShopWithRegister,
  getEntries,
  getItems,
  getStockQty,
  sellItem,
} from '../../test/deviceFixtures';
import { buildCountEntry, buildDeliveryEntry, loadStockDraft } from './stockDraft';

const backend = setUpTestBackend();

describe('a delivery', () => {
  /** A draft of 10 units at 8.00 € for each of two items, which have 10 in stock at 6.00 €. */
  async function createDelivery() {
    const { device, item, owner } = await createShopWithRegister(backend);
    const items = [item, await owner.addItem({ name: 'Chablis', stockQty: 10 })];
    await device.sync();
    const loadDraft = () => loadStockDraft(device.runtime, 'delivery');
    const draft = await loadDraft();
    for (const { id } of items)
      await draft.updateEntry(id, () => buildDeliveryEntry(device.runtime, id, 10, 800));
    const getStockQuantities = () => items.map((deliveredItem) => getStockQty(device, deliveredItem));
    return { device, item, owner, draft, loadDraft, getStockQuantities };
  }

  it('survives a restart, and changes the stock and the cost only when confirmed', async () => {
    const { device, item, owner, loadDraft, getStockQuantities } = await createDelivery();
    await device.restart();
    expect(getStockQuantities()).toEqual([10, 10]);

    await (await loadDraft()).confirm();

    expect(getItems(device).get(item.id)).toMatchObject({ stockQty: 20, costCents: 700 });
    await device.sync();
    expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 20, costCents: 700 });
  });

  it('records nothing when discarded', async () => {
    const { device, draft, loadDraft } = await createDelivery();

    await draft.discard();
    await (await loadDraft()).confirm();

    expect(getEntries(device)).toEqual([]);
  });

  it.each(WRITE_FAULTS.flatMap((fault) => [0, 1, 2].map((writeIndex) => ({ fault, writeIndex }))))(
    'is counted once when confirmed again after $fault at write $writeIndex and a sync',
    async ({ fault, writeIndex }) => {
      const { device, draft, loadDraft, getStockQuantities } = await createDelivery();
      device.injectWriteFault(fault, writeIndex);
      await expect(draft.confirm()).rejects.toMatchObject({ code: 'storage_failed' });
      const openDraft = device.isRunning ? draft : await device.restart().then(loadDraft);
      await device.sync();

      await openDraft.confirm();

      expect(getStockQuantities()).toEqual([20, 20]);
      await device.sync();
      expect(getStockQuantities()).toEqual([20, 20]);
    },
  );

  it('reopens with only the lines that an interrupted confirmation did not record', async () => {
    const { device, item, draft, loadDraft } = await createDelivery();
    device.injectWriteFault('crashAfter');
    await expect(draft.confirm()).rejects.toThrow();
    await device.restart();
    await device.sync();

    const { entriesByItemId } = (await loadDraft()).store.getState();

    expect([entriesByItemId.size, entriesByItemId.has(item.id)]).toEqual([1, false]);
  });
});

describe('a count', () => {
  async function createCount(countedQty) {
    const { device, item } = await createShopWithRegister(backend);
    const draft = await loadStockDraft(device.runtime, 'count');
    await draft.updateEntry(item.id, () => buildCountEntry(device.runtime, item.id, countedQty, 10));
    return { device, item, draft };
  }

  it('keeps deducted a sale made after the item was counted', async () => {
    const { device, item, draft } = await createCount(8);
    await sellItem(device, item);

    await draft.confirm();
    await device.sync();

    expect(getStockQty(device, item)).toBe(7);
  });

  it('records no move for an item whose stock is right', async () => {
    const { device, draft } = await createCount(10);

    await draft.confirm();

    expect(getEntries(device)).toEqual([]);
    expect(draft.store.getState().entriesByItemId.size).toBe(0);
  });
});
