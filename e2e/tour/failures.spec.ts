import { ROUTES } from '@muselet/domain';
import type { Page } from '@playwright/test';
import { test } from './fixtures';

/** Replaces fields of the backend's response at `path`. */
function overrideResponse(page: Page, path: string, fields: object) {
  return page.route(`**/api${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  });
}

test('a failed campaign', async ({ app, capture, demo: { owner } }) => {
  const { campaigns } = await owner.request('listCampaigns', {});
  const path = `/campaigns/${campaigns.find(({ status }) => status === 'sent').id}`;
  await app.startBackOffice(owner);
  await overrideResponse(app.page, path, {
    status: 'failed',
    failure: 'server_unreachable',
    sentCount: 9,
    sentAt: null,
  });
  await app.page.goto(path);
  await capture('campaign-failed');
});

test('a failed verification', async ({ app, capture, owner }) => {
  await app.startBackOffice(owner);
  await overrideResponse(app.page, ROUTES.verifyLedger.path, {
    failure: { code: 'sale_altered', saleNumber: 42 },
  });
  await app.page.goto('/verify');
  await capture('verify-failed');
});

test('the error boundary', async ({ app, capture, owner }) => {
  await app.startBackOffice(owner);
  await overrideResponse(app.page, ROUTES.listMembers.path, { members: null });
  await app.page.goto('/staff');
  await app.getText(app.t('shell.crashTitle')).waitFor();
  await capture('crash-filled');
});
