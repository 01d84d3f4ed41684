import {
  ApiError,
  DEFAULT_LOYALTY_RULE,
  shopProfileSchema,
  type Api,
  type Membership,
  type PriceList,
  type ShopProfile,
} from '@muselet/domain';
import pLimit, { type Limit } from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../services/services';
import { createJsonStorage } from '../services/storage/jsonStorage';
import { loadPersistedStore, type PersistedStore } from '../services/storage/persistedStore';
import { createShopStorages, type ShopStorages } from '../services/storage/shopStorage';
import { createLedgerArchive, type LedgerArchive } from '../services/sync/ledgerArchive';
import { loadOutbox, type Outbox } from '../services/sync/outbox';
import { loadPuller, type Puller } from '../services/sync/puller';
import { loadServerClock, type ServerClock } from '../services/sync/serverClock';
import { createSyncScheduler, type SyncScheduler } from '../services/sync/syncScheduler';
import { createCatalogue, type Catalogue } from './catalogue';
import { createCheckout, type Checkout } from './checkout';
import { createCustomers, type Customers } from './customers';
import { loadDeviceRegister, type DeviceRegister } from './deviceRegister';
import { loadOrders, type Orders } from './orders';
import { createPhotos, type Photos } from './photos';
import { createCartPricing, createPriceLists, type PriceLists } from './priceLists';
import { createSaleRecorder, type RecordSale } from './saleRecorder';
import { loadServerSnapshots, type ServerSnapshots } from './serverSnapshots';
import type { Session } from './session';
import { runSyncCycle } from './shopSync';
import { createTileLayout, type TileLayout } from './tileLayout';

/** Everything that the device holds for one shop. Switching shop creates another, so nothing is shared. */
export interface ShopRuntime extends ShopStorages {
  deviceId: string;
  /** Sends the session's credentials and the shop's id. */
  api: Api;
  clock: ServerClock;
  createId: () => string;
  profile: PersistedStore<ShopProfile>;
  outbox: Outbox;
  archive: LedgerArchive;
  register: DeviceRegister;
  catalogue: Catalogue;
  photos: Photos;
  customers: Customers;
  priceLists: PriceLists;
  cartPricing: StoreApi<{ priceList: PriceList | null }>;
  snapshots: ServerSnapshots;
  tileLayout: StoreApi<TileLayout>;
  orders: Orders;
  checkout: Checkout;
  recordSale: RecordSale;
  /** Runs refunds one at a time, so that each sees the one before. */
  queueRefund: Limit;
  puller: Puller;
  sync: SyncScheduler;
}

/** Discards a response that arrives after the shop was closed, since another runtime may own its storage by then. */
function createShopApi(session: Session, shopId: string, isClosed: () => boolean): Api {
  return {
    async request(name, input) {
      const response = await session.api.request(name, input, { shopId });
      if (isClosed()) throw new ApiError('unreachable', `Shop ${shopId} was closed before ${name} returned`);
      return response;
    },
  };
}

/** Reads the shop from storage. Needs no network. */
export async function loadShopRuntime(
  services: CoreServices,
  session: Session,
  { shop, member }: Membership,
): Promise<ShopRuntime> {
  const { createId, cardTerminal, connectivity, photoStorage } = services;
  const { deviceId } = session;
  const api = createShopApi(session, shop.id, () => runtime.sync.isStopped());
  const { shopStorage, cacheStorage } = createShopStorages(services.storage, shop.id);

  const archive = createLedgerArchive(cacheStorage.createScope('archive'));
  const [clock, outbox, profile] = await Promise.all([
    loadServerClock(services.clock, createJsonStorage(services.storage)),
    archive.getLastSequence().then((sequence) => loadOutbox(shopStorage.createScope('outbox'), sequence)),
    loadPersistedStore(cacheStorage, 'profile', shopProfileSchema, {
      shop,
      member,
      memberNames: {},
      earliestOpenDay: null,
      loyaltyRule: DEFAULT_LOYALTY_RULE,
    }),
  ]);
  if (profile.getState().member.id !== member.id) profile.setState({ member });

  const catalogue = createCatalogue(cacheStorage.createScope('items'), outbox, shop);
  const customers = createCustomers(cacheStorage.createScope('customers'), outbox, shop.id);
  const priceLists = createPriceLists(cacheStorage.createScope('price-lists'), outbox);
  const [register, orders, snapshots, puller] = await Promise.all([
    loadDeviceRegister({ api, storage: shopStorage, outbox, deviceId, createId }),
    loadOrders({ storage: shopStorage.createScope('orders'), outbox, clock, createId }),
    loadServerSnapshots(api, cacheStorage, clock),
    loadPuller({ api, storage: cacheStorage, clock, profile, targets: [catalogue, customers, priceLists] }),
    catalogue.load(),
    priceLists.load(),
  ]);
  // Customers otherwise load after the Register is shown.
  if (orders.store.getState().cart.customerId !== null) await customers.load();
  const recordSale = createSaleRecorder({ outbox, register, profile, customers, clock, deviceId });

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
    queueRefund: pLimit(1),
    puller,
    shopStorage,
    customers,
    priceLists,
    photos: createPhotos({ api, photoStorage, createId, shopId: shop.id, outbox, catalogue }),
    cartPricing: createCartPricing({ orders, customers, priceLists }),
    tileLayout: createTileLayout(catalogue, snapshots, orders),
    checkout: createCheckout({ orders, customers, profile, register, recordSale, cardTerminal, createId }),
    sync: createSyncScheduler(() => runSyncCycle(runtime), connectivity, clock),
  };
  return runtime;
}
