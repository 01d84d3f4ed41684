import type { Item, PaymentMethod, RouteInput, RouteName, Sale } from '@muselet/domain';
import type { Backend } from '@muselet/dev/localBackend';
import { MemoryDevice } from '@muselet/dev/memoryDevice';
import { dropRequest, dropResponse, interceptRoute, sendRequest } from '@muselet/dev/networkFaults';
import { ShopClient } from '@muselet/dev/shopClient';
import { vi } from 'vitest';
import type { CoreServices } from '../src/services/services';
import { listSales } from '../src/services/sync/outboxQueries';
import { addLineToCart, createPricedLine } from '../src/stores/cartEditing';
import { refundSale } from '../src/stores/refunds';
import { fetchSale, type SaleView } from '../src/stores/saleHistory';

export const HOUR_MS = 60 * 60_000;

export function waitUntil(isDone: () => boolean) {
  return vi.waitUntil(isDone, { timeout: 20_000, interval: 10 });
}

/** Signs the member of `client` in on a new device, which has not synced yet. */
export async function startDevice(client: ShopClient, overrides: Partial<CoreServices> = {}) {
  const device = new MemoryDevice(client.backend, overrides);
  await device.restart();
  await device.signIn(client.member.email);
  return device;
}

export async function activateRegister(device: MemoryDevice, name = 'Counter') {
  await device.runtime.register.activate(name);
  await device.sync();
  return device;
}

export async function startRegister(client: ShopClient, name?: string) {
  return activateRegister(await startDevice(client), name);
}

/** A shop with ten bottles at 12.00 €, and its owner's register in sync. */
export async function createShopWithRegister(backend: Backend, overrides: Partial<CoreServices> = {}) {
  const owner = await ShopClient.createShop(backend);
  const item = await owner.addItem({ basePriceCents: 1200, stockQty: 10 });
  return { owner, item, device: await activateRegister(await startDevice(owner, overrides)) };
}

/** The same shop, after one synced cash sale of 24.00 €. */
export async function createShopWithSale(backend: Backend) {
  const shop = await createShopWithRegister(backend);
  const { id } = await sellItem(shop.device, shop.item, 2);
  await shop.device.sync();
  return { ...shop, sale: await fetchSale(shop.device.runtime, id) };
}

/** One point per euro, worth 5 cents. */
export function enableLoyalty(owner: ShopClient) {
  const rule = { pointsPerEuro: 1, centsPerPoint: 5, minRedeem: 0, excludedCategories: [] };
  return owner.request('updateLoyaltyRule', rule);
}

export function editOnServer(owner: ShopClient, type: 'item' | 'customer', id: string, changes: object) {
  return owner.pushAll([{ type, data: { ...changes, id, updatedAt: owner.getTimestamp() } }]);
}

export async function switchMember(device: MemoryDevice, client: ShopClient) {
  await device.session.signOut();
  await device.signIn(client.member.email);
}

export async function disconnectDevice(device: MemoryDevice) {
  device.interceptRequest = dropRequest;
  await device.runtime.sync.syncNow();
}

export async function reconnectDevice(device: MemoryDevice) {
  device.interceptRequest = sendRequest;
  await device.sync();
}

/** Runs a cycle in which the server handles the route `name` and the device gets no response. */
export async function syncWithLostResponse(device: MemoryDevice, name: RouteName = 'pushRecords') {
  device.interceptRequest = interceptRoute(name, dropResponse);
  await device.runtime.sync.syncNow();
  device.interceptRequest = sendRequest;
}

/** Returns the list that collects the input of each later request to the route `name`. */
export function recordRequests<Name extends RouteName>(device: MemoryDevice, name: Name) {
  const inputs: RouteInput<Name>[] = [];
  device.interceptRequest = interceptRoute(name, ({ input, send }) => {
    inputs.push(input as RouteInput<Name>);
    return send();
  });
  return inputs;
}

/** Runs `action` once, after the server has handled the route `name` and before the device gets the response. */
export function runBeforeResponse(device: MemoryDevice, name: RouteName, action: () => unknown) {
  device.interceptRequest = interceptRoute(name, async ({ send }) => {
    device.interceptRequest = sendRequest;
    const response = await send();
    await action();
    return response;
  });
}

export async function addToCart(device: MemoryDevice, item: Item, qty = 1) {
  addLineToCart(device.runtime, { ...createPricedLine(device.runtime, item), qty });
  await device.waitForWrites();
}

export async function payCart(device: MemoryDevice, method: PaymentMethod = 'cash'): Promise<Sale> {
  await device.runtime.checkout.takePayment(method, 100_000);
  await device.waitForWrites();
  return getOrders(device).completedSale!;
}

export async function sellItem(device: MemoryDevice, item: Item, qty = 1, method?: PaymentMethod) {
  await addToCart(device, item, qty);
  return payCart(device, method);
}

export function refundFirstLine(device: MemoryDevice, sale: SaleView, qty = 1) {
  const qtyByLineId = { [sale.lines[0]!.id]: qty };
  return refundSale(device.runtime, sale, {
    qtyByLineId,
    reason: 'returned',
    shouldRestock: true,
    method: null,
  });
}

export const getOrders = (device: MemoryDevice) => device.runtime.orders.store.getState();
export const getEntries = (device: MemoryDevice) => device.runtime.outbox.store.getState().entries;
export const getOutboxSales = (device: MemoryDevice) => listSales(getEntries(device));
export const getSyncStates = (device: MemoryDevice) => getEntries(device).map((entry) => entry.syncState);
export const getItems = (device: MemoryDevice) => device.runtime.catalogue.store.getState().byId;
export const getCustomers = (device: MemoryDevice) => device.runtime.customers.store.getState().byId;
export const getStockQty = (device: MemoryDevice, item: Item) => getItems(device).get(item.id)?.stockQty;

export function findStorageKeys(device: MemoryDevice, fragment: string) {
  return [...device.values.keys()].filter((key) => key.includes(fragment));
}

/** The first page of the server's sales, in order of arrival. */
export async function listServerSales(owner: ShopClient) {
  return (await owner.request('listSales', {})).sales.reverse();
}

export async function listServerNumbers(owner: ShopClient) {
  return (await listServerSales(owner)).map((sale) => sale.number);
}
