import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

const MORGON_BARCODE = '5400000002649';
const CHABLIS_BARCODE = '3760000000017';
const UNKNOWN_BARCODE = '3760000000024';

test.beforeEach(async ({ app, owner }) => {
  await owner.addItem({ barcode: MORGON_BARCODE, stockQty: 6 });
  for (const vintage of [2021, 2022])
    await owner.addItem({
      name: 'Chablis',
      vintage,
      barcode: CHABLIS_BARCODE,
      basePriceCents: 2000,
      stockQty: 6,
    });
  await app.startSelling(owner);
  await app.getRow('Morgon').waitFor();
});

test('the camera adds a bottle once while it stays in view, and again when it returns', async ({ app }) => {
  const startTimeMs = Date.now();
  await app.openCamera();
  async function showBottleAt(elapsedMs: number) {
    await app.page.clock.setFixedTime(startTimeMs + elapsedMs);
    await app.showBarcode(MORGON_BARCODE);
  }

  for (const elapsedMs of [0, 1000, 2000, 3000]) await showBottleAt(elapsedMs);
  await expect(app.getFigure('Total · 1 item')).toHaveText('12.00 €');

  await showBottleAt(6000);
  await expect(app.getFigure('Total · 2 items')).toHaveText('24.00 €');
});

test('an unknown barcode leads to Create item and back to the same cart', async ({ app }) => {
  await app.tapRow('Morgon');
  await app.openCamera();
  await app.showBarcode(UNKNOWN_BARCODE);

  await app.tapButton('Create item');
  await expect(app.getField('Barcode')).toHaveValue(UNKNOWN_BARCODE);
  await expect(app.getText('No match – enter details manually')).toBeVisible();
  await app.fillFields({ Name: 'Fleurie', 'Price incl. VAT': '15' });
  await app.tapButton('Save item');

  await expect(app.getButton('View cart, 2 items, 27.00 €')).toBeVisible();
});

test('a barcode shared by two vintages asks which', async ({ app }) => {
  await app.openCamera();
  await app.showBarcode(CHABLIS_BARCODE);

  await app.getSheet('Which one?').getByRole('button', { name: '2021' }).click();

  await expect(app.getSheet('Scan a barcode')).toContainText('Chablis 2021');
  await expect(app.getFigure('Total · 1 item')).toHaveText('20.00 €');
});

test.describe('with the camera denied', () => {
  test.beforeEach(({ app }) => app.tapButton('Scan a barcode'));

  test('a barcode is typed, and refused until it is complete', async ({ app }) => {
    await app.fillFields({ Barcode: '123' });
    await app.tapButton('Find');
    await expect(app.page.getByRole('alert')).toContainText('A barcode has 8 to 14 digits');

    await app.fillFields({ Barcode: MORGON_BARCODE });
    await app.tapButton('Find');
    await expect(app.getFigure('Total · 1 item')).toHaveText('12.00 €');
  });

  test('Open Settings leads to a working camera', async ({ app }) => {
    await app.tapButton('Open Settings');
    await app.tapButton('Turn the torch on');

    await expect(app.getButton('Turn the torch off')).toBeVisible();
  });
});

test.describe('a hardware scanner', () => {
  test.beforeEach(({ page }) => page.getByRole('searchbox').click());

  test('adds each bottle and leaves the field ready', async ({ app, page }) => {
    await app.typeBarcode(MORGON_BARCODE);
    await app.typeBarcode(`0${MORGON_BARCODE}`);

    await expect(app.getButton('View cart, 2 items, 24.00 €')).toBeVisible();
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect(page.getByRole('searchbox')).toBeFocused();
  });

  test('adds a bottle while the field still holds a search with a vintage', async ({ app }) => {
    await app.typeSearch('chablis 2021');

    await app.typeBarcode(MORGON_BARCODE);

    await expect(app.getButton('View cart, 1 item, 12.00 €')).toBeVisible();
  });

  test('gets the focus back after a payment', async ({ app, page }) => {
    await app.typeBarcode(MORGON_BARCODE);

    await app.payCart();

    await expect(page.getByRole('searchbox')).toBeFocused();
  });
});
