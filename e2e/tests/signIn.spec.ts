import { SIGN_IN_CODE_LIFETIME_MS } from '@muselet/domain';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectSales } from '../support/shopData';

test('a wrong code says so', async ({ app, owner }) => {
  await app.requestCode(owner.member.email);
  const code = owner.backend.mailer.getSignInCode(owner.member.email);

  await app.typeCode(code === '000000' ? '111111' : '000000');

  await expect(app.page.getByRole('alert')).toContainText('This code is wrong');
});

test('an expired code says so, and a new one signs in', async ({ app, owner }) => {
  const { mailer, clock } = owner.backend;
  const { email } = owner.member;
  await app.requestCode(email);
  clock.advanceTime(SIGN_IN_CODE_LIFETIME_MS + 1000);

  await app.typeCode(mailer.getSignInCode(email));
  await expect(app.page.getByRole('alert')).toContainText('This code has expired');

  await app.tapButton('Send a new code');
  await app.getText('A new code is on its way').waitFor();
  await app.typeCode(mailer.getSignInCode(email));
  await expect(app.getButton('Sell from this device')).toBeVisible();
});

test('an address typed in capitals and between spaces signs in', async ({ app, owner }) => {
  const { email } = owner.member;

  await app.requestCode(` ${email.toUpperCase()} `);
  await app.typeCode(owner.backend.mailer.getSignInCode(email));

  await expect(app.getButton('Sell from this device')).toBeVisible();
});

test('sign-in says that the server is unreachable and offers Retry', async ({ app, owner }) => {
  await app.page.route('**/api/auth/code', (route) => route.abort(), { times: 1 });
  await app.page.goto('/');
  await app.fillFields({ Email: owner.member.email });

  await app.tapButton('Send me a code');
  await expect(app.page.getByRole('alert')).toContainText('The server cannot be reached');

  await app.tapButton('Retry');
  await expect(app.getHeading('Check your email')).toBeVisible();
});

test('a session and its cart survive a restart', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  await app.startSelling(owner);
  await app.tapRow('Morgon');
  await app.openCart();

  await app.restartApp();

  await expect(app.getButton('View cart, 1 item, 12.00 €')).toBeVisible();
});

test('a sign-out survives a restart', async ({ app, owner }) => {
  await app.startSelling(owner);
  await app.signOut();

  await app.restartApp();

  await expect(app.getButton('Send me a code')).toBeVisible();
});

test('an offline sign-out warns first, and the next member sends the unsent sale', async ({ app, owner }) => {
  await owner.addItem({ stockQty: 6 });
  const cashier = await owner.addMember('cashier');
  await app.startSelling(cashier);
  await app.getRow('Morgon').waitFor();
  await app.goOffline();
  await app.sellItem('Morgon');

  await app.openMenuEntry('Sign out');
  await expect(app.page.getByRole('alertdialog')).toContainText('1 unsent record stays on this device');
  await app.confirmDialog('Sign out');
  await app.getButton('Send me a code').waitFor();
  await app.goOnline();
  await app.signIn(owner.backend, owner.member.email);

  await expectSales(owner).toMatchObject([{ number: 1, memberId: cashier.member.id }]);
});

test('Sign out other devices ends the session of a lost phone', async ({ app, owner, openDevice }) => {
  const lostPhone = await openDevice();
  await lostPhone.startBackOffice(owner);
  await app.startBackOffice(owner);

  await app.openMenuEntry('Passkeys and devices');
  await app.tapButton('Sign out other devices');
  await app.confirmDialog('Sign out other devices');
  await app.getText(/devices signed out/).waitFor();
  await lostPhone.triggerSync();

  await expect(lostPhone.getText(/Your session has ended/)).toBeVisible();
});
