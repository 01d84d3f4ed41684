import type { ShopClient } from '@muselet/dev/shopClient';
import type { DeviceStatus } from '@muselet/domain';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

const IDLE_STATUS: DeviceStatus = { parkedOrderCount: 0, pendingRecordCount: 0, lastSaleNumber: null };

/** Adds the register "Cellar", which last reported `status` five minutes ago. */
async function addSilentRegister(owner: ShopClient, status: DeviceStatus) {
  const cellar = owner.addDevice();
  owner.backend.clock.advanceTime(-5 * 60_000);
  await cellar.reserveNumbers('Cellar');
  await cellar.push([], status);
  owner.backend.clock.setTime(null);
}

test('the parked-order blocker leads to the order, and deleting it allows the close', async ({
  app,
  owner,
}) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
  await app.parkCart('Table 4');
  await app.openCloseDay();

  await app.tapButton('Open parked orders');
  await app.tapButton('Delete Table 4');
  await app.confirmDialog('Delete');
  await app.closeSheet();
  await app.openCloseDay();

  await expect(app.getButton('Close and issue Z no. 1')).toBeEnabled();
});

test('unsent sales of another register block the close until they arrive', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await owner.reserveNumbers('Cellar');
  const sale = await owner.numberSale();
  await owner.push([], { ...IDLE_STATUS, pendingRecordCount: 1, lastSaleNumber: 1 });

  await app.openCloseDay();
  await app.tapButton('Check again');
  await expect(app.getText('1 sale from Cellar has not arrived')).toBeVisible();
  await expect(app.getButton('Close and issue Z no. 1')).toBeDisabled();

  await owner.push([{ type: 'sale', data: sale }], { ...IDLE_STATUS, lastSaleNumber: 1 });
  await app.triggerSync();
  await expect(app.getButton('Close and issue Z no. 1')).toBeEnabled();
});

test('the day closes without a silent register, and the Z names it', async ({ app, owner }) => {
  await addSilentRegister(owner, IDLE_STATUS);
  await app.startBackOffice(owner);
  await app.openCloseDay();
  await expect(app.getText('Cellar is not answering')).toBeVisible();

  await app.tapButton('Close without it');
  await app.submitClose(1);

  await expect(app.getFigure('Closed without these registers')).toContainText('Cellar');
});

test('retiring a silent register clears its blockers and voids its numbers on the Z', async ({
  app,
  owner,
}) => {
  await addSilentRegister(owner, { parkedOrderCount: 1, pendingRecordCount: 2, lastSaleNumber: 2 });
  await app.startBackOffice(owner);
  await app.openCloseDay();

  await app.getButton('Retire Cellar').first().click();
  await expect(app.page.getByRole('alertdialog')).toContainText('It is not in sync');
  await app.confirmDialog('Retire');
  await app.submitClose(1);

  await expect(app.getFigure('Voided numbers')).toContainText(/Cellar\s*1\s–\s500.*may hide lost sales/);
});

test('a sale that arrives during the confirmation makes the owner review again', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.openCloseDay();
  await app.tapButton('Close and issue Z no. 1');

  await owner.recordSale();
  await app.confirmDialog('Close day');
  await expect(app.getText('The totals have changed')).toBeVisible();
  await app.getText(/The day was not closed/).waitFor();

  await app.submitClose(1);
  await expect(app.getFigure('Grand total since Z no. 1')).toHaveText('12.00 €');
});

test('a close whose response is lost ends on its Z, and issues no second one', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.openCloseDay();
  await app.page.route('**/api/z-reports', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await app.submitClose(1);

  await expect(app.getHeading('Z no. 1')).toBeVisible();
  expect((await owner.request('listZReports', {})).zReports).toHaveLength(1);
});
