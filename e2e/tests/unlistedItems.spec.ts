import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('an item that the Register did not find is created and put in the cart', async ({ app, owner }) => {
  await owner.addItem();
  await app.startSelling(owner);
  await app.typeSearch('Fleurie');

  await app.tapButton('Create item');
  await app.fillFields({ 'Price incl. VAT': '32', Volume: '1500' });
  await app.tapButton('Save item');

  await app.openCart();
  await expect(app.getCart()).toContainText('Fleurie · 1.5 L');
});
