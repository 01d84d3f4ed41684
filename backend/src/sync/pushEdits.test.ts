import { ShopClient } from '@muselet/dev/shopClient';
import { buildItem } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { pushRecords } from '../../test/ledgerFixtures';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();
let owner: ShopClient;
let itemId: string;
let customerId: string;

const toTimestamp = (time: string) => `2027-01-09T${time}:00.000Z`;
const editItem = (time: string, fields: object) =>
  pushRecords(owner, 'item', { id: itemId, updatedAt: toTimestamp(time), ...fields });
const editCustomer = (time: string, fields: object) =>
  pushRecords(owner, 'customer', { id: customerId, updatedAt: toTimestamp(time), ...fields });

beforeEach(async () => {
  backend.clock.setTime(toTimestamp('08:00'));
  owner = await ShopClient.createShop(backend);
  itemId = (await owner.addItem()).id;
  customerId = await owner.addCustomer({ email: 'bistrot@example.com', marketingConsent: true });
  backend.clock.setTime(toTimestamp('12:00'));
});

describe('last write wins', () => {
  const earlierEdit = ['09:00', { name: 'Fleurie', basePriceCents: 1300 }] as const;
  const laterEdit = ['10:00', { basePriceCents: 1400, reorderLevel: 6 }] as const;

  it.each([
    ['in order', [earlierEdit, laterEdit]],
    ['out of order', [laterEdit, earlierEdit]],
  ])('applies to each field of edits that arrive %s', async (_title, edits) => {
    for (const [time, fields] of edits) await editItem(time, fields);

    expect(await owner.findItem(itemId)).toMatchObject({
      name: 'Fleurie',
      basePriceCents: 1400,
      reorderLevel: 6,
      vintage: 2022,
      updatedAt: toTimestamp('10:00'),
    });
  });

  it('caps a future updatedAt at its arrival, also when the edit is replayed', async () => {
    await editItem('23:00', { basePriceCents: 1 });
    backend.clock.setTime(toTimestamp('12:02'));
    await editItem('12:01', { basePriceCents: 1400 });

    expect(await editItem('23:00', { basePriceCents: 1 })).toEqual(['accepted']);
    expect((await owner.findItem(itemId))?.basePriceCents).toBe(1400);
  });

  it('changes nothing when a full batch of edits to one item is replayed', async () => {
    const edits = Array.from({ length: 200 }, (_, basePriceCents) => ({
      id: itemId,
      updatedAt: toTimestamp('23:00'),
      basePriceCents,
    }));
    await pushRecords(owner, 'item', ...edits);
    backend.clock.setTime(toTimestamp('12:02'));
    await editItem('12:01', { basePriceCents: 1400 });

    await pushRecords(owner, 'item', ...edits);

    expect((await owner.findItem(itemId))?.basePriceCents).toBe(1400);
  });

  it('ignores the fields that the server derives', async () => {
    await editItem('09:00', { stockQty: 99, hasSales: true, deleted: true });
    await editCustomer('09:00', { points: 99, totalSpentCents: 99 });

    expect(await owner.pullAll()).toMatchObject({
      items: [{ stockQty: 0, hasSales: false, deleted: false }],
      customers: [{ points: 0, totalSpentCents: 0 }],
    });
  });

  it('rejects a partial edit of an unknown item', async () => {
    expect(await editItem('09:00', { id: randomUUID(), basePriceCents: 1 })).toEqual(['unknown_reference']);
  });
});

describe('customers', () => {
  it('applies a withdrawal of consent that is older than the consent', async () => {
    await editCustomer('07:00', { marketingConsent: false });

    expect((await owner.findCustomer(customerId))?.marketingConsent).toBe(false);
  });

  it('applies a deletion that is older than the last edit, and ignores later edits', async () => {
    await editCustomer('07:00', { deleted: true });
    const customer = await owner.findCustomer(customerId);

    expect(await editCustomer('11:00', { name: 'Bistrot', deleted: false })).toEqual(['accepted']);
    expect(customer).toMatchObject({ deleted: true, name: '', email: null });
    expect(await owner.findCustomer(customerId)).toEqual(customer);
  });

  it('keeps only the id of a rejected customer record', async () => {
    expect(await editCustomer('09:00', { name: 'Bistrot', email: 'bistrot@' })).toEqual(['malformed']);

    const rows = await backend.db
      .selectFrom('rejectedRecords')
      .select('payload')
      .where('shopId', '=', owner.shop.id)
      .execute();
    expect(rows).toEqual([{ payload: `{"type":"customer","data":{"id":"${customerId}"}}` }]);
  });
});

describe('append-only records', () => {
  const fieldsByType = {
    stockMove: { reason: 'receipt', delta: 6, costCents: 700 },
    cashMove: { kind: 'in', amountCents: 500, reason: 'Change' },
    pointsAdjustment: { delta: 20, reason: 'Gift' },
  };
  const buildData = (type: keyof typeof fieldsByType) => ({
    ...fieldsByType[type],
    id: randomUUID(),
    at: toTimestamp('09:00'),
    memberId: owner.member.id,
    itemId,
    customerId,
  });

  it.each([
    ['stockMove', { delta: 7 }],
    ['cashMove', { kind: 'out' }],
    ['pointsAdjustment', { delta: 21 }],
    ['pointsAdjustment', { reason: 'Apology' }],
    ['pointsAdjustment', { at: toTimestamp('10:00') }],
  ] as const)('accept a replayed %s without effect, and reject its id with %j', async (type, changes) => {
    const data = buildData(type);
    await pushRecords(owner, type, data);
    const { revision } = await owner.request('pullChanges', {});

    expect(await pushRecords(owner, type, data, { ...data, ...changes })).toEqual([
      'accepted',
      'id_conflict',
    ]);
    expect((await owner.request('pullChanges', {})).revision).toBe(revision);
  });

  it('accept a replayed points adjustment after its customer is deleted', async () => {
    const data = buildData('pointsAdjustment');
    await pushRecords(owner, 'pointsAdjustment', data);
    await editCustomer('10:00', { deleted: true });

    expect(await pushRecords(owner, 'pointsAdjustment', data)).toEqual(['accepted']);
  });

  it('set the cost from a stock receipt that arrived before its item', async () => {
    const item = buildItem({ costCents: 0 });
    await pushRecords(owner, 'stockMove', { ...buildData('stockMove'), itemId: item.id });

    await owner.addItems([item]);

    expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 6, costCents: 700 });
  });

  it('set the weighted average cost on each stock receipt', async () => {
    const secondReceipt = { ...buildData('stockMove'), delta: 12, costCents: 1000 };

    await pushRecords(owner, 'stockMove', buildData('stockMove'), secondReceipt);

    expect(await owner.findItem(itemId)).toMatchObject({ stockQty: 18, costCents: 900 });
  });
});

describe('pull', () => {
  it('returns only what changed after since, including deletions', async () => {
    await owner.addItem();
    const { revision } = await owner.request('pullChanges', {});
    await owner.request('deleteItem', { id: itemId });
    await editCustomer('09:00', { deleted: true });

    const page = await owner.request('pullChanges', { since: revision });

    expect(page).toMatchObject({ items: [{ id: itemId, deleted: true }], customers: [{ deleted: true }] });
    expect(await owner.request('pullChanges', { since: page.revision })).toMatchObject({
      items: [],
      customers: [],
    });
  });

  it('loses no row, and no edit made between two pages', async () => {
    const items = Array.from({ length: 500 }, () => buildItem());
    await owner.addItems(items);

    const firstPage = await owner.request('pullChanges', {});
    await editItem('11:00', { name: 'Fleurie' });
    const secondPage = await owner.request('pullChanges', { since: firstPage.revision });

    expect(firstPage).toMatchObject({ hasMore: true, customers: [{ id: customerId }] });
    expect(firstPage.items).toHaveLength(499);
    expect(secondPage).toMatchObject({
      hasMore: false,
      items: [{ id: items[498].id }, { id: items[499].id }, { id: itemId, name: 'Fleurie' }],
    });
  });
});
