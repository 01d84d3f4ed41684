import { buildInStoreBarcode } from '@muselet/dev/seed/demoItems';
import { createUniqueEmail } from '@muselet/dev/shopClient';
import { test } from './fixtures';

const LONG_NAME = 'Château La Tour des Grandes Vignes Saint-Émilion Grand Cru Classé Rare';

test('sign-in and set-up', async ({ app, capture, preview: { backend } }) => {
  const { t, page } = app;
  const email = createUniqueEmail();
  await page.goto('/');
  await capture('sign-in-empty');
  await app.getField(t('common.email')).fill(email);
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await app.tapButton(t('auth.sendCode'));
  await capture('sign-in-offline');
  await app.tapButton(t('common.retry'));
  await app.getField(t('auth.codeLabel')).fill('481902');
  await capture('sign-in-error');
  await app.getField(t('auth.codeLabel')).fill(backend.mailer.getSignInCode(email));
  await app.getButton(t('shop.create')).waitFor();
  await capture('shop-setup-empty');
  await app.tapButton(t('shop.create'));
  await capture('shop-setup-error');
  await page.route('**/api/sync?*', () => undefined);
  await app.fillFields({ [t('shop.name')]: 'La Cave des Pentes', [t('shop.legalId')]: '000 000 000 00000' });
  await app.tapButton(t('shop.create'));
  await capture('catalogue-loading');
  await app.openMenuEntry(t('menu.language'));
  await capture('language-sheet-filled');
  await app.tapButton(t('common.close'));
  await app.tapRow(t('menu.switchShop'));
  await capture('shop-picker-filled');
});

test('order taking', async ({ app, capture, demo: { owner } }) => {
  const { t, page } = app;
  await app.signIn(owner.backend, owner.member.email);
  await app.getButton(t('registers.sellHere')).waitFor();
  await capture('register-setup-sheet-filled');
  await app.tapButton(t('registers.sellHere'));
  await app.tapButton(t('register.parked'));
  await capture('parked-sheet-empty');
  await app.tapButton(t('common.close'));
  await app.tapRow('Bandol');
  await app.openCart();
  await app.tapButton(t('register.park'));
  await app.getField(t('register.orderName')).fill('Table 4');
  await capture('park-sheet-filled');
  await app.tapButton(t('register.parkOrder'));
  await app.tapRow(t('register.parked'));
  await capture('parked-sheet-filled');
  await app.tapRow('Table 4');
  await capture('register-resumed');
  await app.openCart();
  await app.tapButton(t('register.park'));
  await app.getText(t('register.orderParked')).waitFor();
  await page.reload();
  await app.tapChip(t('register.bestSellers'));
  for (const name of ['Morgon', 'Morgon', 'Sancerre', 'Champagne Brut']) await app.tapRow(name);
  await capture('register-filled');
  await app.typeSearch('zzz');
  await capture('register-no-results');
  await app.typeSearch('');
  await app.tapButton(t('customers.customer'));
  await capture('customer-picker-filled');
  await app.tapRow('Bistrot du Quai');
  await app.goOffline();
  await capture('register-offline');
  await app.openCart();
  await capture('cart-filled');
  await app.tapButton(t('register.discount'));
  await capture('discount-sheet-empty');
  await app.tapButton(t('common.close'));
  await app
    .getCart()
    .getByRole('button', { name: /^Morgon/ })
    .click();
  await capture('line-sheet-filled');
  await app.fillFields({ [t('common.quantity')]: '0', [t('register.discount')]: '150' });
  await app.tapButton(t('common.apply'));
  await capture('line-sheet-error');
  await app.tapButton(t('common.close'));
  await capture('line-sheet-confirmation');
});

test('scanning', async ({ app, capture, demo: { cashier } }) => {
  const { t } = app;
  await app.startSelling(cashier);
  await app.tapButton(t('scanner.title'));
  await capture('scanner-denied');
  await app.tapButton(t('scanner.openSettings'));
  await app.page.getByTestId('viewfinder').waitFor();
  await app.showBarcode(buildInStoreBarcode(2));
  await capture('scanner-filled');
  await app.showBarcode(buildInStoreBarcode(1));
  await capture('scanner-vintages');
  await app.tapButton(t('common.close'));
  await app.showBarcode('3185370000335');
  await capture('scanner-unknown');
  for (const tab of ['stock', 'menu', 'day-report']) {
    await app.page.goto(`/${tab}`);
    await capture(`${tab}-cashier`);
  }
});

test('payment', async ({ app, capture, demo: { owner } }) => {
  const { t } = app;
  await app.startSelling(owner);
  for (const name of ['Apremont', 'Bandol', 'Bandol', 'Bandol']) await app.tapRow(name);
  await app.startPayment();
  await capture('payment-empty');
  await app.tapButton(t('common.methods.card'));
  await capture('card-sheet-filled');
  await app.tapButton(t('payment.outcomes.declined'));
  await capture('payment-error');
  await app.tapChip(t('common.methods.card'));
  await app.tapChip('1/2');
  await app.tapRow(t('payment.chargeCard', { amount: '' }));
  await app.tapButton(t('payment.outcomes.approved'));
  await app.tapChip('40 €');
  await capture('payment-filled');
  await app.tapButton(t('common.back'));
  await capture('payment-confirmation');
  await app.confirmDialog(t('payment.keepPayment'));
  await app.tapButton(t('payment.complete'));
  await capture('register-paid');
  await app.tapButton(t('common.email'));
  await capture('email-sheet-empty');
  await app.getField(t('sales.customerEmail')).press('Escape');
  await app.goOffline();
  await app.tapRow('Apremont');
  await app.attachCustomer('Camille Berthier');
  await app.startPayment();
  await app.tapChip(t('common.methods.points'));
  await capture('payment-points');
  await app.tapChip(t('common.methods.cheque'));
  await app.tapButton(t('payment.complete'));
  await app.openMenuEntry(t('sync.title'));
  await capture('sync-waiting');
});

test('long names, large totals and closing', async ({ app, capture, owner }) => {
  const { t } = app;
  await owner.addItem({
    name: LONG_NAME,
    producer: 'Domaine des Héritiers du Comte de la Tour',
    volumeMl: 1500,
    category: 'Rouges',
    basePriceCents: 1_248_000,
    stockQty: 2,
    reorderLevel: 3,
  });
  await owner.addItem({
    name: 'Coffret cadeau',
    type: 'other',
    category: 'Cadeaux',
    vintage: null,
    volumeMl: null,
    hasOpenPrice: true,
  });
  await app.startSelling(owner);
  await app.tapRow('Coffret');
  await capture('open-price-sheet-empty');
  await app.tapButton(t('common.close'));
  await app.tapRow(LONG_NAME);
  await capture('register-long');
  await app.openCart();
  await capture('cart-long');
  await app.startPayment();
  await capture('payment-long');
  await app.tapButton(t('common.methods.cash'));
  await app.openTab(t('shell.tabs.day-report'));
  await capture('day-report-long');

  await owner.reserveNumbers('Terrasse');
  await owner.push([{ type: 'sale', data: { ...(await owner.numberSale()), vatCents: 1 } }], {
    parkedOrderCount: 2,
    pendingRecordCount: 3,
    lastSaleNumber: null,
  });
  await app.tapButton(t('closeDay.title'));
  await capture('close-day-blocked');
  await app.tapButton(t('closeDay.acknowledgeRejected'));
  await owner.request('retireRegister', { deviceId: owner.deviceId });
  await app.tapChip(t('closeDay.notesAndCoins'));
  await app.fillFields({ '500 €': '24', '20 €': '23' });
  await app.page.getByText(t('closeDay.cashShort')).scrollIntoViewIfNeeded();
  await capture('close-day-count');
  await app.tapButton(t('closeDay.submit', { number: 1 }));
  await capture('close-day-confirmation');
  await app.confirmDialog(t('closeDay.title'));
  await app.getText(t('zReports.verified')).scrollIntoViewIfNeeded();
  await capture('z-report-long');
});
