import { createUniqueEmail } from '@muselet/dev/shopClient';
import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { expect } from '@playwright/test';
import ExcelJS from 'exceljs';
import { test } from '../support/fixtures';
import { addTradePriceList, enableLoyalty, expectSales } from '../support/shopData';

test('acceptance 1: the Register of a fresh shop offers Create item', async ({ app, preview }) => {
  await app.signIn(preview.backend, createUniqueEmail());
  await app.fillFields({ 'Shop name': 'La Cave', 'Legal ID (SIRET)': '123 456 789 00012' });
  await app.tapButton('Create shop');
  await expect(app.getHeading('Catalogue')).toBeVisible();

  await app.openTab('Register');
  await app.tapButton('Sell from this device');

  await expect(app.getText('Your shelves are empty')).toBeVisible();
  await expect(app.getButton('Create item')).toBeVisible();
});

test('acceptance 2: a customer on a -10 % list pays 10.80 with 1.80 of VAT', async ({ app, owner }) => {
  const priceListId = await addTradePriceList(owner);
  await owner.addCustomer({ name: 'Bistrot du Quai', priceListId });
  await owner.addItem({ basePriceCents: 1200, stockQty: 6 });
  await app.startSelling(owner);

  await app.tapRow('Morgon');
  await app.attachCustomer('Bistrot du Quai');
  await app.openCart();

  await expect(app.getCart().getByRole('button', { name: /^Morgon/ })).toContainText('10.80 €');
  await expect(app.getCart()).toContainText(/VAT 20\s%\s*1\.80\s€/);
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
  await expectSales(owner).toMatchObject([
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
  await expectSales(owner).toMatchObject([{ grossCents: 2500, stockMoves: [{ reason: 'sale', delta: -2 }] }]);
  expect((await owner.pullAll()).items).toMatchObject([{ stockQty: 1 }]);
});

test('acceptance 5: at 1 point per euro, a net purchase of 50.00 earns 50 points', async ({ app, owner }) => {
  const customerId = await owner.addCustomer({ name: 'Bistrot du Quai' });
  await owner.addItem({ basePriceCents: 6000, stockQty: 6 });
  await app.startSelling(owner);
  await app.openMenuEntry('Loyalty');
  await app.fillFields({ 'Points per euro': '1' });
  await app.tapButton('Save');

  await app.openTab('Register');
  await app.attachCustomer('Bistrot du Quai');
  await app.sellItem('Morgon');

  await app.openTab('Customers');
  await expect(app.getRow('Bistrot du Quai')).toContainText('50 pts');
  await expect.poll(() => owner.findCustomer(customerId)).toMatchObject({ points: 50 });
});

test('acceptance 6: a refund is a negative sale that restores stock and reverses points', async ({
  app,
  owner,
}) => {
  await enableLoyalty(owner);
  const customerId = await owner.addCustomer({ name: 'Bistrot du Quai' });
  const item = await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.attachCustomer('Bistrot du Quai');
  await app.sellItem('Morgon');

  await app.openSale(1);
  await app.tapButton('Refund');
  await app.tapButton('Refund 12.00 €');
  await app.confirmDialog('Refund');

  await expect(app.getHeading('Refund no. 2')).toBeVisible();
  await expectSales(owner).toMatchObject([
    { grossCents: -1200, pointsEarned: -10, lines: [{ qty: -1 }] },
    { status: 'refunded', pointsEarned: 10 },
  ]);
  expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 6 });
  expect(await owner.findCustomer(customerId)).toMatchObject({ points: 0, totalSpentCents: 0 });
});

test('acceptance 7: closing a day of 3 sales creates the next Z and locks the sales', async ({
  app,
  owner,
}) => {
  await owner.addItem({ stockQty: 12 });
  await app.startSelling(owner);
  await owner.closeDay();
  for (const method of ['cash', 'card', 'card'] as const) await app.sellItem('Morgon', method);

  await app.openCloseDay();
  await app.submitClose(2);

  await expect(app.getHeading('Z no. 2')).toBeVisible();
  await expect(app.getText('Sealed and verified')).toBeVisible();
  expect(await owner.request('getZReport', { number: 2 })).toMatchObject({
    salesCount: 3,
    paymentsByMethod: { cash: 1200, card: 2400 },
  });

  await app.goBack();
  await app.tapRow('Sales history');
  await app.tapRow('Sale no. 1');
  await expect(app.getRow('Z no. 2')).toContainText('Read-only');
  await expect(app.getButton('Correct payment')).toBeHidden();
});

test('acceptance 8: a parked order blocks closing with a message', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 12 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
  await app.parkCart('Table 4');

  await app.openCloseDay();

  await expect(app.getText('1 parked order on Counter')).toBeVisible();
  await expect(app.getButton('Close and issue Z no. 1')).toBeDisabled();
  await expect(owner.closeDay()).rejects.toMatchObject({
    status: 409,
    blockers: [{ code: 'parked_orders' }],
  });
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

test('acceptance 10: the shared VAT summary has one row per rate', async ({ app, owner }) => {
  const lines = [
    buildCartLine(buildItem({ basePriceCents: 1200 })),
    buildCartLine(buildItem({ basePriceCents: 1055, vatRate: 5.5 })),
  ];
  await owner.recordSale(buildSaleDraft({ lines }));
  await app.startSelling(owner);

  await app.openMenuEntry('Accounting export');
  await app.tapChip('Week');
  await app.page.getByRole('radio', { name: 'VAT summary' }).click();
  const file = await app.shareFile('Export the spreadsheet');

  const [sheet] = (await new ExcelJS.Workbook().xlsx.readFile(await file.path())).worksheets;
  expect(file.suggestedFilename()).toMatch(/^la-cave-vat-summary-[\d-]{21}\.xlsx$/);
  expect(sheet.getSheetValues().flatMap((values) => [Object.values(values)])).toEqual([
    ['VAT rate', 'Net', 'VAT', 'Gross'],
    [0.2, 10, 2, 12],
    [0.055, 10, 0.55, 10.55],
  ]);
});

test('acceptance 11: of two customers, only the consenting one is a recipient', async ({ app, owner }) => {
  await owner.addCustomer({ email: 'agreed@example.com', marketingConsent: true });
  await owner.addCustomer({ email: 'other@example.com' });
  await app.startSelling(owner);

  await app.openMenuEntry('Campaigns');
  await app.tapButton('Create campaign');

  await expect(app.page.getByRole('radio', { name: 'All customers' })).toBeChecked();
  await expect(app.getText('1 recipient')).toBeVisible();
});

test('acceptance 12: scanning a known barcode pre-fills the name and the brand', async ({ app, owner }) => {
  await app.startSelling(owner);
  await app.tapButton('Create item');

  await app.openCamera();
  await app.showBarcode('3185370000335');

  await expect(app.getField('Name')).toHaveValue('Moët & Chandon Imperial Champagne');
  await expect(app.getField('Producer')).toHaveValue('Moët & Chandon');
  await expect(app.getField('Volume')).toHaveValue('750');
});
