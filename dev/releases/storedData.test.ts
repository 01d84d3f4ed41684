import { migrateDatabase, MIGRATIONS } from '@muselet/backend/db/migrate';
import { fetchSalesPage } from '@muselet/mobile/src/stores/saleHistory';
import { getDraftQty, loadStockDraft } from '@muselet/mobile/src/stores/stockDraft';
import { Migrator } from 'kysely';
import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../databases';
import { startLocalBackend } from '../localBackend';
import { MemoryDevice } from '../memoryDevice';
import { dropRequest } from '../networkFaults';

function readFixture(path) {
  return readFile(new URL(path, import.meta.url), 'utf8');
}

/** Creates the schema as of `lastMigration`, inserts the rows of `release`, then applies the later migrations. */
async function upgradeDatabase(database, release, lastMigration) {
  await database.pool.query('drop schema public cascade; create schema public');
  const migrator = new Migrator({ db: database.db, provider: { getMigrations: async () => MIGRATIONS } });
  await migrator.migrateTo(lastMigration);
  await database.pool.query(await readFixture(`${release}/database.sql`));
  await migrateDatabase(database);
}

async function upgradeDevice(backend, release) {
  const device = new MemoryDevice(backend);
  device.replaceStorage(new Map(Object.entries(JSON.parse(await readFixture(`${release}/device.json`)))));
  device.secureValues.set('device-id', JSON.parse(device.values.get('device-id')));
  await device.restart();
  await device.signIn('release@example.com');
  return device;
}

// The shop has closed two days. Its register then went offline, sold three bottles, and stopped in mid-payment.
describe('the data of release 1.0.0', () => {
  let device;

  beforeEach(async () => {
    const database = await createTemporaryDatabase();
    await upgradeDatabase(database, '1.0.0', '0004_back_office');
    const backend = await startLocalBackend(database);
    backend.clock.setTime('2027-01-02T11:00:00.000Z');
    device = await upgradeDevice(backend, '1.0.0');
    return () => backend.server.close().then(database.drop);
  });

  it('verifies on the server', async () => {
    expect(await device.runtime.api.request('verifyLedger', {})).toMatchObject({
      failure: null,
      verifiedSaleCount: 2,
      verifiedZCount: 2,
    });
  });

  it('keeps its invoice and credit note', async () => {
    const { invoices } = await device.runtime.api.request('listInvoices', {});

    expect(invoices).toMatchObject([
      { number: 2, creditedNumber: 1, grossCents: -1080 },
      { number: 1, buyer: { name: 'Le Zinc' }, grossCents: 2160 },
    ]);
  });

  it('resumes the payment and keeps the parked order', () => {
    expect(device.runtime.orders.store.getState()).toMatchObject({
      cart: { lines: [{ qty: 2 }], payments: [{ method: 'card', amountCents: 1000 }] },
      parkedCarts: [{ name: 'Table 4', lines: [{ qty: 1 }] }],
    });
  });

  it('continues the receipt numbers', () => {
    expect(device.runtime.register.getNextNumber()).toBe(4);
  });

  it.each([
    { collection: 'catalogue', expectedRow: { name: 'Morgon Côte du Py', stockQty: 6 } },
    { collection: 'customers', expectedRow: { name: 'Le Zinc', points: 59 } },
    { collection: 'priceLists', expectedRow: { name: 'Trade', defaultPercent: -10 } },
  ])('shows the cached $collection with the unsent changes', async ({ collection, expectedRow }) => {
    await device.runtime[collection].load();

    expect(device.runtime[collection].store.getState().listings).toMatchObject([expectedRow]);
  });

  it.each([
    { kind: 'delivery', expectedQty: 12 },
    { kind: 'count', expectedQty: 5 },
  ])('reopens the draft of a $kind', async ({ kind, expectedQty }) => {
    const { entriesByItemId } = (await loadStockDraft(device.runtime, kind)).store.getState();

    expect([...entriesByItemId.values()].map(getDraftQty)).toEqual([expectedQty]);
  });

  it('lists its sales offline', async () => {
    device.interceptRequest = dropRequest;

    const { sales } = await fetchSalesPage(device.runtime, {});

    expect(sales.map((sale) => sale.grossCents)).toEqual([3600, -1080, 2160]);
  });

  it('sends its outbox', async () => {
    await device.sync();

    expect(device.runtime.outbox.store.getState().entries).toMatchObject([{ syncState: 'synced' }]);
    expect(await device.runtime.api.request('getDayReport', {})).toMatchObject({
      grossCents: 3600,
      expectedCashCents: 13_100,
    });
  });
});
