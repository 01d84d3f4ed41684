import { Random } from '@muselet/dev/seed/random';
import { buildRandomRefund } from '@muselet/dev/seed/randomSales';
import { ShopClient } from '@muselet/dev/shopClient';
import { DEFAULT_LOYALTY_RULE } from '@muselet/domain';
import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();
let owner;
let id;

beforeEach(async () => {
  owner = await ShopClient.createShop(backend);
  id = await owner.addCustomer();
});

async function sellAndRefundOne(lines) {
  const sale = await owner.recordSale(
    buildSaleDraft({ customerId: id, lines }, { ...DEFAULT_LOYALTY_RULE, pointsPerEuro: 1 }),
  );
  await owner.recordSale(buildRandomRefund(new Random(1), sale));
}

it('pages through adjustments, refunds and sales, which add up to the balance', async () => {
  await sellAndRefundOne([buildCartLine(buildItem(), { qty: 6 })]);
  const adjustment = {
    customerId: id,
    delta: 2,
    reason: 'Gift',
    at: owner.getTimestamp(),
    memberId: owner.member.id,
  };
  await owner.pushAll(
    Array.from({ length: 50 }, () => ({
      type: 'pointsAdjustment',
      data: { ...adjustment, id: randomUUID() },
    })),
  );

  const firstPage = await owner.request('listPointsHistory', { id });
  const lastPage = await owner.request('listPointsHistory', { id, before: firstPage.nextCursor });

  expect(firstPage.entries).toMatchObject(Array(50).fill({ delta: 2, reason: 'Gift', saleId: null }));
  expect(lastPage).toMatchObject({
    entries: [
      { delta: -10, saleNumber: 2 },
      { delta: 60, saleNumber: 1 },
    ],
    nextCursor: null,
  });
  expect(await owner.findCustomer(id)).toMatchObject({ points: 150, totalSpentCents: 6000 });
});

it('ranks the items bought most, net of refunds', async () => {
  const lines = [1, 2, 6].map((qty) => buildCartLine(buildItem(), { qty }));
  await sellAndRefundOne(lines);

  expect((await owner.request('listFavoriteItems', { id })).items).toEqual([
    { itemId: lines[2].itemId, qty: 6 },
    { itemId: lines[1].itemId, qty: 2 },
  ]);
});

it("shows another shop nothing of a customer's history", async () => {
  await sellAndRefundOne([buildCartLine(buildItem(), { qty: 6 })]);
  const otherOwner = await ShopClient.createShop(backend);

  expect((await otherOwner.request('listPointsHistory', { id })).entries).toEqual([]);
  expect((await otherOwner.request('listFavoriteItems', { id })).items).toEqual([]);
});
