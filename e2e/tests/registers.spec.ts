import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { expectSales } from '../support/shopData';

test.beforeEach(async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
});

async function retireRegister(app: AppDriver) {
  await app.openMenuEntry('Registers');
  await app.tapButton('Retire');
  await app.confirmDialog('Retire');
  await app.getText('Voided numbers').waitFor();
}

test('a register is renamed', async ({ app }) => {
  await app.openMenuEntry('Registers');

  await app.tapButton('Rename');
  await app.fillFields({ 'Register name': 'Terrace' });
  await app.tapButton('Save');

  await expect(app.getHeading('Terrace')).toBeVisible();
});

test('retiring a register voids its unused numbers', async ({ app, owner }) => {
  await app.sellItem('Morgon');
  await expectSales(owner).toHaveLength(1);

  await retireRegister(app);

  await expect(app.getFigure('Voided numbers')).toHaveText('2 – 500');
});

test('a retired register sells again with new numbers', async ({ app }) => {
  await retireRegister(app);
  await app.goBack();
  await app.openTab('Register');
  await app.tapRow('Morgon');

  await app.startPayment();
  await app.tapButton('Sell from this device');
  await app.payCart();

  await expect(app.getText('Sale no. 501 paid')).toBeVisible();
});
