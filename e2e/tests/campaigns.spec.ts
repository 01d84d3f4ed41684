import { createUniqueEmail, type ShopClient } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { expectMessages } from '../support/shopData';

/** Saves the draft "Friday tasting" and one consenting customer. */
async function addDraft(owner: ShopClient) {
  const campaignId = randomUUID();
  const email = createUniqueEmail('customer');
  await owner.request('saveCampaign', {
    id: campaignId,
    subject: 'Friday tasting',
    body: 'Come and taste **six** wines.',
    segment: { kind: 'all' },
    language: 'en',
  });
  return { campaignId, email, customerId: await owner.addCustomer({ email, marketingConsent: true }) };
}

async function openCampaigns(app: AppDriver, owner: ShopClient) {
  await app.startBackOffice(owner);
  await app.openMenuEntry('Campaigns');
}

function findMessage({ backend }: ShopClient, email: string) {
  return backend.mailer.messages.find(({ to }) => to === email);
}

test('a campaign saved as a draft reaches its customer with its formatting', async ({ app, owner }) => {
  const email = createUniqueEmail('customer');
  await owner.addCustomer({ email, marketingConsent: true });
  await openCampaigns(app, owner);
  await app.tapButton('Create campaign');
  await app.fillFields({ Subject: 'Friday tasting', Message: 'Come and taste **six** wines.' });
  await app.tapButton('Save draft');
  await expect(app.getRow('Friday tasting')).toContainText('Draft');

  await app.tapRow('Friday tasting');
  await app.tapButton('Send');
  await expect(app.page.getByRole('alertdialog')).toContainText('Send to 1 customer?');
  await app.confirmDialog('Send');

  await expect(app.getFigure('Messages sent')).toHaveText('1');
  expect(findMessage(owner, email).html).toContain('<strong>six</strong>');
});

test('a test message goes to the owner', async ({ app, owner }) => {
  await addDraft(owner);
  await openCampaigns(app, owner);
  await app.tapRow('Friday tasting');

  await app.tapButton('Send me a test');

  await expectMessages(owner, owner.member.email).toContainEqual(
    expect.objectContaining({ subject: expect.stringContaining('Friday tasting') }),
  );
});

test('the link in a message unsubscribes only after its button', async ({ page, owner }) => {
  const { campaignId, customerId, email } = await addDraft(owner);
  await owner.request('sendCampaign', { id: campaignId });
  await owner.waitForCampaign(campaignId);

  await page.goto(findMessage(owner, email).text.match(/http\S+\/unsubscribe\/\S+/)[0]);
  expect(await owner.findCustomer(customerId)).toMatchObject({ marketingConsent: true });

  await page.getByRole('button').click();
  await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
  expect(await owner.findCustomer(customerId)).toMatchObject({ marketingConsent: false });
});

test('a segment with no recipient is not sent', async ({ app, owner }) => {
  await addDraft(owner);
  await openCampaigns(app, owner);
  await app.tapRow('Friday tasting');
  await expect(app.getText('1 recipient')).toBeVisible();

  await app.tapChip('By amount spent');
  await expect(app.getText('0 recipients')).toBeVisible();
  await app.tapButton('Send');

  await expect(app.getText(/^Nobody would receive this campaign/)).toBeVisible();
});

test('a draft with unsaved changes can be deleted', async ({ app, owner }) => {
  await addDraft(owner);
  await openCampaigns(app, owner);
  await app.tapRow('Friday tasting');
  await app.tapChip('By amount spent');

  await app.tapButton('Delete');
  await app.confirmDialog('Delete');

  await expect(app.getHeading('Tell them what is new')).toBeVisible();
});
