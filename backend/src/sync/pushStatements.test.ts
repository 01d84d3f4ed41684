import { createTemporaryDatabase } from '@muselet/dev/databases';
import { startLocalBackend } from '@muselet/dev/localBackend';
import { ShopClient } from '@muselet/dev/shopClient';
import { buildCartLine, buildSaleDraft } from '@muselet/domain/testing';
import { beforeAll, beforeEach, expect, it, vi } from 'vitest';

const transformResult = vi.fn(async ({ result }) => result);
let backend;
let owner;
let item;

beforeAll(async () => {
  const { db, pool, drop } = await createTemporaryDatabase();
  backend = await startLocalBackend({
    db: db.withPlugin({ transformQuery: ({ node }) => node, transformResult }),
    pool,
  });
  return () => backend.server.close().then(drop);
});

beforeEach(async () => {
  owner = await ShopClient.createShop(backend);
  item = await owner.addItem({ stockQty: 10, costCents: 600 });
  // The first sale of a day takes one more statement, which sets earliestOpenDay.
  await owner.recordSale();
});

async function buildSaleRecord() {
  return { type: 'sale', data: await owner.numberSale(buildSaleDraft({ lines: [buildCartLine(item)] })) };
}

/** Counts authorization too, but not `begin` and `commit`. */
async function countPushStatements(records) {
  transformResult.mockClear();
  await owner.push(records);
  return transformResult.mock.calls.length;
}

it.each([1, 50])('stores %i sales with 6 statements', async (saleCount) => {
  const records = await Promise.all(Array.from({ length: saleCount }, buildSaleRecord));

  expect(await countPushStatements(records)).toBe(6);
  expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 10 - saleCount, hasSales: true });
});

it('records a push without records with 4 statements', async () => {
  expect(await countPushStatements([])).toBe(4);
});

it('stores the new cost when one push holds a receipt and a sale of an item', async () => {
  const receipt = owner.buildStockMoveRecord({
    itemId: item.id,
    delta: 10,
    reason: 'receipt',
    costCents: 800,
  });

  await owner.pushAll([receipt, await buildSaleRecord()]);

  expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 19, costCents: 700 });
});

it('keeps the time of an edit that repeats the stored value, so that an earlier edit loses', async () => {
  const buildRename = (name) => {
    backend.clock.advanceTime(1000);
    return { type: 'item', data: { id: item.id, name, updatedAt: owner.getTimestamp() } };
  };
  const earlierEdit = buildRename('Fleurie');

  await owner.pushAll([buildRename('Morgon'), await buildSaleRecord()]);
  await owner.pushAll([earlierEdit]);

  expect(await owner.findItem(item.id)).toMatchObject({ name: 'Morgon', stockQty: 9 });
});
