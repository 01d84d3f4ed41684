import {
  hasErrorCode,
  shopProfileSchema,
  type Api,
  type Membership,
  type ShopProfile,
} from '@muselet/domain';
import type { StoreApi } from 'zustand/vanilla';
import { ignoreError } from '../services/appError';
import type { CoreServices } from '../services/services';
import { createJsonStorage, type JsonStorage } from '../services/storage/jsonStorage';
import { loadPersistedStore, type PersistedStore } from '../services/storage/persistedStore';
import { createLedgerArchive, type LedgerArchive } from '../services/sync/ledgerArchive';
import { loadOutbox, type Outbox } from '../services/sync/outbox';
import { loadPuller, type Puller } from '../services/sync/puller';
import { pushOutbox } from '../services/sync/pushOutbox';
import { loadServerClock, type ServerClock } from '../services/sync/serverClock';
import { createSyncScheduler, type SyncScheduler } from '../services/sync/syncScheduler';
import { createCatalogue, type Catalogue } from './catalogue';
import { createCheckout, type Checkout } from './checkout';
import { loadDeviceRegister, type DeviceRegister } from './deviceRegister';
import { loadOrders, type Orders } from './orders';
import { createSaleRecorder, type RecordSale } from './saleRecorder';
import { loadServerSnapshots, type ServerSnapshots } from './serverSnapshots';
import type { Session } from './session';
import { createTileLayout, type TileLayout } from './tileLayout';

/** Everything that the device holds for one shop. Switching shop creates another, so nothing is shared. */
export interface ShopRuntime {
  deviceId: string;
  /** Sends the session's credentials and the shop's id. */
  api: Api;
  clock: ServerClock;
  createId: () => string;
  /** Everything but the outbox, the carts and the receipt numbers. It is erased when the member is removed. */
  cacheStorage: JsonStorage;
  profile: PersistedStore<ShopProfile>;
  outbox: Outbox;
  archive: LedgerArchive;
  register: DeviceRegister;
  catalogue: Catalogue;
  snapshots: ServerSnapshots;
  tileLayout: StoreApi<TileLayout>;
  orders: Orders;
  checkout: Checkout;
  recordSale: RecordSale;
  puller: Puller;
  sync: SyncScheduler;
}

async function runSyncCycle(runtime: ShopRuntime): Promise<void> {
  const { profile, register, puller, orders, archive, outbox, snapshots } = runtime;
  let hasMore = true;
  while (hasMore) {
    // A pull only follows a push that was answered. Otherwise it could return stock that already includes a
    // record still marked local, and that record would be counted twice.
    await pushOutbox({ ...runtime, role: profile.getState().member.role });
    await register.reserveNumbersIfLow();
    ({ hasMore } = await puller.pullPage());
  }
  const { revision } = puller.cursor.getState();
  // A paid cart must leave storage before its sale leaves the outbox, or a restart would restore it as unpaid.
  await orders.flush();
  await archive.compactOutbox(outbox, revision);
  await snapshots.refreshStale(profile.getState().shop.zCounter).catch(ignoreError);
}

/** Reads the shop from storage. Needs no network. */
export async function loadShopRuntime(
  services: CoreServices,
  session: Session,
  { shop, member }: Membership,
): Promise<ShopRuntime> {
  const { createId, cardTerminal, connectivity } = services;
  const { deviceId } = session;
  const api: Api = { request: (name, input) => session.api.request(name, input, { shopId: shop.id }) };
  const deviceStorage = createJsonStorage(services.storage);
  const shopStorage = deviceStorage.createScope(`shop:${shop.id}`);
  const cacheStorage = shopStorage.createScope('cache');

  const archive = createLedgerArchive(cacheStorage.createScope('archive'));
  const [clock, outbox, profile] = await Promise.all([
    loadServerClock(services.clock, deviceStorage),
    archive.getLastSequence().then((sequence) => loadOutbox(shopStorage.createScope('outbox'), sequence)),
    loadPersistedStore(cacheStorage, 'profile', shopProfileSchema, {
      shop,
      member,
      memberNames: {},
      earliestOpenDay: null,
    }),
  ]);
  if (profile.getState().member.id !== member.id) profile.setState({ member });

  const catalogue = createCatalogue(cacheStorage.createScope('items'), outbox, shop);
  const [register, orders, snapshots, puller] = await Promise.all([
    loadDeviceRegister({ api, storage: shopStorage, outbox, deviceId, createId }),
    loadOrders({ storage: shopStorage.createScope('orders'), outbox, clock, createId }),
    loadServerSnapshots(api, cacheStorage, clock),
    loadPuller({ api, storage: cacheStorage, clock, profile, targets: [catalogue] }),
    catalogue.load(),
  ]);
  const recordSale = createSaleRecorder({ outbox, register, profile, clock, deviceId });

  const runtime: ShopRuntime = {
    deviceId,
    api,
    clock,
    createId,
    cacheStorage,
    profile,
    outbox,
    archive,
    register,
    catalogue,
    snapshots,
    orders,
    recordSale,
    puller,
    tileLayout: createTileLayout(catalogue, snapshots, orders),
    checkout: createCheckout({ orders, recordSale, cardTerminal, createId }),
    sync: createSyncScheduler(() => runSyncCycle(runtime), connectivity, clock),
  };
  return runtime;
}

/** Keeps `runtime` in sync until the returned function is called, or its member is removed from the shop. */
export function startShopSync(
  { outbox, orders, sync, cacheStorage }: ShopRuntime,
  session: Session,
): () => void {
  async function leaveShop(): Promise<void> {
    await session.refreshMemberships();
    stop();
    await cacheStorage.remove(await cacheStorage.listKeys());
  }

  const unsubscribers = [
    sync.start(),
    outbox.store.subscribe(({ entries }, previous) => {
      if (entries.length > previous.entries.length) void sync.syncNow();
    }),
    orders.store.subscribe(({ parkedCarts }, previous) => {
      if (parkedCarts.length !== previous.parkedCarts.length) void sync.syncNow();
    }),
    sync.store.subscribe(({ error }) => {
      if (hasErrorCode(error, 'not_a_member')) leaveShop().catch(ignoreError);
    }),
  ];

  function stop(): void {
    for (const unsubscribe of unsubscribers) unsubscribe();
  }
  return stop;
}
