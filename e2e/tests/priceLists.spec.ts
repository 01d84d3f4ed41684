import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { addTradePriceList } from '../support/shopData';

async function openPriceList(app: AppDriver, name: string) {
  await app.openMenuEntry('Price lists');
  await app.tapRow(name);
}

test('a new price list applies its percentage', async ({ app, owner }) => {
  await owner.addItem();
  await app.startBackOffice(owner);
  await app.openMenuEntry('Price lists');

  await app.tapButton('Create price list');
  await app.fillFields({ Name: 'Club', Percentage: '5' });
  await app.tapButton('Save');

  await expect(app.getRow('Morgon')).toContainText('11.40 €');
});

test('a fixed price below cost is set and flagged', async ({ app, owner }) => {
  await owner.addItem();
  await addTradePriceList(owner);
  await app.startBackOffice(owner);
  await openPriceList(app, 'Trade');

  await app.tapRow('Morgon');
  await app.fillFields({ 'Price incl. VAT': '7' });
  await app.tapButton('Set this price');

  await expect(app.getRow('Morgon')).toContainText(/7\.00\s€\s*Below cost/);
});

test('a fixed price goes back to the percentage', async ({ app, owner }) => {
  const { id: itemId } = await owner.addItem();
  await owner.request('setPriceOverride', { id: await addTradePriceList(owner), itemId, priceCents: 700 });
  await app.startBackOffice(owner);
  await openPriceList(app, 'Trade');

  await app.tapRow('Morgon');
  await app.tapButton('Go back to the rule');

  await expect(app.getRow('Morgon')).toContainText('10.80 €');
});

test('a price list is renamed', async ({ app, owner }) => {
  await addTradePriceList(owner);
  await app.startBackOffice(owner);
  await openPriceList(app, 'Trade');

  await app.tapButton('Edit price list');
  await app.fillFields({ Name: 'Restaurants' });
  await app.tapButton('Save');

  await expect(app.getHeading('Restaurants')).toBeVisible();
});

test('a price list is deleted only once no customer is on it', async ({ app, owner }) => {
  await owner.addCustomer({ priceListId: await addTradePriceList(owner) });
  await app.startBackOffice(owner);
  await openPriceList(app, 'Trade');
  await app.tapButton('Delete Trade');
  await expect(app.getText(/^1 customer is on this price list/)).toBeVisible();

  await app.restartApp();
  await app.openTab('Customers');
  await app.tapRow('Bistrot du Quai');
  await app.tapButton('Edit customer');
  await app.tapChip('Base prices');
  await app.tapButton('Save customer');
  await app.getHeading('Bistrot du Quai').waitFor();
  await app.goBack();

  await openPriceList(app, 'Trade');
  await app.tapButton('Delete Trade');
  await app.confirmDialog('Delete');
  await expect(app.getHeading('One price for everyone')).toBeVisible();
});
