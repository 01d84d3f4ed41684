import { createUniqueEmail } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('acceptance 1: the Register of a fresh shop offers Create item', async ({ app, preview }) => {
  await app.signIn(preview.backend, createUniqueEmail());
  await app.fillFields({ 'Shop name': 'La Cave', 'Legal ID (SIRET)': '123 456 789 00012' });
  await app.tapButton('Create shop');
  await expect(app.page.getByRole('heading', { name: 'Catalogue' })).toBeVisible();

  await app.openTab('Register');
  await app.tapButton('Sell from this device');

  await expect(app.getText('Your shelves are empty')).toBeVisible();
  await expect(app.getButton('Create item')).toBeVisible();
});

test('acceptance 3: 25.00 paid with 10 by card and 20 in cash gives 5.00 change', async ({ app, owner }) => {
  await owner.addItem({ name: 'Saint-Joseph', basePriceCents: 2500, stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Saint-Joseph');
  await app.startPayment();

  await app.tapChip('Card');
  await app.typeOnKeypad('1000');
  await app.tapButton('Charge 10.00 €');
  await app.tapButton('Approved');
  await app.tapChip('20 €');
  await app.tapButton('Complete sale');

  await expect(app.page.getByRole('status')).toContainText(/Change\s*5\.00\s€/);
  await expect
    .poll(async () => (await owner.request('listSales', {})).sales)
    .toMatchObject([
      {
        status: 'paid',
        payments: [
          { method: 'card', amountCents: 1000 },
          { method: 'cash', amountCents: 1500, tenderedCents: 2000 },
        ],
      },
    ]);
});

test('acceptance 4: selling 2 of 3 leaves 1 and records a sale move', async ({ app, owner }) => {
  await app.startSelling(owner);
  await app.tapButton('Create item');
  await app.fillFields({ Name: 'Morgon', 'Price incl. VAT': '12,5', 'Opening stock': '3' });
  await app.tapButton('Save item');

  await app.tapRow('Morgon');
  await app.sellItem('Morgon');

  await expect(app.getRow('Morgon').getByText('1', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await owner.request('listSales', {})).sales)
    .toMatchObject([{ grossCents: 2500, stockMoves: [{ reason: 'sale', delta: -2 }] }]);
  expect((await owner.pullAll()).items).toMatchObject([{ stockQty: 1 }]);
});

test('acceptance 9: an offline sale is local, survives a restart, then syncs', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.getRow('Morgon').waitFor();
  await app.goOffline();

  await app.sellItem('Morgon');
  await app.page.reload();
  await app.openMenuEntry('Sales history');
  await expect(app.getText('Offline – sales saved on this device')).toBeVisible();
  await expect(app.getRow('Sale no. 1')).toContainText('Local');

  await app.goOnline();
  await expect(app.getRow('Sale no. 1')).toContainText('Synced');
  expect(await owner.request('getDayReport', {})).toMatchObject({ salesCount: 1 });
});
