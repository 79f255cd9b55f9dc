import type { Page } from '@playwright/test';

import { openPhonePage } from '../../../dev/screenshots/phone-page';
import { startPreviewServer } from '../../../dev/screenshots/preview-server';
import type { SignedInClient } from '../../../dev/server/dev-client';
import { test as panelTest } from './fixtures';
import { SERVER_URL } from './records';

const EXPORT_TIMEOUT_MS = 300_000;

interface AppFixtures {
  /** Opens the app's browser preview beside the panel's page. It receives the dev server's pushes. */
  openApp(path: string, user: SignedInClient): Promise<Page>;
}

export const test = panelTest.extend<AppFixtures, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => provide(await startPreviewServer()),
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],
  openApp: async ({ browser, previewUrl }, provide) => {
    const viewport = { width: 390, height: 844 };
    const { page } = await openPhonePage({ browser, previewUrl, apiUrl: SERVER_URL, viewport }, 'en');
    await provide(async (path, { session }) => {
      const previewOptions = { session, device: { hasDevServerPushes: true } };
      await page.addInitScript((value) => (globalThis.previewOptions = value), previewOptions);
      await page.goto(path);
      return page;
    });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  },
});
