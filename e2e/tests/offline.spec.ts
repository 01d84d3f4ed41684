import { createUniqueEmail } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectMessages, expectSales } from '../support/shopData';

test.beforeEach(async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.getRow('Morgon').waitFor();
});

test('a receipt emailed offline waits on the Sync screen, then is sent once', async ({ app, owner }) => {
  const email = createUniqueEmail('customer');
  await app.goOffline();
  await app.sellItem('Morgon');
  await app.tapButton('Email');
  await app.fillFields({ 'Customer’s email': email });
  await app.tapButton('Send');
  await expect(app.getText('The receipt will be sent when the connection is back')).toBeVisible();

  await app.openMenuEntry('Sync');
  await app.tapButton('Retry');
  await expect(app.getHeading('2 waiting')).toBeVisible();
  await expect(app.getText(email)).toBeVisible();

  await app.goOnline();
  await expect(app.getHeading('Nothing is waiting')).toBeVisible();
  await expectMessages(owner, email).toMatchObject([{ text: expect.stringContaining('Morgon 2022') }]);
});

test('the offline Day report adds local sales to the last figures', async ({ app, owner }) => {
  await owner.recordSale();
  await app.openTab('Day report');
  await app.getText('1 sale · average 12.00 €').waitFor();
  await app.goOffline();
  await app.openTab('Register');
  await app.sellItem('Morgon', 'card');

  await app.restartApp();
  await app.openTab('Day report');

  await expect(app.getText(/plus this device’s later sales/)).toBeVisible();
  await expect(app.getFigure('Cash')).toHaveText('12.00 €');
  await expect(app.getFigure('Card')).toHaveText('12.00 €');
});

test('closing is blocked until the connection is back', async ({ app }) => {
  await app.openTab('Day report');
  await app.getButton('Close day').waitFor();
  await app.goOffline();

  await app.tapButton('Close day');
  await expect(app.getHeading('Closing needs a connection')).toBeVisible();

  await app.goOnline();
  await expect(app.getButton('Close and issue Z no. 1')).toBeVisible();
});

test('a sale of this device is refunded offline', async ({ app, owner }) => {
  await app.sellItem('Morgon');
  await expectSales(owner).toHaveLength(1);
  await app.goOffline();

  await app.openSale(1);
  await app.tapButton('Refund');
  await app.tapButton('Refund 12.00 €');
  await app.confirmDialog('Refund');
  await app.tapRow('Original sale');
  await expect(app.getText('Refunded')).toBeVisible();
  await expect(app.getButton('Refund')).toBeHidden();

  await app.goOnline();
  await expectSales(owner).toMatchObject([{ grossCents: -1200 }, { status: 'refunded' }]);
});

test.describe('a rejected sale', () => {
  test.beforeEach(async ({ app }) => {
    await app.page.route('**/api/sync/push', (route) =>
      route.continue({
        postData: route.request().postData().replace('"grossCents":1200', '"grossCents":1300'),
      }),
    );
    await app.sellItem('Morgon');
  });

  test('is announced with its reason', async ({ app }) => {
    await app.tapRow('1 record rejected');

    await expect(app.getRow('Sale no. 1')).toContainText('Its amounts do not add up');
  });

  test('is noted on the Z', async ({ app }) => {
    await app.openCloseDay();
    await expect(app.getText('1 sale was rejected')).toBeVisible();

    await app.tapButton('Note it on the Z and continue');
    await app.submitClose(1);

    await expect(app.getText('Rejected sales, not in the totals')).toBeVisible();
  });
});

test('the offline sales history of a device without sales does not claim that the shop has none', async ({
  app,
  owner,
}) => {
  await owner.recordSale();
  await app.goOffline();

  await app.openMenuEntry('Sales history');

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getText('No sales')).toBeHidden();
});
