import { ShopClient } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectSales, recordItemSale } from '../support/shopData';

test('a corked bottle of a closed day is refunded without restocking, then the rest', async ({
  app,
  owner,
}) => {
  const item = await owner.addItem({ stockQty: 6 });
  await recordItemSale(owner, item, 6);
  await owner.recordSale();
  await owner.closeDay();
  await app.startSelling(await owner.addMember('cashier'));
  await app.openMenuEntry('Sales history');
  await app.typeSearch('1');
  await expect(app.getButton(/^Sale no/)).toHaveText([/Sale no\. 1/]);
  await app.tapRow('Sale no. 1');

  await app.tapButton('Refund');
  await app.tapButton('One more: Morgon 2022');
  await app.page.getByRole('radio', { name: 'Corked' }).click();
  await app.tapButton('Refund 12.00 €');
  await app.confirmDialog('Refund');
  await app.tapRow('Original sale');
  await expect(app.getText('Partly refunded')).toBeVisible();

  await app.tapButton('Refund');
  await app.tapButton('Whole sale');
  await app.tapChip('Voucher');
  await app.tapButton('Refund 60.00 €');
  await app.confirmDialog('Refund');
  await expectSales(owner).toHaveLength(4);
  expect(await owner.request('getDayReport', {})).toMatchObject({
    paymentsByMethod: { cash: -1200, voucher: -6000 },
  });
  expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 5 });
});

test('the cash drawer adds up the float and each movement, and the X report prints them', async ({
  app,
  owner,
}) => {
  await app.startSelling(owner);
  await app.openTab('Day report');
  await app.tapRow('Cash drawer');

  for (const [buttonName, fields] of Object.entries({
    'Change the opening float': { Amount: '100' },
    'Paid in': { Amount: '20', Reason: 'Coins' },
    'Paid out': { Amount: '7,50', Reason: 'Ice' },
  })) {
    await app.tapButton(buttonName);
    await app.fillFields(fields);
    await app.tapButton('Save');
  }
  await expect(app.getFigure('Should be in the drawer')).toHaveText('112.50 €');

  await app.goBack();
  await app.tapButton('X report');
  await expect(app.getPrintedTicket()).toContainText(/NOT A CLOSING.*Cash expected\s*112\.50\s€/s);
});

test('a count by notes and coins survives a late float, and the Z prints its difference', async ({
  app,
  owner,
}) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.sellItem('Morgon');
  await app.openCloseDay();

  await app.tapChip('Notes and coins');
  await app.fillFields({ '50 €': '2', '2 €': '4', '0.50 €': '4' });
  await app.tapButton('Change the opening float');
  await app.fillFields({ Amount: '100' });
  await app.tapButton('Save');
  await expect(app.getText('Difference −2.00 €')).toBeVisible();

  await app.submitClose(1);
  await app.tapButton('Print');
  await expect(app.getPrintedTicket()).toContainText(
    /Z no\.\s1.*Cash counted\s*110\.00\s€\s*Difference\s*−2\.00\s€/s,
  );
  await app.goBack();
  await expect(app.getText('A new day')).toBeVisible();
});

test('the Register recalls an open day, and past Zs are listed with their closings', async ({
  app,
  owner: { backend },
}) => {
  backend.clock.setTime('2025-12-31T17:00:00Z');
  const owner = await ShopClient.createShop(backend);
  for (const nextTime of ['2026-01-02T17:00:00Z', '2026-01-03T17:00:00Z']) {
    await owner.recordSale();
    await owner.closeDay();
    backend.clock.setTime(nextTime);
  }
  await owner.recordSale();
  backend.clock.setTime(null);
  await app.startBackOffice(owner);
  await expect(app.getRow('has not been closed')).toContainText('Saturday 3');

  await app.openMenuEntry('Z reports');
  await expect(app.getHeading('January 2026')).toBeVisible();
  await expect(app.getButton(/^Z no|closing/)).toHaveText([/Z no\. 2/, /Yearly/, /Monthly/, /Z no\. 1/]);

  await app.tapRow('Monthly closing');
  await expect(app.getFigure('Takings incl. VAT')).toHaveText('12.00 €');
});

test('Verify passes an intact ledger, then names a changed receipt', async ({ app, owner, database }) => {
  const sale = await owner.recordSale();
  await owner.closeDay();
  await app.startBackOffice(owner);
  await app.openMenuEntry('Verify the records');
  await expect(app.getText(/^1 receipt and 1 Z report match/)).toBeVisible();

  await database.pool.query('alter table payments disable trigger append_only');
  await database.db
    .updateTable('payments')
    .set({ method: 'cheque', tenderedCents: null })
    .where('saleId', '=', sale.id)
    .execute();
  await database.pool.query('alter table payments enable trigger append_only');
  await app.tapButton('Verify again');

  await expect(app.getText(/^Receipt no\. 1 has been changed/)).toBeVisible();
});

test('a register is renamed, retired, and sells again with new numbers', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.sellItem('Morgon');
  await app.openMenuEntry('Registers');

  await app.tapButton('Rename');
  await app.fillFields({ 'Register name': 'Terrace' });
  await app.tapButton('Save');
  await expect(app.getHeading('Terrace')).toBeVisible();

  await app.tapButton('Retire');
  await app.confirmDialog('Retire');
  await expect(app.getFigure('Voided numbers')).toHaveText('2 – 500');

  await app.goBack();
  await app.openTab('Register');
  await app.tapRow('Morgon');
  await app.startPayment();
  await app.tapButton('Sell from this device');
  await app.payCart();
  await expect(app.getText('Sale no. 501 paid')).toBeVisible();
});

test('Statistics shows the headline figures, the chart, the rankings and an empty range', async ({
  app,
  owner,
}) => {
  await recordItemSale(owner, await owner.addItem(), 3);
  await recordItemSale(
    owner,
    await owner.addItem({ name: 'Meursault', category: 'White', basePriceCents: 6000, costCents: 3000 }),
  );
  await app.startBackOffice(owner);
  await app.openMenuEntry('Statistics');

  await expect(app.getFigure('Revenue incl. VAT')).toHaveText('96.00 €');
  await expect(app.getFigure('Margin')).toHaveText('32.00 €');
  await expect(app.getFigure('Average basket')).toHaveText('48.00 €');
  await expect(app.getButton(/, 96\.00\s€$/)).toBeVisible();

  await expect(app.getText(/^(Morgon|Meursault) 2022$/)).toHaveText('Meursault 2022');
  await app.tapChip('Quantity');
  await expect(app.getText(/^(Morgon|Meursault) 2022$/)).toHaveText('Morgon 2022');

  await app.tapButton(/^To /);
  await app.getSheet('Last day').getByRole('textbox').fill('2025-03-01');
  await app.tapButton('Done');
  await expect(app.getHeading('No sales in this period')).toBeVisible();
});
