import { createRequire } from 'node:module';
import path from 'node:path';

import { LOCALES, type Locale } from '@semt/domain';
import sharp from 'sharp';

import type { Catalogue } from '@/i18n/catalogue';

import { openPhonePage, type PhoneOptions } from './phone-page';
import { scaleText } from './scale-text';
import type { Scene, SceneServer } from './scene';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const SHEET_GAP_PIXELS = 24;

interface CaptureOptions extends PhoneOptions {
  server: SceneServer;
  textScale: number;
  outputDirectory: string;
}

/** The app is a CommonJS package, whose re-exports an `import` would not see. */
function loadCatalogue(locale: Locale): Catalogue {
  return createRequire(import.meta.url)(`../../apps/mobile/src/i18n/${locale}`);
}

/** Returns the paths of the light and the dark screenshot. */
async function captureLocale(scene: Scene, route: string, locale: Locale, options: CaptureOptions): Promise<string[]> {
  const { server, textScale, outputDirectory } = options;
  const user = scene.email ? await server.signIn(scene.email) : undefined;
  await user?.patch('/me', { locale });

  const { page, disconnect, waitUntilSettled } = await openPhonePage(options, locale);
  try {
    const previewOptions = { device: scene.device, session: user?.session };
    await page.addInitScript((value) => (globalThis.previewOptions = value), previewOptions);
    await page.goto(route, { timeout: 180_000 });
    await page.locator('#root [dir="auto"]').first().waitFor({ state: 'attached' });
    await waitUntilSettled();
    await scene.interact?.({ page, locale, texts: loadCatalogue(locale), server, disconnect });
    if (textScale !== 1) {
      await waitUntilSettled();
      await scaleText(page, textScale);
    }

    const filePaths = [];
    for (const colorScheme of COLOR_SCHEMES) {
      const filePath = path.join(outputDirectory, scene.name, `${locale}-${colorScheme}.png`);
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled();
      await page.screenshot({ path: filePath, style: '* { outline: none !important }' });
      filePaths.push(filePath);
    }
    return filePaths;
  } catch (error) {
    await page.screenshot({ path: path.join(outputDirectory, `${scene.name}.failed.png`) });
    throw error;
  } finally {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }
}

/** Captures a scene in each language and colour scheme. Returns the path of a sheet with all four side by side. */
export async function captureScene(scene: Scene, options: CaptureOptions): Promise<string> {
  const route = typeof scene.path === 'string' ? scene.path : await scene.path(options.server);
  const filePaths = [];
  for (const locale of LOCALES) {
    filePaths.push(...(await captureLocale(scene, route, locale, options)));
  }

  const sheetPath = path.join(options.outputDirectory, `${scene.name}.png`);
  const join = { across: filePaths.length, shim: SHEET_GAP_PIXELS, background: 'gray' };
  await sharp(filePaths, { join }).toFile(sheetPath);
  return sheetPath;
}
