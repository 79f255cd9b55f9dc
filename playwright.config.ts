import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/chromium';

const APP_TESTS = '**/app.test.ts';
const CLOCK_TESTS = '**/*.clock.test.ts';

export default defineConfig({
  testDir: 'e2e/browser',
  globalSetup: './e2e/browser/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'dot',
  timeout: 120_000,
  // Longer than the panel's poll interval.
  expect: { timeout: 15_000 },
  use: {
    // Gives the dev server a second origin that is not a secure context, like an address on a local network.
    launchOptions: getLaunchOptions(['--host-resolver-rules=MAP panel.semt.test 127.0.0.1', '--no-proxy-server']),
    viewport: { width: 360, height: 740 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    // A test fails if the panel uses the browser's zone instead of Istanbul's.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    // First, so that one worker bundles the app while the other tests the panel.
    { name: 'app', testMatch: APP_TESTS },
    { name: 'panel', testIgnore: [APP_TESTS, CLOCK_TESTS] },
    // These move the server's clock, so they run last and one at a time.
    { name: 'clock', testMatch: CLOCK_TESTS, dependencies: ['app', 'panel'], workers: 1 },
  ],
});
