import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import { findFreePort, ROOT_DIRECTORY } from '../server/server-process';

/** The preview's EXPO_PUBLIC_API_URL. The runner forwards this path, so one bundle serves any API. */
export const PREVIEW_API_PATH = '/api';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/mobile/dist');

async function exportPreview(): Promise<void> {
  const expo = spawn('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: path.dirname(EXPORT_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: PREVIEW_API_PATH },
    stdio: ['ignore', 'ignore', 'inherit'],
    shell: process.platform === 'win32',
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export ended with exitCode=${exitCode}`);
  }
}

/** Bundles dev/mobile for the browser, and serves it until this process ends. Returns its URL. */
export async function startPreviewServer(): Promise<string> {
  await exportPreview();
  const port = await findFreePort();
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(port, '127.0.0.1');
  await once(server.unref(), 'listening');
  return `http://127.0.0.1:${port}`;
}
