import type { Browser, Page } from '@playwright/test';
import type { Locale } from '@semt/domain';

import { PREVIEW_API_PATH } from './preview-server';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const SETTLE_TIME_MS = 400;

export interface PhoneOptions {
  browser: Browser;
  previewUrl: string;
  apiUrl: string;
  viewport: { width: number; height: number };
}

interface PhonePage {
  page: Page;
  disconnect(): Promise<void>;
  /** Resolves once no request has been in flight for a moment. */
  waitUntilSettled(): Promise<void>;
}

function trackRequests(page: Page): PhonePage['waitUntilSettled'] {
  let startedCount = 0;
  let endedCount = 0;
  page.on('request', () => (startedCount += 1));
  page.on('requestfinished', () => (endedCount += 1));
  page.on('requestfailed', () => (endedCount += 1));

  return async () => {
    let previousEndedCount;
    do {
      previousEndedCount = endedCount;
      await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })));
      await page.waitForTimeout(SETTLE_TIME_MS);
    } while (startedCount > previousEndedCount);
  };
}

/** Opens a blank page with a phone's size and safe areas, whose API requests go to `apiUrl`. */
export async function openPhonePage(
  { browser, previewUrl, apiUrl, viewport }: PhoneOptions,
  locale: Locale,
): Promise<PhonePage> {
  const page = await browser.newPage({
    baseURL: previewUrl,
    viewport,
    locale,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => {
    // An error that a boundary catches is only logged. A failed request is a state that scenes show on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      console.error(message.text());
    }
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  const apiPrefix = previewUrl + PREVIEW_API_PATH;
  await page.route(`${apiPrefix}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch({ url: route.request().url().replace(apiPrefix, apiUrl) }) });
  });

  return {
    page,
    waitUntilSettled: trackRequests(page),
    async disconnect() {
      await page.route(`${apiPrefix}/**`, (route) => route.abort('internetdisconnected'));
    },
  };
}
