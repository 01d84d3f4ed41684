import { ShopClient } from '@muselet/dev/shopClient';
import { AppDriver } from '../support/AppDriver';
import { test } from './fixtures';

const DEVICE_SCREENS = [
  'catalogue',
  'customers',
  'menu',
  'stock-levels',
  'delivery',
  'stock-count',
  'categories',
  'price-lists',
  'loyalty',
  'sync',
];
const SERVER_SCREENS = [
  'day-report',
  'close-day',
  'cash-drawer',
  'sales',
  'z-reports',
  'verify',
  'registers',
  'invoices',
  'campaigns',
  'statistics',
  'export',
  'staff',
  'security',
];
const FORM_SCREENS = [
  'items/new',
  'customer-form',
  'campaigns/new',
  'shop-settings',
  'import/items',
  'import/customers',
  'about',
];
/** Every route except those that keep the session and the device's cache alive. */
const QUERY_ROUTES = /\/api\/(?!auth|sync)/;

function nameByPath(paths: string[]) {
  return paths.map((path) => [path.replace('/', '-'), path]);
}

async function listDetailScreens(owner: ShopClient) {
  const [invoice] = (await owner.request('listInvoices', {})).invoices;
  const { campaigns } = await owner.request('listCampaigns', {});
  const { zReports, periodClosings } = await owner.request('listZReports', {});
  const { customerId, lines } = await owner.request('getSale', { id: invoice.saleId });
  return Object.entries({
    sale: `sales/${invoice.saleId}`,
    refund: `refund/${invoice.saleId}`,
    invoice: `invoices/${invoice.number}`,
    'invoice-form': `invoices/new?saleId=${invoice.saleId}`,
    'z-report': `z-reports/${zReports[0].number}`,
    'period-closing': `period-closings/${periodClosings[0].period}`,
    customer: `customer/${customerId}`,
    'stock-item': `stock-items/${lines[0].itemId}`,
    ...Object.fromEntries(campaigns.map(({ id, status }) => [`campaign-${status}`, `campaigns/${id}`])),
  });
}

async function captureScreens(
  app: AppDriver,
  capture: (name: string) => Promise<void>,
  screens: string[][],
  state: string,
) {
  for (const [name, path] of screens) {
    await app.page.goto(`/${path}`);
    await capture(`${name}-${state}`);
  }
}

test('filled', async ({ app, capture, demo }) => {
  await app.startSelling(demo.owner);
  const screens = [
    ...nameByPath([...DEVICE_SCREENS, ...SERVER_SCREENS]),
    ...(await listDetailScreens(demo.owner)),
  ];
  await captureScreens(app, capture, screens, 'filled');
});

test('empty', async ({ app, capture, owner }) => {
  await app.signIn(owner.backend, owner.member.email);
  await app.tapButton(app.t('registers.backOfficeOnly'));
  await capture('register-empty');
  await captureScreens(
    app,
    capture,
    nameByPath([...DEVICE_SCREENS, ...SERVER_SCREENS, ...FORM_SCREENS]),
    'empty',
  );
});

const FAULTS = {
  loading: (app: AppDriver) => app.page.route(QUERY_ROUTES, () => undefined),
  error: (app: AppDriver) =>
    app.page.route(QUERY_ROUTES, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
    ),
  offline: (app: AppDriver) => app.goOffline(),
};

for (const [state, startFault] of Object.entries(FAULTS)) {
  test(state, async ({ app, capture, demo }) => {
    await app.startSelling(demo.owner);
    await app.page.getByRole('radio', { name: app.t('register.bestSellers') }).waitFor();
    await startFault(app);
    const deviceScreens = state === 'offline' ? nameByPath(DEVICE_SCREENS) : [];
    await captureScreens(
      app,
      capture,
      [...deviceScreens, ...nameByPath(SERVER_SCREENS), ...(await listDetailScreens(demo.owner))],
      state,
    );
  });
}
