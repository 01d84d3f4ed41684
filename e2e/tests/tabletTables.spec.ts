import { expect } from '@playwright/test';
import { VIEWPORTS } from '../playwright.config';
import { test } from '../support/fixtures';

test.use({ viewport: VIEWPORTS.tablet });

test.beforeEach(async ({ app, owner }) => {
  await owner.addItem({ basePriceCents: 1200, costCents: 600, stockQty: 9 });
  await owner.addCustomer();
  await app.startSelling(owner);
});

test('the Catalogue shows the cost and margin of an item', async ({ app }) => {
  await app.openTab('Catalogue');

  await expect(app.getRow('Morgon')).toContainText(/6\.00\s€4\.00\s€40\s%12\.00\s€9/);
});

test('the total spent in the customer list follows an unsent sale', async ({ app }) => {
  await app.openTab('Customers');
  await app.openTab('Register');
  await app.goOffline();
  await app.attachCustomer('Bistrot du Quai');
  await app.sellItem('Morgon');

  await app.openTab('Customers');

  await expect(app.getRow('Bistrot du Quai')).toContainText('12.00 €');
});
