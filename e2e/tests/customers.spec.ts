import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { addTradePriceList, recordItemSale } from '../support/shopData';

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

test.describe('a phone number in another notation', () => {
  test.beforeEach(async ({ app, owner }) => {
    await owner.addCustomer({ phone: '+33 6 39 98 12 34' });
    await owner.addCustomer({ name: 'Auberge du Pont' });
    await app.startBackOffice(owner);
    await app.openTab('Customers');
    await app.getRow('Bistrot du Quai').waitFor();
  });

  test('finds its customer', async ({ app }) => {
    await app.typeSearch('06 39');

    await expect(app.getButton(/Bistrot|Auberge/)).toHaveText([/Bistrot du Quai/]);
  });

  test('leads from the New form to the customer who has it', async ({ app }) => {
    await app.tapButton('New');

    await app.fillFields({ Phone: '0639981234' });
    await app.tapButton('Go to Bistrot du Quai');

    await expect(app.getHeading('Bistrot du Quai')).toBeVisible();
  });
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

test.describe('the record of a customer with a purchase', () => {
  test.beforeEach(async ({ app, owner }) => {
    const customerId = await owner.addCustomer({ priceListId: await addTradePriceList(owner) });
    await recordItemSale(owner, await owner.addItem({ stockQty: 12 }), 3, { customerId });
    await app.startSelling(owner);
    await app.openTab('Customers');
    await app.tapRow('Bistrot du Quai');
  });

  test('shows the purchase history', async ({ app }) => {
    await expect(app.getFigure('Total spent')).toHaveText('36.00 €');
    await expect(app.getRow('Sale no. 1')).toContainText('Morgon');
  });

  test('puts their most bought bottle into their cart in one tap', async ({ app }) => {
    await app.tapRow('3 bought');
    await app.tapButton('Register');

    await expect(app.getButton('View cart, 1 item, 10.80 €')).toBeVisible();
  });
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
