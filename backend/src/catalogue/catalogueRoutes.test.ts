import { ShopClient } from '@muselet/dev/shopClient';
import { DEFAULT_LOYALTY_RULE, getPhotoUrl } from '@muselet/domain';
import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { CAMPAIGN_FIELDS } from '../../test/campaignShop';
import { setUpTestBackend } from '../../test/testBackend';
import { deleteUnusedPhotos } from './photos';

const backend = setUpTestBackend();
let owner;
let item;

beforeEach(async () => {
  owner = await ShopClient.createShop(backend);
  item = await owner.addItem({ category: 'Red' });
});

describe('deleteItem', () => {
  it('sends the deletion in the next pull, and can be repeated', async () => {
    const { revision } = await owner.request('pullChanges', { since: 0 });
    await owner.request('deleteItem', { id: item.id });
    await owner.request('deleteItem', { id: item.id });

    expect((await owner.request('pullChanges', { since: revision })).items).toMatchObject([
      { id: item.id, deleted: true },
    ]);
  });

  it('refuses an item with sales', async () => {
    await owner.recordSale(buildSaleDraft({ lines: [buildCartLine(item)] }));

    await expect(owner.request('deleteItem', { id: item.id })).rejects.toMatchObject({
      code: 'item_has_sales',
    });
  });

  it('refuses an open-price item whose sale arrived before it', async () => {
    const openPriceItem = buildItem({ hasOpenPrice: true });
    await owner.recordSale(buildSaleDraft({ lines: [buildCartLine(openPriceItem)] }));
    await owner.addItems([openPriceItem]);

    await expect(owner.request('deleteItem', { id: openPriceItem.id })).rejects.toMatchObject({
      code: 'item_has_sales',
    });
  });

  it("does not find another shop's item", async () => {
    const otherOwner = await ShopClient.createShop(backend);

    await expect(otherOwner.request('deleteItem', { id: item.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

it('renames a category in items, the loyalty rule and campaigns', async () => {
  const id = randomUUID();
  await owner.addItem({ category: 'White' });
  await owner.request('updateLoyaltyRule', { ...DEFAULT_LOYALTY_RULE, excludedCategories: ['Red', 'White'] });
  await owner.request('saveCampaign', {
    ...CAMPAIGN_FIELDS,
    id,
    segment: { kind: 'category', category: 'Red' },
  });
  const { revision } = await owner.request('pullChanges', { since: 0 });

  await owner.request('renameCategory', { name: 'Red', newName: 'Rouges' });

  const { items, profile } = await owner.request('pullChanges', { since: revision });
  expect(items).toMatchObject([{ id: item.id, category: 'Rouges' }]);
  expect(profile.loyaltyRule.excludedCategories).toEqual(['Rouges', 'White']);
  expect((await owner.request('getCampaign', { id })).segment.category).toBe('Rouges');
});

it('pages through stock moves without splitting those of one sale', async () => {
  const buildReceipt = () =>
    owner.buildStockMoveRecord({ itemId: item.id, delta: 6, reason: 'receipt', costCents: 600 });
  await owner.pushAll([buildReceipt()]);
  await owner.recordSale(
    buildSaleDraft({ lines: [buildCartLine(item), buildCartLine(item, { discountPct: 10 })] }),
  );
  await owner.pushAll(Array.from({ length: 49 }, buildReceipt));

  const firstPage = await owner.request('listStockMoves', { id: item.id });
  const lastPage = await owner.request('listStockMoves', { id: item.id, before: firstPage.nextCursor });

  expect(firstPage.moves.slice(48).map(({ reason }) => reason)).toEqual(['receipt', 'sale', 'sale']);
  expect(lastPage).toMatchObject({ moves: [{ delta: 6, memberId: owner.member.id }], nextCursor: null });
});

describe('photos', () => {
  const base64 = Buffer.from('ffd8ffe000104a464946', 'hex').toString('base64');

  async function addPhoto() {
    const record = { type: 'photo', data: { id: randomUUID(), base64 } };
    await owner.pushAll([record, record]);
    return record.data.id;
  }

  it('serves a photo to its own shop only', async () => {
    const id = await addPhoto();
    const otherOwner = await ShopClient.createShop(backend);

    expect(await owner.request('getPhoto', { id })).toEqual({ id, base64 });
    await expect(otherOwner.request('getPhoto', { id })).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each([
    ['is not a JPEG', btoa('<svg/>')],
    ['is too large', '/9j/'.repeat(140_000)],
  ])('rejects a file that %s', async (_fault, content) => {
    expect(await owner.push([{ type: 'photo', data: { id: randomUUID(), base64: content } }])).toMatchObject([
      { code: 'malformed' },
    ]);
  });

  it('deletes only the unused photos that are older than 30 days', async () => {
    const [usedId] = [await addPhoto(), await addPhoto()];
    await owner.addItem({ imageUrl: getPhotoUrl(usedId) });
    backend.clock.advanceTime(31 * 24 * 60 * 60_000);
    const recentId = await addPhoto();

    await deleteUnusedPhotos(backend);

    const photos = await backend.db
      .selectFrom('photos')
      .select('id')
      .where('shopId', '=', owner.shop.id)
      .orderBy('createdAt')
      .execute();
    expect(photos).toEqual([{ id: usedId }, { id: recentId }]);
  });
});
