import { defineConfig } from '@playwright/test';
import testConfig, { VIEWPORTS } from './playwright.config';

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

function defineProject(
  device: string,
  viewport: { width: number; height: number },
  language: keyof typeof LOCALES,
) {
  return { name: `${device}-${language}`, use: { viewport, locale: LOCALES[language] } };
}

export default defineConfig({
  ...testConfig,
  testDir: 'tour',
  timeout: 600_000,
  projects: [
    ...Object.entries(VIEWPORTS).flatMap(([device, viewport]) => [
      defineProject(device, viewport, 'en'),
      defineProject(device, viewport, 'fr'),
    ]),
    // French has the longer texts, so the two tightest layouts are captured in it.
    defineProject('small-phone', { width: 320, height: 640 }, 'fr'),
    defineProject('portrait-tablet', { width: 768, height: 1024 }, 'fr'),
  ],
});
