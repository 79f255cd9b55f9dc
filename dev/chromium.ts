import { existsSync } from 'node:fs';
import path from 'node:path';

import { loadEnvironment } from '@semt/server/environment';
import { SetupError } from '@semt/server/setup-error';
import { z } from 'zod';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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
