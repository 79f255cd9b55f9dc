import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { PANEL_DIRECTORY } from '@semt/server/paths';
import type { RequestHandler } from 'express';

async function buildPanel(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.js'], { cwd: path.dirname(PANEL_DIRECTORY) });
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
