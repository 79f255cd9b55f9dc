import { AxeBuilder } from '@axe-core/playwright';

import { tr } from '../../apps/panel/src/i18n/tr';
import { expect, test } from './support/fixtures';
import { createTours } from './support/tours';

// Turkish has the longer texts, so it overflows first.
test.use({ locale: 'tr-TR' });

async function listSeriousViolations(page) {
  const scope = (await page.getByRole('dialog').isVisible()) ? '[role=dialog]' : 'html';
  // Legacy mode skips the extra page that axe opens to merge frames; the panel has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include(scope)
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const section of ['account', 'today', 'redeem', 'menu', 'venue', 'places', 'campaigns', 'reviews']) {
  test(`the ${section} pages and sheets pass axe in both themes and fit 360 px`, async ({
    page,
    panel,
    venue,
    staff,
    openVenuePage,
  }) => {
    async function inspect(name: string) {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.locator(`html[data-mantine-color-scheme=${colorScheme}]`).waitFor();
        await page.waitForFunction(() => document.getAnimations().length === 0);
        expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(360);
    }

    await createTours({ page, panel, venue, staff, openVenuePage, texts: tr, inspect })[section]();
  });
}
