import { createUniqueEmail, type ShopClient } from '@muselet/dev/shopClient';
import { buildSaleDraft } from '@muselet/domain/testing';
import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { expectMessages, recordItemSale } from '../support/shopData';

/** Issues invoice F00001 for sale no. 1, of 12.00. */
async function addInvoice(owner: ShopClient, customerId: string | null = null) {
  await owner.request('updateShop', { ...owner.shop, address: 'Lyon', vatNumber: 'FR32123456789' });
  const sale = await owner.recordSale(buildSaleDraft({ customerId }));
  const buyer = { name: 'Bistrot du Quai', address: 'Lyon', legalId: null, vatNumber: null };
  await owner.request('issueInvoice', { saleId: sale.id, buyer });
}

async function openInvoice(app: AppDriver, owner: ShopClient) {
  await app.startBackOffice(owner);
  await app.openMenuEntry('Invoices');
  await app.tapRow('F00001');
}

test('an invoice asks for the missing details before it is issued', async ({ app, owner }) => {
  await recordItemSale(owner, await owner.addItem(), 6, { customerId: await owner.addCustomer() });
  await app.startBackOffice(owner);
  await app.openSale(1);
  await app.tapRow('Issue an invoice');

  await app.tapButton('Issue the invoice');
  await expect(app.page.getByRole('alert')).toHaveCount(3);

  await app.fillFields({
    'Billing address': '2 quai du Port, Lyon',
    'Shop address': '1 rue des Vignes, Lyon',
    'Shop VAT number': 'FR32123456789',
  });
  await app.tapButton('Issue the invoice');
  await expect(app.getHeading('Invoice F00001')).toBeVisible();
  await expect(app.getFigure('Total incl. VAT')).toHaveText('72.00 €');
});

test('an invoice is shared as a PDF', async ({ app, owner }) => {
  await addInvoice(owner);
  await openInvoice(app, owner);

  const file = await app.shareFile('Share as PDF');

  expect(await readFile(await file.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('an invoice is emailed to the customer of its sale', async ({ app, owner }) => {
  const email = createUniqueEmail('customer');
  await addInvoice(owner, await owner.addCustomer({ email }));
  await openInvoice(app, owner);

  await app.tapButton('Email');
  await app.tapButton('Send');

  await expectMessages(owner, email).toMatchObject([{ subject: expect.stringContaining('F00001') }]);
});

test('refunding an invoiced sale issues a credit note, which the list finds', async ({ app, owner }) => {
  await addInvoice(owner);
  await app.startSelling(owner);
  await app.openSale(1);

  await app.tapButton('Refund');
  await app.tapButton('Refund 12.00 €');
  await app.confirmDialog('Refund');
  await expect(app.getRow('Credit note F00002')).toContainText('−12.00 €');

  await app.restartApp();
  await app.openMenuEntry('Invoices');
  await app.typeSearch('F00002');
  await expect(app.getButton(/Bistrot du Quai/)).toHaveText([/Credit note F00002/]);
});
