import { createTemporaryDatabase, type TemporaryDatabase } from '@muselet/dev/databases';
import { startPreview, type Preview } from '@muselet/dev/preview';
import { ShopClient } from '@muselet/dev/shopClient';
import { test as base, expect, type Page } from '@playwright/test';
import { AppDriver } from './AppDriver';

interface TestFixtures {
  /** The owner of a new, empty shop, for setting up and checking through the API. */
  owner: ShopClient;
  app: AppDriver;
  /** Opens the app on another device. */
  openDevice: () => Promise<AppDriver>;
}

interface WorkerFixtures {
  database: TemporaryDatabase;
  preview: Preview;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const database = await createTemporaryDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  preview: [
    async ({ database }, use) => {
      const preview = await startPreview(database);
      await use(preview);
      await preview.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ preview }, use) => use(preview.url),
  async owner({ preview }, use) {
    await use(await ShopClient.createShop(preview.backend));
    preview.backend.clock.setTime(null);
  },
  async app({ page, locale }, use) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(new AppDriver(page, locale?.startsWith('fr') ? 'fr' : 'en'));
    expect(pageErrors).toEqual([]);
  },
  async openDevice({ browser }, use) {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      return new AppDriver(page, 'en');
    });
    for (const page of pages) await page.close();
  },
});
