import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import { loadEnvironment } from '@semt/server/environment';
import { SetupError } from '@semt/server/setup-error';
import { z } from 'zod';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each browser context would start a renderer for the address bar's popups, also in headless mode.
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so Playwright's own entries are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Returns the installed browser that Playwright drives: CHROMIUM_PATH, else the first on PATH. */
export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH } = loadEnvironment(
    z.object({ CHROMIUM_PATH: z.string().optional(), PATH: z.string().default('') }),
  );
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));

  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`, ...extraArguments],
  };
}
