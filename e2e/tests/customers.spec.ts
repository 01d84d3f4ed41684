import { DEFAULT_LOYALTY_RULE } from '@muselet/domain';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { test } from '../support/fixtures';

test('acceptance 2: a customer on a -10 % list pays 10.80 with 1.80 of VAT', async ({ app, owner }) => {
  const priceListId = randomUUID();
  await owner.request('savePriceList', { id: priceListId, name: 'Trade', defaultPercent: -10 });
  await owner.addCustomer({ name: 'Bistrot du Quai', priceListId });
  await owner.addItem({ basePriceCents: 1200, stockQty: 6 });
  await app.startSelling(owner);

  await app.tapRow('Morgon');
  await app.attachCustomer('Bistrot du Quai');
  await app.openCart();

  await expect(app.getCart().getByRole('button', { name: /^Morgon/ })).toContainText('10.80 €');
  await expect(app.getCart()).toContainText(/VAT 20\s%\s*1\.80\s€/);
});

test('acceptance 5: at 1 point per euro, a net purchase of 50.00 earns 50 points', async ({ app, owner }) => {
  const customerId = await owner.addCustomer({ name: 'Bistrot du Quai' });
  await owner.addItem({ basePriceCents: 6000, stockQty: 6 });
  await app.startSelling(owner);
  await app.openMenuEntry('Loyalty');
  await app.fillFields({ 'Points per euro': '1' });
  await app.tapButton('Save');

  await app.openTab('Register');
  await app.attachCustomer('Bistrot du Quai');
  await app.sellItem('Morgon');

  await app.openTab('Customers');
  await expect(app.getRow('Bistrot du Quai')).toContainText('50 pts');
  await expect.poll(() => owner.findCustomer(customerId)).toMatchObject({ points: 50 });
});

test('acceptance 6: a refund is a negative sale that restores stock and reverses points', async ({
  app,
  owner,
}) => {
  await owner.request('updateLoyaltyRule', { ...DEFAULT_LOYALTY_RULE, pointsPerEuro: 1 });
  const customerId = await owner.addCustomer({ name: 'Bistrot du Quai' });
  const item = await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.attachCustomer('Bistrot du Quai');
  await app.sellItem('Morgon');

  await app.openMenuEntry('Sales history');
  await app.tapRow('Sale no. 1');
  await app.tapButton('Refund');
  await app.tapButton('Refund 12.00 €');
  await app.confirmDialog('Refund');

  await expect(app.page.getByRole('heading', { name: 'Refund no. 2' })).toBeVisible();
  await expect
    .poll(async () => (await owner.request('listSales', {})).sales)
    .toMatchObject([
      { grossCents: -1200, pointsEarned: -10, lines: [{ qty: -1 }] },
      { status: 'refunded', pointsEarned: 10 },
    ]);
  expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 6 });
  expect(await owner.findCustomer(customerId)).toMatchObject({ points: 0, totalSpentCents: 0 });
});

test('acceptance 11: of two customers, only the consenting one is a recipient', async ({ app, owner }) => {
  await owner.addCustomer({ email: 'agreed@example.com', marketingConsent: true });
  await owner.addCustomer({ email: 'other@example.com' });
  await app.startSelling(owner);

  await app.openMenuEntry('Campaigns');
  await app.tapButton('Create campaign');

  await expect(app.page.getByRole('radio', { name: 'All customers' })).toBeChecked();
  await expect(app.getText('1 recipient')).toBeVisible();
});
