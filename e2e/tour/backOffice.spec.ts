import { TEST_LOGINS } from '@muselet/dev/constants';
import { addDays } from '@muselet/domain';
import { createTestId } from '@muselet/domain/testing';
import { test } from './fixtures';

const SUPPLIER_LIST = [
  'Désignation;Millésime;Prix de vente TTC;Code-barres;Région',
  'Juliénas;2023;14,50;;Beaujolais',
  'Chénas;2022;13,90;3,76E+12;Beaujolais',
].join('\n');

test('catalogue and stock', async ({ app, capture, demo: { owner } }) => {
  const { t, page } = app;
  await app.startSelling(owner);
  await app.openTab(t('shell.tabs.catalogue'));
  await app.tapChip(t('items.category'));
  await capture('category-sheet-filled');
  await app.tapButton(t('common.close'));
  await app.typeSearch('zzz');
  await capture('catalogue-no-results');
  await app.typeSearch('');
  await app.tapRow('Bandol');
  await capture('item-filled');
  await app.tapButton(t('items.photo'));
  await capture('photo-sheet-filled');
  await app.tapButton(t('common.close'));
  await app.tapRow(t('stock.onHand'));
  await app.tapButton(t('stock.adjust'));
  await capture('adjustment-sheet-filled');

  await page.goto('/items/new');
  await app.tapButton(t('items.save'));
  await capture('items-new-error');
  await app.tapButton(t('products.search'));
  await capture('product-base-empty');
  await app.typeSearch('moet');
  await app.getRow('Chandon').waitFor();
  await capture('product-base-filled');
  await app.typeSearch('zzzz');
  await capture('product-base-no-results');

  await page.goto('/import/items');
  await app.pickFile(t('imports.chooseFile'), 'tarif.csv', '');
  await capture('import-items-error');
  await app.pickFile(t('imports.chooseAnother'), 'tarif.csv', SUPPLIER_LIST);
  await capture('import-items-filled');
  await app.tapRow('Région');
  await capture('column-sheet-filled');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('imports.importRows', { count: 1 }));
  await app.getText(t('imports.doneTitle')).waitFor();
  await capture('import-items-done');

  await page.goto('/delivery');
  await app.tapRow('Bandol');
  await app.tapChip(t('stock.casesOf', { size: 6 }));
  await capture('delivery-sheet-filled');
  await app.tapButton(t('stock.addToDelivery'));
  await capture('delivery-started');

  await page.goto('/stock-count');
  await app.tapRow('Bandol');
  await app.getField(t('stock.countedQty')).fill('29');
  await capture('count-sheet-filled');
  await app.tapButton(t('common.save'));
  await capture('stock-count-started');
  await app.tapButton(t('stock.reviewTitle'));
  await capture('count-review-filled');
});

test('prices, statistics and staff', async ({ app, capture, demo: { owner } }) => {
  const { t, page } = app;
  await app.startSelling(owner);
  await page.goto('/price-lists');
  await app.tapRow('Professionnels');
  await app.tapButton(t('priceLists.edit'));
  await capture('price-list-sheet-filled');
  await app.tapButton(t('common.close'));
  await app.tapRow('Apremont');
  await app.getField(t('items.price')).fill('4');
  await capture('override-sheet-filled');
  await app.tapButton(t('priceLists.fixPrice'));
  await capture('price-list-filled');

  await page.goto('/statistics');
  await app.tapChip(t('statistics.presets.day'));
  await capture('statistics-one-day');
  await app.tapRow(t('statistics.ends.from', { date: '' }));
  await page.locator('input[type=date]').fill(addDays(owner.getTimestamp().slice(0, 10), -100));
  await app.tapButton(t('common.done'));
  await capture('statistics-weeks');

  await page.goto('/cash-drawer');
  await app.tapButton(t('cash.kinds.out'));
  await capture('cash-move-sheet-empty');

  await page.goto('/staff');
  await app.tapRow(TEST_LOGINS.cashier);
  await capture('member-sheet-filled');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('staff.invite'));
  await capture('invitation-sheet-empty');
});

test('customers and campaigns', async ({ app, capture, demo: { owner } }) => {
  const { t, page } = app;
  await app.startBackOffice(owner);
  await app.openTab(t('shell.tabs.customers'));
  await app.typeSearch('zzz');
  await capture('customers-no-results');
  await app.typeSearch('');
  await app.tapRow('Bistrot du Quai');
  await app.tapChip(t('customers.pointsHistory'));
  await capture('customer-points');
  await app.tapButton(t('customers.adjustPoints'));
  await capture('points-sheet-empty');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('customers.edit'));
  await capture('customer-form-filled');
  await app.fillFields({ [t('common.email')]: 'bistrot', [t('customers.phone')]: '06' });
  await app.tapButton(t('customers.save'));
  await capture('customer-form-error');

  await page.goto('/campaigns/new');
  await app.tapButton(t('common.send'));
  await capture('campaigns-new-error');

  await page.goto('/loyalty');
  await app.fillFields({ [t('loyalty.pointValue')]: '0' });
  await app.tapButton(t('common.save'));
  await capture('loyalty-error');
});

test('renaming, a passkey and a missing item', async ({ app, capture, demo: { owner } }) => {
  const { t, page } = app;
  await app.startSelling(owner);
  await page.goto('/categories');
  await app.tapRow('Rosé');
  await capture('category-name-sheet-filled');

  await page.goto('/registers');
  await app.tapRow(t('common.rename'));
  await capture('register-name-sheet-filled');

  await app.addVirtualAuthenticator();
  await page.goto('/security');
  await app.tapButton(t('account.addPasskey'));
  await app.getText(t('account.passkeyAdded')).waitFor();
  await capture('security-passkey');

  await page.goto(`/items/${createTestId()}`);
  await capture('item-not-found');
});
