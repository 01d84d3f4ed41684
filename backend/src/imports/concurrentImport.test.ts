import { ShopClient } from '@muselet/dev/shopClient';
import { MAX_CUSTOMERS } from '@muselet/domain';
import { beforeEach, expect, it } from 'vitest';
import { buildImportRequest } from '../../test/importFiles';
import { getOutcome } from '../../test/rawRequests';
import { lockTable } from '../../test/tableLock';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();
let owner;

beforeEach(async () => {
  owner = await ShopClient.createShop(backend);
});

/** Holds an import of new customers at its first write. Resolves with the function that lets it finish. */
async function startBlockedImport(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Client ${index};5`);
  const lock = await lockTable(backend.db, 'points_adjustments');
  const outcome = getOutcome(
    owner.request('runImport', buildImportRequest('customers', ['Nom;Points', ...rows].join('\n'))),
  );
  await lock.waitForBlockedQueries(1);
  return () => lock.releaseLock().then(() => outcome);
}

async function pullCustomers(since) {
  const { customers, revision, hasMore } = await owner.request('pullChanges', { since });
  return hasMore ? [...customers, ...(await pullCustomers(revision))] : customers;
}

it('stores a sale while an import inserts new rows', async () => {
  const finishImport = await startBlockedImport(3);

  await owner.recordSale();

  expect(await finishImport()).toBe('ok');
  expect(await owner.request('verifyLedger', {})).toMatchObject({ verifiedSaleCount: 1, failure: null });
});

it.each([
  [2, 10],
  [600, 10],
])(
  'sends all %i new rows to a device that made %i sales and pulled during the import',
  async (rowCount, saleCount) => {
    const finishImport = await startBlockedImport(rowCount);
    for (let index = 0; index < saleCount; index += 1) await owner.recordSale();
    const { revision } = await owner.request('pullChanges', {});

    await finishImport();

    const customers = await pullCustomers(revision);
    expect(customers.map(({ points }) => points)).toEqual(Array(rowCount).fill(5));
  },
);

it('counts both the imported customers and one that was created meanwhile', async () => {
  const finishImport = await startBlockedImport(3);
  await owner.addCustomer();

  await finishImport();

  expect((await owner.request('pullChanges', {})).rowCount).toBe(4);
});

it('stores nothing if a customer created meanwhile takes the shop above its limit', async () => {
  await backend.db
    .updateTable('shops')
    .set({ customerCount: MAX_CUSTOMERS - 3 })
    .where('id', '=', owner.shop.id)
    .execute();
  const finishImport = await startBlockedImport(3);
  const id = await owner.addCustomer();

  expect(await finishImport()).toBe('limit_exceeded');
  expect(await pullCustomers(0)).toMatchObject([{ id }]);
});
