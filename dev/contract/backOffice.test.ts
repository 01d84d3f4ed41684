import { DEFAULT_LOYALTY_RULE } from '@muselet/domain';
import { buildCartLine, buildSaleDraft } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { buildFullRefund, describeContract } from '../../backend/test/contractSuite';
import { ShopClient } from '../shopClient';

const LOYALTY_RULE = { ...DEFAULT_LOYALTY_RULE, pointsPerEuro: 1 };
const BUYER = { name: 'Bistrot du Quai', address: '2 quai du Port', legalId: null, vatNumber: null };
const CAMPAIGN_FIELDS = { subject: 'Tasting', body: 'On Saturday', segment: { kind: 'all' }, language: 'en' };

describeContract((getBackend) => {
  let owner, item, customerId, id;
  beforeEach(async () => {
    owner = await ShopClient.createShop(getBackend(), {
      address: '1 rue du Port',
      vatNumber: 'FR32123456789',
    });
    item = await owner.addItem({ basePriceCents: 1200, category: 'Red' });
    customerId = await owner.addCustomer({ email: 'bistrot@example.com', marketingConsent: true });
    id = randomUUID();
  });

  const sellToCustomer = () =>
    owner.recordSale(buildSaleDraft({ customerId, lines: [buildCartLine(item, { qty: 2 })] }, LOYALTY_RULE));

  it('deletes an item only if it has no sales', async () => {
    const unsoldItem = await owner.addItem();
    await sellToCustomer();
    await owner.request('deleteItem', { id: unsoldItem.id });

    expect((await owner.findItem(unsoldItem.id)).deleted).toBe(true);
    await expect(owner.request('deleteItem', { id: item.id })).rejects.toMatchObject({
      code: 'item_has_sales',
    });
  });

  it('renames a category in items, campaigns and the loyalty rule', async () => {
    await owner.request('updateLoyaltyRule', { ...LOYALTY_RULE, excludedCategories: ['Red'] });
    await owner.request('saveCampaign', {
      ...CAMPAIGN_FIELDS,
      id,
      segment: { kind: 'category', category: 'Red' },
    });

    await owner.request('renameCategory', { name: 'Red', newName: 'Rouge' });

    expect(await owner.request('pullChanges', {})).toMatchObject({
      items: [{ category: 'Rouge' }],
      profile: { loyaltyRule: { excludedCategories: ['Rouge'] } },
    });
    expect((await owner.request('getCampaign', { id })).segment.category).toBe('Rouge');
  });

  it('lets a category earn points after an excluded one is merged into it', async () => {
    await owner.addItem({ category: 'Offers' });
    await owner.request('updateLoyaltyRule', { ...LOYALTY_RULE, excludedCategories: ['Offers'] });

    await owner.request('renameCategory', { name: 'Offers', newName: 'Red' });

    expect((await owner.request('pullChanges', {})).profile.loyaltyRule.excludedCategories).toEqual([]);
  });

  it('returns a pushed photo', async () => {
    await owner.pushAll([{ type: 'photo', data: { id, base64: '/9j/4AAQ' } }]);

    expect(await owner.request('getPhoto', { id })).toEqual({ id, base64: '/9j/4AAQ' });
  });

  it('pulls a price list with its overrides, then its deletion', async () => {
    await owner.request('savePriceList', { id, name: 'Trade', defaultPercent: -10 });
    await owner.request('setPriceOverride', { id, itemId: item.id, priceCents: 900 });
    expect((await owner.request('pullChanges', {})).priceLists).toMatchObject([
      { overrides: { [item.id]: 900 } },
    ]);

    await owner.request('deletePriceList', { id });

    expect((await owner.request('pullChanges', {})).priceLists).toMatchObject([{ id, deleted: true }]);
  });

  it('keeps a price list that is assigned to a customer', async () => {
    await owner.request('savePriceList', { id, name: 'Trade', defaultPercent: -10 });
    await owner.addCustomer({ priceListId: id });

    await expect(owner.request('deletePriceList', { id })).rejects.toMatchObject({
      code: 'price_list_in_use',
    });
  });

  it('lists the points of sales and adjustments latest first', async () => {
    await sellToCustomer();
    const data = {
      id,
      customerId,
      delta: -5,
      reason: 'Correction',
      at: owner.getTimestamp(),
      memberId: owner.member.id,
    };
    await owner.pushAll([{ type: 'pointsAdjustment', data }]);

    expect((await owner.request('listPointsHistory', { id: customerId })).entries).toMatchObject([
      { delta: -5, saleNumber: null },
      { delta: 20, saleNumber: 1 },
    ]);
  });

  it('counts favorite items net of refunds', async () => {
    await sellToCustomer();
    await owner.recordSale(buildFullRefund(await sellToCustomer()));

    expect(await owner.request('listFavoriteItems', { id: customerId })).toEqual({
      items: [{ itemId: item.id, qty: 2 }],
    });
  });

  it('issues one invoice per sale', async () => {
    const sale = await sellToCustomer();
    const invoice = await owner.request('issueInvoice', { saleId: sale.id, buyer: BUYER });
    await owner.recordSale(buildFullRefund(sale));

    expect(await owner.request('issueInvoice', { saleId: sale.id, buyer: BUYER })).toEqual(invoice);
    expect(await owner.request('getInvoice', { number: 1 })).toMatchObject({
      invoice,
      sale: { id: sale.id },
    });
  });

  it('issues a credit note for the refund of an invoiced sale', async () => {
    const sale = await sellToCustomer();
    await owner.request('issueInvoice', { saleId: sale.id, buyer: BUYER });

    await owner.recordSale(buildFullRefund(sale));

    expect((await owner.request('listInvoices', { q: 'bistrot' })).invoices).toMatchObject([
      { number: 2, creditedNumber: 1, grossCents: -2400 },
      { number: 1 },
    ]);
  });

  it.each([
    [{ kind: 'all' }, 2],
    [{ kind: 'spent', thresholdCents: 2399 }, 1],
    [{ kind: 'spent', thresholdCents: 2400 }, 0],
    [{ kind: 'category', category: 'Red' }, 1],
  ])('counts the consenting customers of segment %j', async (segment, recipientCount) => {
    await owner.addCustomer({ email: 'consent@example.com', marketingConsent: true });
    await owner.addCustomer({ email: 'refusal@example.com', marketingConsent: false });
    await sellToCustomer();

    expect(await owner.request('countRecipients', { segment })).toEqual({ recipientCount });
  });

  it('deletes a campaign only while it is a draft', async () => {
    const draftId = randomUUID();
    await owner.request('saveCampaign', { ...CAMPAIGN_FIELDS, id });
    await owner.request('saveCampaign', { ...CAMPAIGN_FIELDS, id: draftId });
    await owner.request('sendCampaign', { id });

    await owner.request('deleteCampaign', { id: draftId });

    await expect(owner.request('deleteCampaign', { id })).rejects.toMatchObject({
      code: 'campaign_not_draft',
    });
    expect((await owner.request('listCampaigns', {})).campaigns).toMatchObject([{ id, recipients: 1 }]);
  });
});
