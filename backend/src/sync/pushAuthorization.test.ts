import { ShopClient } from '@muselet/dev/shopClient';
import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { refundUnits } from '../../../domain/test/ledgerBuilders';
import { pushRecords } from '../../test/ledgerFixtures';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();

/** Stores one record of each type, and returns their data by type. */
async function storeEveryRecordType(client: ShopClient) {
  const at = client.getTimestamp();
  const attribution = { at, memberId: client.member.id };
  const item = buildItem({ updatedAt: at });
  const customer = { id: randomUUID(), name: 'Bistrot', updatedAt: at };
  const sale = await client.numberSale();
  const records = {
    item,
    customer,
    sale,
    stockMove: { id: randomUUID(), itemId: item.id, delta: 6, reason: 'receipt', ...attribution },
    cashMove: { id: randomUUID(), kind: 'in', amountCents: 500, reason: 'Change', ...attribution },
    pointsAdjustment: {
      id: randomUUID(),
      customerId: customer.id,
      delta: 20,
      reason: 'Gift',
      ...attribution,
    },
    receiptEmail: {
      id: randomUUID(),
      saleId: sale.id,
      email: 'bistrot@example.com',
      language: 'en',
      isDuplicate: false,
    },
    photo: { id: randomUUID(), base64: '/9j/AAAA' },
  };
  for (const [type, data] of Object.entries(records))
    expect(await pushRecords(client, type, data)).toEqual(['accepted']);
  return records;
}

type Records = Awaited<ReturnType<typeof storeEveryRecordType>>;
let owner: ShopClient;
let ownRecords: Records;

beforeAll(async () => {
  owner = await ShopClient.createShop(backend);
  ownRecords = await storeEveryRecordType(owner);
});

/** Pushes a valid new record of `type` with `changes` applied, and returns its outcome. */
async function pushNewRecord(client: ShopClient, type: keyof Records, changes: object) {
  const data = type === 'sale' ? await client.numberSale() : { ...ownRecords[type], id: randomUUID() };
  return (await pushRecords(client, type, { ...data, ...changes }))[0];
}

describe("a cashier's token", () => {
  let cashier: ShopClient;

  beforeAll(async () => {
    cashier = await owner.addMember('cashier');
  });

  it.each([
    ['accepted', 'sale', {}],
    ['accepted', 'cashMove', {}],
    ['accepted', 'receiptEmail', {}],
    ['accepted', 'customer', {}],
    ['accepted', 'stockMove', { reason: 'receipt' }],
    ['forbidden', 'stockMove', { reason: 'count' }],
    ['forbidden', 'stockMove', { reason: 'adjust', adjustmentReason: 'tasting', delta: -1 }],
    ['forbidden', 'item', {}],
    ['forbidden', 'photo', {}],
    ['forbidden', 'pointsAdjustment', {}],
  ] as const)("gets %s for a %s %j with the owner's memberId", async (expected, type, changes) => {
    expect(await pushNewRecord(cashier, type, { ...changes, memberId: owner.member.id })).toBe(expected);
  });

  it.each([{ name: 'Brasserie' }, { deleted: true }])(
    'cannot apply %j to a stored customer',
    async (changes) => {
      expect(await pushRecords(cashier, 'customer', { ...ownRecords.customer, ...changes })).toEqual([
        'forbidden',
      ]);
    },
  );

  it('cannot create a customer with a price list', async () => {
    expect(await pushNewRecord(cashier, 'customer', { priceListId: randomUUID() })).toBe('forbidden');
  });

  it("can replay the owner's stored adjustment, but not change it", async () => {
    const { pointsAdjustment } = ownRecords;

    const outcomes = await pushRecords(cashier, 'pointsAdjustment', pointsAdjustment, {
      ...pointsAdjustment,
      delta: 99,
    });

    expect(outcomes).toEqual(['accepted', 'id_conflict']);
  });

  it('can replay its creation of a customer', async () => {
    const id = randomUUID();
    await pushNewRecord(cashier, 'customer', { id });

    expect(await pushNewRecord(cashier, 'customer', { id })).toBe('accepted');
  });
});

describe('ids of another shop', () => {
  const foreignPriceListId = randomUUID();
  let otherOwner: ShopClient;
  let foreignRecords: Records;
  let expectedOtherShop: object;

  async function readOtherShop() {
    const { revision, grossCents, cashMoves } = await otherOwner.request('getDayReport', {});
    const sale = await otherOwner.request('getSale', { id: foreignRecords.sale.id });
    const photos = await backend.db
      .selectFrom('photos')
      .selectAll()
      .where('shopId', '=', otherOwner.shop.id)
      .execute();
    return { revision, grossCents, cashMoves, sale, photos, ...(await otherOwner.pullAll()) };
  }

  beforeAll(async () => {
    otherOwner = await ShopClient.createShop(backend);
    foreignRecords = await storeEveryRecordType(otherOwner);
    await otherOwner.request('savePriceList', { id: foreignPriceListId, name: 'Trade', defaultPercent: -10 });
    expectedOtherShop = await readOtherShop();
  });

  afterEach(async () => {
    expect(await readOtherShop()).toEqual(expectedOtherShop);
  });

  it.each(['item', 'customer', 'sale', 'stockMove', 'cashMove', 'pointsAdjustment', 'receiptEmail'] as const)(
    'conflict with the id of a new %s',
    async (type) => {
      expect(await pushNewRecord(owner, type, { id: foreignRecords[type].id })).toBe('id_conflict');
    },
  );

  it('do not collide with the id of a photo, which is per shop', async () => {
    expect(await pushNewRecord(owner, 'photo', { id: foreignRecords.photo.id, base64: '/9j/BBBB' })).toBe(
      'accepted',
    );
  });

  it.each([
    ['sale', 'item', () => buildSaleDraft({ lines: [buildCartLine(foreignRecords.item)] })],
    ['sale', 'original', () => refundUnits(foreignRecords.sale, [1])],
    ['sale', 'customer', () => ({ customerId: foreignRecords.customer.id })],
    ['sale', 'member', () => ({ memberId: otherOwner.member.id })],
    ['stockMove', 'item', () => ({ itemId: foreignRecords.item.id })],
    ['stockMove', 'member', () => ({ memberId: otherOwner.member.id })],
    ['cashMove', 'member', () => ({ memberId: otherOwner.member.id })],
    ['pointsAdjustment', 'customer', () => ({ customerId: foreignRecords.customer.id })],
    ['pointsAdjustment', 'member', () => ({ memberId: otherOwner.member.id })],
    ['receiptEmail', 'sale', () => ({ saleId: foreignRecords.sale.id })],
  ] as const)('are unknown to a %s as its %s', async (type, _reference, buildChanges) => {
    expect(await pushNewRecord(owner, type, buildChanges())).toBe('unknown_reference');
  });

  it('reserve no number as the deviceId of a sale', async () => {
    expect(await pushNewRecord(owner, 'sale', { deviceId: otherOwner.deviceId })).toBe('number_not_reserved');
  });

  it('move no stock from inside a sale', async () => {
    const stockMoves = [{ id: randomUUID(), itemId: foreignRecords.item.id, delta: -1, reason: 'sale' }];

    expect(await pushNewRecord(owner, 'sale', { stockMoves })).toBe('totals_mismatch');
  });

  it('are dropped as the price list of a customer', async () => {
    const id = await owner.addCustomer({ priceListId: foreignPriceListId });

    expect((await owner.findCustomer(id))?.priceListId).toBeNull();
  });
});
