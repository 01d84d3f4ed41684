import { ShopClient } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

/** Creates a shop with a Z on 31 December 2025, another on 2 January 2026, and an open sale on Saturday 3 January. */
async function createShopWithHistory({ backend }: ShopClient) {
  backend.clock.setTime('2025-12-31T17:00:00Z');
  const owner = await ShopClient.createShop(backend);
  for (const nextTime of ['2026-01-02T17:00:00Z', '2026-01-03T17:00:00Z']) {
    await owner.recordSale();
    await owner.closeDay();
    backend.clock.setTime(nextTime);
  }
  await owner.recordSale();
  backend.clock.setTime(null);
  return owner;
}

test('the Day report starts a new day after the Z', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.sellItem('Morgon');
  await app.openCloseDay();

  await app.submitClose(1);
  await app.getHeading('Z no. 1').waitFor();
  await app.goBack();

  await expect(app.getText('A new day')).toBeVisible();
});

test('the Register recalls an earlier day that is still open', async ({ app, owner }) => {
  await app.startBackOffice(await createShopWithHistory(owner));

  await expect(app.getRow('has not been closed')).toContainText('Saturday 3');
});

test('past Zs are listed with their period closings', async ({ app, owner }) => {
  await app.startBackOffice(await createShopWithHistory(owner));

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
