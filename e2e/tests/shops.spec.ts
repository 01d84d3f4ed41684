import { ShopClient } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectSales } from '../support/shopData';

test('Shop settings refuses a blank name', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.openMenuEntry('Shop settings');

  await app.fillFields({ 'Shop name': ' ' });
  await app.tapButton('Save');

  await expect(app.page.getByRole('alert')).toContainText('Fill in this field');
});

test('a new shop name and footer reach the next receipt', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.openMenuEntry('Shop settings');

  await app.fillFields({ 'Shop name': 'Le Chai', 'Ticket footer': 'Tasting on <b>Friday</b>' });
  await app.tapButton('Save');

  await app.openTab('Register');
  await app.sellItem('Morgon');
  await app.tapButton('Print');
  await expect(app.getPrintedTicket()).toContainText(/Le Chai.*Tasting on <b>Friday<\/b>/s);
});

test('leaving an edited form asks before the text is lost', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.openMenuEntry('Shop settings');
  await app.fillFields({ 'Shop name': 'Le Chai' });

  await app.goBack();
  await app.confirmDialog('Keep editing');
  await expect(app.getField('Shop name')).toHaveValue('Le Chai');

  await app.goBack();
  await app.confirmDialog('Discard changes');
  await app.tapRow('Shop settings');
  await expect(app.getField('Shop name')).toHaveValue('La Cave');
});

test('switching shops mixes no cart, catalogue or receipt number', async ({ app, owner }) => {
  const barOwner = await ShopClient.createShop(owner.backend, { name: 'Le Bar' }, owner.member.email);
  await owner.addItem({ stockQty: 6 });
  await barOwner.addItem({ name: 'Pale Ale', basePriceCents: 500, stockQty: 6 });
  await app.signIn(owner.backend, owner.member.email);
  await app.tapRow('La Cave');
  await app.tapButton('Sell from this device');
  await app.sellItem('Morgon');
  await app.tapRow('Morgon');

  await app.openMenuEntry('Switch shop');
  await app.tapRow('Le Bar');
  await app.tapButton('Sell from this device');
  await app.sellItem('Pale Ale');
  await expect(app.getRow('Morgon')).toBeHidden();
  await expectSales(barOwner).toMatchObject([{ number: 1, grossCents: 500 }]);

  await app.openMenuEntry('Switch shop');
  await app.tapRow('La Cave');
  await app.payCart();
  await expectSales(owner).toMatchObject([{ number: 2, grossCents: 1200 }, { number: 1 }]);
});

test('another shop is created from the Shop picker and opens on its empty Catalogue', async ({
  app,
  owner,
}) => {
  await owner.addItem();
  await app.startBackOffice(owner);

  await app.openMenuEntry('Switch shop');
  await app.tapButton('Create another shop');
  await app.fillFields({ 'Shop name': 'Le Bar', 'Legal ID (SIRET)': '123 456 789 00020' });
  await app.tapButton('Create shop');

  await expect(app.getHeading('Catalogue')).toBeVisible();
  await expect(app.getText('Your shelves are empty')).toBeVisible();
});
