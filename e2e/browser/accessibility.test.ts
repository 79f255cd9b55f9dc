import axe from 'axe-core';

import { tr } from '../../apps/panel/src/i18n/tr';
import { expect, test } from './support/fixtures';
import { createTraversals } from './support/traversals';

// Turkish has the longer texts, so it overflows first.
test.use({ locale: 'tr-TR' });

// The themes differ only in their colours.
const AXE_OPTIONS_BY_COLOR_SCHEME = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

test.beforeEach(({ page }) => page.addInitScript(axe.source));

/** Checks the open sheet, or else the whole page. */
async function listSeriousViolations(page, axeOptions) {
  const violations = await page.evaluate(async (options) => {
    const scope = document.querySelector('[role=dialog]') ?? document;
    return (await window.axe.run(scope, { ...options, resultTypes: ['violations'] })).violations;
  }, axeOptions);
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
    async function inspectView(name: string) {
      for (const [colorScheme, axeOptions] of Object.entries(AXE_OPTIONS_BY_COLOR_SCHEME)) {
        await page.emulateMedia({ colorScheme });
        await page.locator(`html[data-mantine-color-scheme=${colorScheme}]`).waitFor();
        await page.waitForFunction(() => document.getAnimations().length === 0);
        expect.soft(await listSeriousViolations(page, axeOptions), `${name}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(360);
    }

    await createTraversals({ page, panel, venue, staff, openVenuePage, texts: tr, inspectView })[section]();
  });
}
