import { DEFAULT_LOYALTY_RULE } from '@muselet/domain';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { addTradePriceList, expectSales, recordItemSale } from '../support/shopData';

test('a cashier creates a customer from the Register, offline, without losing the cart', async ({
  app,
  owner,
}) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(await owner.addMember('cashier'));
  await app.tapRow('Morgon');
  await app.goOffline();

  await app.tapButton('Customer');
  await app.typeSearch('Auberge du Pont');
  await app.tapButton('Create customer');
  await app.tapButton('Save customer');
  await expect(app.getRow('Auberge du Pont')).toBeVisible();
  await app.payCart();
  await app.goOnline();

  const { customers } = await owner.pullAll();
  expect(customers).toMatchObject([
    { name: 'Auberge du Pont', marketingConsent: false, totalSpentCents: 1200 },
  ]);
});

test('a phone number is found in either notation, and a repeat points to its customer', async ({
  app,
  owner,
}) => {
  await owner.addCustomer({ phone: '+33 6 39 98 12 34' });
  await owner.addCustomer({ name: 'Auberge du Pont' });
  await app.startBackOffice(owner);
  await app.openTab('Customers');

  await app.typeSearch('06 39');
  await expect(app.getButton(/Bistrot|Auberge/)).toHaveText([/Bistrot du Quai/]);

  await app.tapButton('New');
  await app.fillFields({ Phone: '0639981234' });
  await app.tapButton('Go to Bistrot du Quai');
  await expect(app.getHeading('Bistrot du Quai')).toBeVisible();
});

test('attaching a customer spares an edited price, and detaching restores the others', async ({
  app,
  owner,
}) => {
  await owner.addCustomer({ priceListId: await addTradePriceList(owner) });
  await owner.addItem({ stockQty: 6 });
  await owner.addItem({ name: 'Chablis', basePriceCents: 2000, stockQty: 6 });
  await app.startSelling(owner);
  await app.longPressRow('Chablis');
  await app.fillFields({ 'Unit price': '19' });
  await app.tapButton('Add to cart');
  await app.tapRow('Morgon');

  await app.attachCustomer('Bistrot du Quai');
  await expect(app.getButton('View cart, 2 items, 29.80 €')).toBeVisible();

  await app.tapButton('Remove the customer from the sale');
  await expect(app.getButton('View cart, 2 items, 31.00 €')).toBeVisible();
});

test('a customer’s most bought bottle goes into their cart in one tap', async ({ app, owner }) => {
  const customerId = await owner.addCustomer({ priceListId: await addTradePriceList(owner) });
  await recordItemSale(owner, await owner.addItem({ stockQty: 12 }), 3, { customerId });
  await app.startSelling(owner);
  await app.openTab('Customers');
  await app.tapRow('Bistrot du Quai');
  await expect(app.getFigure('Total spent')).toHaveText('36.00 €');
  await expect(app.getRow('Sale no. 1')).toContainText('Morgon');

  await app.tapRow('3 bought');
  await app.tapButton('Register');

  await expect(app.getButton('View cart, 1 item, 10.80 €')).toBeVisible();
});

test('points pay for part of a sale once an adjustment reaches the minimum', async ({ app, owner }) => {
  await owner.request('updateLoyaltyRule', { ...DEFAULT_LOYALTY_RULE, pointsPerEuro: 1 });
  const customerId = await owner.addCustomer();
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
  await app.attachCustomer('Bistrot du Quai');
  await app.startPayment();
  await app.page.getByRole('radio', { name: 'Points' }).click();
  await expect(app.getText('Points can be used from 100. This customer has 0.')).toBeVisible();

  await app.goBack();
  await app.tapRow('Bistrot du Quai');
  await app.tapButton('Adjust points');
  await app.fillFields({ Points: '100', Reason: 'Paper card' });
  await app.tapButton('Save');
  await app.tapChip('Points history');
  await expect(app.getText('Paper card')).toBeVisible();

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

test('deleting a customer keeps their sale without a name', async ({ app, owner }) => {
  const customerId = await owner.addCustomer({ email: 'bistrot@example.com' });
  await recordItemSale(owner, await owner.addItem(), 1, { customerId });
  await app.startBackOffice(owner);
  await app.openSale(1);
  await app.tapRow('Bistrot du Quai');

  await app.tapButton('Delete Bistrot du Quai');
  await app.confirmDialog('Delete');

  await expect(app.getHeading('Sale no. 1')).toBeVisible();
  await expect(app.getRow('Bistrot du Quai')).toBeHidden();
  await expect.poll(() => owner.findCustomer(customerId)).toMatchObject({ deleted: true, email: null });
});

test('imported customers have their opening points and no consent', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.openTab('Customers');
  await app.tapButton('Import a spreadsheet');

  await app.pickFile(
    'Choose a file',
    'clients.csv',
    'Nom;E-mail;Points\nAuberge du Pont;pont@example.com;120',
  );
  await app.tapButton('Import 1 row');
  await app.tapButton('Done');
  await app.tapRow('Auberge du Pont');

  await expect(app.getFigure('Points')).toHaveText('120');
  await expect(app.getText('Has not agreed to marketing emails')).toBeVisible();
});
