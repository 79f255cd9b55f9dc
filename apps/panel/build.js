import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'vite';

// Each file is renamed into dist, index.html last, so that a running server never serves a partial build.
// Earlier hashed assets stay, for tabs that are still open.
await mkdir('dist/assets', { recursive: true });
const outputDirectory = await mkdtemp('dist/build-');
try {
  await build({ build: { outDir: outputDirectory, manifest: 'manifest.json' } });
  const assetNames = await readdir(path.join(outputDirectory, 'assets'));
  for (const filePath of [...assetNames.map((name) => path.join('assets', name)), 'manifest.json', 'index.html']) {
    await rename(path.join(outputDirectory, filePath), path.join('dist', filePath));
  }
} finally {
  await rm(outputDirectory, { recursive: true });
}
