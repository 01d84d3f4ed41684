import { createUniqueEmail } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectMessages } from '../support/shopData';

test.beforeEach(async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.openMenuEntry('Campaigns');
  await app.tapButton('Create campaign');
  await app.fillFields({ Subject: 'Friday tasting', Message: 'Come and taste **six** wines.' });
  await app.tapButton('Save draft');
  await expect(app.getRow('Friday tasting')).toContainText('Draft');
});

test('a draft is tested and sent, and its link unsubscribes only after the button', async ({
  app,
  owner,
  context,
}) => {
  const email = createUniqueEmail('customer');
  const customerId = await owner.addCustomer({ email, marketingConsent: true });
  await app.tapRow('Friday tasting');
  await app.tapButton('Send me a test');
  await expectMessages(owner, owner.member.email).toContainEqual(
    expect.objectContaining({ subject: expect.stringContaining('Friday tasting') }),
  );

  await app.tapButton('Send');
  await expect(app.page.getByRole('alertdialog')).toContainText('Send to 1 customer?');
  await app.confirmDialog('Send');
  await expect(app.getFigure('Messages sent')).toHaveText('1');
  const message = owner.backend.mailer.messages.find(({ to }) => to === email);
  expect(message.html).toContain('<strong>six</strong>');

  const customerPage = await context.newPage();
  await customerPage.goto(message.text.match(/http\S+\/unsubscribe\/\S+/)[0]);
  expect(await owner.findCustomer(customerId)).toMatchObject({ marketingConsent: true });
  await customerPage.getByRole('button').click();
  await expect(customerPage.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
  expect(await owner.findCustomer(customerId)).toMatchObject({ marketingConsent: false });
});

test('a segment with no recipient is not sent, and the edited draft can be deleted', async ({
  app,
  owner,
}) => {
  await owner.addCustomer({ email: createUniqueEmail('customer'), marketingConsent: true });
  await app.tapRow('Friday tasting');
  await expect(app.getText('1 recipient')).toBeVisible();

  await app.tapChip('By amount spent');
  await expect(app.getText('0 recipients')).toBeVisible();
  await app.tapButton('Send');
  await expect(app.getText(/^Nobody would receive this campaign/)).toBeVisible();

  await app.tapButton('Delete');
  await app.confirmDialog('Delete');
  await expect(app.getHeading('Tell them what is new')).toBeVisible();
});
