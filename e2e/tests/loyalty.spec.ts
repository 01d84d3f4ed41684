import type { ShopClient } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { enableLoyalty, expectSales } from '../support/shopData';

/** Opens Payment on a cart of 12.00 for a customer with no points. Returns the customer's id. */
async function startCustomerPayment(app: AppDriver, owner: ShopClient) {
  await enableLoyalty(owner);
  const customerId = await owner.addCustomer();
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
  await app.attachCustomer('Bistrot du Quai');
  await app.startPayment();
  return customerId;
}

async function addPoints(app: AppDriver, points: number, reason: string) {
  await app.tapRow('Bistrot du Quai');
  await app.tapButton('Adjust points');
  await app.fillFields({ Points: String(points), Reason: reason });
  await app.tapButton('Save');
}

test('the Loyalty form saves the rule that its example shows', async ({ app, owner }) => {
  await owner.addItem({ category: 'Red' });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Loyalty');

  await app.fillFields({ 'Points per euro': '2' });
  await expect(app.getText('A 60.00 € sale earns 100 points')).toBeVisible();
  await app.page.getByRole('checkbox', { name: 'Red' }).click();
  await app.tapButton('Save');

  await expect
    .poll(async () => (await owner.request('pullChanges', {})).profile.loyaltyRule)
    .toMatchObject({ pointsPerEuro: 2, excludedCategories: ['Red'] });
});

test('the points history gives the reason of an adjustment', async ({ app, owner }) => {
  await enableLoyalty(owner);
  await owner.addCustomer();
  await app.startBackOffice(owner);
  await app.openTab('Customers');

  await addPoints(app, 100, 'Paper card');

  await app.tapChip('Points history');
  await expect(app.getText('Paper card')).toBeVisible();
});

test('Payment explains a balance below the minimum', async ({ app, owner }) => {
  await startCustomerPayment(app, owner);

  await app.page.getByRole('radio', { name: 'Points' }).click();

  await expect(app.getText('Points can be used from 100. This customer has 0.')).toBeVisible();
});

test('points pay for part of a sale once an adjustment reaches the minimum', async ({ app, owner }) => {
  const customerId = await startCustomerPayment(app, owner);
  await app.goBack();
  await addPoints(app, 100, 'Paper card');
  await app.tapButton('Start a sale');
  await app.startPayment();

  await app.tapChip('Points');
  await app.tapButton('Add 5.00 €');
  await app.tapButton('Cash');

  await expectSales(owner).toMatchObject([
    { pointsRedeemed: 100, payments: [{ amountCents: 500 }, { amountCents: 700 }] },
  ]);
  expect(await owner.findCustomer(customerId)).toMatchObject({ points: 10 });
});

test('Points attaches a customer without leaving Payment', async ({ app, owner }) => {
  await enableLoyalty(owner);
  await owner.addCustomer();
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
  await app.startPayment();

  await app.tapChip('Points No customer');
  await app.tapRow('Bistrot du Quai');

  await expect(app.getSheet('Payment')).toContainText('Bistrot du Quai · 0 points · +10 with this sale');
});
