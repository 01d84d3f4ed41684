import type { ShopClient } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { enableLoyalty, recordItemSale } from '../support/shopData';

async function openCatalogue(app: AppDriver, owner: ShopClient) {
  await app.startBackOffice(owner);
  await app.openTab('Catalogue');
}

test('the item form shows the margin as the price is typed', async ({ app, owner }) => {
  await owner.addItem();
  await openCatalogue(app, owner);
  await app.tapRow('Morgon');

  await app.fillFields({ 'Price incl. VAT': '14,40' });

  await expect(app.getText('Margin 6.00 € · 50 %')).toBeVisible();
});

test('an edited price reaches the list and the server', async ({ app, owner }) => {
  const item = await owner.addItem();
  await openCatalogue(app, owner);
  await app.tapRow('Morgon');

  await app.fillFields({ 'Price incl. VAT': '14,40' });
  await app.tapButton('Save item');

  await expect(app.getRow('Morgon')).toContainText('14.40 €');
  await expect.poll(() => owner.findItem(item.id)).toMatchObject({ basePriceCents: 1440 });
});

test('an item with sales leaves the Register by being archived', async ({ app, owner }) => {
  await recordItemSale(owner, await owner.addItem());
  await owner.addItem({ name: 'Chablis' });
  await openCatalogue(app, owner);
  await app.tapRow('Morgon');
  await expect(app.getText(/An item with sales cannot be deleted/)).toBeVisible();

  await app.tapRow('Archive');

  await app.openTab('Register');
  await expect(app.getButton(/Morgon|Chablis/)).toHaveText([/Chablis/]);
});

test('an archived item is restored', async ({ app, owner }) => {
  const item = await owner.addItem({ archived: true });
  await owner.addItem({ name: 'Chablis' });
  await openCatalogue(app, owner);
  await app.tapChip('Archived');
  await app.tapRow('Morgon');

  await app.tapRow('Restore');

  await app.tapChip('All');
  await expect(app.getButton(/Morgon|Chablis/)).toHaveCount(2);
  await expect.poll(() => owner.findItem(item.id)).toMatchObject({ archived: false });
});

test('an unsold item is deleted', async ({ app, owner }) => {
  await owner.addItem();
  await owner.addItem({ name: 'Chablis' });
  await openCatalogue(app, owner);
  await app.tapRow('Chablis');

  await app.tapRow('Delete');
  await app.confirmDialog('Delete');

  await expect(app.getButton(/Morgon|Chablis/)).toHaveText([/Morgon/]);
});

test('New vintage copies an item without its stock', async ({ app, owner }) => {
  await owner.addItem({ producer: 'Domaine du Py', barcode: '3760000000017', stockQty: 6 });
  await openCatalogue(app, owner);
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
  await openCatalogue(app, owner);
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

test.describe('the product base', () => {
  test.beforeEach(async ({ app, owner }) => {
    await app.startBackOffice(owner);
    await app.tapButton('Create item');
  });

  async function searchProductBase(app: AppDriver, query: string) {
    await app.tapButton('Search product base');
    await app.typeSearch(query);
  }

  test('fills the form from a search by name', async ({ app }) => {
    await searchProductBase(app, 'moet imperial');
    await app.tapRow('3185370000335');

    await expect(app.getField('Producer')).toHaveValue('Moët & Chandon');
  });

  test('has no match for an unknown name', async ({ app }) => {
    await searchProductBase(app, 'zzzzqq');

    await expect(app.getHeading('No match – enter details manually')).toBeVisible();
  });

  test('has no match offline', async ({ app }) => {
    await app.goOffline();

    await searchProductBase(app, 'leffe');

    await expect(app.getHeading('No match – enter details manually')).toBeVisible();
  });
});

test('a renamed category keeps its items and its loyalty exclusion', async ({ app, owner }) => {
  const item = await owner.addItem({ category: 'Red' });
  await enableLoyalty(owner, { excludedCategories: ['Red'] });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Categories');

  await app.tapRow('Red');
  await app.fillFields({ Category: 'Beaujolais' });
  await app.tapButton('Save');

  await expect(app.getRow('Beaujolais')).toContainText('1 item');
  expect(await owner.findItem(item.id)).toMatchObject({ category: 'Beaujolais' });
  await app.goBack();
  await app.tapRow('Loyalty');
  await expect(app.page.getByRole('checkbox', { name: 'Beaujolais' })).toBeChecked();
});
