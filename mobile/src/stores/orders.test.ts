import { WRITE_FAULTS } from '@muselet/dev/memoryDevice';
import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  addToCart,
  createShopWithRegister,
  editOnServer,
  getItems,
  getOrders,
  payCart,
  startRegister,
} from '../../test/deviceFixtures';

const backend = setUpTestBackend();

/** A register with one bottle parked as "Table 4" and two in its cart. */
async function createParkedOrder() {
  const shop = await createShopWithRegister(backend);
  await addToCart(shop.device, shop.item);
  await shop.device.runtime.orders.parkCart('Table 4');
  await addToCart(shop.device, shop.item, 2);
  return { ...shop, parkedCart: getOrders(shop.device).parkedCarts[0] };
}

it('parks the current cart when a parked order is resumed, and keeps both across a restart', async () => {
  const { device, parkedCart } = await createParkedOrder();

  await device.runtime.orders.openCart(parkedCart);
  await device.restart();

  expect(getOrders(device)).toMatchObject({
    cart: { name: 'Table 4', lines: [{ qty: 1 }] },
    parkedCarts: [{ lines: [{ qty: 2 }] }],
  });
});

it.each(WRITE_FAULTS.flatMap((fault) => [0, 1].map((writeIndex) => ({ fault, writeIndex }))))(
  'loses neither cart after $fault at write $writeIndex of a resume',
  async ({ fault, writeIndex }) => {
    const { device, parkedCart } = await createParkedOrder();
    device.injectWriteFault(fault, writeIndex);

    await expect(device.runtime.orders.openCart(parkedCart)).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await device.restart();

    const { cart, parkedCarts } = getOrders(device);
    expect([cart, ...parkedCarts].flatMap(({ lines }) => lines.map(({ qty }) => qty)).sort()).toEqual([1, 2]);
  },
);

it('keeps a parked order on its own device, where it blocks the close until it is discarded', async () => {
  const { device, owner, parkedCart } = await createParkedOrder();
  await device.sync();

  expect(getOrders(await startRegister(owner, 'Terrace')).parkedCarts).toEqual([]);
  await expect(owner.closeDay()).rejects.toMatchObject({ blockers: [{ code: 'parked_orders', count: 1 }] });

  await device.runtime.orders.discardParkedCart(parkedCart.id);
  await device.sync();
  expect(await owner.closeDay()).toMatchObject({ number: 1 });
});

it('shows a new price in the catalogue without changing the cart', async () => {
  const { device, item, owner } = await createShopWithRegister(backend);
  await addToCart(device, item);

  await editOnServer(owner, 'item', item.id, { basePriceCents: 1500 });
  await device.sync();

  expect(getItems(device).get(item.id).basePriceCents).toBe(1500);
  expect(await payCart(device)).toMatchObject({ grossCents: 1200 });
});

it('moves no tile during a sale', async () => {
  const { device, item, owner } = await createShopWithRegister(backend);
  const getTileNames = () => device.runtime.tileLayout.getState().items.map(({ name }) => name);
  await addToCart(device, item);

  await owner.addItem({ name: 'Chablis' });
  await device.sync();
  expect(getTileNames()).toEqual(['Morgon']);

  await payCart(device);
  expect(getTileNames()).toEqual(['Chablis', 'Morgon']);
});
