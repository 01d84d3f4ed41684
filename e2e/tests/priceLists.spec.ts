import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { addTradePriceList } from '../support/shopData';

test('a price list applies its rule, takes a fixed price and flags one below cost', async ({
  app,
  owner,
}) => {
  await owner.addItem();
  await app.startBackOffice(owner);
  await app.openMenuEntry('Price lists');

  await app.tapButton('Create price list');
  await app.fillFields({ Name: 'Club', Percentage: '5' });
  await app.tapButton('Save');
  await expect(app.getRow('Morgon')).toContainText('11.40 €');

  await app.tapRow('Morgon');
  await app.fillFields({ 'Price incl. VAT': '7' });
  await app.tapButton('Set this price');
  await expect(app.getRow('Morgon')).toContainText(/7\.00\s€\s*Below cost/);

  await app.tapRow('Morgon');
  await app.tapButton('Go back to the rule');
  await expect(app.getRow('Morgon')).toContainText('11.40 €');
});

test('a price list is renamed, and deleted only once no customer is on it', async ({ app, owner }) => {
  await owner.addCustomer({ priceListId: await addTradePriceList(owner) });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Price lists');
  await app.tapRow('Trade');
  await app.tapButton('Name and rule');
  await app.fillFields({ Name: 'Restaurants' });
  await app.tapButton('Save');
  await app.tapButton('Delete Restaurants');
  await expect(app.getText(/^1 customer is on this price list/)).toBeVisible();

  await app.restartApp();
  await app.openTab('Customers');
  await app.tapRow('Bistrot du Quai');
  await app.tapButton('Edit customer');
  await app.tapChip('Base prices');
  await app.tapButton('Save customer');
  await app.getHeading('Bistrot du Quai').waitFor();
  await app.goBack();
  await app.openMenuEntry('Price lists');
  await app.tapRow('Restaurants');
  await app.tapButton('Delete Restaurants');
  await app.confirmDialog('Delete');
  await expect(app.getHeading('One price for everyone')).toBeVisible();
});
