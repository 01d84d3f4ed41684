import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { expectSales } from '../support/shopData';

test.beforeEach(async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
});

async function payHalfByCard(app: AppDriver) {
  await app.startPayment();
  await app.tapChip('Card');
  await app.tapChip('1/2');
  await app.tapButton('Charge 6.00 €');
  await app.tapButton('Approved');
  await expect(app.getFigure('Amount due')).toHaveText('6.00 €');
}

test('a declined or cancelled card leaves the sale unpaid', async ({ app, owner }) => {
  await app.startPayment();

  for (const outcome of ['Declined', 'Cancelled']) {
    await app.tapButton('Card');
    await app.tapButton(outcome);
    await expect(app.page.getByRole('alert')).toContainText(
      `${outcome.toLowerCase()} and the sale is still unpaid`,
    );
  }
  await app.tapChip('Cheque');
  await app.tapButton('Complete sale');

  await expectSales(owner).toMatchObject([{ payments: [{ method: 'cheque', amountCents: 1200 }] }]);
});

test('a sale of 0.00 completes with no tender', async ({ app, owner }) => {
  await app.longPressRow('Morgon');
  await app.fillFields({ Discount: '100' });
  await app.tapButton('Apply');

  await app.startPayment();
  await app.tapButton('Complete sale');

  await expectSales(owner).toMatchObject([{ grossCents: 0, payments: [], stockMoves: [{ delta: -1 }] }]);
});

test('the search text is cleared for the next customer', async ({ app }) => {
  await app.typeSearch('morgon');

  await app.payCart();

  await expect(app.page.getByRole('searchbox')).toHaveValue('');
});

test('a double tap on the last tender pays once and leaves the change in view', async ({ app, owner }) => {
  await app.startPayment();
  await app.tapChip('20 €');

  await app.doubleTap(app.getButton('Complete sale'));

  await expectSales(owner).toMatchObject([{ number: 1 }]);
  await expect(app.getFigure('Change')).toHaveText('8.00 €');
});

test('a double tap on Pay or on a partial tender does not pay the rest', async ({ app, owner }) => {
  await app.openCart();
  await app.doubleTap(app.getButton('Pay 12.00 €'));
  await app.tapChip('Voucher');
  await app.typeOnKeypad('500');

  await app.doubleTap(app.getButton('Add 5.00 €'));
  await app.tapButton('Card');
  await app.tapButton('Approved');

  await expectSales(owner).toMatchObject([
    {
      payments: [
        { method: 'voucher', amountCents: 500 },
        { method: 'card', amountCents: 700 },
      ],
    },
  ]);
});

test('a split payment resumes after a restart', async ({ app, owner }) => {
  await payHalfByCard(app);

  await app.restartApp();
  await expect(app.getFigure('Amount due')).toHaveText('6.00 €');
  await app.tapButton('Cash');

  await expectSales(owner).toMatchObject([
    {
      payments: [
        { method: 'card', amountCents: 600 },
        { method: 'cash', amountCents: 600 },
      ],
    },
  ]);
});

test('a restart during a card charge asks for its outcome', async ({ app, owner }) => {
  await app.startPayment();
  await app.tapButton('Card');
  await app.getButton('Approved').waitFor();

  await app.restartApp();
  await expect(app.getSheet('Card payment')).toContainText('This card payment was interrupted');
  await app.tapButton('Approved');

  await expectSales(owner).toMatchObject([{ payments: [{ method: 'card', amountCents: 1200 }] }]);
});

test('abandoning an approved card tender needs its cancellation on the terminal', async ({ app, owner }) => {
  await payHalfByCard(app);

  await app.goBack();
  await expect(app.page.getByRole('alertdialog')).toContainText('The card was charged 6.00 €');
  await app.confirmDialog('Keep payment');
  await expect(app.getFigure('Amount due')).toHaveText('6.00 €');

  await app.goBack();
  await app.confirmDialog('I cancelled it on the terminal');
  await app.payCart();
  await expectSales(owner).toMatchObject([{ payments: [{ method: 'cash', amountCents: 1200 }] }]);
});

test('a failed storage write keeps the payment open and says why', async ({ app, owner }) => {
  await app.startPayment();
  const restoreStorage = await app.page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
    return () => void Object.assign(IDBObjectStore.prototype, { put });
  });

  await app.tapButton('Cash');
  await expect(app.getText(/This device could not save/)).toBeVisible();
  await expect(app.getFigure('Amount due')).toHaveText('12.00 €');

  await restoreStorage.evaluate((restore) => restore());
  await app.tapButton('Cash');
  await expectSales(owner).toMatchObject([{ number: 1 }]);
});

test('Correct payment turns a cash sale into a card sale', async ({ app, owner }) => {
  await app.payCart('cash');
  await app.tapButton('Invoice or correct');

  await app.tapButton('Correct payment');
  await app.confirmDialog('Refund and reopen');
  await app.tapButton('Card');
  await app.tapButton('Approved');

  await expect(app.getText('Sale no. 3 paid')).toBeVisible();
  await expectSales(owner).toMatchObject([
    { payments: [{ method: 'card', amountCents: 1200 }] },
    { payments: [{ method: 'cash', amountCents: -1200 }], refundReason: 'payment_correction' },
    { status: 'refunded' },
  ]);
});

test('the first print is the original, and a reprint is marked as a duplicate', async ({ app }) => {
  await app.payCart();

  await app.tapButton('Print');
  await expect(app.getPrintedTicket()).toContainText(/La Cave.*Morgon 2022.*12\.00\s€.*Cash/s);
  await expect(app.getPrintedTicket()).not.toContainText('DUPLICATE');

  await app.openSale(1);
  await app.tapButton('Print');
  await expect(app.getPrintedTicket()).toContainText(/DUPLICATE.*Morgon 2022/s);
});
