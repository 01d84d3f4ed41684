import { ShopClient } from '@muselet/dev/shopClient';
import { randomUUID } from 'node:crypto';

export const CAMPAIGN_FIELDS = {
  subject: 'Dégustation',
  body: 'Les **crus** sont là',
  segment: { kind: 'all' },
  language: 'fr',
};

/** Creates a shop with a draft campaign and `customerCount` consenting customers. `emails` is sorted. */
export async function createCampaignShop(backend, customerCount, { shopFields, campaignFields } = {}) {
  const owner = await ShopClient.createShop(backend, shopFields);
  const emails = Array.from({ length: customerCount }, (_, index) => `client${index + 10}@example.com`);
  const customerIds = await Promise.all(
    emails.map((email) => owner.addCustomer({ email, marketingConsent: true })),
  );
  const id = randomUUID();
  await owner.request('saveCampaign', { ...CAMPAIGN_FIELDS, ...campaignFields, id });
  return { owner, emails, customerIds, id };
}
