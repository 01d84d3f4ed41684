import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { expectSales } from '../support/shopData';

test.beforeEach(async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await owner.addItem({ name: 'Fleurie', basePriceCents: 1500, stockQty: 6 });
  await app.startSelling(owner);
});

async function parkMorgon(app: AppDriver) {
  await app.tapRow('Morgon');
  await app.parkCart('Table 4');
  await app.getText('Order parked').waitFor();
}

test('a parked order is paid after a restart, with the next receipt number', async ({ app, owner }) => {
  await app.sellItem('Fleurie');
  await parkMorgon(app);

  await app.restartApp();
  await app.tapButton('Parked · 1');
  await expect(app.getRow('Table 4')).toContainText(/1 item · just now\s*12\.00\s€/);
  await app.tapRow('Table 4');
  await expect(app.getRow('View cart')).toContainText('Table 4');
  await app.payCart();

  await expectSales(owner).toMatchObject([{ number: 2, grossCents: 1200 }, { number: 1 }]);
});

test('resuming an order parks the current cart', async ({ app, owner }) => {
  await parkMorgon(app);
  await app.tapRow('Fleurie');

  for (const name of [/^Table 4/, /^Fleurie/]) {
    await app.tapButton('Parked · 1');
    await app.getSheet('Parked orders').getByRole('button', { name }).click();
    await app.payCart();
  }

  await expectSales(owner).toMatchObject([
    { number: 2, grossCents: 1500 },
    { number: 1, grossCents: 1200 },
  ]);
});

test('a resumed tab is parked again from the cart pill', async ({ app }) => {
  await parkMorgon(app);
  await app.tapRow('Parked');
  await app.tapRow('Table 4');
  await app.tapRow('Morgon');

  await app.tapButton('Park order');

  await app.tapRow('Parked');
  await expect(app.getRow('Table 4')).toContainText('2 items');
});
