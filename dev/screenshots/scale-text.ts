import type { Page } from '@playwright/test';

import { MAX_SCALED_FONT_SIZE } from '../../apps/mobile/src/theme/text-scale';

/**
 * A browser has no text size setting. Icons and the tab bar keep their size, as they do on a phone. Unlike on a phone,
 * `fontScale` stays 1 and `maxFontSizeMultiplier` is ignored, so the layouts for large text do not apply.
 */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate(
    ({ requestedScale, maxFontSize }) => {
      const sizes = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')]
        .filter((element) => !element.closest('[data-testid="tab-bar"]') && element.ariaHidden !== 'true')
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        });
      for (const { element, fontSize, lineHeight } of sizes) {
        const scale = Math.min(requestedScale, maxFontSize / fontSize);
        element.style.fontSize = `${fontSize * scale}px`;
        element.style.lineHeight = lineHeight ? `${lineHeight * scale}px` : 'normal';
      }
    },
    { requestedScale: textScale, maxFontSize: MAX_SCALED_FONT_SIZE },
  );
}
