import { ShopClient } from '@muselet/dev/shopClient';
import { resolveUnitPrice } from '@muselet/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();
let owner;
let id;

beforeEach(async () => {
  owner = await ShopClient.createShop(backend);
  id = randomUUID();
  await owner.request('savePriceList', { id, name: 'Cafés', defaultPercent: -10 });
});

async function pullPriceList() {
  return (await owner.request('pullChanges', { since: 0 })).priceLists[0];
}

async function addFreeItem() {
  const item = await owner.addItem({ basePriceCents: 1200 });
  await owner.request('setPriceOverride', { id, itemId: item.id, priceCents: 0 });
  return item;
}

it('keeps an override through a rename', async () => {
  const item = await addFreeItem();
  await owner.request('savePriceList', { id, name: 'Restaurants', defaultPercent: -10 });

  expect(resolveUnitPrice(item, await pullPriceList())).toBe(0);
});

it('applies the percent again once an override is removed', async () => {
  const item = await addFreeItem();
  await owner.request('setPriceOverride', { id, itemId: item.id, priceCents: null });

  expect(resolveUnitPrice(item, await pullPriceList())).toBe(1080);
});

it('refuses a name that differs only by case or accents', async () => {
  await expect(
    owner.request('savePriceList', { id: randomUUID(), name: 'CAFES', defaultPercent: 0 }),
  ).rejects.toMatchObject({ code: 'name_taken' });
});

it('blocks deletion with the count of assigned customers', async () => {
  await Promise.all([1, 2].map(() => owner.addCustomer({ priceListId: id })));

  await expect(owner.request('deletePriceList', { id })).rejects.toMatchObject({
    code: 'price_list_in_use',
    message: expect.stringContaining('2 customers'),
  });
});

it('syncs a deletion', async () => {
  await owner.request('deletePriceList', { id });

  expect(await pullPriceList()).toMatchObject({ id, deleted: true });
});

it('drops an assignment to a deleted list', async () => {
  await owner.request('deletePriceList', { id });
  const customerId = await owner.addCustomer({ priceListId: id });

  expect((await owner.findCustomer(customerId)).priceListId).toBeNull();
});

it('does not let another shop overwrite the list', async () => {
  const otherOwner = await ShopClient.createShop(backend);

  await expect(
    otherOwner.request('savePriceList', { id, name: 'Autre', defaultPercent: 0 }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
