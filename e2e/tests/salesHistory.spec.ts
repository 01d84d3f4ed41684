import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectSales, recordItemSale } from '../support/shopData';

test('a sale is found by its number', async ({ app, owner }) => {
  await owner.recordSale();
  await owner.recordSale();
  await app.startBackOffice(owner);
  await app.openMenuEntry('Sales history');

  await app.typeSearch('1');

  await expect(app.getButton(/^Sale no/)).toHaveText([/Sale no\. 1/]);
});

test.describe('after a cashier refunds one corked bottle of six, from a closed day', () => {
  test.beforeEach(async ({ app, owner }) => {
    await recordItemSale(owner, await owner.addItem({ stockQty: 6 }), 6);
    await owner.closeDay();
    await app.startSelling(await owner.addMember('cashier'));
    await app.openSale(1);
    await app.tapButton('Refund');
    await app.tapButton('One more: Morgon 2022');
    await app.page.getByRole('radio', { name: 'Corked' }).click();
    await app.tapButton('Refund 12.00 €');
    await app.confirmDialog('Refund');
    await app.tapRow('Original sale');
  });

  test('the sale is partly refunded, without restocking', async ({ app, owner }) => {
    await expect(app.getText('Partly refunded')).toBeVisible();
    await expectSales(owner).toHaveLength(2);
    expect((await owner.pullAll()).items).toMatchObject([{ stockQty: 0 }]);
  });

  test('the other five are returned to stock for a voucher', async ({ app, owner }) => {
    await app.getText('Partly refunded').waitFor();

    await app.tapButton('Refund');
    await app.tapButton('Whole sale');
    await app.tapChip('Voucher');
    await app.tapButton('Refund 60.00 €');
    await app.confirmDialog('Refund');

    await expectSales(owner).toHaveLength(3);
    expect(await owner.request('getDayReport', {})).toMatchObject({
      paymentsByMethod: { cash: -1200, voucher: -6000 },
    });
    expect((await owner.pullAll()).items).toMatchObject([{ stockQty: 5 }]);
  });
});
