import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { PANEL_DIRECTORY } from '@semt/server/paths';
import type { RequestHandler } from 'express';

/** Renames each file into place, index.html last, so that concurrent dev servers never serve a partial build. */
async function buildPanel(): Promise<void> {
  const { build } = await import('vite');
  await mkdir(path.join(PANEL_DIRECTORY, 'assets'), { recursive: true });
  const outputDirectory = await mkdtemp(path.join(PANEL_DIRECTORY, 'build-'));
  try {
    await build({ root: path.dirname(PANEL_DIRECTORY), build: { outDir: outputDirectory } });
    const assetNames = await readdir(path.join(outputDirectory, 'assets'));
    for (const filePath of [...assetNames.map((name) => path.join('assets', name)), 'index.html']) {
      await rename(path.join(outputDirectory, filePath), path.join(PANEL_DIRECTORY, filePath));
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** Builds the panel on its first request, so that a server start does not pay for it. A failed build is retried. */
export function createPanelBuildHandler(): RequestHandler {
  let panelBuild: Promise<void> | undefined;
  return async (_request, _response, next) => {
    panelBuild ??= buildPanel().catch((error: unknown) => {
      panelBuild = undefined;
      throw error;
    });
    await panelBuild;
    next();
  };
}
