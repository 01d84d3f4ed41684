import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectSales, recordItemSale } from '../support/shopData';

test('search ignores accents, hyphens, ligatures and word order', async ({ app, owner }) => {
  const nameByQuery = {
    'rhone cotes 21': 'Côtes-du-Rhône',
    coeur: 'Cœur de Cuvée',
    'st emilion': 'Saint-Émilion',
  };
  for (const name of Object.values(nameByQuery)) await owner.addItem({ name, vintage: 2021 });
  await app.startSelling(owner);

  for (const [query, name] of Object.entries(nameByQuery)) {
    await app.typeSearch(query);
    await expect(app.getRow(name)).toBeVisible();
    await expect(app.getText('1 result')).toBeVisible();
  }
  await app.typeSearch('whisky');
  await expect(app.getHeading('Nothing found')).toBeVisible();
});

test('the grid filters by category and by best sellers', async ({ app, owner }) => {
  await recordItemSale(owner, await owner.addItem());
  await owner.addItem({ name: 'Chablis', category: 'White' });
  await app.startSelling(owner);

  await app.tapChip('White');
  await expect(app.getRow('Morgon')).toBeHidden();
  await expect(app.getRow('Chablis')).toBeVisible();

  await app.tapChip('Best sellers');
  await expect(app.getRow('Chablis')).toBeHidden();
  await expect(app.getRow('Morgon')).toBeVisible();
});

test('the line sheet sets quantity, price and discount, and only warns of a short stock', async ({
  app,
  owner,
}) => {
  await owner.addItem({ stockQty: 4 });
  await app.startSelling(owner);
  await app.longPressRow('Morgon');

  await app.fillFields({ Quantity: '1000' });
  await app.tapButton('Add to cart');
  await expect(app.page.getByRole('alert')).toContainText('Enter a quantity from 1 to 999');

  await app.tapChip('×6');
  await app.fillFields({ 'Unit price': '9,95', Discount: '10' });
  await expect(app.getFigure('Line total')).toHaveText('53.73 €');
  await app.tapButton('Add to cart');
  await expect(app.getText('Morgon: this takes the stock below zero')).toBeVisible();

  await app.payCart();
  await expectSales(owner).toMatchObject([
    { grossCents: 5373, lines: [{ qty: 6, unitPriceCents: 995, discountPct: 10 }] },
  ]);
});

test('a cart discount sets the discount of each line', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await owner.addItem({ name: 'Chablis', basePriceCents: 2000, stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
  await app.tapRow('Chablis');

  await app.openCart();
  await app.tapButton('Discount');
  await app.fillFields({ Discount: '25' });
  await app.tapButton('Apply');

  await expect(app.getRow('Morgon')).toContainText('9.00 €');
  await expect(app.getRow('Chablis')).toContainText('15.00 €');
  await expect(app.getButton('Pay 24.00 €')).toBeVisible();
});

test('a cashier may go 20 % below the list price and no further', async ({ app, owner }) => {
  await owner.addItem({ basePriceCents: 999, stockQty: 6 });
  await app.startSelling(await owner.addMember('cashier'));
  await app.tapRow('Morgon');
  await app.openCart();

  await app.tapRow('Morgon');
  await app.fillFields({ 'Unit price': '8.50', Discount: '10' });
  await app.tapButton('Apply');
  await expect(app.getSheet('Morgon 2022')).toContainText('More than 20 % off the list price needs an owner');
  await app.closeSheet();

  await app.tapButton('Discount');
  await app.fillFields({ Discount: '21' });
  await app.tapButton('Apply');
  await expect(app.getSheet('Discount on the cart')).toContainText('needs an owner');

  await app.fillFields({ Discount: '20' });
  await app.tapButton('Apply');
  await expect(app.getButton('Pay 7.99 €')).toBeVisible();
});

test('clearing the cart and removing a line can both be undone', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
  await app.openCart();
  await app.tapButton('One more: Morgon 2022');

  await app.tapButton('Clear the cart');
  await expect(app.getRow('View cart')).toBeHidden();
  await app.tapButton('Undo');
  await app.tapButton('View cart, 2 items, 24.00 €');

  await app.tapRow('Morgon');
  await app.tapButton('Remove');
  await app.tapButton('Undo');
  await expect(app.getButton('View cart, 2 items, 24.00 €')).toBeVisible();
});

test('a parked order survives a restart, and resuming it parks the current cart', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await owner.addItem({ name: 'Fleurie', basePriceCents: 1500, stockQty: 6 });
  await app.startSelling(owner);
  await app.sellItem('Morgon');
  await app.tapRow('Morgon');
  await app.parkCart('Table 4');
  await app.getText('Order parked').waitFor();

  await app.restartApp();
  await app.tapRow('Fleurie');
  await app.tapButton('Parked · 1');
  await expect(app.getRow('Table 4')).toContainText(/1 item · just now\s*12\.00\s€/);
  await app.tapRow('Table 4');
  await expect(app.getRow('View cart')).toContainText('Table 4');
  await app.payCart();
  await app.tapButton('Parked · 1');
  await app
    .getSheet('Parked orders')
    .getByRole('button', { name: /^Fleurie/ })
    .click();
  await app.payCart();

  await expectSales(owner).toMatchObject([
    { number: 3, grossCents: 1500 },
    { number: 2, grossCents: 1200 },
    { number: 1 },
  ]);
});

test('an open-price item asks for its price and moves no stock', async ({ app, owner }) => {
  await app.startSelling(owner);
  await app.tapButton('Create item');
  await app.fillFields({ Name: 'Gift box' });
  await app.toggleSwitch('Open price');
  await app.tapButton('Save item');

  for (const price of ['4,5', '8']) {
    await app.tapRow('Gift box');
    await app.fillFields({ 'Price incl. VAT': price });
    await app.tapButton('Add to cart');
  }
  await app.payCart();

  await expectSales(owner).toMatchObject([
    { lines: [{ unitPriceCents: 450 }, { unitPriceCents: 800 }], stockMoves: [] },
  ]);
});

test('a change from another device arrives by itself and leaves the cart’s price alone', async ({
  app,
  owner,
}) => {
  const item = await owner.addItem({ stockQty: 6 });
  await app.page.clock.install();
  await app.startSelling(owner);
  await app.tapRow('Morgon');

  await owner.pushAll([
    { type: 'item', data: { id: item.id, basePriceCents: 1400, updatedAt: owner.getTimestamp() } },
    owner.buildStockMoveRecord({ itemId: item.id, delta: 30, reason: 'receipt' }),
  ]);
  await app.page.clock.fastForward(10_000);

  await expect(app.getRow('Morgon')).toContainText(/14\.00\s€\s*36/);
  await expect(app.getButton('View cart, 1 item, 12.00 €')).toBeVisible();
});

test('rows of tiles do not overlap when a filter moves the tallest tile to another column', async ({
  app,
  owner,
}) => {
  const items = [
    { name: 'Anjou', category: 'Red' },
    { name: 'Beaujolais-Villages Vieilles Vignes', category: 'Red' },
    { name: 'Chablis Premier Cru Montée de Tonnerre', category: 'White' },
    { name: 'Muscadet', category: 'White' },
    { name: 'Vouvray', category: 'White' },
  ];
  for (const item of items) await owner.addItem(item);
  await app.startSelling(owner);
  await app.getRow('Anjou').waitFor();

  await app.page.getByRole('radio', { name: 'White' }).click();
  await expect(app.getRow('Anjou')).toBeHidden();

  await expect(async () => {
    const upperBox = await app.getRow('Chablis').boundingBox();
    const lowerBox = await app.getRow('Vouvray').boundingBox();
    expect(lowerBox.y).toBeGreaterThan(upperBox.y + upperBox.height);
  }).toPass({ timeout: 5000 });
});
