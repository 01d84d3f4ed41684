import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { test } from '../support/fixtures';
import { recordItemSale } from '../support/shopData';

test('the item form shows the margin as the price is typed, and the list shows the edit', async ({
  app,
  owner,
}) => {
  const item = await owner.addItem();
  await app.startBackOffice(owner);
  await app.openTab('Catalogue');
  await app.tapRow('Morgon');

  await app.fillFields({ 'Price incl. VAT': '14,40' });
  await expect(app.getText('Margin 6.00 € · 50 %')).toBeVisible();
  await app.tapButton('Save item');

  await expect(app.getRow('Morgon')).toContainText('14.40 €');
  await expect.poll(() => owner.findItem(item.id)).toMatchObject({ basePriceCents: 1440 });
});

test('an item with sales is archived and restored, and only an unsold one is deleted', async ({
  app,
  owner,
}) => {
  await recordItemSale(owner, await owner.addItem());
  await owner.addItem({ name: 'Chablis' });
  await app.startBackOffice(owner);
  await app.openTab('Catalogue');

  await app.tapRow('Morgon');
  await expect(app.getText(/An item with sales cannot be deleted/)).toBeVisible();
  await app.tapRow('Archive');
  await app.openTab('Register');
  await expect(app.getButton(/Morgon|Chablis/)).toHaveText([/Chablis/]);

  await app.openTab('Catalogue');
  await app.tapChip('Archived');
  await app.tapRow('Morgon');
  await app.tapRow('Restore');
  await app.tapChip('All');
  await app.tapRow('Chablis');
  await app.tapRow('Delete');
  await app.confirmDialog('Delete');
  await expect(app.getButton(/Morgon|Chablis/)).toHaveText([/Morgon/]);
});

test('New vintage copies an item without its stock', async ({ app, owner }) => {
  await owner.addItem({ producer: 'Domaine du Py', barcode: '3760000000017', stockQty: 6 });
  await app.startBackOffice(owner);
  await app.openTab('Catalogue');
  await app.tapRow('Morgon');

  await app.tapRow('New vintage');
  await expect(app.getField('Vintage')).toHaveValue('2023');
  await app.tapButton('Save item');

  await expect(app.getButton(/Morgon/)).toHaveCount(2);
  await expect
    .poll(async () => (await owner.pullAll()).items)
    .toMatchObject([
      { vintage: 2022, stockQty: 6 },
      {
        vintage: 2023,
        stockQty: 0,
        producer: 'Domaine du Py',
        barcode: '3760000000017',
        basePriceCents: 1200,
      },
    ]);
});

test('a photo reaches another device, which keeps it offline', async ({ app, owner, openDevice }) => {
  const item = await owner.addItem();
  await app.startBackOffice(owner);
  await app.openTab('Catalogue');
  await app.tapRow('Morgon');
  await app.tapButton('Photo');
  await app.pickFile('Choose from the library', 'bottle.png', await app.page.screenshot());
  await app.tapButton('Save item');
  await expect.poll(() => owner.findItem(item.id)).toMatchObject({ imageUrl: expect.any(String) });

  const otherApp = await openDevice();
  await otherApp.startBackOffice(owner);
  const photo = otherApp.getRow('Morgon').locator('img');
  await expect(photo).toBeAttached();
  await otherApp.goOffline();
  await otherApp.restartApp();

  await expect(photo).toHaveAttribute('src', /^data:image\/jpeg/);
});

test('the product base fills the form by name, and has no match offline', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.tapButton('Create item');

  await app.tapButton('Search product base');
  await app.typeSearch('zzzzqq');
  await expect(app.getHeading('No match – enter details manually')).toBeVisible();
  await app.typeSearch('moet imperial');
  await app.tapRow('3185370000335');
  await expect(app.getField('Producer')).toHaveValue('Moët & Chandon');

  await app.goOffline();
  await app.tapButton('Search product base');
  await app.typeSearch('leffe');
  await expect(app.getHeading('No match – enter details manually')).toBeVisible();
});

test('a renamed category keeps its items and its loyalty exclusion', async ({ app, owner }) => {
  const item = await owner.addItem({ category: 'Red' });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Loyalty');
  await app.fillFields({ 'Points per euro': '2' });
  await expect(app.getText('A 60.00 € sale earns 100 points')).toBeVisible();
  await app.page.getByRole('checkbox', { name: 'Red' }).click();
  await app.tapButton('Save');

  await app.tapRow('Categories');
  await app.tapRow('Red');
  await app.fillFields({ Category: 'Beaujolais' });
  await app.tapButton('Save');
  await expect(app.getRow('Beaujolais')).toContainText('1 item');

  await app.goBack();
  await app.tapRow('Loyalty');
  await expect(app.page.getByRole('checkbox', { name: 'Beaujolais' })).toBeChecked();
  expect(await owner.findItem(item.id)).toMatchObject({ category: 'Beaujolais' });
});

test('an import previews its refusals, takes a corrected column, and writes only on request', async ({
  app,
  owner,
}) => {
  const csv = [
    'Désignation;Prix de vente TTC;Au sous-sol;Code-barres',
    'Morgon;12,50 €;24;',
    'Fleurie;cher;6;',
    'Chablis;20;6;3,76E+12',
  ].join('\n');
  await app.startBackOffice(owner);
  await app.tapButton('Import a spreadsheet');
  await app.pickFile('Choose a file', 'cave.csv', csv);

  await app.tapRow('Au sous-sol');
  await app.tapChip('Stock');
  await expect(app.getRow('Au sous-sol')).toContainText('Stock');
  await expect(app.getFigure('Row 3 · Prix de vente TTC')).toContainText('Not a price');
  await expect(app.getFigure('Row 4 · Code-barres')).toContainText('The spreadsheet rounded this barcode');
  expect((await owner.pullAll()).items).toEqual([]);

  await app.tapButton('Import 1 row');
  await expect(app.getText('New: 1 · Updated: 0 · Refused: 2')).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getRow('Morgon')).toContainText(/12\.50\s€\s*24/);
});

test('the exported catalogue imports back unchanged, after an empty file is refused', async ({
  app,
  owner,
}) => {
  await owner.addItem({ barcode: '03760000000017', stockQty: 6 });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Import or export items');
  const file = await app.shareFile('Export the catalogue');

  await app.pickFile('Choose a file', 'empty.csv', '');
  await expect(app.getText('This file has no rows.')).toBeVisible();

  await app.pickFile('Choose another file', file.suggestedFilename(), await readFile(await file.path()));
  await expect(app.getText(/1 row is already up to date/)).toBeVisible();
  await expect(app.getButton('Nothing to import')).toBeDisabled();
});
