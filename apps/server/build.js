import { readFile, rm } from 'node:fs/promises';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  // Splitting keeps each dynamically imported adapter, and its SDK, unloaded until it is configured.
  splitting: true,
  format: 'esm',
  sourcemap: true,
  platform: 'node',
  target: 'node20',
  // @semt/domain is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@semt/domain'),
  logLevel: 'warning',
});
