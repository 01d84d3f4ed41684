import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectSales } from '../support/shopData';

test.describe('the line sheet', () => {
  test.beforeEach(async ({ app, owner }) => {
    await owner.addItem({ stockQty: 4 });
    await app.startSelling(owner);
    await app.longPressRow('Morgon');
  });

  test('refuses a quantity above 999', async ({ app }) => {
    await app.fillFields({ Quantity: '1000' });
    await app.tapButton('Add to cart');

    await expect(app.page.getByRole('alert')).toContainText('Enter a quantity from 1 to 999');
  });

  test('sets quantity, price and discount', async ({ app, owner }) => {
    await app.tapChip('×6');
    await app.fillFields({ 'Unit price': '9,95', Discount: '10' });
    await expect(app.getFigure('Line total')).toHaveText('53.73 €');

    await app.tapButton('Add to cart');
    await app.payCart();

    await expectSales(owner).toMatchObject([
      { grossCents: 5373, lines: [{ qty: 6, unitPriceCents: 995, discountPct: 10 }] },
    ]);
  });

  test('adds more than the stock, with a warning', async ({ app }) => {
    await app.tapChip('×6');
    await app.tapButton('Add to cart');

    await expect(app.getText('Morgon: this takes the stock below zero')).toBeVisible();
    await expect(app.getButton('View cart, 6 items, 72.00 €')).toBeVisible();
  });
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

test.describe('a cashier', () => {
  test.beforeEach(async ({ app, owner }) => {
    await owner.addItem({ basePriceCents: 999, stockQty: 6 });
    await app.startSelling(await owner.addMember('cashier'));
    await app.tapRow('Morgon');
    await app.openCart();
  });

  test('cannot combine a price edit and a discount to pass 20 %', async ({ app }) => {
    await app.tapRow('Morgon');

    await app.fillFields({ 'Unit price': '8.50', Discount: '10' });
    await app.tapButton('Apply');

    await expect(app.getSheet('Morgon 2022')).toContainText(
      'More than 20 % off the list price needs an owner',
    );
  });

  test('may discount the cart by 20 % and no more', async ({ app }) => {
    await app.tapButton('Discount');

    await app.fillFields({ Discount: '21' });
    await app.tapButton('Apply');
    await expect(app.getSheet('Discount on the cart')).toContainText('needs an owner');

    await app.fillFields({ Discount: '20' });
    await app.tapButton('Apply');
    await expect(app.getButton('Pay 7.99 €')).toBeVisible();
  });
});

test.describe('Undo', () => {
  test.beforeEach(async ({ app, owner }) => {
    await owner.addItem({ stockQty: 6 });
    await app.startSelling(owner);
    await app.tapRow('Morgon');
    await app.openCart();
    await app.tapButton('One more: Morgon 2022');
  });

  test('restores a cleared cart', async ({ app }) => {
    await app.tapButton('Clear the cart');
    await expect(app.getRow('View cart')).toBeHidden();

    await app.tapButton('Undo');

    await expect(app.getButton('View cart, 2 items, 24.00 €')).toBeVisible();
  });

  test('restores a removed line', async ({ app }) => {
    await app.tapRow('Morgon');
    await app.tapButton('Remove');

    await app.tapButton('Undo');

    await expect(app.getButton('View cart, 2 items, 24.00 €')).toBeVisible();
  });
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
