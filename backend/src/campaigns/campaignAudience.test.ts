import { Random } from '@muselet/dev/seed/random';
import { buildRandomRefund } from '@muselet/dev/seed/randomSales';
import { buildCartLine, buildSaleDraft } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCampaignShop } from '../../test/campaignShop';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();

describe('segments', () => {
  it.each([
    [{ kind: 'all' }, 3],
    [{ kind: 'spent', thresholdCents: 1199 }, 1],
    [{ kind: 'spent', thresholdCents: 1200 }, 0],
    [{ kind: 'category', category: 'Red' }, 1],
    [{ kind: 'category', category: 'White' }, 0],
  ])('%j counts %i consenting addresses, net of refunds', async (segment, recipientCount) => {
    const { owner, customerIds, emails } = await createCampaignShop(backend, 3);
    await owner.addCustomer({ email: 'silent@example.com' });
    await owner.addCustomer({ marketingConsent: true });
    await owner.addCustomer({ email: emails[0], marketingConsent: true });
    const item = await owner.addItem();
    const recordCustomerSale = (customerId) =>
      owner.recordSale(buildSaleDraft({ customerId, lines: [buildCartLine(item)] }));
    await recordCustomerSale(customerIds[0]);
    await owner.recordSale(buildRandomRefund(new Random(1), await recordCustomerSale(customerIds[1])));

    expect(await owner.request('countRecipients', { segment })).toEqual({ recipientCount });
  });

  it('keeps a campaign with no recipient as a draft', async () => {
    const { owner, id } = await createCampaignShop(backend, 0);

    await expect(owner.request('sendCampaign', { id })).rejects.toMatchObject({ code: 'no_recipients' });
    expect((await owner.request('getCampaign', { id })).status).toBe('draft');
  });
});

describe('unsubscribe link', () => {
  let shop;
  let url;

  beforeEach(async () => {
    shop = await createCampaignShop(backend, 1, { shopFields: { name: '<i>Cave</i>' } });
    await shop.owner.request('sendCampaign', { id: shop.id });
    await shop.owner.waitForCampaign(shop.id);
    url = backend.url + /\/unsubscribe\/\S+/.exec(backend.mailer.messages.at(-1).text)[0];
  });

  async function listConsents() {
    return (await shop.owner.pullAll()).customers.map((customer) => customer.marketingConsent);
  }

  it('shows one button on GET and unsubscribes nobody', async () => {
    const page = await (await fetch(url)).text();

    expect(page.match(/<button/g)).toHaveLength(1);
    expect(page).toContain('&lt;i&gt;Cave');
    expect(await listConsents()).toEqual([true]);
  });

  const multipartBody = new FormData();
  multipartBody.set('List-Unsubscribe', 'One-Click');

  it.each([
    ['the button', new URLSearchParams()],
    ['a URL-encoded one-click request', new URLSearchParams('List-Unsubscribe=One-Click')],
    ['a multipart one-click request', multipartBody],
  ])('withdraws consent on %s', async (_source, body) => {
    const response = await fetch(url, { method: 'POST', body });

    expect(await response.text()).toContain('Désinscription enregistrée');
    expect(await listConsents()).toEqual([false]);
  });

  it('also covers a customer who was later created with the same address', async () => {
    await fetch(url, { method: 'POST' });
    await shop.owner.addCustomer({ email: shop.emails[0], marketingConsent: true });

    expect(await (await fetch(url)).text()).toContain('<button');
    await fetch(url, { method: 'POST' });
    expect(await listConsents()).toEqual([false, false]);
  });

  it('applies on an instance whose clock is behind', async () => {
    backend.clock.advanceTime(-60_000);
    await fetch(url, { method: 'POST' });

    expect(await listConsents()).toEqual([false]);
  });

  it('explains an unknown token and changes nothing', async () => {
    const response = await fetch(`${backend.url}/unsubscribe/${randomUUID()}`, { method: 'POST' });

    expect(await response.text()).toContain('This link is not valid');
    expect(await listConsents()).toEqual([true]);
  });
});
