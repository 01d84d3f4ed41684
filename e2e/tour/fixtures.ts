import AxeBuilder from '@axe-core/playwright';
import { TEST_LOGINS } from '@muselet/dev/constants';
import type { Backend } from '@muselet/dev/localBackend';
import { seedDemoShop } from '@muselet/dev/seed/seedDemoShop';
import { ShopClient, signInByCode } from '@muselet/dev/shopClient';
import { expect } from '@playwright/test';
import { test as base } from '../support/fixtures';

/** Longer than a sheet's opening animation. */
const SETTLE_DELAY_MS = 450;
const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'select-name',
  'image-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'aria-dialog-name',
];

interface TourFixtures {
  /** The demo shop, without the registers of earlier tests. */
  demo: DemoShop;
  /** Saves `<screen>-<state>.png`, and checks the screen for unlabelled controls and low contrast. */
  capture: (name: string) => Promise<void>;
}

interface DemoShop {
  owner: ShopClient;
  cashier: ShopClient;
}

async function signInClient(backend: Backend, email: string) {
  const grant = await signInByCode(backend, email);
  return new ShopClient(backend, grant, grant.shops[0]);
}

export const test = base.extend<TourFixtures, { seededShop: DemoShop }>({
  seededShop: [
    async ({ database, preview }, use) => {
      await seedDemoShop(database);
      await use({
        owner: await signInClient(preview.backend, TEST_LOGINS.owner),
        cashier: await signInClient(preview.backend, TEST_LOGINS.cashier),
      });
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  async demo({ seededShop }, use) {
    const { registers } = await seededShop.owner.request('listRegisters', {});
    for (const { deviceId, retiredAt } of registers)
      if (retiredAt === null) await seededShop.owner.request('retireRegister', { deviceId });
    await use(seededShop);
  },
  capture: ({ app: { page, t } }, use, { project }) =>
    use(async (name) => {
      await page.getByRole('heading').first().waitFor();
      if (!name.endsWith('-loading'))
        await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(ACCESSIBILITY_RULES)
        // The input of the sign-in code is transparent on purpose: its digits are drawn in cells.
        .exclude('[aria-hidden="true"], [autocomplete="one-time-code"]')
        .analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) =>
            nodes.map((node) => `${name}: ${id}: ${node.any[0]?.message ?? node.html}`),
          ),
        )
        .toEqual([]);
    }),
});
