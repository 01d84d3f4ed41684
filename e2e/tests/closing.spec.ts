import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test.beforeEach(async ({ app, owner }) => {
  await owner.addItem({ stockQty: 12 });
  await app.startSelling(owner);
});

test('acceptance 7: closing a day of 3 sales creates the next Z and locks the sales', async ({
  app,
  owner,
}) => {
  await owner.closeDay();
  for (const method of ['cash', 'card', 'card'] as const) await app.sellItem('Morgon', method);

  await app.openTab('Day report');
  await app.tapButton('Close day');
  await app.tapButton('Close and issue Z no. 2');
  await app.confirmDialog('Close day');

  await expect(app.page.getByRole('heading', { name: 'Z no. 2' })).toBeVisible();
  await expect(app.getText('Sealed and verified')).toBeVisible();
  expect(await owner.request('getZReport', { number: 2 })).toMatchObject({
    salesCount: 3,
    paymentsByMethod: { cash: 1200, card: 2400 },
  });

  await app.tapButton('Back');
  await app.tapRow('Sales history');
  await app.tapRow('Sale no. 1');
  await expect(app.getRow('Z no. 2')).toContainText('Read-only');
  await expect(app.getButton('Correct payment')).toBeHidden();
});

test('acceptance 8: a parked order blocks closing with a message', async ({ app, owner }) => {
  await app.tapRow('Morgon');
  await app.parkCart('Table 4');

  await app.openTab('Day report');
  await app.tapButton('Close day');

  await expect(app.getText('1 parked order on Counter')).toBeVisible();
  await expect(app.getButton('Close and issue Z no. 1')).toBeDisabled();
  await expect(owner.closeDay()).rejects.toMatchObject({
    status: 409,
    blockers: [{ code: 'parked_orders' }],
  });
});
