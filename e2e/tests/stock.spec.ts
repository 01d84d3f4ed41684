import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

const BARCODE = '3760000000017';

test('a cashier receives cases offline, and the cost becomes the weighted average', async ({
  app,
  owner,
}) => {
  const item = await owner.addItem({ barcode: BARCODE, costCents: 600, stockQty: 12 });
  await app.startSelling(await owner.addMember('cashier'));
  await app.openTab('Stock');
  await app.tapButton('Receive');
  await app.goOffline();

  await app.openCamera();
  await app.showBarcode(BARCODE);
  await app.tapChip('Cases of 6');
  await app.fillFields({ Quantity: '2', 'Unit cost excl. VAT': '8' });
  await app.tapButton('Add to the delivery');
  await app.tapButton('Done');
  await expect(app.getFigure('Total excl. VAT')).toHaveText('96.00 €');
  await app.tapButton('Add 12 units to stock');
  await expect(app.getFigure('In stock')).toHaveText('24');

  await app.goOnline();
  await expect(app.getFigure('Value at cost')).toHaveText('168.00 €');
  expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 24, costCents: 700 });
});

test('a wine that is not in the catalogue is created during its delivery', async ({ app, owner }) => {
  await owner.addItem();
  await app.startBackOffice(owner);
  await app.openMenuEntry('Receive a delivery');
  await app.getRow('Morgon').waitFor();
  await app.typeSearch('fleurie');

  await app.tapButton('Create item');
  await app.fillFields({ Name: 'Fleurie', 'Price incl. VAT': '15' });
  await app.tapButton('Save item');
  await app.tapRow('Fleurie');
  await app.tapButton('Add to the delivery');

  await expect(app.getButton('Add 1 unit to stock')).toBeVisible();
});

test('an adjustment lowers the stock, and the history says who and why', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6, reorderLevel: 4 });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Stock');
  await app.tapRow('Morgon');

  await app.tapButton('Adjust');
  await app.tapChip('Tasting');
  await app.fillFields({ 'Quantity to remove': '2' });
  await app.tapButton('Save');

  await expect(app.getFigure('In stock')).toHaveText('4');
  await expect(app.getText('Low stock')).toBeVisible();
  await expect(app.getFigure('Tasting')).toContainText(owner.member.name);
});

test('each scan of a count is one unit', async ({ app, owner }) => {
  await owner.addItem({ barcode: BARCODE, stockQty: 1 });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Stock count');
  await app.getRow('Morgon').waitFor();
  await app.page.getByRole('searchbox').click();

  await app.typeBarcode(BARCODE);
  await app.typeBarcode(BARCODE);

  await expect(app.getRow('Morgon')).toContainText('+1');
});

test('a count interrupted by a restart and a sale applies only its own differences', async ({
  app,
  owner,
}) => {
  const morgon = await owner.addItem({ stockQty: 10 });
  const chablis = await owner.addItem({ name: 'Chablis', stockQty: 1 });
  const fleurie = await owner.addItem({ name: 'Fleurie', stockQty: 5 });
  await app.startSelling(owner);
  await app.openMenuEntry('Stock count');
  for (const [name, countedQty] of Object.entries({ Morgon: '8', Chablis: '2' })) {
    await app.tapRow(name);
    await app.fillFields({ 'Quantity counted': countedQty });
    await app.tapButton('Save');
  }
  await expect(app.getRow('Chablis')).toContainText('+1');

  await app.restartApp();
  await app.sellItem('Morgon');
  await app.openMenuEntry('Stock count');
  await app.tapButton('Review the differences');
  await expect(app.getText('2022 · Expected 10, counted 8')).toBeVisible();
  await expect(app.getFigure('Value')).toHaveText('−6.00 €');
  await app.tapButton('Confirm the count');

  await expect
    .poll(() => Promise.all([morgon, chablis, fleurie].map(({ id }) => owner.findItem(id))))
    .toMatchObject([{ stockQty: 7 }, { stockQty: 2 }, { stockQty: 5 }]);
});
