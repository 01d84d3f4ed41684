import { createUniqueEmail, type ShopClient } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { expectMessages } from '../support/shopData';

async function openStaff(app: AppDriver, owner: ShopClient) {
  await app.startBackOffice(owner);
  await app.openMenuEntry('Staff');
}

test('an invited cashier gets a message', async ({ app, owner }) => {
  const email = createUniqueEmail('cashier');
  await openStaff(app, owner);

  await app.tapButton('Invite someone');
  await app.fillFields({ Email: email });
  await app.tapButton('Send the invitation');

  await expect(app.getRow(email)).toContainText('Cashier');
  await expectMessages(owner, email).toMatchObject([{ subject: expect.stringContaining('La Cave') }]);
});

test('a cashier has none of the owner screens', async ({ app, owner }) => {
  await app.startSelling(await owner.addMember('cashier'));

  await app.openTab('Day report');
  await expect(app.getButton('X report')).toBeVisible();
  await expect(app.getButton('Close day')).toBeHidden();

  await app.openTab('Menu');
  await expect(app.getRow('Receive a delivery')).toBeVisible();
  await expect(app.getRow('Staff')).toBeHidden();

  await app.page.goto('/staff');
  await expect(app.getHeading('Register')).toBeVisible();
});

test('a promotion takes effect on the member’s device', async ({ app, owner, openDevice }) => {
  const cashier = await owner.addMember('cashier');
  const cashierApp = await openDevice();
  await cashierApp.startSelling(cashier);
  await openStaff(app, owner);

  await app.tapRow(cashier.member.email);
  await app.page.getByRole('combobox', { name: 'Role' }).selectOption('Owner');
  await app.tapButton('Save');
  await expect(app.getRow(cashier.member.email)).toContainText('Owner');

  await cashierApp.triggerSync();
  await cashierApp.openTab('Catalogue');
  await expect(cashierApp.getHeading('Catalogue')).toBeVisible();
});

test('a removal takes effect on the member’s device', async ({ app, owner, openDevice }) => {
  const secondOwner = await owner.addMember('owner');
  const secondApp = await openDevice();
  await secondApp.startSelling(secondOwner);
  await openStaff(app, owner);

  await app.tapRow(secondOwner.member.email);
  await app.tapButton('Remove');
  await app.confirmDialog('Remove');
  await app.getHeading('Just you for now').waitFor();

  await secondApp.triggerSync();
  await expect(secondApp.getText(/^Joining a team/)).toBeVisible();
});

test('the only owner cannot be removed', async ({ app, owner }) => {
  await openStaff(app, owner);

  await app.tapRow(owner.member.email);

  await expect(app.getText('The only owner cannot be removed or made a cashier.')).toBeVisible();
});
