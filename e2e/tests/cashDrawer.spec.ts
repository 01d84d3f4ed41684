import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('the cash drawer adds up the float and each movement', async ({ app, owner }) => {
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
});

test('the X report prints the expected cash', async ({ app, owner }) => {
  await owner.recordCashMove({ kind: 'float', amountCents: 10_000, reason: '' });
  await owner.recordCashMove({ kind: 'in', amountCents: 2000, reason: 'Coins' });
  await owner.recordCashMove({ kind: 'out', amountCents: 750, reason: 'Ice' });
  await app.startSelling(owner);
  await app.openTab('Day report');

  await app.tapButton('X report');

  await expect(app.getPrintedTicket()).toContainText(/NOT A CLOSING.*Cash expected\s*112\.50\s€/s);
});

test('a count by notes and coins reaches the printed Z, even if the float is entered after it', async ({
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
});
