import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { recordItemSale } from '../support/shopData';

test.beforeEach(async ({ app, owner }) => {
  await recordItemSale(owner, await owner.addItem(), 3);
  await recordItemSale(
    owner,
    await owner.addItem({ name: 'Meursault', category: 'White', basePriceCents: 6000, costCents: 3000 }),
  );
  await app.startBackOffice(owner);
  await app.openMenuEntry('Statistics');
});

test('the headline figures and the chart add up the sales', async ({ app }) => {
  await expect(app.getFigure('Revenue incl. VAT')).toHaveText('96.00 €');
  await expect(app.getFigure('Margin')).toHaveText('32.00 €');
  await expect(app.getFigure('Average basket')).toHaveText('48.00 €');
  await expect(app.getButton(/, 96\.00\s€$/)).toBeVisible();
});

test('top items are ranked by revenue or by quantity', async ({ app }) => {
  const firstItem = app.getText(/^(Morgon|Meursault) 2022$/);
  await expect(firstItem).toHaveText('Meursault 2022');

  await app.tapChip('Quantity');

  await expect(firstItem).toHaveText('Morgon 2022');
});

test('a range with no sales says so', async ({ app }) => {
  await app.tapButton(/^To /);
  await app.getSheet('Last day').getByRole('textbox').fill('2025-03-01');
  await app.tapButton('Done');

  await expect(app.getHeading('No sales in this period')).toBeVisible();
});
